import type { ReactNode } from 'react';
import { Button } from '@/components/common/Button';
import { Sheet } from '@/components/common/Sheet';
import { Text } from '@/components/common/Text';
import type { CheckoutOutcome } from '@/hooks/useBilling';
import { useLastDefined } from '@/hooks/useLastDefined';

function describeProblem(outcome: CheckoutOutcome | undefined): { title: string; message: string } | null {
  switch (outcome?.status) {
    case 'purchaseFailed':
      return {
        title: "The purchase didn't go through",
        message: 'Check your payment details in the store, then try again.',
      };
    case 'restoreFailed':
      return { title: "Couldn't reach the store", message: 'Check your connection, then try again.' };
    case 'nothingToRestore':
      return { title: 'Nothing to restore', message: 'The store account on this phone has no active subscription.' };
    case 'unconfirmed':
      return {
        title: "We couldn't confirm your purchase",
        message: "The store has it, so don't buy again. Tap Restore purchases in a moment.",
      };
    case 'refused':
      return { title: "We couldn't use this purchase", message: outcome.message };
    default:
      return null;
  }
}

/** Opens for every outcome but a success or a cancellation. */
export function CheckoutProblemSheet({
  outcome,
  onClose,
}: {
  outcome: CheckoutOutcome | undefined;
  onClose: () => void;
}): ReactNode {
  const problem = describeProblem(useLastDefined(outcome));
  if (!problem) return null;
  return (
    <Sheet isOpen={!!outcome} onClose={onClose} title={problem.title} footer={<Button label="OK" onPress={onClose} />}>
      <Text color="textMuted">{problem.message}</Text>
    </Sheet>
  );
}
