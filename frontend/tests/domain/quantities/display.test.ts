import { formatIngredient, formatIngredientLine } from '@/domain/quantities/display';
import { buildIngredient } from '../../support/factories';

type AmountCase = [quantity: number, unit: string | null, scaleFactor: number, expected: string];

function testAmounts(rule: string, cases: AmountCase[]) {
  test.each(cases)(`${rule}: %d %s times %d is "%s"`, (quantity, unit, scaleFactor, expected) => {
    expect(formatIngredient(buildIngredient({ quantity, unit }), scaleFactor).amount).toBe(expected);
  });
}

testAmounts('rounds to a mixed number', [
  [1, 'cup', 6 / 4, '1 ½ cups'],
  [1, 'cup', 1 / 4, '¼ cup'],
  [1 / 3, 'cup', 3, '1 cup'],
  [0.333, 'cup', 3, '1 cup'],
  [1, 'Cups', 7 / 5, '1 ⅓ cups'],
]);

testAmounts('displays the base amount as written', [
  [113, 'g', 1, '113 g'],
  [1.5, 'kg', 1, '1.5 kg'],
  [3, 'tsp', 1, '3 tsp'],
  [0.375, 'cup', 1, '⅜ cup'],
  [14.1, 'oz', 1, '14.1 oz'],
]);

testAmounts('converts upward', [
  [1, 'tsp', 3, '1 tbsp'],
  [0.99, 'tsp', 3, '1 tbsp'],
  [4, 'tbsp', 4, '1 cup'],
  [2, 'tsp', 48, '2 cups'],
  [12, 'oz', 2, '1 ½ lb'],
]);

testAmounts('converts downward when the fraction is more than 12 percent off', [
  [1 / 2, 'cup', 1 / 8, '1 tbsp'],
  [3 / 4, 'cup', 1 / 4, '3 tbsp'],
  [1, 'tbsp', 1 / 6, '½ tsp'],
  [1 / 2, 'lb', 1 / 8, '1 oz'],
  [1 / 4, 'oz', 1 / 4, '2 g'],
]);

testAmounts('rounds metric amounts', [
  [113, 'g', 2, '225 g'],
  [4, 'g', 1 / 2, '2 g'],
  [5, 'ml', 1 / 3, '1.5 ml'],
  [750, 'ml', 1.5, '1.125 l'],
  [1, 'kg', 1 / 3, '335 g'],
]);

testAmounts('handles very small amounts', [
  [1 / 4, 'tsp', 1 / 4, 'a pinch'],
  [1 / 4, 'tsp', 1 / 2, '⅛ tsp'],
  [1, 'g', 1 / 5, 'a pinch'],
  [1, 'pinch', 1 / 2, 'a pinch'],
  [1, null, 1 / 99, '⅛'],
  [1, 'clove', 1 / 99, '⅛ clove'],
]);

test.each([
  [2, 3, 'clove', 2, '4–6 cloves'],
  [1, 2, 'tsp', 2, '2–4 tsp'],
  [1 / 4, 1, 'tsp', 1 / 4, 'up to ¼ tsp'],
  [100, 102, 'g', 1 / 2, '50 g'],
])('scales both ends of a range in one unit: %d to %d %s times %d is "%s"', (quantity, max, unit, factor, expected) => {
  expect(formatIngredient(buildIngredient({ quantity, quantity_max: max, unit }), factor).amount).toBe(expected);
});

describe.each([
  ['pear', 'pears'],
  ['Tomato', 'Tomatoes'],
  ['bay leaf', 'bay leaves'],
  ['red chili', 'red chilies'],
  ['jalapeño', 'jalapeños'],
  ['ear of corn', 'ears of corn'],
  ['boneless, skinless chicken breast', 'boneless, skinless chicken breasts'],
  ['egg (large)', 'eggs (large)'],
  ['sea bass', 'sea bass'],
])('the counted food "%s"', (singular, plural) => {
  test(`doubles to "${plural}"`, () => {
    expect(formatIngredientLine(buildIngredient({ quantity: 1, unit: null, name: singular }), 2)).toBe(`2 ${plural}`);
  });

  test('is singular again when halved', () => {
    expect(formatIngredientLine(buildIngredient({ quantity: 2, unit: null, name: plural }), 0.5)).toBe(`1 ${singular}`);
  });
});

test('keeps the name of a measured food', () => {
  expect(formatIngredientLine(buildIngredient({ quantity: 500, unit: 'g', name: 'plums' }), 2)).toBe('1 kg plums');
});

test('does not scale an ingredient without a quantity', () => {
  const salt = buildIngredient({ quantity: null, unit: null, name: 'salt', note: 'to taste' });
  expect(formatIngredientLine(salt, 3)).toBe('salt, to taste');
});

test('does not scale a package size', () => {
  const tomatoes = buildIngredient({ quantity: 1, unit: 'can', name: 'tomatoes', note: '14 oz' });
  expect(formatIngredientLine(tomatoes, 2)).toBe('2 cans tomatoes, 14 oz');
});
