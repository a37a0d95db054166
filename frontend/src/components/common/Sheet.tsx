import { useIsFocused } from '@react-navigation/native';
import { useEffect, useLayoutEffect, useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useIsNarrow } from '@/hooks/useWindowClass';
import { clearToast } from '@/stores/toast';
import { spacing } from '@/styles/theme';
import { IconButton } from './IconButton';
import { SheetBody } from './SheetBody';
import { SheetFrame, SLIDE_DURATION_MS } from './SheetFrame';
import { Text } from './Text';

export interface SheetStateProps {
  isOpen: boolean;
  onClose: () => void;
}

interface SheetProps extends SheetStateProps {
  title: string;
  overline?: string;
  /** Fixed below the scrolling children. */
  footer?: ReactNode;
  children: ReactNode;
}

/** Returns true while isOpen is true and until the closing animation has ended. */
function useIsMounted(isOpen: boolean): boolean {
  const [isMounted, setIsMounted] = useState(isOpen);
  if (isOpen && !isMounted) setIsMounted(true);
  useEffect(() => {
    if (isOpen || !isMounted) return;
    const timeout = setTimeout(() => setIsMounted(false), SLIDE_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [isOpen, isMounted]);
  return isMounted;
}

/**
 * A bottom sheet. Its children render in a portal, one commit after the caller does, so the state of a controlled
 * TextInput must live in a component inside the sheet; otherwise the cursor jumps while typing.
 */
export function Sheet({ isOpen, onClose, title, overline, footer, children }: SheetProps): ReactNode {
  // A link, a share or a notification can open a screen over the caller's, and the portal would cover that screen.
  const isVisible = useIsFocused() && isOpen;
  const isMounted = useIsMounted(isVisible);
  const isNarrow = useIsNarrow();
  useLayoutEffect(() => {
    if (!isVisible) return;
    Keyboard.dismiss();
    clearToast();
  }, [isVisible]);
  if (!isMounted) return null;

  const header = (
    <View style={styles.header}>
      <View style={styles.titles}>
        {!!overline && (
          <Text variant="overline" color="accentText" numberOfLines={1}>
            {overline}
          </Text>
        )}
        <Text role="heading" variant={isNarrow ? 'heading' : 'title'} numberOfLines={3}>
          {title}
        </Text>
      </View>
      <IconButton icon="close" accessibilityLabel="Close" onPress={onClose} />
    </View>
  );
  return (
    <Portal>
      <SheetFrame isOpen={isVisible} onClose={onClose} accessibilityLabel={title} header={header}>
        <SheetBody footer={footer}>{children}</SheetBody>
      </SheetFrame>
    </Portal>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.lg,
    paddingBottom: spacing.md,
  },
  titles: { flex: 1, gap: spacing.xs },
});
