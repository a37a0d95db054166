import * as Speech from 'expo-speech';
import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Speaks text whenever it changes. While isEnabled is false, only a screen reader announces it. */
export function useReadAloud(text: string | undefined, isEnabled: boolean): void {
  useEffect(() => {
    if (!text) return;
    if (!isEnabled) {
      AccessibilityInfo.announceForAccessibility(text);
      return;
    }
    Speech.speak(text);
    return () => void Speech.stop();
  }, [text, isEnabled]);
}
