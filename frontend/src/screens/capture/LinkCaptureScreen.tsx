import type { ReactNode } from 'react';

export function LinkCaptureScreen(): ReactNode {
  return null;
}
