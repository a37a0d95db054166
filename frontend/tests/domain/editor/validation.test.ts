import { appendQuantityKey } from '@/domain/editor/edits';
import type { RecipeFormValues } from '@/domain/editor/formValues';
import { formatTimerFields, stepTimerSchema } from '@/domain/editor/stepTimer';
import { addTags, checkTags, suggestTags } from '@/domain/editor/tags';
import { recipeFormSchema } from '@/domain/editor/validation';
import { buildRecipe, buildStep } from '../../support/factories';
import { buildValues, editLine } from './formFixtures';

function listInvalidFields(values: RecipeFormValues) {
  return recipeFormSchema.safeParse(values).error?.issues.map(({ path }) => path.at(-1)) ?? [];
}

describe('recipeFormSchema', () => {
  test.each([
    ['a blank title', { title: '  ' }],
    ['a title of 121 characters', { title: 'a'.repeat(121) }],
    ['0 servings', { servings: '0' }],
    ['100 servings', { servings: '100' }],
    ['empty servings', { servings: '' }],
    ['a fractional prep time', { prepMinutes: '1.5' }],
    ['a negative cook time', { cookMinutes: '-5' }],
  ])('refuses %s', (_, changes) => {
    expect(listInvalidFields({ ...buildValues(), ...changes })).toEqual(Object.keys(changes));
  });

  test('counts an emoji as one character', () => {
    expect(listInvalidFields({ ...buildValues(), title: '🥧'.repeat(120) })).toEqual([]);
  });

  test.each([{ quantity: 'some' }, { quantity: '0' }, { name: '' }])('refuses the ingredient field %j', (changes) => {
    expect(listInvalidFields(editLine(buildValues(), 0, changes))).toEqual(Object.keys(changes));
  });

  test('ignores an invalid line that was removed', () => {
    expect(listInvalidFields({ ...editLine(buildValues(), 0, { quantity: 'some' }), ingredientIds: [] })).toEqual([]);
  });

  test('refuses a timer without a step', () => {
    const recipe = buildRecipe({ steps: [buildStep({ text: '', timer_seconds: 60 })] });
    expect(listInvalidFields(buildValues(recipe))).toEqual(['text']);
  });
});

describe('stepTimerSchema', () => {
  test.each([1, 95, 3600, 604_800])('restores %i seconds from their fields', (timerSeconds) => {
    expect(stepTimerSchema.parse(formatTimerFields(timerSeconds))).toEqual({ timerSeconds });
  });

  test('reads empty fields as no timer', () => {
    expect(stepTimerSchema.parse(formatTimerFields(0))).toEqual({ timerSeconds: null });
  });

  test.each(['169', '1.5', 'one'])('refuses %j hours', (hours) => {
    expect(stepTimerSchema.safeParse({ hours, minutes: '', seconds: '' }).success).toBe(false);
  });
});

describe('tags', () => {
  test('splits typed text at commas', () => {
    expect(addTags([], ' Quick ,, make  ahead', [])).toEqual(['Quick', 'make ahead']);
  });

  test('reuses the spelling of a known tag', () => {
    expect(addTags([], 'ENTREE', ['Entrée'])).toEqual(['Entrée']);
  });

  test('ignores a duplicate', () => {
    expect(addTags(['Baking'], 'baking', [])).toEqual(['Baking']);
  });

  test('refuses more than 20 tags', () => {
    expect(checkTags(Array.from({ length: 21 }, (_, index) => `Tag ${index}`))).toBe('A recipe holds up to 20 tags.');
  });

  test('suggests the matching tags that the recipe lacks', () => {
    expect(suggestTags(['dinner'], 'er', ['Easter'])).toEqual(['Easter', 'Dessert']);
  });
});

test.each([
  ['', '½', '½'],
  ['1', '½', '1 ½'],
  ['1 ¼', '½', '1 ½'],
  ['1 1/4', '½', '1 ½'],
  ['1.25', '½', '1 ½'],
  ['¼-', '½', '¼-½'],
  ['2', '-', '2-'],
])('appendQuantityKey(%j, %j) returns %j', (text, key, expected) => {
  expect(appendQuantityKey(text, key)).toBe(expected);
});
