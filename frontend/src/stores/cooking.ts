import { createUserStore } from './userStore';

interface CookingState {
  /** A recipe without an entry is shown at its base servings. */
  servingsByRecipeId: Record<string, number | undefined>;
  /** An index equal to the step count is the finish page. */
  stepIndexByRecipeId: Record<string, number | undefined>;
}

export const useCookingStore = createUserStore<CookingState>('cooking', {
  servingsByRecipeId: {},
  stepIndexByRecipeId: {},
});

export function setRecipeServings(recipeId: string, servings: number | undefined): void {
  useCookingStore.setState((state) => ({ servingsByRecipeId: { ...state.servingsByRecipeId, [recipeId]: servings } }));
}

export function setRecipeStepIndex(recipeId: string, stepIndex: number | undefined): void {
  useCookingStore.setState((state) => ({
    stepIndexByRecipeId: { ...state.stepIndexByRecipeId, [recipeId]: stepIndex },
  }));
}
