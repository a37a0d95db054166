import type { ReactNode } from 'react';
import type { Ingredient } from '@/api/generated';
import { ChangeMark } from '@/components/lineage/ChangeMark';
import { IngredientRow } from '@/components/recipe/IngredientRow';
import { IngredientRows } from '@/components/recipe/IngredientRows';
import type { LocalRecipe } from '@/hooks/useRecipes';
import { useServings } from '@/hooks/useServings';

interface CookingIngredientsProps {
  recipe: LocalRecipe;
  /** When omitted, all ingredients are listed under their section labels. */
  stepIngredients?: Ingredient[];
}

/** Ingredients in large type, at the recipe's chosen servings. */
export function CookingIngredients({ recipe, stepIngredients }: CookingIngredientsProps): ReactNode {
  const { scaleFactor } = useServings(recipe);
  return (
    <IngredientRows
      ingredients={stepIngredients ?? recipe.content.ingredients}
      hasSectionLabels={!stepIngredients}
      renderRow={(ingredient) => (
        <IngredientRow
          ingredient={ingredient}
          scaleFactor={scaleFactor}
          isLarge
          trailing={<ChangeMark recipe={recipe} lineId={ingredient.id} scaleFactor={scaleFactor} isCompact />}
        />
      )}
    />
  );
}
