import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Cookbook } from '@/api/generated';
import { RowGroup } from '@/components/common/Card';
import { GroupLabel } from '@/components/common/GroupLabel';
import { Header } from '@/components/common/Header';
import { IconButton } from '@/components/common/IconButton';
import { ScrollScreen } from '@/components/common/Screen';
import { Text } from '@/components/common/Text';
import { CookbookMenu } from '@/components/cookbooks/CookbookMenu';
import { InviteManager } from '@/components/cookbooks/InviteManager';
import { MemberRow } from '@/components/cookbooks/MemberRow';
import { MemberSheets, type MemberAction } from '@/components/cookbooks/MemberSheets';
import { MissingCookbook } from '@/components/cookbooks/MissingCookbook';
import { MAX_MEMBER_COUNT } from '@/domain/cookbooks/invites';
import { useCookbook } from '@/hooks/useCookbooks';
import { useMemberDetails } from '@/hooks/useMembers';
import { usePeople, usePerson } from '@/hooks/usePeople';
import { useSheetTarget } from '@/hooks/useSheetTarget';
import type { ScreenProps } from '@/navigation/types';
import { useUserId } from '@/stores/session';
import { spacing } from '@/styles/theme';

function MemberList({
  cookbook,
  onOpenMenu,
}: {
  cookbook: Cookbook;
  onOpenMenu?: (memberId: string) => void;
}): ReactNode {
  const userId = useUserId();
  const { data: details } = useMemberDetails(cookbook.id);
  const count = <Text variant="caption" color="textMuted">{`${cookbook.members.length} of ${MAX_MEMBER_COUNT}`}</Text>;
  return (
    <>
      <GroupLabel label="In this cookbook" trailing={count} style={styles.label} />
      <RowGroup>
        {cookbook.members.map((member) => (
          <MemberRow
            key={member.user_id}
            member={member}
            detail={details?.find((detail) => detail.user_id === member.user_id)}
            isCurrentUser={member.user_id === userId}
            onOpenMenu={onOpenMenu && (() => onOpenMenu(member.user_id))}
          />
        ))}
      </RowGroup>
    </>
  );
}

function Members({ cookbook }: { cookbook: Cookbook }): ReactNode {
  const isOwner = useUserId() === cookbook.owner_id;
  const people = usePeople(cookbook.members.map((member) => member.user_id));
  const memberSheet = useSheetTarget<MemberAction>();
  const owner = usePerson(cookbook.owner_id);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const openMenu = (): void => setIsMenuOpen(true);

  function openMemberMenu(memberId: string): void {
    const person = people.find(({ id }) => id === memberId);
    if (memberId === cookbook.owner_id) openMenu();
    else if (person) memberSheet.open({ person, step: 'menu' });
  }

  const menuButton = <IconButton icon="ellipsis-horizontal" accessibilityLabel="Cookbook options" onPress={openMenu} />;
  const memberList = <MemberList cookbook={cookbook} onOpenMenu={isOwner ? openMemberMenu : undefined} />;
  return (
    <ScrollScreen header={<Header title="Members" subtitle={cookbook.name} trailing={menuButton} />}>
      {isOwner ? <InviteManager cookbook={cookbook}>{memberList}</InviteManager> : memberList}
      {!isOwner && (
        <Text variant="small" color="textMuted" align="center">
          {`Someone missing? Ask ${owner.name} to send an invite.`}
        </Text>
      )}
      <MemberSheets cookbook={cookbook} sheet={memberSheet} />
      <CookbookMenu isOpen={isMenuOpen} onClose={() => setIsMenuOpen(false)} cookbook={cookbook} />
    </ScrollScreen>
  );
}

export function MembersScreen({ route }: ScreenProps<'Members'>): ReactNode {
  const cookbook = useCookbook(route.params.cookbookId);
  return cookbook ? <Members cookbook={cookbook} /> : <MissingCookbook />;
}

const styles = StyleSheet.create({ label: { marginTop: spacing.sm, marginBottom: -spacing.xs } });
