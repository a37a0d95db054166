import { fillField, findButton, findText, openRecipe, pressButton } from './support/actions';
import { createFamilyCookbook, createRecipe, createUser } from './support/api';
import { chooseSource, findField, waitForSavedRecipe } from './support/capture';
import { expect, test } from './support/test';

const DRAG_HOLD_MS = 600;

test('a recipe typed offline reaches the server with every field', async ({ openApp }) => {
  const user = await createUser('Anna');
  const page = await openApp(user);
  await expect(findText(page, 'Add your first recipe')).toBeVisible();
  await page.context().setOffline(true);
  await chooseSource(page, 'Manual');
  await fillField(page, 'Title', 'Garlic Bread');
  await fillField(page, 'Recipe from', 'Rosa');
  await fillField(page, 'Servings', '6');
  await fillField(page, 'Prep minutes', '5');
  await fillField(page, 'Cook minutes', '12');
  await pressButton(page, 'Add tag');
  await pressButton(page, 'Quick');
  await fillField(page, 'Ingredient 1 quantity', '1');
  await pressButton(page, '½');
  await pressButton(page, 'Next field');
  await pressButton(page, 'lb');
  await page.keyboard.insertText('bread');
  await pressButton(page, 'Add section');
  await fillField(page, 'Section 1 name', 'Topping');
  await pressButton(page, 'Add ingredient');
  await fillField(page, 'Ingredient 2 quantity', '2-3');
  await fillField(page, 'Ingredient 2 unit', 'Cloves');
  await fillField(page, 'Ingredient 2 name', 'garlic');
  await fillField(page, 'Ingredient 2 note', 'crushed');
  await fillField(page, 'Step 1 text', 'Bake for 12 minutes.');
  await pressButton(page, 'Step 1 timer, none');
  await pressButton(page, 'Use 12 min');
  await fillField(page, 'Notes', 'Serve hot.');
  await pressButton(page, 'Save');
  await expect(findButton(page, 'Edit recipe')).toBeVisible();
  await page.context().setOffline(false);

  expect((await waitForSavedRecipe(user)).content).toMatchObject({
    title: 'Garlic Bread',
    original_author: 'Rosa',
    base_servings: 6,
    prep_min: 5,
    cook_min: 12,
    tags: ['Quick'],
    notes: 'Serve hot.',
    ingredients: [
      { quantity: 1.5, unit: 'lb', name: 'bread', section: null },
      { quantity: 2, quantity_max: 3, unit: 'clove', name: 'garlic', note: 'crushed', section: 'Topping' },
    ],
    steps: [{ text: 'Bake for 12 minutes.', timer_seconds: 720 }],
  });
});

test('dragging a handle reorders the ingredients', async ({ openApp }) => {
  const user = await createUser('Anna');
  const { content } = await createRecipe(user, { ingredients: [{ name: 'flour' }, { name: 'milk' }] });
  const page = await openApp(user);
  await openRecipe(page, content.title);
  await pressButton(page, 'Edit recipe');
  await findButton(page, 'Ingredient 1 options').hover();
  const { x, y, width, height } = (await findButton(page, 'Ingredient 2 options').boundingBox())!;
  await page.mouse.down();
  await page.waitForTimeout(DRAG_HOLD_MS);
  await page.mouse.move(x + width / 2, y + height, { steps: 10 });
  await page.waitForTimeout(DRAG_HOLD_MS);
  await page.mouse.up();

  await expect(findField(page, 'Ingredient 1 name')).toHaveValue('milk');
  await pressButton(page, 'Save');
  expect((await waitForSavedRecipe(user, 2)).content.ingredients).toEqual([...content.ingredients].reverse());
});

test('changing the cookbook moves the edited recipe', async ({ openApp }) => {
  const user = await createUser('Anna');
  const cookbook = await createFamilyCookbook(user);
  const { content } = await createRecipe(user);
  const page = await openApp(user);
  await openRecipe(page, content.title);
  await pressButton(page, 'Edit recipe');
  await fillField(page, 'Title', 'Sunday Pancakes');
  await pressButton(page, 'Cookbook, My recipes');
  await page.getByRole('radio', { name: cookbook.name }).click();
  await pressButton(page, 'Save');

  expect(await waitForSavedRecipe(user, 3)).toMatchObject({
    cookbook_id: cookbook.id,
    content: { title: 'Sunday Pancakes' },
  });
});

test('typed input is dropped only after a confirmation', async ({ openApp }) => {
  const page = await openApp(await createUser('Anna'));
  await chooseSource(page, 'Manual');
  await fillField(page, 'Title', 'Focaccia');
  await pressButton(page, 'Close');
  await pressButton(page, 'Keep editing');
  await expect(findField(page, 'Title')).toHaveValue('Focaccia');

  await pressButton(page, 'Close');
  await pressButton(page, 'Discard changes');
  await chooseSource(page, 'Manual');
  await expect(findField(page, 'Title')).toHaveValue('');
});
