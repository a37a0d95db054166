import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import type { Cookbook } from '@/api/generated';
import { EmptyState } from '@/components/common/EmptyState';
import { Header } from '@/components/common/Header';
import { Screen, useBottomPadding } from '@/components/common/Screen';
import { loadNextPage, PagingFooter } from '@/components/sync/PagingFooter';
import { TimerFooter } from '@/components/timers/TimerFooter';
import { buildFeedItems } from '@/domain/cookbooks/activity';
import { describeCookbook } from '@/domain/cookbooks/contributors';
import { useActivity, useReadPosition } from '@/hooks/useActivity';
import { useCookbookRecipes } from '@/hooks/useRecipes';
import { useRefresh } from '@/hooks/useRefresh';
import { markActivitySeen } from '@/stores/seenActivity';
import { spacing } from '@/styles/theme';
import { ActivityRow } from './ActivityRow';
import { MembersButton } from './MembersButton';

function EmptyFeed(): ReactNode {
  return (
    <View style={styles.empty}>
      <EmptyState
        icon="chatbubbles-outline"
        title="Nothing has happened yet"
        message="When someone joins, adds a recipe or changes one, you'll see it here."
      />
    </View>
  );
}

/** The Activity page of Cookbook Detail. */
export function CookbookActivity({ cookbook, segments }: { cookbook: Cookbook; segments: ReactNode }): ReactNode {
  const paddingBottom = useBottomPadding();
  const refreshProps = useRefresh();
  const recipeCount = useCookbookRecipes(cookbook.id).length;
  const query = useActivity(cookbook.id);
  // Entries keep their mark for the whole visit, although they count as seen as soon as they are shown.
  const [initialReadPosition] = useState(useReadPosition(cookbook.id));
  const items = useMemo(() => buildFeedItems(query.data ?? [], initialReadPosition), [query.data, initialReadPosition]);

  const newestEntryId = query.data?.[0]?.id;
  useEffect(() => {
    if (newestEntryId) markActivitySeen(cookbook.id, newestEntryId);
  }, [cookbook.id, newestEntryId]);

  const header = (
    <Header
      title={cookbook.name}
      subtitle={describeCookbook(cookbook, recipeCount)}
      trailing={<MembersButton cookbookId={cookbook.id} />}
    />
  );
  return (
    <Screen background="surfaceRaised" footer={<TimerFooter />} header={header}>
      <View style={styles.segments}>{segments}</View>
      <FlatList
        {...refreshProps}
        data={items}
        keyExtractor={({ entry }) => String(entry.id)}
        renderItem={({ item }) => <ActivityRow item={item} />}
        onEndReached={() => loadNextPage(query)}
        ListEmptyComponent={query.isSuccess ? EmptyFeed : null}
        ListFooterComponent={<PagingFooter query={query} errorTitle="Couldn't load the activity" />}
        contentContainerStyle={{ paddingBottom }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  segments: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.sm },
  empty: { paddingTop: 3 * spacing.xxxl },
});
