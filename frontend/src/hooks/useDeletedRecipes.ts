import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { listDeletedRecipes, type DeletedRecipe } from '@/api/generated';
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
