import { HttpStatusCode, isAxiosError } from 'axios';
import { describeError, getErrorCode, getErrorStatus } from '@/api/errors';
import { applyCartChanges, createRecipe, deleteRecipe, saveRecipe, undeleteRecipe, type Recipe } from '@/api/generated';
import { findSendableEntry, isEditEntry, removeEntries, replaceEntry } from './outbox';
import { applyChangesToCart } from './projection';
import { getLocalData, updateLocalData } from './store';
import type { EditEntry, LocalData, OutboxEntry, Rejection } from './types';

/** The 4xx statuses that say nothing about the entry itself. */
const RETRYABLE_CLIENT_STATUSES: number[] = [
  HttpStatusCode.Unauthorized,
  HttpStatusCode.RequestTimeout,
  HttpStatusCode.TooManyRequests,
];

async function sendEdit(edit: EditEntry, signal: AbortSignal): Promise<Recipe> {
  const { id, cookbook_id, current_revision, current_revision_id } = edit.recipe;
  const revision = { revision_id: edit.revisionId, content: edit.content, reason: edit.reason };
  if (edit.kind === 'create' && cookbook_id) {
    return (await createRecipe({ body: { ...revision, id, cookbook_id }, signal })).data;
  }
  const body = {
    ...revision,
    cookbook_id,
    current_revision,
    current_revision_id,
    original_media_keys: edit.originalMediaKeys,
    restored_from_revision: edit.restoredFromRevision,
  };
  return (await saveRecipe({ path: { recipe_id: id }, body, signal })).data;
}

/** Returns the server's version of the entry's recipe, or null for a deletion or a cart change. */
async function sendEntry(entry: OutboxEntry, signal: AbortSignal): Promise<Recipe | null> {
  switch (entry.kind) {
    case 'create':
    case 'save':
      return sendEdit(entry, signal);
    case 'undelete':
      return (await undeleteRecipe({ path: { recipe_id: entry.recipe.id }, signal })).data;
    case 'delete':
      await deleteRecipe({ path: { recipe_id: entry.recipe.id }, signal });
      return null;
    case 'cart':
      await applyCartChanges({ body: entry.changes, signal });
      return null;
  }
}

/** Returns null if the same request may succeed later. */
function getRejection(error: unknown): Rejection | null {
  const status = getErrorStatus(error);
  if (!status || status >= HttpStatusCode.InternalServerError || RETRYABLE_CLIENT_STATUSES.includes(status)) {
    return null;
  }
  const code = getErrorCode(error);
  if (code === 'revision_conflict' && isAxiosError<{ recipe: Recipe }>(error) && error.response) {
    return { kind: 'conflict', serverRecipe: error.response.data.recipe };
  }
  if (code === 'not_a_member' || code === 'not_found') return { kind: 'orphaned', cause: code };
  return { kind: 'failed', message: describeError(error) };
}

function setServerRecipe(data: LocalData, recipeId: string, recipe: Recipe | null): LocalData {
  const recipes = new Map(data.recipes);
  if (recipe) recipes.set(recipeId, recipe);
  else recipes.delete(recipeId);
  return { ...data, recipes };
}

function confirmEntry(data: LocalData, entry: OutboxEntry, serverRecipe: Recipe | null): LocalData {
  const remainingData = removeEntries(data, [entry]);
  if (entry.kind === 'cart') return { ...remainingData, cartItems: applyChangesToCart(data.cartItems, entry.changes) };
  return setServerRecipe(remainingData, entry.recipe.id, serverRecipe);
}

function rejectEntry(data: LocalData, entry: OutboxEntry, rejection: Rejection): LocalData {
  if (rejection.kind === 'orphaned' && entry.kind === 'delete') return confirmEntry(data, entry, null);
  const markedData = replaceEntry(data, { ...entry, rejection });
  // not_a_member also answers a recipe that moved to someone else's cookbook, so only the recipe is dropped here.
  // The pull of the same cycle drops the cookbook if the membership has ended.
  const isOrphanedEdit = rejection.kind === 'orphaned' && isEditEntry(entry);
  return isOrphanedEdit ? setServerRecipe(markedData, entry.recipe.id, null) : markedData;
}

async function pushEntry(entry: OutboxEntry, signal: AbortSignal): Promise<void> {
  try {
    const serverRecipe = await sendEntry(entry, signal);
    await updateLocalData((data) => confirmEntry(data, entry, serverRecipe));
  } catch (error) {
    const rejection = getRejection(error);
    if (!rejection) throw error;
    await updateLocalData((data) => rejectEntry(data, entry, rejection));
  }
}

/** Sends the outbox in order. Rejects at the first retryable failure and leaves that entry queued. */
export async function pushOutbox(signal: AbortSignal): Promise<void> {
  let entry = findSendableEntry(getLocalData().outbox);
  while (entry) {
    await pushEntry(entry, signal);
    entry = findSendableEntry(getLocalData().outbox);
  }
}
