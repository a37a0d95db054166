import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Ingredient } from '@/api/generated';
import { Span, Text } from '@/components/common/Text';
import { formatIngredient, formatIngredientLine } from '@/domain/quantities/display';
import { spacing } from '@/styles/theme';

const AMOUNT_WIDTH = 76;
const LARGE_AMOUNT_WIDTH = 84;

interface IngredientRowProps {
  ingredient: Ingredient;
  scaleFactor: number;
  trailing?: ReactNode;
  isLarge?: boolean;
}

export function IngredientRow({ ingredient, scaleFactor, trailing, isLarge }: IngredientRowProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  const { amount, name } = formatIngredient(ingredient, scaleFactor);
  const amountWidth = (isLarge ? LARGE_AMOUNT_WIDTH : AMOUNT_WIDTH) * fontScale;
  return (
    <View style={styles.row}>
      <View accessible accessibilityLabel={formatIngredientLine(ingredient, scaleFactor)} style={styles.texts}>
        <Text variant="label" style={[styles.amount, { width: amountWidth }, isLarge && styles.large]}>
          {amount}
        </Text>
        <Text style={[styles.name, isLarge && styles.large]}>
          {name}
          {!!ingredient.note && <Span color="textMuted">, {ingredient.note}</Span>}
        </Text>
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 40, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  texts: { flex: 1, flexDirection: 'row', gap: spacing.sm, paddingVertical: spacing.sm },
  amount: { maxWidth: '45%' },
  name: { flex: 1 },
  large: { fontSize: 18 },
});
