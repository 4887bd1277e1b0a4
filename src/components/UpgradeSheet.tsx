import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useAccountOutsideScreen, useSubscriptionPlans } from '@/hooks/queries/accountQueries';
import { useStores } from '@/hooks/useAppContext';
import type { PlanLimit } from '@/stores/upgradePromptStore';

import { Button } from './Button';
import { PlanComparison, type ComparedLimit } from './PlanComparison';
import { Sheet } from './Sheet';

const COMPARED_LIMITS: Record<PlanLimit, ComparedLimit> = {
  cloud_models: 'maxCloudModels',
  active_links: 'maxActiveLinks',
  views_per_link: 'maxViewsPerLink',
  api_keys: 'apiKeys',
};

/** Explains the plan limit in `stores.upgradePrompt`. Mounted once, inside the navigation. */
export function UpgradeSheet() {
  const { limit, close } = useStore(useStores().upgradePrompt);
  return limit && <OpenUpgradeSheet limit={limit} onClose={close} />;
}

function OpenUpgradeSheet({ limit, onClose }: { limit: PlanLimit; onClose: () => void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const plans = useSubscriptionPlans().data;
  const planId = useAccountOutsideScreen()?.plan.id;
  const canUpgrade = planId !== 'business';

  function openPlans() {
    onClose();
    navigation.navigate('Plans', limit === 'api_keys' ? { planId: 'business' } : undefined);
  }

  return (
    <Sheet
      title={t(`account.upgrade.titles.${limit}`)}
      message={t(canUpgrade ? `account.upgrade.messages.${limit}` : 'account.upgrade.largestPlan')}
      onClose={onClose}
      footer={
        <>
          {canUpgrade && <Button label={t('account.upgrade.seePlans')} onPress={openPlans} />}
          <Button
            label={t(canUpgrade ? 'account.upgrade.notNow' : 'common.done')}
            variant="secondary"
            onPress={onClose}
          />
        </>
      }
    >
      {plans && (
        <PlanComparison
          plans={plans}
          currentPlanId={planId}
          emphasizedLimit={COMPARED_LIMITS[limit]}
        />
      )}
    </Sheet>
  );
}
