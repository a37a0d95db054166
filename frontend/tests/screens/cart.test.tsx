import { fireEventAsync, screen } from '@testing-library/react-native';
import { Share } from 'react-native';
import type { CartItem } from '@/api/generated';
import { buildCartItems, buildRecipeItems } from '../support/cartFactories';
import { buildIngredient, buildRecipe } from '../support/factories';
import { apiMock, openScreen, pressButton, renderApp, SYNC_PATH } from '../support/renderApp';

const fourEggs = buildCartItems({ quantity: 2, name: 'eggs' }, { quantity: 2, name: 'eggs' });
const flatbread = buildRecipe({
  title: 'Flatbread',
  base_servings: 2,
  ingredients: ['flour', 'yogurt', 'warm water'].map((name) => buildIngredient({ name })),
});

async function renderCart(items: CartItem[]) {
  // Every change times out and stays queued, so these tests also show that the cart works without the server.
  apiMock.onPost('/cart/changes').timeout();
  await renderApp({ page: { cart_items: items, recipes: [flatbread] } });
  await openScreen('Tabs', { screen: 'Cart' });
}

async function openAddToCartSheet(items: CartItem[]) {
  await renderCart(items);
  await openScreen('RecipeDetail', { recipeId: flatbread.id });
  await pressButton('Add to cart');
}

async function pressCheckbox(name: RegExp) {
  await fireEventAsync.press(screen.getByRole('checkbox', { name }));
}

function listLineLabels(): string[] {
  return screen.getAllByRole('checkbox').map((line) => line.props.accessibilityLabel);
}

test('a recipe is added at the chosen servings, without tap water and unchecked ingredients', async () => {
  await openAddToCartSheet([]);
  await pressButton('More servings');
  await pressCheckbox(/yogurt/);
  await pressButton('Add 1 item');
  await pressButton('View cart');
  expect(listLineLabels()).toEqual(['1 ½ cups flour, Flatbread']);
});

test.each([
  ['Replace', '1 cup flour, Flatbread'],
  ['Add again', '3 cups flour, Flatbread'],
])('"%s" for a recipe that is in the cart gives "%s"', async (buttonName, expected) => {
  await openAddToCartSheet(buildRecipeItems(flatbread, 2));
  await pressButton(buttonName);
  await pressButton('View cart');
  expect(listLineLabels()).toContain(expected);
});

test('removing a recipe after checking and unchecking leaves the share of the other recipe', async () => {
  await renderCart(fourEggs);
  await pressCheckbox(/4 eggs/);
  await pressCheckbox(/4 eggs/);
  await pressButton('Remove Recipe 1 from the cart');
  expect(listLineLabels()).toEqual(['2 eggs, Recipe 2']);
});

test('"Clear checked" removes the checked lines until it is undone', async () => {
  await renderCart(buildCartItems({ name: 'leek' }, { name: 'lemon' }));
  await pressCheckbox(/leek/);
  await pressButton('Clear checked');
  expect(listLineLabels()).toEqual(['1 lemon, Recipe 2']);
  await pressButton('Undo');
  expect(screen.getByRole('checkbox', { name: '1 leek, Recipe 1' })).toBeChecked();
});

test('an edited amount keeps its sources', async () => {
  await renderCart(fourEggs);
  await pressButton('Edit 4 eggs');
  await fireEventAsync.changeText(screen.getByLabelText('Amount'), '6');
  await pressButton('Save');
  expect(listLineLabels()).toEqual(['6 eggs, Recipe 1, Recipe 2']);
});

test('a chosen aisle applies when the food is added again', async () => {
  await renderCart(fourEggs);
  await pressButton('Edit 4 eggs');
  for (const name of ['Bakery', 'Save', 'Cart options', 'Empty the cart', 'Type an item']) await pressButton(name);
  await fireEventAsync.changeText(screen.getByLabelText('Item'), '12 eggs');
  await pressButton('Add');
  expect(screen.getByText('Added 12 eggs to Bakery')).toBeOnTheScreen();
});

test('the list is shared as text', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await renderCart(fourEggs);
  await pressButton('Cart options');
  await pressButton('Share list');
  expect(share).toHaveBeenCalledWith({ message: 'Shopping list\n\nDairy & eggs\n- 4 eggs' });
});

test('a failed first sync is shown as an error and not as an empty cart', async () => {
  apiMock.onGet(SYNC_PATH).reply(500);
  await renderApp();
  await openScreen('Tabs', { screen: 'Cart' });
  expect(screen.getByText("Couldn't load your cart")).toBeOnTheScreen();
});
