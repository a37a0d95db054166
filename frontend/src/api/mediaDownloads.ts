import { getServices } from '@/services/registry';
import { useSessionStore } from '@/stores/session';

const activeDownloads = new Map<string, Promise<string>>();

function downloadMediaFile(mediaKey: string): Promise<string> {
  const { apiBaseUrl, mediaFiles } = getServices();
  const headers = { Authorization: `Bearer ${useSessionStore.getState().session?.token}` };
  const download = mediaFiles
    .download(mediaKey, `${apiBaseUrl}/media/${mediaKey}`, headers)
    .finally(() => activeDownloads.delete(mediaKey));
  activeDownloads.set(mediaKey, download);
  return download;
}

/** Returns the local URI of a media file, downloading it at most once. */
export async function ensureMediaFile(mediaKey: string): Promise<string> {
  return activeDownloads.get(mediaKey) ?? getServices().mediaFiles.findUri(mediaKey) ?? downloadMediaFile(mediaKey);
}
