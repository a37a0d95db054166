import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Chip } from '@/components/common/Chip';
import { ErrorText } from '@/components/common/ErrorText';
import { FormField } from '@/components/common/FormField';
import { Text } from '@/components/common/Text';
import { AISLE_NAMES, AISLES } from '@/domain/cart/aisles';
import { MAX_NAME_LENGTH, MAX_UNIT_LENGTH, type LineForm } from '@/domain/cart/lineForm';
import { spacing, useTheme } from '@/styles/theme';

const MAX_QUANTITY_LENGTH = 20;

export function LineFields({
  control,
  quantityError,
}: {
  control: Control<LineForm>;
  quantityError?: string;
}): ReactNode {
  const { colors } = useTheme();
  const { field: aisleField } = useController({ control, name: 'aisle' });
  return (
    <>
      <FormField control={control} name="name" label="Item" autoCapitalize="none" maxLength={MAX_NAME_LENGTH} />
      <View style={styles.row}>
        <View style={styles.fill}>
          <FormField
            control={control}
            name="quantity"
            label="Amount"
            keyboardType="numbers-and-punctuation"
            maxLength={MAX_QUANTITY_LENGTH}
            selectTextOnFocus
            error=""
            frameStyle={!!quantityError && { borderColor: colors.danger }}
          />
        </View>
        <View style={styles.fill}>
          <FormField
            control={control}
            name="unit"
            label="Unit"
            placeholder="None"
            autoCapitalize="none"
            autoCorrect={false}
            maxLength={MAX_UNIT_LENGTH}
          />
        </View>
      </View>
      <ErrorText message={quantityError} />
      <View style={styles.aisles}>
        <Text variant="micro" color="textMuted">
          Aisle
        </Text>
        <View style={[styles.row, styles.chips]}>
          {AISLES.map((aisle) => (
            <Chip
              key={aisle}
              label={AISLE_NAMES[aisle]}
              isOnRaisedSurface
              isSelected={aisle === aisleField.value}
              onPress={() => aisleField.onChange(aisle)}
            />
          ))}
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row', gap: spacing.sm },
  aisles: { gap: 6 },
  chips: { flexWrap: 'wrap' },
});
