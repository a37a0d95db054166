import { useState, type ReactNode } from 'react';
import { describeError } from '@/api/errors';
import { ActionBar } from '@/components/common/ActionBar';
import { OfflineBanner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { ConfirmSheet } from '@/components/common/ConfirmSheet';
import { Header } from '@/components/common/Header';
import { ScrollScreen } from '@/components/common/Screen';
import { FactGroup, type Fact } from '@/components/settings/FactGroup';
import { useDeleteAccount, useExportRecipes } from '@/hooks/useAccount';
import { useIsOnline } from '@/hooks/useIsOnline';

const DELETED_DATA: Fact[] = [
  { icon: 'book-outline', text: 'Your personal cookbooks, their recipes and your cart.' },
  { icon: 'images-outline', text: 'Every photo, scan and recording you uploaded, also in Family Cookbooks.' },
  { icon: 'person-outline', text: 'Your name, e-mail address and memberships.' },
];

const RETAINED_DATA: Fact[] = [
  { icon: 'people-outline', text: 'Recipes and changes you shared with family, credited to “Former member”.' },
  { icon: 'key-outline', text: 'Family Cookbooks you own. Each passes to its longest-standing member.' },
  { icon: 'card-outline', text: 'A Kinspoon Plus subscription, until you cancel it in your app store.' },
];

export function DeleteAccountScreen(): ReactNode {
  const isOnline = useIsOnline();
  const exportRecipes = useExportRecipes();
  const deleteAccount = useDeleteAccount();
  const [isConfirming, setIsConfirming] = useState(false);
  const footer = (
    <ActionBar>
      <Button
        label="Export my recipes first"
        icon="download-outline"
        variant="secondary"
        disabled={!isOnline}
        isLoading={exportRecipes.isPending}
        onPress={exportRecipes.mutate}
      />
      <Button label="Delete my account" variant="danger" disabled={!isOnline} onPress={() => setIsConfirming(true)} />
    </ActionBar>
  );

  return (
    <ScrollScreen header={<Header title="Delete account" />} footer={footer}>
      <OfflineBanner message="Deleting your account needs a connection." />
      <FactGroup label="What goes" facts={DELETED_DATA} tone="danger" />
      <FactGroup label="What stays" facts={RETAINED_DATA} />
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title="Delete your account?"
        message="You'll be signed out everywhere right away, and your data will be erased within 30 days. This can't be undone."
        confirmLabel="Delete forever"
        cancelLabel="Keep my account"
        isDestructive
        isLoading={deleteAccount.isPending}
        error={deleteAccount.error && describeError(deleteAccount.error)}
        onConfirm={deleteAccount.mutate}
      />
    </ScrollScreen>
  );
}
