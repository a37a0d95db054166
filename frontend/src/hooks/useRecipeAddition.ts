import { useState } from 'react';
import type { Ingredient, Recipe } from '@/api/generated';
import { buildRecipeItem, isTapWater } from '@/domain/cart/items';
import { addItems } from '@/stores/cart';
import { useServings } from './useServings';

interface RecipeAddition {
  selectedIngredients: Ingredient[];
  setIsSelected: (ingredients: Ingredient[], isSelected: boolean) => void;
  isSaving: boolean;
  /** "replace" also removes the recipe's earlier share. Resolves to false when the change could not be stored. */
  saveSelection: (mode: 'add' | 'replace') => Promise<boolean>;
}

/** The choice of ingredients to add to the cart. It starts with everything but tap water. */
export function useRecipeAddition(recipe: Recipe): RecipeAddition {
  const { scaleFactor } = useServings(recipe);
  const [selectionById, setSelectionById] = useState<Record<string, boolean>>({});
  const [isSaving, setIsSaving] = useState(false);
  const selectedIngredients = recipe.content.ingredients.filter(
    (ingredient) => selectionById[ingredient.id] ?? !isTapWater(ingredient),
  );

  function setIsSelected(ingredients: Ingredient[], isSelected: boolean): void {
    setSelectionById({ ...selectionById, ...Object.fromEntries(ingredients.map(({ id }) => [id, isSelected])) });
  }

  async function saveSelection(mode: 'add' | 'replace'): Promise<boolean> {
    const items = selectedIngredients.map((ingredient) => buildRecipeItem(recipe, ingredient, scaleFactor));
    setIsSaving(true);
    const isStored = await addItems(items, mode === 'replace' ? recipe.id : undefined);
    setIsSaving(false);
    return isStored;
  }

  return { selectedIngredients, setIsSelected, isSaving, saveSelection };
}
