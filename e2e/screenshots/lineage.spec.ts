import { fillField, findButton, findText, openRecipe, pressButton } from '../support/actions';
import { callApi, createRecipe, signInSampleUser } from '../support/api';
import { createFamily, editFamilyRecipe, saveRevision } from '../support/family';
import { captureScreen } from '../support/screenshots';
import { expect, test } from '../support/test';

test('history', async ({ openApp }) => {
  const page = await openApp(await signInSampleUser('anna'));
  await page.getByLabel('Search recipes and cookbooks').fill('lasagna');
  await openRecipe(page, 'Sunday Lasagna');
  await page.context().setOffline(true);
  await pressButton(page, /^Latest change/);
  await expect(findButton(page, 'Try again')).toBeVisible();
  await captureScreen(page, 'history-offline');

  await page.context().setOffline(false);
  await expect(findButton(page, /^Version 5 /)).toBeVisible();
  await captureScreen(page, '09-history');

  await pressButton(page, /^Version 5 /);
  await captureScreen(page, '10-revision-diff');

  await pressButton(page, 'Back');
  await pressButton(page, /^Version 1 /);
  await captureScreen(page, 'revision-first');
});

test('conflict', async ({ openApp }) => {
  const { alice, bruno, recipe } = await createFamily();
  const page = await openApp(alice);
  await openRecipe(page, 'Ricotta Cake');
  await pressButton(page, 'Edit recipe');
  await fillField(page, 'Ingredient 1 quantity', '250');
  await pressButton(page, 'Save');
  await fillField(page, 'Reason for the change', 'Everyone fights over the creamy middle.');
  await captureScreen(page, '08-save-reason');

  const ingredients = recipe.content.ingredients.map((line, index) =>
    index === 0 ? { ...line, quantity: 150 } : line,
  );
  await saveRevision(bruno, recipe, { ingredients }, 'A little lighter for January.');
  await pressButton(page, 'Save without a note');
  await expect(findButton(page, 'Keep mine')).toBeVisible();
  await captureScreen(page, '11-conflict');

  await pressButton(page, 'Close');
  await captureScreen(page, 'conflict-postponed');

  await pressButton(page, /^Latest change/);
  await expect(findButton(page, /^Version 2 /)).toBeVisible();
  await captureScreen(page, 'history-pending');
});

test('orphaned edit', async ({ openApp }) => {
  const { alice, bruno, recipe } = await createFamily();
  await createRecipe(bruno);
  const page = await openApp(bruno);
  await openRecipe(page, 'Ricotta Cake');
  await page.context().setOffline(true);
  await editFamilyRecipe(page, { 'Ingredient 1 quantity': '250' });
  await pressButton(page, 'Back');
  await callApi(alice, 'DELETE', `/recipes/${recipe.id}`);
  await page.context().setOffline(false);
  await expect(findText(page, 'Save to My recipes')).toBeVisible();
  await captureScreen(page, 'edit-orphaned');
});
