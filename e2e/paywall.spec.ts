import { findButton, pressButton, pressButtons } from './support/actions';
import { callApi, createUser } from './support/api';
import { chooseSource } from './support/capture';
import { expect, test } from './support/test';

test('acceptance check 3: Voice note opens the Paywall for a free user and creates no job', async ({ openApp }) => {
  const user = await createUser('Anna');
  const page = await openApp(user);
  await chooseSource(page, 'Voice note, locked');

  await expect(findButton(page, 'Start 7-day free trial')).toBeVisible();
  expect(await callApi(user, 'GET', '/capture-jobs')).toEqual([]);
});

test('a trial unlocks the premium sources', async ({ openApp }) => {
  const page = await openApp(await createUser('Anna'));
  await chooseSource(page, 'Card scan, locked');
  await pressButton(page, 'Start 7-day free trial');
  await pressButton(page, 'Continue');
  await pressButton(page, 'New recipe');

  await expect(findButton(page, 'Card scan')).toBeVisible();
});

test('Restore purchases recovers a purchase whose receipt never reached the server', async ({ openApp }) => {
  const page = await openApp(await createUser('Anna'));
  await chooseSource(page, 'Card scan, locked');
  await page.route('**/billing/receipts', (route) => route.abort(), { times: 1 });
  await pressButtons(page, 'Start 7-day free trial', 'OK', 'Restore purchases', 'Continue', 'New recipe');

  await expect(findButton(page, 'Card scan')).toBeVisible();
});
