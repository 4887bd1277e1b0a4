import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { ErrorNotice } from '@/components/ErrorNotice';
import { ListGroup, ListRow } from '@/components/ListRow';
import { ProgressBar } from '@/components/ProgressBar';
import { Sheet } from '@/components/Sheet';
import type { Model } from '@/domain/model/model';
import { MODEL_FORMATS, type ModelFormat } from '@/domain/modelFile/modelFormat';
import { useServices, useStores } from '@/hooks/useAppContext';
import { useCancellableJob } from '@/hooks/useCancellableJob';
import { useToast } from '@/hooks/useToast';
import { MODEL_MIME_TYPES } from '@/services/api/libraryApi';

export function ExportSheet({ model, onClose }: { model: Model; onClose: () => void }) {
  const { t } = useTranslation();
  const { fileStorage, sharing } = useServices();
  const { modelFiles } = useStores();
  const toast = useToast();
  const { runJob, isRunning, progress, error } = useCancellableJob();

  function exportFile(format: ModelFormat | 'original') {
    runJob(async (options) => {
      const path = await modelFiles.writeExport(model, format, options);
      if (options.signal.aborted) return;
      onClose();
      const mimeType = MODEL_MIME_TYPES[format === 'original' ? model.format : format];
      sharing.shareFile({ uri: fileStorage.getUri(path), mimeType }).catch(toast.showError);
    });
  }

  if (isRunning) {
    return (
      <Sheet
        title={t('models.export.title')}
        message={t('models.export.preparing')}
        onClose={onClose}
        footer={<Button label={t('common.cancel')} variant="secondary" onPress={onClose} />}
      >
        <ProgressBar label={t('models.export.preparing')} fraction={progress} />
      </Sheet>
    );
  }
  return (
    <Sheet title={t('models.export.title')} onClose={onClose}>
      <ErrorNotice error={error} />
      <ListGroup>
        {(['original', ...MODEL_FORMATS] as const).map((format) => (
          <ListRow
            key={format}
            label={t(`models.export.${format}`)}
            description={t(`models.export.${format}Hint`, { format: model.format.toUpperCase() })}
            onPress={() => {
              exportFile(format);
            }}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
