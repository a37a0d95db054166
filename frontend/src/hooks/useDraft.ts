import { skipToken, useQuery } from '@tanstack/react-query';
import { getRecipe, type Recipe } from '@/api/generated';
import { queryClient } from '@/api/queryClient';
import { useRecipe } from './useRecipes';

interface RecipeOrDraft {
  recipe: Recipe | undefined;
  error: Error | null;
  retry: () => void;
}

/** Returns a saved recipe from the local store. Drafts are not synced, so any other recipeId is fetched. */
export function useRecipeOrDraft(recipeId: string): RecipeOrDraft {
  const savedRecipe = useRecipe(recipeId);
  const { data, error, refetch } = useQuery({
    queryKey: ['draft', recipeId],
    queryFn: savedRecipe ? skipToken : async () => (await getRecipe({ path: { recipe_id: recipeId } })).data,
    meta: { isPersisted: true },
  });
  return { recipe: savedRecipe ?? data, error, retry: () => void refetch() };
}

export function refreshDraft(recipeId: string): void {
  void queryClient.invalidateQueries({ queryKey: ['draft', recipeId] });
}
