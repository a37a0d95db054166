import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { Pressable, View } from 'react-native';
import { Text } from '@/components/common/Text';
import { hasGuessedServings } from '@/domain/editor/formValues';
import { useRecipeFormContext } from '@/hooks/useRecipeForm';
import { createStyles, radii, spacing } from '@/styles/theme';
import { fontFamilies } from '@/styles/typography';
import { focusField, FieldError, FormInput, useFieldError } from './FormInput';
import { ReviewNotice } from './ReviewNotice';

interface NumberFieldProps {
  name: 'servings' | 'prepMinutes' | 'cookMinutes';
  label: string;
  isFlagged?: boolean;
  onChange?: () => void;
}

function NumberField({ name, label, isFlagged, onChange }: NumberFieldProps): ReactNode {
  const styles = useStyles();
  const error = useFieldError(name);
  const isDuration = name !== 'servings';
  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={() => focusField(name)}
      style={[styles.field, isFlagged && styles.flagged, !!error && styles.invalid]}
    >
      <Text aria-hidden variant="micro" color="textMuted" numberOfLines={1} adjustsFontSizeToFit>
        {label}
      </Text>
      <View style={styles.valueRow}>
        <FormInput
          name={name}
          accessibilityLabel={isDuration ? `${label} minutes` : label}
          placeholder="–"
          keyboardType="number-pad"
          returnKeyType="done"
          selectTextOnFocus
          onChange={onChange}
          style={styles.input}
        />
        {isDuration && (
          <Text aria-hidden variant="label">
            min
          </Text>
        )}
      </View>
    </Pressable>
  );
}

export function NumberFields(): ReactNode {
  const styles = useStyles();
  const { control, setValue } = useRecipeFormContext();
  const servingsNeedReview = useWatch({ control, compute: hasGuessedServings });
  return (
    <View style={styles.group}>
      <View style={styles.row}>
        <NumberField
          name="servings"
          label="Servings"
          isFlagged={servingsNeedReview}
          onChange={() => setValue('servingsNeedReview', false)}
        />
        <NumberField name="prepMinutes" label="Prep" />
        <NumberField name="cookMinutes" label="Cook" />
      </View>
      {servingsNeedReview && <ReviewNotice text="Check the servings. We had to guess." />}
      <FieldError names={['servings', 'prepMinutes', 'cookMinutes']} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  group: { gap: 6 },
  row: { flexDirection: 'row', gap: spacing.sm },
  field: {
    flex: 1,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.cardBackground,
  },
  flagged: { borderColor: colors.accent, backgroundColor: colors.accentSoft },
  invalid: { borderColor: colors.danger },
  valueRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.xs },
  input: { maxWidth: '100%', minHeight: 22, fontFamily: fontFamilies.semibold },
}));
