import { zRecipeSave } from '@/api/generated/zod.gen';

export const MAX_REASON_LENGTH = zRecipeSave.shape.reason.unwrap().unwrap().maxLength ?? Infinity;

/** Joins the distinct reasons of several edits into the reason of one revision. */
export function combineReasons(reasons: (string | null)[]): string | null {
  const characters = Array.from([...new Set(reasons.filter(Boolean))].join(' · '));
  if (characters.length <= MAX_REASON_LENGTH) return characters.join('') || null;
  return `${characters.slice(0, MAX_REASON_LENGTH - 1).join('')}…`;
}

/** Adds a suggested reason as a sentence of its own, keeping what was typed. */
export function appendSuggestion(reason: string, suggestion: string): string {
  const typedReason = reason.trim();
  if (typedReason.includes(suggestion)) return reason;
  if (typedReason === '') return suggestion;
  return `${typedReason}${/[.!?]$/.test(typedReason) ? '' : '.'} ${suggestion}`;
}
