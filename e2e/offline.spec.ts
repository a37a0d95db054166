import type { Recipe } from '../frontend/src/api/generated';
import { findButton, findText, openRecipe, pressButton } from './support/actions';
import { callApi } from './support/api';
import { waitForSavedRecipe } from './support/capture';
import { createFamily, disconnectServer, editFamilyRecipe } from './support/family';
import { expect, test } from './support/test';

test('acceptance check 11: offline, Link is disabled and recipes still open', async ({ openApp }) => {
  const page = await openApp((await createFamily()).alice);
  await expect(findButton(page, /^Ricotta Cake/)).toBeVisible();
  await page.context().setOffline(true);

  await pressButton(page, 'New recipe');
  await expect(page.getByRole('dialog').getByText("You're offline")).toBeVisible();
  await expect(findButton(page, 'Link')).toBeDisabled();

  await pressButton(page, 'Close');
  await openRecipe(page, 'Ricotta Cake');
  await expect(page.getByLabel('200 g ricotta')).toBeVisible();
});

test('a recipe and its cover open after a restart without the server', async ({ openApp }) => {
  const page = await openApp((await createFamily()).alice);
  const downloadedCover = page.locator('img[alt="Cover of Ricotta Cake"][src^="blob:"]').last();
  await expect(downloadedCover).toBeVisible({ timeout: 60_000 });

  await disconnectServer(page);
  await page.reload();
  await expect(downloadedCover).toBeVisible();
  await openRecipe(page, 'Ricotta Cake');
  await expect(page.getByLabel('200 g ricotta')).toBeVisible();
});

test('an offline edit survives a restart and is sent when the server is back', async ({ openApp }) => {
  const { alice, recipe } = await createFamily();
  const page = await openApp(alice);
  await openRecipe(page, 'Ricotta Cake');
  await disconnectServer(page);
  await editFamilyRecipe(page, { Title: 'Lemon Ricotta Cake' });
  await expect(findText(page, 'Waiting to sync')).toBeVisible();

  await page.reload();
  await openRecipe(page, 'Lemon Ricotta Cake');
  await expect(findText(page, 'Waiting to sync')).toBeVisible();

  await page.unrouteAll();
  await expect(findText(page, 'Waiting to sync')).toBeHidden({ timeout: 60_000 });
  const { content } = await callApi<Recipe>(alice, 'GET', `/recipes/${recipe.id}`);
  expect(content.title).toBe('Lemon Ricotta Cake');
});

test('an offline edit by a removed member can be saved to My recipes', async ({ openApp }) => {
  const { alice, bruno, cookbook } = await createFamily();
  const page = await openApp(bruno);
  await openRecipe(page, 'Ricotta Cake');
  await page.context().setOffline(true);
  await editFamilyRecipe(page, { 'Ingredient 1 quantity': '1,5', 'Ingredient 1 unit': 'KG' });
  await callApi(alice, 'DELETE', `/cookbooks/${cookbook.id}/members/${bruno.profile.id}`);
  await page.context().setOffline(false);
  await pressButton(page, 'Save to My recipes');

  const { content } = await waitForSavedRecipe(bruno);
  expect(content.ingredients[0]).toMatchObject({ quantity: 1.5, unit: 'kg', name: 'ricotta' });
});
