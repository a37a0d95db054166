import { useEffect } from 'react';
import type { Recipe } from '@/api/generated';
import { setRecipeStepIndex, useCookingStore } from '@/stores/cooking';

interface CookingPage {
  /** A step's index, or the step count for the finish page. */
  pageIndex: number;
  setPageIndex: (pageIndex: number) => void;
}

/** The remembered page of a recipe. Leaving from the finish page resets it, so the next session starts at step 1. */
export function useCookingPage({ id: recipeId, content }: Recipe): CookingPage {
  const stepCount = content.steps.length;
  const storedIndex = useCookingStore((state) => state.stepIndexByRecipeId[recipeId]) ?? 0;
  useEffect(
    () => () => {
      const lastIndex = useCookingStore.getState().stepIndexByRecipeId[recipeId] ?? 0;
      if (lastIndex >= stepCount) setRecipeStepIndex(recipeId, undefined);
    },
    [recipeId, stepCount],
  );
  return {
    pageIndex: Math.min(storedIndex, stepCount),
    setPageIndex: (pageIndex) => setRecipeStepIndex(recipeId, pageIndex),
  };
}
