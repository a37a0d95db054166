import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { Ingredient } from '@/api/generated';
import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { getStepTimers } from '@/domain/timers/stepTimers';
import { useIsShort } from '@/hooks/useWindowClass';
import type { LocalRecipe } from '@/hooks/useRecipes';
import { spacing } from '@/styles/theme';
import { CookingIngredients } from './CookingIngredients';
import { StepText } from './StepText';
import { StepTimerButtons } from './StepTimerButtons';

interface StepPageProps {
  recipe: LocalRecipe;
  stepIndex: number;
  ingredients: Ingredient[];
}

export function StepPage({ recipe, stepIndex, ingredients }: StepPageProps): ReactNode {
  const { steps } = recipe.content;
  const timerRequests = getStepTimers(recipe, stepIndex);
  // A single button stays in view below a long step. Several, or one on a short screen, would hide the text.
  const areButtonsFixed = !useIsShort() && timerRequests.length === 1;
  const timerButtons = <StepTimerButtons requests={timerRequests} />;
  return (
    <>
      <ScrollView alwaysBounceVertical={false}>
        <View style={styles.content}>
          <View style={styles.statusRow}>
            <Text role="heading" variant="overline" color="accentText">
              Step {stepIndex + 1} of {steps.length}
            </Text>
            <View style={styles.keepAwakeNotice}>
              <Icon name="sunny-outline" size={16} color="textMuted" />
              <Text variant="caption" color="textMuted">
                Screen stays on
              </Text>
            </View>
          </View>
          <StepText text={steps[stepIndex]?.text ?? ''} />
          {ingredients.length > 0 && (
            <View>
              <Text role="heading" variant="overline" color="textMuted">
                For this step
              </Text>
              <CookingIngredients recipe={recipe} ingredients={ingredients} />
            </View>
          )}
        </View>
        {!areButtonsFixed && timerButtons}
      </ScrollView>
      {areButtonsFixed && timerButtons}
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.xl, paddingTop: spacing.md, paddingBottom: spacing.sm },
  statusRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
  keepAwakeNotice: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
