import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CaptureSheet } from '@/components/capture/CaptureSheet';
import { TabHeader } from '@/components/common/Header';
import { IconButton } from '@/components/common/IconButton';
import { Screen, ScrollScreen } from '@/components/common/Screen';
import { SearchField } from '@/components/common/SearchField';
import { EmptyLibrary } from '@/components/library/EmptyLibrary';
import { LibraryFilters } from '@/components/library/LibraryFilters';
import { RecipeGrid } from '@/components/library/RecipeGrid';
import { warmSearchCache } from '@/domain/search';
import { useLibrary } from '@/hooks/useLibrary';
import { useIsNarrow } from '@/hooks/useWindowClass';
import { spacing } from '@/styles/theme';

export function LibraryScreen(): ReactNode {
  const library = useLibrary();
  const isNarrow = useIsNarrow();
  const [isCaptureOpen, setIsCaptureOpen] = useState(false);
  const openCapture = (): void => setIsCaptureOpen(true);
  const header = (
    <TabHeader
      title="Library"
      trailing={
        <IconButton icon="add" variant="primary" hasShadow accessibilityLabel="New recipe" onPress={openCapture} />
      }
    />
  );

  return (
    <>
      {library.allRecipes.length === 0 ? (
        <ScrollScreen header={header}>
          <EmptyLibrary onAddRecipe={openCapture} />
        </ScrollScreen>
      ) : (
        <Screen header={header}>
          <View style={styles.search}>
            <SearchField
              label="Search recipes and cookbooks"
              placeholder={isNarrow ? 'Search' : undefined}
              value={library.query}
              onChangeText={(query) => library.updateFilter({ query })}
              onFocus={() => warmSearchCache(library.allRecipes)}
            />
          </View>
          <LibraryFilters library={library} />
          <RecipeGrid library={library} />
        </Screen>
      )}
      <CaptureSheet
        isOpen={isCaptureOpen}
        onClose={() => setIsCaptureOpen(false)}
        cookbookId={library.selectedCookbook?.id}
      />
    </>
  );
}

const styles = StyleSheet.create({ search: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs } });
