import { Fragment, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Span, Text } from '@/components/common/Text';
import { findDurations } from '@/domain/timers/durations';
import { useIsNarrow } from '@/hooks/useWindowClass';

/** A longer step is set smaller, so that more of it is readable without scrolling. */
const MAX_FULL_SIZE_LENGTH = 160;

/** The text of a step, with its durations highlighted. */
export function StepText({ text }: { text: string }): ReactNode {
  const isReduced = useIsNarrow() || text.length > MAX_FULL_SIZE_LENGTH;
  const durations = findDurations(text);
  return (
    <Text variant="cookStep" style={isReduced && styles.reduced}>
      {durations.map(({ startIndex, endIndex }, index) => (
        <Fragment key={startIndex}>
          {text.slice(durations[index - 1]?.endIndex, startIndex)}
          <Span color="accentText" font="bold">
            {text.slice(startIndex, endIndex)}
          </Span>
        </Fragment>
      ))}
      {text.slice(durations.at(-1)?.endIndex)}
    </Text>
  );
}

const styles = StyleSheet.create({ reduced: { fontSize: 26, lineHeight: 34, letterSpacing: -0.4 } });
