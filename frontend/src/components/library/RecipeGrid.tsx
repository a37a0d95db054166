import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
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

function renderRecipe({ item }: { item: LocalRecipe }): ReactElement {
  return (
    <View style={styles.cell}>
      <RecipeCard recipe={item} />
    </View>
  );
}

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

export function RecipeGrid({ library }: { library: Library }): ReactNode {
  const listRef = useRef<FlashListRef<LocalRecipe>>(null);
  const { fontScale } = useWindowDimensions();
  const paddingBottom = useBottomPadding();
  const refreshProps = useRefresh();
  useScrollToTop(listRef);
  useEffect(() => {
    listRef.current?.scrollToTop();
  }, [library.query, library.selectedTag, library.selectedCookbook?.id]);

  return (
    <FlashList
      {...refreshProps}
      ref={listRef}
      data={library.matchingRecipes}
      keyExtractor={(recipe) => recipe.id}
      renderItem={renderRecipe}
      numColumns={fontScale > SINGLE_COLUMN_FONT_SCALE ? 1 : 2}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingHorizontal: spacing.lg - CELL_PADDING, paddingTop: CELL_PADDING, paddingBottom }}
      ListHeaderComponent={
        <View style={styles.header}>
          <LibraryNotices />
          {library.matchingCookbooks.map((cookbook) => (
            <CookbookRow key={cookbook.id} cookbook={cookbook} />
          ))}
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
  cell: { flexGrow: 1, paddingHorizontal: CELL_PADDING, paddingBottom: spacing.md },
  header: { gap: spacing.md, paddingHorizontal: CELL_PADDING },
  noMatches: { paddingTop: spacing.xxxl },
  skeleton: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  skeletonCard: { flexGrow: 1 },
});
