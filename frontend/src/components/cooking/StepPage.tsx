import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { Ingredient } from '@/api/generated';
import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { formatCount } from '@/domain/formatting';
import { getStepTimers } from '@/domain/timers/stepTimers';
import type { LocalRecipe } from '@/hooks/useRecipes';
import { useIsShort } from '@/hooks/useWindowClass';
import { spacing, useTheme } from '@/styles/theme';
import { CookingIngredients } from './CookingIngredients';
import { StepText } from './StepText';
import { StepTimerButtons } from './StepTimerButtons';

const FADE_HEIGHT = spacing.xl;

interface StepPageProps {
  recipe: LocalRecipe;
  stepIndex: number;
  ingredients: Ingredient[];
}

function StepHeading({ stepIndex, stepCount }: { stepIndex: number; stepCount: number }): ReactNode {
  return (
    <View style={styles.heading}>
      <Text role="heading" variant="overline" color="accentText">
        Step {stepIndex + 1} of {stepCount}
      </Text>
      <View style={styles.keepAwakeNotice}>
        <Icon name="sunny-outline" size={16} color="textMuted" />
        <Text variant="caption" color="textMuted">
          Screen stays on
        </Text>
      </View>
    </View>
  );
}

export function StepPage({ recipe, stepIndex, ingredients }: StepPageProps): ReactNode {
  const { colors } = useTheme();
  const { steps } = recipe.content;
  const timerRequests = getStepTimers(recipe, stepIndex);
  // A single button stays in view below a long step. Several, or one on a short screen, would hide the text.
  const areButtonsFixed = !useIsShort() && timerRequests.length === 1;
  const timerButtons = <StepTimerButtons requests={timerRequests} />;
  return (
    <>
      <View style={styles.fill}>
        <ScrollView alwaysBounceVertical={false} persistentScrollbar contentContainerStyle={styles.content}>
          <StepHeading stepIndex={stepIndex} stepCount={steps.length} />
          <StepText text={steps[stepIndex]?.text ?? ''} />
          {!areButtonsFixed && timerButtons}
          {ingredients.length > 0 && (
            <View style={styles.ingredients}>
              <View style={styles.heading}>
                <Text role="heading" variant="overline" color="textMuted">
                  For this step
                </Text>
                <Text variant="caption" color="textMuted">
                  {formatCount(ingredients.length, 'ingredient')}
                </Text>
              </View>
              <CookingIngredients recipe={recipe} stepIngredients={ingredients} />
            </View>
          )}
        </ScrollView>
        <LinearGradient colors={[`${colors.surfaceRaised}00`, colors.surfaceRaised]} style={styles.fade} />
      </View>
      {areButtonsFixed && <View style={styles.fixedButtons}>{timerButtons}</View>}
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { gap: spacing.md, paddingHorizontal: spacing.xl, paddingTop: spacing.lg, paddingBottom: FADE_HEIGHT },
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
  keepAwakeNotice: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  ingredients: { marginTop: spacing.xs },
  fade: { position: 'absolute', left: 0, right: 0, bottom: 0, height: FADE_HEIGHT, pointerEvents: 'none' },
  fixedButtons: { paddingHorizontal: spacing.xl, paddingBottom: spacing.md },
});
