import type { UseMutationResult } from '@tanstack/react-query';
import type { ComponentProps, ReactNode } from 'react';
import { describeError, OFFLINE_MESSAGE } from '@/api/errors';
import { ConfirmSheet } from '@/components/common/ConfirmSheet';
import { useIsOnline } from '@/hooks/useIsOnline';

interface MutationSheetProps extends Omit<ComponentProps<typeof ConfirmSheet>, 'onConfirm' | 'isLoading' | 'error'> {
  mutation: UseMutationResult<unknown, Error, void>;
  onSuccess?: () => void;
}

/** Asks before a server call, shows its progress and failure, and closes when it succeeds. */
export function MutationSheet({ mutation, onSuccess, onClose, ...props }: MutationSheetProps): ReactNode {
  const isOnline = useIsOnline();

  function closeSheet(): void {
    mutation.reset();
    onClose();
  }

  function runMutation(): void {
    mutation.mutate(undefined, {
      onSuccess() {
        onClose();
        onSuccess?.();
      },
    });
  }

  return (
    <ConfirmSheet
      {...props}
      isLoading={mutation.isPending}
      disabled={!isOnline}
      error={isOnline ? mutation.error && describeError(mutation.error) : OFFLINE_MESSAGE}
      onClose={closeSheet}
      onConfirm={runMutation}
    />
  );
}
