import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import PencilRuler from 'lucide-react-native/icons/pencil-ruler';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ErrorState } from '@/components/ErrorState';
import { Notice } from '@/components/Notice';
import { SyncNotices } from '@/components/SyncNotices';
import { TabScreen, TabScrollView } from '@/components/TabScreen';
import { useStores } from '@/hooks/useAppContext';
import { useTabBarHeight } from '@/hooks/useTabBarHeight';
import { useToast } from '@/hooks/useToast';
import { spacing } from '@/theme/tokens';

import { NewPlanSheet } from './list/NewPlanSheet';
import { PlanCard } from './list/PlanCard';
import { PlanListSkeleton } from './list/PlanListSkeleton';
import { PlanOptionsSheet } from './list/PlanOptionsSheet';

export function RoomPlansScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showError } = useToast();
  const { status, records, corruptPaths, load } = useStore(useStores().roomPlans);
  const paddingBottom = useTabBarHeight();
  const [isCreating, setIsCreating] = useState(false);
  const [optionsPlanId, setOptionsPlanId] = useState<string | null>(null);
  const optionsPlan = optionsPlanId === null ? undefined : records.get(optionsPlanId);
  const plans = useMemo(
    () => [...records.values()].sort((a, b) => Date.parse(b.updatedAt) - Date.parse(a.updatedAt)),
    [records],
  );

  const renderActions = (isInRow: boolean) => (
    <>
      <Button
        label={t('roomPlans.scanRoom')}
        icon={ScanLine}
        isCompact={isInRow}
        style={isInRow && styles.rowAction}
        onPress={() => {
          navigation.navigate('RoomScan');
        }}
      />
      <Button
        label={t('roomPlans.newPlan')}
        icon={PencilRuler}
        variant="secondary"
        isCompact={isInRow}
        style={isInRow && styles.rowAction}
        onPress={() => {
          setIsCreating(true);
        }}
      />
    </>
  );
  const corruptNotice = corruptPaths.length > 0 && (
    <Notice tone="warning" message={t('roomPlans.list.corrupt', { count: corruptPaths.length })} />
  );

  return (
    <TabScreen title={t('roomPlans.title')}>
      {plans.length > 0 ? (
        <FlashList
          data={plans}
          keyExtractor={(plan) => plan.id}
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={{ paddingHorizontal: spacing.page, paddingBottom }}
          ListHeaderComponent={
            <View style={styles.header}>
              <View style={styles.actions}>{renderActions(true)}</View>
              {corruptNotice}
              <SyncNotices />
            </View>
          }
          renderItem={({ item: plan }) => (
            <View style={styles.card}>
              <PlanCard
                plan={plan}
                onOpen={() => {
                  navigation.navigate('PlanEditor', { roomPlanId: plan.id });
                }}
                onShowOptions={() => {
                  setOptionsPlanId(plan.id);
                }}
              />
            </View>
          )}
        />
      ) : (
        <TabScrollView>
          {corruptNotice}
          {status === 'ready' && <SyncNotices />}
          {status === 'loading' && <PlanListSkeleton />}
          {status === 'error' && (
            <ErrorState
              title={t('roomPlans.list.loadFailed')}
              error={null}
              onRetry={() => void load().catch(showError)}
            />
          )}
          {status === 'ready' && (
            <EmptyState
              icon={PencilRuler}
              title={t('roomPlans.list.emptyTitle')}
              message={t('roomPlans.list.emptyMessage')}
            >
              {renderActions(false)}
            </EmptyState>
          )}
        </TabScrollView>
      )}
      {isCreating && (
        <NewPlanSheet
          onCreated={({ id }) => {
            navigation.navigate('PlanEditor', { roomPlanId: id });
          }}
          onClose={() => {
            setIsCreating(false);
          }}
        />
      )}
      {optionsPlan && (
        <PlanOptionsSheet
          plan={optionsPlan}
          onClose={() => {
            setOptionsPlanId(null);
          }}
        />
      )}
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.lg },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  rowAction: { flexGrow: 1 },
  card: { paddingBottom: spacing.lg },
});
