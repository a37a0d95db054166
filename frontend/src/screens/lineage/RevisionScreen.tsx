import type { ReactNode } from 'react';

export function RevisionScreen(): ReactNode {
  return null;
}
