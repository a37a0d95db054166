import { useShallow } from 'zustand/react/shallow';
import { useSyncStore } from '@/sync/store';

export interface SyncStatus {
  /** True once the local store has been read. */
  isHydrated: boolean;
  /** True once this device has stored a page from the server, in this run or an earlier one. */
  hasSynced: boolean;
  /** The network, server or storage failure of the last cycle, or null. */
  error: unknown;
  unsentCount: number;
}

export function useSyncStatus(): SyncStatus {
  return useSyncStore(
    useShallow(({ isHydrated, error, data }) => ({
      isHydrated,
      hasSynced: data.cursor !== null,
      error,
      unsentCount: data.outbox.length,
    })),
  );
}
