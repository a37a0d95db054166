import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Recipe } from '@/api/generated';
import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { formatDuration } from '@/domain/formatting';
import { getStepTimers } from '@/domain/timers/stepTimers';
import type { TimerRequest } from '@/domain/timers/timer';
import { useTimerControl } from '@/hooks/useTimerControl';
import { createStyles, radii, sizes, spacing } from '@/styles/theme';

function TimerChip({ request }: { request: TimerRequest }): ReactNode {
  const styles = useStyles();
  const { verb, icon, timerState, onPress } = useTimerControl(request);
  const duration = formatDuration(request.seconds);
  const color = timerState ? 'onAccent' : 'accentText';
  return (
    <Touchable
      accessibilityLabel={`${verb} ${duration} timer: ${request.label}`}
      hitSlop={(sizes.touchTarget - sizes.chip) / 2}
      onPress={onPress}
      style={[styles.chip, timerState && styles.startedChip]}
    >
      <Icon name={icon} size={18} color={color} />
      <Text variant="small" font="semibold" color={color} style={styles.label}>
        {request.label} · {timerState ?? duration}
      </Text>
    </Touchable>
  );
}

/** One chip for each timer of the step. Renders nothing for a step without timers. */
export function StepTimerChip({ recipe, stepIndex }: { recipe: Recipe; stepIndex: number }): ReactNode {
  const styles = useStyles();
  const requests = getStepTimers(recipe, stepIndex);
  if (requests.length === 0) return null;
  return (
    <View style={styles.chips}>
      {requests.map((request, index) => (
        <TimerChip key={index} request={request} />
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  chips: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  chip: {
    minHeight: sizes.chip,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingLeft: 10,
    paddingRight: 14,
    borderRadius: radii.pill,
    backgroundColor: colors.accentSoft,
  },
  startedChip: { backgroundColor: colors.accent },
  label: { flexShrink: 1 },
}));
