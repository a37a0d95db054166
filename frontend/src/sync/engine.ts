import { createSyncLoop, type SyncLoop } from './loop';
import { eraseLocalData, resetStore, useSyncStore } from './store';
import { subscribeToSyncTriggers } from './triggers';

let activeSync: { loop: SyncLoop; unsubscribe: () => void } | null = null;

/** Loads the local data of userId and keeps it in sync until stopSync. */
export function startSync(userId: string): void {
  stopSync();
  resetStore(userId);
  const loop = createSyncLoop();
  activeSync = { loop, unsubscribe: subscribeToSyncTriggers(loop.request) };
  void loop.request();
}

/** Cancels requests and empties the in-memory store. Stored data, including the outbox, is kept. */
export function stopSync(): void {
  activeSync?.unsubscribe();
  activeSync?.loop.stop();
  activeSync = null;
  resetStore(null);
}

/** Pushes, then pulls. Rejects on failure. */
export async function syncNow(): Promise<void> {
  await activeSync?.loop.run();
}

/** Like syncNow, but never rejects: useSyncStatus reports a failure and the loop retries it. */
export async function requestSync(): Promise<void> {
  await activeSync?.loop.request();
}

export function eraseSyncData(userId: string): Promise<void> {
  if (useSyncStore.getState().userId === userId) stopSync();
  return eraseLocalData(userId);
}
