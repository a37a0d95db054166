import { Children, type ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import type { ColorName } from '@/styles/colors';
import { useTheme } from '@/styles/theme';
import { fontFamilies, typography, type FontName, type TextVariant } from '@/styles/typography';

const FRACTIONS_MISSING_FROM_SERIF = /([⅛⅜⅝⅞⅓⅔])/;
const LARGE_FONT_SIZE = 26;
const MAX_LARGE_FONT_SCALE = 1.5;
const MAX_FONT_SCALE = 2;

interface SpanProps extends NativeTextProps {
  color?: ColorName;
  font?: FontName;
  isStruck?: boolean;
}

interface TextProps extends SpanProps {
  variant?: TextVariant;
  align?: 'center' | 'right';
}

/** A run inside a Text. It inherits every property that it does not set. */
export function Span({ color, font, isStruck, style, ...props }: SpanProps): ReactNode {
  const { colors } = useTheme();
  return (
    <NativeText
      {...props}
      style={[
        style,
        color && { color: colors[color] },
        font && { fontFamily: fontFamilies[font] },
        isStruck && { textDecorationLine: 'line-through' },
      ]}
    />
  );
}

function setFractionsInSansSerif(child: ReactNode): ReactNode {
  if (typeof child !== 'string') return child;
  return child.split(FRACTIONS_MISSING_FROM_SERIF).map((part, index) =>
    FRACTIONS_MISSING_FROM_SERIF.test(part) ? (
      <Span key={index} font="medium">
        {part}
      </Span>
    ) : (
      part
    ),
  );
}

export function Text({ variant = 'body', align, style, children, ...props }: TextProps): ReactNode {
  const { colors } = useTheme();
  const variantStyle = typography[variant];
  const isSerif = [fontFamilies.serif, fontFamilies.serifItalic].includes(variantStyle.fontFamily);
  return (
    <Span
      maxFontSizeMultiplier={variantStyle.fontSize >= LARGE_FONT_SIZE ? MAX_LARGE_FONT_SCALE : MAX_FONT_SCALE}
      {...props}
      style={[variantStyle, { color: colors.text, textAlign: align }, style]}
    >
      {isSerif ? Children.map(children, setFractionsInSansSerif) : children}
    </Span>
  );
}
