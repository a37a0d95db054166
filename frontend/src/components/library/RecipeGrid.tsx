import { useScrollToTop } from '@react-navigation/native';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button } from '@/components/common/Button';
import { RowGroup } from '@/components/common/Card';
import { EmptyState } from '@/components/common/EmptyState';
import { GroupLabel } from '@/components/common/GroupLabel';
import { useBottomPadding } from '@/components/common/Screen';
import { Skeleton } from '@/components/common/Skeleton';
import { CookbookRow } from '@/components/cookbooks/CookbookRow';
import type { Library } from '@/hooks/useLibrary';
import type { LocalRecipe } from '@/hooks/useRecipes';
import { useRefresh } from '@/hooks/useRefresh';
import { radii, spacing } from '@/styles/theme';
import { LibraryNotices } from './LibraryNotices';
import { RecipeCard } from './RecipeCard';

const CELL_PADDING = spacing.md / 2;
const SINGLE_COLUMN_FONT_SCALE = 1.5;
/** Fills the tallest phone screen. */
const INITIAL_ROW_COUNT = 4;
/** In screen heights. Every rendered card holds a decoded cover, and FlatList's default is 21. */
const RENDER_WINDOW_SIZE = 9;

function NoMatches({ library }: { library: Library }): ReactNode {
  if (library.matchingCookbooks.length > 0) return null;
  const hasQuery = library.query.trim() !== '';
  return (
    <View style={styles.noMatches}>
      <EmptyState
        icon="search-outline"
        title="No recipes found"
        message={hasQuery ? 'Try an ingredient, a tag or fewer words.' : 'This cookbook has no recipes yet.'}
      >
        <Button label="Show all recipes" variant="secondary" onPress={library.clearFilter} />
      </EmptyState>
    </View>
  );
}

function MatchingCookbooks({ library }: { library: Library }): ReactNode {
  if (library.matchingCookbooks.length === 0) return null;
  return (
    <>
      <GroupLabel label="Cookbooks" />
      <RowGroup>
        {library.matchingCookbooks.map((cookbook) => (
          <CookbookRow key={cookbook.id} cookbook={cookbook} />
        ))}
      </RowGroup>
      {library.matchingRecipes.length > 0 && <GroupLabel label="Recipes" />}
    </>
  );
}

export function RecipeGrid({ library }: { library: Library }): ReactNode {
  const listRef = useRef<FlatList<LocalRecipe>>(null);
  const columnCount = useWindowDimensions().fontScale > SINGLE_COLUMN_FONT_SCALE ? 1 : 2;
  const paddingBottom = useBottomPadding();
  const refreshProps = useRefresh();
  useScrollToTop(listRef);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [library.query, library.selectedTag, library.selectedCookbook?.id]);

  function renderRecipe({ item }: { item: LocalRecipe }): ReactElement {
    return (
      <View style={[styles.cell, { width: `${100 / columnCount}%` }]}>
        <RecipeCard recipe={item} />
      </View>
    );
  }

  return (
    <FlatList
      // FlatList throws when numColumns changes on a mounted list.
      key={columnCount}
      {...refreshProps}
      ref={listRef}
      data={library.matchingRecipes}
      keyExtractor={(recipe) => recipe.id}
      renderItem={renderRecipe}
      numColumns={columnCount}
      initialNumToRender={INITIAL_ROW_COUNT}
      windowSize={RENDER_WINDOW_SIZE}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingHorizontal: spacing.lg - CELL_PADDING, paddingTop: CELL_PADDING, paddingBottom }}
      ListHeaderComponent={
        <View style={styles.header}>
          <LibraryNotices />
          <MatchingCookbooks library={library} />
          {/* Adds a gap above the grid only when the header has other children. */}
          <View />
        </View>
      }
      ListEmptyComponent={<NoMatches library={library} />}
    />
  );
}

export function RecipeGridSkeleton(): ReactNode {
  return (
    <View accessible role="progressbar" aria-label="Loading your recipes" style={styles.skeleton}>
      <Skeleton width="100%" height={44} radius={radii.pill} />
      {Array.from({ length: 6 }, (_, index) => (
        <Skeleton key={index} width="45%" height={200} radius={radii.card} style={styles.skeletonCard} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { paddingHorizontal: CELL_PADDING, paddingBottom: spacing.md },
  header: { gap: spacing.md, paddingHorizontal: CELL_PADDING },
  noMatches: { paddingTop: spacing.xxxl },
  skeleton: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  skeletonCard: { flexGrow: 1 },
});
