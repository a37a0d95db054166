import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { useConflictPromptStore } from '@/stores/conflictPrompt';
import { showErrorToast, showToast } from '@/stores/toast';
import { isRecipeEntry } from '@/sync/outbox';
import {
  discardEntry,
  getConflict,
  keepMyEdit,
  retryEntry,
  saveToDefaultCookbook,
  type Conflict,
} from '@/sync/resolution';
import { useSyncStore } from '@/sync/store';
import type { OutboxEntry, Rejection } from '@/sync/types';

export type { Conflict };
export type RejectedEntry = OutboxEntry & { rejection: Rejection };

type Resolutions = Record<'keepMine' | 'retry' | 'saveToMyRecipes' | 'discard', () => void>;

/** Returns the entries that the server refused: those of one recipe, or all without a recipeId. */
export function useRejectedEntries(recipeId?: string): RejectedEntry[] {
  return useSyncStore(
    useShallow((state) =>
      state.data.outbox
        .filter((entry): entry is RejectedEntry => entry.rejection !== null)
        .filter((entry) => !recipeId || (isRecipeEntry(entry) && entry.recipe.id === recipeId)),
    ),
  );
}

/** Returns the oldest conflict that the user has not postponed. */
export function useOpenConflict(): Conflict | null {
  const data = useSyncStore((state) => state.data);
  const postponedEntryIds = useConflictPromptStore((state) => state.postponedEntryIds);
  return useMemo(() => {
    const entry = data.outbox.find(
      ({ id, rejection }) => rejection?.kind === 'conflict' && !postponedEntryIds.includes(id),
    );
    return entry ? getConflict(data, entry) : null;
  }, [data, postponedEntryIds]);
}

/** Returns the handlers that resolve a rejected entry. Each reports its outcome in a toast. */
export function getResolutions(entryId: string): Resolutions {
  function offerUndo(undoDiscard: () => Promise<void>): void {
    showToast('Your change was discarded', { label: 'Undo', onPress: () => void undoDiscard().catch(showErrorToast) });
  }

  return {
    keepMine: () => void keepMyEdit(entryId).then(() => showToast('Your change was kept'), showErrorToast),
    retry: () => void retryEntry(entryId).catch(showErrorToast),
    saveToMyRecipes: () =>
      void saveToDefaultCookbook(entryId).then(() => showToast('Saved to My recipes'), showErrorToast),
    discard: () => void discardEntry(entryId).then(offerUndo, showErrorToast),
  };
}
