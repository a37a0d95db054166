import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner, OfflineBanner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { Skeleton } from '@/components/common/Skeleton';
import { Text } from '@/components/common/Text';
import { describeTerms, getSavingPercent } from '@/domain/billing';
import { usePlans } from '@/hooks/useBilling';
import { useIsOnline } from '@/hooks/useIsOnline';
import { radii, spacing } from '@/styles/theme';
import { PLAN_OPTION_HEIGHT, PlanOption } from './PlanOption';

interface PlanOfferProps {
  isBusy: boolean;
  onPurchase: (planId: string) => void;
}

function MissingPlans({ status, refetch }: Pick<ReturnType<typeof usePlans>, 'status' | 'refetch'>): ReactNode {
  const navigation = useNavigation();
  if (status === 'pending') {
    return (
      <View accessible role="progressbar" aria-label="Loading plans" style={styles.plans}>
        <Skeleton height={PLAN_OPTION_HEIGHT} radius={radii.card} />
        <Skeleton height={PLAN_OPTION_HEIGHT} radius={radii.card} />
      </View>
    );
  }
  if (status === 'error') {
    const retryButton = <Button label="Try again" variant="outline" isCompact onPress={refetch} />;
    return <Banner tone="danger" icon="alert-circle-outline" title="Couldn't load the plans" trailing={retryButton} />;
  }
  return (
    <>
      <Banner
        icon="storefront-outline"
        title="Purchases aren't available yet"
        message="Link, Photo and Manual are free, and so are Family Cookbooks."
      />
      <Button label="Continue for free" onPress={navigation.goBack} style={styles.lastButton} />
    </>
  );
}

export function PlanOffer({ isBusy, onPurchase }: PlanOfferProps): ReactNode {
  const isOnline = useIsOnline();
  const { data: plans = [], status, refetch } = usePlans();
  const [selectedId, setSelectedId] = useState<string>();
  const selectedPlan = plans.find(({ id }) => id === selectedId) ?? plans[0];
  if (!selectedPlan) return <MissingPlans status={status} refetch={refetch} />;

  return (
    <>
      <View role="radiogroup" style={styles.plans}>
        {plans.map((plan) => (
          <PlanOption
            key={plan.id}
            plan={plan}
            savingPercent={getSavingPercent(plan, plans)}
            isSelected={plan === selectedPlan}
            onPress={() => setSelectedId(plan.id)}
          />
        ))}
      </View>
      <OfflineBanner message="Connect to subscribe or restore a purchase." />
      <View style={styles.plans}>
        <Button
          label={selectedPlan.trialDays > 0 ? `Start ${selectedPlan.trialDays}-day free trial` : 'Subscribe'}
          disabled={!isOnline}
          isLoading={isBusy}
          onPress={() => onPurchase(selectedPlan.id)}
        />
        <Text variant="caption" color="textMuted" align="center">
          {describeTerms(selectedPlan)} Your recipes stay yours either way.
        </Text>
      </View>
    </>
  );
}

const styles = StyleSheet.create({ plans: { gap: spacing.sm }, lastButton: { marginTop: 'auto' } });
