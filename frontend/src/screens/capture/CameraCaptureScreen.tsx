import type { ReactNode } from 'react';

export function CameraCaptureScreen(): ReactNode {
  return null;
}
