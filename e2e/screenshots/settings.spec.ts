import { findText, openTab, pressButton, pressButtons } from '../support/actions';
import { signInSampleUser } from '../support/api';
import { captureScreen } from '../support/screenshots';
import { expect, test } from '../support/test';

test('Settings', async ({ openApp }) => {
  const page = await openApp(await signInSampleUser('anna'));
  await openTab(page, 'Settings');
  await expect(findText(page, 'anna@example.com')).toBeVisible();
  await pressButton(page, 'Timer alerts, Off');
  await captureScreen(page, 'timer-alerts-off');
  await pressButtons(page, 'Turn on alerts', 'Close');
  await captureScreen(page, '20-settings');

  for (const [rowLabel, screenshotName, exitLabel] of [
    [/^Display name/, 'settings-display-name', 'Close'],
    [/^Appearance/, 'settings-appearance', 'Close'],
    ['Sign out', 'settings-sign-out', 'Close'],
    ['Privacy', 'privacy', 'Back'],
    ['Terms', 'terms', 'Back'],
  ] as const) {
    await pressButton(page, rowLabel);
    await captureScreen(page, screenshotName);
    await pressButton(page, exitLabel);
  }

  await pressButton(page, 'Delete account');
  await captureScreen(page, 'delete-account');
  await pressButton(page, 'Delete my account');
  await captureScreen(page, 'delete-account-confirmation');
});
