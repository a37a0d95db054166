import type { RecipeContent } from '@/api/generated';
import { buildDiffBlocks, type DiffBlock } from '@/domain/lineage/diffBlocks';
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

function formatRows(blocks: DiffBlock[]) {
  return blocks.flatMap(({ rows }) => rows.map((row) => `${row.kind}: ${formatSegments(row.segments)}`));
}

function diffAgainstLasagna(changes: Partial<RecipeContent>, contextSize = 0) {
  return buildDiffBlocks(lasagna, { ...lasagna, ...changes }, contextSize);
}

test('equal versions have no blocks', () => {
  expect(diffAgainstLasagna({}, 1)).toEqual([]);
});

test('a changed amount is marked together with its unit', () => {
  const blocks = diffAgainstLasagna(editIngredient(ricotta, { quantity: 250 }));
  expect(formatRows(blocks)).toEqual(['removed: [-200 g] ricotta', 'added: [+250 g] ricotta']);
});

test('a changed step is marked word by word', () => {
  const blocks = diffAgainstLasagna(editSimmerStep({ text: 'Simmer the ragù for 45 minutes.' }));
  expect(formatRows(blocks)).toEqual([
    'removed: Simmer the [-sauce] for [-30] minutes.',
    'added: Simmer the [+ragù] for [+45] minutes.',
  ]);
});

test('a long text that was rewritten is shown whole, without word marks', () => {
  const [previousNotes, notes] = ['old '.repeat(1000), 'new '.repeat(1000)];
  const blocks = buildDiffBlocks({ ...lasagna, notes: previousNotes }, { ...lasagna, notes });
  expect(formatRows(blocks)).toEqual([`removed: ${previousNotes}`, `added: ${notes}`]);
});

test('a changed timer has a block of its own', () => {
  const blocks = diffAgainstLasagna(editSimmerStep({ timer_seconds: 2700 }));
  expect(blocks.map(({ label }) => label)).toEqual(['Step 1 timer']);
});

test('moving one ingredient marks that ingredient alone', () => {
  const blocks = diffAgainstLasagna({ ingredients: [egg, sugar, salt, ricotta] });
  expect(formatRows(blocks)).toEqual(['moved: 200 g ricotta']);
});

test('a moved step names its former position', () => {
  const restStep = { ...bakeStep, id: 'rest', text: 'Let it rest.' };
  const previousContent = { ...lasagna, steps: [restStep, simmerStep, bakeStep] };
  const blocks = buildDiffBlocks(previousContent, { ...lasagna, steps: [simmerStep, bakeStep, restStep] });
  expect(blocks).toMatchObject([{ label: 'Step 3', caption: 'Was step 1', rows: [{ kind: 'moved' }] }]);
});

test('inserting a step does not mark the steps after it', () => {
  const blocks = diffAgainstLasagna({ steps: [{ ...bakeStep, id: 'new', text: 'Preheat.' }, simmerStep, bakeStep] });
  expect(formatRows(blocks)).toEqual(['added: Preheat.']);
});

test('a line that was deleted and typed again is unchanged', () => {
  expect(diffAgainstLasagna(editIngredient(egg, { id: 'retyped' }))).toEqual([]);
});

test('an ingredient that only changed section reads as moved', () => {
  const blocks = buildDiffBlocks(editIngredient(salt, { section: 'Sauce' }), editIngredient(salt, { section: 'Top' }));
  expect(formatRows(blocks)).toEqual(['moved: salt (was under Sauce)']);
});

test('context keeps the unchanged neighbors of a change', () => {
  const blocks = diffAgainstLasagna({ ingredients: [ricotta, egg, nutmeg, salt] }, 1);
  expect(formatRows(blocks)).toEqual([
    'context: 1 egg',
    'removed: 1 tsp sugar',
    'added: [+⅛ tsp nutmeg]',
    'context: salt',
  ]);
});

test('the caption of an ingredient block counts its changes', () => {
  const [block] = diffAgainstLasagna({ ingredients: [ricotta, egg, nutmeg, salt] });
  expect(block?.caption).toBe('1 added, 1 removed');
});

test.each<[Partial<RecipeContent>, string]>([
  [{ title: 'Monday Lasagna' }, 'Title'],
  [{ original_author: 'Rosa' }, 'Original author'],
  [{ base_servings: 6 }, 'Servings'],
  [{ prep_min: 0 }, 'Prep time'],
  [{ cook_min: 100 }, 'Cook time'],
  [{ tags: [] }, 'Tags'],
  [{ notes: 'Freezes well.' }, 'Notes'],
])('%j appears under %s', (changes, expectedLabel) => {
  expect(diffAgainstLasagna(changes).map(({ label }) => label)).toEqual([expectedLabel]);
});
