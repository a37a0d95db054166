import type { Recipe } from '@/api/generated';
import { capitalizeText } from '@/domain/formatting';
import { findDurations } from './durations';
import type { TimerRequest } from './timer';
import timerVerbs from './timerVerbs.json';

/** A verb of heating or waiting names a timer before a verb of handling does: "Simmer, stirring often". */
const VERB_PATTERNS = [timerVerbs.primary, timerVerbs.secondary].map(
  (verbs) => new RegExp(String.raw`\b(?:${verbs.join('|')})\b`, 'g'),
);
/** Text in which a listed verb is an adjective, a noun or a result. */
const NON_VERB_PHRASE = /\buntil\b[^,.;]*|\b(?:a|an|the|golden) (?:gentle |rolling |low )?\w+|\bbrown (?:sugar|rice)/g;

function findLastVerb(text: string): string | undefined {
  const verbText = text.toLowerCase().replace(/é/g, 'e').replace(NON_VERB_PHRASE, '');
  return VERB_PATTERNS.map((pattern) => verbText.match(pattern)?.at(-1)).find(Boolean);
}

/** Prefers a verb before textIndex in the same sentence, then one after it, then one in an earlier sentence. */
function findTimerLabel(stepText: string, textIndex: number): string | undefined {
  const precedingText = stepText.slice(0, textIndex);
  const sentenceStart = precedingText.split(/[.!?;]\s/).at(-1) ?? '';
  const [clauseEnd = ''] = stepText.slice(textIndex).split(/[.!?;]\s|\b(?:then|while|before)\b/);
  const verb = [sentenceStart, clauseEnd, precedingText].map(findLastVerb).find(Boolean);
  return verb && capitalizeText(verb);
}

/** Returns a timer for the step's timer_seconds and for each distinct duration in its text. */
export function getStepTimers({ id, content }: Pick<Recipe, 'id' | 'content'>, stepIndex: number): TimerRequest[] {
  const { text = '', timer_seconds: ownSeconds } = content.steps[stepIndex] ?? {};
  const durations = findDurations(text);
  if (ownSeconds && !durations.some(({ seconds }) => seconds === ownSeconds)) {
    durations.unshift({ seconds: ownSeconds, startIndex: text.length, endIndex: text.length });
  }
  const step = { recipeId: id, recipeTitle: content.title, stepIndex };
  const requests = durations.map(({ seconds, startIndex }) => {
    const label = findTimerLabel(text, startIndex) ?? `Step ${stepIndex + 1}`;
    return [`${label}|${seconds}`, { label, seconds, step }] as const;
  });
  return [...new Map(requests).values()];
}
