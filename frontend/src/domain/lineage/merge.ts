import isEqual from 'fast-deep-equal';
import type { RecipeContent } from '@/api/generated';
import type { Line } from './lineDiff';

/** Two versions that were both edited from base. */
export interface Versions<Value> {
  base: Value;
  mine: Value;
  theirs: Value;
}

function mapVersions<Value, Result>(versions: Versions<Value>, map: (value: Value) => Result): Versions<Result> {
  return { base: map(versions.base), mine: map(versions.mine), theirs: map(versions.theirs) };
}

function mergeValue<Value>({ base, mine, theirs }: Versions<Value>): Value {
  return isEqual(base, mine) ? theirs : mine;
}

function mergeTags({ base, mine, theirs }: Versions<string[]>): string[] {
  const keptTags = theirs.filter((tag) => mine.includes(tag) || !base.includes(tag));
  const addedTags = mine.filter((tag) => !base.includes(tag));
  return [...new Set([...keptTags, ...addedTags])];
}

/** Uses my order if I reordered, otherwise theirs. An id that only the other side has follows its predecessor there. */
function mergeOrder({ base, mine, theirs }: Versions<string[]>): string[] {
  const isReorderedByMe = !isEqual(
    base.filter((id) => mine.includes(id)),
    mine.filter((id) => base.includes(id)),
  );
  const [primaryIds, secondaryIds] = isReorderedByMe ? [mine, theirs] : [theirs, mine];
  const ids = [...primaryIds];
  let insertionIndex = 0;
  for (const id of secondaryIds) {
    if (!ids.includes(id)) ids.splice(insertionIndex, 0, id);
    insertionIndex = ids.indexOf(id) + 1;
  }
  return ids;
}

function mergeLines<Value extends Line>(versions: Versions<Value[]>): Value[] {
  const ids = mergeOrder(mapVersions(versions, (lines) => lines.map((line) => line.id)));
  // An absent line is undefined, so additions and removals merge like any other change.
  return ids.flatMap((id) => mergeValue(mapVersions(versions, (lines) => lines.find((line) => line.id === id))) ?? []);
}

/** The result of "Keep mine": mine wins on a field or line that both changed, and their other changes stay. */
export function mergeContent(versions: Versions<RecipeContent>): RecipeContent {
  function selectField<Name extends keyof RecipeContent>(name: Name): Versions<RecipeContent[Name]> {
    return mapVersions(versions, (content) => content[name]);
  }

  return {
    title: mergeValue(selectField('title')),
    base_servings: mergeValue(selectField('base_servings')),
    prep_min: mergeValue(selectField('prep_min')),
    cook_min: mergeValue(selectField('cook_min')),
    tags: mergeTags(selectField('tags')),
    original_author: mergeValue(selectField('original_author')),
    notes: mergeValue(selectField('notes')),
    ingredients: mergeLines(selectField('ingredients')),
    steps: mergeLines(selectField('steps')),
  };
}
