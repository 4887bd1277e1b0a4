import { useStore } from 'zustand';

import type { Category } from '@/domain/category/category';
import { useStores } from '@/hooks/useAppContext';

export function useCategory(categoryId: string | null): Category | undefined {
  return useStore(useStores().categories, ({ records }) =>
    categoryId === null ? undefined : records.get(categoryId),
  );
}
