import type { Recipe } from '@/api/generated';
import { setRecipeServings, useCookingStore } from '@/stores/cooking';

interface Servings {
  servings: number;
  setServings: (servings: number) => void;
  scaleFactor: number;
}

/** The servings chosen for a recipe, shared by Recipe Detail, Cook Mode and the cart. */
export function useServings(recipe: Pick<Recipe, 'id' | 'content'>): Servings {
  const baseServings = recipe.content.base_servings;
  const servings = useCookingStore((state) => state.servingsByRecipeId[recipe.id]) ?? baseServings;
  return {
    servings,
    // Storing nothing at the base servings lets the selection follow a later edit of base_servings.
    setServings: (value) => setRecipeServings(recipe.id, value === baseServings ? undefined : value),
    scaleFactor: servings / baseServings,
  };
}
