import { StackActions } from '@react-navigation/native';
import { useEffect } from 'react';
import { AppState, Linking } from 'react-native';
import { isSharedLink } from '@/domain/capture/textInput';
import { navigationRef } from '@/navigation/navigationRef';
import { getServices } from '@/services/registry';

function openSharedText(): void {
  const sharedText = getServices().incomingShares.takeSharedText();
  if (!sharedText) return;
  navigationRef.dispatch(StackActions.push(isSharedLink(sharedText) ? 'LinkCapture' : 'PasteCapture', { sharedText }));
}

/** Opens what another app has shared. A share that arrives before sign-in waits until this hook mounts. */
export function useIncomingShares(): void {
  useEffect(() => {
    openSharedText();
    const subscriptions = [
      AppState.addEventListener('change', (state) => state === 'active' && openSharedText()),
      Linking.addEventListener('url', openSharedText),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);
}
