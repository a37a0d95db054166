import { buildRecipeContent } from '@/domain/editor/content';
import { getFlaggedLines, hasUnsavedChanges, mergeDraftValues } from '@/domain/editor/formValues';
import { getSavePrompts } from '@/domain/editor/savePrompts';
import { buildIngredient, buildRecipe, defaultCookbook, familyCookbook } from '../../support/factories';
import { buildDraft, buildValues, editLine } from './formFixtures';

const soda = buildIngredient({ quantity: 7, unit: 'tsp', name: 'baking soda' });
const flaggedDraft = buildDraft(
  { ingredients: [soda] },
  { flagged_ingredients: [{ ingredient_id: soda.id, source_region: null }] },
);
const emptyDraft = buildDraft({ title: 'Untitled recipe', ingredients: [], steps: [] }, { is_title_missing: true });

test('starts with an empty title when the draft has only a placeholder', () => {
  expect(buildValues(emptyDraft).title).toBe('');
});

describe('getFlaggedLines', () => {
  test.each([
    ['keeps the flag when only the name changes', { name: 'soda' }, 1],
    ['clears the flag when the quantity changes', { quantity: '1' }, 0],
    ['clears the flag when the unit changes', { unit: 'g' }, 0],
  ])('%s', (_, changes, expectedCount) => {
    expect(getFlaggedLines(editLine(buildValues(flaggedDraft), 0, changes))).toHaveLength(expectedCount);
  });
});

describe('hasUnsavedChanges', () => {
  const values = buildValues(flaggedDraft);

  test('counts typed text', () => {
    expect(hasUnsavedChanges(editLine(values, 0, { note: 'sifted' }), values)).toBe(true);
  });

  test('ignores a confirmed flag', () => {
    expect(hasUnsavedChanges(editLine(values, 0, { needsReview: false }), values)).toBe(false);
  });

  test('ignores blank lines', () => {
    expect(hasUnsavedChanges(buildValues(emptyDraft), buildValues(emptyDraft))).toBe(false);
  });
});

describe('mergeDraftValues', () => {
  const heardValues = buildValues(flaggedDraft);

  test('fills an empty form with what was heard', () => {
    expect(mergeDraftValues(buildValues(emptyDraft), heardValues)).toMatchObject(heardValues);
  });

  test('keeps a typed title', () => {
    expect(mergeDraftValues({ ...buildValues(emptyDraft), title: 'Scones' }, heardValues).title).toBe('Scones');
  });

  test('appends heard lines after typed lines', () => {
    const merged = mergeDraftValues(editLine(buildValues(emptyDraft), 0, { name: 'salt' }), heardValues);
    expect(buildRecipeContent(merged).ingredients.map(({ name }) => name)).toEqual(['salt', 'baking soda']);
  });

  test('does not restore a removed line', () => {
    expect(mergeDraftValues({ ...heardValues, ingredientIds: [] }, heardValues).ingredientIds).toEqual([]);
  });
});

describe('getSavePrompts', () => {
  const base = buildRecipe({}, { original_media: flaggedDraft.original_media });
  const values = buildValues(base);
  const editedValues = { ...values, title: 'Crêpes' };
  const valuesWithoutOriginal = { ...values, removedMediaKeys: ['card.jpg'] };

  test.each([
    ['asks for a reason for a family edit', editedValues, familyCookbook, familyCookbook, ['reason']],
    ['asks nothing for an unchanged family recipe', values, familyCookbook, familyCookbook, []],
    ['asks nothing for a personal edit', editedValues, defaultCookbook, defaultCookbook, []],
    ['asks before a move shares the original', values, defaultCookbook, familyCookbook, ['shareOriginal']],
    ['asks nothing for a move without the original', valuesWithoutOriginal, defaultCookbook, familyCookbook, []],
  ])('%s', (_, formValues, currentCookbook, targetCookbook, expected) => {
    expect(getSavePrompts(formValues, { base, currentCookbook, targetCookbook })).toEqual(expected);
  });

  test('asks about the unchecked amounts of a draft', () => {
    const context = { base: flaggedDraft, currentCookbook: undefined, targetCookbook: familyCookbook };
    expect(getSavePrompts(buildValues(flaggedDraft), context)).toEqual(['flaggedLines']);
  });
});
