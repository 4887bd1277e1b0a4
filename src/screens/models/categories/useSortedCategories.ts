import { useMemo } from 'react';
import { useStore } from 'zustand';

import { sortCategories, type Category } from '@/domain/category/category';
import { useStores } from '@/hooks/useAppContext';

export function useSortedCategories(): Category[] {
  const records = useStore(useStores().categories, (state) => state.records);
  return useMemo(() => sortCategories(records.values()), [records]);
}
