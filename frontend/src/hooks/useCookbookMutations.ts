import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import {
  createCookbook,
  deleteCookbook,
  removeMember,
  renameCookbook,
  type Cookbook,
  type CookbookCreation,
} from '@/api/generated';
import { applyServerCookbook } from '@/sync/actions';
import { requestSync } from '@/sync/engine';
import { getStoreUserId } from '@/sync/store';

/** Renames the cookbook with cookbookId, or creates a cookbook if cookbookId is undefined. */
export function useSaveCookbook(cookbookId?: string): UseMutationResult<Cookbook, Error, CookbookCreation> {
  return useMutation({
    async mutationFn({ name, kind }) {
      const response = cookbookId
        ? await renameCookbook({ path: { cookbook_id: cookbookId }, body: { name } })
        : await createCookbook({ body: { name, kind } });
      await applyServerCookbook(response.data);
      return response.data;
    },
    onSuccess: requestSync,
  });
}

/** onRemoved is a hook option because a live update can unmount the caller before the response arrives. */
function useCookbookRemoval(sendRequest: () => Promise<unknown>, onRemoved: () => void): RemovalMutation {
  return useMutation({
    mutationFn: sendRequest,
    onSuccess() {
      onRemoved();
      return requestSync();
    },
  });
}

type RemovalMutation = UseMutationResult<unknown, Error, void>;

export function useDeleteCookbook(cookbookId: string, onDeleted: () => void): RemovalMutation {
  return useCookbookRemoval(() => deleteCookbook({ path: { cookbook_id: cookbookId } }), onDeleted);
}

export function useLeaveCookbook(cookbookId: string, onLeft: () => void): RemovalMutation {
  return useCookbookRemoval(
    () => removeMember({ path: { cookbook_id: cookbookId, member_id: getStoreUserId() } }),
    onLeft,
  );
}
