import { useState } from 'react';

import { MeasuredPreview } from '@/components/MeasuredPreview';
import type { SizeCm } from '@/domain/length';
import type { Model } from '@/domain/model/model';
import { useStores } from '@/hooks/useAppContext';
import { useModelThumbnail } from '@/hooks/useModelThumbnail';
import type { EngineJobOptions } from '@/services/modelEngine';

interface LibraryModelPreviewProps {
  /** Key the component by `model.fileId`: other edits do not load the file again. */
  model: Model;
  /** The size on the dimension lines, which follows unsaved edits. */
  sizeCm: SizeCm;
}

export function LibraryModelPreview({ model, sizeCm }: LibraryModelPreviewProps) {
  const { modelFiles } = useStores();
  const thumbnail = useModelThumbnail(model);
  const [getPath] = useState(() => async (options: EngineJobOptions) => {
    const path = await modelFiles.getOriginalPath(model, options);
    // A model uploaded with an API key has no thumbnail until a phone renders one.
    if (!model.thumbnailPath) await Promise.allSettled([modelFiles.fetchThumbnail(model)]);
    return path;
  });

  return (
    <MeasuredPreview name={model.name} sizeCm={sizeCm} thumbnail={thumbnail} getPath={getPath} />
  );
}
