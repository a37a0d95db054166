import type { ReactNode } from 'react';

export function JoinCookbookScreen(): ReactNode {
  return null;
}
