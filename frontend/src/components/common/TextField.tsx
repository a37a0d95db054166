import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type StyleProp, type TextInputProps, type ViewStyle } from 'react-native';
import { createStyles, radii, sizes, spacing, useTheme } from '@/styles/theme';
import { typography } from '@/styles/typography';
import { ErrorText } from './ErrorText';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface BareInputProps extends TextInputProps {
  accessibilityLabel: string;
  ref?: Ref<TextInput>;
}

/** A themed TextInput without a frame, for fields that draw their own. */
export function BareInput({ style, ...props }: BareInputProps): ReactNode {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  return (
    <TextInput
      placeholderTextColor={colors.textMuted}
      cursorColor={colors.primary}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      maxFontSizeMultiplier={2}
      {...props}
      style={[styles.bareInput, props.multiline && styles.multiline, style]}
    />
  );
}

export interface TextFieldProps extends Omit<BareInputProps, 'accessibilityLabel'> {
  label: string;
  /** True when the placeholder names the field. Screen readers still announce label. */
  isLabelHidden?: boolean;
  error?: string;
  icon?: IconName;
  trailing?: ReactNode;
  frameStyle?: StyleProp<ViewStyle>;
}

export function TextField({
  label,
  isLabelHidden,
  error,
  icon,
  trailing,
  frameStyle,
  style,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps): ReactNode {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <Text variant="micro" color="textMuted">
          {label}
        </Text>
      )}
      <View style={[styles.frame, isFocused && styles.focused, frameStyle, !!error && styles.invalid]}>
        {icon && <Icon name={icon} color="textMuted" />}
        <BareInput
          {...props}
          accessibilityLabel={label}
          style={[styles.framedInput, style]}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
        />
        {trailing}
      </View>
      <ErrorText message={error} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  field: { gap: 6 },
  frame: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.cardBackground,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.danger },
  // No lineHeight: iOS misaligns a single-line TextInput that has one.
  bareInput: {
    minWidth: 0,
    padding: 0,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { textAlignVertical: 'top' },
  framedInput: { flex: 1, alignSelf: 'stretch', paddingVertical: 10 },
}));
