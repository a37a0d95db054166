import type { ColorName } from '@/styles/colors';

interface ControlColors {
  background: ColorName;
  foreground: ColorName;
  border: ColorName;
}

/** The color sets shared by Button and IconButton. */
export const controlVariants = {
  primary: { background: 'primary', foreground: 'onPrimary', border: 'primary' },
  secondary: { background: 'primaryTint', foreground: 'primary', border: 'primarySoft' },
  outline: { background: 'cardBackground', foreground: 'text', border: 'border' },
  accent: { background: 'accent', foreground: 'onAccent', border: 'accent' },
  danger: { background: 'danger', foreground: 'onPrimary', border: 'danger' },
  dangerOutline: { background: 'cardBackground', foreground: 'danger', border: 'border' },
  text: { background: 'transparent', foreground: 'primary', border: 'transparent' },
  dangerText: { background: 'transparent', foreground: 'danger', border: 'transparent' },
  mutedText: { background: 'transparent', foreground: 'textMuted', border: 'transparent' },
  heroPrimary: { background: 'onHero', foreground: 'hero', border: 'onHero' },
  heroSecondary: { background: 'heroControl', foreground: 'onHero', border: 'heroControl' },
  heroText: { background: 'transparent', foreground: 'onHero', border: 'transparent' },
} satisfies Record<string, ControlColors>;

export type ControlVariant = keyof typeof controlVariants;
