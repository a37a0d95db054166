import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { format } from 'date-fns';
import { deleteAccount, exportRecipes, signOut, updateProfile } from '@/api/generated';
import { getServices } from '@/services/registry';
import { endSession } from '@/session/lifecycle';
import { updateSession } from '@/stores/session';
import { showErrorToast, showToast } from '@/stores/toast';
import { requestSync, syncNow } from '@/sync/engine';

const EXPORT_TIMEOUT_MS = 120_000;
const SIGN_OUT_TIMEOUT_MS = 5000;

type Action = UseMutationResult<void, Error, void>;

export function useUpdateDisplayName(): UseMutationResult<void, Error, string> {
  return useMutation({
    async mutationFn(displayName: string) {
      await updateProfile({ body: { display_name: displayName } });
      await requestSync();
      await updateSession({ needsDisplayName: false });
    },
  });
}

export function useExportRecipes(): Action {
  return useMutation({
    async mutationFn() {
      const { data } = await exportRecipes({ timeout: EXPORT_TIMEOUT_MS });
      const fileName = `kinspoon-recipes-${format(Date.now(), 'yyyy-MM-dd')}.json`;
      await getServices().sharing.shareJsonFile(fileName, JSON.stringify(data, null, 2));
    },
    onError: showErrorToast,
  });
}

/** Tries to send the outbox. A failure leaves its entries queued. */
export function useFlushOutbox(): Action {
  return useMutation({ mutationFn: () => syncNow() });
}

export function useSignOut(): Action {
  return useMutation({
    // Signing out must work offline, so the token is erased from the device even if the server cannot revoke it.
    mutationFn: () => endSession(() => signOut({ timeout: SIGN_OUT_TIMEOUT_MS }).catch(() => undefined)),
    onError: showErrorToast,
  });
}

export function useDeleteAccount(): Action {
  return useMutation({
    mutationFn: () => endSession(() => deleteAccount()),
    onSuccess: () => showToast('Your account has been deleted'),
  });
}
