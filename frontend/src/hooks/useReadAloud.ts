import * as Speech from 'expo-speech';
import { useEffect } from 'react';

/** Speaks text whenever it changes. Stops when text becomes null or the component unmounts. */
export function useReadAloud(text: string | null): void {
  useEffect(() => {
    if (text === null) return;
    Speech.speak(text);
    return () => void Speech.stop();
  }, [text]);
}
