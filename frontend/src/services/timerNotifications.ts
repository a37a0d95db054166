import { applicationId } from 'expo-application';
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import { z } from 'zod';
import { SECOND_MS, VIBRATION_PATTERN_MS, type RunningTimer } from '@/domain/timers/timer';

const CHANNEL_ID = 'timers';
/** Bundled by the expo-notifications plugin in app.config.ts. */
const SOUND_FILE = 'timer_chime.wav';
const ANDROID_12_API_LEVEL = 31;

const timerTapSchema = z.object({
  timerId: z.string(),
  step: z.object({ recipeId: z.string(), recipeTitle: z.string(), stepIndex: z.number() }).nullish(),
});

export type TimerTap = z.infer<typeof timerTapSchema>;

/** "blocked" means that only the system settings can grant the permission. */
export type NotificationPermission = 'granted' | 'requestable' | 'blocked';

export interface TimerNotifications {
  /** True where alarms are inexact until the user allows exact ones. The grant cannot be queried. */
  needsExactAlarmAccess: () => boolean;
  openExactAlarmSettings: () => Promise<void>;
  openSettings: () => Promise<void>;
  getPermission: () => Promise<NotificationPermission>;
  requestPermission: () => Promise<NotificationPermission>;
  /** Replaces the timer's previous notification. Has no effect without the permission. */
  schedule: (timer: RunningTimer) => Promise<void>;
  /** Withdraws the timer's notification, whether pending or delivered. */
  cancel: (timerId: string) => Promise<void>;
  cancelAll: () => Promise<void>;
  /** Also reports the tap that launched the app. Returns the function that unsubscribes. */
  subscribeToTaps: (onTap: (tap: TimerTap) => void) => () => void;
}

function convertPermission({
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): NotificationPermission {
  if (granted) return 'granted';
  return canAskAgain ? 'requestable' : 'blocked';
}

async function createChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Cooking timers',
    importance: Notifications.AndroidImportance.MAX,
    sound: SOUND_FILE,
    audioAttributes: { usage: Notifications.AndroidAudioUsage.ALARM },
    enableVibrate: true,
    vibrationPattern: VIBRATION_PATTERN_MS,
  });
}

/** No notification handler is set, so nothing is presented in the foreground, where the app rings by itself. */
export const deviceTimerNotifications: TimerNotifications = {
  needsExactAlarmAccess: () => Platform.OS === 'android' && Platform.Version >= ANDROID_12_API_LEVEL,

  async openExactAlarmSettings() {
    await startActivityAsync(ActivityAction.REQUEST_SCHEDULE_EXACT_ALARM, { data: `package:${applicationId}` });
  },

  openSettings: () => Linking.openSettings(),

  getPermission: async () => convertPermission(await Notifications.getPermissionsAsync()),

  async requestPermission() {
    // Android 13 shows its permission prompt only after a channel exists.
    await createChannel();
    return convertPermission(
      await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } }),
    );
  },

  async schedule({ id, label, step, endsAt }) {
    const { granted } = await Notifications.getPermissionsAsync();
    await createChannel();
    // iOS truncates the trigger date to whole seconds and rejects a date in the past.
    if (!granted || endsAt - Date.now() < SECOND_MS) return;
    // A timer that was extended after it finished still has a delivered notification.
    await Notifications.dismissNotificationAsync(id);
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: {
        title: `${label}: time's up`,
        body: step ? `${step.recipeTitle}, step ${step.stepIndex + 1}` : 'Your timer has finished.',
        data: { timerId: id, step } satisfies TimerTap,
        sound: SOUND_FILE,
        interruptionLevel: 'timeSensitive',
      },
      trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date: endsAt, channelId: CHANNEL_ID },
    });
  },

  async cancel(timerId) {
    await Notifications.cancelScheduledNotificationAsync(timerId);
    await Notifications.dismissNotificationAsync(timerId);
  },

  async cancelAll() {
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
  },

  subscribeToTaps(onTap) {
    function handleResponse(response: Notifications.NotificationResponse | null): void {
      const tap = timerTapSchema.safeParse(response?.notification.request.content.data);
      if (!tap.success) return;
      Notifications.clearLastNotificationResponse();
      onTap(tap.data);
    }
    handleResponse(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
};
