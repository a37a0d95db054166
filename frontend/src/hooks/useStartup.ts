import { loadAsync as loadFonts } from 'expo-font';
import { useEffect, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { restoreSession } from '@/session/lifecycle';
import { fontAssets } from '@/styles/fontAssets';

/** Loads the fonts and the stored session. A failure goes to the error boundary. */
export function useStartup(): { isReady: boolean } {
  const [isReady, setIsReady] = useState(false);
  const { showBoundary } = useErrorBoundary();
  useEffect(() => {
    Promise.all([loadFonts(fontAssets), restoreSession()]).then(() => setIsReady(true), showBoundary);
  }, [showBoundary]);
  return { isReady };
}
