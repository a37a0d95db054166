import { foldText } from '@/domain/formatting';
import names from './data/names.json';
import { singularizeWord } from './inflection';

/** Cuts, sizes and other words that do not change which product is bought. */
const DESCRIPTORS = new Set(names.descriptors);
/** Word pairs in which a descriptor does name another product, such as "crushed tomato". */
const PRODUCT_PHRASES = new Set(names.productPhrases);
const SYNONYMS = new Map(Object.entries(names.synonyms));
const USAGE_SUFFIX = /[\s,(]+(?:(?:or )?to (?:taste|serve)|as needed|at room temperature|optional|plus|for)\b.*$/i;
const EMOJI = /[\u2600-\u27bf\u{1f300}-\u{1faff}]|\ufe0f|\u200d/gu;

const foodKeysByName = new Map<string, string>();

/** Splits text into singular words without case, accents or emoji. */
export function splitWords(text: string): string[] {
  return foldText(text)
    .replace(/['’]/g, '')
    .replace(EMOJI, ' ')
    .split(/[\s,.;:!?()[\]"“”*&/®™–—-]+/)
    .map(singularizeWord)
    .filter(Boolean);
}

/** Reduces "salt, to taste" to "salt" and "oil for frying" to "oil". */
export function removeUsageSuffix(name: string): string {
  return name.replace(USAGE_SUFFIX, '') || name;
}

/** Returns the words of name that identify the product: "Finely chopped red onions" gives "red" and "onion". */
export function getProductWords(name: string): string[] {
  return splitWords(name).filter(
    (word, index, words) =>
      !DESCRIPTORS.has(word) ||
      PRODUCT_PHRASES.has(`${word} ${words[index + 1]}`) ||
      PRODUCT_PHRASES.has(`${words[index - 1]} ${word}`),
  );
}

/** Two names have the same key when they name the same product. Cached, since every cart change merges again. */
export function getFoodKey(name: string): string {
  let key = foodKeysByName.get(name);
  if (key === undefined) {
    const phrase = getProductWords(name).join(' ') || foldText(name);
    key = SYNONYMS.get(phrase) ?? phrase;
    foodKeysByName.set(name, key);
  }
  return key;
}

/** Returns the first name without the descriptors that another name lacks: "large eggs" and "egg" give "eggs". */
export function getSharedName(names: string[]): string {
  const firstName = names[0] ?? '';
  if (names.every((name) => name === firstName)) return firstName;
  const isUnshared = (word: string) =>
    DESCRIPTORS.has(word) && names.some((name) => !name.toLowerCase().includes(word));
  const sharedWords = firstName.split(' ').filter((word) => !isUnshared(word.toLowerCase().replace(/[,()]/g, '')));
  return sharedWords.join(' ').replace(/,$/, '') || firstName;
}
