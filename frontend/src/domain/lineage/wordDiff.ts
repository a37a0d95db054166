import { diffWordsWithSpace } from 'diff';

/** Above this many token edits the text counts as rewritten, which also bounds the running time. */
const MAX_EDIT_LENGTH = 300;

export interface TextSegment {
  text: string;
  change?: 'added' | 'removed';
}

export interface TextDiff {
  previous: TextSegment[];
  current: TextSegment[];
}

/** Splits both texts into segments, marking the words that only one of them has. */
export function diffWords(previousText: string, text: string): TextDiff {
  const runs = diffWordsWithSpace(previousText, text, { maxEditLength: MAX_EDIT_LENGTH });
  if (!runs) return { previous: [{ text: previousText }], current: [{ text }] };
  return {
    previous: runs
      .filter((run) => !run.added)
      .map((run) => (run.removed ? { text: run.value, change: 'removed' } : { text: run.value })),
    current: runs
      .filter((run) => !run.removed)
      .map((run) => (run.added ? { text: run.value, change: 'added' } : { text: run.value })),
  };
}

export function joinSegments(segments: TextSegment[]): string {
  return segments.map((segment) => segment.text).join('');
}

/** Returns the text from the first changed word to the last. */
export function extractChangedSpan(segments: TextSegment[]): string {
  const changeFlags = segments.map(({ change }) => change !== undefined);
  const span = segments.slice(changeFlags.indexOf(true), changeFlags.lastIndexOf(true) + 1);
  return joinSegments(span).trim();
}
