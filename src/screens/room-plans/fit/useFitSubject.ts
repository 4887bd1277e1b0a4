import type { ImageProps } from 'expo-image';
import { useMemo } from 'react';
import { useStore } from 'zustand';

import type { FitItem } from '@/domain/fit/roomFit';
import type { Model } from '@/domain/model/model';
import { getPlacementDetails } from '@/domain/model/modelPlacementDetails';
import type { ViewItem } from '@/domain/viewItem/viewItem';
import { useStores } from '@/hooks/useAppContext';
import { useLengthUnit } from '@/hooks/useLengthUnit';
import { useModelThumbnail } from '@/hooks/useModelThumbnail';
import { findSample } from '@/services/sampleCatalog';

import { useTopView, type PictureSource } from '../drawing/useTopView';
import { useRugDetails } from '../useRugDetails';

export type FitSource =
  | { kind: 'model'; modelId: string }
  | { kind: 'sample'; sampleId: string }
  | { kind: 'rug'; rug: ViewItem };

/** The model, sample or rug that is being checked. */
export interface FitSubject {
  item: FitItem & { name: string };
  thumbnail: ImageProps['source'];
  topView: PictureSource | null;
  /** Saves a sample or rug to the library, which placing it needs. */
  getModel: () => Promise<Model>;
}

export function useFitSubject(source: FitSource): FitSubject | undefined {
  const { models, modelImporter } = useStores();
  const modelId = source.kind === 'model' ? source.modelId : '';
  const model = useStore(models, (state) => state.records.get(modelId));
  const thumbnail = useModelThumbnail(model);
  const topView = useTopView(modelId, true);
  const describeRug = useRugDetails(useLengthUnit());

  // The search for a position is costly, and runs again whenever `item` is a new object.
  const modelItem = useMemo(() => model && getPlacementDetails(model), [model]);
  const unsavedSubject = useMemo((): FitSubject | undefined => {
    if (source.kind === 'rug') {
      const { name, kind, sizeCm, ...rug } = describeRug(source.rug);
      return { ...rug, item: { name, kind, ...sizeCm } };
    }
    const sample = source.kind === 'sample' ? findSample(source.sampleId) : undefined;
    if (!sample) return undefined;
    const { name, kind, sizeCm, assets } = sample;
    const getModel = () => modelImporter.saveSample(sample);
    return { ...assets, item: { name, kind, ...sizeCm }, getModel };
  }, [source, describeRug, modelImporter]);

  if (!model || !modelItem) return unsavedSubject;
  return { item: modelItem, thumbnail, topView, getModel: () => Promise.resolve(model) };
}
