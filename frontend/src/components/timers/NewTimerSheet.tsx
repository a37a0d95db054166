import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Button } from '@/components/common/Button';
import { ErrorText } from '@/components/common/ErrorText';
import { FormField } from '@/components/common/FormField';
import { Sheet, type SheetStateProps } from '@/components/common/Sheet';
import type { TimerStep } from '@/domain/timers/timer';
import { timerFormSchema } from '@/domain/timers/timerForm';
import { startTimer } from '@/stores/timers';
import { spacing } from '@/styles/theme';
import { typography } from '@/styles/typography';

const PRESET_MINUTES = [1, 3, 5, 10, 15, 20, 30, 45];
const MAX_LABEL_LENGTH = 40;
const EMPTY_FORM = { label: '', hours: '', minutes: '', seconds: '' };
const DURATION_FIELDS = [
  { name: 'hours', label: 'Hours', maxLength: 2 },
  { name: 'minutes', label: 'Minutes', maxLength: 3 },
  { name: 'seconds', label: 'Seconds', maxLength: 3 },
] as const;

export function NewTimerSheet({ step, ...sheetProps }: SheetStateProps & { step: TimerStep | null }): ReactNode {
  const { control, handleSubmit, reset, getValues, formState } = useForm({
    resolver: zodResolver(timerFormSchema),
    defaultValues: EMPTY_FORM,
  });

  const submitForm = handleSubmit((request) => {
    startTimer({ ...request, step });
    Keyboard.dismiss();
    sheetProps.onClose();
    reset(EMPTY_FORM);
  });

  return (
    <Sheet
      {...sheetProps}
      title="New timer"
      footer={<Button label="Start timer" icon="timer-outline" variant="accent" onPress={submitForm} />}
    >
      <View style={styles.row}>
        {DURATION_FIELDS.map((field) => (
          <View key={field.name} style={styles.fill}>
            <FormField
              {...field}
              control={control}
              error=""
              placeholder="0"
              inputMode="numeric"
              selectTextOnFocus
              style={styles.digits}
            />
          </View>
        ))}
      </View>
      <ErrorText message={DURATION_FIELDS.map(({ name }) => formState.errors[name]?.message).find(Boolean)} />
      <View style={[styles.row, styles.presets]}>
        {PRESET_MINUTES.map((minutes) => (
          <Button
            key={minutes}
            label={`${minutes} min`}
            variant="secondary"
            isCompact
            style={styles.preset}
            onPress={() => reset({ ...EMPTY_FORM, label: getValues('label'), minutes: String(minutes) })}
          />
        ))}
      </View>
      <FormField
        control={control}
        name="label"
        label="Name (optional)"
        placeholder="Pasta, tea, oven…"
        maxLength={MAX_LABEL_LENGTH}
        returnKeyType="done"
        onSubmitEditing={() => submitForm()}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row', gap: spacing.sm },
  preset: { flexGrow: 1, minWidth: '22%', paddingHorizontal: spacing.xs },
  presets: { flexWrap: 'wrap' },
  digits: { fontFamily: typography.timer.fontFamily, fontSize: typography.timer.fontSize, textAlign: 'center' },
});
