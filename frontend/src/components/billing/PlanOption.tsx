import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Pill } from '@/components/common/Pill';
import { SelectionMark } from '@/components/common/SelectionMark';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { describeBillingPeriod, formatPrice } from '@/domain/billing';
import type { Plan } from '@/services/billing';
import { createStyles, radii, spacing } from '@/styles/theme';

export const PLAN_OPTION_HEIGHT = 64;

interface PlanOptionProps {
  plan: Plan;
  savingPercent: number;
  isSelected: boolean;
  onPress: () => void;
}

export function PlanOption({ plan, savingPercent, isSelected, onPress }: PlanOptionProps): ReactNode {
  const styles = useStyles();
  const name = plan.period === 'year' ? 'Yearly' : 'Monthly';
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      accessibilityLabel={`${name}, ${formatPrice(plan)}`}
      accessibilityHint={describeBillingPeriod(plan)}
      onPress={onPress}
      style={[styles.option, isSelected && styles.selected]}
    >
      <SelectionMark isSelected={isSelected} />
      <View style={styles.texts}>
        <View style={styles.nameRow}>
          <Text variant="label">{name}</Text>
          {savingPercent > 0 && <Pill tone="accent" label={`Save ${savingPercent}%`} />}
        </View>
        <Text variant="caption" color="textMuted">
          {describeBillingPeriod(plan)}
        </Text>
      </View>
      <Text variant="heading" maxFontSizeMultiplier={1.3}>
        {formatPrice(plan)}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  option: {
    minHeight: PLAN_OPTION_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
  },
  selected: {
    borderColor: colors.primary,
    backgroundColor: colors.primaryTint,
    boxShadow: `inset 0 0 0 1px ${colors.primary}`,
  },
  texts: { flex: 1 },
  nameRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
}));
