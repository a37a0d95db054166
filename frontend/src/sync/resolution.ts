// The user's answers to a rejected outbox entry. Each one treats all queued edits of the entry's recipe together.
import type { Recipe } from '@/api/generated';
import { mergeContent } from '@/domain/lineage/merge';
import { combineReasons } from '@/domain/lineage/reasons';
import { buildCreateOperation, buildSaveOperation, type RecipeEdit } from './operations';
import { appendEntry, isEditEntry, listEdits, removeEntries, replaceEntry } from './outbox';
import { getStoreUserId, updateLocalData } from './store';
import type { EditEntry, EditOperation, LocalData, OutboxEntry } from './types';

export interface Conflict {
  entryId: string;
  /** All my queued edits of the recipe as one. */
  myEdit: RecipeEdit;
  serverRecipe: Recipe;
}

/** Returns the net effect of firstEdit and the edits queued behind it. */
function combineEdits(data: LocalData, firstEdit: EditEntry): RecipeEdit {
  const base = firstEdit.recipe;
  const edits = listEdits(data.outbox, base.id);
  return {
    base,
    content: edits.reduce(
      (content, edit) => mergeContent({ base: edit.recipe.content, mine: edit.content, theirs: content }),
      base.content,
    ),
    reason: combineReasons(edits.map((edit) => edit.reason)),
    originalMediaKeys: edits.filter((edit) => edit.originalMediaKeys).at(-1)?.originalMediaKeys,
  };
}

/** Puts operation at the queue position of firstEdit and removes the recipe's other edits. */
function replaceEdits(data: LocalData, firstEdit: EditEntry, operation: EditOperation): LocalData {
  const { id, sequence, createdAt } = firstEdit;
  const laterEdits = listEdits(data.outbox, firstEdit.recipe.id).filter((edit) => edit.id !== id);
  return replaceEntry(removeEntries(data, laterEdits), { ...operation, id, sequence, createdAt, rejection: null });
}

/** Has no effect if the entry was already resolved, as by a double tap. */
function resolveEntry(entryId: string, resolve: (data: LocalData, entry: OutboxEntry) => LocalData): Promise<void> {
  return updateLocalData((data) => {
    const entry = data.outbox.find(({ id }) => id === entryId);
    return entry?.rejection ? resolve(data, entry) : data;
  });
}

export function getConflict(data: LocalData, entry: OutboxEntry): Conflict | null {
  if (entry.rejection?.kind !== 'conflict' || !isEditEntry(entry)) return null;
  const rejectedWith = entry.rejection.serverRecipe;
  const pulled = data.recipes.get(entry.recipe.id);
  const serverRecipe = pulled && pulled.current_revision > rejectedWith.current_revision ? pulled : rejectedWith;
  return { entryId: entry.id, myEdit: combineEdits(data, entry), serverRecipe };
}

/** "Keep mine": queues one revision with my changes on top of the server's version. */
export function keepMyEdit(entryId: string): Promise<void> {
  return resolveEntry(entryId, (data, entry) => {
    const conflict = getConflict(data, entry);
    if (!conflict || !isEditEntry(entry)) return data;
    const { myEdit, serverRecipe } = conflict;
    const content = mergeContent({ base: myEdit.base.content, mine: myEdit.content, theirs: serverRecipe.content });
    return replaceEdits(data, entry, buildSaveOperation({ ...myEdit, base: serverRecipe, content }));
  });
}

/** Sends a failed entry again. An edit includes the later edits, which may have corrected what was refused. */
export function retryEntry(entryId: string): Promise<void> {
  return resolveEntry(entryId, (data, entry) =>
    isEditEntry(entry)
      ? replaceEdits(data, entry, { ...buildSaveOperation(combineEdits(data, entry)), kind: entry.kind })
      : replaceEntry(data, { ...entry, rejection: null }),
  );
}

/** "Save to My recipes": keeps an edit whose recipe or cookbook is no longer accessible. */
export function saveToDefaultCookbook(entryId: string): Promise<void> {
  return resolveEntry(entryId, (data, entry) => {
    const cookbookId = data.cookbooks.find((cookbook) => cookbook.is_default)?.id;
    if (!cookbookId || !isEditEntry(entry) || entry.rejection?.kind !== 'orphaned') return data;
    const edit = combineEdits(data, entry);
    // A draft that was refused only for its cookbook still exists, with its cover and originals.
    const isIntactDraft =
      entry.kind === 'save' && edit.base.current_revision === 0 && entry.rejection.cause === 'not_a_member';
    const operation = isIntactDraft
      ? buildSaveOperation({ ...edit, base: { ...edit.base, cookbook_id: cookbookId } })
      : buildCreateOperation({ cookbookId, content: edit.content }, getStoreUserId());
    return replaceEdits(data, entry, { ...operation, reason: edit.reason ?? null });
  });
}

/** Removes a rejected entry and returns the function that undoes the removal. */
export async function discardEntry(entryId: string): Promise<() => Promise<void>> {
  let discardedEntries: OutboxEntry[] = [];
  await resolveEntry(entryId, (data, entry) => {
    discardedEntries = isEditEntry(entry) ? listEdits(data.outbox, entry.recipe.id) : [entry];
    return removeEntries(data, discardedEntries);
  });
  return () =>
    updateLocalData((data) =>
      discardedEntries.reduce((restoredData, entry) => appendEntry(restoredData, entry, entry.rejection), data),
    );
}
