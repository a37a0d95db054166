import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import {
  getCoverStatus,
  listDishForms,
  regenerateCover,
  removeCoverPhoto,
  retryCover,
  setCoverPhoto,
  type CoverRegeneration,
  type CoverStatus,
  type DishForm,
} from '@/api/generated';
import { uploadTemporaryFile } from '@/api/mediaUploads';
import { queryClient } from '@/api/queryClient';
import { getServices } from '@/services/registry';
import { showErrorToast } from '@/stores/toast';
import { requestSync } from '@/sync/engine';
import { POLL_INTERVAL_MS } from './useCaptures';

type CoverMutation<Input = void> = UseMutationResult<CoverStatus, Error, Input>;

function getCoverQueryKey(recipeId: string): string[] {
  return ['cover', recipeId];
}

/** Polls while the cover is generating, since a draft's cover does not arrive by sync. */
export function useCoverStatus(recipeId: string): CoverStatus | undefined {
  return useQuery({
    queryKey: getCoverQueryKey(recipeId),
    queryFn: async ({ signal }) => (await getCoverStatus({ path: { recipe_id: recipeId }, signal })).data,
    refetchInterval: ({ state }) => state.data?.cover.state === 'generating' && POLL_INTERVAL_MS,
    networkMode: 'online',
    gcTime: 0,
  }).data;
}

/** A failure is reported in a toast. */
function useCoverMutation<Input = void>(
  recipeId: string,
  sendRequest: (path: { recipe_id: string }, input: Input) => Promise<{ data: CoverStatus }>,
): CoverMutation<Input> {
  const queryKey = getCoverQueryKey(recipeId);
  return useMutation({
    mutationFn: async (input) => (await sendRequest({ recipe_id: recipeId }, input)).data,
    onSuccess: async (status) => {
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData(queryKey, status);
      await requestSync();
    },
    onError: (error) => {
      showErrorToast(error);
      void queryClient.invalidateQueries({ queryKey });
    },
  });
}

export function useRegenerateCover(recipeId: string): CoverMutation<CoverRegeneration> {
  return useCoverMutation(recipeId, (path, body) => regenerateCover({ path, body }));
}

export function useRetryCover(recipeId: string): CoverMutation {
  return useCoverMutation(recipeId, (path) => retryCover({ path }));
}

/** The mutation takes the URI of a local JPEG. */
export function useSetCoverPhoto(recipeId: string): CoverMutation<string> {
  return useCoverMutation(recipeId, async (path, uri) =>
    setCoverPhoto({ path, body: { media_key: await uploadTemporaryFile(uri) } }),
  );
}

export function useRemoveCoverPhoto(recipeId: string): CoverMutation {
  return useCoverMutation(recipeId, (path) => removeCoverPhoto({ path }));
}

export function useDishForms(): UseQueryResult<DishForm[]> {
  return useQuery({ queryKey: ['dish-forms'], queryFn: async () => (await listDishForms()).data, staleTime: Infinity });
}

export function getDishFormImageUrl(dishFormId: string): string {
  return `${getServices().apiBaseUrl}/dish-forms/${dishFormId}/image`;
}
