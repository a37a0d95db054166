import type { ColorName } from '@/styles/colors';

/** The color pairs shared by Pill and IconBadge. */
export const tones = {
  neutral: { background: 'chipBackground', foreground: 'textMuted' },
  primaryTint: { background: 'primaryTint', foreground: 'primary' },
  primarySoft: { background: 'primarySoft', foreground: 'primary' },
  primary: { background: 'primary', foreground: 'onPrimary' },
  accentSoft: { background: 'accentSoft', foreground: 'accentText' },
  accent: { background: 'accent', foreground: 'onAccent' },
  danger: { background: 'dangerTint', foreground: 'danger' },
} satisfies Record<string, { background: ColorName; foreground: ColorName }>;

export type Tone = keyof typeof tones;
