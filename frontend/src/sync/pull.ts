import { getSyncPage, type Recipe, type SyncPage } from '@/api/generated';
import { refreshDependentQueries } from './dependentQueries';
import { isRecipeEntry } from './outbox';
import { reuseIfEqual } from './projection';
import { getLocalData, updateLocalData } from './store';
import type { LocalData, OutboxEntry } from './types';

function mergeRecipes(storedRecipes: LocalData['recipes'], page: SyncPage): LocalData['recipes'] {
  const cookbookIds = new Set(page.cookbooks.map((cookbook) => cookbook.id));
  const liveIdsByCookbook = new Map(page.live_recipe_ids.map((live) => [live.cookbook_id, new Set(live.recipe_ids)]));

  function isLive({ id, cookbook_id }: Recipe): boolean {
    return !!cookbook_id && cookbookIds.has(cookbook_id) && (liveIdsByCookbook.get(cookbook_id)?.has(id) ?? true);
  }

  const keptRecipes = [...storedRecipes.values()].filter(isLive);
  if (page.recipes.length === 0 && keptRecipes.length === storedRecipes.size) return storedRecipes;
  return new Map([...keptRecipes, ...page.recipes].map((recipe) => [recipe.id, recipe]));
}

/** Makes an orphaned entry sendable when its recipe is accessible again, as after an undelete or a rejoin. */
function requeueIfAccessible(entry: OutboxEntry, page: SyncPage): OutboxEntry {
  if (entry.rejection?.kind !== 'orphaned' || !isRecipeEntry(entry)) return entry;
  return page.recipes.some(({ id }) => id === entry.recipe.id) ? { ...entry, rejection: null } : entry;
}

export function applySyncPage(data: LocalData, page: SyncPage): LocalData {
  return {
    cursor: page.cursor,
    profile: reuseIfEqual(data.profile, page.profile),
    cookbooks: reuseIfEqual(data.cookbooks, page.cookbooks),
    people: reuseIfEqual(data.people, page.people),
    cartItems: reuseIfEqual(data.cartItems, page.cart_items),
    recipes: mergeRecipes(data.recipes, page),
    outbox: data.outbox.map((entry) => requeueIfAccessible(entry, page)),
  };
}

/** Fetches every page after the stored cursor. Each page is stored and shown before the next is requested. */
export async function pullChanges(signal: AbortSignal): Promise<void> {
  let hasMore = true;
  while (hasMore) {
    const { data: page } = await getSyncPage({ query: { since: getLocalData().cursor ?? undefined }, signal });
    await updateLocalData((data) => applySyncPage(data, page));
    refreshDependentQueries(getLocalData(), page.recipes);
    hasMore = page.has_more;
  }
}
