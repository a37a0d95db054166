import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { showErrorToast, showToast } from '@/stores/toast';
import { deleteRecipe, undeleteRecipe } from '@/sync/actions';
import type { LocalRecipe } from './useRecipes';

/** Queues the deletion and offers Undo. */
export function useDeleteRecipe(): UseMutationResult<void, Error, LocalRecipe> {
  return useMutation({
    mutationFn: (recipe: LocalRecipe) => deleteRecipe(recipe.id),
    onSuccess: (_result, recipe) =>
      showToast('Recipe deleted', { label: 'Undo', onPress: () => void undeleteRecipe(recipe).catch(showErrorToast) }),
    onError: showErrorToast,
  });
}
