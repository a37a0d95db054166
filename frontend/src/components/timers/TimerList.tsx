import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/components/common/IconButton';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import type { Timer, TimerStep } from '@/domain/timers/timer';
import { cancelTimer, extendTimer } from '@/stores/timers';
import { createStyles, radii, sizes, spacing } from '@/styles/theme';
import { TimerRow } from './TimerRow';

interface TimerListProps {
  timers: Timer[];
  onOpenStep: (step: TimerStep) => void;
}

function TimerControls({ timer }: { timer: Timer }): ReactNode {
  const styles = useStyles();
  return (
    <>
      <Touchable
        accessibilityLabel={`Add a minute to ${timer.label}`}
        hitSlop={(sizes.touchTarget - sizes.chip) / 2}
        onPress={() => extendTimer(timer.id)}
        style={styles.extendButton}
      >
        <Text variant="small" font="semibold" color="onHero" maxFontSizeMultiplier={1.3}>
          +1
        </Text>
      </Touchable>
      <IconButton
        icon="close"
        variant="heroText"
        accessibilityLabel={`Cancel ${timer.label}`}
        onPress={() => cancelTimer(timer)}
      />
    </>
  );
}

/** Timers with all their controls, for a hero background. */
export function TimerList({ timers, onOpenStep }: TimerListProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.list}>
      {timers.map((timer) => {
        const { id, step } = timer;
        const action = step ? { hint: `Opens step ${step.stepIndex + 1}`, onPress: () => onOpenStep(step) } : undefined;
        return <TimerRow key={id} timer={timer} action={action} trailing={<TimerControls timer={timer} />} />;
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  list: { paddingLeft: spacing.xl, paddingRight: spacing.sm },
  extendButton: {
    width: sizes.chip,
    height: sizes.chip,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.heroControl,
  },
}));
