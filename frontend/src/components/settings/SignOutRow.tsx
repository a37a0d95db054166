import { useState, type ReactNode } from 'react';
import { ActivityIndicator } from 'react-native-paper';
import { ConfirmSheet } from '@/components/common/ConfirmSheet';
import { ListRow } from '@/components/common/ListRow';
import { formatCount } from '@/domain/formatting';
import { useFlushOutbox, useSignOut } from '@/hooks/useAccount';
import { useSyncStatus } from '@/hooks/useSyncStatus';

export function SignOutRow(): ReactNode {
  const { unsentCount } = useSyncStatus();
  const flushOutbox = useFlushOutbox();
  const signOut = useSignOut();
  const [isOpen, setIsOpen] = useState(false);
  const hasUnsentChanges = unsentCount > 0;

  function askToSignOut(): void {
    if (hasUnsentChanges) flushOutbox.mutate(undefined, { onSettled: () => setIsOpen(true) });
    else setIsOpen(true);
  }

  return (
    <>
      <ListRow
        icon="log-out-outline"
        label="Sign out"
        trailing={flushOutbox.isPending ? <ActivityIndicator size={18} /> : undefined}
        onPress={askToSignOut}
      />
      <ConfirmSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title="Sign out?"
        message={
          hasUnsentChanges
            ? `${formatCount(unsentCount, 'change')} on this phone couldn't be sent and will be lost if you sign out now.`
            : 'Your recipes stay in your account. They are removed from this phone until you sign in again.'
        }
        confirmLabel={hasUnsentChanges ? 'Sign out anyway' : 'Sign out'}
        isDestructive={hasUnsentChanges}
        isLoading={signOut.isPending}
        onConfirm={signOut.mutate}
      />
    </>
  );
}
