import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import { useIsSignedIn } from '@/hooks/queries/useAccountQuery';
import { useServices, useStores } from '@/hooks/useAppContext';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useToast } from '@/hooks/useToast';
import type { PlanId } from '@/services/api/types';
import type { PaidPlanId, StorePlan } from '@/services/billing';

import { formatPrice } from './formatPrice';

interface PurchaseButtonProps {
  planId: PlanId;
  currentPlanId: PlanId | undefined;
  storePlan: StorePlan | undefined;
  onPurchase: (planId: PaidPlanId) => void;
}

/** The next step toward `planId`, with the price and renewal terms beside a purchase. */
export function PurchaseButton({
  planId,
  currentPlanId,
  storePlan,
  onPurchase,
}: PurchaseButtonProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  const { billing } = useServices();
  const isOnline = useIsOnline();
  const isSignedIn = useIsSignedIn();
  const statusKind = useStore(useStores().purchase, ({ status }) => status.kind);

  if (!isSignedIn) {
    return (
      <Button
        label={t('account.plans.accountRequired')}
        onPress={() => {
          navigation.navigate('SignUp');
        }}
      />
    );
  }

  // Only the app store can end a subscription, so the way back to Free also leads there.
  if (planId === 'free' || planId === currentPlanId) {
    const isOnFreePlan = currentPlanId === 'free';
    return (
      <Button
        label={t(isOnFreePlan ? 'account.plans.alreadyCurrent' : 'account.plans.manage')}
        variant="secondary"
        isDisabled={isOnFreePlan}
        onPress={() => void billing.manageSubscription().catch(toast.showError)}
      />
    );
  }

  return (
    <>
      <Button
        label={t('account.plans.subscribe', { plan: t(`account.planNames.${planId}`) })}
        isDisabled={!isOnline || !storePlan || statusKind === 'awaitingDelivery'}
        isLoading={statusKind === 'purchasing'}
        onPress={() => {
          onPurchase(planId);
        }}
      />
      {storePlan && (
        <Text variant="caption" color="textSecondary" isCentered maxFontSizeMultiplier={1.4}>
          {t('account.plans.renewal', { price: formatPrice(storePlan, t) })}
        </Text>
      )}
    </>
  );
}
