import type { ReactNode } from 'react';

export function VoiceCaptureScreen(): ReactNode {
  return null;
}
