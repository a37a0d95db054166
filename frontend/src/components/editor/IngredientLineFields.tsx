import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { Platform, Pressable, useWindowDimensions, View } from 'react-native';
import type { Recipe } from '@/api/generated';
import { ErrorText } from '@/components/common/ErrorText';
import { Text } from '@/components/common/Text';
import { splitTypedAmount } from '@/domain/editor/content';
import { isAmountEdited } from '@/domain/editor/formValues';
import { useRecipeFormContext } from '@/hooks/useRecipeForm';
import { useLineFocusStore } from '@/stores/editor';
import { createStyles, radii, sizes, spacing } from '@/styles/theme';
import { fontFamilies, typography } from '@/styles/typography';
import { focusField, FormInput, useFieldError, WrappingInput } from './FormInput';
import type { LineProps } from './LineList';
import { LineReview } from './LineReview';

const CELL_HEIGHT = 32;
const CELL_MARGIN = (sizes.touchTarget - CELL_HEIGHT) / 2;
const TEXT_MARGIN = (sizes.touchTarget - typography.body.lineHeight) / 2;
/** From this text scale on, the name takes a line of its own below the amount. */
const STACKED_FONT_SCALE = 1.4;
const NEW_LINE_PLACEHOLDERS = { quantity: 'Qty', unit: 'Unit' };

interface IngredientLineFieldsProps extends LineProps {
  recipe: Recipe | undefined;
  onSubmit: () => void;
}

interface AmountCellProps extends Pick<LineProps, 'lineId' | 'label'> {
  field: 'quantity' | 'unit';
  isFlagged: boolean;
}

function AmountCell({ lineId, label, field, isFlagged }: AmountCellProps): ReactNode {
  const styles = useStyles();
  const { control, getValues, setValue } = useRecipeFormContext();
  const path = `ingredients.${lineId}` as const;
  const error = useFieldError(`${path}.${field}`);
  const isFocused = useLineFocusStore(({ focus }) => focus?.lineId === lineId && focus.field === field);
  const text = useWatch({ control, name: `${path}.${field}` });
  const isQuantity = field === 'quantity';
  return (
    <FormInput
      name={`${path}.${field}`}
      line={{ lineId, field }}
      accessibilityLabel={`${label} ${field}`}
      placeholder={getValues(path).stored ? '–' : NEW_LINE_PLACEHOLDERS[field]}
      keyboardType={isQuantity ? 'decimal-pad' : 'default'}
      autoCapitalize="none"
      autoCorrect={false}
      submitBehavior="submit"
      hitSlop={{ top: CELL_MARGIN, bottom: CELL_MARGIN }}
      onSubmitEditing={() => focusField(`${path}.${isQuantity ? 'unit' : 'name'}`)}
      onBlur={() => isFlagged && isAmountEdited(getValues(path)) && setValue(`${path}.needsReview`, false)}
      style={[
        styles.cell,
        isQuantity && text !== '' ? styles.strongText : styles.lightText,
        isFlagged && styles.flaggedCell,
        isFlagged && isQuantity && styles.flaggedQuantity,
        isFocused && styles.focusedCell,
        !!error && styles.invalidCell,
      ]}
    />
  );
}

/** The note follows the name as text, and becomes a field of its own while the line is being edited. */
function NameFields({ lineId, label, onSubmit }: IngredientLineFieldsProps): ReactNode {
  const styles = useStyles();
  const { control, getValues, setValue } = useRecipeFormContext();
  const path = `ingredients.${lineId}` as const;
  const note = useWatch({ control, name: `${path}.note` });
  const isEditing = useLineFocusStore(({ focus }) => focus?.lineId === lineId && focus.field === 'text');
  const hasInlineNote = !isEditing && note !== '';
  const sharedProps = {
    line: { lineId, field: 'text' },
    autoCapitalize: 'none',
    returnKeyType: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: onSubmit,
  } as const;

  function moveTypedAmount(): void {
    const line = splitTypedAmount(getValues(path));
    for (const field of ['quantity', 'unit', 'name'] as const) setValue(`${path}.${field}`, line[field]);
  }

  return (
    <View style={styles.texts}>
      <WrappingInput
        {...sharedProps}
        name={`${path}.name`}
        accessibilityLabel={`${label} name`}
        placeholder="Ingredient"
        onBlur={moveTypedAmount}
        hitSlop={{ top: TEXT_MARGIN, bottom: isEditing ? 0 : TEXT_MARGIN }}
        style={[styles.name, !hasInlineNote && styles.fullWidth]}
      />
      {hasInlineNote && (
        <Pressable tabIndex={-1} onPress={() => focusField(`${path}.name`)} style={styles.inlineNote}>
          <Text aria-hidden color="textMuted" style={styles.comma}>
            ,
          </Text>
          <Text color="textMuted">{note}</Text>
        </Pressable>
      )}
      {isEditing && (
        <WrappingInput
          {...sharedProps}
          name={`${path}.note`}
          accessibilityLabel={`${label} note`}
          placeholder="Note, like chopped"
          style={[styles.note, styles.fullWidth]}
        />
      )}
    </View>
  );
}

export function IngredientLineFields(props: IngredientLineFieldsProps): ReactNode {
  const { lineId, label, handle, recipe } = props;
  const styles = useStyles();
  const isStacked = useWindowDimensions().fontScale >= STACKED_FONT_SCALE;
  const { control, setValue } = useRecipeFormContext();
  const path = `ingredients.${lineId}` as const;
  const isFlagged = useWatch({ control, name: `${path}.needsReview` });
  const error = useFieldError(`${path}.quantity`, `${path}.unit`, `${path}.name`, `${path}.note`);
  return (
    <View style={[styles.line, isFlagged && styles.flaggedLine]}>
      <View style={styles.row}>
        <AmountCell lineId={lineId} label={label} field="quantity" isFlagged={isFlagged} />
        <AmountCell lineId={lineId} label={label} field="unit" isFlagged={isFlagged} />
        <View style={styles.fill}>{!isStacked && <NameFields {...props} />}</View>
        {handle}
      </View>
      {isStacked && <NameFields {...props} />}
      {!!error && (
        <View style={styles.error}>
          <ErrorText message={error} />
        </View>
      )}
      {isFlagged && recipe && (
        <LineReview
          draft={recipe}
          lineId={lineId}
          lineLabel={label}
          onConfirm={() => setValue(`${path}.needsReview`, false)}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  line: { borderBottomWidth: 1, borderBottomColor: colors.border, backgroundColor: colors.cardBackground },
  flaggedLine: { backgroundColor: colors.accentSoft },
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.xs, paddingLeft: spacing.sm },
  fill: { flex: 1 },
  cell: {
    minWidth: 48,
    maxWidth: '30%',
    minHeight: CELL_HEIGHT,
    marginTop: CELL_MARGIN,
    borderRadius: radii.thumbnail,
    borderWidth: 2,
    borderColor: colors.transparent,
    backgroundColor: colors.chipBackground,
    // On Android a centered single-line input keeps every drag that starts on it, so the Editor would not scroll.
    ...Platform.select({
      android: { paddingHorizontal: spacing.sm },
      default: { paddingHorizontal: 3, textAlign: 'center' },
    }),
  },
  strongText: { fontFamily: fontFamilies.semibold },
  lightText: { fontFamily: fontFamilies.medium, fontSize: typography.small.fontSize },
  flaggedCell: { backgroundColor: colors.cardBackground },
  flaggedQuantity: { borderColor: colors.accent },
  focusedCell: { borderColor: colors.primary },
  invalidCell: { borderColor: colors.danger },
  texts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    marginLeft: spacing.sm,
    paddingVertical: TEXT_MARGIN,
    overflow: 'hidden',
  },
  name: { lineHeight: typography.body.lineHeight, maxWidth: '100%' },
  // The comma hangs in the column gap, so it is clipped when the note wraps to a line of its own.
  comma: { position: 'absolute', left: -spacing.sm },
  inlineNote: { flexGrow: 1, maxWidth: '100%' },
  note: {
    ...typography.small,
    marginTop: TEXT_MARGIN,
    marginBottom: -TEXT_MARGIN,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  fullWidth: { width: '100%' },
  error: { paddingHorizontal: spacing.md, paddingBottom: spacing.sm },
}));
