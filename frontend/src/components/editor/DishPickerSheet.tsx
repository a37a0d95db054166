import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import type { Cover, DishForm } from '@/api/generated';
import { Button } from '@/components/common/Button';
import { ErrorState } from '@/components/common/ErrorState';
import { SearchField } from '@/components/common/SearchField';
import { SelectionMark } from '@/components/common/SelectionMark';
import { Sheet, type SheetStateProps } from '@/components/common/Sheet';
import { Skeleton } from '@/components/common/Skeleton';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { foldText } from '@/domain/formatting';
import { getDishFormImageUrl, useDishForms } from '@/hooks/useCover';
import { createStyles, radii, spacing } from '@/styles/theme';

const SKELETON_COUNT = 12;

interface DishPickerProps {
  cover: Cover;
  /** Null returns to automatic classification. */
  onSelect: (dishFormId: string | null) => void;
}

function DishOption({
  dishForm,
  isSelected,
  onPress,
}: {
  dishForm: DishForm;
  isSelected: boolean;
  onPress: () => void;
}): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      accessibilityLabel={dishForm.label}
      onPress={onPress}
      style={styles.cell}
    >
      <Image accessibilityLabel="" source={getDishFormImageUrl(dishForm.id)} style={styles.picture} />
      <Text variant="caption" font={isSelected ? 'bold' : 'medium'} align="center">
        {dishForm.label}
      </Text>
      {isSelected && (
        <View style={styles.mark}>
          <SelectionMark isSelected />
        </View>
      )}
    </Touchable>
  );
}

function DishGrid({ cover, onSelect, query }: DishPickerProps & { query: string }): ReactNode {
  const styles = useStyles();
  const { data: dishForms, error, refetch } = useDishForms();
  if (error && !dishForms) return <ErrorState title="Couldn't load the dishes" error={error} onRetry={refetch} />;

  const searchText = foldText(query.trim()).replace(/e?s$/, '');
  const matches = dishForms?.filter(({ id, label }) =>
    foldText(`${label} ${id.replaceAll('_', ' ')}`).includes(searchText),
  );
  if (matches?.length === 0) {
    return (
      <Text color="textMuted" align="center" style={styles.emptyText}>
        No dish by that name. Try what it looks like, such as soup, pie or salad.
      </Text>
    );
  }
  return (
    <View style={styles.grid}>
      {matches?.map((dishForm) => (
        <DishOption
          key={dishForm.id}
          dishForm={dishForm}
          isSelected={dishForm.id === cover.dish_form}
          onPress={() => onSelect(dishForm.id)}
        />
      )) ??
        Array.from({ length: SKELETON_COUNT }, (_, index) => (
          <View key={index} style={styles.cell}>
            <Skeleton height={100} />
          </View>
        ))}
    </View>
  );
}

function DishPicker(props: DishPickerProps): ReactNode {
  const styles = useStyles();
  const [query, setQuery] = useState('');
  // The minimum height keeps the sheet, and with it the search field, in place while the matches change.
  const { height: minHeight } = useWindowDimensions();
  return (
    <View style={[styles.picker, { minHeight }]}>
      <SearchField label="Search dishes" value={query} onChangeText={setQuery} />
      {props.cover.chosen_dish_form !== null && (
        <Button
          label="Let Kinspoon choose"
          icon="sparkles-outline"
          variant="secondary"
          isCompact
          onPress={() => props.onSelect(null)}
        />
      )}
      <DishGrid {...props} query={query} />
    </View>
  );
}

export function DishPickerSheet({ isOpen, onClose, ...pickerProps }: SheetStateProps & DishPickerProps): ReactNode {
  return (
    <Sheet isOpen={isOpen} onClose={onClose} overline="Uses one of today's paintings" title="Which dish is it?">
      <DishPicker {...pickerProps} />
    </Sheet>
  );
}

const useStyles = createStyles(({ colors }) => ({
  picker: { gap: spacing.md },
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.xs, marginHorizontal: -spacing.xs },
  cell: { width: '33.33%', gap: spacing.xs, padding: spacing.xs, borderRadius: radii.field },
  picture: { aspectRatio: 4 / 3, borderRadius: radii.thumbnail, backgroundColor: colors.chipBackground },
  mark: { position: 'absolute', top: spacing.sm, right: spacing.sm },
  emptyText: { padding: spacing.xxl },
}));
