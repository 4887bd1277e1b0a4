import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { formatSize } from '@/domain/length';
import { buildShelfTagSheet } from '@/domain/link/shelfTagSheet';
import { toFileName } from '@/domain/model/modelName';
import { useServices } from '@/hooks/useAppContext';
import { useLengthUnit } from '@/hooks/useLengthUnit';
import { useToast } from '@/hooks/useToast';
import type { Link } from '@/services/api/types';
import { TEMPORARY_DIRECTORY } from '@/services/fileStorage';

/** Renders a tag for each link as a PDF, and opens the share sheet, which can print it. */
export function useShelfTagExport() {
  const { t } = useTranslation();
  const { fileStorage, printer, sharing } = useServices();
  const unit = useLengthUnit();

  return useMutation({
    async mutationFn(links: readonly Link[]) {
      const sheet = await buildShelfTagSheet(
        links.map((link) => ({
          url: link.url,
          name: link.modelName,
          size: formatSize(link, unit),
        })),
        { paper: unit === 'in' ? 'letter' : 'a4', caption: t('links.tags.caption') },
      );
      const path = `${TEMPORARY_DIRECTORY}/${toFileName(t('links.tags.fileName'), 'pdf')}`;
      await fileStorage.copyFromUri(await printer.printToPdf(sheet), path);
      await sharing.shareFile({ uri: fileStorage.getUri(path), mimeType: 'application/pdf' });
    },
    onError: useToast().showError,
  });
}
