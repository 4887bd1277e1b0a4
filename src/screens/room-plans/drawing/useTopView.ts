import { skipToken, useQuery } from '@tanstack/react-query';
import type { ImageProps } from 'expo-image';
import { useStore } from 'zustand';

import { useServices, useStores } from '@/hooks/useAppContext';
import { findSample } from '@/services/sampleCatalog';

export type PictureSource = NonNullable<ImageProps['source']>;

/**
 * Returns a model's picture from above, or null while this phone has none. Rendering one may
 * download the model, so it happens only with `shouldRender`.
 */
export function useTopView(modelId: string, shouldRender: boolean): PictureSource | null {
  const { fileStorage } = useServices();
  const { models, modelFiles } = useStores();
  const model = useStore(models, (state) => state.records.get(modelId));
  const bundledView = model?.sampleId ? findSample(model.sampleId)?.assets.topView : undefined;
  const canRender = model !== undefined && bundledView === undefined && shouldRender;

  const { data: path } = useQuery({
    queryKey: ['topView', model?.ownerId, model?.fileId],
    queryFn: canRender ? ({ signal }) => modelFiles.getTopViewPath(model, { signal }) : skipToken,
  });
  return bundledView ?? (path === undefined ? null : { uri: fileStorage.getUri(path) });
}
