import { useEffect, type ReactNode } from 'react';
import { Keyboard, ScrollView, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@/components/common/IconButton';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { appendQuantityKey, FRACTION_KEYS } from '@/domain/editor/edits';
import { COMMON_UNITS } from '@/domain/quantities/units';
import { useRecipeFormContext } from '@/hooks/useRecipeForm';
import { setLineFocus, useLineFocusStore } from '@/stores/editor';
import { createStyles, radii, sizes, spacing } from '@/styles/theme';
import { focusField } from './FormInput';

export const TOOLBAR_HEIGHT = sizes.touchTarget + 2 * spacing.sm;

/** The decimal keypad lacks the characters of "2-3" and "1 1/2". */
const QUANTITY_KEYS = [...FRACTION_KEYS, '-', '/', ' '];
const KEY_NAMES: Record<string, string> = { '-': 'Range dash', '/': 'Fraction slash', ' ': 'Space' };

/** Sits above the keyboard, with fractions while a quantity is edited and common units while a unit is. */
export function AmountToolbar(): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { getValues, setValue, clearErrors } = useRecipeFormContext();
  const focus = useLineFocusStore((state) => state.focus);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidHide', () => setLineFocus(null));
    return () => {
      subscription.remove();
      setLineFocus(null);
    };
  }, []);

  if (!focus || focus.field === 'text') return null;
  const isQuantity = focus.field === 'quantity';
  const fieldName = `ingredients.${focus.lineId}.${focus.field}` as const;
  const nextFieldName = `ingredients.${focus.lineId}.${isQuantity ? 'unit' : 'name'}` as const;

  function pressKey(key: string): void {
    setValue(fieldName, isQuantity ? appendQuantityKey(getValues(fieldName), key) : key);
    clearErrors(fieldName);
    focusField(isQuantity ? fieldName : nextFieldName);
  }

  return (
    <KeyboardStickyView offset={{ opened: insets.bottom }} style={styles.anchor}>
      <View role="toolbar" style={[styles.toolbar, { paddingBottom: insets.bottom }]}>
        <ScrollView
          key={focus.field}
          horizontal
          keyboardShouldPersistTaps="always"
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.keys}
        >
          {(isQuantity ? QUANTITY_KEYS : COMMON_UNITS).map((key) => (
            <Touchable
              key={key}
              accessibilityLabel={KEY_NAMES[key] ?? key}
              onPress={() => pressKey(key)}
              style={styles.key}
            >
              <Text font="medium" maxFontSizeMultiplier={1.4} style={isQuantity && key !== ' ' && styles.symbol}>
                {key.trim() || 'space'}
              </Text>
            </Touchable>
          ))}
        </ScrollView>
        <IconButton
          icon="arrow-forward"
          variant="primary"
          accessibilityLabel="Next field"
          onPress={() => focusField(nextFieldName)}
          style={styles.nextButton}
        />
      </View>
    </KeyboardStickyView>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  anchor: { position: 'absolute', left: 0, right: 0, bottom: 0 },
  toolbar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surfaceRaised,
    boxShadow: shadows.actionBar,
  },
  keys: { gap: 6, padding: spacing.sm },
  key: {
    minWidth: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 10,
    borderRadius: radii.thumbnail,
    backgroundColor: colors.chipBackground,
  },
  symbol: { fontSize: 20, lineHeight: 26 },
  nextButton: { margin: spacing.sm },
}));
