import { Badge } from '@/components/Badge';
import { CATEGORY_COLOR_VALUES } from '@/theme/categoryColors';

import { useCategory } from './useCategory';

export function CategoryBadge({ categoryId }: { categoryId: string | null }) {
  const category = useCategory(categoryId);
  if (!category) return null;
  return <Badge label={category.name} dotColor={CATEGORY_COLOR_VALUES[category.color]} />;
}
