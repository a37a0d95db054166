import { setStringAsync } from 'expo-clipboard';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Invite } from '@/api/generated';
import { Button } from '@/components/common/Button';
import { Text } from '@/components/common/Text';
import { buildInviteMessage, formatInviteCode } from '@/domain/cookbooks/invites';
import { formatDate } from '@/domain/dates';
import { useIsNarrow } from '@/hooks/useWindowClass';
import { getServices } from '@/services/registry';
import { showErrorToast, showToast } from '@/stores/toast';
import { createStyles, radii, spacing } from '@/styles/theme';

export function InviteTile({ invite, cookbookName }: { invite: Invite; cookbookName: string }): ReactNode {
  const styles = useStyles();
  const isNarrow = useIsNarrow();

  function copyCode(): void {
    setStringAsync(invite.code).then(() => showToast('Code copied'), showErrorToast);
  }

  function shareLink(): void {
    getServices().sharing.shareText(buildInviteMessage(cookbookName, invite)).catch(showErrorToast);
  }

  return (
    <View style={styles.tile}>
      <View style={styles.row}>
        <Text variant="overline" color="primary" style={styles.grow}>
          Invite code
        </Text>
        <Text variant="caption" color="textMuted">{`For one person, until ${formatDate(invite.expires_at)}`}</Text>
      </View>
      <Text
        accessibilityLabel={`Invite code ${Array.from(invite.code).join(' ')}`}
        variant="code"
        align="center"
        numberOfLines={1}
        adjustsFontSizeToFit
        style={isNarrow && styles.narrowCode}
      >
        {formatInviteCode(invite.code)}
      </Text>
      <View style={styles.row}>
        <Button
          label="Copy code"
          icon={isNarrow ? undefined : 'copy-outline'}
          variant="outline"
          isCompact
          onPress={copyCode}
          style={styles.grow}
        />
        <Button
          label="Share link"
          icon={isNarrow ? undefined : 'share-outline'}
          isCompact
          onPress={shareLink}
          style={styles.grow}
        />
      </View>
    </View>
  );
}

/** Takes the place of InviteTile while there is no pending invite. children is the button that creates one. */
export function InvitePrompt({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.tile}>
      <View style={styles.texts}>
        <Text role="heading" variant="heading">
          Invite your family
        </Text>
        <Text variant="small" color="textMuted">
          Each invite is for one person and lasts 7 days.
        </Text>
      </View>
      {children}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  tile: { gap: 10, padding: spacing.lg, borderRadius: radii.card, backgroundColor: colors.primarySoft },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  narrowCode: { letterSpacing: 1 },
  grow: { flexGrow: 1 },
  texts: { gap: spacing.xs, marginBottom: spacing.xs },
}));
