import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useMemo } from 'react';
import { getRevision, listRevisions, type Recipe, type Revision, type RevisionPage } from '@/api/generated';
import { saveRecipe } from '@/sync/actions';
import { RECIPE_SCOPE } from '@/sync/dependentQueries';
import { listEdits } from '@/sync/outbox';
import { buildPendingChange } from '@/sync/projection';
import { useSyncStore } from '@/sync/store';

const revisionKeys = {
  list: (recipeId: string) => [RECIPE_SCOPE, recipeId, 'revisions'],
  detail: (recipeId: string, revisionNumber: number) => [RECIPE_SCOPE, recipeId, 'revision', revisionNumber],
};

/** Loads the history, newest first. The query is disabled until the server has the recipe. */
export function useRevisions(recipeId: string): UseInfiniteQueryResult<InfiniteData<RevisionPage>> {
  const isOnServer = useSyncStore((state) => state.data.recipes.has(recipeId));
  return useInfiniteQuery({
    queryKey: revisionKeys.list(recipeId),
    queryFn: async ({ pageParam }) =>
      (await listRevisions({ path: { recipe_id: recipeId }, query: { cursor: pageParam } })).data,
    initialPageParam: null as number | null,
    getNextPageParam: (page) => page.next_cursor,
    enabled: isOnServer,
    meta: { isPersisted: true },
  });
}

/** Returns the revisions that the recipe's queued edits will write, newest first. */
export function usePendingRevisions(recipeId: string): Revision[] {
  const outbox = useSyncStore((state) => state.data.outbox);
  const userId = useSyncStore((state) => state.userId);
  return useMemo(() => {
    if (!userId) return [];
    const revisions = listEdits(outbox, recipeId).map((edit) => ({
      ...buildPendingChange(edit, userId),
      id: edit.revisionId,
      number: edit.recipe.current_revision + 1,
      snapshot: edit.content,
    }));
    return revisions.reverse();
  }, [outbox, recipeId, userId]);
}

/** Sync carries each recipe's current revision, so that one is known offline and before the history is fetched. */
export function useSyncedRevision(recipeId: string): Revision | undefined {
  const recipe = useSyncStore((state) => state.data.recipes.get(recipeId));
  if (!recipe?.latest_change || !recipe.current_revision_id) return undefined;
  const { latest_change, current_revision_id, current_revision, content } = recipe;
  return { ...latest_change, id: current_revision_id, number: current_revision, snapshot: content };
}

export function useRevision(recipeId: string, revisionNumber: number): UseQueryResult<Revision> {
  const queryClient = useQueryClient();
  const syncedRevision = useSyncedRevision(recipeId);

  function findKnownRevision(): Revision | undefined {
    const pages = queryClient.getQueryData<InfiniteData<RevisionPage>>(revisionKeys.list(recipeId))?.pages ?? [];
    const revisions = [...pages.flatMap((page) => page.items), syncedRevision];
    return revisions.find((revision) => revision?.number === revisionNumber);
  }

  return useQuery({
    queryKey: revisionKeys.detail(recipeId, revisionNumber),
    queryFn: async () => (await getRevision({ path: { recipe_id: recipeId, number: revisionNumber } })).data,
    initialData: findKnownRevision,
    staleTime: Infinity,
  });
}

/** Queues a new revision with the content of an older one. The mutation's argument is the reason. */
export function useRestoreRevision(recipe: Recipe, revision: Revision): UseMutationResult<void, Error, string | null> {
  return useMutation({
    mutationFn: (reason) =>
      saveRecipe({ base: recipe, content: revision.snapshot, reason, restoredFromRevision: revision.number }),
  });
}
