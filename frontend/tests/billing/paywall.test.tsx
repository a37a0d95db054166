import { fireEventAsync, screen } from '@testing-library/react-native';
import { fakeBilling, setFakeBillingOutcome, type FakeBillingOutcome } from '../../dev/fakeBilling';
import { buildProfile } from '../support/factories';
import { apiMock, openScreen, pressButton, renderApp, setIsOnline } from '../support/renderApp';

const RECEIPTS_PATH = '/billing/receipts';
const TRIAL_BUTTON = 'Start 7-day free trial';

async function openPaywall(outcome: FakeBillingOutcome = 'succeed', billing = fakeBilling) {
  setFakeBillingOutcome(outcome);
  apiMock.onPost(RECEIPTS_PATH).reply(200, buildProfile({ premium_until: '2999-01-01T00:00:00Z' }));
  await renderApp({ services: { billing } });
  await openScreen('Paywall');
}

test('states the terms of the selected plan', async () => {
  await openPaywall();
  await fireEventAsync.press(await screen.findByLabelText(/^Monthly/));
  expect(screen.getByText(/^Free until .* a month until you cancel/)).toBeOnTheScreen();
});

test.each([
  ['succeed', /You're all set/],
  ['cancel', /Purchase cancelled/],
  ['fail', /didn't go through/],
] as const)('reports the purchase outcome %j', async (outcome, expectedText) => {
  await openPaywall(outcome);
  await pressButton(TRIAL_BUTTON);
  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('offers no purchase when billing is unavailable', async () => {
  await openPaywall('unavailable');
  expect(await screen.findByText("Purchases aren't available yet")).toBeOnTheScreen();
  expect(screen.queryByLabelText(TRIAL_BUTTON)).toBeNull();
});

test('loads the plans again after a failure', async () => {
  const getPlans = jest.fn(fakeBilling.getPlans).mockRejectedValueOnce(new Error('Store timeout'));
  await openPaywall('succeed', { ...fakeBilling, getPlans });
  await pressButton('Try again');
  expect(await screen.findByLabelText(TRIAL_BUTTON)).toBeEnabled();
});

test('disables the purchase while offline', async () => {
  await openPaywall();
  await setIsOnline(false);
  expect(await screen.findByLabelText(TRIAL_BUTTON)).toBeDisabled();
});

test('recovers an unconfirmed purchase through Restore purchases', async () => {
  apiMock.onPost(RECEIPTS_PATH).networkErrorOnce();
  await openPaywall();
  await pressButton(TRIAL_BUTTON);
  await screen.findByText("We couldn't confirm your purchase");
  await pressButton('OK');
  await pressButton('Restore purchases');
  expect(await screen.findByText(/You're all set/)).toBeOnTheScreen();
});

test("shows the server's reason for refusing a receipt", async () => {
  apiMock.onPost(RECEIPTS_PATH).replyOnce(409, { code: 'receipt_in_use', message: 'It belongs to another account' });
  await openPaywall();
  await pressButton(TRIAL_BUTTON);
  expect(await screen.findByText('It belongs to another account')).toBeOnTheScreen();
});

test('says when there is nothing to restore', async () => {
  await openPaywall();
  await pressButton('Restore purchases');
  expect(await screen.findByText('Nothing to restore')).toBeOnTheScreen();
});
