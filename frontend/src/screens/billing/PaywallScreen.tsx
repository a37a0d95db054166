import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CheckoutProblemSheet } from '@/components/billing/CheckoutProblemSheet';
import { PaywallHero } from '@/components/billing/PaywallHero';
import { PlanOffer } from '@/components/billing/PlanOffer';
import { PremiumFeatures } from '@/components/billing/PremiumFeatures';
import { SubscriptionCard } from '@/components/billing/SubscriptionCard';
import { Button } from '@/components/common/Button';
import { IconButton } from '@/components/common/IconButton';
import { Screen } from '@/components/common/Screen';
import { useCheckout, useIsPremium } from '@/hooks/useBilling';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { ScreenProps } from '@/navigation/types';
import { showToast } from '@/stores/toast';
import { createStyles, spacing } from '@/styles/theme';

export function PaywallScreen({ navigation }: ScreenProps<'Paywall'>): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isOnline = useIsOnline();
  const isPremium = useIsPremium();
  const checkout = useCheckout();

  async function purchasePlan(planId: string): Promise<void> {
    const { status } = await checkout.mutateAsync({ kind: 'purchase', planId });
    if (status === 'cancelled') showToast("Purchase cancelled. You weren't charged.");
  }

  const header = (
    <View style={styles.header}>
      <IconButton icon="close" variant="heroSecondary" accessibilityLabel="Close" onPress={navigation.goBack} />
      {!isPremium && (
        <Button
          label="Restore purchases"
          variant="heroText"
          isCompact
          disabled={!isOnline || checkout.isPending}
          onPress={() => checkout.mutate({ kind: 'restore' })}
          style={styles.restoreButton}
        />
      )}
    </View>
  );
  return (
    <Screen background="hero" hasLightStatusBar header={header}>
      <ScrollView bounces={false} contentContainerStyle={[styles.page, { paddingBottom: insets.bottom }]}>
        <PaywallHero
          title={isPremium ? "You're all set. Go get that recipe box" : 'Keep the recipes only Grandma knows'}
        />
        <View style={styles.body}>
          <PremiumFeatures />
          {isPremium ? (
            <>
              <SubscriptionCard />
              <Button label="Continue" onPress={navigation.goBack} style={styles.continueButton} />
            </>
          ) : (
            <PlanOffer isBusy={checkout.isPending} onPurchase={purchasePlan} />
          )}
        </View>
        <View style={styles.links}>
          <Button label="Terms" variant="text" isCompact onPress={() => navigation.navigate('Terms')} />
          <Button label="Privacy" variant="text" isCompact onPress={() => navigation.navigate('Privacy')} />
        </View>
      </ScrollView>
      <CheckoutProblemSheet outcome={checkout.data} onClose={checkout.reset} />
    </Screen>
  );
}

const useStyles = createStyles(({ colors }) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
  },
  restoreButton: { flexShrink: 1 },
  page: { flexGrow: 1, backgroundColor: colors.surfaceRaised },
  body: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.xl, paddingTop: spacing.lg },
  continueButton: { marginTop: 'auto' },
  links: { flexDirection: 'row', justifyContent: 'center', marginBottom: -spacing.sm },
}));
