import type { ReactNode } from 'react';
import { View } from 'react-native';
import { formatCount } from '@/domain/formatting';
import { createStyles, radii, sizes, spacing } from '@/styles/theme';
import { IconButton } from './IconButton';
import { Text } from './Text';

const MIN_SERVINGS = 1;
const MAX_SERVINGS = 99;

interface ServingsStepperProps {
  servings: number;
  onChange: (servings: number) => void;
}

export function ServingsStepper({ servings, onChange }: ServingsStepperProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.stepper}>
      <IconButton
        icon="remove"
        variant="primary"
        size={28}
        accessibilityLabel="Fewer servings"
        disabled={servings <= MIN_SERVINGS}
        onPress={() => onChange(servings - 1)}
      />
      <Text aria-live="polite" variant="small" font="semibold" align="center" style={styles.value}>
        {formatCount(servings, 'serving')}
      </Text>
      <IconButton
        icon="add"
        variant="primary"
        size={28}
        accessibilityLabel="More servings"
        disabled={servings >= MAX_SERVINGS}
        onPress={() => onChange(servings + 1)}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  stepper: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.chipBackground,
  },
  value: { minWidth: 80 },
}));
