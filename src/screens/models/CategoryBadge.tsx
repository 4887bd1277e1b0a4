import { useStore } from 'zustand';

import { Badge } from '@/components/Badge';
import { useStores } from '@/hooks/useAppContext';
import { CATEGORY_COLOR_VALUES } from '@/theme/categoryColors';

export function CategoryBadge({ categoryId }: { categoryId: string | null }) {
  const category = useStore(useStores().categories, ({ records }) =>
    categoryId === null ? undefined : records.get(categoryId),
  );
  if (!category) return null;
  return <Badge label={category.name} dotColor={CATEGORY_COLOR_VALUES[category.color]} />;
}
