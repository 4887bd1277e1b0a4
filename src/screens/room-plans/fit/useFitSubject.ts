import type { ImageProps } from 'expo-image';
import { useMemo } from 'react';
import { useStore } from 'zustand';

import type { FitItem } from '@/domain/fit/roomFit';
import type { Model } from '@/domain/model/model';
import { getPlacementDetails } from '@/domain/model/modelPlacementDetails';
import { useStores } from '@/hooks/useAppContext';
import { useModelThumbnail } from '@/hooks/useModelThumbnail';
import { findSample } from '@/services/sampleCatalog';

import { useTopView, type PictureSource } from '../drawing/useTopView';

export type FitSource = { kind: 'model'; modelId: string } | { kind: 'sample'; sampleId: string };

/** The model or sample that is being checked. */
export interface FitSubject {
  item: FitItem & { name: string };
  thumbnail: ImageProps['source'];
  topView: PictureSource | null;
  /** Saves a sample to the library, which placing it needs. */
  getModel: () => Promise<Model>;
}

export function useFitSubject(source: FitSource): FitSubject | undefined {
  const { models, modelImporter } = useStores();
  const modelId = source.kind === 'model' ? source.modelId : '';
  const model = useStore(models, (state) => state.records.get(modelId));
  const sample = source.kind === 'sample' ? findSample(source.sampleId) : undefined;
  const thumbnail = useModelThumbnail(model);
  const topView = useTopView(modelId, true);
  const item = useMemo(
    () =>
      sample
        ? { name: sample.name, kind: sample.kind, ...sample.sizeCm }
        : model && getPlacementDetails(model),
    [sample, model],
  );

  if (item && sample)
    return { item, ...sample.assets, getModel: () => modelImporter.saveSample(sample) };
  return item && model && { item, thumbnail, topView, getModel: () => Promise.resolve(model) };
}
