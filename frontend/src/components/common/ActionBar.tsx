import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles, spacing } from '@/styles/theme';

/** The bar at the bottom of a screen that holds its main actions. */
export function ActionBar({ style, ...props }: ViewProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return <View {...props} style={[styles.bar, { paddingBottom: Math.max(insets.bottom, spacing.md) }, style]} />;
}

const useStyles = createStyles(({ colors, shadows }) => ({
  bar: {
    gap: spacing.md,
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surfaceRaised,
    boxShadow: shadows.actionBar,
  },
}));
