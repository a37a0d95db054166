import { useEffect, useEffectEvent } from 'react';
import { ensureMediaFile } from '@/api/mediaDownloads';
import { getServices } from '@/services/registry';
import { useIsOnline } from './useIsOnline';
import { useRecipes, type LocalRecipe } from './useRecipes';
import { useSyncStatus } from './useSyncStatus';

/** Lets the covers on screen download first, and merges the pages of one sync into one pass. */
const DOWNLOAD_DELAY_MS = 1000;

function listMediaKeys({ cover, original_media }: LocalRecipe): (string | null)[] {
  return [cover.thumbnail_key, cover.image_key, ...original_media.map((media) => media.key)];
}

async function deleteUnreferencedFiles(recipes: readonly LocalRecipe[]): Promise<void> {
  const { mediaFiles } = getServices();
  const referencedKeys = new Set(recipes.flatMap(listMediaKeys));
  const storedKeys = await mediaFiles.listKeys();
  await mediaFiles.deleteFiles(storedKeys.filter((key) => !referencedKeys.has(key)));
}

async function downloadMissingThumbnails(recipes: readonly LocalRecipe[], signal: AbortSignal): Promise<void> {
  const storedKeys = new Set(await getServices().mediaFiles.listKeys());
  for (const { cover } of recipes) {
    if (signal.aborted) return;
    if (!cover.thumbnail_key || storedKeys.has(cover.thumbnail_key)) continue;
    // A failed download is repeated by the next pass, or when the cover is displayed.
    await ensureMediaFile(cover.thumbnail_key).catch(() => undefined);
  }
}

/** Keeps every cover thumbnail on the device. At startup, deletes the files that no recipe references. */
export function useOfflineCovers(): void {
  const recipes = useRecipes();
  const isOnline = useIsOnline();
  const { isHydrated } = useSyncStatus();

  const pruneFiles = useEffectEvent(() => deleteUnreferencedFiles(recipes));
  useEffect(() => {
    if (isHydrated) void pruneFiles();
  }, [isHydrated]);

  useEffect(() => {
    if (!isOnline) return;
    const controller = new AbortController();
    const timeout = setTimeout(() => void downloadMissingThumbnails(recipes, controller.signal), DOWNLOAD_DELAY_MS);
    return () => {
      clearTimeout(timeout);
      controller.abort();
    };
  }, [recipes, isOnline]);
}
