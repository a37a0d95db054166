import { openRecipe, openTab, pressButton, pressButtons } from '../support/actions';
import { createUser } from '../support/api';
import { createFamily, enterInviteCode, openCookbook } from '../support/family';
import { captureLoadingAndError, reloadWithoutLocalData, SYNC_URL } from '../support/screenshots';
import { test } from '../support/test';

for (const tabName of ['Library', 'Cookbooks', 'Cart'] as const) {
  test(`${tabName} before the first sync`, async ({ openApp }) => {
    const page = await openApp(await createUser('Nina'));
    await captureLoadingAndError(page, tabName.toLowerCase(), SYNC_URL, async () => {
      await reloadWithoutLocalData(page);
      await openTab(page, tabName);
    });
  });
}

test('history, activity and pending invites', async ({ openApp }) => {
  const page = await openApp((await createFamily()).alice);
  await openRecipe(page, 'Ricotta Cake');
  await captureLoadingAndError(page, 'history', /\/revisions/, () => pressButtons(page, 'More actions', 'History'));
  await pressButtons(page, 'Back', 'Back');

  await openCookbook(page);
  await captureLoadingAndError(page, 'activity', /\/activity/, () =>
    page.getByRole('tab', { name: 'Activity' }).click(),
  );
  await captureLoadingAndError(page, 'members', /\/invites$/, () => pressButton(page, 'Members'));
});

test('Recently deleted and Invite Accept', async ({ openApp }) => {
  const page = await openApp(await createUser('Nina'));
  await openTab(page, 'Cookbooks');
  await captureLoadingAndError(page, 'recently-deleted', /deleted/, () => pressButton(page, 'Recently deleted'));
  await pressButtons(page, 'Back', 'Join');
  await captureLoadingAndError(page, 'invite', /\/invites\//, () => enterInviteCode(page, 'K7MP 4XQ2'));
});
