import { openSettings } from 'expo-linking';
import type { ReactNode } from 'react';
import { Button } from '@/components/common/Button';
import { ConfirmSheet } from '@/components/common/ConfirmSheet';
import { EmptyState } from '@/components/common/EmptyState';
import type { SheetStateProps } from '@/components/common/Sheet';
import { showToast } from '@/stores/toast';

const SETTINGS_LABEL = 'Open settings';

const explanations = {
  camera: {
    icon: 'camera-outline',
    title: 'Camera access is off',
    message: 'Kinspoon needs the camera to scan your recipe cards and pages. You can turn it on in Settings.',
  },
  microphone: {
    icon: 'mic-off-outline',
    title: 'Microphone access is off',
    message: 'Kinspoon needs the microphone to record a recipe as you tell it. You can turn it on in Settings.',
  },
} as const;

function openSystemSettings(): void {
  openSettings().catch(() => showToast("Open your phone's Settings and choose Kinspoon."));
}

export function PermissionDenied({ permission }: { permission: keyof typeof explanations }): ReactNode {
  return (
    <EmptyState {...explanations[permission]}>
      <Button label={SETTINGS_LABEL} onPress={openSystemSettings} />
    </EmptyState>
  );
}

export function PhotoPermissionSheet(props: SheetStateProps): ReactNode {
  return (
    <ConfirmSheet
      {...props}
      title="Photo access is off"
      message="Kinspoon reads only the photos and videos you choose, to turn them into recipes and covers. You can turn access on in Settings."
      confirmLabel={SETTINGS_LABEL}
      cancelLabel="Not now"
      onConfirm={() => {
        props.onClose();
        openSystemSettings();
      }}
    />
  );
}
