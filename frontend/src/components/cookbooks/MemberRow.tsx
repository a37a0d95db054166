import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Member, MemberDetail } from '@/api/generated';
import { Avatar } from '@/components/common/Avatar';
import { IconButton } from '@/components/common/IconButton';
import { Pill } from '@/components/common/Pill';
import { Span, Text } from '@/components/common/Text';
import { formatDate } from '@/domain/dates';
import { formatCount } from '@/domain/formatting';
import { usePerson } from '@/hooks/usePeople';
import { useIsNarrow } from '@/hooks/useWindowClass';
import { spacing } from '@/styles/theme';

const ROLE_PILLS = { owner: <Pill label="Owner" tone="accentSoft" />, member: <Pill label="Member" /> };

interface MemberRowProps {
  member: Member;
  /** Undefined until the counts have loaded. */
  detail: MemberDetail | undefined;
  isCurrentUser: boolean;
  onOpenMenu?: () => void;
}

export function MemberRow({ member, detail, isCurrentUser, onOpenMenu }: MemberRowProps): ReactNode {
  const { name } = usePerson(member.user_id);
  const isNarrow = useIsNarrow();
  return (
    <View style={[styles.row, onOpenMenu && styles.rowWithMenu]}>
      <Avatar userId={member.user_id} size={40} />
      <View accessible style={styles.texts}>
        <Text variant="label">
          {name}
          {isCurrentUser && (
            <Span font="regular" color="textMuted">
              {' (you)'}
            </Span>
          )}
        </Text>
        <Text variant="caption" color="textMuted">
          {detail
            ? `${formatCount(detail.recipe_count, 'recipe')} · ${formatCount(detail.edit_count, 'edit')}`
            : `Joined ${formatDate(member.joined_at)}`}
        </Text>
        {isNarrow && member.role === 'owner' && <View style={styles.stackedPill}>{ROLE_PILLS.owner}</View>}
      </View>
      {!isNarrow && ROLE_PILLS[member.role]}
      {onOpenMenu && (
        <IconButton
          icon="ellipsis-vertical"
          variant="mutedText"
          accessibilityLabel={`Options for ${name}`}
          onPress={onOpenMenu}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 59, flexDirection: 'row', alignItems: 'center', paddingHorizontal: spacing.md },
  rowWithMenu: { paddingRight: spacing.xs },
  stackedPill: { alignSelf: 'flex-start', marginTop: spacing.xs },
  texts: { flex: 1, paddingLeft: spacing.md, paddingRight: spacing.xs, paddingVertical: spacing.sm },
});
