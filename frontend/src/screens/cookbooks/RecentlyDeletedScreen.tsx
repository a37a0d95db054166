import type { ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import type { DeletedRecipe } from '@/api/generated';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { EmptyState } from '@/components/common/EmptyState';
import { ErrorState } from '@/components/common/ErrorState';
import { Header } from '@/components/common/Header';
import { IconButton } from '@/components/common/IconButton';
import { Screen, useBottomPadding } from '@/components/common/Screen';
import { SkeletonRows } from '@/components/common/Skeleton';
import { Text } from '@/components/common/Text';
import { RecipeThumbnail } from '@/components/lineage/RecipeThumbnail';
import { formatTimeLeft } from '@/domain/cookbooks/invites';
import { useCookbook } from '@/hooks/useCookbooks';
import { useDeletedRecipes } from '@/hooks/useDeletedRecipes';
import { useIsNarrow } from '@/hooks/useWindowClass';
import { showErrorToast, showToast } from '@/stores/toast';
import { spacing } from '@/styles/theme';
import { undeleteRecipe } from '@/sync/actions';

function DeletedRecipeRow({ recipe, purge_at: purgeAt }: DeletedRecipe): ReactNode {
  const cookbookName = useCookbook(recipe.cookbook_id)?.name ?? 'My recipes';
  const isNarrow = useIsNarrow();
  const { title } = recipe.content;

  function restoreRecipe(): void {
    undeleteRecipe(recipe).then(() => showToast(`Restored to ${cookbookName}`), showErrorToast);
  }

  const buttonProps = { accessibilityLabel: `Restore ${title}`, variant: 'secondary', onPress: restoreRecipe } as const;
  return (
    <Card style={styles.row}>
      <RecipeThumbnail recipe={recipe} style={styles.cover} />
      <View accessible style={styles.texts}>
        <Text variant="cardTitle" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="caption" color="textMuted" numberOfLines={1}>
          {cookbookName}
        </Text>
        <Text variant="caption" color="accentText">{`Gone in ${formatTimeLeft(purgeAt)}`}</Text>
      </View>
      {isNarrow ? (
        <IconButton {...buttonProps} icon="arrow-undo" />
      ) : (
        <Button {...buttonProps} label="Restore" isCompact />
      )}
    </Card>
  );
}

function DeletedRecipeList(): ReactNode {
  const paddingBottom = useBottomPadding();
  const { data: deletedRecipes, error, refetch } = useDeletedRecipes();
  if (error) return <ErrorState title="Couldn't load deleted recipes" error={error} onRetry={refetch} />;
  if (!deletedRecipes) return <SkeletonRows />;
  if (deletedRecipes.length === 0) {
    const message = 'A recipe that you delete waits here for 30 days, in case you change your mind.';
    return <EmptyState icon="trash-outline" title="Nothing deleted" message={message} />;
  }
  return (
    <FlatList
      data={deletedRecipes}
      keyExtractor={({ recipe }) => recipe.id}
      renderItem={({ item }) => <DeletedRecipeRow {...item} />}
      contentContainerStyle={{ paddingHorizontal: spacing.lg, paddingBottom }}
    />
  );
}

export function RecentlyDeletedScreen(): ReactNode {
  return (
    <Screen header={<Header title="Recently deleted" subtitle="Kept for 30 days" />}>
      <DeletedRecipeList />
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, marginVertical: 6, padding: spacing.md },
  cover: { width: 60, height: 60 },
  texts: { flex: 1, gap: 1 },
});
