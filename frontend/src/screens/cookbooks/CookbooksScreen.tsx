import type { ReactNode } from 'react';

export function CookbooksScreen(): ReactNode {
  return null;
}
