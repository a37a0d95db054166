import type { ReactNode } from 'react';
import { Span } from '@/components/common/Text';
import type { TextSegment } from '@/domain/lineage/wordDiff';

/** Prevents a line break between a number and its unit. */
function joinAmounts(text: string): string {
  return text.replace(/([\d¼-¾⅐-⅞]) /g, '$1\u00a0');
}

/** The runs of a one-line summary, for use inside a Text: a former value is struck through and a new one is bold. */
export function SummarySpans({ segments }: { segments: TextSegment[] }): ReactNode {
  return segments.map(({ text, change }, index) =>
    change === 'added' ? (
      <Span key={index} font="semibold" color="text">
        {joinAmounts(text)}
      </Span>
    ) : (
      <Span key={index} isStruck={change === 'removed'}>
        {joinAmounts(text)}
      </Span>
    ),
  );
}
