import { fillField, findButton, findRecipeCard, findText, pressButton, pressButtons } from './support/actions';
import { callApi, createEmailAddress, createUser } from './support/api';
import { createFamily, createInvite, enterInviteCode, openCookbook } from './support/family';
import { readSignInCode } from './support/inbox';
import { expect, test } from './support/test';

test('an invite link opened before sign-in continues after it', async ({ openApp }) => {
  const { alice, cookbook } = await createFamily();
  const { code } = await createInvite(alice, cookbook.id);
  const email = createEmailAddress('Nina');
  const page = await openApp(undefined, `/#/invite/${code}`);

  await fillField(page, 'Your e-mail address', ` ${email.toUpperCase()} `);
  await pressButton(page, 'E-mail me a code');
  await fillField(page, '6-digit code', await readSignInCode(email));
  await fillField(page, 'Your name', 'Nina');
  await pressButtons(page, 'Continue', 'Join cookbook');

  await expect(findRecipeCard(page, 'Ricotta Cake')).toContainText('Added by Alice');
});

test('a revoked invite is no longer valid', async ({ openApp }) => {
  const { alice, cookbook } = await createFamily();
  const { code } = await createInvite(alice, cookbook.id);
  const ownerPage = await openApp(alice);
  await openCookbook(ownerPage);
  await pressButtons(ownerPage, 'Members', /^Revoke /, 'Revoke invite');
  await expect(findButton(ownerPage, 'Create an invite')).toBeVisible();

  const guestPage = await openApp(await createUser('Nina'));
  await pressButton(guestPage, 'I have an invite code');
  await enterInviteCode(guestPage, code);

  await expect(findText(guestPage, 'This invite is no longer valid')).toBeVisible();
});

test("a declined invite leaves the owner's pending invites", async ({ openApp }) => {
  const { alice, cookbook } = await createFamily();
  const { code } = await createInvite(alice, cookbook.id);
  const page = await openApp(await createUser('Nina'), `/#/invite/${code}`);
  await pressButtons(page, 'Decline', 'Decline invite');

  await expect(findButton(page, 'Start a Family Cookbook')).toBeVisible();
  expect(await callApi(alice, 'GET', `/cookbooks/${cookbook.id}/invites`)).toEqual([]);
});
