import type { ReactNode } from 'react';

export function ConflictPrompt(): ReactNode {
  return null;
}
