import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles, sizes, spacing } from '@/styles/theme';
import { HeaderTitles } from './HeaderTitles';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface TabHeaderProps {
  title: string;
  trailing?: ReactNode;
}

export function TabHeader({ title, trailing }: TabHeaderProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.bar}>
      <Text role="heading" variant="display" numberOfLines={1} adjustsFontSizeToFit style={styles.tabTitle}>
        {title}
      </Text>
      {trailing}
    </View>
  );
}

interface HeaderProps {
  title?: string;
  subtitle?: string;
  /** "close" suits a screen that slides up. Both go back. */
  leading?: 'back' | 'close';
  trailing?: ReactNode;
  hasDivider?: boolean;
}

export function Header({ title, subtitle, leading = 'back', trailing, hasDivider }: HeaderProps): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <View style={[styles.bar, hasDivider && styles.divider]}>
      <View style={styles.side}>
        <IconButton
          icon={leading === 'back' ? 'chevron-back' : 'close'}
          accessibilityLabel={leading === 'back' ? 'Back' : 'Close'}
          onPress={() => navigation.goBack()}
        />
      </View>
      <View style={styles.titles}>
        <HeaderTitles title={title} subtitle={subtitle} align="center" />
      </View>
      <View style={[styles.side, styles.trailingSide]}>
        <View style={styles.trailing}>{trailing}</View>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: {
    minHeight: sizes.touchTarget + 2 * spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  divider: { borderBottomWidth: 1, borderBottomColor: colors.border },
  tabTitle: { flex: 1 },
  side: { flexGrow: 1, flexDirection: 'row' },
  trailingSide: { justifyContent: 'flex-end' },
  trailing: { minWidth: sizes.touchTarget, flexDirection: 'row', gap: spacing.sm },
  titles: { flexShrink: 1 },
}));
