import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Chip } from '@/components/common/Chip';
import { MenuSheet, type MenuItem } from '@/components/common/MenuSheet';
import { capitalizeText } from '@/domain/formatting';
import { useCookbooks } from '@/hooks/useCookbooks';
import type { Library } from '@/hooks/useLibrary';
import { spacing } from '@/styles/theme';

const ALL_COOKBOOKS_LABEL = 'All cookbooks';
/** Less used tags are reached through search. */
const MAX_TAG_CHIP_COUNT = 30;

export function LibraryFilters({ library }: { library: Library }): ReactNode {
  const { selectedCookbook, tags, selectedTag, updateFilter } = library;
  const cookbooks = useCookbooks();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const cookbookLabel = selectedCookbook?.name ?? ALL_COOKBOOKS_LABEL;
  const cookbookItems: MenuItem[] = [
    {
      label: ALL_COOKBOOKS_LABEL,
      icon: 'library-outline',
      isSelected: !selectedCookbook,
      onPress: () => updateFilter({ cookbookId: null }),
    },
    ...cookbooks.map(({ id, name, kind }): MenuItem => ({
      label: name,
      icon: kind === 'family' ? 'people-outline' : 'lock-closed-outline',
      isSelected: id === selectedCookbook?.id,
      onPress: () => updateFilter({ cookbookId: id }),
    })),
  ];

  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.chips}
    >
      <Chip
        label={cookbookLabel}
        accessibilityLabel={`Filter by cookbook: ${cookbookLabel}`}
        icon="book"
        trailingIcon="chevron-down"
        isSelected
        onPress={() => setIsPickerOpen(true)}
      />
      {tags.slice(0, MAX_TAG_CHIP_COUNT).map((tag) => (
        <Chip
          key={tag}
          label={capitalizeText(tag)}
          accessibilityLabel={`Filter by tag: ${tag}`}
          icon={tag === selectedTag ? 'checkmark' : undefined}
          isSelected={tag === selectedTag}
          onPress={() => updateFilter({ tag: tag === selectedTag ? null : tag })}
        />
      ))}
      <MenuSheet
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        title="Show recipes from"
        items={cookbookItems}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.md, paddingBottom: 6 },
});
