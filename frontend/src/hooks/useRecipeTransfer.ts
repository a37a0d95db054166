import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';
import { copyRecipe, moveRecipe } from '@/api/generated';
import { requestSync } from '@/sync/engine';

export type TransferMode = 'move' | 'copy';

interface RecipeTransfer {
  mode: TransferMode;
  cookbookId: string;
  includesOriginal: boolean;
}

export function useRecipeTransfer(recipeId: string): UseMutationResult<void, Error, RecipeTransfer> {
  // A repeated attempt reuses the id of its copy, so a lost response cannot produce two copies in one cookbook.
  const copyIdsByCookbook = useRef(new Map<string, string>());
  return useMutation({
    async mutationFn({ mode, cookbookId, includesOriginal }) {
      const path = { recipe_id: recipeId };
      const body = { cookbook_id: cookbookId, include_original_media: includesOriginal };
      const copyId = copyIdsByCookbook.current.get(cookbookId) ?? randomUUID();
      copyIdsByCookbook.current.set(cookbookId, copyId);
      if (mode === 'move') await moveRecipe({ path, body });
      else await copyRecipe({ path, body: { ...body, id: copyId } });
      copyIdsByCookbook.current.delete(cookbookId);
    },
    onSuccess: requestSync,
  });
}
