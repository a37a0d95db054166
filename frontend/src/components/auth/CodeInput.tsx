import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/common/Text';
import { BareInput } from '@/components/common/TextField';
import { createStyles, radii, spacing } from '@/styles/theme';

export const CODE_LENGTH = 6;

interface CodeInputProps {
  code: string;
  isInvalid: boolean;
  onChange: (code: string) => void;
}

/** One transparent input over six cells, so that pasting and the keyboard's code suggestion both work. */
export function CodeInput({ code, isInvalid, onChange }: CodeInputProps): ReactNode {
  const styles = useStyles();
  return (
    <View>
      <View aria-hidden style={styles.cells}>
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View key={index} style={[styles.cell, index === code.length && styles.active, isInvalid && styles.invalid]}>
            <Text variant="timer">{code[index]}</Text>
          </View>
        ))}
      </View>
      <BareInput
        accessibilityLabel="6-digit code"
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        value={code}
        onChangeText={(text) => onChange(text.replace(/\D/g, '').slice(0, CODE_LENGTH))}
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  cells: { flexDirection: 'row', gap: spacing.sm },
  cell: {
    flex: 1,
    minHeight: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.field,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.cardBackground,
  },
  active: { borderColor: colors.primary },
  invalid: { borderColor: colors.danger },
  // The opacity hides the caret, because caretHidden disables the paste menu on Android.
  // iOS does not deliver touches to a view whose opacity is below 0.01.
  input: { color: colors.transparent, opacity: 0.02 },
}));
