import type { ReactNode } from 'react';

export function SyncProblems(_: { recipeId?: string }): ReactNode {
  return null;
}
