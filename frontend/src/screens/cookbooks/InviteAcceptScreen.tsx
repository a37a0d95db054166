import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { describeError, getErrorCode } from '@/api/errors';
import type { InvitePreview } from '@/api/generated';
import { InitialAvatar } from '@/components/common/Avatar';
import { OfflineBanner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { ErrorState } from '@/components/common/ErrorState';
import { ErrorText } from '@/components/common/ErrorText';
import { Header } from '@/components/common/Header';
import { Pill } from '@/components/common/Pill';
import { ScrollScreen, useBottomPadding } from '@/components/common/Screen';
import { Skeleton } from '@/components/common/Skeleton';
import { Span, Text } from '@/components/common/Text';
import { INVITE_ART_SIZE, InviteArt } from '@/components/cookbooks/InviteArt';
import { MutationSheet } from '@/components/cookbooks/MutationSheet';
import { openCookbook, returnToCookbooks } from '@/components/cookbooks/navigation';
import { formatCount } from '@/domain/formatting';
import { useAcceptInvite, useDeclineInvite, useInvitePreview } from '@/hooks/useInvites';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { ScreenProps } from '@/navigation/types';
import { radii, spacing } from '@/styles/theme';

/** The height of everything but the art, which shrinks so that the text stays in the first viewport. */
const RESERVED_HEIGHT = 510;
const LONG_NAME_EXTRA_HEIGHT = 60;
const MIN_ART_SCALE = 0.5;
const LONG_NAME_LENGTH = 16;

function InviteSummary({ preview }: { preview: InvitePreview }): ReactNode {
  const { height } = useWindowDimensions();
  const { inviter, cookbook_name: cookbookName } = preview;
  const hasLongName = Math.max(inviter.display_name.length, cookbookName.length) > LONG_NAME_LENGTH;
  const artHeight = height - RESERVED_HEIGHT - (hasLongName ? LONG_NAME_EXTRA_HEIGHT : 0);
  const artScale = Math.min(1, Math.max(MIN_ART_SCALE, artHeight / INVITE_ART_SIZE.height));
  return (
    <View style={styles.summary}>
      <InviteArt title={cookbookName} scale={artScale} />
      <InitialAvatar name={inviter.display_name} avatarColor={inviter.avatar_color} size={56} style={styles.avatar} />
      <Text
        role="heading"
        variant={inviter.display_name.length > LONG_NAME_LENGTH ? 'heading' : 'display'}
        align="center"
      >{`${inviter.display_name} invited you`}</Text>
      <Text color="textMuted" align="center" style={styles.message}>
        Join{' '}
        <Span font="semibold" color="text">
          {cookbookName}
        </Span>{' '}
        to cook its recipes and add your own.
      </Text>
      <View style={styles.counts}>
        <Pill label={formatCount(preview.recipe_count, 'recipe')} tone="primarySoft" icon="book" />
        <Pill label={formatCount(preview.member_count, 'member')} tone="accentSoft" icon="people" />
      </View>
    </View>
  );
}

function InviteActions({ code, joinedCookbookId }: { code: string; joinedCookbookId: string | null }): ReactNode {
  const isOnline = useIsOnline();
  const acceptInvite = useAcceptInvite(code);
  const declineInvite = useDeclineInvite(code);
  const [isDeclining, setIsDeclining] = useState(false);

  if (joinedCookbookId) {
    return (
      <>
        <Text variant="small" color="textMuted" align="center">
          {"You're already a member."}
        </Text>
        <Button label="Open cookbook" onPress={() => openCookbook(joinedCookbookId)} />
      </>
    );
  }
  return (
    <>
      <OfflineBanner message="Joining needs a connection." />
      <ErrorText message={acceptInvite.error && describeError(acceptInvite.error)} />
      <View>
        <Button
          label="Join cookbook"
          disabled={!isOnline}
          isLoading={acceptInvite.isPending}
          onPress={() => acceptInvite.mutate(undefined, { onSuccess: (cookbook) => openCookbook(cookbook.id) })}
        />
        <Button
          label="Decline"
          variant="text"
          disabled={!isOnline || acceptInvite.isPending}
          onPress={() => setIsDeclining(true)}
        />
      </View>
      <MutationSheet
        isOpen={isDeclining}
        onClose={() => setIsDeclining(false)}
        title="Decline this invite?"
        message="Its code will stop working. You'd need a new invite to join later."
        confirmLabel="Decline invite"
        isDestructive
        mutation={declineInvite}
        onSuccess={returnToCookbooks}
      />
    </>
  );
}

function InviteSkeleton(): ReactNode {
  return (
    <View accessible role="progressbar" aria-label="Loading" style={styles.summary}>
      <Skeleton width={208} height={276} radius={radii.card} />
      <Skeleton width="70%" height={32} style={styles.avatar} />
      <Skeleton width="50%" height={16} />
    </View>
  );
}

function InvalidInvite({ onEnterCode }: { onEnterCode: () => void }): ReactNode {
  return (
    <EmptyState
      icon="mail-open-outline"
      title="This invite is no longer valid"
      message="It may have expired or been used. Check the code, or ask for a new one."
    >
      <Button label="Enter a code" variant="secondary" onPress={onEnterCode} />
    </EmptyState>
  );
}

export function InviteAcceptScreen({ route, navigation }: ScreenProps<'InviteAccept'>): ReactNode {
  const { code } = route.params;
  const { data: preview, error, refetch } = useInvitePreview(code);
  const paddingBottom = useBottomPadding();
  const isInvalid = getErrorCode(error) === 'invalid_invite';

  function renderContent(): ReactNode {
    if (isInvalid) return <InvalidInvite onEnterCode={() => navigation.popTo('JoinCookbook')} />;
    if (preview) return <InviteSummary preview={preview} />;
    if (error) return <ErrorState title="Couldn't open this invite" error={error} onRetry={refetch} />;
    return <InviteSkeleton />;
  }

  const footer = preview && !isInvalid && (
    <View style={[styles.footer, { paddingBottom }]}>
      <InviteActions key={code} code={code} joinedCookbookId={preview.joined_cookbook_id} />
    </View>
  );
  return (
    <ScrollScreen header={<Header leading="close" />} footer={footer}>
      {renderContent()}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  footer: { gap: spacing.md, paddingHorizontal: spacing.xxl },
  summary: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  avatar: { marginTop: spacing.md, marginBottom: spacing.xs },
  message: { maxWidth: 290 },
  counts: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: spacing.sm, marginTop: spacing.sm },
});
