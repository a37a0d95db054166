import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Cookbook, Invite } from '@/api/generated';
import { Banner, OfflineBanner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { GroupLabel } from '@/components/common/GroupLabel';
import { Sheet } from '@/components/common/Sheet';
import { Skeleton } from '@/components/common/Skeleton';
import { RetryBanner } from '@/components/sync/RetryBanner';
import { MAX_MEMBER_COUNT } from '@/domain/cookbooks/invites';
import { useCreateInvite, useInvites } from '@/hooks/useInvites';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useSheetTarget } from '@/hooks/useSheetTarget';
import { showErrorToast } from '@/stores/toast';
import { radii, spacing } from '@/styles/theme';
import { InvitePrompt, InviteTile } from './InviteTile';
import { PendingInvites } from './PendingInvites';

/** The owner's part of Members: the newest invite above children, and all pending invites below. */
export function InviteManager({ cookbook, children }: { cookbook: Cookbook; children: ReactNode }): ReactNode {
  const isOnline = useIsOnline();
  const { data: invites = [], isLoading, error, refetch } = useInvites(cookbook.id);
  const createInvite = useCreateInvite(cookbook.id);
  const shareSheet = useSheetTarget<Invite>();
  const [newestInvite] = invites;
  const isFull = cookbook.members.length >= MAX_MEMBER_COUNT;

  const createButton = (
    <Button
      label={newestInvite ? 'New invite' : 'Create an invite'}
      variant={newestInvite ? 'text' : 'primary'}
      icon="add"
      isCompact
      disabled={!isOnline || isFull}
      isLoading={createInvite.isPending}
      // Below the members, the tile may be out of view, so a further invite opens in a sheet.
      onPress={() =>
        createInvite.mutate(undefined, { onSuccess: newestInvite && shareSheet.open, onError: showErrorToast })
      }
    />
  );

  function renderTile(): ReactNode {
    if (isFull) {
      const message = `It has all ${MAX_MEMBER_COUNT} members. Remove someone to invite another person.`;
      return <Banner icon="people-outline" title="This cookbook is full" message={message} />;
    }
    if (newestInvite) return <InviteTile invite={newestInvite} cookbookName={cookbook.name} />;
    if (isLoading) {
      return (
        <View accessible role="progressbar" aria-label="Loading invites">
          <Skeleton height={140} radius={radii.card} />
        </View>
      );
    }
    if (error && isOnline) return <RetryBanner title="Couldn't load invites" error={error} onRetry={refetch} />;
    return <InvitePrompt>{createButton}</InvitePrompt>;
  }

  return (
    <>
      <OfflineBanner message="Invites need a connection." />
      {renderTile()}
      {children}
      {newestInvite && <GroupLabel label="Pending invites" trailing={createButton} style={styles.label} />}
      <PendingInvites cookbookId={cookbook.id} invites={invites} onShare={shareSheet.open} />
      <Sheet isOpen={shareSheet.isOpen} onClose={shareSheet.close} overline={cookbook.name} title="Send this invite">
        {shareSheet.target && <InviteTile invite={shareSheet.target} cookbookName={cookbook.name} />}
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({ label: { marginVertical: -spacing.sm, marginRight: -spacing.md } });
