import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { retryCover, type CoverStatus } from '@/api/generated';

export function useRetryCover(recipeId: string): UseMutationResult<CoverStatus, Error, void> {
  return useMutation({ mutationFn: async () => (await retryCover({ path: { recipe_id: recipeId } })).data });
}
