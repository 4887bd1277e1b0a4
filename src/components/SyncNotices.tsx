import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useStores } from '@/hooks/useAppContext';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { PlanRefusalCause } from '@/stores/sync/planRefusal';

import { Notice } from './Notice';

/** Says what did not sync between this phone and the account, and why. */
export function SyncNotices() {
  return (
    <>
      <SyncFailureNotice />
      <RefusedPlansNotice cause="payload_too_large" />
      <RefusedPlansNotice cause="record_limit" />
      <UnreadableRecordsNotice />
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

/** Names one plan at a time. The next appears when that one is resolved. */
function RefusedPlansNotice({ cause }: { cause: PlanRefusalCause }) {
  const { t } = useTranslation();
  const name = useStore(
    useStores().sync,
    ({ refusedPlans }) => refusedPlans.find((plan) => plan.cause === cause)?.name,
  );
  if (name === undefined) return null;

  return (
    <Notice
      tone="warning"
      title={t('models.sync.refusedPlanTitle', { name })}
      message={t(`models.sync.refusedPlanCauses.${cause}`)}
    />
  );
}

function UnreadableRecordsNotice() {
  const { t } = useTranslation();
  const count = useStore(useStores().sync, (state) => state.unreadableCount);
  if (count === 0) return null;

  return (
    <Notice
      tone="warning"
      title={t('models.sync.unreadableTitle')}
      message={t('models.sync.unreadableMessage', { count })}
    />
  );
}
