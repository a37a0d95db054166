import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { ConfirmSheet } from '@/components/common/ConfirmSheet';
import { IconButton } from '@/components/common/IconButton';
import { MenuSheet, type MenuItem } from '@/components/common/MenuSheet';
import { MoveCopySheet } from '@/components/cookbooks/MoveCopySheet';
import { useCookbook } from '@/hooks/useCookbooks';
import { useDeleteRecipe } from '@/hooks/useDeleteRecipe';
import type { LocalRecipe } from '@/hooks/useRecipes';
import { useUserId } from '@/stores/session';

interface RecipeMenuProps {
  recipe: LocalRecipe;
  hasShadow: boolean;
}

/** The "more" button of Recipe Detail, with the sheets that it leads to. */
export function RecipeMenu({ recipe, hasShadow }: RecipeMenuProps): ReactNode {
  const navigation = useNavigation();
  const userId = useUserId();
  const cookbook = useCookbook(recipe.cookbook_id);
  const deleteRecipe = useDeleteRecipe();
  const [openSheet, setOpenSheet] = useState<'menu' | 'moveCopy' | 'delete' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const canDelete = userId === recipe.created_by || userId === cookbook?.owner_id;
  const deletionScope = cookbook?.kind === 'family' ? `It will be gone for everyone in ${cookbook.name}. ` : '';

  const items: MenuItem[] = [
    { label: 'History', icon: 'time-outline', onPress: () => navigation.navigate('History', { recipeId: recipe.id }) },
    { label: 'Move or copy', icon: 'copy-outline', onPress: () => setOpenSheet('moveCopy') },
    {
      label: 'Delete',
      description: canDelete ? undefined : 'Only the person who added it or the owner can.',
      icon: 'trash-outline',
      isDestructive: true,
      disabled: !canDelete,
      onPress: () => setOpenSheet('delete'),
    },
  ];

  function confirmDeletion(): void {
    closeSheet();
    deleteRecipe.mutate(recipe);
    navigation.goBack();
  }

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        accessibilityLabel="More actions"
        hasShadow={hasShadow}
        onPress={() => setOpenSheet('menu')}
      />
      <MenuSheet isOpen={openSheet === 'menu'} onClose={closeSheet} title={recipe.content.title} items={items} />
      <MoveCopySheet isOpen={openSheet === 'moveCopy'} onClose={closeSheet} recipe={recipe} />
      <ConfirmSheet
        isOpen={openSheet === 'delete'}
        onClose={closeSheet}
        title="Delete this recipe?"
        message={`${deletionScope}You can restore it from Recently deleted for 30 days.`}
        confirmLabel="Delete recipe"
        isDestructive
        onConfirm={confirmDeletion}
      />
    </>
  );
}
