import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Category } from '@/domain/category/category';
import type { IdGenerator } from '@/services/idGenerator';

import { followOwner } from '../records/followOwner';
import { requireOwnerId, type OwnerStore } from '../records/owner';
import { createLoadingState, type RecordsState } from '../records/recordCollection';
import type { GetCollections } from './libraryCollections';

type CategoryFields = Pick<Category, 'name' | 'color'>;

interface CategoryStoreState extends RecordsState<Category> {
  load: () => Promise<unknown>;
  /** Resolves with the new category's ID. */
  createCategory: (fields: CategoryFields) => Promise<string>;
  updateCategory: (id: string, fields: CategoryFields) => Promise<void>;
  /** Its models are not rewritten: a `categoryId` with no category means no category. */
  deleteCategory: (id: string) => Promise<void>;
}

type CategoryStore = StoreApi<CategoryStoreState>;

export function createCategoryStore(options: {
  ownerStore: OwnerStore;
  getCollections: GetCollections;
  idGenerator: IdGenerator;
}): CategoryStore {
  const { ownerStore, getCollections, idGenerator } = options;
  const getCategories = () => getCollections(requireOwnerId(ownerStore)).categories;

  const store = createStore<CategoryStoreState>(() => ({
    ...createLoadingState<Category>(),
    load: () => getCategories().load(),
    async createCategory(fields) {
      const id = idGenerator.createId();
      await getCategories().edit(id, () => ({ id, ...fields }));
      return id;
    },
    updateCategory: (id, fields) =>
      getCategories().edit(id, (category) => category && { ...category, ...fields }),
    deleteCategory: (id) => getCategories().edit(id, () => undefined),
  }));
  followOwner(ownerStore, (ownerId) => getCollections(ownerId).categories, store.setState);
  return store;
}
