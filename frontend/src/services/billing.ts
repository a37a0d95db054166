export interface Plan {
  id: string;
  period: 'month' | 'year';
  price: number;
  /** ISO 4217. */
  currencyCode: string;
  /** 0 when the store account is not eligible for a trial. */
  trialDays: number;
}

/** The store's view of a subscription. Access is decided by the server's premium_until alone. */
export interface Subscription {
  planId: string;
  isTrial: boolean;
  willRenew: boolean;
}

export interface BillingService {
  /** Resolves to an empty list when purchases are unavailable. */
  getPlans(): Promise<Plan[]>;
  /** Resolves to an opaque receipt, or to null when the user cancels. */
  purchase(planId: string): Promise<string | null>;
  /** Resolves to the receipt of the store account's subscription, or to null when it has none. */
  restore(): Promise<string | null>;
  status(): Promise<Subscription | null>;
}

/** The production service until the app stores' billing is wired. */
export const unavailableBilling: BillingService = {
  getPlans: async () => [],
  purchase: (planId) => Promise.reject(new Error(`Cannot purchase plan ${planId}: billing is unavailable`)),
  restore: async () => null,
  status: async () => null,
};
