import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ErrorState } from '@/components/ErrorState';
import { LegalLinks } from '@/components/LegalLinks';
import { Notice } from '@/components/Notice';
import { OfflineBanner } from '@/components/OfflineBanner';
import { Screen } from '@/components/Screen';
import { SkeletonGroup } from '@/components/SkeletonGroup';
import { Text } from '@/components/Text';
import { useAccount, useStorePlans, useSubscriptionPlans } from '@/hooks/queries/accountQueries';
import { useIsSignedIn } from '@/hooks/queries/useAccountQuery';
import { useStores } from '@/hooks/useAppContext';
import type { PlanId } from '@/services/api/types';
import type { PaidPlanId } from '@/services/billing';
import { spacing } from '@/theme/tokens';

import { formatPrice } from './plans/formatPrice';
import { PlanOption } from './plans/PlanOption';
import { PurchaseButton } from './plans/PurchaseButton';
import { PendingPurchaseNotice, PurchaseOutcomeSheet } from './plans/PurchaseOutcome';
import { SubscriptionActions } from './SubscriptionActions';

const SKELETON_HEIGHTS = [148, 148, 148];

export function PlansScreen({ planId: initialPlanId }: { planId?: PlanId }) {
  const { t } = useTranslation();
  const { purchase } = useStores();
  const isSignedIn = useIsSignedIn();
  const plans = useSubscriptionPlans();
  const storePlans = useStorePlans();
  const currentPlanId = useAccount().data?.plan.id;
  const isSubscribed = currentPlanId === 'pro' || currentPlanId === 'business';
  const [selectedPlanId = isSubscribed ? 'business' : 'pro', setSelectedPlanId] =
    useState(initialPlanId);
  const [requestedPlanId, setRequestedPlanId] = useState<PaidPlanId>();

  function findStorePlan(planId: PlanId) {
    return storePlans.data?.find((storePlan) => storePlan.planId === planId);
  }

  function getPrice(planId: PlanId): string | undefined {
    const storePlan = findStorePlan(planId);
    if (storePlan) return formatPrice(storePlan, t);
    return planId === 'free' ? t('account.plans.freePrice') : undefined;
  }

  function purchasePlan(planId: PaidPlanId) {
    setSelectedPlanId(planId);
    setRequestedPlanId(planId);
    void purchase.getState().purchasePlan(planId);
  }

  if (!plans.data) {
    return (
      <Screen title={t('account.plans.title')}>
        {plans.error ? (
          <ErrorState
            title={t('account.plans.loadFailed')}
            error={plans.error}
            onRetry={() => void plans.refetch()}
          />
        ) : (
          <SkeletonGroup heights={SKELETON_HEIGHTS} />
        )}
      </Screen>
    );
  }

  return (
    <Screen
      title={t('account.plans.title')}
      footer={
        <>
          <PendingPurchaseNotice />
          <PurchaseButton
            planId={selectedPlanId}
            currentPlanId={currentPlanId}
            storePlan={findStorePlan(selectedPlanId)}
            onPurchase={purchasePlan}
          />
        </>
      }
    >
      <OfflineBanner message={t('account.plans.offline')} />
      {!storePlans.isPending && !storePlans.data?.length && (
        <Notice
          tone="warning"
          message={t('account.plans.storeUnavailable')}
          action={{ label: t('common.retry'), onPress: () => void storePlans.refetch() }}
        />
      )}
      <View role="radiogroup" aria-label={t('account.plans.title')} style={styles.options}>
        {plans.data.map((plan) => (
          <PlanOption
            key={plan.id}
            plan={plan}
            price={getPrice(plan.id)}
            isCurrent={plan.id === currentPlanId}
            isSelected={plan.id === selectedPlanId}
            onPress={() => {
              setSelectedPlanId(plan.id);
            }}
          />
        ))}
      </View>
      <Text variant="caption" color="textSecondary" isCentered>
        {t('account.plans.terms')}
      </Text>
      <LegalLinks />
      {isSignedIn && <SubscriptionActions canManage={false} />}
      <PurchaseOutcomeSheet requestedPlanId={requestedPlanId} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  options: { gap: spacing.md },
});
