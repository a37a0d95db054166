import { getProductWords, splitWords } from '@/domain/foods/names';
import aisleVocabulary from './aisleVocabulary.json';

/** In display order. A cart item stores one of these as its category. */
export const AISLES = ['produce', 'meat', 'dairy', 'pantry', 'bakery', 'frozen', 'drinks', 'other'] as const;

export type Aisle = (typeof AISLES)[number];

export const AISLE_NAMES: Record<Aisle, string> = {
  produce: 'Produce',
  meat: 'Meat & fish',
  dairy: 'Dairy & eggs',
  pantry: 'Pantry',
  bakery: 'Bakery',
  frozen: 'Frozen',
  drinks: 'Drinks',
  other: 'Other',
};

const MAX_PHRASE_WORD_COUNT = 3;
const CLAUSE_SEPARATOR = /[,;()]|\s(?:in|with|for|plus|from|like|such as|preferably)\s/i;
const SHELF_STABLE =
  /\b(?:cans?|canned|tinned|jars?|jarred|bottled|dried|pickled|preserved|candied|crystall?i[sz]ed)\b/i;
const PULVERIZED = /\b(?:ground|granulated|powdered|dry|rubbed)\b/i;

const AISLES_BY_PHRASE = new Map(
  AISLES.flatMap((aisle) => aisleVocabulary[aisle].map((phrase) => [splitWords(phrase).join(' '), aisle] as const)),
);

/** An English noun phrase ends in its head, so the longest phrase nearest the end wins: "chicken stock" is stock. */
function findPhraseAisle(clause: string): Aisle | undefined {
  const words = getProductWords(clause);
  for (let endIndex = words.length; endIndex > 0; endIndex--) {
    for (let startIndex = Math.max(0, endIndex - MAX_PHRASE_WORD_COUNT); startIndex < endIndex; startIndex++) {
      const aisle = AISLES_BY_PHRASE.get(words.slice(startIndex, endIndex).join(' '));
      if (aisle) return aisle;
    }
  }
  return undefined;
}

/** Moves frozen, canned, dried and ground foods out of the aisle of their fresh form. */
function applyPreservation(aisle: Aisle, description: string): Aisle {
  if (/\bfresh\b/i.test(description)) return aisle;
  if (/\bfrozen\b/i.test(description)) return 'frozen';
  if ((aisle === 'produce' || aisle === 'meat') && SHELF_STABLE.test(description)) return 'pantry';
  return aisle === 'produce' && PULVERIZED.test(description) ? 'pantry' : aisle;
}

/** Returns "other" for a food that is not in the vocabulary. */
export function classifyAisle(name: string, unit: string | null): Aisle {
  if (unit === 'sprig' || unit === 'bunch') return 'produce';
  const aisle = name.split(CLAUSE_SEPARATOR).map(findPhraseAisle).find(Boolean) ?? 'other';
  return applyPreservation(aisle, `${unit ?? ''} ${name}`);
}

export function parseAisle(category: string): Aisle {
  return AISLES.find((aisle) => aisle === category) ?? 'other';
}
