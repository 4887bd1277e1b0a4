import type { LucideIcon } from 'lucide-react-native';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useTranslation } from 'react-i18next';

import type { BadgeProps } from '@/components/Badge';
import { useModelSyncStatus } from '@/hooks/useModelSyncStatus';

interface SyncBadgeContent extends BadgeProps {
  icon: LucideIcon;
  /** True for the two states that need no attention. */
  isSettled?: boolean;
}

export function useSyncBadge(modelId: string): SyncBadgeContent {
  const { t } = useTranslation();
  const status = useModelSyncStatus(modelId);

  if (status.state === 'error') {
    return { label: t('models.sync.error'), icon: CloudAlert, tone: 'danger' };
  }
  if (status.state === 'uploading') {
    const percent = Math.round(status.progress * 100);
    return { label: t('models.sync.uploading', { percent }), icon: CloudUpload, tone: 'info' };
  }
  if (status.state === 'synced') {
    return { label: t('models.sync.synced'), icon: CloudCheck, tone: 'success', isSettled: true };
  }
  if (status.reason === 'queued') return { label: t('models.sync.queued'), icon: CloudUpload };
  if (status.reason === 'plan_limit') {
    return { label: t('models.sync.local'), icon: Smartphone, tone: 'warning' };
  }
  return { label: t('models.sync.local'), icon: Smartphone, isSettled: true };
}
