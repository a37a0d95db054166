import type { ReactNode } from 'react';
import { PageScanner } from '@/components/camera/PageScanner';
import { PermissionGate } from '@/components/capture/PermissionGate';
import { SOURCE_DETAILS } from '@/components/capture/sourceDetails';
import type { ScreenProps } from '@/navigation/types';

export function CameraCaptureScreen({ route: { params } }: ScreenProps<'CameraCapture'>): ReactNode {
  return (
    <PermissionGate permission="camera" title={SOURCE_DETAILS[params.kind].label}>
      <PageScanner {...params} />
    </PermissionGate>
  );
}
