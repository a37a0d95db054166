import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { describeError, getErrorStatus } from '@/api/errors';
import { submitReceipt } from '@/api/generated';
import { queryClient } from '@/api/queryClient';
import { isPremiumActive } from '@/domain/billing';
import type { Plan, Subscription } from '@/services/billing';
import { getServices } from '@/services/registry';
import { applyServerProfile } from '@/sync/actions';
import { useProfile } from './usePeople';

export type CheckoutRequest = { kind: 'purchase'; planId: string } | { kind: 'restore' };

export type CheckoutOutcome =
  | { status: 'unlocked' | 'cancelled' | 'nothingToRestore' | 'purchaseFailed' | 'restoreFailed' | 'unconfirmed' }
  | { status: 'refused'; message: string };

export function useIsPremium(): boolean {
  return isPremiumActive(useProfile()?.premium_until);
}

export function usePlans(): UseQueryResult<Plan[]> {
  return useQuery({ queryKey: ['billing', 'plans'], queryFn: () => getServices().billing.getPlans() });
}

export function useSubscription(): UseQueryResult<Subscription | null> {
  return useQuery({ queryKey: ['billing', 'subscription'], queryFn: () => getServices().billing.status() });
}

async function redeemReceipt(receipt: string): Promise<CheckoutOutcome> {
  try {
    const { data: profile } = await submitReceipt({ body: { receipt } });
    await applyServerProfile(profile);
    return { status: isPremiumActive(profile.premium_until) ? 'unlocked' : 'nothingToRestore' };
  } catch (error) {
    const status = getErrorStatus(error);
    return status && status < 500 ? { status: 'refused', message: describeError(error) } : { status: 'unconfirmed' };
  }
}

async function runCheckout(request: CheckoutRequest): Promise<CheckoutOutcome> {
  const { billing } = getServices();
  const isPurchase = request.kind === 'purchase';
  try {
    const receipt = await (isPurchase ? billing.purchase(request.planId) : billing.restore());
    return receipt ? redeemReceipt(receipt) : { status: isPurchase ? 'cancelled' : 'nothingToRestore' };
  } catch {
    return { status: isPurchase ? 'purchaseFailed' : 'restoreFailed' };
  }
}

/** Gets a receipt from the store and hands it to the server. Every failure is an outcome, so it never rejects. */
export function useCheckout(): UseMutationResult<CheckoutOutcome, never, CheckoutRequest> {
  return useMutation({
    mutationFn: runCheckout,
    onSuccess: () => queryClient.invalidateQueries({ queryKey: ['billing'] }),
  });
}
