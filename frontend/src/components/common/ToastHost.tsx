import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Snackbar } from 'react-native-paper';
import { useVoiceOverAnnouncement } from '@/hooks/useVoiceOverAnnouncement';
import { dismissToast, useToastStore } from '@/stores/toast';
import { radii, sizes, spacing } from '@/styles/theme';

const MESSAGE_DURATION_MS = 4000;
const ACTION_DURATION_MS = 8000;

export function ToastHost(): ReactNode {
  const toast = useToastStore((state) => state.toast);
  const keyboardHeight = useKeyboardState((state) => state.height);
  useVoiceOverAnnouncement(toast?.message);
  if (!toast) return null;
  return (
    <Snackbar
      key={toast.id}
      visible
      action={toast.action}
      duration={toast.action ? ACTION_DURATION_MS : MESSAGE_DURATION_MS}
      onDismiss={() => dismissToast(toast.id)}
      wrapperStyle={{ bottom: Math.max(keyboardHeight, sizes.tabBar + spacing.sm) }}
      style={styles.snackbar}
    >
      {toast.message}
    </Snackbar>
  );
}

const styles = StyleSheet.create({ snackbar: { marginHorizontal: spacing.md, borderRadius: radii.field } });
