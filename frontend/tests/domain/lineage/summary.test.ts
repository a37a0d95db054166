import type { Change, LineChange, RecipeContent } from '@/api/generated';
import { describeLineChange } from '@/domain/lineage/formerValue';
import { appendSuggestion, combineReasons } from '@/domain/lineage/reasons';
import { summarizeChange, summarizeEdit } from '@/domain/lineage/summary';
import {
  bakeStep,
  editIngredient,
  editSimmerStep,
  egg,
  formatSegments,
  lasagna,
  nutmeg,
  ricotta,
  salt,
  simmerStep,
  sugar,
} from './lasagna';

describe('summarizeEdit', () => {
  test.each<[string, Partial<RecipeContent>]>([
    ['Ricotta [-200 g] → [+250 g]', editIngredient(ricotta, { quantity: 250 })],
    ['Eggs [-1] → [+2]', editIngredient(egg, { quantity: 2, name: 'eggs' })],
    ['[-sugar] → [+honey]', editIngredient(sugar, { name: 'honey' })],
    ['Ricotta [+drained]', editIngredient(ricotta, { note: 'drained' })],
    ['Added [+⅛ tsp nutmeg]', { ingredients: [...lasagna.ingredients, nutmeg] }],
    ['Removed [-1 tsp sugar]', { ingredients: [ricotta, egg, salt] }],
    ['Step 1 timer [-30 min] → [+45 min]', editSimmerStep({ timer_seconds: 2700 })],
    ['Step 1: [-sauce] → [+ragù]', editSimmerStep({ text: 'Simmer the ragù for 30 minutes.' })],
    ['Reworded step 1', editSimmerStep({ text: 'Leave everything on the lowest heat until it is thick' })],
    ['Removed step 2', { steps: [simmerStep] }],
    ['Servings [-4] → [+6]', { base_servings: 6 }],
    ['Notes changed', { notes: 'It freezes well, and it is better on the second day.' }],
    ['Reordered the steps', { steps: [bakeStep, simmerStep] }],
    ['2 ingredients and 1 step', { ingredients: [ricotta, egg, nutmeg, salt], steps: [simmerStep] }],
    ['Title, servings and 1 step', { title: 'Lasagne', base_servings: 8, steps: [simmerStep] }],
  ])('gives "%s"', (expected, changes) => {
    expect(formatSegments(summarizeEdit(lasagna, { ...lasagna, ...changes }))).toBe(expected);
  });
});

describe('summarizeChange', () => {
  const creation: Change = {
    kind: 'created',
    author_id: 'anna',
    reason: null,
    created_at: '2026-11-08T14:15:00Z',
    restored_from_revision: null,
    previous_content: null,
  };

  test.each<[string, Partial<Change>]>([
    ["From Rosa's card", {}],
    ['Restored version 2', { kind: 'restored', restored_from_revision: 2, previous_content: lasagna }],
    ['Moved to this cookbook', { kind: 'moved' }],
  ])('gives "%s"', (expected, change) => {
    const recipe = { content: { ...lasagna, original_author: 'Rosa' }, source_kind: 'card' } as const;
    expect(formatSegments(summarizeChange({ ...creation, ...change }, recipe))).toBe(expected);
  });
});

describe('describeLineChange', () => {
  const addition: LineChange = {
    line_id: ricotta.id,
    editor_id: 'anna',
    revision_number: 2,
    previous_ingredient: null,
    previous_step: null,
  };
  const ricottaChange = { ...addition, previous_ingredient: ricotta };
  const stepChange = { ...addition, line_id: simmerStep.id, previous_step: simmerStep };

  test.each<[string, LineChange, RecipeContent]>([
    ['added', addition, lasagna],
    ['was 200 g', ricottaChange, editIngredient(ricotta, { quantity: 250 })],
    ['was ricotta', ricottaChange, editIngredient(ricotta, { name: 'cottage cheese' })],
    ['note added', ricottaChange, editIngredient(ricotta, { note: 'drained' })],
    ['was 30 min', stepChange, editSimmerStep({ timer_seconds: 2700 })],
    ['was “sauce”', stepChange, editSimmerStep({ text: 'Simmer the ragù for 30 minutes.' })],
    ['reworded', stepChange, editSimmerStep({ text: 'Cook it until thick' })],
  ])('gives "%s"', (expected, change, content) => {
    expect(describeLineChange(change, content, 1)).toBe(expected);
  });

  test('scales a former amount', () => {
    expect(describeLineChange(ricottaChange, editIngredient(ricotta, { quantity: 250 }), 1.5)).toBe('was 300 g');
  });
});

describe('reasons', () => {
  test('combining drops empty and repeated reasons', () => {
    expect(combineReasons(['Less dry', null, 'Typo', 'Less dry'])).toBe('Less dry · Typo');
  });

  test('a combined reason is cut to 200 characters without splitting one', () => {
    expect(combineReasons(['🍅'.repeat(150), '🧄'.repeat(150)])).toBe(`${'🍅'.repeat(150)} · ${'🧄'.repeat(46)}…`);
  });

  test.each([
    ['', 'Easier'],
    ['One pan', 'One pan. Easier'],
    ['One pan! ', 'One pan! Easier'],
    ['Easier', 'Easier'],
  ])('suggesting "Easier" after %j gives %j', (typedReason, expected) => {
    expect(appendSuggestion(typedReason, 'Easier')).toBe(expected);
  });
});
