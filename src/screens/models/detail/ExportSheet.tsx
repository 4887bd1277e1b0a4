import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { ListGroup, ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { ProgressBar } from '@/components/ProgressBar';
import { Sheet } from '@/components/Sheet';
import type { Model } from '@/domain/model/model';
import { MODEL_FORMATS, type ModelFormat } from '@/domain/modelFile/modelFormat';
import { useServices, useStores } from '@/hooks/useAppContext';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useToast } from '@/hooks/useToast';
import { MODEL_MIME_TYPES } from '@/services/api/libraryApi';

export function ExportSheet({ model, onClose }: { model: Model; onClose: () => void }) {
  const { t } = useTranslation();
  const { fileStorage, sharing } = useServices();
  const { modelFiles } = useStores();
  const toast = useToast();
  const getErrorMessage = useErrorMessage();
  const controller = useRef<AbortController>(null);
  const [progress, setProgress] = useState<number | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  function cancel() {
    controller.current?.abort();
    onClose();
  }

  async function exportFile(format: ModelFormat | 'original') {
    controller.current = new AbortController();
    const { signal } = controller.current;
    setProgress(0);
    try {
      const path = await modelFiles.writeExport(model, format, { signal, onProgress: setProgress });
      if (signal.aborted) return;
      onClose();
      const mimeType = MODEL_MIME_TYPES[format === 'original' ? model.format : format];
      sharing.shareFile({ uri: fileStorage.getUri(path), mimeType }).catch(toast.showError);
    } catch (error) {
      setProgress(null);
      setErrorMessage(getErrorMessage(error));
    }
  }

  if (progress !== null) {
    return (
      <Sheet
        title={t('models.export.title')}
        message={t('models.export.preparing')}
        onClose={cancel}
        footer={<Button label={t('common.cancel')} variant="secondary" onPress={cancel} />}
      >
        <ProgressBar label={t('models.export.preparing')} fraction={progress} />
      </Sheet>
    );
  }
  return (
    <Sheet title={t('models.export.title')} onClose={onClose}>
      {errorMessage !== null && <Notice tone="danger" message={errorMessage} />}
      <ListGroup>
        {(['original', ...MODEL_FORMATS] as const).map((format) => (
          <ListRow
            key={format}
            label={t(`models.export.${format}`)}
            description={t(`models.export.${format}Hint`, { format: model.format.toUpperCase() })}
            onPress={() => void exportFile(format)}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
