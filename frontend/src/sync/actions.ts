// Each write resolves once its outbox entry is stored, and rejects if storage fails. The sync loop sends it later.
import type { CartChanges, CartItem, Cookbook, Profile, Recipe } from '@/api/generated';
import { isContentEqual } from '@/domain/lineage/equality';
import { buildCreateOperation, buildSaveOperation, type NewRecipe, type RecipeEdit } from './operations';
import { appendEntry } from './outbox';
import { getStoreUserId, updateLocalData, useSyncStore } from './store';
import type { Operation } from './types';

interface DraftSave extends NewRecipe, Pick<RecipeEdit, 'originalMediaKeys'> {
  draft: Recipe;
}

function enqueueOperation(operation: Operation): Promise<void> {
  return updateLocalData((data) => appendEntry(data, operation));
}

/** Returns the id of the new recipe. */
export async function createRecipe(newRecipe: NewRecipe): Promise<string> {
  const operation = buildCreateOperation(newRecipe, getStoreUserId());
  await enqueueOperation(operation);
  return operation.recipe.id;
}

export function saveDraft({ draft, cookbookId, ...edit }: DraftSave): Promise<void> {
  return enqueueOperation(buildSaveOperation({ ...edit, base: { ...draft, cookbook_id: cookbookId } }));
}

/** Queues nothing if the edit changes neither the content nor the originals. */
export async function saveRecipe(edit: RecipeEdit): Promise<void> {
  const keepsOriginals = edit.base.original_media.every(({ key }) => edit.originalMediaKeys?.includes(key) ?? true);
  if (keepsOriginals && isContentEqual(edit.base.content, edit.content)) return;
  await enqueueOperation(buildSaveOperation(edit));
}

export async function deleteRecipe(recipeId: string): Promise<void> {
  const recipe = useSyncStore.getState().recipesById.get(recipeId);
  if (recipe) await enqueueOperation({ kind: 'delete', recipe });
}

export function undeleteRecipe(recipe: Recipe): Promise<void> {
  return enqueueOperation({ kind: 'undelete', recipe });
}

export function changeCart({ created = [], updated = [], deleted_ids = [] }: Partial<CartChanges>): Promise<void> {
  return enqueueOperation({ kind: 'cart', changes: { created, updated, deleted_ids } });
}

export function getCartItems(): CartItem[] {
  return useSyncStore.getState().cartItems;
}

/** Shows a profile from an API response without waiting for the next pull. */
export function applyServerProfile(profile: Profile): Promise<void> {
  const { id, display_name, avatar_color } = profile;
  return updateLocalData((data) => ({
    ...data,
    profile,
    people: upsertById(data.people, { id, display_name, avatar_color, is_deleted: false }),
  }));
}

/** Shows a cookbook from an API response without waiting for the next pull. */
export function applyServerCookbook(cookbook: Cookbook): Promise<void> {
  return updateLocalData((data) => ({ ...data, cookbooks: upsertById(data.cookbooks, cookbook) }));
}

function upsertById<Item extends { id: string }>(items: Item[], newItem: Item): Item[] {
  return [...new Map([...items, newItem].map((item) => [item.id, item])).values()];
}
