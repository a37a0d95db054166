import isEqual from 'fast-deep-equal';
import type { CartChanges, CartItem, Change, Recipe } from '@/api/generated';
import { isContentEqual, isLineEqual } from '@/domain/lineage/equality';
import { isEditEntry, isRecipeEntry } from './outbox';
import type { EditEntry, LocalData, LocalRecipe, RecipeEntry } from './types';

/** Returns previous when next has the same value, so that components which select it do not render again. */
export function reuseIfEqual<Value>(previous: Value | undefined, next: Value): Value {
  return previous !== undefined && isEqual(previous, next) ? previous : next;
}

/** Describes the revision that edit will write once it is sent. */
export function buildPendingChange(edit: EditEntry, userId: string): Change {
  const isFirstRevision = edit.recipe.current_revision === 0;
  const editKind = edit.restoredFromRevision ? 'restored' : 'edited';
  return {
    kind: isFirstRevision ? 'created' : editKind,
    author_id: userId,
    reason: edit.reason,
    created_at: edit.createdAt,
    restored_from_revision: edit.restoredFromRevision ?? null,
    previous_content: isFirstRevision ? null : edit.recipe.content,
  };
}

function applyEdit(recipe: Recipe, edit: EditEntry, userId: string): Recipe {
  const base = edit.recipe;
  const isFirstRevision = base.current_revision === 0;
  const writesRevision = isFirstRevision || !isContentEqual(base.content, edit.content);
  return {
    ...recipe,
    content: edit.content,
    created_at: isFirstRevision ? edit.createdAt : recipe.created_at,
    updated_at: edit.createdAt,
    current_revision: base.current_revision + (writesRevision ? 1 : 0),
    current_revision_id: edit.revisionId,
    original_media: recipe.original_media.filter(({ key }) => edit.originalMediaKeys?.includes(key) ?? true),
    latest_change: writesRevision ? buildPendingChange(edit, userId) : base.latest_change,
    line_changes: recipe.line_changes.filter(({ line_id }) => isLineEqual(recipe.content, edit.content, line_id)),
    review: null,
  };
}

/** Returns the recipe after entry, or undefined if it is not visible then. */
function applyRecipeEntry(recipe: Recipe | undefined, entry: RecipeEntry, userId: string): Recipe | undefined {
  if (isEditEntry(entry)) {
    if (entry.rejection?.kind === 'orphaned') return undefined;
    const target = recipe ?? (entry.recipe.current_revision === 0 ? entry.recipe : undefined);
    return target && applyEdit(target, entry, userId);
  }
  if (entry.rejection) return recipe;
  return entry.kind === 'undelete' ? (recipe ?? entry.recipe) : undefined;
}

/** Returns the recipes that screens show, by id and newest first. Unchanged ones are taken from previousRecipes. */
export function projectRecipes(
  data: LocalData,
  userId: string,
  previousRecipes: ReadonlyMap<string, LocalRecipe>,
): Map<string, LocalRecipe> {
  const recipes = new Map<string, Recipe | undefined>(data.recipes);
  const pendingIds = new Set<string>();
  for (const entry of data.outbox.filter(isRecipeEntry)) {
    const { id } = entry.recipe;
    recipes.set(id, applyRecipeEntry(recipes.get(id), entry, userId));
    pendingIds.add(id);
  }

  const cookbookIds = new Set<string | null>(data.cookbooks.map((cookbook) => cookbook.id));
  const visibleRecipes = [...recipes.values()]
    .filter((recipe): recipe is Recipe => !!recipe && cookbookIds.has(recipe.cookbook_id))
    .sort((first, second) => (first.created_at + first.id < second.created_at + second.id ? 1 : -1))
    .map((recipe) => reuseIfEqual(previousRecipes.get(recipe.id), { ...recipe, isPending: pendingIds.has(recipe.id) }));
  return new Map(visibleRecipes.map((recipe) => [recipe.id, recipe]));
}

/** Applies changes in the server's order. Applying the same changes twice has no further effect. */
export function applyChangesToCart(cartItems: CartItem[], changes: CartChanges): CartItem[] {
  const itemsById = new Map(cartItems.map((item) => [item.id, item]));
  for (const item of changes.created) {
    if (!itemsById.has(item.id)) itemsById.set(item.id, item);
  }
  for (const update of changes.updated) {
    const item = itemsById.get(update.id);
    if (!item) continue;
    itemsById.set(item.id, {
      ...item,
      ...update,
      name: update.name ?? item.name,
      category: update.category ?? item.category,
      checked: update.checked ?? item.checked,
    });
  }
  for (const id of changes.deleted_ids) itemsById.delete(id);
  return [...itemsById.values()];
}

export function projectCartItems(data: LocalData): CartItem[] {
  return data.outbox.reduce(
    (items, entry) => (entry.kind === 'cart' && !entry.rejection ? applyChangesToCart(items, entry.changes) : items),
    data.cartItems,
  );
}
