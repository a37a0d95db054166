import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { SubscriptionCard } from '@/components/billing/SubscriptionCard';
import { OfflineBanner } from '@/components/common/Banner';
import { RowGroup } from '@/components/common/Card';
import { GroupLabel } from '@/components/common/GroupLabel';
import { TabHeader } from '@/components/common/Header';
import { ListRow } from '@/components/common/ListRow';
import { ScrollScreen } from '@/components/common/Screen';
import { AppearanceRow } from '@/components/settings/AppearanceRow';
import { DisplayNameRow } from '@/components/settings/DisplayNameRow';
import { ProfileHeader } from '@/components/settings/ProfileHeader';
import { SignOutRow } from '@/components/settings/SignOutRow';
import { TimerAlertsRow } from '@/components/timers/TimerAlertsRow';
import { useExportRecipes } from '@/hooks/useAccount';
import { spacing } from '@/styles/theme';

export function SettingsScreen(): ReactNode {
  const navigation = useNavigation();
  const exportRecipes = useExportRecipes();
  return (
    <ScrollScreen header={<TabHeader title="Settings" />}>
      <ProfileHeader />
      <OfflineBanner message="Account changes and export need a connection." />
      <SubscriptionCard />

      <GroupLabel label="Preferences" style={styles.groupLabel} />
      <RowGroup>
        <DisplayNameRow />
        <AppearanceRow />
        <TimerAlertsRow />
      </RowGroup>

      <GroupLabel label="Your account" style={styles.groupLabel} />
      <RowGroup>
        <ListRow
          icon="download-outline"
          label="Export all recipes"
          value="JSON"
          disabled={exportRecipes.isPending}
          trailing={exportRecipes.isPending ? <ActivityIndicator size={18} /> : undefined}
          onPress={exportRecipes.mutate}
        />
        <SignOutRow />
        <ListRow
          icon="trash-outline"
          label="Delete account"
          isDestructive
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </RowGroup>

      <GroupLabel label="About" style={styles.groupLabel} />
      <RowGroup>
        <ListRow icon="lock-closed-outline" label="Privacy" onPress={() => navigation.navigate('Privacy')} />
        <ListRow icon="document-text-outline" label="Terms" onPress={() => navigation.navigate('Terms')} />
      </RowGroup>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({ groupLabel: { marginTop: spacing.md, marginBottom: -spacing.xs } });
