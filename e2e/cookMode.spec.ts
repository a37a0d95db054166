import type { Page } from '@playwright/test';
import { findButton, findText, openRecipe, pressButton } from './support/actions';
import { createRecipe, createUser } from './support/api';
import { expect, test } from './support/test';

async function swipeLeft(page: Page): Promise<void> {
  await page.mouse.move(350, 450);
  await page.mouse.down();
  await page.mouse.move(40, 450, { steps: 10 });
  await page.mouse.up();
}

test('a cook scales a recipe, swipes to a step, keeps its timer over a restart and finishes', async ({ openApp }) => {
  const user = await createUser('Nina');
  await createRecipe(user, {
    title: 'Plain Rice',
    base_servings: 2,
    ingredients: [{ quantity: 1, unit: 'cup', name: 'rice' }],
    steps: [{ text: 'Rinse the rice.' }, { text: 'Simmer for 12 to 15 minutes.' }],
  });
  const page = await openApp(user);
  await openRecipe(page, 'Plain Rice');
  await pressButton(page, 'More servings');
  await pressButton(page, 'Cook');
  await expect(findText(page, '1 ½ cups')).toBeInViewport();

  await swipeLeft(page);
  await expect(findButton(page, 'Finish')).toBeVisible();
  await pressButton(page, 'Start 12 min timer');
  await expect(findText(page, '1 timer running')).toBeVisible();

  await page.reload();
  await pressButton(page, 'Show all timers');
  await pressButton(page, /^Simmer, Plain Rice, 1\d:\d\d left$/);
  await expect(findText(page, 'Step 2 of 2')).toBeInViewport();
  await expect(findText(page, '3 servings')).toBeVisible();

  await pressButton(page, 'Finish');
  await expect(findText(page, 'Ready to serve')).toBeInViewport();
  await pressButton(page, 'Done');
  await expect(page.getByRole('tab', { name: 'Library' })).toBeVisible();
});
