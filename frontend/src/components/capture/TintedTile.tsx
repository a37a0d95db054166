import type { ReactNode } from 'react';
import { Touchable, type TouchableProps } from '@/components/common/Touchable';
import { createStyles, radii } from '@/styles/theme';

export type TileTone = 'primary' | 'accent';

/** A pressable sage or caramel tile. The caller lays out its children. */
export function TintedTile({ tone, style, ...props }: TouchableProps & { tone: TileTone }): ReactNode {
  const styles = useStyles();
  return <Touchable {...props} style={[styles.tile, styles[tone], style]} />;
}

const useStyles = createStyles(({ colors }) => ({
  tile: { borderRadius: radii.card, borderWidth: 1 },
  primary: { backgroundColor: colors.primaryTint, borderColor: colors.primarySoft },
  accent: { backgroundColor: colors.accentTint, borderColor: colors.accentSoft },
}));
