import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { statusBarScrim } from '@/styles/colors';
import { createStyles, spacing } from '@/styles/theme';
import { HeaderTitles } from './HeaderTitles';
import { IconButton } from './IconButton';

interface CoverHeaderProps {
  title: string;
  subtitle: string;
  /** True once the cover has scrolled away: the header becomes an opaque bar with the title. */
  isCollapsed: boolean;
  /** False over a flat placeholder, on which the theme's status bar is legible. */
  hasScrim?: boolean;
  trailing?: ReactNode;
}

/** A header that floats over a cover. Render it after the scrolling content of an edge-to-edge Screen. */
export function CoverHeader({ title, subtitle, isCollapsed, hasScrim = true, trailing }: CoverHeaderProps): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.bar, { paddingTop: insets.top + spacing.sm }, isCollapsed && styles.collapsed]}>
      {hasScrim && !isCollapsed && (
        <LinearGradient colors={statusBarScrim.colors} locations={statusBarScrim.locations} style={styles.scrim} />
      )}
      <IconButton
        icon="chevron-back"
        accessibilityLabel="Back"
        hasShadow={!isCollapsed}
        onPress={() => navigation.goBack()}
      />
      <View style={styles.titles}>{isCollapsed && <HeaderTitles title={title} subtitle={subtitle} />}</View>
      {trailing}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
    pointerEvents: 'box-none',
  },
  collapsed: {
    backgroundColor: colors.surfaceRaised,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    pointerEvents: 'auto',
  },
  scrim: { position: 'absolute', top: 0, left: 0, right: 0, height: statusBarScrim.height, pointerEvents: 'none' },
  titles: { flex: 1, paddingLeft: spacing.xs, pointerEvents: 'none' },
}));
