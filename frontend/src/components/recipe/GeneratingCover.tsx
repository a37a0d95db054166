import { Image } from 'expo-image';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';
import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { useIsNarrow } from '@/hooks/useWindowClass';
import { spacing } from '@/styles/theme';

const STROKE_DURATION_MS = 700;

function PaintingAnimation(): ReactNode {
  const progress = useSharedValue(0);
  useEffect(() => progress.set(withRepeat(withTiming(1, { duration: STROKE_DURATION_MS }), -1, true)), [progress]);
  const brushStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: progress.get() * 7 }, { translateY: progress.get() * -9 }],
  }));
  return (
    <View aria-hidden>
      <Image source={require('../../../assets/cover-plate.png')} style={styles.layer} />
      <Animated.View style={[StyleSheet.absoluteFill, brushStyle]}>
        <Image source={require('../../../assets/cover-brush.png')} style={styles.layer} />
      </Animated.View>
    </View>
  );
}

export function GeneratingCover({ isCompact }: { isCompact: boolean }): ReactNode {
  const isNarrow = useIsNarrow();
  return (
    <View style={styles.cover}>
      {isCompact ? (
        <Icon name="brush-outline" size={18} color="primary" />
      ) : (
        <>
          <PaintingAnimation />
          <Text variant="micro" color="primary" maxFontSizeMultiplier={1.3}>
            {isNarrow ? 'Painting…' : 'Painting cover…'}
          </Text>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
  layer: { width: 112, height: 76 },
});
