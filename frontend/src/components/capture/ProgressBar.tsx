import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { createStyles, radii } from '@/styles/theme';

export function ProgressBar({
  fraction,
  accessibilityLabel,
}: {
  fraction: number;
  accessibilityLabel: string;
}): ReactNode {
  const styles = useStyles();
  const percent = Math.round(100 * Math.min(1, fraction));
  const widthStyle = useAnimatedStyle(() => ({ width: withTiming(`${percent}%` as const, { duration: 200 }) }));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <Animated.View style={[styles.fill, widthStyle]} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: { borderRadius: radii.pill, backgroundColor: colors.primarySoft },
  fill: { height: 4, borderRadius: radii.pill, backgroundColor: colors.primary },
}));
