import type { CartItem } from '@/api/generated';
import { buildManualItem } from '@/domain/cart/items';
import { formatLine, formatLineSources, mergeCart, mergeLines } from '@/domain/cart/merge';
import { formatShoppingList } from '@/domain/cart/shoppingList';
import { assignId, buildCartItems } from '../../support/cartFactories';

const parseItems = (...texts: string[]) => buildCartItems(...texts.map(buildManualItem));
const formatLines = (items: CartItem[]) => mergeLines(items).map(formatLine);
const checkFirstItem = (items: CartItem[]) => items.map((item, index) => ({ ...item, checked: index === 0 }));

test.each([
  ['1 tomato', '3 Tomatoes', '4 tomatoes'],
  ['2 large eggs', '1 egg', '3 eggs'],
  ['2 large eggs', '1 large egg', '3 large eggs'],
  ['1 finely chopped onion', '1 onion, diced', '2 onions'],
  ['1 jalapeño', '2 jalapenos', '3 jalapeños'],
  ['2 scallions', '1 green onion', '3 scallions'],
  ['2 garlic cloves', '3 cloves garlic', '5 cloves garlic'],
  ['1 tsp cumin', '2 tsp cumin', '1 tbsp cumin'],
  ['1 cup milk', '4 tbsp milk', '1 ¼ cups milk'],
  ['500 ml milk', '1 cup milk', '735 ml milk'],
  ['600 g flour', '600 g flour', '1.2 kg flour'],
  ['8 oz butter', '1 lb butter', '1 ½ lb butter'],
  ['salt to taste', 'Salt, to taste', 'salt'],
  ['1 豆腐', '2 豆腐', '3 豆腐'],
])('merges "%s" and "%s" into "%s" with two sources', (first, second, expected) => {
  const lines = mergeLines(parseItems(first, second));
  expect(lines.map((line) => [formatLine(line), formatLineSources(line)])).toEqual([[expected, 'Recipe 1, Recipe 2']]);
});

test.each([
  ['1 cup sugar', '1 cup brown sugar'],
  ['1 tsp ginger', '1 tsp ground ginger'],
  ['1 tsp basil', '1 tsp dried basil'],
  ['500 g beef', '500 g minced beef'],
  ['400 g tomatoes', '400 g crushed tomatoes'],
  ['1 can tomatoes', '1 can diced tomatoes'],
  ['1 豆腐', '1 大根'],
])('keeps "%s" and "%s" separate', (first, second) => {
  expect(formatLines(parseItems(first, second))).toEqual([first, second]);
});

test('sums quantities as numbers after a JSON round trip', () => {
  const items = JSON.parse(JSON.stringify(parseItems('3 cloves garlic', '5 cloves garlic')));
  expect(formatLines(items)).toEqual(['8 cloves garlic']);
});

test('lists incompatible units as two lines of one food', () => {
  const [produce] = mergeCart(parseItems('2 leeks', '400 g leeks'));
  expect(produce?.foods.map((lines) => lines.map(formatLine))).toEqual([['2 leeks', '400 g leeks']]);
});

test('merges cans only when their sizes match', () => {
  const can = { quantity: 1, unit: 'can', name: 'tomatoes' };
  const items = buildCartItems(
    { ...can, note: '14 oz' },
    { ...can, note: '14-ounce, drained' },
    { ...can, note: '28 oz' },
  );
  expect(formatLines(items)).toEqual(['2 cans (14 oz) tomatoes', '1 can (28 oz) tomatoes']);
});

test('uses the upper bound of a range', () => {
  expect(formatLines(buildCartItems({ quantity: 2, quantity_max: 3, name: 'limes' }))).toEqual(['3 limes']);
});

test('displays a single amount as written', () => {
  expect(formatLines(parseItems('113 g butter'))).toEqual(['113 g butter']);
});

test('rounds the total and not its parts', () => {
  expect(formatLines(parseItems('12 g yeast', '12 g yeast', '12 g yeast'))).toEqual(['35 g yeast']);
});

test('does not merge an unchecked item into a checked one', () => {
  expect(formatLines(checkFirstItem(parseItems('2 eggs', '3 eggs')))).toEqual(['2 eggs', '3 eggs']);
});

test('keeps manual items that differ only in a "for" phrase separate', () => {
  const names = ['card for Anna', 'card for Marco'];
  expect(formatLines(names.map(buildManualItem).map(assignId))).toEqual(names);
});

test('ignores an emoji beside a name when merging', () => {
  expect(mergeLines(parseItems('2 eggs', '1 Egg 🥚'))).toHaveLength(1);
});

test('keeps names that are different emoji apart', () => {
  expect(mergeLines(parseItems('1 bag 🍌', '1 bag 🍎'))).toHaveLength(2);
});

test('names a manual item among the sources', () => {
  const items = [...parseItems('2 eggs'), assignId(buildManualItem('6 eggs'))];
  expect(mergeLines(items).map(formatLineSources)).toEqual(['Recipe 1, added by you']);
});

test.each([
  ['2 lbs of apples', { quantity: 2, unit: 'lb', name: 'apples' }],
  ['500g rice', { quantity: 500, unit: 'g', name: 'rice' }],
  ['3 x lemons', { quantity: 3, unit: null, name: 'lemons' }],
  ['Milk X2', { quantity: 2, unit: null, name: 'Milk' }],
  ['2% milk', { quantity: null, unit: null, name: '2% milk' }],
  ['00 flour', { quantity: null, unit: null, name: '00 flour' }],
  ['dish soap', { quantity: null, unit: null, name: 'dish soap' }],
])('parses the manual item "%s"', (text, expected) => {
  expect(buildManualItem(text)).toMatchObject(expected);
});

test('formats the unchecked items as text by aisle', () => {
  const items = checkFirstItem(parseItems('1 lemon', '2 eggs', '3 pears', '1 apple'));
  expect(formatShoppingList(items)).toBe('Shopping list\n\nProduce\n- 1 apple\n- 3 pears\n\nDairy & eggs\n- 2 eggs');
});
