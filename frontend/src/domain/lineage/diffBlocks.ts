import type { Ingredient, RecipeContent, Step } from '@/api/generated';
import { formatIngredient, formatIngredientLine } from '@/domain/quantities/display';
import { diffContent, formatTimer, type FieldDiff } from './contentDiff';
import type { LineDiff } from './lineDiff';
import { diffWords, joinSegments, type TextSegment } from './wordDiff';

export interface DiffRow {
  kind: 'added' | 'removed' | 'moved' | 'context';
  segments: TextSegment[];
}

/** One labelled group of rows: a field, a section of the ingredients, a step or its timer. */
export interface DiffBlock {
  subject: 'field' | 'ingredients' | 'step';
  label: string;
  caption?: string;
  rows: DiffRow[];
}

const COUNTED_STATUSES = ['changed', 'added', 'removed', 'moved'] as const;

function buildWholeRow(kind: 'added' | 'removed', text: string): DiffRow {
  return { kind, segments: [kind === 'added' ? { text, change: 'added' } : { text }] };
}

function buildTextRows(previousText: string, text: string): DiffRow[] {
  if (previousText === text) return [];
  if (!previousText) return [buildWholeRow('added', text)];
  if (!text) return [buildWholeRow('removed', previousText)];
  const { previous, current } = diffWords(previousText, text);
  return [
    { kind: 'removed', segments: previous },
    { kind: 'added', segments: current },
  ];
}

function buildFieldBlock({ label, previous, current }: FieldDiff): DiffBlock {
  return { subject: 'field', label, rows: buildTextRows(previous, current) };
}

/** Splits an ingredient into the parts that are compared separately: "300 g" and "mozzarella, shredded". */
function splitIngredient(ingredient: Ingredient): { amount: string; description: string } {
  const { amount, name } = formatIngredient(ingredient);
  return { amount, description: ingredient.note ? `${name}, ${ingredient.note}` : name };
}

/** The amount is marked as a whole, since "350" means nothing without its unit. */
function buildChangedIngredientRows(previousIngredient: Ingredient, ingredient: Ingredient): DiffRow[] {
  const previous = splitIngredient(previousIngredient);
  const current = splitIngredient(ingredient);
  const descriptions = diffWords(previous.description, current.description);

  function buildRow(kind: 'added' | 'removed', amount: string, description: TextSegment[]): DiffRow {
    const amountSegment = previous.amount === current.amount ? { text: amount } : { text: amount, change: kind };
    return { kind, segments: amount ? [amountSegment, { text: ' ' }, ...description] : description };
  }

  const removedRow = buildRow('removed', previous.amount, descriptions.previous);
  const addedRow = buildRow('added', current.amount, descriptions.current);
  const hasSameText = joinSegments(removedRow.segments) === joinSegments(addedRow.segments);
  if (!hasSameText || previousIngredient.section === ingredient.section) return [removedRow, addedRow];
  const origin = previousIngredient.section ? ` (was under ${previousIngredient.section})` : '';
  return [{ kind: 'moved', segments: [{ text: formatIngredientLine(ingredient) + origin }] }];
}

function buildIngredientRows(diff: LineDiff<Ingredient>): DiffRow[] {
  switch (diff.status) {
    case 'added':
    case 'removed':
      return [buildWholeRow(diff.status, formatIngredientLine(diff.line))];
    case 'changed':
      return buildChangedIngredientRows(diff.previous, diff.line);
    case 'moved':
      return [{ kind: 'moved', segments: [{ text: formatIngredientLine(diff.line) }] }];
    case 'unchanged':
      return [{ kind: 'context', segments: [{ text: formatIngredientLine(diff.line) }] }];
  }
}

function buildSectionBlock(section: string | null, diffs: LineDiff<Ingredient>[], contextSize: number): DiffBlock {
  const visibleDiffs = diffs.filter((_, index) =>
    diffs.slice(Math.max(0, index - contextSize), index + contextSize + 1).some(({ status }) => status !== 'unchanged'),
  );
  const counts = COUNTED_STATUSES.map((status) => ({
    status,
    count: diffs.filter((diff) => diff.status === status).length,
  })).filter(({ count }) => count > 0);
  return {
    subject: 'ingredients',
    label: section ? `Ingredients · ${section}` : 'Ingredients',
    caption: counts.map(({ count, status }) => `${count} ${status}`).join(', '),
    rows: visibleDiffs.flatMap(buildIngredientRows),
  };
}

function buildIngredientBlocks(diffs: LineDiff<Ingredient>[], contextSize: number): DiffBlock[] {
  const sections = [...new Set(diffs.map(({ line }) => line.section))];
  return sections.map((section) => {
    const sectionDiffs = diffs.filter(({ line }) => line.section === section);
    return buildSectionBlock(section, sectionDiffs, contextSize);
  });
}

function buildStepTextBlock(diff: LineDiff<Step>): Pick<DiffBlock, 'caption' | 'rows'> {
  const { text } = diff.line;
  switch (diff.status) {
    case 'added':
      return { caption: 'Added', rows: [{ kind: 'added', segments: [{ text }] }] };
    case 'removed':
      return { caption: 'Removed', rows: [buildWholeRow('removed', text)] };
    case 'moved':
      return { caption: `Was step ${diff.previousIndex + 1}`, rows: [{ kind: 'moved', segments: [{ text }] }] };
    case 'changed':
    case 'unchanged':
      return { caption: 'Changed', rows: buildTextRows(diff.previous.text, text) };
  }
}

function buildTimerRows(diff: LineDiff<Step>): DiffRow[] {
  const timer = formatTimer(diff.line);
  if ('previous' in diff) return buildTextRows(formatTimer(diff.previous), timer);
  return timer ? [buildWholeRow(diff.status, timer)] : [];
}

function buildStepBlocks(diff: LineDiff<Step>): DiffBlock[] {
  const label = `Step ${diff.index + 1}`;
  return [
    { subject: 'step', label, ...buildStepTextBlock(diff) },
    { subject: 'step', label: `${label} timer`, rows: buildTimerRows(diff) },
  ];
}

/** Lays out the differences for display. contextSize unchanged ingredients are kept on each side of a change. */
export function buildDiffBlocks(previousContent: RecipeContent, content: RecipeContent, contextSize = 0): DiffBlock[] {
  const { fields, ingredients, steps } = diffContent(previousContent, content);
  return [
    ...fields.map(buildFieldBlock),
    ...buildIngredientBlocks(ingredients, contextSize),
    ...steps.flatMap(buildStepBlocks),
  ].filter((block) => block.rows.length > 0);
}
