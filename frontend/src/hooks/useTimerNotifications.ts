import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { openCookingStep } from '@/navigation/openCookingStep';
import { getServices } from '@/services/registry';
import type { NotificationPermission, TimerTap } from '@/services/timerNotifications';
import { removeTimer, rescheduleNotifications } from '@/stores/timers';
import { useIsForeground } from './useIsForeground';

interface NotificationPermissionState {
  /** Undefined until the first query has finished. */
  permission: NotificationPermission | undefined;
  requestPermission: () => Promise<void>;
}

function handleTap({ timerId, step }: TimerTap): void {
  removeTimer(timerId);
  if (step) openCookingStep(step);
}

/** Opens the step of a tapped notification, and reschedules on each return, since settings may have changed. */
export function useTimerNotifications(): void {
  const isForeground = useIsForeground();
  useEffect(() => getServices().timerNotifications.subscribeToTaps(handleTap), []);
  useEffect(() => {
    if (isForeground) rescheduleNotifications();
  }, [isForeground]);
}

export function useNotificationPermission(): NotificationPermissionState {
  const { timerNotifications } = getServices();
  const { data: permission, refetch } = useQuery({
    queryKey: ['notification-permission'],
    queryFn: timerNotifications.getPermission,
    refetchOnWindowFocus: 'always',
  });

  async function requestPermission(): Promise<void> {
    await timerNotifications.requestPermission();
    rescheduleNotifications();
    await refetch();
  }

  return { permission, requestPermission };
}
