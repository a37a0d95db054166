import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { describeTimer, formatCountdown, type Timer } from '@/domain/timers/timer';
import { useIsNarrow } from '@/hooks/useWindowClass';
import { useRemainingSeconds } from '@/hooks/useTimers';
import { radii, sizes, spacing } from '@/styles/theme';
import { TimerRing } from './TimerRing';

interface TimerRowProps {
  timer: Timer;
  /** Makes the label and the countdown a button. */
  action?: { hint: string; onPress: () => void };
  trailing: ReactNode;
}

/** The only component that renders again as a timer counts down. */
export function TimerRow({ timer, action, trailing }: TimerRowProps): ReactNode {
  const isNarrow = useIsNarrow();
  const remainingSeconds = useRemainingSeconds(timer);
  const countdown = formatCountdown(remainingSeconds);
  const summaryProps = {
    accessibilityLabel: `${timer.label}, ${describeTimer(timer)}, ${countdown} left`,
    style: [styles.summary, !isNarrow && styles.wideSummary],
  };
  const summary = (
    <>
      <View style={!isNarrow && styles.fill}>
        <Text variant={isNarrow ? 'small' : 'label'} font="semibold" color="onHero" numberOfLines={1}>
          {timer.label}
        </Text>
        {!isNarrow && (
          <Text variant="caption" color="onHeroMuted" numberOfLines={1}>
            {describeTimer(timer)}
          </Text>
        )}
      </View>
      <Text variant="timer" color={timer.state === 'paused' ? 'onHeroMuted' : 'onHero'} numberOfLines={1}>
        {countdown}
      </Text>
    </>
  );
  return (
    <View style={styles.row}>
      <TimerRing timer={timer} remainingSeconds={remainingSeconds} />
      {action ? (
        <Touchable {...summaryProps} accessibilityHint={action.hint} onPress={action.onPress}>
          {summary}
        </Touchable>
      ) : (
        <View accessible {...summaryProps}>
          {summary}
        </View>
      )}
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { minHeight: sizes.listRow, flexDirection: 'row', alignItems: 'center' },
  summary: {
    flex: 1,
    minHeight: sizes.touchTarget,
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
    borderRadius: radii.thumbnail,
  },
  wideSummary: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
