import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/Notice';
import { ProgressBar } from '@/components/ProgressBar';
import type { Model } from '@/domain/model/model';
import { useStores } from '@/hooks/useAppContext';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useModelSyncStatus } from '@/hooks/useModelSyncStatus';
import { createAccountQueryKey } from '@/stores/queryClient';

const SHARE_STATE_POLL_INTERVAL_MS = 5_000;

/** Says why the model is not in the cloud, or why its links cannot show it. */
export function ModelNotices({ model }: { model: Model }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { sync } = useStores();
  const getErrorMessage = useErrorMessage();
  const status = useModelSyncStatus(model.id);

  switch (status.state) {
    case 'uploading':
      return (
        <ProgressBar
          label={t('models.sync.uploadProgress')}
          fraction={status.progress}
          tone="info"
        />
      );
    case 'error':
      return (
        <Notice
          tone="danger"
          message={t('models.sync.errorMessage', { cause: getErrorMessage(status.error) })}
          action={{ label: t('common.retry'), onPress: () => void sync.getState().syncNow() }}
        />
      );
    case 'local':
      if (status.reason !== 'plan_limit') return null;
      return (
        <Notice
          tone="warning"
          title={t('models.sync.planLimitTitle')}
          message={t('models.sync.planLimitModel')}
          action={{
            label: t('models.sync.seePlans'),
            onPress: () => {
              navigation.navigate('Plans');
            },
          }}
        />
      );
    case 'synced':
      return <ShareFailureNotice model={model} />;
  }
}

function ShareFailureNotice({ model }: { model: Model }) {
  const { t } = useTranslation();
  const { libraryApi } = useStores();
  const { data: shareState } = useQuery({
    queryKey: createAccountQueryKey(model.ownerId, 'shareState', model.id, model.fileId),
    queryFn: ({ signal }) => libraryApi.fetchShareState(model.id, signal),
    refetchInterval: ({ state }) => state.data === 'preparing' && SHARE_STATE_POLL_INTERVAL_MS,
  });
  if (shareState !== 'failed') return null;

  return (
    <Notice
      tone="warning"
      title={t('models.detail.shareFailedTitle')}
      message={t('models.detail.shareFailedMessage')}
    />
  );
}
