import { zStep } from '@/api/generated/zod.gen';
import { parseQuantityInput } from '@/domain/quantities/input';

export interface Duration {
  /** The lower bound of a range, so that the cook checks early. */
  seconds: number;
  startIndex: number;
  /** Exclusive. */
  endIndex: number;
}

const ONES = ['one', 'two', 'three', 'four', 'five', 'six', 'seven', 'eight', 'nine'];
const TEENS = 'ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen'.split(' ');
const TENS = ['twenty', 'thirty', 'forty', 'fifty', 'sixty', 'seventy', 'eighty', 'ninety'];

const WORD_VALUES = new Map([
  ...[...ONES, ...TEENS].map((word, index) => [word, index + 1] as const),
  ...TENS.map((word, index) => [word, (index + 2) * 10] as const),
]);
const SECONDS_BY_UNIT_INITIAL = new Map(Object.entries({ h: 3600, m: 60, s: 1 }));

const NUMERAL = String.raw`(?:\d+[ -])?\d[/⁄]\d|(?:\d+ ?)?[¼-¾⅓⅔]|\d*\.\d+|\d+(?:,\d)?`;
const NUMBER_WORD = `(?:${TENS.join('|')})[ -](?:${ONES.join('|')})|${[...WORD_VALUES.keys()].join('|')}`;
const NUMBER = String.raw`${NUMERAL}|\b(?:three[ -]quarters|(?:a )?(?:half|quarter)|${NUMBER_WORD}|another|an?)\b`;
const AND_A_HALF = '[ -]and[ -](?:a[ -]half|1/2|½)';
const UPPER_BOUND = String.raw`(?:\s*[-–—]\s*|[\s-](?:to|or)[\s-])(?:${NUMBER})`;
const FILLER = String.raw`\s(?:more|additional|extra|further|full|final|or so|(?:of )?an?)`;
// The singular "second" counts only after a digit, since "a second bowl" is not a duration.
const UNIT = String.raw`hours?|hrs?|h|minutes?|mins?|seconds|secs?|(?<=\d[ -])second`;
const DURATION = new RegExp(
  String.raw`(${NUMBER})(${AND_A_HALF})?(?:${UPPER_BOUND})?(?:${FILLER})?[\s-]*(${UNIT})(?![a-zà-ÿ])(${AND_A_HALF})?`,
  'gi',
);
const SUM_CONNECTOR = /^,?\s*(?:and\s+)?$/i;
const RANGE_CONNECTOR = /^\s*(?:[-–—]|to|or|,?\s*(?:(?:or|and) )?up to)\s*$/i;

function parseNumberText(text: string): number {
  const input = parseQuantityInput(text);
  if (input.isValid) return input.quantity ?? 0;
  if (text.includes('half')) return 0.5;
  if (text.includes('quarter')) return text.startsWith('three') ? 0.75 : 0.25;
  if (['a', 'an', 'another'].includes(text)) return 1;
  return text.split(/[ -]/).reduce((sum, word) => sum + (WORD_VALUES.get(word) ?? 0), 0);
}

function parseMatch(match: RegExpExecArray): Duration & { unitSeconds: number } {
  const [text, numberText = '', leadingHalf, unit = '', trailingHalf] = match;
  const unitSeconds = SECONDS_BY_UNIT_INITIAL.get(unit.charAt(0).toLowerCase()) ?? 0;
  const count = parseNumberText(numberText.toLowerCase()) + (leadingHalf || trailingHalf ? 0.5 : 0);
  const startIndex = match.index;
  return { seconds: Math.round(count * unitSeconds), unitSeconds, startIndex, endIndex: startIndex + text.length };
}

/** Finds "8 minutes", "20 to 25 min", "1 hour 15 minutes", "half an hour" and the like, in text order. */
export function findDurations(stepText: string): Duration[] {
  const durations: Duration[] = [];
  let previousUnitSeconds = 0;
  let isUpperBound = false;
  for (const { unitSeconds, ...part } of [...stepText.matchAll(DURATION)].map(parseMatch)) {
    const previous = durations.at(-1);
    const connector = stepText.slice(previous?.endIndex, part.startIndex);
    if (previous && unitSeconds < previousUnitSeconds && SUM_CONNECTOR.test(connector)) {
      if (!isUpperBound) previous.seconds += part.seconds;
      previous.endIndex = part.endIndex;
    } else if (previous && RANGE_CONNECTOR.test(connector)) {
      isUpperBound = true;
      previous.endIndex = part.endIndex;
    } else {
      isUpperBound = false;
      durations.push(part);
    }
    previousUnitSeconds = unitSeconds;
  }
  return durations.filter(({ seconds }) => zStep.shape.timer_seconds.safeParse(seconds).success);
}
