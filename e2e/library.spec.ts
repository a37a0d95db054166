import { fillField, findButton, findRecipeCard, findText, openRecipe, pressButton } from './support/actions';
import { createEmailAddress, createRecipe, createUser } from './support/api';
import { readSignInCode } from './support/inbox';
import { expect, test } from './support/test';

test('acceptance check 1: a new account sees the empty Library', async ({ openApp }) => {
  const email = createEmailAddress('Nina');
  const page = await openApp();

  await fillField(page, 'Your e-mail address', email);
  await pressButton(page, 'E-mail me a code');
  await fillField(page, '6-digit code', await readSignInCode(email));
  await fillField(page, 'Your name', 'Nina');
  await pressButton(page, 'Continue');

  await expect(findText(page, 'Add your first recipe')).toBeVisible();
});

test('acceptance check 4: 1 cup for 4 scales to 1 ½ cups for 6 and ¼ cup for 1', async ({ openApp }) => {
  const user = await createUser('Nina');
  await createRecipe(user, { title: 'Crêpes', base_servings: 4, ingredients: [{ quantity: 1, unit: 'cup' }] });
  const page = await openApp(user);
  await openRecipe(page, 'Crêpes');

  for (let servings = 4; servings < 6; servings++) await pressButton(page, 'More servings');
  await expect(findText(page, '1 ½ cups')).toBeVisible();

  for (let servings = 6; servings > 1; servings--) await pressButton(page, 'Fewer servings');
  await expect(findText(page, /^¼\scup$/)).toBeVisible();
});

test('search narrows the Library to the recipes with an ingredient', async ({ openApp }) => {
  const user = await createUser('Nina');
  await createRecipe(user, { title: 'Risotto', ingredients: [{ name: 'saffron' }] });
  await createRecipe(user, { title: 'Scones' });
  const page = await openApp(user);

  await fillField(page, 'Search recipes and cookbooks', 'Saffron');

  await expect(findRecipeCard(page, 'Risotto')).toBeVisible();
  await expect(findRecipeCard(page, 'Scones')).toBeHidden();
});

test('a double tap opens a sheet and leaves it open', async ({ openApp }) => {
  const page = await openApp(await createUser('Nina'));

  await findButton(page, 'New recipe').dblclick();
  await pressButton(page, 'Link');

  await expect(findText(page, 'Add from a link')).toBeVisible();
});
