import { assert, property, shuffledSubarray } from 'fast-check';
import type { RecipeContent } from '@/api/generated';
import { mergeContent } from '@/domain/lineage/merge';
import { editIngredient, egg, lasagna, nutmeg, ricotta, salt, sugar } from './lasagna';

const basil = { ...nutmeg, id: 'basil', name: 'basil' };
const moreSugar = { ...sugar, quantity: 2 };

function mergeEdits(mine: Partial<RecipeContent>, theirs: Partial<RecipeContent>) {
  return mergeContent({ base: lasagna, mine: { ...lasagna, ...mine }, theirs: { ...lasagna, ...theirs } });
}

test('changes to different fields are both kept', () => {
  expect(mergeEdits({ title: 'Mine' }, { base_servings: 8 })).toEqual({ ...lasagna, title: 'Mine', base_servings: 8 });
});

test('mine wins on a field that both changed', () => {
  expect(mergeEdits({ title: 'Mine' }, { title: 'Theirs' }).title).toBe('Mine');
});

test('mine wins on the whole of a line that both changed, so an amount never gets the wrong unit', () => {
  const mine = editIngredient(ricotta, { quantity: 250 });
  expect(mergeEdits(mine, editIngredient(ricotta, { quantity: 1, unit: 'cup' }))).toEqual(mine);
});

test('tags merge as a set', () => {
  expect(mergeEdits({ tags: ['pasta'] }, { tags: ['dinner', 'sunday'] }).tags).toEqual(['sunday', 'pasta']);
});

test.each([
  {
    name: 'both additions keep their positions',
    mine: [ricotta, nutmeg, egg, sugar, salt],
    theirs: [ricotta, egg, sugar, salt, basil],
    expected: [ricotta, nutmeg, egg, sugar, salt, basil],
  },
  { name: 'both removals apply', mine: [egg, sugar, salt], theirs: [ricotta, egg, sugar], expected: [egg, sugar] },
  {
    name: 'my edit revives a line that they removed',
    mine: [ricotta, egg, moreSugar, salt],
    theirs: [ricotta, egg, salt],
    expected: [ricotta, egg, moreSugar, salt],
  },
  {
    name: 'my removal wins over their edit',
    mine: [ricotta, egg, salt],
    theirs: [ricotta, egg, moreSugar, salt],
    expected: [ricotta, egg, salt],
  },
  {
    name: 'my order carries their edit',
    mine: [salt, sugar, egg, ricotta],
    theirs: [ricotta, egg, moreSugar, salt],
    expected: [salt, moreSugar, egg, ricotta],
  },
  {
    name: 'their order carries my edit',
    mine: [ricotta, egg, moreSugar, salt],
    theirs: [salt, sugar, egg, ricotta],
    expected: [salt, moreSugar, egg, ricotta],
  },
])('$name', ({ mine, theirs, expected }) => {
  expect(mergeEdits({ ingredients: mine }, { ingredients: theirs }).ingredients).toEqual(expected);
});

test('an edit merges to itself when the other side is unchanged or the same', () => {
  const ingredientLists = shuffledSubarray([ricotta, egg, moreSugar, salt, nutmeg, basil]);
  const isIdentity = property(ingredientLists, (ingredients) => {
    const edit = { ...lasagna, ingredients };
    expect([mergeEdits(edit, {}), mergeEdits({}, edit), mergeEdits(edit, edit)]).toEqual([edit, edit, edit]);
  });
  assert(isIdentity, { seed: 1 });
});
