import { findButton, openTab, pressButton } from '../support/actions';
import { createUser } from '../support/api';
import { captureScreen } from '../support/screenshots';
import { expect, test } from '../support/test';

test('paywall', async ({ openApp }) => {
  const page = await openApp(await createUser('Anna'));
  await openTab(page, 'Settings');
  await expect(findButton(page, 'See plans')).toBeVisible();
  await captureScreen(page, 'subscription-free');
  await pressButton(page, 'See plans');
  await captureScreen(page, '19-paywall');

  await page.route('**/billing/receipts', (route) => route.abort(), { times: 1 });
  await pressButton(page, 'Start 7-day free trial');
  await expect(findButton(page, 'OK')).toBeVisible();
  await captureScreen(page, 'paywall-failure');

  await pressButton(page, 'OK');
  await pressButton(page, 'Restore purchases');
  await expect(findButton(page, 'Continue')).toBeVisible();
  await captureScreen(page, 'paywall-success');
});

test('paywall without billing', async ({ openApp }) => {
  const page = await openApp();
  await pressButton(page, 'Test logins');
  await pressButton(page, 'unavailable');
  const user = await createUser('Anna');
  await page.route('**/dev/login', (route) => route.fulfill({ json: user }));
  await pressButton(page, 'Anna');
  await openTab(page, 'Settings');
  await pressButton(page, 'See plans');
  await expect(page.getByText('Fake purchase outcome')).toBeHidden();
  await captureScreen(page, 'paywall-unavailable');
});
