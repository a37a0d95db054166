import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles, radii, spacing } from '@/styles/theme';

/** Above this count the segments join into one bar. */
const MAX_SEPARATE_SEGMENT_COUNT = 20;

export function StepProgress({ stepCount, pageIndex }: { stepCount: number; pageIndex: number }): ReactNode {
  const styles = useStyles();
  const isSegmented = stepCount <= MAX_SEPARATE_SEGMENT_COUNT;
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Steps"
      aria-valuemin={0}
      aria-valuemax={stepCount}
      aria-valuenow={Math.min(pageIndex + 1, stepCount)}
      style={[styles.track, styles.rounded, isSegmented && styles.segmentedTrack]}
    >
      {Array.from({ length: stepCount }, (_, index) => (
        <View
          key={index}
          style={[styles.segment, isSegmented && styles.rounded, index <= pageIndex && styles.reached]}
        />
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: { flexDirection: 'row', marginHorizontal: spacing.xl, marginVertical: spacing.xs, overflow: 'hidden' },
  segmentedTrack: { gap: spacing.xs },
  rounded: { borderRadius: radii.pill },
  segment: { flex: 1, height: 4, backgroundColor: colors.border },
  reached: { backgroundColor: colors.primary },
}));
