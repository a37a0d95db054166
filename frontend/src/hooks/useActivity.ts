import { useInfiniteQuery, type InfiniteData, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { listActivity, type ActivityEntry, type ActivityPage, type Cookbook } from '@/api/generated';
import { isNewActivity, type ReadPosition } from '@/domain/cookbooks/activity';
import { useSeenActivityStore } from '@/stores/seenActivity';
import { useUserId } from '@/stores/session';
import { COOKBOOK_SCOPE } from '@/sync/dependentQueries';

function flattenPages({ pages }: InfiniteData<ActivityPage>): ActivityEntry[] {
  return pages.flatMap((page) => page.items);
}

export function useActivity(cookbookId: string): UseInfiniteQueryResult<ActivityEntry[]> {
  return useInfiniteQuery({
    queryKey: [COOKBOOK_SCOPE, cookbookId, 'activity'],
    queryFn: async ({ pageParam }) =>
      (await listActivity({ path: { cookbook_id: cookbookId }, query: { cursor: pageParam } })).data,
    initialPageParam: null as number | null,
    getNextPageParam: (page) => page.next_cursor,
    select: flattenPages,
    meta: { isPersisted: true },
  });
}

export function useReadPosition(cookbookId: string): ReadPosition {
  return { userId: useUserId(), lastSeenId: useSeenActivityStore((state) => state.lastSeenIds[cookbookId]) };
}

export function useHasNewActivity(cookbook: Cookbook): boolean {
  const readPosition = useReadPosition(cookbook.id);
  return cookbook.latest_activity !== null && isNewActivity(cookbook.latest_activity, readPosition);
}
