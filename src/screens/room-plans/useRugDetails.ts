import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { formatLengthValue, type LengthUnit } from '@/domain/length';
import { findModelByOrigin, type Model } from '@/domain/model/model';
import type { ViewItem } from '@/domain/viewItem/viewItem';
import { useServices, useStores } from '@/hooks/useAppContext';

/** Returns a function that describes a rug from the View tab as an item for a plan. */
export function useRugDetails(unit: LengthUnit) {
  const { t } = useTranslation();
  const { fileStorage } = useServices();
  const { models, viewItems, modelImporter } = useStores();

  return useCallback(
    (rug: ViewItem) => {
      const size = `${formatLengthValue(rug.widthCm, unit)} × ${formatLengthValue(rug.heightCm, unit)}`;
      const name = t('roomPlans.tray.rugName', { size });
      const picture = { uri: fileStorage.getUri(rug.imageUri) };

      async function getModel(): Promise<Model> {
        await models.getState().load();
        const savedModel = findModelByOrigin(models.getState().records, rug.id);
        if (savedModel) return savedModel;
        const { path } = await viewItems.getState().buildModelFile(rug, 'glb');
        return modelImporter.importFile(
          { path },
          { name, source: 'import', kind: 'rug', sampleId: rug.id },
        );
      }

      return {
        id: rug.id,
        name,
        kind: 'rug' as const,
        sizeCm: { widthCm: rug.widthCm, depthCm: rug.heightCm, heightCm: 0 },
        thumbnail: picture,
        topView: picture,
        getModel,
      };
    },
    [t, unit, fileStorage, models, viewItems, modelImporter],
  );
}
