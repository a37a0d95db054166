import { useMemo } from 'react';
import { useSyncStore } from '@/sync/store';
import type { LocalRecipe } from '@/sync/types';

export type { LocalRecipe };

/** Returns all recipes, newest first. An unchanged recipe keeps its identity. */
export function useRecipes(): LocalRecipe[] {
  return useSyncStore((state) => state.recipes);
}

export function useRecipe(recipeId: string | null | undefined): LocalRecipe | undefined {
  return useSyncStore((state) => (recipeId ? state.recipesById.get(recipeId) : undefined));
}

export function useCookbookRecipes(cookbookId: string): LocalRecipe[] {
  const recipes = useRecipes();
  return useMemo(() => recipes.filter((recipe) => recipe.cookbook_id === cookbookId), [recipes, cookbookId]);
}
