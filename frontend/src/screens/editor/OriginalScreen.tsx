import type { ReactNode } from 'react';

export function OriginalScreen(): ReactNode {
  return null;
}
