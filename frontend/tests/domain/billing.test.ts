import { describeSubscription, describeTerms, formatPrice, getSavingPercent } from '@/domain/billing';
import type { Plan } from '@/services/billing';

const now = new Date(2027, 0, 9, 12);
const inSevenDays = new Date(2027, 0, 16, 12).toISOString();
const yearly: Plan = { id: 'yearly', period: 'year', price: 29.99, currencyCode: 'USD', trialDays: 7 };
const monthly: Plan = { ...yearly, id: 'monthly', period: 'month', price: 3.99, trialDays: 0 };
const plans = [yearly, monthly];
const trial = { planId: yearly.id, isTrial: true, willRenew: true };
const price = formatPrice(yearly);

test('rounds the saving of the yearly plan down', () => {
  expect(plans.map((plan) => getSavingPercent(plan, plans))).toEqual([37, 0]);
});

test('states the end of the trial and the price after it', () => {
  expect(describeTerms(yearly, now)).toBe(`Free until Jan 16, then ${price} a year until you cancel.`);
});

test('promises no trial for a plan without one', () => {
  expect(describeTerms(monthly, now)).toBe(`${formatPrice(monthly)} a month until you cancel.`);
});

test.each([
  ['a trial', trial, 'Free trial · 7 days left', `${price} a year from Jan 16`],
  ['a paid subscription', { ...trial, isTrial: false }, 'Active', `${price} a year, renews Jan 16`],
  ['a cancelled subscription', { ...trial, isTrial: false, willRenew: false }, 'Active', 'Until Jan 16'],
  ['a subscription from another store', null, 'Active', 'Until Jan 16'],
])('describes %s', (_, subscription, status, detail) => {
  expect(describeSubscription({ premiumUntil: inSevenDays, subscription, plans }, now)).toEqual({ status, detail });
});

test("trusts the server's expiry over the store's status", () => {
  const state = { premiumUntil: inSevenDays, subscription: trial, plans };
  expect(describeSubscription(state, new Date(2027, 1, 1)).status).toBe('Ended Jan 16');
});
