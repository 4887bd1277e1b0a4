import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/Badge';
import { Icon } from '@/components/Icon';
import { useModelSyncStatus } from '@/hooks/useModelSyncStatus';
import { spacing } from '@/theme/tokens';

/** `isCompact` shows the two states that need no attention as an icon alone, for a picture. */
export function SyncBadge({ modelId, isCompact }: { modelId: string; isCompact?: boolean }) {
  const { t } = useTranslation();
  const status = useModelSyncStatus(modelId);

  if (status.state === 'error') {
    return <Badge label={t('models.sync.error')} icon={CloudAlert} tone="danger" />;
  }
  if (status.state === 'uploading') {
    const percent = Math.round(status.progress * 100);
    return <Badge label={t('models.sync.uploading', { percent })} icon={CloudUpload} tone="info" />;
  }
  if (status.state === 'local' && status.reason === 'queued') {
    return <Badge label={t('models.sync.queued')} icon={CloudUpload} />;
  }
  if (status.state === 'local' && status.reason === 'plan_limit') {
    return <Badge label={t('models.sync.local')} icon={Smartphone} tone="warning" />;
  }

  const isSynced = status.state === 'synced';
  const label = t(`models.sync.${status.state}`);
  const icon = isSynced ? CloudCheck : Smartphone;
  if (!isCompact)
    return <Badge label={label} icon={icon} tone={isSynced ? 'success' : 'neutral'} />;
  return (
    <View accessible role="img" aria-label={label} style={{ padding: spacing.xs }}>
      <Icon icon={icon} color="onModelBackdropSecondary" size={17} />
    </View>
  );
}
