import { skipToken, useQuery } from '@tanstack/react-query';
import { ensureMediaFile } from '@/api/mediaDownloads';
import { getServices } from '@/services/registry';

interface MediaUri {
  /** Undefined without a mediaKey, during the download and after a failure. */
  uri: string | undefined;
  error: Error | null;
  retry: () => void;
}

export function useMediaUri(mediaKey: string | null | undefined): MediaUri {
  const { data, error, refetch } = useQuery({
    queryKey: ['media', mediaKey],
    queryFn: mediaKey ? () => ensureMediaFile(mediaKey) : skipToken,
    initialData: () => (mediaKey ? getServices().mediaFiles.findUri(mediaKey) : undefined),
    staleTime: Infinity,
    gcTime: 0,
  });
  return { uri: data, error, retry: () => void refetch() };
}
