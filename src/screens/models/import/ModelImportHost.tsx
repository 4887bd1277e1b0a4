import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Button } from '@/components/Button';
import { ProgressBar } from '@/components/ProgressBar';
import { Sheet } from '@/components/Sheet';
import { getLargestSideCm } from '@/domain/modelFile/modelUnit';
import { useServices, useStores } from '@/hooks/useAppContext';
import { getStagingPaths, type StagedModelFile } from '@/stores/library/modelImporter';
import type { ImportRequest } from '@/stores/library/modelImportStore';

import { UnitOptions } from '../UnitOptions';
import { useFileErrorText } from '../useFileErrorText';
import { FileSummary } from './FileSummary';
import { useModelImport } from './useModelImport';
import { useOpenedFiles } from './useOpenedFiles';

/** Shows the import in progress over any screen, and receives files from other apps. */
export function ModelImportHost() {
  useOpenedFiles();
  const step = useStore(useStores().modelImport, (state) => state.step);

  switch (step?.kind) {
    case 'reading':
      return <ProgressSheet request={step.request} progress={step.progress} />;
    case 'choosingUnit':
      return <UnitSheet request={step.request} staged={step.staged} />;
    case 'failed':
      return <FailureSheet request={step.request} error={step.error} />;
    case undefined:
      return null;
  }
}

function ProgressSheet({ request, progress }: { request: ImportRequest; progress: number }) {
  const { t } = useTranslation();
  const { cancelImport } = useStores().modelImport.getState();
  return (
    <Sheet
      title={t('models.import.title')}
      onClose={cancelImport}
      footer={<Button label={t('common.cancel')} variant="secondary" onPress={cancelImport} />}
    >
      <FileSummary
        name={request.fileName}
        description={t(progress === 0 ? 'models.import.copying' : 'models.import.measuring')}
      >
        <ProgressBar label={t('models.import.progress')} fraction={progress} />
      </FileSummary>
    </Sheet>
  );
}

function UnitSheet({ request, staged }: { request: ImportRequest; staged: StagedModelFile }) {
  const { t } = useTranslation();
  const { fileStorage } = useServices();
  const { cancelImport, chooseUnit } = useStores().modelImport.getState();
  const sizeProblem = getLargestSideCm(staged.sizeCm) < 1 ? 'tooSmall' : 'tooLarge';
  return (
    <Sheet title={t('models.unit.title')} onClose={cancelImport}>
      <FileSummary
        name={request.fileName}
        description={t(`models.unit.${staged.hasDeclaredUnit ? sizeProblem : 'undeclared'}`)}
        thumbnail={{ uri: fileStorage.getUri(getStagingPaths(staged.fileId).thumbnailPath) }}
      />
      <UnitOptions sizeCm={staged.sizeCm} onChoose={chooseUnit} />
    </Sheet>
  );
}

function FailureSheet({ request, error }: { request: ImportRequest; error: unknown }) {
  const { t } = useTranslation();
  const { cancelImport } = useStores().modelImport.getState();
  const { pickAndImport } = useModelImport();
  const { title, message } = useFileErrorText()(error);

  function chooseAnotherFile() {
    cancelImport();
    pickAndImport('modelId' in request.target ? request.target.modelId : undefined);
  }

  return (
    <Sheet
      title={title}
      message={message}
      onClose={cancelImport}
      footer={<Button label={t('models.import.chooseAnother')} onPress={chooseAnotherFile} />}
    >
      <FileSummary name={request.fileName} description={t('models.import.nothingSaved')} />
    </Sheet>
  );
}
