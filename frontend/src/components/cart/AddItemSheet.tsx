import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/common/Icon';
import { IconButton } from '@/components/common/IconButton';
import { Sheet, type SheetStateProps } from '@/components/common/Sheet';
import { Text } from '@/components/common/Text';
import { TextField } from '@/components/common/TextField';
import { AISLE_NAMES, parseAisle } from '@/domain/cart/aisles';
import { buildManualItem } from '@/domain/cart/items';
import { itemNameSchema, MAX_NAME_LENGTH } from '@/domain/cart/lineForm';
import { addItems, applyAisleOverride, setDraftText, useCartStore } from '@/stores/cart';
import { sizes, spacing } from '@/styles/theme';

function AddItemForm(): ReactNode {
  const draftText = useCartStore((state) => state.draftText);
  const [error, setError] = useState<string>();
  const [confirmation, setConfirmation] = useState<string>();

  async function submitItem(): Promise<void> {
    const text = itemNameSchema.safeParse(draftText);
    setError(text.error?.issues[0]?.message);
    if (!text.success) return;
    const item = applyAisleOverride(buildManualItem(text.data));
    setDraftText('');
    if (await addItems([item])) setConfirmation(`Added ${text.data} to ${AISLE_NAMES[parseAisle(item.category)]}`);
    else setDraftText(draftText);
  }

  return (
    <>
      <TextField
        label="Item"
        placeholder="2 lb apples"
        value={draftText}
        onChangeText={setDraftText}
        error={draftText.trim() ? undefined : error}
        maxLength={MAX_NAME_LENGTH}
        autoFocus
        autoCapitalize="none"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={submitItem}
        frameStyle={styles.field}
        trailing={
          <IconButton icon="add" variant="primary" size={sizes.chip} accessibilityLabel="Add" onPress={submitItem} />
        }
      />
      <View accessible aria-live="polite" style={styles.status}>
        {!!confirmation && <Icon name="checkmark-circle" color="primary" />}
        <Text variant="small" color="textMuted" style={styles.statusText}>
          {confirmation ?? 'The amount is optional. Each item finds its own aisle.'}
        </Text>
      </View>
    </>
  );
}

/** Stays open after each item, so that a whole list can be typed in one go. */
export function AddItemSheet(props: SheetStateProps): ReactNode {
  return (
    <Sheet {...props} title="Add items">
      <AddItemForm />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  field: { paddingRight: spacing.sm },
  status: { flexDirection: 'row', gap: 6 },
  statusText: { flex: 1 },
});
