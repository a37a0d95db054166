import type { ReactNode } from 'react';
import { View } from 'react-native';
import { LEVEL_HISTORY_LENGTH } from '@/domain/capture/recording';
import { createStyles, radii, spacing } from '@/styles/theme';

const BAR_WIDTH = 4;
const MAX_BAR_PERCENT = 80;
const FADED_BAR_COUNT = 14;
const UPCOMING_DOT_COUNT = 12;

/** Recent levels scroll left from a playhead. */
export function LevelMeter({ levels, isLive }: { levels: number[]; isLive: boolean }): ReactNode {
  const styles = useStyles();
  return (
    <View accessible role="img" aria-label="Microphone level" style={styles.meter}>
      {Array.from({ length: LEVEL_HISTORY_LENGTH }, (_, index) => {
        const level = levels[index + levels.length - LEVEL_HISTORY_LENGTH];
        if (level === undefined) return <View key={index} style={styles.dot} />;
        const opacity = Math.min(1, 0.3 + (0.7 * index) / FADED_BAR_COUNT);
        return <View key={index} style={[styles.bar, { height: `${level * MAX_BAR_PERCENT}%`, opacity }]} />;
      })}
      <View style={[styles.playhead, isLive && styles.livePlayhead]} />
      {Array.from({ length: UPCOMING_DOT_COUNT }, (_, index) => (
        <View key={index} style={styles.dot} />
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  meter: {
    position: 'absolute',
    inset: 0,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.sm,
  },
  bar: { width: BAR_WIDTH, minHeight: BAR_WIDTH, borderRadius: radii.pill, backgroundColor: colors.primary },
  dot: {
    width: BAR_WIDTH,
    height: BAR_WIDTH,
    borderRadius: radii.pill,
    backgroundColor: colors.controlOutline,
    opacity: 0.4,
  },
  playhead: { width: 2, alignSelf: 'stretch', borderRadius: radii.pill, backgroundColor: colors.controlOutline },
  livePlayhead: { backgroundColor: colors.danger },
}));
