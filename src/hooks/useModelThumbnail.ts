import type { Model } from '@/domain/model/model';

import { useServices } from './useAppContext';

/** Returns the image source for `Thumbnail` or `ModelCard`: null while this phone has none. */
export function useModelThumbnail(model: Model | undefined): { uri: string } | null {
  const { fileStorage } = useServices();
  return model?.thumbnailPath ? { uri: fileStorage.getUri(model.thumbnailPath) } : null;
}
