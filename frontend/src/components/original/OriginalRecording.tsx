import type { ReactNode } from 'react';
import { OFFLINE_MESSAGE } from '@/api/errors';
import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { Skeleton } from '@/components/common/Skeleton';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useMediaUri } from '@/hooks/useMediaUri';
import { radii } from '@/styles/theme';
import { AudioPlayer } from './AudioPlayer';

export function OriginalRecording({ mediaKey }: { mediaKey: string }): ReactNode {
  const { uri, error, retry } = useMediaUri(mediaKey);
  const isOnline = useIsOnline();
  if (uri) return <AudioPlayer uri={uri} />;
  if (!error) return <Skeleton height={112} radius={radii.card} />;
  return (
    <Banner
      icon="mic-outline"
      title={isOnline ? "Couldn't load the voice note" : OFFLINE_MESSAGE}
      trailing={<Button label="Try again" variant="outline" isCompact onPress={retry} />}
    />
  );
}
