/** The part of expo-keep-awake that the app uses. The screen stays on while activeTags is not empty. */
import { useEffect, useId } from 'react';

export const activeTags = new Set<string>();

export function useKeepAwake() {
  const tag = useId();
  useEffect(() => {
    activeTags.add(tag);
    return () => void activeTags.delete(tag);
  }, [tag]);
}
