import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ConfirmSheet';

import { useModelImport } from './useModelImport';

export function ReplaceFileSheet({ modelId, onClose }: { modelId: string; onClose: () => void }) {
  const { t } = useTranslation();
  const { pickReplacement } = useModelImport();
  return (
    <ConfirmSheet
      title={t('models.detail.replaceTitle')}
      message={t('models.detail.replaceMessage')}
      confirmLabel={t('models.detail.replaceConfirm')}
      onConfirm={() => {
        onClose();
        pickReplacement(modelId);
      }}
      onClose={onClose}
    />
  );
}
