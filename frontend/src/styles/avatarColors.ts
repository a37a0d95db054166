import type { AvatarColor } from '@/api/generated';
import { usePerson } from '@/hooks/usePeople';
import { useTheme } from './theme';

const avatarPalette: Record<AvatarColor, { fill: string; lightTint: string; darkTint: string }> = {
  red: { fill: '#B4482F', lightTint: '#F8EBE5', darkTint: '#473227' },
  blue: { fill: '#3F5FA8', lightTint: '#ECEDF1', darkTint: '#293846' },
  purple: { fill: '#86458A', lightTint: '#F3EBEE', darkTint: '#3B313F' },
  teal: { fill: '#1F7477', lightTint: '#E9EFEC', darkTint: '#203D3A' },
  amber: { fill: '#9E6A0A', lightTint: '#F5EEE1', darkTint: '#423B1D' },
  pink: { fill: '#B03A62', lightTint: '#F7EAEA', darkTint: '#462E34' },
  green: { fill: '#477A36', lightTint: '#EDF0E6', darkTint: '#2B3F29' },
  brown: { fill: '#76523D', lightTint: '#F1ECE6', darkTint: '#37342B' },
  violet: { fill: '#6453B0', lightTint: '#F0ECF2', darkTint: '#323548' },
  gray: { fill: '#516877', lightTint: '#EEEEEC', darkTint: '#2D3A3A' },
  orange: { fill: '#B05A10', lightTint: '#F7EDE2', darkTint: '#46361F' },
  olive: { fill: '#6A6E1F', lightTint: '#F0EFE3', darkTint: '#343C23' },
};

interface AvatarColors {
  /** Behind the member's initial. */
  fill: string;
  /** Behind the member's reasons and change marks. */
  tint: string;
}

/** avatarColor is null for a deleted account. */
export function usePaletteColors(avatarColor: AvatarColor | null): AvatarColors {
  const { colors, isDark } = useTheme();
  if (!avatarColor) return { fill: colors.chipBackground, tint: colors.chipBackground };
  const { fill, lightTint, darkTint } = avatarPalette[avatarColor];
  return { fill, tint: isDark ? darkTint : lightTint };
}

export function useAvatarColors(userId: string): AvatarColors {
  return usePaletteColors(usePerson(userId).avatarColor);
}
