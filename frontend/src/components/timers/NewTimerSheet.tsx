import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Button } from '@/components/common/Button';
import { FormField } from '@/components/common/FormField';
import { Sheet, type SheetStateProps } from '@/components/common/Sheet';
import type { TimerStep } from '@/domain/timers/timer';
import { timerFormSchema } from '@/domain/timers/timerForm';
import { startTimer } from '@/stores/timers';
import { spacing } from '@/styles/theme';
import { DurationFields } from './DurationFields';

const PRESET_MINUTES = [1, 3, 5, 10, 15, 20, 30, 45];
const MAX_LABEL_LENGTH = 40;
const EMPTY_FORM = { label: '', hours: '', minutes: '', seconds: '' };

export function NewTimerSheet({ step, ...sheetProps }: SheetStateProps & { step: TimerStep | null }): ReactNode {
  const form = useForm({ resolver: zodResolver(timerFormSchema), defaultValues: EMPTY_FORM });
  const { control, handleSubmit, reset, getValues } = form;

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
      <FormProvider {...form}>
        <DurationFields />
      </FormProvider>
      <View style={styles.presets}>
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
  preset: { flexGrow: 1, minWidth: '22%', paddingHorizontal: spacing.xs },
  presets: { flexDirection: 'row', gap: spacing.sm, flexWrap: 'wrap' },
});
