import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { formatLengthValue, type SizeCm } from '@/domain/length';
import { getTrueSizeCm, type Model } from '@/domain/model/model';
import type { PlacementKind } from '@/domain/roomPlan/roomPlan';
import type { Sample } from '@/domain/sample/sample';
import type { ViewItem } from '@/domain/viewItem/viewItem';
import { useServices, useStores } from '@/hooks/useAppContext';
import { findSample, SAMPLES } from '@/services/sampleCatalog';
import { sortFavorites } from '@/stores/viewItemStore';

import type { PictureSource } from '../../drawing/useTopView';
import { useEditorState } from '../editorContext';

export const TRAY_TABS = ['models', 'samples', 'rugs'] as const;

export type TrayTab = (typeof TRAY_TABS)[number];

export interface TrayItem {
  /** The id of the model, sample or favorite rug. */
  id: string;
  name: string;
  kind: PlacementKind;
  sizeCm: SizeCm;
  thumbnail: PictureSource | null;
  /** Shown during the drag, for an item that has no model yet. */
  topView: PictureSource | null;
  /** Resolves with the item's model, which a sample or rug becomes on its first drop. */
  getModel: () => Promise<Model>;
}

export function useTrayItems(tab: TrayTab): TrayItem[] {
  const { t } = useTranslation();
  const { fileStorage } = useServices();
  const { models, viewItems, modelImporter } = useStores();
  const unit = useEditorState((state) => state.unit);
  const modelRecords = useStore(models, (state) => state.records);
  const favorites = useStore(viewItems, (state) => state.records);
  const savedModels = [...modelRecords.values()];

  function describeModel(model: Model): TrayItem {
    const bundledThumbnail = model.sampleId
      ? findSample(model.sampleId)?.assets.thumbnail
      : undefined;
    const storedThumbnail = model.thumbnailPath
      ? { uri: fileStorage.getUri(model.thumbnailPath) }
      : null;
    return {
      id: model.id,
      name: model.name,
      kind: model.kind,
      sizeCm: getTrueSizeCm(model),
      thumbnail: bundledThumbnail ?? storedThumbnail,
      topView: null,
      getModel: () => Promise.resolve(model),
    };
  }

  function describeSample(sample: Sample): TrayItem {
    const { id, name, kind, sizeCm, assets } = sample;
    const getModel = () => modelImporter.saveSample(sample);
    return {
      id,
      name,
      kind,
      sizeCm,
      thumbnail: assets.thumbnail,
      topView: assets.topView,
      getModel,
    };
  }

  function describeRug(rug: ViewItem): TrayItem {
    const size = `${formatLengthValue(rug.widthCm, unit)} × ${formatLengthValue(rug.heightCm, unit)}`;
    const name = t('roomPlans.tray.rugName', { size });
    const picture = { uri: fileStorage.getUri(rug.imageUri) };
    return {
      id: rug.id,
      name,
      kind: 'rug',
      sizeCm: { widthCm: rug.widthCm, depthCm: rug.heightCm, heightCm: 0 },
      thumbnail: picture,
      topView: picture,
      async getModel() {
        await models.getState().load();
        const saved = [...models.getState().records.values()].find(
          ({ sampleId }) => sampleId === rug.id,
        );
        if (saved) return saved;
        const { path } = await viewItems.getState().buildModelFile(rug, 'glb');
        return modelImporter.importFile(
          { path },
          { name, source: 'import', kind: 'rug', sampleId: rug.id },
        );
      },
    };
  }

  switch (tab) {
    case 'models':
      return savedModels
        .sort((a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt))
        .map(describeModel);
    case 'samples':
      return SAMPLES.map(describeSample);
    case 'rugs':
      return sortFavorites(favorites)
        .filter(({ mode }) => mode === 'rug')
        .map(describeRug);
  }
}
