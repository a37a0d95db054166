import type { Ingredient, LineChange, RecipeContent, Step } from '@/api/generated';
import { formatIngredient } from '@/domain/quantities/display';
import { formatTimer, isRenamed } from './contentDiff';
import { diffWords, extractChangedSpan } from './wordDiff';

const MAX_FORMER_WORDS_LENGTH = 14;

function describeIngredientChange(previous: Ingredient, current: Ingredient, scaleFactor: number): string {
  const former = formatIngredient(previous, scaleFactor);
  const hasNewAmount = formatIngredient(previous).amount !== formatIngredient(current).amount;
  if (isRenamed(previous, current))
    return hasNewAmount && former.amount ? `was ${former.amount} ${former.name}` : `was ${former.name}`;
  if (hasNewAmount) return former.amount ? `was ${former.amount}` : 'amount added';
  if (previous.note !== current.note) return previous.note ? `was ${previous.note}` : 'note added';
  return previous.section === current.section ? 'edited' : 'moved';
}

function describeStepChange(previous: Step, current: Step): string {
  if (previous.timer_seconds !== current.timer_seconds) {
    return previous.timer_seconds === null ? 'timer added' : `was ${formatTimer(previous)}`;
  }
  const formerWords = extractChangedSpan(diffWords(previous.text, current.text).previous);
  const isQuotable = /\w/.test(formerWords) && formerWords.length <= MAX_FORMER_WORDS_LENGTH;
  return isQuotable ? `was “${formerWords}”` : 'reworded';
}

/** Returns the short text of a change mark, such as "was 200 g" or "added". A former amount is scaled. */
export function describeLineChange(change: LineChange, content: RecipeContent, scaleFactor: number): string {
  const ingredient = content.ingredients.find(({ id }) => id === change.line_id);
  if (ingredient && change.previous_ingredient) {
    return describeIngredientChange(change.previous_ingredient, ingredient, scaleFactor);
  }
  const step = content.steps.find(({ id }) => id === change.line_id);
  return step && change.previous_step ? describeStepChange(change.previous_step, step) : 'added';
}
