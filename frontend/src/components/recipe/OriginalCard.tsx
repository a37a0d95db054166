import type { ReactNode } from 'react';
import type { Recipe } from '@/api/generated';

export function OriginalCard(_props: { recipe: Recipe }): ReactNode {
  return null;
}
