import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@/components/Button';
import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';
import { useStores } from '@/hooks/useAppContext';
import { useModelSyncStatus } from '@/hooks/useModelSyncStatus';
import { spacing } from '@/theme/tokens';

import type { UploadProgress } from './useModelUploads';

export function UploadStatus({
  progress,
  onCancel,
}: {
  progress: UploadProgress;
  onCancel: () => void;
}) {
  const { t } = useTranslation();
  const { modelId, position, total } = progress;
  const name = useStore(useStores().models, ({ records }) => records.get(modelId)?.name ?? '');
  // Sync may have started this upload earlier, so the fraction comes from its status.
  const status = useModelSyncStatus(modelId);
  const fraction =
    status.state === 'uploading' ? status.progress : Number(status.state === 'synced');
  const label =
    total > 1
      ? t('links.create.uploadingMany', { name, position, total })
      : t('links.create.uploading', { name });

  return (
    <>
      <View style={styles.texts}>
        <Text variant="bodyStrong" numberOfLines={1} style={styles.label}>
          {label}
        </Text>
        <Text color="textSecondary">{t('links.create.percent', { fraction })}</Text>
      </View>
      <ProgressBar label={label} fraction={fraction} />
      <Button
        label={t('common.cancel')}
        variant="secondary"
        onPress={onCancel}
        style={styles.cancel}
      />
    </>
  );
}

const styles = StyleSheet.create({
  texts: { flexDirection: 'row', gap: spacing.md },
  label: { flex: 1 },
  cancel: { marginTop: spacing.xs },
});
