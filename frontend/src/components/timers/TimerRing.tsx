import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { Icon } from '@/components/common/Icon';
import { Touchable } from '@/components/common/Touchable';
import { SECOND_MS, type Timer } from '@/domain/timers/timer';
import { toggleTimerPause } from '@/stores/timers';
import { radii, sizes, useTheme } from '@/styles/theme';

const STROKE_WIDTH = 3;
const CENTER = sizes.touchTarget / 2;
const CIRCLE = { cx: CENTER, cy: CENTER, r: CENTER - STROKE_WIDTH / 2, strokeWidth: STROKE_WIDTH, fill: 'none' };
const CIRCUMFERENCE = 2 * Math.PI * CIRCLE.r;
const STATE_ICONS = { running: 'pause', paused: 'play', done: 'alarm' } as const;

/** The pause and resume button, inside a ring that shows the remaining share of the time. */
export function TimerRing({ timer, remainingSeconds }: { timer: Timer; remainingSeconds: number }): ReactNode {
  const { colors } = useTheme();
  const isPaused = timer.state === 'paused';
  const elapsedShare = 1 - (remainingSeconds * SECOND_MS) / timer.totalMs;
  return (
    <Touchable
      accessibilityLabel={`${isPaused ? 'Resume' : 'Pause'} ${timer.label}`}
      disabled={timer.state === 'done'}
      onPress={() => toggleTimerPause(timer.id)}
      style={styles.button}
    >
      <Svg width={sizes.touchTarget} height={sizes.touchTarget} style={styles.ring}>
        <Circle {...CIRCLE} stroke={colors.heroControl} />
        <Circle
          {...CIRCLE}
          stroke={isPaused ? colors.onHeroMuted : colors.heroAccent}
          strokeLinecap="round"
          strokeDasharray={CIRCUMFERENCE}
          strokeDashoffset={CIRCUMFERENCE * elapsedShare}
        />
      </Svg>
      <Icon name={STATE_ICONS[timer.state]} size={18} color="onHero" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }], pointerEvents: 'none' },
});
