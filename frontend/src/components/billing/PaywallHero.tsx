import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/common/Text';
import { useIsNarrow, useIsShort } from '@/hooks/useWindowClass';
import { createStyles, radii, spacing } from '@/styles/theme';

export function PaywallHero({ title }: { title: string }): ReactNode {
  const styles = useStyles();
  const isNarrow = useIsNarrow();
  const isShort = useIsShort();
  return (
    <View style={styles.hero}>
      {!isShort && (
        <Image
          accessibilityLabel=""
          source={require('../../../assets/paywall-art.webp')}
          contentFit="contain"
          style={styles.art}
        />
      )}
      <Text variant="overline" color="heroAccent" align="center">
        Kinspoon Plus
      </Text>
      <Text role="heading" variant={isNarrow ? 'title' : 'display'} color="onHero" align="center" style={styles.title}>
        {title}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  hero: {
    gap: spacing.xs,
    paddingBottom: spacing.xl,
    borderBottomLeftRadius: radii.sheet,
    borderBottomRightRadius: radii.sheet,
    backgroundColor: colors.hero,
  },
  art: { width: '94%', aspectRatio: 1170 / 504, alignSelf: 'center', marginBottom: -spacing.sm },
  title: { paddingHorizontal: spacing.xxl },
}));
