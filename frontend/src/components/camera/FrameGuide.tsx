import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { fitContainer } from 'react-native-zoom-toolkit';
import { Text } from '@/components/common/Text';
import { createStyles, radii, spacing } from '@/styles/theme';

const FRAME_RADIUS = 6;
const CORNER_WIDTH = 4;
const CORNER_OFFSET = -CORNER_WIDTH / 2;

const cornerPositions = [
  { top: CORNER_OFFSET, left: CORNER_OFFSET },
  { top: CORNER_OFFSET, right: CORNER_OFFSET },
  { bottom: CORNER_OFFSET, right: CORNER_OFFSET },
  { bottom: CORNER_OFFSET, left: CORNER_OFFSET },
];

/** Dims the camera preview around a frame. The photo is not cropped to it, since the server finds the edges. */
export function FrameGuide({ aspectRatio, hint }: { aspectRatio: number; hint: string }): ReactNode {
  const styles = useStyles();
  const [areaSize, setAreaSize] = useState({ width: 0, height: 0 });
  return (
    <View style={styles.overlay}>
      <View style={styles.area} onLayout={({ nativeEvent }) => setAreaSize(nativeEvent.layout)}>
        <View style={[styles.frame, fitContainer(aspectRatio, areaSize)]}>
          {cornerPositions.map((position, index) => (
            <View key={index} style={[styles.corner, position, { transform: [{ rotate: `${index * 90}deg` }] }]} />
          ))}
        </View>
      </View>
      <View style={styles.hint}>
        <Text aria-live="polite" variant="small" font="medium" color="onHero" align="center">
          {hint}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  overlay: { position: 'absolute', inset: 0, gap: spacing.lg, padding: spacing.lg, pointerEvents: 'none' },
  area: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  frame: { borderRadius: FRAME_RADIUS, boxShadow: `0 0 0 600px ${colors.backdrop}` },
  corner: {
    position: 'absolute',
    width: 36,
    height: 36,
    borderTopWidth: CORNER_WIDTH,
    borderLeftWidth: CORNER_WIDTH,
    borderTopLeftRadius: FRAME_RADIUS - CORNER_OFFSET,
    borderColor: colors.heroAccent,
  },
  hint: {
    alignSelf: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.hero,
  },
}));
