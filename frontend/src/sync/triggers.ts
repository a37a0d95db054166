import { onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { openLiveConnection } from './liveUpdates';
import { findSendableEntry } from './outbox';
import { useSyncStore } from './store';

/**
 * Calls onTrigger when the server reports a change, the outbox gets its first sendable entry, the app returns to the
 * foreground or the device comes online. Returns the function that unsubscribes.
 */
export function subscribeToSyncTriggers(onTrigger: () => void): () => void {
  const liveConnection = openLiveConnection(onTrigger);

  function resumeSync(): void {
    liveConnection.reconnect();
    onTrigger();
  }

  const unsubscribeFromOutbox = useSyncStore.subscribe((state, previousState) => {
    if (findSendableEntry(state.data.outbox) && !findSendableEntry(previousState.data.outbox)) onTrigger();
  });
  const unsubscribeFromNetwork = onlineManager.subscribe((isOnline) => {
    if (isOnline) resumeSync();
  });
  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'active') resumeSync();
  });

  return () => {
    liveConnection.close();
    unsubscribeFromOutbox();
    unsubscribeFromNetwork();
    appStateSubscription.remove();
  };
}
