import type { ReactNode } from 'react';

export function CaptureJobRows(): ReactNode {
  return null;
}
