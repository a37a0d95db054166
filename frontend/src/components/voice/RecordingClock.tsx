import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { formatElapsedClock, MAX_RECORDING_MS } from '@/domain/capture/recording';
import type { RecorderPhase } from '@/hooks/useVoiceRecorder';
import { createStyles, radii, spacing } from '@/styles/theme';

const PHASE_LABELS: Record<RecorderPhase, string> = {
  idle: 'Ready when you are',
  starting: 'Starting…',
  recording: 'Recording',
  paused: 'Paused',
  stopping: 'Finishing…',
  finished: 'Have a listen',
};

export function RecordingClock({ phase, durationMs }: { phase: RecorderPhase; durationMs: number }): ReactNode {
  const styles = useStyles();
  const color = phase === 'recording' ? 'danger' : 'textMuted';
  return (
    <View style={styles.clock}>
      <View style={styles.status}>
        <Icon name="ellipse" size={9} color={color} />
        <Text aria-live="polite" variant="micro" color={color}>
          {PHASE_LABELS[phase]}
        </Text>
      </View>
      <Text role="timer" variant="timer" font="medium" style={styles.time}>
        {formatElapsedClock(durationMs)}
      </Text>
      <Text variant="small" color="textMuted">
        of {formatElapsedClock(MAX_RECORDING_MS)}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  clock: { alignItems: 'center' },
  status: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.cardBackground,
  },
  time: { marginTop: spacing.sm, fontSize: 64, lineHeight: 72, letterSpacing: -2.5 },
}));
