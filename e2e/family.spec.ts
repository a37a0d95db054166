import {
  fillField,
  findButton,
  findRecipeCard,
  findText,
  openRecipe,
  openTab,
  pressButton,
  pressButtons,
} from './support/actions';
import { callApi, createUser } from './support/api';
import { chooseSource } from './support/capture';
import { createFamily, editFamilyRecipe, openCookbook, saveRevision } from './support/family';
import { expect, test } from './support/test';

test('acceptance check 6: an invited member adds a recipe, and the owner sees who added it', async ({ openApp }) => {
  const alicePage = await openApp(await createUser('Alice'));
  await openTab(alicePage, 'Cookbooks');
  await pressButton(alicePage, 'New cookbook');
  await fillField(alicePage, 'Cookbook name', 'Rossi Family');
  await pressButton(alicePage, 'Create cookbook');
  await pressButton(alicePage, 'Invite your family');
  await pressButton(alicePage, 'Create an invite');
  const code = await alicePage.getByLabel(/^Invite code /).innerText();
  await pressButton(alicePage, 'Back');

  const brunoPage = await openApp(await createUser('Bruno'));
  await pressButton(brunoPage, 'I have an invite code');
  await fillField(brunoPage, 'Invite code', code.toLowerCase());
  await pressButton(brunoPage, 'Continue');
  await expect(findText(brunoPage, 'Alice invited you')).toBeVisible();
  await pressButton(brunoPage, 'Join cookbook');
  await expect(findText(brunoPage, 'No recipes yet')).toBeVisible();
  await chooseSource(brunoPage, 'Manual');
  await fillField(brunoPage, 'Title', 'Focaccia');
  await fillField(brunoPage, 'Ingredient 1 name', 'flour');
  await pressButton(brunoPage, 'Save');

  await expect(findRecipeCard(alicePage, 'Focaccia')).toContainText('Added by Bruno');
});

test("acceptance check 7: History shows another member's edit with its diff and reason", async ({ openApp }) => {
  const { alice, bruno } = await createFamily();
  const brunoPage = await openApp(bruno);
  await openRecipe(brunoPage, 'Ricotta Cake');
  await editFamilyRecipe(brunoPage, { 'Ingredient 1 quantity': '250' }, 'less dry');

  const alicePage = await openApp(alice);
  await openRecipe(alicePage, 'Ricotta Cake');
  await pressButton(alicePage, /^Latest change by Bruno/);
  await pressButton(alicePage, /^Version 2 by Bruno/);
  await expect(alicePage.getByLabel('Removed: 200 g ricotta')).toBeVisible();
  await expect(alicePage.getByLabel('Added: 250 g ricotta')).toBeVisible();
  await expect(findText(alicePage, 'less dry')).toBeVisible();
});

test('acceptance check 8: the second of two offline edits prompts, and both are kept', async ({ openApp }) => {
  const { alice, bruno } = await createFamily();
  const [alicePage, brunoPage] = [await openApp(alice), await openApp(bruno)];
  for (const page of [alicePage, brunoPage]) {
    await openRecipe(page, 'Ricotta Cake');
    await page.context().setOffline(true);
  }
  await editFamilyRecipe(alicePage, { 'Ingredient 1 quantity': '250', 'Ingredient 2 quantity': '80' });
  await editFamilyRecipe(brunoPage, { 'Ingredient 1 quantity': '300' });

  await alicePage.context().setOffline(false);
  await expect(findButton(alicePage, 'Changed by Alice: was 200 g')).toBeVisible();
  await brunoPage.context().setOffline(false);
  await expect(findText(brunoPage, 'Alice changed this too')).toBeVisible();
  await pressButton(brunoPage, 'Keep mine');

  await expect(findButton(brunoPage, 'Changed by Bruno: was 250 g')).toBeVisible();
  await expect(findButton(brunoPage, 'Changed by Alice: was 100 g')).toBeVisible();
  await pressButton(alicePage, /^Latest change by Bruno: Ricotta 250 g → 300 g/);
  await expect(findButton(alicePage, /^Version 2 by Alice/)).toBeVisible();
});

test('acceptance check 12: a removed member loses the cookbook, and their recipes stay', async ({ openApp }) => {
  const { alice, bruno } = await createFamily('bruno');
  const brunoPage = await openApp(bruno);
  await openTab(brunoPage, 'Cookbooks');
  await expect(findButton(brunoPage, /^Rossi Family, /)).toBeVisible();

  const alicePage = await openApp(alice);
  await openCookbook(alicePage);
  await pressButton(alicePage, 'Members');
  await pressButton(alicePage, 'Options for Bruno');
  await pressButton(alicePage, 'Remove from cookbook');
  await pressButton(alicePage, 'Remove member');
  await expect(findText(alicePage, '1 of 20')).toBeVisible();

  await expect(findButton(brunoPage, /^Rossi Family, /)).toBeHidden();
  await pressButton(alicePage, 'Back');
  await expect(findRecipeCard(alicePage, 'Ricotta Cake')).toContainText('Added by Bruno');
});

test("another member's edit appears in an open activity feed without a refresh", async ({ openApp }) => {
  const { alice, bruno, recipe } = await createFamily();
  const page = await openApp(alice);
  await openCookbook(page);
  await page.getByRole('tab', { name: 'Activity' }).click();
  await expect(findButton(page, /^Alice added Ricotta Cake/)).toBeVisible();

  await saveRevision(bruno, recipe, { base_servings: 8 }, 'For the party');
  await expect(findButton(page, /^Bruno edited Ricotta Cake, new, .*Servings 4 → 8, For the party/)).toBeVisible();
});

test('a restore is credited to its author, and a copy starts without that history', async ({ openApp }) => {
  const { alice, bruno, recipe } = await createFamily('bruno');
  await saveRevision(bruno, recipe, { base_servings: 8 });
  const page = await openApp(alice);
  await openRecipe(page, 'Ricotta Cake');
  await pressButtons(page, /^Latest change/, /^Version 1 /, 'Restore this version', 'Save without a note');
  await expect(findButton(page, /^Version 3 by Alice.*Restored version 1/)).toBeVisible();

  await pressButtons(page, 'Back', 'More actions', 'Move or copy');
  await page.getByRole('radio', { name: 'My recipes' }).click();
  await pressButtons(page, 'Copy recipe', 'Back', 'Ricotta Cake, added by Alice', 'More actions', 'History');
  await expect(findText(page, 'Ricotta Cake · 1 version')).toBeVisible();
});

test('an owner leaves after handing the cookbook over', async ({ openApp }) => {
  const { alice, bruno, cookbook } = await createFamily();
  const page = await openApp(alice);
  await openCookbook(page);
  await pressButtons(page, 'Cookbook options', 'Leave cookbook', 'Choose a new owner', 'Bruno', 'Hand over');
  await pressButtons(page, 'Cookbook options', 'Leave cookbook', 'Leave cookbook');

  await expect(findButton(page, 'Start a Family Cookbook')).toBeVisible();
  const members = await callApi(bruno, 'GET', `/cookbooks/${cookbook.id}/members`);
  expect(members).toMatchObject([{ user_id: bruno.profile.id, role: 'owner' }]);
});
