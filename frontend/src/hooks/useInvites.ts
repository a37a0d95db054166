import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import {
  acceptInvite,
  createInvite,
  declineInvite,
  listInvites,
  previewInvite,
  revokeInvite,
  type Cookbook,
  type Invite,
  type InvitePreview,
} from '@/api/generated';
import { queryClient } from '@/api/queryClient';
import { applyServerCookbook } from '@/sync/actions';
import { COOKBOOK_SCOPE } from '@/sync/dependentQueries';
import { requestSync } from '@/sync/engine';

const inviteKeys = {
  list: (cookbookId: string) => [COOKBOOK_SCOPE, cookbookId, 'invites'],
  preview: (code: string) => ['invitePreview', code],
};

function refetchInvites(cookbookId: string): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: inviteKeys.list(cookbookId) });
}

/** Loads the pending invites, newest first. Only the owner may. */
export function useInvites(cookbookId: string): UseQueryResult<Invite[]> {
  return useQuery({
    queryKey: inviteKeys.list(cookbookId),
    async queryFn() {
      const { data: invites } = await listInvites({ path: { cookbook_id: cookbookId } });
      return invites.sort((first, second) => Date.parse(second.created_at) - Date.parse(first.created_at));
    },
  });
}

export function useCreateInvite(cookbookId: string): UseMutationResult<Invite, Error, void> {
  return useMutation({
    mutationFn: async () => (await createInvite({ path: { cookbook_id: cookbookId } })).data,
    onSuccess: () => refetchInvites(cookbookId),
  });
}

export function useRevokeInvite(cookbookId: string, inviteId: string): UseMutationResult<unknown, Error, void> {
  return useMutation({
    mutationFn: () => revokeInvite({ path: { cookbook_id: cookbookId, invite_id: inviteId } }),
    onSuccess: () => refetchInvites(cookbookId),
  });
}

export function useInvitePreview(code: string): UseQueryResult<InvitePreview> {
  return useQuery({
    queryKey: inviteKeys.preview(code),
    queryFn: async () => (await previewInvite({ path: { code } })).data,
    gcTime: 0,
  });
}

/** Succeeds once the cookbook and its recipes are in the local store. */
export function useAcceptInvite(code: string): UseMutationResult<Cookbook, Error, void> {
  return useMutation({
    async mutationFn() {
      const { data: cookbook } = await acceptInvite({ path: { code } });
      await applyServerCookbook(cookbook);
      return cookbook;
    },
    onSuccess: requestSync,
  });
}

export function useDeclineInvite(code: string): UseMutationResult<unknown, Error, void> {
  return useMutation({ mutationFn: () => declineInvite({ path: { code } }) });
}
