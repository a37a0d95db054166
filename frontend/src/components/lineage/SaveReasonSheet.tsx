import type { ReactNode } from 'react';
import type { RecipeContent } from '@/api/generated';

export function SaveReasonSheet(_: {
  isOpen: boolean;
  onClose: () => void;
  cookbookName: string;
  previousContent: RecipeContent;
  content: RecipeContent;
  onSave: (reason: string | null) => void;
}): ReactNode {
  return null;
}
