import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { deriveModelName } from '@/domain/model/modelName';
import { useServices, useStores } from '@/hooks/useAppContext';
import { useToast } from '@/hooks/useToast';

/** Starts imports. With `replacedModelId`, the file replaces that model's file. */
export function useModelImport() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { documentPicker } = useServices();
  const { modelImport } = useStores();
  const toast = useToast();

  const importFile = useCallback(
    async (file: { uri: string; name: string }, replacedModelId?: string) => {
      const target = replacedModelId
        ? { modelId: replacedModelId }
        : { name: deriveModelName(file.name, t('models.import.defaultName')) };
      const request = { uri: file.uri, fileName: file.name, target };
      const modelId = await modelImport.getState().runImport(request);
      if (modelId === null) return;

      toast.showSuccess(t(replacedModelId ? 'models.import.replaced' : 'models.import.imported'));
      if (!replacedModelId) navigation.navigate('ModelDetail', { modelId });
    },
    [modelImport, navigation, t, toast],
  );

  function pickAndImport(replacedModelId?: string): void {
    documentPicker
      .pickFiles({ allowsMultiple: false })
      .then(([file]) => file && importFile(file, replacedModelId))
      .catch(toast.showError);
  }

  return { importFile, pickAndImport };
}
