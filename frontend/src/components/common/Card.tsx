import { Children, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { Divider } from 'react-native-paper';
import { createStyles, radii } from '@/styles/theme';

export function Card({ style, ...props }: ViewProps): ReactNode {
  const styles = useStyles();
  return <View {...props} style={[styles.card, style]} />;
}

/** A card with a divider between its children. */
export function RowGroup({ children, ...props }: ViewProps): ReactNode {
  const rows = Children.toArray(children);
  return (
    <Card {...props}>{rows.flatMap((row, index) => (index === 0 ? [row] : [<Divider key={index} bold />, row]))}</Card>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  card: {
    borderRadius: radii.card,
    backgroundColor: colors.cardBackground,
    boxShadow: shadows.card,
    overflow: 'hidden',
  },
}));
