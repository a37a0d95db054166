import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/common/Button';
import { Chip } from '@/components/common/Chip';
import { Sheet, type SheetStateProps } from '@/components/common/Sheet';
import { DurationFields } from '@/components/timers/DurationFields';
import { formatTimerFields, stepTimerSchema } from '@/domain/editor/stepTimer';
import { formatDuration } from '@/domain/formatting';
import { findDurations } from '@/domain/timers/durations';
import { spacing } from '@/styles/theme';

interface StepTimerFormProps {
  stepText: string;
  timerSeconds: number | null;
  onChange: (timerSeconds: number | null) => void;
}

function StepTimerForm({ stepText, timerSeconds, onChange }: StepTimerFormProps): ReactNode {
  const form = useForm({
    defaultValues: formatTimerFields(timerSeconds ?? 0),
    resolver: zodResolver(stepTimerSchema),
  });
  const suggestions = [...new Set(findDurations(stepText).map(({ seconds }) => seconds))].filter(
    (seconds) => seconds !== timerSeconds,
  );
  return (
    <>
      {suggestions.length > 0 && (
        <View style={styles.suggestions}>
          {suggestions.map((seconds) => (
            <Chip
              key={seconds}
              icon="timer-outline"
              label={`Use ${formatDuration(seconds)}`}
              isOnRaisedSurface
              onPress={() => onChange(seconds)}
            />
          ))}
        </View>
      )}
      <FormProvider {...form}>
        <DurationFields />
      </FormProvider>
      <Button label="Set timer" onPress={form.handleSubmit((result) => onChange(result.timerSeconds))} />
      {timerSeconds !== null && <Button label="Remove timer" variant="dangerText" onPress={() => onChange(null)} />}
    </>
  );
}

type StepTimerSheetProps = SheetStateProps & StepTimerFormProps & { stepLabel: string };

export function StepTimerSheet({ isOpen, onClose, stepLabel, ...formProps }: StepTimerSheetProps): ReactNode {
  return (
    <Sheet isOpen={isOpen} onClose={onClose} overline={stepLabel} title="How long?">
      <StepTimerForm {...formProps} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  suggestions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
