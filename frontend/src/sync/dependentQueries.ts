import type { Query } from '@tanstack/react-query';
import type { Recipe } from '@/api/generated';
import { queryClient } from '@/api/queryClient';
import type { LocalData } from './types';

/** A query whose key starts with [RECIPE_SCOPE, recipeId] is refetched and removed with that recipe. */
export const RECIPE_SCOPE = 'syncedRecipe';
/** A query whose key starts with [COOKBOOK_SCOPE, cookbookId] is refetched by each pull and removed with its cookbook. */
export const COOKBOOK_SCOPE = 'syncedCookbook';
/** A query whose key starts with ACCOUNT_SCOPE is refetched by each pull. */
export const ACCOUNT_SCOPE = 'syncedAccount';

/** Updates the queries for data that sync does not carry, such as history and activity. */
export function refreshDependentQueries(data: LocalData, changedRecipes: Recipe[]): void {
  function isInaccessible({ queryKey: [scope, id] }: Query): boolean {
    if (scope === RECIPE_SCOPE) return !data.recipes.has(String(id));
    return scope === COOKBOOK_SCOPE && !data.cookbooks.some((cookbook) => cookbook.id === id);
  }

  function isOutdated({ queryKey: [scope, id] }: Query): boolean {
    if (scope === RECIPE_SCOPE) return changedRecipes.some((recipe) => recipe.id === id);
    return scope === COOKBOOK_SCOPE || scope === ACCOUNT_SCOPE;
  }

  queryClient.removeQueries({ predicate: isInaccessible });
  void queryClient.invalidateQueries({ predicate: isOutdated });
}
