import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/common/Button';
import { ConfirmSheet } from '@/components/common/ConfirmSheet';
import { Sheet } from '@/components/common/Sheet';
import { Text } from '@/components/common/Text';
import { buildLineEdit, buildLineForm, lineFormSchema, type LineForm } from '@/domain/cart/lineForm';
import { formatLineSources, type CartLine } from '@/domain/cart/merge';
import { useLastDefined } from '@/hooks/useLastDefined';
import { editLine, removeItems } from '@/stores/cart';
import { spacing } from '@/styles/theme';
import { LineFields } from './LineFields';

const EMPTY_FORM: LineForm = { name: '', quantity: '', unit: '', aisle: 'other' };

/** Open while openLine is defined. */
export function EditLineSheet({ openLine, onClose }: { openLine?: CartLine; onClose: () => void }): ReactNode {
  const line = useLastDefined(openLine);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const { control, handleSubmit, reset, formState } = useForm({
    resolver: zodResolver(lineFormSchema),
    defaultValues: EMPTY_FORM,
  });
  const { errors, isDirty, isSubmitting } = formState;
  useEffect(() => {
    if (openLine) reset(buildLineForm(openLine));
  }, [openLine, reset]);
  if (!line) return null;

  const saveLine = handleSubmit(async (form) => {
    if (!isDirty || (await editLine(line, buildLineEdit(line, form)))) onClose();
  });
  const removeLine = () => {
    onClose();
    void removeItems(line.items, `Removed ${line.name}`);
  };
  const discardChanges = () => {
    setIsConfirmingDiscard(false);
    onClose();
  };

  const footer = (
    <View style={styles.actions}>
      <Button label="Remove" icon="trash-outline" variant="dangerOutline" onPress={removeLine} />
      <Button label="Save" isLoading={isSubmitting} onPress={saveLine} style={styles.save} />
    </View>
  );
  return (
    <>
      <Sheet
        isOpen={openLine !== undefined}
        onClose={isDirty ? () => setIsConfirmingDiscard(true) : onClose}
        title="Edit item"
        footer={footer}
      >
        <LineFields control={control} quantityError={errors.quantity?.message} />
        {line.sources.length > 0 && (
          <Text variant="caption" color="textMuted">
            For {formatLineSources(line)}
          </Text>
        )}
      </Sheet>
      <ConfirmSheet
        isOpen={isConfirmingDiscard}
        onClose={() => setIsConfirmingDiscard(false)}
        title="Discard your changes?"
        message="The item stays in the cart as it was."
        confirmLabel="Discard changes"
        cancelLabel="Keep editing"
        isDestructive
        onConfirm={discardChanges}
      />
    </>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  save: { flexGrow: 1 },
});
