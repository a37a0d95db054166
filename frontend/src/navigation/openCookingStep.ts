import type { TimerStep } from '@/domain/timers/timer';
import { setRecipeStepIndex } from '@/stores/cooking';
import { navigationRef } from './navigationRef';

/** Shows a step in Cook Mode. When Cook Mode is already open, it switches to that recipe and step. */
export function openCookingStep({ recipeId, stepIndex }: TimerStep): void {
  setRecipeStepIndex(recipeId, stepIndex);
  navigationRef.navigate('CookMode', { recipeId });
}
