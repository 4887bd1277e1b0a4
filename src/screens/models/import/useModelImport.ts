import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { deriveModelName } from '@/domain/model/modelName';
import { useServices, useStores } from '@/hooks/useAppContext';
import { useToast } from '@/hooks/useToast';

interface ImportedFile {
  uri: string;
  name: string;
}

export function useModelImport() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { documentPicker } = useServices();
  const { runImport } = useStores().modelImport.getState();
  const toast = useToast();

  /** Imports `files` in order. A single file opens in Model Detail; several stay in the list. */
  async function importFiles(files: readonly ImportedFile[]): Promise<void> {
    const modelIds = await runImport(
      files.map(({ uri, name }) => ({
        uri,
        fileName: name,
        target: { name: deriveModelName(name, t('models.import.defaultName')) },
      })),
    );
    const [modelId] = modelIds;
    if (modelId === undefined) return;

    const count = modelIds.length;
    toast.showSuccess(
      count === files.length
        ? t('models.import.imported', { count })
        : t('models.import.importedSome', { importedCount: count, fileCount: files.length }),
    );
    if (files.length === 1) navigation.navigate('ModelDetail', { modelId });
  }

  async function replaceFile(modelId: string, { uri, name }: ImportedFile): Promise<void> {
    const modelIds = await runImport([{ uri, fileName: name, target: { modelId } }]);
    if (modelIds.length > 0) toast.showSuccess(t('models.import.replaced'));
  }

  return {
    importFiles,
    pickAndImport: () => {
      documentPicker.pickFiles({ allowsMultiple: true }).then(importFiles).catch(toast.showError);
    },
    pickReplacement: (modelId: string) => {
      documentPicker
        .pickFiles({ allowsMultiple: false })
        .then(([file]) => file && replaceFile(modelId, file))
        .catch(toast.showError);
    },
  };
}
