import type { Change, Ingredient, Recipe, RecipeContent, SourceKind, Step } from '@/api/generated';
import { capitalizeText, formatCount } from '@/domain/formatting';
import { formatIngredient } from '@/domain/quantities/display';
import { diffContent, formatTimer, isRenamed, type FieldDiff } from './contentDiff';
import type { Line, LineDiff } from './lineDiff';
import { diffWords, extractChangedSpan, type TextSegment } from './wordDiff';

/** A longer value is named rather than quoted, so that a summary fits on one line. */
const MAX_QUOTED_LENGTH = 32;

/** These name the source and not an action, because the first version of a copy is by whoever copied it. */
export const SOURCE_DESCRIPTIONS: Record<SourceKind, string> = {
  link: 'From a link',
  photo: 'From a photo',
  card: 'From a recipe card',
  voice: 'From a voice note',
  video: 'From a video',
  scan: 'From a scan',
  manual: 'Typed in',
};

function joinPhrases(phrases: string[]): string {
  return phrases.length > 1 ? `${phrases.slice(0, -1).join(', ')} and ${phrases.at(-1)}` : phrases.join('');
}

/** Returns "Ricotta 200 g → 250 g", or null if the values are equal or too long to quote. */
function quoteReplacement(subject: string, previous: string, current: string): TextSegment[] | null {
  if (previous === current || Math.max(previous.length, current.length) > MAX_QUOTED_LENGTH) return null;
  const segments: TextSegment[] = [
    { text: subject && `${capitalizeText(subject)} ` },
    { text: previous, change: 'removed' },
    { text: previous && current && ' → ' },
    { text: current, change: 'added' },
  ];
  return segments.filter(({ text }) => text !== '');
}

function summarizeField({ label, previous, current }: FieldDiff): TextSegment[] {
  return quoteReplacement(label, previous, current) ?? [{ text: `${label} changed` }];
}

function summarizeIngredient(diff: LineDiff<Ingredient>): TextSegment[] {
  const { amount, name } = formatIngredient(diff.line);
  if (!('previous' in diff)) {
    return [{ text: `${capitalizeText(diff.status)} ` }, { text: `${amount} ${name}`.trim(), change: diff.status }];
  }
  const { previous, line } = diff;
  const former = formatIngredient(previous);
  const replacement = isRenamed(previous, line)
    ? quoteReplacement('', former.name, name)
    : (quoteReplacement(name, former.amount, amount) ?? quoteReplacement(name, previous.note ?? '', line.note ?? ''));
  return replacement ?? [{ text: `Changed ${name}` }];
}

function summarizeStep(diff: LineDiff<Step>): TextSegment[] {
  const subject = `step ${diff.index + 1}`;
  if (!('previous' in diff)) return [{ text: `${capitalizeText(diff.status)} ${subject}` }];
  const words = diffWords(diff.previous.text, diff.line.text);
  return (
    quoteReplacement(`${subject} timer`, formatTimer(diff.previous), formatTimer(diff.line)) ??
    quoteReplacement(`${subject}:`, extractChangedSpan(words.previous), extractChangedSpan(words.current)) ?? [
      { text: `Reworded ${subject}` },
    ]
  );
}

function isEdited(diff: LineDiff<Line>): boolean {
  return diff.status !== 'unchanged' && diff.status !== 'moved';
}

/** Quotes a single change, or counts several: "2 ingredients and 1 step". */
export function summarizeEdit(previousContent: RecipeContent, content: RecipeContent): TextSegment[] {
  const diff = diffContent(previousContent, content);
  const ingredients = diff.ingredients.filter(isEdited);
  const steps = diff.steps.filter(isEdited);
  const editCount = diff.fields.length + ingredients.length + steps.length;

  if (editCount === 0) {
    const lists = (['ingredients', 'steps'] as const).filter((list) =>
      diff[list].some(({ status }) => status === 'moved'),
    );
    return [{ text: lists.length > 0 ? `Reordered the ${joinPhrases(lists)}` : 'No visible changes' }];
  }
  if (editCount === 1) {
    return [diff.fields.map(summarizeField), ingredients.map(summarizeIngredient), steps.map(summarizeStep)].flat(2);
  }
  const phrases = diff.fields.map(({ label }) => label.toLowerCase());
  if (ingredients.length > 0) phrases.push(formatCount(ingredients.length, 'ingredient'));
  if (steps.length > 0) phrases.push(formatCount(steps.length, 'step'));
  return [{ text: capitalizeText(joinPhrases(phrases)) }];
}

/** Summarizes the revision that change describes and whose snapshot is content. */
export function summarizeChange(
  change: Change,
  { content, source_kind }: Pick<Recipe, 'content' | 'source_kind'>,
): TextSegment[] {
  if (change.kind === 'moved') return [{ text: 'Moved to this cookbook' }];
  if (change.restored_from_revision) return [{ text: `Restored version ${change.restored_from_revision}` }];
  if (change.previous_content) return summarizeEdit(change.previous_content, content);
  const isNamedCard = source_kind === 'card' && content.original_author;
  return [{ text: isNamedCard ? `From ${content.original_author}'s card` : SOURCE_DESCRIPTIONS[source_kind] }];
}
