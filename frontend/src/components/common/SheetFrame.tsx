import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { BackHandler, Platform, Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { registerOpenSheet } from '@/stores/openSheets';
import { createStyles, radii, spacing } from '@/styles/theme';
import { DoubleTapGuard } from './DoubleTapGuard';

export const SLIDE_DURATION_MS = 220;
const SLIDE_TIMING = { duration: SLIDE_DURATION_MS, easing: Easing.out(Easing.cubic) };
const DISMISS_DRAG_DISTANCE = 80;

interface SheetFrameProps {
  isOpen: boolean;
  onClose: () => void;
  accessibilityLabel: string;
  /** The area that can be dragged down to close the sheet. */
  header: ReactNode;
  children: ReactNode;
}

/** BackHandler calls the newest listener first, so a new onBack must not renew the subscription of a lower sheet. */
function useHardwareBack(isEnabled: boolean, onBack: () => void): void {
  const handleBack = useEffectEvent(onBack);
  useEffect(() => {
    if (!isEnabled) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBack();
      return true;
    });
    return () => subscription.remove();
  }, [isEnabled]);
}

/** The backdrop, motion and dismissal gestures of a Sheet. */
export function SheetFrame({ isOpen, onClose, accessibilityLabel, header, children }: SheetFrameProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const offset = useSharedValue(windowHeight);

  useHardwareBack(isOpen && Platform.OS === 'android', onClose);
  useEffect(() => (isOpen ? registerOpenSheet() : undefined), [isOpen]);
  useEffect(() => {
    offset.set(withTiming(isOpen ? 0 : windowHeight, SLIDE_TIMING));
  }, [isOpen, offset, windowHeight]);

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(spacing.sm)
    .onUpdate(({ translationY }) => offset.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      offset.set(withTiming(0, SLIDE_TIMING));
      if (translationY > DISMISS_DRAG_DISTANCE) onClose();
    });
  // The keyboard covers the home indicator, so it may also cover the padding that clears the indicator.
  const coveredInsetHeight = Math.max(0, insets.bottom - spacing.lg);
  const backdropStyle = useAnimatedStyle(() => ({ opacity: 1 - offset.get() / windowHeight }));
  const panelStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  return (
    <View aria-hidden={!isOpen} style={[StyleSheet.absoluteFill, styles.overlay, !isOpen && styles.closing]}>
      <Animated.View style={[StyleSheet.absoluteFill, styles.backdrop, backdropStyle]} />
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-coveredInsetHeight} style={styles.fill}>
        <Pressable
          aria-hidden
          accessible={false}
          onPress={onClose}
          style={[styles.fill, { minHeight: insets.top + spacing.lg }]}
        />
        <Animated.View
          role="dialog"
          aria-modal
          aria-label={accessibilityLabel}
          onAccessibilityEscape={onClose}
          style={[styles.panel, panelStyle]}
        >
          <GestureDetector gesture={dragGesture}>
            <View collapsable={false}>
              <View style={styles.handle} />
              {header}
            </View>
          </GestureDetector>
          {children}
        </Animated.View>
      </KeyboardAvoidingView>
      {isOpen && <DoubleTapGuard />}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  fill: { flex: 1 },
  overlay: { overflow: 'hidden' },
  closing: { pointerEvents: 'none' },
  backdrop: { backgroundColor: colors.backdrop },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surfaceRaised,
  },
  handle: {
    width: 36,
    height: 4,
    alignSelf: 'center',
    marginTop: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.controlOutline,
    opacity: 0.45,
  },
}));
