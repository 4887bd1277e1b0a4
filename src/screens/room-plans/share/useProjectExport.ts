import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { PageLayout } from '@/domain/export/pageLayout';
import { buildPlanPrintJob } from '@/domain/export/planPrintJob';
import { TEXT_EXPORTS, type TextExportFormat } from '@/domain/export/textExports';
import { toFileName } from '@/domain/model/modelName';
import type { ModelFormat } from '@/domain/modelFile/modelFormat';
import type { RoomPlan } from '@/domain/roomPlan/roomPlan';
import { useServices, useStores } from '@/hooks/useAppContext';
import { useCancellableJob } from '@/hooks/useCancellableJob';
import { useRoomFileBuilder } from '@/hooks/useRoomFileBuilder';
import { useToast } from '@/hooks/useToast';
import { createPlanDocument } from '@/i18n/planDocument';
import { MODEL_MIME_TYPES } from '@/services/api/libraryApi';
import { TEMPORARY_DIRECTORY } from '@/services/fileStorage';
import type { EngineJobOptions } from '@/services/modelEngine';

/** Writes a plan's exports and hands each to the system share sheet, after calling `onClose`. */
export function useProjectExport(plan: RoomPlan, onClose: () => void) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { fileStorage, idGenerator, printer, sharing } = useServices();
  const { modelImporter } = useStores();
  const { showInfo, showError } = useToast();
  const buildRoomFile = useRoomFileBuilder();
  const { runJob, ...jobState } = useCancellableJob();

  const createDocument = () => createPlanDocument(t, plan, new Date());
  // The recipient sees the file name, so the directory is what keeps each export apart.
  const createPath = (extension: string) =>
    `${TEMPORARY_DIRECTORY}/export-${idGenerator.createId()}/${toFileName(plan.name, extension)}`;

  function shareFile(
    extension: string,
    mimeType: string,
    writeFile: (path: string, options: EngineJobOptions) => Promise<void>,
  ) {
    runJob(async (options) => {
      const path = createPath(extension);
      await writeFile(path, options);
      if (options.signal.aborted) return;
      onClose();
      sharing.shareFile({ uri: fileStorage.getUri(path), mimeType }).catch(showError);
    });
  }

  async function writeRoomFile(format: ModelFormat, outputPath: string, options: EngineJobOptions) {
    const { missingModelNames } = await buildRoomFile({ plan, format, outputPath }, options);
    if (missingModelNames.length > 0)
      showInfo(t('fit.share.missingModels', { names: missingModelNames.join(', ') }));
  }

  return {
    ...jobState,
    shareText: (format: TextExportFormat) => {
      const { mimeType, buildText } = TEXT_EXPORTS[format];
      shareFile(format, mimeType, (path) =>
        fileStorage.writeText(path, buildText(createDocument())),
      );
    },
    sharePdf: (page: PageLayout) => {
      shareFile('pdf', 'application/pdf', async (path) => {
        await fileStorage.copyFromUri(
          await printer.printToPdf(buildPlanPrintJob(createDocument(), page)),
          path,
        );
      });
    },
    shareRoom: (format: ModelFormat) => {
      shareFile(format, MODEL_MIME_TYPES[format], (path, options) =>
        writeRoomFile(format, path, options),
      );
    },
    /**
     * Saves the room as a model, so that its link is like any other and has the same limits.
     * Opens `linkId`, the room's existing link, which then shows the plan as it is now.
     */
    shareLink: (linkId?: string) => {
      runJob(async ({ signal, onProgress }) => {
        const path = createPath('glb');
        await writeRoomFile('glb', path, {
          signal,
          onProgress: (fraction) => onProgress(fraction / 2),
        });
        const modelId = await modelImporter.saveRoom(plan, path, {
          signal,
          onProgress: (fraction) => onProgress((1 + fraction) / 2),
        });
        await fileStorage.delete(path);
        onClose();
        if (linkId === undefined) navigation.navigate('CreateLink', { modelIds: [modelId] });
        else navigation.navigate('LinkDetail', { linkId });
      });
    },
  };
}
