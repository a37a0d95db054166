import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View, type DimensionValue, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';
import { radii, spacing, useTheme } from '@/styles/theme';

interface SkeletonProps {
  height: number;
  width?: DimensionValue;
  radius?: number;
  style?: StyleProp<ViewStyle>;
}

export function Skeleton({ height, width, radius = radii.thumbnail, style }: SkeletonProps): ReactNode {
  const { colors } = useTheme();
  const opacity = useSharedValue(1);
  useEffect(() => opacity.set(withRepeat(withTiming(0.5, { duration: 800 }), -1, true)), [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View
      style={[{ height, width, borderRadius: radius, backgroundColor: colors.border }, style, pulseStyle]}
    />
  );
}

/** The loading state of a list of rows with an avatar and two lines of text. */
export function SkeletonRows({ rowCount = 5 }: { rowCount?: number }): ReactNode {
  return (
    <View accessible role="progressbar" aria-label="Loading" style={styles.list}>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          <Skeleton width={40} height={40} radius={radii.pill} />
          <View style={styles.lines}>
            <Skeleton width="55%" height={14} />
            <Skeleton width="85%" height={12} />
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.xxl, padding: spacing.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  lines: { flex: 1, gap: spacing.sm },
});
