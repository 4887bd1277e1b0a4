import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Notice } from '@/components/Notice';
import { SyncNotices } from '@/components/SyncNotices';
import { useStores } from '@/hooks/useAppContext';
import { UnfinishedScans } from '@/screens/scan/UnfinishedScans';
import { PLAN_LIMIT_STATUS } from '@/stores/sync/modelSyncStatus';

import { CorruptRecordsNotice } from './CorruptRecordsNotice';

/** Everything above the grid that needs the user's attention. */
export function LibraryNotices() {
  return (
    <>
      <UnfinishedScans />
      <CorruptRecordsNotice />
      <SyncNotices />
      <PlanLimitNotice />
    </>
  );
}

function PlanLimitNotice() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useStore(
    useStores().sync,
    ({ pendingModels }) =>
      [...pendingModels.values()].filter((status) => status === PLAN_LIMIT_STATUS).length,
  );
  if (count === 0) return null;

  return (
    <Notice
      tone="warning"
      title={t('models.sync.planLimitTitle')}
      message={t('models.sync.planLimitMessage', { count })}
      action={{
        label: t('models.sync.seePlans'),
        onPress: () => {
          navigation.navigate('Plans');
        },
      }}
    />
  );
}
