import type { NotificationPermission, TimerNotifications } from '@/services/timerNotifications';
import { showToast } from '@/stores/toast';

let permission: NotificationPermission = 'requestable';

async function showSettingsNotice(): Promise<void> {
  showToast('On a phone, this opens the system settings.');
}

/** Schedules nothing: in the browser a timer rings only while its tab is visible. */
export const browserTimerNotifications: TimerNotifications = {
  needsExactAlarmAccess: () => false,
  openExactAlarmSettings: showSettingsNotice,
  openSettings: showSettingsNotice,
  getPermission: async () => permission,
  async requestPermission() {
    permission = 'granted';
    return permission;
  },
  schedule: async () => {},
  cancel: async () => {},
  cancelAll: async () => {},
  subscribeToTaps: () => () => {},
};
