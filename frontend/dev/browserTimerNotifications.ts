import type { TimerNotifications } from '@/services/timerNotifications';
import { showToast } from '@/stores/toast';

async function showSettingsNotice(): Promise<void> {
  showToast('On a phone, this opens the system settings.');
}

/** Schedules nothing: in the browser a timer rings only while its tab is visible. */
export const browserTimerNotifications: TimerNotifications = {
  needsExactAlarmAccess: () => false,
  openExactAlarmSettings: showSettingsNotice,
  openSettings: showSettingsNotice,
  getPermission: async () => 'granted',
  requestPermission: async () => 'granted',
  schedule: async () => {},
  cancel: async () => {},
  cancelAll: async () => {},
  subscribeToTaps: () => () => {},
};
