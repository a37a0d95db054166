import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { CoverHeader } from '@/components/common/CoverHeader';
import { IconButton } from '@/components/common/IconButton';
import { Screen } from '@/components/common/Screen';
import { RecipeAttribution } from '@/components/lineage/RecipeAttribution';
import { Cover } from '@/components/recipe/Cover';
import { IngredientList } from '@/components/recipe/IngredientList';
import { MissingRecipe } from '@/components/recipe/MissingRecipe';
import { OriginalCard } from '@/components/recipe/OriginalCard';
import { RecipeActions } from '@/components/recipe/RecipeActions';
import { RecipeHeading } from '@/components/recipe/RecipeHeading';
import { RecipeMenu } from '@/components/recipe/RecipeMenu';
import { RecipeNotes } from '@/components/recipe/RecipeNotes';
import { RecipeNotices } from '@/components/recipe/RecipeNotices';
import { StepList } from '@/components/recipe/StepList';
import { formatCount } from '@/domain/formatting';
import { useCoverScroll } from '@/hooks/useCoverScroll';
import { useRecipe, type LocalRecipe } from '@/hooks/useRecipes';
import { useServings } from '@/hooks/useServings';
import type { ScreenProps } from '@/navigation/types';
import { createStyles, radii, spacing } from '@/styles/theme';

const COVER_ASPECT_RATIO = 1.23;

function RecipePage({ recipe, onEdit }: { recipe: LocalRecipe; onEdit: () => void }): ReactNode {
  const styles = useStyles();
  const coverHeight = useWindowDimensions().width / COVER_ASPECT_RATIO;
  const { isCollapsed, onScroll } = useCoverScroll(coverHeight);
  const { servings } = useServings(recipe);
  const { title } = recipe.content;
  const hasCoverImage = recipe.cover.state === 'ready';
  return (
    <Screen
      background="surfaceRaised"
      isEdgeToEdge
      hasLightStatusBar={hasCoverImage && !isCollapsed}
      footer={<RecipeActions recipe={recipe} />}
    >
      <ScrollView onScroll={onScroll} scrollEventThrottle={32}>
        <Cover title={title} cover={recipe.cover} size="full" style={{ height: coverHeight }} />
        <View style={styles.page}>
          <RecipeHeading recipe={recipe} />
          <RecipeAttribution recipe={recipe} />
          <RecipeNotices recipe={recipe} />
          <IngredientList recipe={recipe} />
          <OriginalCard recipe={recipe} />
          <StepList recipe={recipe} />
          <RecipeNotes content={recipe.content} />
        </View>
      </ScrollView>
      <CoverHeader
        title={title}
        subtitle={formatCount(servings, 'serving')}
        isCollapsed={isCollapsed}
        hasScrim={hasCoverImage}
        trailing={
          <>
            <IconButton
              icon="create-outline"
              accessibilityLabel="Edit recipe"
              hasShadow={!isCollapsed}
              onPress={onEdit}
            />
            <RecipeMenu recipe={recipe} hasShadow={!isCollapsed} />
          </>
        }
      />
    </Screen>
  );
}

export function RecipeDetailScreen({ route, navigation }: ScreenProps<'RecipeDetail'>): ReactNode {
  const { recipeId } = route.params;
  const recipe = useRecipe(recipeId);
  if (!recipe) return <MissingRecipe recipeId={recipeId} />;
  return <RecipePage recipe={recipe} onEdit={() => navigation.navigate('Editor', { mode: 'edit', recipeId })} />;
}

const useStyles = createStyles(({ colors }) => ({
  page: {
    gap: 14,
    marginTop: -radii.sheet,
    padding: spacing.xl,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surfaceRaised,
  },
}));
