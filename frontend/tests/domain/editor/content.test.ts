import { buildRecipeContent } from '@/domain/editor/content';
import { moveItem } from '@/domain/editor/edits';
import { buildIngredient, buildRecipe, buildStep } from '../../support/factories';
import { buildValues, editLine } from './formFixtures';

const crustAndFilling = buildRecipe({
  ingredients: [
    buildIngredient({ name: 'flour', section: 'Crust' }),
    buildIngredient({ name: 'butter', section: 'Crust' }),
    buildIngredient({ name: 'apples', section: 'Filling' }),
  ],
});

test('returns the stored content when nothing was typed', () => {
  const recipe = buildRecipe({
    title: 'Tarte  Tatin',
    prep_min: 0,
    tags: ['Baking'],
    notes: 'First line\nSecond line',
    ingredients: [
      buildIngredient({ quantity: 0.333, section: 'Crust' }),
      buildIngredient({ quantity: 113.398, unit: 'g', note: 'cold' }),
      buildIngredient({ quantity: 2, quantity_max: 3, unit: 'Tablespoons' }),
      buildIngredient({ quantity: 0.0001 }),
      buildIngredient({ quantity: null, unit: null }),
    ],
    steps: [buildStep({ timer_seconds: 95 })],
  });
  expect(buildRecipeContent(buildValues(recipe))).toEqual(recipe.content);
});

test('keeps the id and exact quantity of a renamed ingredient', () => {
  const ingredient = buildIngredient({ quantity: 0.333 });
  const values = editLine(buildValues(buildRecipe({ ingredients: [ingredient] })), 0, { name: 'rye flour' });
  expect(buildRecipeContent(values).ingredients).toEqual([{ ...ingredient, name: 'rye flour' }]);
});

test.each([
  ['1 1/2', 1.5, null],
  ['1½', 1.5, null],
  ['1.5', 1.5, null],
  ['1,5', 1.5, null],
  ['2-3', 2, 3],
  ['', null, null],
])('parses the typed quantity %j', (text, quantity, quantityMax) => {
  const { ingredients } = buildRecipeContent(editLine(buildValues(), 0, { quantity: text }));
  expect(ingredients[0]).toMatchObject({ quantity, quantity_max: quantityMax });
});

test('normalizes a typed unit', () => {
  expect(buildRecipeContent(editLine(buildValues(), 0, { unit: ' Tablespoons' })).ingredients[0]?.unit).toBe('tbsp');
});

test('joins the lines of a pasted title', () => {
  expect(buildRecipeContent({ ...buildValues(), title: ' Apple \r\nPie\n' }).title).toBe('Apple Pie');
});

test.each([
  ['2 cups sugar', { quantity: 2, unit: 'cup', name: 'sugar' }],
  [' 2-3 cloves of garlic ', { quantity: 2, quantity_max: 3, unit: 'clove', name: 'garlic' }],
  ['1½ lemons', { quantity: 1.5, unit: null, name: 'lemons' }],
  ['2% milk', { quantity: null, unit: null, name: '2% milk' }],
])('reads the whole line %j from the name of a new row', (name, expected) => {
  const values = editLine(buildValues(buildRecipe({ ingredients: [] })), 0, { name });
  expect(buildRecipeContent(values).ingredients).toMatchObject([expected]);
});

test('drops blank lines', () => {
  const values = buildValues(buildRecipe({ ingredients: [], steps: [] }));
  expect(buildRecipeContent(editLine(values, 0, { name: '  ' }))).toMatchObject({ ingredients: [], steps: [] });
});

test('applies a renamed section to the lines below it', () => {
  const { ingredients } = buildRecipeContent(editLine(buildValues(crustAndFilling), 0, { name: 'Pastry' }));
  expect(ingredients.map(({ section }) => section)).toEqual(['Pastry', 'Pastry', 'Filling']);
});

test('assigns a line to the section that it is moved under', () => {
  const values = buildValues(crustAndFilling);
  const { ingredients } = buildRecipeContent({ ...values, ingredientIds: moveItem(values.ingredientIds, 2, 1) });
  expect(ingredients[1]).toMatchObject({ name: 'butter', section: 'Filling' });
});
