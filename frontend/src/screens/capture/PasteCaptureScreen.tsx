import type { ReactNode } from 'react';

export function PasteCaptureScreen(): ReactNode {
  return null;
}
