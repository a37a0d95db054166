import { useEffect, useRef, type ReactNode } from 'react';
import { Keyboard, ScrollView, StyleSheet, TextInput, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsShort } from '@/hooks/useWindowClass';
import { spacing } from '@/styles/theme';

/** Space kept below the focused field, enough for its error. */
const FIELD_CLEARANCE = spacing.xxxl;

interface SheetBodyProps {
  footer?: ReactNode;
  children: ReactNode;
}

/** The scrolling children and the footer of a Sheet. It keeps the focused field visible above the keyboard. */
export function SheetBody({ footer, children }: SheetBodyProps): ReactNode {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const viewportHeight = useRef(0);
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  // In a short window, the header, a fixed footer and the keyboard can leave no height for the children.
  const isFooterFixed = !(useIsShort() && isKeyboardVisible);

  // iOS scrolls to a field when it takes the focus, which is before the keyboard has shrunk the ScrollView.
  useEffect(() => {
    function scrollToFocusedField(): void {
      if (!contentRef.current) return;
      TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, (_left, top, _width, height) => {
        const offset = Math.min(top, top + height + FIELD_CLEARANCE - viewportHeight.current);
        if (offset > 0) scrollViewRef.current?.scrollTo({ y: offset });
      });
    }
    const subscription = Keyboard.addListener('keyboardDidShow', scrollToFocusedField);
    return () => subscription.remove();
  }, []);

  const bottomInsetStyle = { paddingBottom: Math.max(insets.bottom, spacing.lg) };
  const footerView = footer && <View style={[styles.footer, bottomInsetStyle]}>{footer}</View>;
  return (
    <>
      <ScrollView
        ref={scrollViewRef}
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
        onLayout={({ nativeEvent }) => (viewportHeight.current = nativeEvent.layout.height)}
      >
        <View ref={contentRef} collapsable={false} style={[styles.content, !footer && bottomInsetStyle]}>
          {children}
        </View>
        {!isFooterFixed && footerView}
      </ScrollView>
      {isFooterFixed && footerView}
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.xl, paddingBottom: spacing.sm },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.xl, paddingTop: spacing.md },
});
