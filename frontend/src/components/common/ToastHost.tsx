import type { ReactNode } from 'react';
import type { ViewStyle } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Snackbar } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useVoiceOverAnnouncement } from '@/hooks/useVoiceOverAnnouncement';
import { useOpenSheetsStore } from '@/stores/openSheets';
import { dismissToast, useToastStore } from '@/stores/toast';
import { createStyles, radii, spacing } from '@/styles/theme';

const MESSAGE_DURATION_MS = 4000;
const ACTION_DURATION_MS = 8000;

/** Keeps the toast clear of the controls at the bottom: an open sheet, the keyboard or the screen's bar. */
function useToastPosition(): ViewStyle {
  const insets = useSafeAreaInsets();
  const hasOpenSheet = useOpenSheetsStore((state) => state.count > 0);
  const bottomBarHeight = useToastStore((state) => state.bottomBarHeight);
  const keyboardHeight = useKeyboardState((state) => state.height);
  if (hasOpenSheet) return { top: insets.top, bottom: 'auto' };
  return { paddingBottom: Math.max(keyboardHeight, bottomBarHeight) };
}

export function ToastHost(): ReactNode {
  const styles = useStyles();
  const toast = useToastStore((state) => state.toast);
  const position = useToastPosition();
  useVoiceOverAnnouncement(toast?.message);
  if (!toast) return null;
  return (
    <Snackbar
      key={toast.id}
      visible
      action={toast.action}
      duration={toast.action ? ACTION_DURATION_MS : MESSAGE_DURATION_MS}
      onDismiss={() => dismissToast(toast.id)}
      wrapperStyle={position}
      style={styles.snackbar}
    >
      {toast.message}
    </Snackbar>
  );
}

const useStyles = createStyles(({ colors }) => ({
  snackbar: {
    marginHorizontal: spacing.md,
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.heroControl,
  },
}));
