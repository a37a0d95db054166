import type { ReactNode } from 'react';

export function CookbookDetailScreen(): ReactNode {
  return null;
}
