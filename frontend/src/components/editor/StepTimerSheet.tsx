import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/common/Button';
import { Chip } from '@/components/common/Chip';
import { ErrorText } from '@/components/common/ErrorText';
import { Sheet, type SheetStateProps } from '@/components/common/Sheet';
import { TextField } from '@/components/common/TextField';
import { formatTimerFields, stepTimerSchema } from '@/domain/editor/stepTimer';
import { formatDuration } from '@/domain/formatting';
import { findDurations } from '@/domain/timers/durations';
import { spacing } from '@/styles/theme';

const timeFields = [
  { name: 'hours', label: 'Hours' },
  { name: 'minutes', label: 'Minutes' },
  { name: 'seconds', label: 'Seconds' },
] as const;

interface StepTimerFormProps {
  stepText: string;
  timerSeconds: number | null;
  onChange: (timerSeconds: number | null) => void;
}

function StepTimerForm({ stepText, timerSeconds, onChange }: StepTimerFormProps): ReactNode {
  const { control, handleSubmit, formState } = useForm({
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
      <View style={styles.fields}>
        {timeFields.map(({ name, label }) => (
          <View key={name} style={styles.field}>
            <Controller
              control={control}
              name={name}
              render={({ field }) => (
                <TextField
                  label={label}
                  value={field.value}
                  onChangeText={field.onChange}
                  placeholder="0"
                  keyboardType="number-pad"
                  selectTextOnFocus
                />
              )}
            />
          </View>
        ))}
      </View>
      <ErrorText message={Object.values(formState.errors)[0]?.message} />
      <Button label="Set timer" onPress={handleSubmit((result) => onChange(result.timerSeconds))} />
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
  fields: { flexDirection: 'row', gap: spacing.sm, marginBottom: spacing.xs },
  field: { flex: 1 },
});
