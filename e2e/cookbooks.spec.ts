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
import { createFamilyCookbook, createRecipe, createUser } from './support/api';
import { createFamily, openCookbook } from './support/family';
import { expect, test } from './support/test';

test('a recipe moved into a Family Cookbook reaches the other members', async ({ openApp }) => {
  const { alice, bruno } = await createFamily();
  await createRecipe(bruno, { title: 'Focaccia' });
  const brunoPage = await openApp(bruno);
  await openRecipe(brunoPage, 'Focaccia');
  await pressButtons(brunoPage, 'More actions', 'Move or copy');
  await brunoPage.getByRole('radio', { name: 'Rossi Family' }).click();
  await pressButton(brunoPage, 'Move recipe');

  await expect(findButton(await openApp(alice), 'Focaccia, added by Bruno')).toBeVisible();
});

test('a deleted recipe returns from Recently deleted with its contributor', async ({ openApp }) => {
  const page = await openApp((await createFamily('bruno')).alice);
  await openRecipe(page, 'Ricotta Cake');
  await pressButtons(page, 'More actions', 'Delete', 'Delete recipe');
  await expect(findText(page, 'Add your first recipe')).toBeVisible();

  await openTab(page, 'Cookbooks');
  await pressButtons(page, 'Recently deleted', 'Restore Ricotta Cake', 'Back');
  await openTab(page, 'Library');

  await expect(findButton(page, 'Ricotta Cake, added by Bruno')).toBeVisible();
});

test("a cookbook's new name reaches the other members without its stray spaces", async ({ openApp }) => {
  const { alice, bruno } = await createFamily();
  const [alicePage, brunoPage] = [await openApp(alice), await openApp(bruno)];
  await openTab(brunoPage, 'Cookbooks');
  await openCookbook(alicePage);
  await pressButtons(alicePage, 'Cookbook options', 'Rename');
  await fillField(alicePage, 'Cookbook name', '  Sunday  Table 🍝 ');
  await pressButton(alicePage, 'Save name');

  await expect(findButton(brunoPage, /^Sunday Table 🍝, /)).toBeVisible();
});

test('deleting a cookbook moves its recipes to My recipes', async ({ openApp }) => {
  const user = await createUser('Alice');
  await createRecipe(user, { title: 'Focaccia', cookbookId: (await createFamilyCookbook(user)).id });
  const page = await openApp(user);
  await openCookbook(page);
  await pressButtons(page, 'Cookbook options', 'Delete cookbook', 'Delete cookbook');
  await expect(findButton(page, 'Start a Family Cookbook')).toBeVisible();

  await openCookbook(page, 'My recipes');
  await expect(findRecipeCard(page, 'Focaccia')).toBeVisible();
});

test('a double tap creates one cookbook', async ({ openApp }) => {
  const page = await openApp(await createUser('Alice'));
  await openTab(page, 'Cookbooks');
  await pressButton(page, 'New cookbook');
  await fillField(page, 'Cookbook name', 'Rossi Family');
  await findButton(page, 'Create cookbook').dblclick();
  await pressButton(page, 'Back');

  await expect(findButton(page, /^Rossi Family, /)).toHaveCount(1);
});
