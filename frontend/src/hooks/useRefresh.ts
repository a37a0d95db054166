import { useMutation } from '@tanstack/react-query';
import { showErrorToast } from '@/stores/toast';
import { syncNow } from '@/sync/engine';

/** Returns the pull-to-refresh properties of a list that shows synced data. */
export function useRefresh(): { refreshing: boolean; onRefresh: () => void } {
  const { isPending, mutate } = useMutation({ mutationFn: () => syncNow(), onError: showErrorToast });
  return { refreshing: isPending, onRefresh: () => mutate() };
}
