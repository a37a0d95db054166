import { useNavigation } from '@react-navigation/native';
import { useMemo, useState, type ReactNode } from 'react';
import { FlatList, useWindowDimensions, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Cookbook } from '@/api/generated';
import { CaptureJobRows } from '@/components/capture/CaptureJobRows';
import { CaptureSheet } from '@/components/capture/CaptureSheet';
import { Button } from '@/components/common/Button';
import { CoverHeader } from '@/components/common/CoverHeader';
import { EmptyState } from '@/components/common/EmptyState';
import { IconButton } from '@/components/common/IconButton';
import { Screen, useBottomPadding } from '@/components/common/Screen';
import { Text } from '@/components/common/Text';
import { TimerFooter } from '@/components/timers/TimerFooter';
import { describeCookbook, listContributors } from '@/domain/cookbooks/contributors';
import { useCoverScroll } from '@/hooks/useCoverScroll';
import { useCookbookRecipes, type LocalRecipe } from '@/hooks/useRecipes';
import { useRefresh } from '@/hooks/useRefresh';
import { useIsNarrow } from '@/hooks/useWindowClass';
import { createStyles, radii, spacing } from '@/styles/theme';
import { ContributorFilter } from './ContributorFilter';
import { CookbookMenu } from './CookbookMenu';
import { CookbookRecipeRow } from './CookbookRecipeRow';
import { CoverMosaic } from './CoverMosaic';
import { MembersButton } from './MembersButton';

const MOSAIC_ASPECT_RATIO = 1.6;
const LONG_NAME_LENGTH = 24;

interface SectionProps {
  cookbook: Cookbook;
  onAddRecipe: () => void;
}

function CookbookHeading({ cookbook, onAddRecipe }: SectionProps): ReactNode {
  const styles = useStyles();
  const shortNameVariant = useIsNarrow() ? 'title' : 'display';
  const isFamily = cookbook.kind === 'family';
  return (
    <View style={styles.heading}>
      <View style={styles.titles}>
        <Text variant="overline" color="accentText">
          {isFamily ? 'Family Cookbook' : 'Just for you'}
        </Text>
        <Text role="heading" variant={cookbook.name.length > LONG_NAME_LENGTH ? 'heading' : shortNameVariant}>
          {cookbook.name}
        </Text>
      </View>
      {isFamily && <MembersButton cookbookId={cookbook.id} />}
      <IconButton icon="add" variant="primary" hasShadow accessibilityLabel="New recipe" onPress={onAddRecipe} />
    </View>
  );
}

function EmptyCookbook({ cookbook, onAddRecipe }: SectionProps): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const isFamily = cookbook.kind === 'family';
  return (
    <View style={styles.empty}>
      <EmptyState
        title="No recipes yet"
        message={isFamily ? 'Start with the dish everyone asks for.' : 'Add a recipe, or move one here from its menu.'}
      >
        <Button label="Add a recipe" icon="add" onPress={onAddRecipe} />
        {isFamily && cookbook.members.length === 1 && (
          <Button
            label="Invite your family"
            variant="text"
            onPress={() => navigation.navigate('Members', { cookbookId: cookbook.id })}
          />
        )}
      </EmptyState>
    </View>
  );
}

function RowDivider(): ReactNode {
  return <Divider bold horizontalInset />;
}

/** The selection returns to everyone when the selected person's last recipe leaves the cookbook. */
function useContributorFilter(recipes: LocalRecipe[]) {
  const [requestedUserId, onSelect] = useState<string>();
  return useMemo(() => {
    const contributors = listContributors(recipes);
    const selectedUserId = contributors.find(({ userId }) => userId === requestedUserId)?.userId;
    const visibleRecipes = selectedUserId ? recipes.filter((recipe) => recipe.created_by === selectedUserId) : recipes;
    return { contributors, selectedUserId, onSelect, visibleRecipes };
  }, [recipes, requestedUserId]);
}

/** The Recipes page of Cookbook Detail. */
export function CookbookRecipes({ cookbook, segments }: { cookbook: Cookbook; segments?: ReactNode }): ReactNode {
  const styles = useStyles();
  const paddingBottom = useBottomPadding();
  const insets = useSafeAreaInsets();
  const refreshProps = useRefresh();
  const mosaicHeight = useWindowDimensions().width / MOSAIC_ASPECT_RATIO;
  const { isCollapsed, onScroll } = useCoverScroll(mosaicHeight);
  const recipes = useCookbookRecipes(cookbook.id);
  const { visibleRecipes, ...filter } = useContributorFilter(recipes);
  const [openSheet, setOpenSheet] = useState<'capture' | 'menu' | null>(null);
  const openCapture = (): void => setOpenSheet('capture');
  const closeSheet = (): void => setOpenSheet(null);

  const listHeader = (
    <>
      <CoverMosaic recipes={recipes} style={{ height: mosaicHeight }} />
      <View style={styles.page}>
        <CookbookHeading cookbook={cookbook} onAddRecipe={openCapture} />
        {segments}
        <CaptureJobRows cookbookId={cookbook.id} />
      </View>
      {cookbook.kind === 'family' && recipes.length > 0 && <ContributorFilter {...filter} />}
    </>
  );
  const menuButton = (
    <IconButton
      icon="ellipsis-horizontal"
      accessibilityLabel="Cookbook options"
      hasShadow={!isCollapsed}
      onPress={() => setOpenSheet('menu')}
    />
  );
  return (
    <Screen background="surfaceRaised" footer={<TimerFooter />} isEdgeToEdge hasLightStatusBar={!isCollapsed}>
      <FlatList
        {...refreshProps}
        progressViewOffset={insets.top}
        data={visibleRecipes}
        keyExtractor={(recipe) => recipe.id}
        renderItem={({ item }) => <CookbookRecipeRow recipe={item} />}
        ItemSeparatorComponent={RowDivider}
        ListHeaderComponent={listHeader}
        ListEmptyComponent={<EmptyCookbook cookbook={cookbook} onAddRecipe={openCapture} />}
        onScroll={onScroll}
        scrollEventThrottle={32}
        contentContainerStyle={{ paddingBottom }}
      />
      <CoverHeader
        title={cookbook.name}
        subtitle={describeCookbook(cookbook, recipes.length)}
        isCollapsed={isCollapsed}
        trailing={!cookbook.is_default && menuButton}
      />
      <CaptureSheet isOpen={openSheet === 'capture'} onClose={closeSheet} cookbookId={cookbook.id} />
      <CookbookMenu isOpen={openSheet === 'menu'} onClose={closeSheet} cookbook={cookbook} />
    </Screen>
  );
}

const useStyles = createStyles(({ colors }) => ({
  page: {
    gap: spacing.md,
    marginTop: -radii.sheet,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xl,
    paddingBottom: spacing.sm,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surfaceRaised,
  },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  titles: { flex: 1 },
  empty: { paddingTop: spacing.xxxl },
}));
