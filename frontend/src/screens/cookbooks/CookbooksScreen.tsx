import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import type { Cookbook } from '@/api/generated';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { ErrorState } from '@/components/common/ErrorState';
import { GroupLabel } from '@/components/common/GroupLabel';
import { TabHeader } from '@/components/common/Header';
import { IconButton } from '@/components/common/IconButton';
import { ListRow } from '@/components/common/ListRow';
import { Screen, useBottomPadding } from '@/components/common/Screen';
import { Skeleton } from '@/components/common/Skeleton';
import { CookbookCard } from '@/components/cookbooks/CookbookCard';
import { CookbookFormSheet } from '@/components/cookbooks/CookbookFormSheet';
import { FamilyCookbookPrompt } from '@/components/cookbooks/FamilyCookbookPrompt';
import { openCookbook } from '@/components/cookbooks/navigation';
import { buildCookbookList, PERSONAL_COLUMN_COUNT, type CookbookListItem } from '@/domain/cookbooks/listLayout';
import { useCookbooks } from '@/hooks/useCookbooks';
import { useRefresh } from '@/hooks/useRefresh';
import { useSyncStatus } from '@/hooks/useSyncStatus';
import { useIsNarrow } from '@/hooks/useWindowClass';
import { radii, spacing } from '@/styles/theme';

function FirstSyncPlaceholder({ error }: { error: unknown }): ReactNode {
  const { refreshing, onRefresh } = useRefresh();
  if (error && !refreshing)
    return <ErrorState title="Couldn't load your cookbooks" error={error} onRetry={onRefresh} />;
  return (
    <View accessible role="progressbar" aria-label="Loading" style={styles.skeleton}>
      <Skeleton height={300} radius={radii.card} />
      <Skeleton height={220} width="48%" radius={radii.card} />
    </View>
  );
}

function CookbookList({ onCreate }: { onCreate: () => void }): ReactNode {
  const navigation = useNavigation();
  const paddingBottom = useBottomPadding();
  const refreshProps = useRefresh();
  const items = buildCookbookList(useCookbooks());

  function renderItem({ item, index }: { item: CookbookListItem; index: number }): ReactElement {
    if (item.type === 'label')
      return <GroupLabel label={item.label} style={[styles.label, index > 0 && styles.section]} />;
    if (item.type === 'familyPrompt') return <FamilyCookbookPrompt onCreate={onCreate} />;
    return (
      <View style={styles.row}>
        {item.cookbooks.map((cookbook, columnIndex) => (
          <CookbookCard key={columnIndex} cookbook={cookbook} />
        ))}
        {item.type === 'personal' && item.cookbooks.length < PERSONAL_COLUMN_COUNT && <View style={styles.spacer} />}
      </View>
    );
  }

  const footer = (
    <Card>
      <ListRow label="Recently deleted" icon="trash-outline" onPress={() => navigation.navigate('RecentlyDeleted')} />
    </Card>
  );
  return (
    <FlatList
      {...refreshProps}
      data={items}
      keyExtractor={(item) => item.key}
      renderItem={renderItem}
      ListFooterComponent={footer}
      contentContainerStyle={{ paddingHorizontal: spacing.lg, paddingBottom }}
    />
  );
}

export function CookbooksScreen(): ReactNode {
  const navigation = useNavigation();
  const { hasSynced, error } = useSyncStatus();
  const [isCreating, setIsCreating] = useState(false);
  const isNarrow = useIsNarrow();
  const startJoining = (): void => navigation.navigate('JoinCookbook');
  const startCreating = (): void => setIsCreating(true);

  function openNewCookbook(cookbook: Cookbook): void {
    setIsCreating(false);
    openCookbook(cookbook.id);
  }

  const actions = (
    <>
      {isNarrow ? (
        <IconButton icon="key-outline" accessibilityLabel="Join" onPress={startJoining} />
      ) : (
        <Button label="Join" icon="key-outline" variant="outline" isCompact onPress={startJoining} />
      )}
      <IconButton icon="add" variant="primary" hasShadow accessibilityLabel="New cookbook" onPress={startCreating} />
    </>
  );
  return (
    <Screen header={<TabHeader title="Cookbooks" trailing={actions} />}>
      {hasSynced ? <CookbookList onCreate={startCreating} /> : <FirstSyncPlaceholder error={error} />}
      <CookbookFormSheet isOpen={isCreating} onClose={() => setIsCreating(false)} onSaved={openNewCookbook} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.xxl, padding: spacing.lg },
  label: { paddingVertical: spacing.sm },
  section: { paddingTop: spacing.md },
  row: { flexDirection: 'row', gap: spacing.md, paddingBottom: spacing.md },
  spacer: { flex: 1 },
});
