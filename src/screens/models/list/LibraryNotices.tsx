import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Notice } from '@/components/Notice';
import { useStores } from '@/hooks/useAppContext';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useIsOnline } from '@/hooks/useIsOnline';
import { UnfinishedScans } from '@/screens/scan/UnfinishedScans';
import { PLAN_LIMIT_STATUS } from '@/stores/sync/modelSyncStatus';

import { CorruptRecordsNotice } from './CorruptRecordsNotice';

/** Everything above the grid that needs the user's attention. */
export function LibraryNotices() {
  return (
    <>
      <UnfinishedScans />
      <CorruptRecordsNotice />
      <SyncFailureNotice />
      <PlanLimitNotice />
    </>
  );
}

function SyncFailureNotice() {
  const { t } = useTranslation();
  const { sync } = useStores();
  const getErrorMessage = useErrorMessage();
  const isOnline = useIsOnline();
  const hasFailedChanges = useStore(sync, (state) => state.failedCount > 0);
  const pullError = useStore(sync, (state) => state.pullError);
  // The offline banner already explains it.
  if (!isOnline || (!hasFailedChanges && pullError === null)) return null;

  return (
    <Notice
      tone="danger"
      title={t(hasFailedChanges ? 'models.sync.failedTitle' : 'models.sync.pullFailedTitle')}
      message={hasFailedChanges ? t('models.sync.failedMessage') : getErrorMessage(pullError)}
      action={{ label: t('common.retry'), onPress: () => void sync.getState().syncNow() }}
    />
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
