import { useStore } from 'zustand';

import type { SizeCm } from '@/domain/length';
import { getTrueSizeCm, type Model } from '@/domain/model/model';
import { getPlacementDetails } from '@/domain/model/modelPlacementDetails';
import type { PlacementKind } from '@/domain/roomPlan/roomPlan';
import type { Sample } from '@/domain/sample/sample';
import { useServices, useStores } from '@/hooks/useAppContext';
import { findSample, SAMPLES } from '@/services/sampleCatalog';
import { sortFavorites } from '@/stores/viewItemStore';

import type { PictureSource } from '../../drawing/useTopView';
import { useRugDetails } from '../../useRugDetails';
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
  const { fileStorage } = useServices();
  const { models, viewItems, modelImporter } = useStores();
  const describeRug = useRugDetails(useEditorState((state) => state.unit));
  const modelRecords = useStore(models, (state) => state.records);
  const favorites = useStore(viewItems, (state) => state.records);
  const savedModels = [...modelRecords.values()].filter(({ kind }) => kind !== 'room');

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
      kind: getPlacementDetails(model).kind,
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
