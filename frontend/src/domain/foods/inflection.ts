import pluralize from 'pluralize';
import inflections from './data/inflections.json';

Object.entries(inflections.irregularPlurals).forEach(([singular, plural]) =>
  pluralize.addIrregularRule(singular, plural),
);
inflections.uncountables.forEach((word) => pluralize.addUncountableRule(word));

/** A word that ends a noun phrase: it precedes punctuation, a preposition or the end of the name. */
const PHRASE_FINAL_WORD = /[a-zà-ÿ]+(?=\s*(?:[,(]|$)|\s+(?:of|for|with|in|from|at|to|per)\s)/gi;
const MODIFIER = /(?:[^e]ed|less|^beaten|^large|^medium|^small|^ripe|^fresh|^firm|^whole|^thin|^thick|^in)$/i;

export function singularizeWord(word: string): string {
  return /s$/i.test(word) ? pluralize.singular(word) : word;
}

/** Inflects the head noun of a counted food: "bay leaf" gives "bay leaves", and "ear of corn" "ears of corn". */
export function inflectFoodName(name: string, count: number): string {
  const headNoun = [...name.matchAll(PHRASE_FINAL_WORD)].find(([word]) => !MODIFIER.test(word));
  if (!headNoun) return name;
  const [word] = headNoun;
  const inflected = count > 1 ? pluralize.plural(word) : singularizeWord(word);
  return name.slice(0, headNoun.index) + (inflected || word) + name.slice(headNoun.index + word.length);
}
