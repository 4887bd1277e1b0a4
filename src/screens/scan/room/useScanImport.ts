import { useMutation } from '@tanstack/react-query';

import { deriveModelName } from '@/domain/model/modelName';
import { checkScanByteLength } from '@/domain/scan/capturedRoom';
import { useServices } from '@/hooks/useAppContext';
import { TEMPORARY_DIRECTORY } from '@/services/fileStorage';

import type { PlanDraft } from '../planDraft';
import { useScanConverter } from './useScanConverter';

/** Picks a RoomPlan JSON file and converts it. Cancelling the picker does nothing. */
export function useScanImport(onImported: (draft: PlanDraft) => void) {
  const { documentPicker, fileStorage, idGenerator } = useServices();
  const convertJsons = useScanConverter();

  async function readPickedText(uri: string): Promise<string> {
    checkScanByteLength(await fileStorage.getUriByteLength(uri));
    const path = `${TEMPORARY_DIRECTORY}/scan-${idGenerator.createId()}.json`;
    try {
      await fileStorage.copyFromUri(uri, path);
      // A file that is not UTF-8 must reach the parser, which names the cause.
      return new TextDecoder().decode(await fileStorage.readBytes(path));
    } finally {
      await fileStorage.delete(path);
    }
  }

  return useMutation({
    async mutationFn() {
      const [file] = await documentPicker.pickFiles({ allowsMultiple: false });
      if (!file) return;
      const layout = convertJsons([await readPickedText(file.uri)]);
      const name = deriveModelName(file.name.replace(/\.json$/i, ''), '');
      onImported({ layout, name: name || undefined });
    },
  });
}
