import type { ReactNode } from 'react';

export function CaptureSheet(_props: { isOpen: boolean; onClose: () => void; cookbookId?: string }): ReactNode {
  return null;
}
