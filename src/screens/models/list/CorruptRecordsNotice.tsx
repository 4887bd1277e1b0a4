import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { ActionSheet } from '@/components/ActionSheet';
import { Notice } from '@/components/Notice';
import { useServices, useStores } from '@/hooks/useAppContext';
import { useToast } from '@/hooks/useToast';

export function CorruptRecordsNotice() {
  const { t } = useTranslation();
  const { fileStorage, sharing } = useServices();
  const { models, categories, roomPlans, corruptRecords, modelImport } = useStores();
  const toast = useToast();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const count =
    useStore(models, (state) => state.corruptPaths.length) +
    useStore(categories, (state) => state.corruptPaths.length) +
    useStore(roomPlans, (state) => state.corruptPaths.length);
  if (count === 0) return null;

  async function importRecoveredFile(uri: string): Promise<boolean> {
    const name = t('models.corrupt.recoveredName');
    const request = { uri, fileName: name, target: { name } };
    return (await modelImport.getState().runImport([request])).length > 0;
  }

  async function exportRecords() {
    const path = await corruptRecords.writeExport(t('models.corrupt.fileName'));
    await sharing.shareFile({ uri: fileStorage.getUri(path), mimeType: 'text/plain' });
  }

  return (
    <>
      <Notice
        tone="warning"
        title={t('models.corrupt.title', { count })}
        message={t('models.corrupt.message')}
        action={{
          label: t('models.corrupt.review'),
          onPress: () => {
            setIsSheetOpen(true);
          },
        }}
      />
      <ActionSheet
        isVisible={isSheetOpen}
        title={t('models.corrupt.sheetTitle')}
        onClose={() => {
          setIsSheetOpen(false);
        }}
        actions={[
          {
            icon: Share,
            label: t('models.corrupt.export'),
            description: t('models.corrupt.exportHint'),
            onPress: () => void exportRecords().catch(toast.showError),
          },
          {
            icon: ArchiveRestore,
            label: t('models.corrupt.recover'),
            description: t('models.corrupt.recoverHint'),
            onPress: () => void corruptRecords.recover(importRecoveredFile).catch(toast.showError),
          },
        ]}
      />
    </>
  );
}
