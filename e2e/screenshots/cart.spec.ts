import { fillField, findText, openTab, pressButton, pressButtons } from '../support/actions';
import { createUser, signInSampleUser } from '../support/api';
import { findCartLine, searchAndOpenRecipe } from '../support/cart';
import { captureScreen } from '../support/screenshots';
import { expect, test } from '../support/test';

test('cart', async ({ openApp }) => {
  const page = await openApp(await signInSampleUser('anna'));
  // The changes stay in this device's outbox, so the sample cart is not modified.
  await page.route('**/cart/changes', (route) => route.abort());
  await openTab(page, 'Cart');
  await expect(findCartLine(page, 'ricotta')).toBeVisible();
  await captureScreen(page, '13-cart');

  await pressButtons(page, 'Open Sunday Lasagna', 'Add to cart');
  await captureScreen(page, 'add-to-cart-again');
  await pressButtons(page, 'Close', 'Back');
  await openTab(page, 'Library');
  await searchAndOpenRecipe(page, 'Fudge Brownies');
  await pressButton(page, 'Add to cart');
  await findCartLine(page, 'salt').click();
  await captureScreen(page, 'add-to-cart');
  await pressButtons(page, /^Add \d+ items$/, 'View cart', 'Add an item');

  await fillField(page, 'Item', '400 g onions');
  await pressButton(page, 'Add');
  await captureScreen(page, 'cart-add-item');
  await pressButtons(page, 'Close', /^Edit .* garlic$/);
  await fillField(page, 'Amount', '1,500');
  await pressButton(page, 'Save');
  await captureScreen(page, 'cart-edit-item');
  await pressButtons(page, 'Close', 'Discard changes', 'Cart options');
  await captureScreen(page, 'cart-menu');
  await pressButton(page, 'Close');

  await page.context().setOffline(true);
  await pressButton(page, 'Clear checked');
  await captureScreen(page, 'cart-offline');
  await page.mouse.move(200, 400);
  await page.mouse.wheel(0, 1100);
  await captureScreen(page, 'cart-scrolled');
});

test('cart without items', async ({ openApp }) => {
  const page = await openApp(await createUser('Nina'));
  await openTab(page, 'Cart');
  await expect(findText(page, 'Your cart is empty')).toBeVisible();
  await captureScreen(page, 'cart-empty');
});
