import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';

import { ModelCard } from '@/components/ModelCard';
import { getTrueSizeCm, type Model } from '@/domain/model/model';
import { useModelThumbnail } from '@/hooks/useModelThumbnail';

import { CategoryBadge } from '../CategoryBadge';
import { SyncBadge } from '../SyncBadge';
import { useCategory } from '../useCategory';
import { useSyncBadge } from '../useSyncBadge';

export const LibraryCard = memo(function LibraryCard({ model }: { model: Model }) {
  const navigation = useNavigation();
  const category = useCategory(model.categoryId);
  const syncBadge = useSyncBadge(model.id);
  return (
    <ModelCard
      name={model.name}
      sizeCm={getTrueSizeCm(model)}
      thumbnail={useModelThumbnail(model)}
      badge={<SyncBadge modelId={model.id} isCompact />}
      details={[category?.name, syncBadge.label]}
      onPress={() => {
        navigation.navigate('ModelDetail', { modelId: model.id });
      }}
    >
      <CategoryBadge categoryId={model.categoryId} />
    </ModelCard>
  );
});
