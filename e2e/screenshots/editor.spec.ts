import type { CoverStatus } from '../../frontend/src/api/generated';
import { fillField, findButton, findText, openRecipe, pressButton } from '../support/actions';
import { callApi, createFamilyCookbook, createRecipe, createUser } from '../support/api';
import { captureLink, chooseSource, EXTRACTION_TIMEOUT_MS, findField, waitForDraft } from '../support/capture';
import { captureScreen } from '../support/screenshots';
import { expect, test } from '../support/test';

const LONG_TITLE =
  "Great-Grandmother Rosalinda's Slow-Simmered Christmas Eve Seven-Layer Lasagna with Tiny Meatballs and Homemade Béchamel!";

const ingredients = [
  { quantity: 250, unit: 'g', name: 'ricotta' },
  { quantity: 2, quantity_max: 3, unit: 'clove', name: 'garlic', note: 'crushed' },
  {
    quantity: 1.5,
    unit: 'cup',
    name: 'Parmigiano-Reggiano aged for two years',
    note: 'finely grated, plus more to serve',
  },
  { quantity: 2, unit: 'package', name: 'lasagna sheets' },
  { quantity: null, name: 'salt', note: 'to taste' },
];

test('new recipe', async ({ openApp }) => {
  const user = await createUser('Anna');
  await createFamilyCookbook(user, [], 'Moretti Family');
  const page = await openApp(user);
  await chooseSource(page, 'Manual');
  await captureScreen(page, 'editor-new');

  await fillField(page, 'Ingredient 1 quantity', '1');
  await pressButton(page, '½');
  await captureScreen(page, 'editor-fractions');

  await fillField(page, 'Servings', '0');
  await pressButton(page, 'Save');
  await captureScreen(page, 'editor-errors');

  await pressButton(page, 'Cookbook, My recipes');
  await captureScreen(page, 'editor-cookbook');
  await page.getByRole('radio', { name: 'Moretti Family' }).click();
  await pressButton(page, 'Add tag');
  await captureScreen(page, 'editor-tags');
  await pressButton(page, 'Baking');

  await fillField(page, 'Step 1 text', 'Bake for 55 minutes, then cool for 10 minutes.');
  await pressButton(page, 'Step 1 timer, none');
  await captureScreen(page, 'editor-timer');
  await pressButton(page, 'Use 55 min');
  await pressButton(page, 'Close');
  await captureScreen(page, 'editor-discard');
});

test('long recipe', async ({ openApp }) => {
  const user = await createUser('Anna');
  await createRecipe(user, {
    title: LONG_TITLE,
    original_author: 'Rosalinda Maria Concetta Moretti-Esposito',
    prep_min: 90,
    cook_min: 240,
    tags: ['Dinner', 'Holiday', 'Make ahead', 'Feeds a crowd'],
    notes: 'She made it every Christmas Eve, and never let anyone cut it before it had rested.',
    ingredients: Array.from({ length: 40 }, (_, index) => ({
      ...ingredients[index % ingredients.length],
      section: index < 4 ? 'For the filling' : 'To assemble',
    })),
    steps: [
      { text: 'Soften the onion and garlic in the oil, then add the beef and brown it well.', timer_seconds: 600 },
      { text: 'Layer the sauce, sheets and filling until the dish is full.' },
    ],
  });
  const page = await openApp(user);
  await openRecipe(page, LONG_TITLE);
  await pressButton(page, 'Edit recipe');
  await captureScreen(page, 'editor-long-title');

  await findField(page, 'Ingredient 10 name').scrollIntoViewIfNeeded();
  await findField(page, 'Ingredient 7 name').focus();
  await captureScreen(page, 'editor-long-ingredients');

  await pressButton(page, 'Add to Ingredients');
  await captureScreen(page, 'editor-added-line');

  await findField(page, 'Notes').focus();
  await captureScreen(page, 'editor-steps');
  await pressButton(page, 'Step 1 options');
  await captureScreen(page, 'editor-line-menu');
});

test('draft and cover', async ({ openApp }) => {
  const page = await openApp(await createUser('Anna'));
  await captureLink(page, 'banana-bread');
  await waitForDraft(page);
  await fillField(page, 'Recipe from', 'Grandma Rosa');
  await expect(findButton(page, 'Not the right dish?')).toBeVisible({ timeout: EXTRACTION_TIMEOUT_MS });
  await captureScreen(page, '07-editor');

  await pressButton(page, 'Not the right dish?');
  await expect(page.getByRole('radio').first()).toBeVisible();
  await captureScreen(page, 'editor-dish-picker');
  await pressButton(page, 'Close');

  await page.context().setOffline(true);
  await expect(findText(page, "You're offline").first()).toBeVisible();
  await captureScreen(page, 'editor-offline');
});

test('cover states', async ({ openApp }) => {
  const user = await createUser('Anna');
  const { id, content } = await createRecipe(user);
  const page = await openApp(user);
  await openRecipe(page, content.title);
  const readCover = async () => (await callApi<CoverStatus>(user, 'GET', `/recipes/${id}/cover`)).cover;
  await expect.poll(readCover).toMatchObject({ state: 'ready' });
  const cover = await readCover();
  const statuses: Record<string, CoverStatus> = {
    limit: { cover, regenerations_left: 0 },
    generating: { cover: { ...cover, state: 'generating' }, regenerations_left: 4 },
    failed: { cover: { ...cover, state: 'failed' }, regenerations_left: 5 },
  };
  for (const [name, status] of Object.entries(statuses)) {
    await page.route('**/cover', (route) => route.fulfill({ json: status }));
    await pressButton(page, 'Edit recipe');
    await captureScreen(page, `editor-cover-${name}`);
    await pressButton(page, 'Close');
  }
});
