import CreditCard from 'lucide-react-native/icons/credit-card';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useStore } from 'zustand';

import { ListGroup, ListRow } from '@/components/ListRow';
import { useServices, useStores } from '@/hooks/useAppContext';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useToast } from '@/hooks/useToast';
import { useTheme } from '@/theme/useTheme';

export function SubscriptionActions({ canManage }: { canManage: boolean }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { billing } = useServices();
  const toast = useToast();
  const isOnline = useIsOnline();
  const { status, restorePurchases } = useStore(useStores().purchase);
  const isRestoring = status.kind === 'restoring';

  return (
    <ListGroup>
      {canManage && (
        <ListRow
          icon={CreditCard}
          label={t('account.plans.manage')}
          onPress={() => void billing.manageSubscription().catch(toast.showError)}
        />
      )}
      <ListRow
        icon={RotateCcw}
        label={t('account.plans.restore')}
        trailing={
          isRestoring ? <ActivityIndicator aria-hidden color={colors.textSecondary} /> : null
        }
        isDisabled={!isOnline || isRestoring}
        onPress={() => void restorePurchases()}
      />
    </ListGroup>
  );
}
