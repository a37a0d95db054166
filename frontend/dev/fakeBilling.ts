import AsyncStorage from '@react-native-async-storage/async-storage';
import { addDays } from 'date-fns';
import { randomUUID } from 'expo-crypto';
import type { BillingService, Plan } from '@/services/billing';

export type FakeBillingOutcome = 'succeed' | 'cancel' | 'fail' | 'unavailable';

const STORAGE_KEY = 'fake-billing-purchase';
const TRIAL_DAYS = 7;

const plans: Plan[] = [
  { id: 'plus_yearly', period: 'year', price: 29.99, currencyCode: 'USD', trialDays: TRIAL_DAYS },
  { id: 'plus_monthly', period: 'month', price: 3.99, currencyCode: 'USD', trialDays: TRIAL_DAYS },
];

let outcome: FakeBillingOutcome = 'succeed';

export function setFakeBillingOutcome(nextOutcome: FakeBillingOutcome): void {
  outcome = nextOutcome;
}

async function readPurchase(): Promise<{ planId: string; receipt: string } | null> {
  return JSON.parse((await AsyncStorage.getItem(STORAGE_KEY)) ?? 'null');
}

/** Like a store account, it remembers one purchase per device. Only the dev server accepts its receipts. */
export const fakeBilling: BillingService = {
  getPlans: async () => (outcome === 'unavailable' ? [] : plans),
  async purchase(planId) {
    if (outcome === 'cancel') return null;
    if (outcome !== 'succeed') throw new Error(`Purchase of plan ${planId} failed: outcome is ${outcome}`);
    const receipt = `fake:${randomUUID()}:${addDays(new Date(), TRIAL_DAYS).getTime()}`;
    await AsyncStorage.setItem(STORAGE_KEY, JSON.stringify({ planId, receipt }));
    return receipt;
  },
  async restore() {
    if (outcome === 'fail') throw new Error(`Restore failed: outcome is ${outcome}`);
    return (await readPurchase())?.receipt ?? null;
  },
  async status() {
    const purchase = await readPurchase();
    return purchase && { planId: purchase.planId, isTrial: true, willRenew: true };
  },
};
