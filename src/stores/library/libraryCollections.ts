import { categorySchema, type Category } from '@/domain/category/category';
import { modelSchema, type Model } from '@/domain/model/model';
import { roomPlanSchema, type RoomPlan } from '@/domain/roomPlan/roomPlan';
import type { FileStorage } from '@/services/fileStorage';

import { memoizeByOwner } from '../records/followOwner';
import { createSyncedCollection, type SyncedCollection } from '../records/syncedCollection';

/** One owner's synced records. */
export interface LibraryCollections {
  ownerId: string;
  models: SyncedCollection<Model>;
  categories: SyncedCollection<Category>;
  roomPlans: SyncedCollection<RoomPlan>;
}

export type GetCollections = (ownerId: string) => LibraryCollections;

export function createCollectionsGetter(
  fileStorage: FileStorage,
  getTimeMs: () => number,
): GetCollections {
  return memoizeByOwner((ownerId) => ({
    ownerId,
    models: createSyncedCollection({
      fileStorage,
      ownerId,
      getTimeMs,
      type: { name: 'models', schemaVersion: 1, schema: modelSchema },
    }),
    categories: createSyncedCollection({
      fileStorage,
      ownerId,
      getTimeMs,
      type: { name: 'categories', schemaVersion: 1, schema: categorySchema },
    }),
    roomPlans: createSyncedCollection({
      fileStorage,
      ownerId,
      getTimeMs,
      type: { name: 'room-plans', schemaVersion: 1, schema: roomPlanSchema },
    }),
  }));
}
