import type { ReactNode } from 'react';
import type { LocalRecipe } from '@/hooks/useRecipes';

export function ChangeMark(_: {
  recipe: LocalRecipe;
  lineId: string;
  scaleFactor?: number;
  isCompact?: boolean;
}): ReactNode {
  return null;
}
