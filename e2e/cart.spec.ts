import { findText, openTab, pressButton } from './support/actions';
import { createRecipe, createUser } from './support/api';
import { addRecipeToCart, findCartLine } from './support/cart';
import { expect, test } from './support/test';

const TWO_EGGS = { quantity: 2, name: 'eggs' };

test('acceptance check 5: two recipes that each need 2 eggs show as 4 eggs with both sources', async ({ openApp }) => {
  const user = await createUser('Nina');
  await createRecipe(user, { title: 'Omelette', ingredients: [TWO_EGGS] });
  await createRecipe(user, { title: 'Pancakes', ingredients: [TWO_EGGS] });
  const page = await openApp(user);

  await addRecipeToCart(page, 'Omelette');
  await addRecipeToCart(page, 'Pancakes');
  await openTab(page, 'Cart');

  await expect(findText(page, '4 eggs')).toBeVisible();
  await expect(findCartLine(page, '4 eggs')).toContainText('Omelette, Pancakes');
});

test('an item checked offline reaches a second device after reconnecting', async ({ openApp }) => {
  const user = await createUser('Nina');
  await createRecipe(user, { title: 'Omelette', ingredients: [TWO_EGGS, { quantity: 1, name: 'leek' }] });
  const phone = await openApp(user);
  const tablet = await openApp(user);
  await addRecipeToCart(phone, 'Omelette');
  await openTab(phone, 'Cart');
  await openTab(tablet, 'Cart');
  await expect(findCartLine(tablet, '2 eggs')).toBeVisible();

  await phone.context().setOffline(true);
  await findCartLine(phone, '2 eggs').click();
  await expect(findCartLine(phone, '2 eggs')).toBeChecked();
  await findCartLine(tablet, '1 leek').click();
  await pressButton(tablet, 'Clear checked');
  await expect(findCartLine(tablet, '2 eggs')).not.toBeChecked();
  await phone.context().setOffline(false);

  await expect(findCartLine(tablet, '2 eggs')).toBeChecked();
  await expect(findCartLine(phone, '1 leek')).toBeHidden();
});
