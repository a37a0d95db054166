import type { Ingredient, RecipeContent } from '@/api/generated';
import { getProductWords, removeUsageSuffix, splitWords } from '@/domain/foods/names';
import referenceWords from './referenceWords.json';

/** Final words that a step leaves out: "Parmesan cheese" is "the Parmesan", and "chicken thighs" "the chicken". */
const OMITTED_NOUNS = new Set(referenceWords.omittedNouns);
/** Words that do not name a food by themselves, such as the "baking" of "baking powder". */
const NON_FOOD_WORDS = new Set(referenceWords.nonFoodWords);
const SECTION_PREFIX = /^(?:for|to make)\s+(?:the\s+)?/i;

interface Mention {
  ingredient: Ingredient;
  startIndex: number;
  /** Exclusive. */
  endIndex: number;
  /** Higher for more words, and for the whole name among equally long mentions. */
  score: number;
}

function findPhraseIndexes(words: string[], phrase: string[]): number[] {
  if (phrase.length === 0) return [];
  return [...words.keys()].filter((index) => phrase.every((word, offset) => words[index + offset] === word));
}

/** Returns the phrases by which a step can refer to name, starting with the whole name. */
function listReferences(name: string): string[][] {
  const words = getProductWords(removeUsageSuffix(name).replace(/\(.*?\)/g, ''));
  const stems = OMITTED_NOUNS.has(words.at(-1) ?? '') ? [words, words.slice(0, -1)] : [words];
  if (words.includes('or')) stems.push(words.slice(0, words.indexOf('or')));
  return stems
    .flatMap((stem) => stem.map((_, index) => stem.slice(index)))
    .filter((phrase) => !NON_FOOD_WORDS.has(phrase.join(' ')));
}

function findMentions(stepWords: string[], ingredient: Ingredient, references: string[][]): Mention[] {
  return references.flatMap((phrase, phraseIndex) =>
    findPhraseIndexes(stepWords, phrase).map((startIndex) => ({
      ingredient,
      startIndex,
      endIndex: startIndex + phrase.length,
      score: 2 * phrase.length + (phraseIndex === 0 ? 1 : 0),
    })),
  );
}

function findCompetitors(mention: Mention, mentions: Mention[]): Mention[] {
  return mentions.filter(
    ({ ingredient, startIndex, endIndex }) =>
      ingredient !== mention.ingredient && startIndex < mention.endIndex && mention.startIndex < endIndex,
  );
}

/** "Brown sugar" does not also mention "sugar". A tie goes to a section from which the step uses something else. */
function resolveMentions(mentions: Mention[]): Set<Ingredient> {
  const best = mentions.filter((mention) =>
    findCompetitors(mention, mentions).every(({ score }) => score <= mention.score),
  );
  const unambiguous = best.filter((mention) => findCompetitors(mention, best).length === 0);
  const sections = new Set(unambiguous.map(({ ingredient }) => ingredient.section));
  const isInUsedSection = ({ ingredient }: Mention) => sections.has(ingredient.section);
  const resolved = best.filter(
    (mention) => isInUsedSection(mention) || !findCompetitors(mention, best).some(isInUsedSection),
  );
  resolved.sort((left, right) => left.startIndex - right.startIndex);
  return new Set(resolved.map(({ ingredient }) => ingredient));
}

/**
 * Returns, for each step, the ingredients that it names, in text order. An ingredient that no step names belongs to
 * the first step that names its section, as in "mix the filling".
 */
export function listStepIngredients({
  ingredients,
  steps,
}: Pick<RecipeContent, 'ingredients' | 'steps'>): Ingredient[][] {
  const wordsByStep = steps.map(({ text }) => splitWords(text));
  const candidates = ingredients.map((ingredient) => ({ ingredient, references: listReferences(ingredient.name) }));
  const namedByStep = wordsByStep.map((words) =>
    resolveMentions(candidates.flatMap(({ ingredient, references }) => findMentions(words, ingredient, references))),
  );
  for (const ingredient of ingredients) {
    if (!ingredient.section || namedByStep.some((named) => named.has(ingredient))) continue;
    const sectionWords = splitWords(ingredient.section.replace(SECTION_PREFIX, ''));
    const stepIndex = wordsByStep.findIndex((words) => findPhraseIndexes(words, sectionWords).length > 0);
    namedByStep[stepIndex]?.add(ingredient);
  }
  return namedByStep.map((named) => [...named]);
}
