import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Announces message on iOS whenever it changes. React Native implements aria-live on Android only. */
export function useVoiceOverAnnouncement(message: string | null | undefined): void {
  useEffect(() => {
    if (message && Platform.OS === 'ios')
      AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
  }, [message]);
}
