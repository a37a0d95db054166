import { useState, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { AddItemSheet } from '@/components/cart/AddItemSheet';
import { AisleCard } from '@/components/cart/AisleCard';
import { CartHeader } from '@/components/cart/CartHeader';
import { EditLineSheet } from '@/components/cart/EditLineSheet';
import { EmptyCart } from '@/components/cart/EmptyCart';
import { SourceChips } from '@/components/cart/SourceChips';
import { OfflineBanner } from '@/components/common/Banner';
import { Screen, useBottomPadding } from '@/components/common/Screen';
import type { CartLine } from '@/domain/cart/merge';
import { useCart } from '@/hooks/useCart';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useRefresh } from '@/hooks/useRefresh';
import { spacing } from '@/styles/theme';

export function CartScreen(): ReactNode {
  const { items, sections, checkedLines, sources } = useCart();
  const refreshProps = useRefresh();
  const paddingBottom = useBottomPadding();
  const isOnline = useIsOnline();
  const [isAddSheetOpen, setIsAddSheetOpen] = useState(false);
  const [editedLine, setEditedLine] = useState<CartLine>();
  const openAddSheet = () => setIsAddSheetOpen(true);

  const listHeader = (
    <View style={styles.listHeader}>
      {!isOnline && (
        <View style={styles.banner}>
          <OfflineBanner message="Keep shopping. Your changes sync later." />
        </View>
      )}
      {sources.length > 0 && <SourceChips sources={sources} />}
    </View>
  );
  return (
    <Screen header={<CartHeader items={items} checkedLines={checkedLines} onAdd={openAddSheet} />}>
      {sections.length === 0 ? (
        <EmptyCart onAdd={openAddSheet} />
      ) : (
        <FlatList
          {...refreshProps}
          data={sections}
          keyExtractor={({ aisle }) => aisle}
          renderItem={({ item }) => <AisleCard section={item} onEdit={setEditedLine} />}
          ListHeaderComponent={listHeader}
          contentContainerStyle={{ paddingBottom }}
        />
      )}
      <AddItemSheet isOpen={isAddSheetOpen} onClose={() => setIsAddSheetOpen(false)} />
      <EditLineSheet openLine={editedLine} onClose={() => setEditedLine(undefined)} />
    </Screen>
  );
}

const styles = StyleSheet.create({ listHeader: { gap: spacing.sm }, banner: { paddingHorizontal: spacing.lg } });
