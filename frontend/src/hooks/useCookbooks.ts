import type { Cookbook } from '@/api/generated';
import { useSyncStore } from '@/sync/store';

export function useCookbooks(): Cookbook[] {
  return useSyncStore((state) => state.data.cookbooks);
}

export function useCookbook(cookbookId: string | null | undefined): Cookbook | undefined {
  return useSyncStore((state) => state.data.cookbooks.find((cookbook) => cookbook.id === cookbookId));
}

/** Returns "My recipes", which is undefined only before the first sync. */
export function useDefaultCookbook(): Cookbook | undefined {
  return useSyncStore((state) => state.data.cookbooks.find((cookbook) => cookbook.is_default));
}
