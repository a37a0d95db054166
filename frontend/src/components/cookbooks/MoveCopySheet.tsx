import type { ReactNode } from 'react';
import type { LocalRecipe } from '@/hooks/useRecipes';

export function MoveCopySheet(_: { isOpen: boolean; onClose: () => void; recipe: LocalRecipe }): ReactNode {
  return null;
}
