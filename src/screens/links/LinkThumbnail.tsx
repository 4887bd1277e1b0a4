import { useStore } from 'zustand';

import { Thumbnail } from '@/components/Thumbnail';
import { useStores } from '@/hooks/useAppContext';
import { useModelThumbnail } from '@/hooks/useModelThumbnail';

export function LinkThumbnail({ modelId, width }: { modelId: string; width: number }) {
  const model = useStore(useStores().models, (models) => models.records.get(modelId));
  return <Thumbnail source={useModelThumbnail(model)} style={{ width }} />;
}
