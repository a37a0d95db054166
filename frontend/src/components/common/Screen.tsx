import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useContext, useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { setBottomBarHeight } from '@/stores/toast';
import type { ColorName } from '@/styles/colors';
import { sizes, spacing, useTheme } from '@/styles/theme';

/** Space kept between the focused field and the keyboard, enough for the button below the field. */
const KEYBOARD_CLEARANCE = sizes.button + 2 * spacing.xl;

interface ScreenProps {
  header?: ReactNode;
  /** Fixed below the content. It must clear the bottom inset, as ActionBar does. */
  footer?: ReactNode;
  background?: ColorName;
  /** True when the content starts under the status bar. */
  isEdgeToEdge?: boolean;
  hasLightStatusBar?: boolean;
  children: ReactNode;
}

function useBottomInset(): number {
  const insets = useSafeAreaInsets();
  return useContext(BottomTabBarHeightContext) ?? insets.bottom;
}

/** Returns the padding that keeps the end of a list clear of the tab bar or the home indicator. */
export function useBottomPadding(): number {
  return useBottomInset() + spacing.lg;
}

/** A screen whose content scrolls itself, such as a list, or does not scroll. */
export function Screen({
  header,
  footer,
  background = 'screenBackground',
  isEdgeToEdge,
  hasLightStatusBar,
  children,
}: ScreenProps): ReactNode {
  const { colors, isDark } = useTheme();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const [footerHeight, setFooterHeight] = useState(0);
  const bottomBarHeight = Math.max(footerHeight, useBottomInset());
  useEffect(() => {
    if (isFocused) setBottomBarHeight(bottomBarHeight);
  }, [isFocused, bottomBarHeight]);

  return (
    <View style={[styles.fill, { backgroundColor: colors[background], paddingTop: isEdgeToEdge ? 0 : insets.top }]}>
      {isFocused && <StatusBar style={isDark || hasLightStatusBar ? 'light' : 'dark'} />}
      {header}
      <View style={styles.fill}>{children}</View>
      <View onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}>{footer}</View>
    </View>
  );
}

/** A screen with margins that scrolls its children and keeps the focused field above the keyboard. */
export function ScrollScreen({
  contentStyle,
  children,
  ...props
}: ScreenProps & { contentStyle?: StyleProp<ViewStyle> }): ReactNode {
  const bottomPadding = useBottomPadding();
  const paddingBottom = props.footer ? spacing.lg : bottomPadding;
  return (
    <Screen {...props}>
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom }, contentStyle]}
      >
        {children}
      </KeyboardAwareScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
});
