import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RowGroup } from '@/components/common/Card';
import { Text } from '@/components/common/Text';
import { AISLE_NAMES } from '@/domain/cart/aisles';
import type { CartLine, CartSection } from '@/domain/cart/merge';
import { getSharedName } from '@/domain/foods/names';
import { aisleColors } from '@/styles/aisleColors';
import { radii, spacing } from '@/styles/theme';
import { CartLineRow } from './CartLineRow';

interface AisleCardProps {
  section: CartSection;
  onEdit: (line: CartLine) => void;
}

export function AisleCard({ section: { aisle, foods }, onEdit }: AisleCardProps): ReactNode {
  const uncheckedCount = foods.flat().filter((line) => !line.isChecked).length;
  return (
    <View style={styles.section}>
      <View style={styles.header}>
        <View style={[styles.dot, { backgroundColor: aisleColors[aisle] }]} />
        <Text role="heading" variant="cardTitle" style={styles.aisleName}>
          {AISLE_NAMES[aisle]}
        </Text>
        <Text variant="caption" color="textMuted">
          {uncheckedCount > 0 ? `${uncheckedCount} to buy` : 'All done'}
        </Text>
      </View>
      <RowGroup>
        {foods.map((lines) => (
          <View key={lines[0].foodKey}>
            {lines.length > 1 && (
              <Text variant="overline" color="accentText" style={styles.foodName}>
                {getSharedName(lines.map(({ name }) => name))}
              </Text>
            )}
            {lines.map((line) => (
              <CartLineRow key={line.id} line={line} onEdit={onEdit} />
            ))}
          </View>
        ))}
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 6, paddingHorizontal: spacing.lg, paddingTop: 10, paddingBottom: spacing.xs },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingHorizontal: spacing.xs },
  dot: { width: 10, height: 10, borderRadius: radii.pill },
  aisleName: { flex: 1 },
  foodName: { paddingHorizontal: 14, paddingTop: 10 },
});
