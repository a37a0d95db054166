import { Mutex } from 'async-mutex';
import { randomUUID } from 'expo-crypto';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import {
  addMinute,
  createTimer,
  finishIfExpired,
  togglePause,
  type Timer,
  type TimerRequest,
} from '@/domain/timers/timer';
import { getServices } from '@/services/registry';
import { showToast } from './toast';
import { createUserStore } from './userStore';

interface TimersState {
  timers: Timer[];
  /** The prompt is shown once, with the first timer that can notify. */
  exactAlarmPrompt: 'pending' | 'open' | 'closed';
}

export const useTimersStore = createUserStore<TimersState>('timers', { timers: [], exactAlarmPrompt: 'pending' });

/** Notification calls run in order, so that a cancellation cannot overtake the scheduling that it undoes. */
const notificationMutex = new Mutex();

function enqueueNotificationTask(task: () => Promise<void>): void {
  notificationMutex
    .runExclusive(task)
    .catch(() => showToast("Couldn't update the timer's alert. Keep Kinspoon open to hear it."));
}

function syncNotification(timerId: string): void {
  enqueueNotificationTask(() => {
    const { timerNotifications } = getServices();
    const timer = useTimersStore.getState().timers.find(({ id }) => id === timerId);
    return timer?.state === 'running' ? timerNotifications.schedule(timer) : timerNotifications.cancel(timerId);
  });
}

async function requestPermissions(): Promise<void> {
  const { timerNotifications } = getServices();
  if ((await timerNotifications.requestPermission()) !== 'granted') {
    showToast('Notifications are off, so timers ring only while Kinspoon is open.');
  } else if (timerNotifications.needsExactAlarmAccess() && useTimersStore.getState().exactAlarmPrompt === 'pending') {
    useTimersStore.setState({ exactAlarmPrompt: 'open' });
  }
}

function updateTimers(transform: (timers: Timer[]) => Timer[]): void {
  useTimersStore.setState(({ timers }) => ({ timers: transform(timers) }));
}

function updateTimer(timerId: string, transform: (timer: Timer, now: number) => Timer): void {
  void impactAsync(ImpactFeedbackStyle.Light);
  updateTimers((timers) => timers.map((timer) => (timer.id === timerId ? transform(timer, Date.now()) : timer)));
  syncNotification(timerId);
}

function addTimer(timer: Timer): void {
  updateTimers((timers) => [...timers, timer]);
  syncNotification(timer.id);
}

export function startTimer(request: TimerRequest): void {
  void impactAsync(ImpactFeedbackStyle.Medium);
  enqueueNotificationTask(requestPermissions);
  addTimer(createTimer(randomUUID(), request, Date.now()));
}

export function toggleTimerPause(timerId: string): void {
  updateTimer(timerId, togglePause);
}

export function extendTimer(timerId: string): void {
  updateTimer(timerId, addMinute);
}

export function removeTimer(timerId: string): void {
  updateTimers((timers) => timers.filter(({ id }) => id !== timerId));
  syncNotification(timerId);
}

/** Undo restores the timer with its original end time. */
export function cancelTimer(timer: Timer): void {
  removeTimer(timer.id);
  showToast(`${timer.label} canceled`, { label: 'Undo', onPress: () => addTimer(timer) });
}

export function finishExpiredTimers(): void {
  updateTimers((timers) => timers.map((timer) => finishIfExpired(timer, Date.now())));
}

/** Applies a permission that was granted after the running timers started. */
export function rescheduleNotifications(): void {
  for (const { id, state } of useTimersStore.getState().timers) {
    if (state === 'running') syncNotification(id);
  }
}

export function closeExactAlarmPrompt(): void {
  useTimersStore.setState({ exactAlarmPrompt: 'closed' });
}
