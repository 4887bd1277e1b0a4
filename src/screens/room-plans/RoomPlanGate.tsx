import { useNavigation } from '@react-navigation/native';
import PencilRuler from 'lucide-react-native/icons/pencil-ruler';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { Skeleton } from '@/components/Skeleton';
import type { RoomPlan } from '@/domain/roomPlan/roomPlan';
import { useStores } from '@/hooks/useAppContext';
import { useIsGuestMigrationPending } from '@/hooks/useIsGuestMigrationPending';
import type { RootNavigation } from '@/navigation/routes';
import { radius } from '@/theme/tokens';

interface RoomPlanGateProps {
  roomPlanId: string;
  children: (plan: RoomPlan) => ReactNode;
}

/** Renders `children` with the stored plan, or a screen that says why there is none. */
export function RoomPlanGate({ roomPlanId, children }: RoomPlanGateProps) {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const { roomPlans } = useStores();
  const plan = useStore(roomPlans, (state) => state.records.get(roomPlanId));
  const isLoading = useStore(roomPlans, (state) => state.status === 'loading');
  const isMigrating = useIsGuestMigrationPending();

  if (plan) return children(plan);
  return (
    <Screen>
      {isLoading || isMigrating ? (
        <Skeleton style={styles.skeleton} />
      ) : (
        <EmptyState
          icon={PencilRuler}
          title={t('roomPlans.missing.title')}
          message={t('roomPlans.missing.message')}
        >
          <Button
            label={t('roomPlans.missing.back')}
            onPress={() => {
              navigation.popTo('Tabs', { screen: 'RoomPlans' });
            }}
          />
        </EmptyState>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  skeleton: { flex: 1, borderRadius: radius.card },
});
