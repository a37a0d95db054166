import { diffArrays } from 'diff';
import isEqual from 'fast-deep-equal';

export interface Line {
  id: string;
}

/** line and index refer to the newer list, except that a removed line exists only in the older one. */
export type LineDiff<Value extends Line> =
  | { status: 'added' | 'removed'; line: Value; index: number }
  | { status: 'changed' | 'moved' | 'unchanged'; line: Value; index: number; previous: Value; previousIndex: number };

/** Gives a line that was deleted and typed again its former id, so that it does not read as rewritten. */
function restoreLineIds<Value extends Line>(previousLines: Value[], lines: Value[]): Value[] {
  const previousIds = new Set(previousLines.map(({ id }) => id));
  const ids = new Set(lines.map(({ id }) => id));
  const deletedLines = new Set(previousLines.filter(({ id }) => !ids.has(id)));
  return lines.map((line) => {
    if (previousIds.has(line.id)) return line;
    const match = [...deletedLines].find((deleted) => isEqual(deleted, { ...line, id: deleted.id }));
    if (match) deletedLines.delete(match);
    return match ?? line;
  });
}

function indexById<Value extends Line>(lines: Value[]): Map<string, { line: Value; index: number }> {
  return new Map(lines.map((line, index) => [line.id, { line, index }]));
}

/**
 * Compares two lists by line id, in reading order. A line outside the longest common subsequence of ids is "moved",
 * so moving one line marks that line alone. A line that was both moved and edited is "changed".
 */
export function diffLines<Value extends Line>(previousLines: Value[], lines: Value[]): LineDiff<Value>[] {
  const previousById = indexById(previousLines);
  const currentById = indexById(restoreLineIds(previousLines, lines));

  return diffArrays([...previousById.keys()], [...currentById.keys()]).flatMap((run) =>
    run.value.flatMap((id): LineDiff<Value>[] => {
      const previous = previousById.get(id);
      const current = currentById.get(id);
      if (!current) return previous ? [{ status: 'removed', ...previous }] : [];
      if (!previous) return [{ status: 'added', ...current }];
      // A moved id occurs in a removed run and in an added run, and is reported at its new position.
      if (run.removed) return [];
      const positionStatus = run.added ? 'moved' : 'unchanged';
      const status = isEqual(previous.line, current.line) ? positionStatus : 'changed';
      return [{ status, ...current, previous: previous.line, previousIndex: previous.index }];
    }),
  );
}
