import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { createStyles, radii, spacing, useTheme } from '@/styles/theme';

interface PlaceholderCoverProps {
  title: string;
  size: 'thumbnail' | 'card' | 'full';
}

export function PlaceholderCover({ title, size }: PlaceholderCoverProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <LinearGradient colors={[colors.accentSoft, colors.accentSoft, colors.accentTint]} style={styles.cover}>
      {size === 'card' && <View style={styles.outline} />}
      <Icon name="restaurant-outline" size={size === 'full' ? 32 : 18} color="accentText" />
      {size !== 'thumbnail' && (
        <Text
          aria-hidden
          variant={size === 'full' ? 'title' : 'heading'}
          color="accentText"
          align="center"
          numberOfLines={2}
          allowFontScaling={false}
          style={styles.title}
        >
          {title}
        </Text>
      )}
    </LinearGradient>
  );
}

const useStyles = createStyles(({ colors }) => ({
  cover: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
  outline: {
    position: 'absolute',
    inset: spacing.sm,
    borderRadius: radii.thumbnail,
    borderWidth: 1,
    borderColor: colors.accent,
    opacity: 0.5,
  },
  title: { alignSelf: 'stretch', paddingHorizontal: spacing.md },
}));
