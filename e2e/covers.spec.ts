import type { Page } from '@playwright/test';
import type { Cover, CoverStatus, Recipe } from '../frontend/src/api/generated';
import { fillField, findButton, findText, openRecipe, pressButton } from './support/actions';
import { callApi, createRecipe, createUser, type User } from './support/api';
import { chooseSource, EXTRACTION_TIMEOUT_MS, pickFixture, waitForSavedRecipe } from './support/capture';
import { expect, test } from './support/test';

async function waitForCover(user: User, recipe: Recipe, expected: Partial<Cover> = {}): Promise<Cover> {
  const readCover = async () => (await callApi<CoverStatus>(user, 'GET', `/recipes/${recipe.id}/cover`)).cover;
  await expect.poll(readCover, { timeout: EXTRACTION_TIMEOUT_MS }).toMatchObject({ state: 'ready', ...expected });
  return readCover();
}

async function openEditor(page: Page, recipe: Recipe): Promise<Page> {
  await openRecipe(page, recipe.content.title);
  await pressButton(page, 'Edit recipe');
  return page;
}

test('the fifth regeneration of a day paints a new cover and shows the limit', async ({ openApp }) => {
  const user = await createUser('Anna');
  const recipe = await createRecipe(user);
  for (let count = 0; count < 4; count++) await callApi(user, 'POST', `/recipes/${recipe.id}/cover`, {});
  const previousCover = await waitForCover(user, recipe);
  const page = await openEditor(await openApp(user), recipe);
  await pressButton(page, 'Regenerate, 1 left today');

  await expect(findText(page, 'No more paintings for this recipe today')).toBeVisible();
  expect((await waitForCover(user, recipe)).image_key).not.toBe(previousCover.image_key);
  await expect(findButton(page, 'Regenerate, None left today')).toBeDisabled();
});

test('the dish chosen in the picker is painted and remembered', async ({ openApp }) => {
  const user = await createUser('Anna');
  const recipe = await createRecipe(user);
  await waitForCover(user, recipe);
  const page = await openEditor(await openApp(user), recipe);
  await pressButton(page, 'Not the right dish?');
  await fillField(page, 'Search dishes', 'lasa');
  await page.getByRole('radio', { name: 'Lasagna' }).click();

  expect((await waitForCover(user, recipe, { chosen_dish_form: 'lasagna' })).dish_form).toBe('lasagna');
});

test('a photo replaces the painting until the cook goes back to it', async ({ openApp }) => {
  const user = await createUser('Anna');
  const recipe = await createRecipe(user);
  const page = await openEditor(await openApp(user), recipe);
  await pickFixture(page, 'faded-card.jpg', () => pressButton(page, 'Use a photo'));
  await waitForCover(user, recipe, { kind: 'photo' });
  await pressButton(page, 'Back to a painting');
  await waitForCover(user, recipe, { kind: 'generated' });

  await expect(findButton(page, 'Regenerate, 5 left today')).toBeEnabled();
});

test('a photo chosen before the first save becomes the cover', async ({ openApp }) => {
  const user = await createUser('Anna');
  const page = await openApp(user);
  await chooseSource(page, 'Manual');
  await fillField(page, 'Title', 'Focaccia');
  await pickFixture(page, 'faded-card.jpg', () => pressButton(page, 'Use a photo'));
  await expect(findButton(page, 'Back to a painting')).toBeVisible();
  await pressButton(page, 'Save');

  await waitForCover(user, await waitForSavedRecipe(user), { kind: 'photo' });
});
