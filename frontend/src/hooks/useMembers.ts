import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { listMembers, removeMember, transferOwnership, type MemberDetail } from '@/api/generated';
import { COOKBOOK_SCOPE } from '@/sync/dependentQueries';
import { requestSync } from '@/sync/engine';

/** Loads each member's recipe and edit counts. The members themselves are in the synced cookbook. */
export function useMemberDetails(cookbookId: string): UseQueryResult<MemberDetail[]> {
  return useQuery({
    queryKey: [COOKBOOK_SCOPE, cookbookId, 'members'],
    queryFn: async () => (await listMembers({ path: { cookbook_id: cookbookId } })).data,
    meta: { isPersisted: true },
  });
}

export function useRemoveMember(cookbookId: string, userId: string): UseMutationResult<unknown, Error, void> {
  return useMutation({
    mutationFn: () => removeMember({ path: { cookbook_id: cookbookId, member_id: userId } }),
    onSuccess: requestSync,
  });
}

export function useTransferOwnership(cookbookId: string, userId: string): UseMutationResult<unknown, Error, void> {
  return useMutation({
    mutationFn: () => transferOwnership({ path: { cookbook_id: cookbookId }, body: { user_id: userId } }),
    onSuccess: requestSync,
  });
}
