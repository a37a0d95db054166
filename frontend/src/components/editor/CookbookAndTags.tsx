import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { OFFLINE_MESSAGE } from '@/api/errors';
import type { Cookbook, Recipe } from '@/api/generated';
import { Chip } from '@/components/common/Chip';
import { MenuSheet, type MenuItem } from '@/components/common/MenuSheet';
import { MAX_COUNTS } from '@/domain/editor/limits';
import { formatCount } from '@/domain/formatting';
import { useCookbooks } from '@/hooks/useCookbooks';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useRecipeFormContext, useTargetCookbook } from '@/hooks/useRecipeForm';
import { useUserId } from '@/stores/session';
import { showToast } from '@/stores/toast';
import { spacing } from '@/styles/theme';
import { TagSheet } from './TagSheet';

function CookbookField({ recipe }: { recipe: Recipe | undefined }): ReactNode {
  const { setValue } = useRecipeFormContext();
  const cookbooks = useCookbooks();
  const selected = useTargetCookbook();
  const isOnline = useIsOnline();
  const userId = useUserId();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isMove = !!recipe?.cookbook_id;
  const isLocked = isMove && recipe.created_by !== userId;
  const name = selected?.name ?? 'My recipes';

  function openSheet(): void {
    if (isLocked) showToast('Only the person who added a recipe can move it.');
    else if (isMove && !isOnline) showToast(`${OFFLINE_MESSAGE}. Moving a recipe needs a connection.`);
    else setIsSheetOpen(true);
  }

  function createItem({ id, name, kind, members }: Cookbook): MenuItem {
    return {
      label: name,
      icon: kind === 'family' ? 'people-outline' : 'lock-closed-outline',
      description: kind === 'family' ? `Family Cookbook · ${formatCount(members.length, 'member')}` : 'Only you',
      isSelected: id === selected?.id,
      onPress: () => setValue('cookbookId', id),
    };
  }

  return (
    <>
      <Chip
        isSelected
        icon="book"
        trailingIcon={isLocked ? undefined : 'chevron-down'}
        label={name}
        accessibilityLabel={`Cookbook, ${name}`}
        onPress={openSheet}
      />
      <MenuSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={isMove ? 'Move to' : 'Save to'}
        items={cookbooks.map(createItem)}
      />
    </>
  );
}

function TagFields(): ReactNode {
  const { control, setValue } = useRecipeFormContext();
  const tags = useWatch({ control, name: 'tags' });
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function changeTags(nextTags: string[]): void {
    setValue('tags', nextTags);
    setIsSheetOpen(false);
  }

  return (
    <>
      {tags.map((tag) => (
        <Chip
          key={tag}
          label={tag}
          trailingIcon="close"
          accessibilityLabel={`Remove tag ${tag}`}
          onPress={() => changeTags(tags.filter((other) => other !== tag))}
        />
      ))}
      {tags.length < MAX_COUNTS.tags && (
        <Chip icon="add" label="Tag" accessibilityLabel="Add tag" onPress={() => setIsSheetOpen(true)} />
      )}
      <TagSheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} tags={tags} onChange={changeTags} />
    </>
  );
}

export function CookbookAndTags({ recipe }: { recipe: Recipe | undefined }): ReactNode {
  return (
    <View style={styles.row}>
      <CookbookField recipe={recipe} />
      <TagFields />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: spacing.xs },
});
