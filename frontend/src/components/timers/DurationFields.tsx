import type { ReactNode } from 'react';
import { useFormContext, useFormState } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { ErrorText } from '@/components/common/ErrorText';
import { FormField } from '@/components/common/FormField';
import type { DurationInput } from '@/domain/timers/timerForm';
import { spacing } from '@/styles/theme';
import { typography } from '@/styles/typography';

const FIELDS = [
  { name: 'hours', label: 'Hours' },
  { name: 'minutes', label: 'Minutes' },
  { name: 'seconds', label: 'Seconds' },
] as const;
const MAX_DIGIT_COUNT = 3;

/** The hours, minutes and seconds of the enclosing FormProvider's form, with one error below all three. */
export function DurationFields(): ReactNode {
  const { control } = useFormContext<DurationInput>();
  const { errors } = useFormState({ control });
  return (
    <>
      <View style={styles.row}>
        {FIELDS.map((field) => (
          <View key={field.name} style={styles.field}>
            <FormField
              {...field}
              control={control}
              error=""
              placeholder="0"
              inputMode="numeric"
              maxLength={MAX_DIGIT_COUNT}
              selectTextOnFocus
              style={styles.digits}
            />
          </View>
        ))}
      </View>
      <ErrorText message={FIELDS.map(({ name }) => errors[name]?.message).find(Boolean)} />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  field: { flex: 1 },
  digits: { fontFamily: typography.timer.fontFamily, fontSize: typography.timer.fontSize, textAlign: 'center' },
});
