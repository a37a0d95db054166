import { fillField, findText, pressButton } from '../support/actions';
import { createEmailAddress } from '../support/api';
import { readSignInCode } from '../support/inbox';
import { captureScreen } from '../support/screenshots';
import { expect, test } from '../support/test';

test('sign-in', async ({ openApp }) => {
  const email = createEmailAddress('Nina');
  const page = await openApp();
  await expect(findText(page, 'E-mail me a code')).toBeVisible();
  await captureScreen(page, '01-sign-in');

  await fillField(page, 'Your e-mail address', email);
  await page.context().setOffline(true);
  await pressButton(page, 'E-mail me a code');
  await expect(findText(page, "You're offline")).toBeVisible();
  await captureScreen(page, 'sign-in-offline');

  await page.context().setOffline(false);
  await pressButton(page, 'E-mail me a code');
  await fillField(page, '6-digit code', '418');
  await captureScreen(page, 'code-entry');

  const code = await readSignInCode(email);
  await fillField(page, '6-digit code', code === '418203' ? '418204' : '418203');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'code-entry-wrong');

  await fillField(page, '6-digit code', code);
  await expect(findText(page, 'What does your family call you?')).toBeVisible();
  await captureScreen(page, 'display-name');

  await fillField(page, 'Your name', 'Nina');
  await pressButton(page, 'Continue');
  await expect(findText(page, 'Add your first recipe')).toBeVisible();
  await captureScreen(page, '03-library-empty');
});
