import { fillField, findText, openRecipe, openTab, pressButton, pressButtons } from '../support/actions';
import { createRecipe, createUser, signInSampleUser } from '../support/api';
import { searchAndOpenRecipe } from '../support/cart';
import { captureScreen } from '../support/screenshots';
import { expect, test } from '../support/test';

const LONG_TITLE =
  "Great-Aunt Philomena's Slow-Braised Christmas Eve Short Ribs with Red Wine, Root Vegetables and Horseradish Gremolata";
const LONG_STEP =
  'Pat the short ribs dry and season them well. Brown them in the olive oil in batches, 10 to 12 minutes a batch, and move them to a plate. Soften the onions, carrots and celery in the same pot, scraping up everything that has stuck, then add the garlic and tomato paste. Pour in the wine and reduce it for 5 minutes. Return the ribs with their juices, add the stock and bay leaves, cover, and braise for 2 hours 30 minutes, turning them once, until a fork slides in and out with no effort at all.';
const FOODS = [
  {
    quantity: 2.5,
    unit: 'kg',
    name: 'bone-in English-cut beef short ribs',
    note: 'trimmed of fat, at room temperature',
  },
  { quantity: 3, unit: 'tbsp', name: 'extra-virgin olive oil' },
  { quantity: 2, name: 'large onions', note: 'roughly chopped' },
  { quantity: 10, quantity_max: 12, unit: 'clove', name: 'garlic' },
  { quantity: 2, unit: 'package', name: 'carrots', note: '14 oz' },
  { quantity: 1.5, quantity_max: 2.25, unit: 'cup', name: 'dry red wine' },
  { quantity: 3, name: 'bay leaves' },
  { quantity: null, name: 'salt', note: 'to taste' },
];
const SECTIONS = ['The ribs', 'The marinade', 'The vegetables', 'The sauce', 'To serve'];

test('Cook Mode and timers', async ({ openApp }) => {
  const page = await openApp(await signInSampleUser('anna'));
  await searchAndOpenRecipe(page, 'Fudge Brownies');
  await pressButton(page, 'Cook');
  await pressButton(page, 'Next step');
  await captureScreen(page, 'cook-mode-no-timers');
  await pressButton(page, 'Close');
  await pressButton(page, 'Start 25 min timer: Bake');
  await captureScreen(page, 'recipe-detail-timer');
  await pressButton(page, 'Back');

  await searchAndOpenRecipe(page, 'Sunday Lasagna');
  await pressButton(page, 'Cook');
  await pressButton(page, 'Next step');
  await pressButton(page, 'Start 45 min timer');
  await pressButton(page, 'Next step');
  await page.clock.setSystemTime(Date.now() + 7 * 60_000);
  await captureScreen(page, '12-cook-mode');
  await pressButton(page, 'Ingredients');
  await captureScreen(page, 'cook-mode-ingredients');
  await pressButton(page, 'Close');
  await pressButton(page, 'New timer');
  await fillField(page, 'Seconds', '1');
  await fillField(page, 'Name (optional)', 'Garlic bread');
  await captureScreen(page, 'timer-new');
  await pressButton(page, 'Start timer');
  await expect(findText(page, "Time's up")).toBeVisible();
  await captureScreen(page, 'timer-finished');
  await pressButton(page, 'Dismiss');

  await pressButton(page, 'Close');
  await pressButton(page, 'Cook');
  await pressButton(page, 'Pause Simmer');
  await captureScreen(page, 'cook-mode-resumed');
  await pressButtons(page, 'Next step', 'Next step', 'Next step', 'Finish');
  await captureScreen(page, 'cook-mode-finish');
  await pressButton(page, 'Done');
  await pressButton(page, 'Back');

  await openTab(page, 'Settings');
  await captureScreen(page, 'timer-compact-tray');
  await pressButton(page, 'Show all timers');
  await captureScreen(page, 'timer-list');
  await pressButton(page, 'Close');
  await pressButton(page, 'Timer alerts, On');
  await captureScreen(page, 'timer-alerts');
});

test('Cook Mode with long content and with no steps', async ({ openApp }) => {
  const user = await createUser('Nina');
  const ingredients = SECTIONS.flatMap((section) => FOODS.map((food) => ({ ...food, section })));
  await createRecipe(user, { title: LONG_TITLE, ingredients, steps: Array(30).fill({ text: LONG_STEP }) });
  await createRecipe(user, { title: 'Beef Stew', ingredients: FOODS, steps: [] });
  const page = await openApp(user);
  await openRecipe(page, 'Beef Stew');
  await pressButton(page, 'Cook');
  await captureScreen(page, 'cook-mode-no-steps');
  await pressButton(page, 'Done');
  await pressButton(page, 'Back');

  await openRecipe(page, LONG_TITLE);
  await pressButton(page, 'Cook');
  await captureScreen(page, 'cook-mode-long-step');
  await pressButton(page, 'Start 2 h 30 min timer · Braise');
  await captureScreen(page, 'cook-mode-long-step-scrolled');
  await pressButton(page, 'Ingredients');
  await captureScreen(page, 'cook-mode-40-ingredients');
  await pressButton(page, 'Close');
  await pressButton(page, 'Close');
  await pressButton(page, 'Add to cart');
  await captureScreen(page, 'add-to-cart-40-ingredients');
  await pressButton(page, 'Add 40 items');
  await pressButton(page, 'View cart');
  await captureScreen(page, 'cart-long-content');
});

test("Android's exact alarm prompt", async ({ openApp }) => {
  const page = await openApp(await signInSampleUser('anna'));
  await page.addInitScript(() =>
    localStorage.setItem('timers', JSON.stringify({ version: 1, state: { exactAlarmPrompt: 'open' } })),
  );
  await page.reload();
  await expect(findText(page, 'Let timers ring on time')).toBeVisible();
  await captureScreen(page, 'timer-exact-alarms');
});
