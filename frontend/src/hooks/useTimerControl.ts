import { matchesRequest, type Timer, type TimerRequest } from '@/domain/timers/timer';
import { removeTimer, startTimer, toggleTimerPause, useTimersStore } from '@/stores/timers';

const CONTROLS_BY_STATE = {
  running: { verb: 'Pause', icon: 'pause', action: toggleTimerPause },
  paused: { verb: 'Resume', icon: 'play', action: toggleTimerPause },
  done: { verb: 'Dismiss', icon: 'alarm', action: removeTimer },
} as const;

interface TimerControl {
  verb: string;
  icon: 'timer-outline' | 'pause' | 'play' | 'alarm';
  /** Undefined until the timer is started. */
  timerState?: Timer['state'];
  onPress: () => void;
}

/** Describes the button of a step's timer. After starting the timer it controls it, so it never starts a duplicate. */
export function useTimerControl(request: TimerRequest): TimerControl {
  const timer = useTimersStore(({ timers }) => timers.find((candidate) => matchesRequest(candidate, request)));
  if (!timer) return { verb: 'Start', icon: 'timer-outline', onPress: () => startTimer(request) };
  const { verb, icon, action } = CONTROLS_BY_STATE[timer.state];
  return { verb, icon, timerState: timer.state, onPress: () => action(timer.id) };
}
