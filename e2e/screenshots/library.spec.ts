import type { SyncPage } from '../../frontend/src/api/generated';
import {
  fillField,
  findButton,
  findRecipeCard,
  findText,
  openRecipe,
  pressButton,
  pressButtons,
} from '../support/actions';
import { createFamilyCookbook, createRecipe, createUser, signInSampleUser } from '../support/api';
import { captureScreen, reloadWithoutLocalData, SYNC_URL } from '../support/screenshots';
import { expect, test } from '../support/test';

const SEARCH_FIELD = 'Search recipes and cookbooks';

test('Library and Recipe Detail', async ({ openApp }) => {
  const page = await openApp(await signInSampleUser('anna'));
  await expect(page.getByRole('img', { name: /^Cover of/ }).first()).toBeVisible();
  await captureScreen(page, '02-library');

  await pressButton(page, /^Filter by cookbook/);
  await captureScreen(page, 'library-cookbook-filter');
  await pressButton(page, 'Close');

  await fillField(page, SEARCH_FIELD, 'sweet');
  await captureScreen(page, 'library-search');
  await fillField(page, SEARCH_FIELD, 'haggis');
  await captureScreen(page, 'library-no-matches');

  await fillField(page, SEARCH_FIELD, 'lasagna');
  await openRecipe(page, 'Sunday Lasagna');
  await captureScreen(page, '05-recipe-detail');

  await findText(page, /^Steps$/).evaluate((heading) => heading.scrollIntoView({ block: 'center' }));
  await captureScreen(page, '06-recipe-detail-scrolled');

  await pressButtons(page, 'More servings', 'More servings', 'More servings');
  await captureScreen(page, 'recipe-scaled');

  await pressButton(page, 'More actions');
  await captureScreen(page, 'recipe-menu');
  await pressButton(page, 'Delete');
  await captureScreen(page, 'recipe-delete');
});

test('cover states', async ({ openApp }) => {
  const page = await openApp(await signInSampleUser('anna'));
  await expect(findButton(page, /^Filter by cookbook/)).toBeVisible();

  await page.route(SYNC_URL, async (route) => {
    const json: SyncPage = await (await route.fetch()).json();
    const [newest, secondNewest] = json.recipes.sort((first, second) =>
      second.created_at.localeCompare(first.created_at),
    );
    if (newest) newest.cover.state = 'generating';
    if (secondNewest) secondNewest.cover.state = 'failed';
    await route.fulfill({ json });
  });
  await reloadWithoutLocalData(page);
  await expect(page.locator('img[src^="blob:"][alt^="Cover of"]').nth(3)).toBeVisible();
  await page.context().setOffline(true);
  await captureScreen(page, '22-cover-states');

  await findText(page, 'No cover yet').click();
  await captureScreen(page, 'recipe-cover-failed');
});

test('long content', async ({ openApp }) => {
  const title =
    "Great-grandmother Concetta's slow Sunday ragù with pork ribs, sausage and tiny meatballs for the whole family at Easter!";
  const user = await createUser('Maria Antonietta Castiglione-Bonaventura');
  const cookbook = await createFamilyCookbook(user, [], 'The Castiglione and Buonaventura families of New Jersey');
  const ingredients = Array.from({ length: 40 }, (_, index) => ({
    quantity: index + 1.5,
    unit: 'tbsp',
    name: 'San Marzano tomatoes',
    note: 'peeled, seeded and crushed by hand',
  }));
  await createRecipe(user, { title, cookbookId: cookbook.id, prep_min: 95, cook_min: 385, ingredients, steps: [] });
  const page = await openApp(user);
  await expect(findRecipeCard(page, title).getByRole('img')).toBeVisible();
  await captureScreen(page, 'library-long-content');

  await openRecipe(page, title);
  await captureScreen(page, 'recipe-long-content');
  await findText(page, 'No steps yet').scrollIntoViewIfNeeded();
  await captureScreen(page, 'recipe-no-steps');
});
