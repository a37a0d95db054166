import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { listDeletedRecipes, type DeletedRecipe, type Recipe } from '@/api/generated';
import { undeleteRecipe } from '@/sync/actions';
import { ACCOUNT_SCOPE } from '@/sync/dependentQueries';
import { useSyncStore } from '@/sync/store';

/** Loads the recipes that the user can restore, without those whose restore is already queued. */
export function useDeletedRecipes(): UseQueryResult<DeletedRecipe[]> {
  const recipesById = useSyncStore((state) => state.recipesById);
  return useQuery({
    queryKey: [ACCOUNT_SCOPE, 'deletedRecipes'],
    queryFn: async () => (await listDeletedRecipes()).data,
    select: (deletedRecipes) => deletedRecipes.filter(({ recipe }) => !recipesById.has(recipe.id)),
  });
}

export function useUndeleteRecipe(): UseMutationResult<void, Error, Recipe> {
  return useMutation({ mutationFn: undeleteRecipe });
}
