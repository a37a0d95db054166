import { create } from 'zustand';

/** The outbox entries whose conflict prompt was closed unanswered. Not persisted, so a restart asks again. */
export const useConflictPromptStore = create<{ postponedEntryIds: string[] }>(() => ({ postponedEntryIds: [] }));

export function postponeConflict(entryId: string): void {
  useConflictPromptStore.setState((state) => ({ postponedEntryIds: [...state.postponedEntryIds, entryId] }));
}

export function reopenConflict(entryId: string): void {
  useConflictPromptStore.setState((state) => ({
    postponedEntryIds: state.postponedEntryIds.filter((id) => id !== entryId),
  }));
}
