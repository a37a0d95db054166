import { useNavigation } from '@react-navigation/native';
import { useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/common/Button';
import { Text } from '@/components/common/Text';
import { listStepIngredients } from '@/domain/cooking/stepIngredients';
import type { LocalRecipe } from '@/hooks/useRecipes';
import { createStyles, radii, spacing } from '@/styles/theme';
import { FinishPage } from './FinishPage';
import { NoStepsPage } from './NoStepsPage';
import { StepCarousel } from './StepCarousel';
import { StepPage } from './StepPage';
import { StepProgress } from './StepProgress';

interface CookingPagesProps {
  recipe: LocalRecipe;
  pageIndex: number;
  onPageChange: (pageIndex: number) => void;
}

/** One page for each step, followed by the finish page. */
export function CookingPages({ recipe, pageIndex, onPageChange }: CookingPagesProps): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const ingredientsByStep = useMemo(() => listStepIngredients(recipe.content), [recipe.content]);
  // The page on which the session opened, until the cook leaves that page; then 0.
  const [resumedIndex, setResumedIndex] = useState(pageIndex);
  if (resumedIndex > 0 && resumedIndex !== pageIndex) setResumedIndex(0);

  const stepCount = recipe.content.steps.length;
  const openEditor = () => navigation.navigate('Editor', { mode: 'edit', recipeId: recipe.id });
  if (stepCount === 0) return <NoStepsPage recipe={recipe} onEdit={openEditor} />;

  function renderPage(index: number): ReactNode {
    if (index === stepCount) return <FinishPage recipe={recipe} onEdit={openEditor} />;
    return <StepPage recipe={recipe} stepIndex={index} ingredients={ingredientsByStep[index] ?? []} />;
  }

  return (
    <>
      <StepProgress stepCount={stepCount} pageIndex={pageIndex} />
      {resumedIndex > 0 && (
        <View style={styles.resumeNotice}>
          <Text variant="small" style={styles.resumeText}>
            Pick up where you left off
          </Text>
          <Button label="Start over" variant="text" isCompact onPress={() => onPageChange(0)} />
        </View>
      )}
      <StepCarousel
        key={stepCount}
        pageCount={stepCount + 1}
        pageIndex={pageIndex}
        onPageChange={onPageChange}
        renderPage={renderPage}
      />
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  resumeNotice: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: spacing.xl,
    marginTop: spacing.sm,
    paddingLeft: spacing.lg,
    borderRadius: radii.field,
    backgroundColor: colors.primaryTint,
  },
  resumeText: { flex: 1 },
}));
