import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Invite } from '@/api/generated';
import { Button } from '@/components/common/Button';
import { RowGroup } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { ListRow } from '@/components/common/ListRow';
import type { SheetStateProps } from '@/components/common/Sheet';
import { formatInviteCode, formatTimeLeft } from '@/domain/cookbooks/invites';
import { useRevokeInvite } from '@/hooks/useInvites';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useSheetTarget } from '@/hooks/useSheetTarget';
import { createStyles, radii } from '@/styles/theme';
import { MutationSheet } from './MutationSheet';

function RevokeSheet({
  cookbookId,
  invite,
  ...props
}: SheetStateProps & { cookbookId: string; invite: Invite }): ReactNode {
  const revokeInvite = useRevokeInvite(cookbookId, invite.id);
  return (
    <MutationSheet
      {...props}
      title="Revoke this invite?"
      message={`The code ${formatInviteCode(invite.code)} and its link will stop working.`}
      confirmLabel="Revoke invite"
      isDestructive
      mutation={revokeInvite}
    />
  );
}

interface PendingInvitesProps {
  cookbookId: string;
  invites: Invite[];
  onShare: (invite: Invite) => void;
}

export function PendingInvites({ cookbookId, invites, onShare }: PendingInvitesProps): ReactNode {
  const styles = useStyles();
  const isOnline = useIsOnline();
  const { target, isOpen, open, close } = useSheetTarget<Invite>();
  const envelope = (
    <View style={styles.envelope}>
      <Icon name="mail-outline" size={18} color="textMuted" />
    </View>
  );
  return (
    <>
      <RowGroup>
        {invites.map((invite) => (
          <View key={invite.id} style={styles.row}>
            <ListRow
              label={formatInviteCode(invite.code)}
              description={`Expires in ${formatTimeLeft(invite.expires_at)}`}
              leading={envelope}
              trailing={null}
              onPress={() => onShare(invite)}
              style={styles.invite}
            />
            <Button
              label="Revoke"
              accessibilityLabel={`Revoke ${formatInviteCode(invite.code)}`}
              variant="dangerText"
              isCompact
              disabled={!isOnline}
              onPress={() => open(invite)}
            />
          </View>
        ))}
      </RowGroup>
      {target && <RevokeSheet isOpen={isOpen} onClose={close} cookbookId={cookbookId} invite={target} />}
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  invite: { flex: 1, minHeight: 59 },
  envelope: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.controlOutline,
  },
}));
