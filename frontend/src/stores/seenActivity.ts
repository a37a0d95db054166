import { createUserStore } from './userStore';

interface SeenActivityState {
  /** The id of the newest activity entry that the user has seen, by cookbook id. */
  lastSeenIds: Record<string, number>;
}

export const useSeenActivityStore = createUserStore<SeenActivityState>('seenActivity', { lastSeenIds: {} });

export function markActivitySeen(cookbookId: string, entryId: number): void {
  useSeenActivityStore.setState(({ lastSeenIds }) => ({
    lastSeenIds: { ...lastSeenIds, [cookbookId]: Math.max(entryId, lastSeenIds[cookbookId] ?? 0) },
  }));
}
