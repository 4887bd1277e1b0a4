import { useIsFocused } from '@react-navigation/native';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { PlanComparison } from '@/components/PlanComparison';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useSubscriptionPlans } from '@/hooks/queries/accountQueries';
import { useStores } from '@/hooks/useAppContext';
import { useToast } from '@/hooks/useToast';
import type { PlanId } from '@/services/api/types';

/** Stays on screen while a purchase waits for the app store or for the server. */
export function PendingPurchaseNotice() {
  const { t } = useTranslation();
  const status = useStore(useStores().purchase, (purchase) => purchase.status);
  if (status.kind !== 'awaitingApproval' && status.kind !== 'awaitingDelivery') return null;

  return (
    <Notice
      icon={Hourglass}
      title={t(`account.purchase.${status.kind}.title`)}
      message={t(`account.purchase.${status.kind}.message`, {
        plan: t(`account.planNames.${status.planId}`),
      })}
    />
  );
}

/** Reports how a purchase or a restore ended, on the screen that is in front. */
export function PurchaseOutcomeSheet({ requestedPlanId }: { requestedPlanId?: PlanId }) {
  const { t } = useTranslation();
  const toast = useToast();
  const isFocused = useIsFocused();
  const plans = useSubscriptionPlans().data;
  const { status, dismissStatus } = useStore(useStores().purchase);

  useEffect(() => {
    if (!isFocused || status.kind !== 'cancelled') return;
    toast.showInfo(t('account.purchase.cancelled'));
    dismissStatus();
  }, [isFocused, status.kind, dismissStatus, t, toast]);

  if (!isFocused) return null;
  const sheetProps = {
    onClose: dismissStatus,
    footer: <Button label={t('common.done')} onPress={dismissStatus} />,
  };

  if (status.kind === 'succeeded' || status.kind === 'restored') {
    // The store starts a move to a smaller plan only at the next renewal.
    const isScheduled =
      status.kind === 'succeeded' && (requestedPlanId ?? status.planId) !== status.planId;
    const outcome = isScheduled ? 'scheduled' : status.kind;
    const plan = t(`account.planNames.${status.planId}`);
    return (
      <Sheet
        {...sheetProps}
        title={t(`account.purchase.${outcome}.title`, { plan })}
        message={t(`account.purchase.${outcome}.message`, { plan })}
      >
        {plans && <PlanComparison plans={plans} currentPlanId={status.planId} />}
      </Sheet>
    );
  }
  if (status.kind === 'failed') {
    return (
      <Sheet {...sheetProps} title={t('account.purchase.failed.title')}>
        <Notice tone="danger" message={t(`account.purchase.failed.${status.reason}`)} />
      </Sheet>
    );
  }
  return (
    <Sheet
      {...sheetProps}
      isVisible={status.kind === 'nothingToRestore'}
      title={t('account.purchase.nothingToRestore.title')}
    >
      <Text color="textSecondary">{t('account.purchase.nothingToRestore.message')}</Text>
    </Sheet>
  );
}
