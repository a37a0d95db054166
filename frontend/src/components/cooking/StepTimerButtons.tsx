import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/common/Button';
import { formatDuration } from '@/domain/formatting';
import type { TimerRequest } from '@/domain/timers/timer';
import { useTimerControl } from '@/hooks/useTimerControl';
import { spacing } from '@/styles/theme';

function StepTimerButton({ request, isNamed }: { request: TimerRequest; isNamed: boolean }): ReactNode {
  const { verb, icon, timerState, onPress } = useTimerControl(request);
  const action = `${verb} ${formatDuration(request.seconds)} timer`;
  return (
    <Button
      label={isNamed ? `${action} · ${request.label}` : action}
      icon={icon}
      variant={timerState ? 'outline' : 'accent'}
      onPress={onPress}
    />
  );
}

export function StepTimerButtons({ requests }: { requests: TimerRequest[] }): ReactNode {
  if (requests.length === 0) return null;
  return (
    <View style={styles.buttons}>
      {requests.map((request, index) => (
        <StepTimerButton key={index} request={request} isNamed={requests.length > 1} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: spacing.sm },
});
