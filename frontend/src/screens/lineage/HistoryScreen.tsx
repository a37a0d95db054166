import type { ReactNode } from 'react';
import { FlatList } from 'react-native';
import type { Revision } from '@/api/generated';
import { Header } from '@/components/common/Header';
import { Screen, useBottomPadding } from '@/components/common/Screen';
import { RecipeThumbnail } from '@/components/lineage/RecipeThumbnail';
import { RevisionRow } from '@/components/lineage/RevisionRow';
import { loadNextPage, PagingFooter } from '@/components/sync/PagingFooter';
import { MissingRecipe } from '@/components/recipe/MissingRecipe';
import { TimerFooter } from '@/components/timers/TimerFooter';
import { formatCount } from '@/domain/formatting';
import { useRecipe, type LocalRecipe } from '@/hooks/useRecipes';
import { usePendingRevisions, useRevisions, useSyncedRevision } from '@/hooks/useRevisions';
import type { ScreenProps } from '@/navigation/types';
import { spacing } from '@/styles/theme';

function History({ recipe }: { recipe: LocalRecipe }): ReactNode {
  const paddingBottom = useBottomPadding();
  const query = useRevisions(recipe.id);
  const pendingRevisions = usePendingRevisions(recipe.id);
  const syncedRevision = useSyncedRevision(recipe.id);
  const pages = query.data?.pages ?? [];
  const pendingIds = new Set(pendingRevisions.map(({ id }) => id));
  const fetchedRevisions = pages.flatMap((page) => page.items);
  const isFetchOutdated = syncedRevision && syncedRevision.number > (fetchedRevisions[0]?.number ?? 0);
  const sentRevisions = isFetchOutdated ? [syncedRevision, ...fetchedRevisions] : fetchedRevisions;
  const revisions = [...pendingRevisions, ...sentRevisions.filter(({ id }) => !pendingIds.has(id))];

  function renderRevision({ item: revision, index }: { item: Revision; index: number }) {
    const sentStatus = index === 0 ? 'current' : 'past';
    return (
      <RevisionRow
        recipe={recipe}
        revision={revision}
        status={pendingIds.has(revision.id) ? 'pending' : sentStatus}
        isOldest={index === revisions.length - 1 && !query.hasNextPage}
      />
    );
  }

  const { title } = recipe.content;
  const subtitle = pages[0] ? `${title} · ${formatCount(pages[0].total_count, 'version')}` : title;
  return (
    <Screen
      background="surfaceRaised"
      footer={<TimerFooter />}
      header={<Header title="History" subtitle={subtitle} trailing={<RecipeThumbnail recipe={recipe} />} hasDivider />}
    >
      <FlatList
        data={revisions}
        keyExtractor={(revision) => revision.id}
        renderItem={renderRevision}
        onEndReached={() => loadNextPage(query)}
        ListFooterComponent={<PagingFooter query={query} errorTitle="Couldn't load the history" />}
        contentContainerStyle={{ paddingTop: spacing.md, paddingBottom }}
      />
    </Screen>
  );
}

export function HistoryScreen({ route }: ScreenProps<'History'>): ReactNode {
  const recipe = useRecipe(route.params.recipeId);
  return recipe ? <History recipe={recipe} /> : <MissingRecipe recipeId={route.params.recipeId} />;
}
