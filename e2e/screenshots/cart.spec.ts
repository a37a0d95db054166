import type { Route } from '@playwright/test';
import type { SyncPage } from '../../frontend/src/api/generated';
import { fillField, findButton, findText, openTab, pressButton } from '../support/actions';
import { callApi, createUser, signInSampleUser } from '../support/api';
import { addRecipeToCart, findCartLine, searchAndOpenRecipe } from '../support/cart';
import { API_URL } from '../support/environment';
import { captureScreen } from '../support/screenshots';
import { expect, test } from '../support/test';

test.afterEach(async () => {
  const anna = await signInSampleUser('anna');
  const { cart_items: items } = await callApi<SyncPage>(anna, 'GET', '/sync');
  await callApi(anna, 'POST', '/cart/changes', { created: [], updated: [], deleted_ids: items.map(({ id }) => id) });
});

test('cart', async ({ openApp }) => {
  const page = await openApp(await signInSampleUser('anna'));
  await searchAndOpenRecipe(page, 'Sunday Lasagna');
  await pressButton(page, 'Add to cart');
  await findCartLine(page, 'oregano').click();
  await captureScreen(page, 'add-to-cart');
  await pressButton(page, /^Add \d+ items$/);
  await expect(findButton(page, 'View cart')).toBeVisible();
  await expect(findButton(page, 'View cart')).toBeHidden();
  await pressButton(page, 'Add to cart');
  await captureScreen(page, 'add-to-cart-again');
  await pressButton(page, 'Close');
  await pressButton(page, 'Back');
  await addRecipeToCart(page, 'Blueberry Muffins');
  await addRecipeToCart(page, 'Tomato Soup');

  await pressButton(page, 'View cart');
  await pressButton(page, 'Add an item');
  for (const text of ['1 bag coffee beans', '400 g onions']) {
    await fillField(page, 'Item', text);
    await pressButton(page, 'Add');
  }
  await captureScreen(page, 'cart-add-item');
  await pressButton(page, 'Close');
  await findCartLine(page, 'blueberries').click();
  await captureScreen(page, '13-cart');

  await pressButton(page, /^Edit .* garlic$/);
  await fillField(page, 'Amount', '1,500');
  await pressButton(page, 'Save');
  await captureScreen(page, 'cart-edit-item');
  await pressButton(page, 'Close');
  await pressButton(page, 'Discard');
  await pressButton(page, 'Cart options');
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

test('cart before the first sync', async ({ openApp }) => {
  const page = await openApp(await createUser('Nina'));
  await expect(findText(page, 'Add your first recipe')).toBeVisible();
  await page.addInitScript(() => {
    for (const key of Object.keys(localStorage).filter((name) => name !== 'session')) localStorage.removeItem(key);
  });
  const syncRoute = new Promise<Route>((resolve) => void page.route(`${API_URL}/sync*`, resolve));
  await page.reload();
  await openTab(page, 'Cart');
  await captureScreen(page, 'cart-loading');
  await (await syncRoute).abort();
  await expect(findButton(page, 'Try again')).toBeVisible();
  await captureScreen(page, 'cart-error');
});
