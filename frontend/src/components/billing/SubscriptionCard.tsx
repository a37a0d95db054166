import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Linking, Platform, View } from 'react-native';
import { Button } from '@/components/common/Button';
import { Skeleton } from '@/components/common/Skeleton';
import { Text } from '@/components/common/Text';
import { describeSubscription } from '@/domain/billing';
import { useIsPremium, usePlans, useSubscription } from '@/hooks/useBilling';
import { useProfile } from '@/hooks/usePeople';
import { showToast } from '@/stores/toast';
import { createStyles, radii, spacing } from '@/styles/theme';

const CARD_HEIGHT = 96;

const STORE_SUBSCRIPTIONS_URL = Platform.select({
  android: 'https://play.google.com/store/account/subscriptions',
  default: 'https://apps.apple.com/account/subscriptions',
});

function openStoreSubscriptions(): void {
  Linking.openURL(STORE_SUBSCRIPTIONS_URL).catch(() => showToast("Couldn't open the store's subscriptions page."));
}

export function SubscriptionCard(): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const profile = useProfile();
  const isPremium = useIsPremium();
  const { data: subscription } = useSubscription();
  const { data: plans } = usePlans();
  if (!profile) return <Skeleton height={CARD_HEIGHT} radius={radii.card} />;

  const { status, detail } = describeSubscription({ premiumUntil: profile.premium_until, subscription, plans });
  return (
    <View style={styles.card}>
      <View accessible style={styles.texts}>
        <Text variant="overline" color="heroAccent">
          {status}
        </Text>
        <Text variant="heading" color="onHero">
          {profile.premium_until ? 'Kinspoon Plus' : 'Try Kinspoon Plus'}
        </Text>
        <Text variant="caption" color="onHeroMuted">
          {detail}
        </Text>
      </View>
      <Button
        label={isPremium ? 'Manage' : 'See plans'}
        variant="heroPrimary"
        isCompact
        onPress={isPremium ? openStoreSubscriptions : () => navigation.navigate('Paywall')}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    minHeight: CARD_HEIGHT,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.hero,
  },
  texts: { flexGrow: 1, maxWidth: '100%', gap: 2 },
}));
