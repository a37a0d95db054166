import { readFile } from 'node:fs/promises';
import { fillField, findButton, findText, openTab, pressButton } from './support/actions';
import { callApi, createFamilyCookbook, createRecipe, createUser } from './support/api';
import { expect, test } from './support/test';

async function createFamilyWithRecipe() {
  const [owner, contributor] = await Promise.all([createUser('Nina'), createUser('Paolo')]);
  const cookbook = await createFamilyCookbook(owner, [contributor]);
  await createRecipe(contributor, { title: 'Gnocchi', cookbookId: cookbook.id });
  return { owner, contributor };
}

test('the export is a JSON file with the recipes', async ({ openApp }) => {
  const { owner } = await createFamilyWithRecipe();
  const page = await openApp(owner);
  await openTab(page, 'Settings');

  const [download] = await Promise.all([page.waitForEvent('download'), pressButton(page, /^Export all recipes/)]);

  const exported = JSON.parse(await readFile(await download.path(), 'utf8'));
  expect(exported).toMatchObject({ version: 1, recipes: [{ content: { title: 'Gnocchi' } }] });
});

test("a new display name reaches another member's Library", async ({ openApp }) => {
  const { owner, contributor } = await createFamilyWithRecipe();
  const [ownerPage, contributorPage] = [await openApp(owner), await openApp(contributor)];

  await openTab(contributorPage, 'Settings');
  await pressButton(contributorPage, 'Display name, Paolo');
  await fillField(contributorPage, 'Your name', 'Uncle Paolo');
  await pressButton(contributorPage, 'Save name');

  await expect(findButton(ownerPage, 'Gnocchi, added by Uncle Paolo')).toBeVisible();
});

test('signing out revokes the token', async ({ openApp }) => {
  const user = await createUser('Nina');
  const page = await openApp(user);

  await openTab(page, 'Settings');
  await pressButton(page, 'Sign out');
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();

  await expect(findText(page, 'E-mail me a code')).toBeVisible();
  await expect(callApi(user, 'GET', '/me')).rejects.toThrow('401');
});

test('the family recipe of a deleted account is credited to Former member', async ({ openApp }) => {
  const { owner, contributor } = await createFamilyWithRecipe();
  const [ownerPage, contributorPage] = [await openApp(owner), await openApp(contributor)];

  await openTab(contributorPage, 'Settings');
  await pressButton(contributorPage, 'Delete account');
  await pressButton(contributorPage, 'Delete my account');
  await pressButton(contributorPage, 'Delete forever');

  await expect(findButton(ownerPage, 'Gnocchi, added by Former member')).toBeVisible();
});
