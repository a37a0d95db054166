import type { ReactNode } from 'react';
import { Text } from './Text';

/** A header has one line for each text, and larger sizes would cut off all but the first word. */
const MAX_FONT_SCALE = 1.3;

interface HeaderTitlesProps {
  title?: string;
  subtitle?: string;
  align?: 'center';
}

export function HeaderTitles({ title, subtitle, align }: HeaderTitlesProps): ReactNode {
  const textProps = { align, numberOfLines: 1, maxFontSizeMultiplier: MAX_FONT_SCALE };
  return (
    <>
      {!!title && (
        <Text {...textProps} role="heading" variant="heading">
          {title}
        </Text>
      )}
      {!!subtitle && (
        <Text {...textProps} variant="caption" color="textMuted">
          {subtitle}
        </Text>
      )}
    </>
  );
}
