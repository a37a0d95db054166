import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { copyRecipe, moveRecipe } from '@/api/generated';
import { requestSync } from '@/sync/engine';

export type TransferMode = 'move' | 'copy';

interface RecipeTransfer {
  mode: TransferMode;
  cookbookId: string;
  includesOriginal: boolean;
}

export function useRecipeTransfer(recipeId: string): UseMutationResult<void, Error, RecipeTransfer> {
  return useMutation({
    async mutationFn({ mode, cookbookId, includesOriginal }) {
      const path = { recipe_id: recipeId };
      const body = { cookbook_id: cookbookId, include_original_media: includesOriginal };
      if (mode === 'move') await moveRecipe({ path, body });
      else await copyRecipe({ path, body: { ...body, id: randomUUID() } });
    },
    onSuccess: requestSync,
  });
}
