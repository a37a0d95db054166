import { addDays, differenceInCalendarDays, isAfter } from 'date-fns';
import type { Plan, Subscription } from '@/services/billing';
import { formatDate } from './dates';
import { formatCount } from './formatting';

const MONTHS_PER_YEAR = 12;

export function formatPrice({ price, currencyCode }: Pick<Plan, 'price' | 'currencyCode'>): string {
  return price.toLocaleString(undefined, { style: 'currency', currency: currencyCode });
}

function getMonthlyPrice({ price, period }: Plan): number {
  return period === 'year' ? price / MONTHS_PER_YEAR : price;
}

/** Returns the whole percent that plan saves against the most expensive of plans, rounded down. */
export function getSavingPercent(plan: Plan, plans: Plan[]): number {
  return Math.floor(100 * (1 - getMonthlyPrice(plan) / Math.max(...plans.map(getMonthlyPrice))));
}

export function describeBillingPeriod(plan: Plan): string {
  if (plan.period === 'month') return 'Billed monthly';
  return `${formatPrice({ ...plan, price: getMonthlyPrice(plan) })} a month, billed yearly`;
}

export function describeTerms(plan: Plan, now: Date = new Date()): string {
  const renewal = `${formatPrice(plan)} a ${plan.period} until you cancel.`;
  return plan.trialDays > 0 ? `Free until ${formatDate(addDays(now, plan.trialDays), now)}, then ${renewal}` : renewal;
}

export function isPremiumActive(premiumUntil: string | null | undefined, now: Date = new Date()): boolean {
  return !!premiumUntil && isAfter(premiumUntil, now);
}

interface SubscriptionState {
  premiumUntil: string | null;
  subscription?: Subscription | null;
  plans?: Plan[];
}

export function describeSubscription(
  { premiumUntil, subscription, plans }: SubscriptionState,
  now: Date = new Date(),
): { status: string; detail: string } {
  if (!premiumUntil) return { status: "You're on the free plan", detail: 'Cards, voice notes and videos' };
  const endDate = formatDate(premiumUntil, now);
  if (!isPremiumActive(premiumUntil, now))
    return { status: `Ended ${endDate}`, detail: 'Your recipes are all still here' };

  const remainingDays = differenceInCalendarDays(premiumUntil, now);
  const trialEnd = remainingDays === 0 ? 'ends today' : `${formatCount(remainingDays, 'day')} left`;
  const status = subscription?.isTrial ? `Free trial · ${trialEnd}` : 'Active';
  const plan = plans?.find(({ id }) => id === subscription?.planId);
  if (!plan || !subscription?.willRenew) return { status, detail: `Until ${endDate}` };
  const price = `${formatPrice(plan)} a ${plan.period}`;
  return { status, detail: subscription.isTrial ? `${price} from ${endDate}` : `${price}, renews ${endDate}` };
}
