import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Button } from '@/components/Button';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { ProgressBar } from '@/components/ProgressBar';
import { Sheet } from '@/components/Sheet';
import { getLargestSideCm } from '@/domain/modelFile/modelUnit';
import { useServices, useStores } from '@/hooks/useAppContext';
import { getStagingPaths, type StagedModelFile } from '@/stores/library/modelImporter';
import type { ImportStep } from '@/stores/library/modelImportStore';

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
      return <ProgressSheet {...step} />;
    case 'confirmingTextures':
      return <TextureSheet {...step} />;
    case 'choosingUnit':
      return <UnitSheet {...step} />;
    case 'failed':
      return <FailureSheet {...step} />;
    case undefined:
      return null;
  }
}

type StepProps<Kind extends ImportStep['kind']> = Extract<ImportStep, { kind: Kind }>;

function ProgressSheet({ request, progress }: StepProps<'reading'>) {
  const { t } = useTranslation();
  const { cancelImport } = useStores().modelImport.getState();
  const { position, fileCount } = request;
  return (
    <Sheet
      title={t('models.import.title', { position, count: fileCount })}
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

function TextureSheet({ request, staged, respond }: StepProps<'confirmingTextures'>) {
  const { t } = useTranslation();
  return (
    <ConfirmSheet
      title={t('models.import.textures.title')}
      message={t('models.import.textures.message')}
      confirmLabel={t('models.import.textures.confirm')}
      cancelLabel={request.fileCount > 1 ? t('models.import.skip') : undefined}
      onConfirm={() => respond(true)}
      onClose={() => respond(null)}
    >
      <FileSummary
        name={request.fileName}
        description={t('models.import.textures.preview')}
        thumbnail={useStagedThumbnail(staged)}
      />
    </ConfirmSheet>
  );
}

function UnitSheet({ request, staged, respond }: StepProps<'choosingUnit'>) {
  const { t } = useTranslation();
  const sizeProblem = getLargestSideCm(staged.sizeCm) < 1 ? 'tooSmall' : 'tooLarge';
  return (
    <Sheet title={t('models.unit.title')} onClose={() => respond(null)}>
      <FileSummary
        name={request.fileName}
        description={t(`models.unit.${staged.hasDeclaredUnit ? sizeProblem : 'undeclared'}`)}
        thumbnail={useStagedThumbnail(staged)}
      />
      <UnitOptions sizeCm={staged.sizeCm} onChoose={respond} />
    </Sheet>
  );
}

function FailureSheet({ request, error, respond }: StepProps<'failed'>) {
  const { t } = useTranslation();
  const { pickAndImport, pickReplacement } = useModelImport();
  const { title, message } = useFileErrorText()(error);
  const { target, fileName, fileCount } = request;
  const skipFile = () => respond(null);

  function chooseAnotherFile() {
    skipFile();
    if ('modelId' in target) pickReplacement(target.modelId);
    else pickAndImport();
  }

  return (
    <Sheet
      title={title}
      message={message}
      onClose={skipFile}
      footer={
        fileCount > 1 ? (
          <Button label={t('models.import.skip')} onPress={skipFile} />
        ) : (
          <Button label={t('models.import.chooseAnother')} onPress={chooseAnotherFile} />
        )
      }
    >
      <FileSummary
        name={fileName}
        description={t('models.import.notSaved', { count: fileCount })}
      />
    </Sheet>
  );
}

function useStagedThumbnail({ fileId }: StagedModelFile) {
  return { uri: useServices().fileStorage.getUri(getStagingPaths(fileId).thumbnailPath) };
}
