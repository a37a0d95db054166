import { differenceInDays } from 'date-fns';
import { renewSession, type SignInResult } from '@/api/generated';
import { persistOptions, queryClient } from '@/api/queryClient';
import { eraseUploads } from '@/capture/uploadQueue';
import { getServices } from '@/services/registry';
import { storeSession, updateSession, useSessionStore } from '@/stores/session';
import { createUserStore, hydrateUserStores, resetUserStores } from '@/stores/userStore';
import { eraseSyncData, stopSync } from '@/sync/engine';

/** A token lasts 90 days, so it is renewed once it is a week old. */
const RENEWAL_THRESHOLD_DAYS = 83;

/** The user whose timers, cached queries and media files are on the device. It outlives an expired session. */
const useDataOwnerStore = createUserStore<{ userId: string | null }>('data-owner', { userId: null });

async function eraseCachedData(): Promise<void> {
  const { mediaFiles, timerNotifications } = getServices();
  queryClient.clear();
  await Promise.all([
    persistOptions.persister.removeClient(),
    eraseUploads(),
    resetUserStores(),
    timerNotifications.cancelAll(),
    mediaFiles.listKeys().then(mediaFiles.deleteFiles),
  ]);
}

export async function restoreSession(): Promise<void> {
  const [session] = await Promise.all([getServices().tokenStore.readSession(), hydrateUserStores()]);
  // On iOS the keychain outlives a reinstall, so a session can exist without a recorded data owner.
  if (session) useDataOwnerStore.setState({ userId: session.userId });
  useSessionStore.setState({ session });
}

/** The recipes and outbox of another user whose session expired are stored under that user's id and are kept. */
export async function beginSession({ token, expires_at, profile }: SignInResult): Promise<void> {
  if (useDataOwnerStore.getState().userId !== profile.id) {
    await eraseCachedData();
    useDataOwnerStore.setState({ userId: profile.id });
  }
  await storeSession({
    token,
    expiresAt: expires_at,
    userId: profile.id,
    needsDisplayName: profile.needs_display_name,
  });
}

/** Calls revokeSession and, if it resolves, erases the session and all of its user's data from the device. */
export async function endSession(revokeSession: () => Promise<unknown>): Promise<void> {
  // Read first: once the token is revoked, any concurrent request gets 401 and clears the session.
  const { session } = useSessionStore.getState();
  if (!session) return;
  await revokeSession();
  stopSync();
  await storeSession(null);
  await Promise.all([eraseSyncData(session.userId), eraseCachedData()]);
}

export async function renewSessionIfDue(): Promise<void> {
  const { session } = useSessionStore.getState();
  if (!session || differenceInDays(session.expiresAt, Date.now()) >= RENEWAL_THRESHOLD_DAYS) return;
  const { data } = await renewSession();
  if (useSessionStore.getState().session?.token === session.token) {
    await updateSession({ token: data.token, expiresAt: data.expires_at });
  }
}
