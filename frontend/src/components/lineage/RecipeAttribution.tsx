import type { ReactNode } from 'react';
import type { LocalRecipe } from '@/hooks/useRecipes';

export function RecipeAttribution(_: { recipe: LocalRecipe }): ReactNode {
  return null;
}
