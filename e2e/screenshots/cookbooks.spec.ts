import type { Page } from '@playwright/test';
import { fillField, findButton, findText, openRecipe, openTab, pressButton, pressButtons } from '../support/actions';
import { callApi, createFamilyCookbook, createRecipe, createUser, signInSampleUser } from '../support/api';
import { chooseSource, pickFixture, saveDraft } from '../support/capture';
import { createFamily, createInvite, enterInviteCode, openCookbook, saveRevision } from '../support/family';
import { captureScreen } from '../support/screenshots';
import { expect, test } from '../support/test';

const LONG_NAME = 'Mary Antonietta Castellano-Wojciechowska';
const LONG_COOKBOOK_NAME = 'The Castellano and Wojciechowski Family Holiday Recipe Album';
const LONG_TITLE =
  'Great-Grandmother Antonietta’s Slow-Baked Christmas Eve Lasagna with Hand-Rolled Pasta, Three Cheeses and Tiny Meatballs';
const RELATIVE_NAMES = 'Ada Ben Cleo Dario Elena Farid Gia Hugo Ines Jon Kira Luca Mina Nico Olga Pia Quinn Remy'.split(
  ' ',
);

async function openActivity(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Activity' }).click();
  await expect(findButton(page, / edited /).first()).toBeVisible();
}

test('sample family', async ({ openApp }) => {
  const page = await openApp(await signInSampleUser('anna'));
  await openTab(page, 'Cookbooks');
  await expect(findButton(page, /^Moretti Family, /)).toBeVisible();
  await captureScreen(page, '14-cookbooks');

  await openCookbook(page, 'Weeknights');
  await captureScreen(page, 'cookbook-personal');
  await pressButton(page, 'Back');

  await openCookbook(page, 'Moretti Family');
  await captureScreen(page, '15-cookbook-detail');

  await openActivity(page);
  await captureScreen(page, '16-cookbook-activity');

  await pressButton(page, 'Members');
  await expect(findButton(page, 'Share link')).toBeVisible();
  await captureScreen(page, '17-members');
  await pressButton(page, 'Cookbook options');
  await captureScreen(page, 'cookbook-menu');
  await pressButton(page, 'Hand over ownership');
  await captureScreen(page, 'cookbook-hand-over');
  await pressButton(page, 'Close');
  await pressButton(page, 'Options for Theo');
  await pressButton(page, 'Remove from cookbook');
  await captureScreen(page, 'member-remove');
  await pressButton(page, 'Cancel');
  for (const [label, name] of [
    ['Rename', 'cookbook-rename'],
    ['Leave cookbook', 'cookbook-leave'],
    ['Delete cookbook', 'cookbook-delete'],
  ] as const) {
    await pressButton(page, 'Cookbook options');
    await pressButton(page, label);
    await captureScreen(page, name);
    await pressButton(page, 'Close');
  }
});

test('move or copy', async ({ openApp }) => {
  const page = await openApp(await signInSampleUser('marco'));
  await page.getByLabel('Search recipes and cookbooks').fill('lasagna');
  await openRecipe(page, 'Sunday Lasagna');
  await pressButton(page, 'More actions');
  await pressButton(page, 'Move or copy');
  await page.getByRole('radio', { name: 'My recipes' }).click();
  await captureScreen(page, 'move-or-copy');
});

test('sharing an original', async ({ openApp }) => {
  const user = await createUser('Nina');
  await createFamilyCookbook(user);
  const page = await openApp(user);
  await pickFixture(page, 'printed-recipe.jpg', () => chooseSource(page, 'Photo'));
  await saveDraft(page);
  await pressButtons(page, 'More actions', 'Move or copy');
  await page.getByRole('radio', { name: 'Rossi Family' }).click();
  await pressButton(page, 'Move recipe');
  await expect(findButton(page, 'Share the original')).toBeVisible();
  await captureScreen(page, 'share-original');
});

test('new cookbook', async ({ openApp }) => {
  const page = await openApp(await createUser('Nina'));
  await openTab(page, 'Cookbooks');
  await expect(findButton(page, 'Start a Family Cookbook')).toBeVisible();
  await captureScreen(page, 'cookbooks-empty');

  await pressButton(page, 'New cookbook');
  await fillField(page, 'Cookbook name', 'Rossi Family');
  await captureScreen(page, 'cookbook-create');

  await pressButton(page, 'Create cookbook');
  await expect(findText(page, 'No recipes yet')).toBeVisible();
  await captureScreen(page, 'cookbook-empty');

  await pressButton(page, 'Invite your family');
  await expect(findButton(page, 'Create an invite')).toBeVisible();
  await page.context().setOffline(true);
  await captureScreen(page, 'members-offline');
});

test('invites', async ({ openApp }) => {
  const { alice, cookbook } = await createFamily();
  const { code } = await createInvite(alice, cookbook.id);
  const ownerPage = await openApp(alice);
  await openCookbook(ownerPage);
  await pressButton(ownerPage, 'Members');
  await pressButton(ownerPage, 'New invite');
  await expect(findText(ownerPage, 'Send this invite')).toBeVisible();
  await captureScreen(ownerPage, 'invite-send');

  const page = await openApp(await createUser('Nina'));
  await pressButton(page, 'I have an invite code');
  await enterInviteCode(page, 'K7MP 4X');
  await captureScreen(page, 'join-cookbook');
  await enterInviteCode(page, '0000 0000');
  await expect(findText(page, 'This invite is no longer valid')).toBeVisible();
  await captureScreen(page, 'invite-invalid');
  await pressButton(page, 'Enter a code');
  await enterInviteCode(page, code);
  await expect(findText(page, 'Alice invited you')).toBeVisible();
  await captureScreen(page, '18-invite-accept');
});

test('new activity and removal', async ({ openApp }) => {
  const { alice, bruno, cookbook, recipe } = await createFamily();
  const page = await openApp(bruno);
  await openCookbook(page);
  await saveRevision(alice, recipe, { base_servings: 8 }, 'Four is never enough.');
  await openActivity(page);
  await captureScreen(page, 'cookbook-activity-new');

  await pressButton(page, 'Members');
  await captureScreen(page, 'members-as-member');

  await callApi(alice, 'DELETE', `/cookbooks/${cookbook.id}/members/${bruno.profile.id}`);
  await expect(findButton(page, 'Go to Cookbooks')).toBeVisible();
  await captureScreen(page, 'cookbook-missing');
});

test('recently deleted', async ({ openApp }) => {
  const { alice, recipe } = await createFamily();
  for (const { id } of [recipe, await createRecipe(alice, { title: LONG_TITLE })]) {
    await callApi(alice, 'DELETE', `/recipes/${id}`);
  }
  const page = await openApp(alice);
  await openTab(page, 'Cookbooks');
  await pressButton(page, 'Recently deleted');
  await expect(findButton(page, 'Restore Ricotta Cake')).toBeVisible();
  await captureScreen(page, 'recently-deleted');

  await pressButton(page, 'Restore Ricotta Cake');
  await pressButton(page, `Restore ${LONG_TITLE}`);
  await expect(findText(page, 'Nothing deleted')).toBeVisible();
  await captureScreen(page, 'recently-deleted-empty');
});

test('long content and 20 members', async ({ openApp }) => {
  const [owner, formerMember, lastMember] = await Promise.all([
    createUser(LONG_NAME),
    createUser('Zeno'),
    createUser('Nina'),
  ]);
  const relatives = await Promise.all(RELATIVE_NAMES.map((name) => createUser(name)));
  const cookbook = await createFamilyCookbook(owner, [formerMember, ...relatives], LONG_COOKBOOK_NAME);
  const recipe = await createRecipe(formerMember, { cookbookId: cookbook.id, title: 'Christmas Lasagna' });
  const ingredients = recipe.content.ingredients.map((line) => ({ ...line, quantity: 2, name: 'fine semolina' }));
  const reason =
    'She always used the full name, and she never let plain flour near this pasta, not even the year the shop ran out.';
  await saveRevision(owner, recipe, { title: LONG_TITLE, original_author: 'Bisnonna Antonietta', ingredients }, reason);
  await callApi(formerMember, 'DELETE', '/me');

  const guestPage = await openApp(lastMember);
  await pressButton(guestPage, 'I have an invite code');
  await enterInviteCode(guestPage, (await createInvite(owner, cookbook.id)).code);
  await expect(findButton(guestPage, 'Join cookbook')).toBeVisible();
  await captureScreen(guestPage, 'invite-accept-long');
  await pressButton(guestPage, 'Join cookbook');

  const page = await openApp(owner);
  await openTab(page, 'Cookbooks');
  await expect(findButton(page, /20 members/)).toBeVisible();
  await captureScreen(page, 'cookbooks-long');
  await openCookbook(page, LONG_COOKBOOK_NAME);
  await captureScreen(page, 'cookbook-detail-long');
  await pressButton(page, 'Members');
  await captureScreen(page, 'members-full');
  await pressButton(page, 'Back');
  await openActivity(page);
  await captureScreen(page, 'cookbook-activity-long');
  await pressButton(page, /^Former member added/);
  await captureScreen(page, 'attribution-long');
  await pressButton(page, /^Latest change/);
  await expect(findButton(page, /^Version 2 /)).toBeVisible();
  await captureScreen(page, 'history-long');
  await pressButton(page, /^Version 2 /);
  await captureScreen(page, 'revision-long');
});
