/** The part of expo-notifications that the app uses. As on a phone, a request replaces one with the same identifier. */
import type { NotificationRequestInput } from 'expo-notifications';

export const pendingRequests = new Map<string | undefined, NotificationRequestInput>();

export const AndroidAudioUsage = { ALARM: 4 };
export const AndroidImportance = { MAX: 7 };
export const SchedulableTriggerInputTypes = { DATE: 'date' };

export const getPermissionsAsync = jest.fn();
export const requestPermissionsAsync = jest.fn();
export const setNotificationChannelAsync = jest.fn();
export const dismissNotificationAsync = jest.fn();
export const getLastNotificationResponse = jest.fn();
export const clearLastNotificationResponse = jest.fn();
export const addNotificationResponseReceivedListener = jest.fn((_listener: (response: unknown) => void) => ({
  remove: jest.fn(),
}));

export async function scheduleNotificationAsync(request: NotificationRequestInput) {
  pendingRequests.set(request.identifier, request);
}

export async function cancelScheduledNotificationAsync(identifier: string) {
  pendingRequests.delete(identifier);
}

export function setIsPermitted(granted: boolean) {
  getPermissionsAsync.mockResolvedValue({ granted, canAskAgain: false });
  requestPermissionsAsync.mockResolvedValue({ granted, canAskAgain: false });
}
