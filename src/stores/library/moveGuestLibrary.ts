import { findCategoryByName } from '@/domain/category/category';
import type { Model } from '@/domain/model/model';
import type { FileStorage } from '@/services/fileStorage';

import type { LibraryCollections } from './libraryCollections';
import { deleteModelFiles, getOriginalPath, getThumbnailPath } from './modelPaths';

interface LibraryMove {
  fileStorage: FileStorage;
  guest: LibraryCollections;
  account: LibraryCollections;
}

export async function countLibraryItems({ models, categories, roomPlans }: LibraryCollections) {
  return {
    modelCount: (await models.load()).size,
    categoryCount: (await categories.load()).size,
    roomPlanCount: (await roomPlans.load()).size,
  };
}

/**
 * Moves the guest's records to an account. Each is written to the account before it is deleted from
 * the guest, so running again after an interruption loses and duplicates nothing.
 */
export async function moveGuestLibrary(move: LibraryMove): Promise<void> {
  const { guest, account } = move;

  const accountCategoryIds = new Map<string | null, string>();
  for (const category of (await guest.categories.load()).values()) {
    const existing = findCategoryByName((await account.categories.load()).values(), category.name);
    if (!existing) await account.categories.edit(category.id, () => category);
    accountCategoryIds.set(category.id, (existing ?? category).id);
  }

  for (const model of (await guest.models.load()).values()) {
    const categoryId = accountCategoryIds.get(model.categoryId) ?? null;
    await moveModel(move, { ...model, categoryId });
  }

  for (const plan of (await guest.roomPlans.load()).values()) {
    await account.roomPlans.edit(plan.id, (current) => current ?? plan);
    await guest.roomPlans.edit(plan.id, () => undefined);
  }

  // Last, because a second run needs them to map the remaining models.
  for (const id of (await guest.categories.load()).keys()) {
    await guest.categories.edit(id, () => undefined);
  }
}

async function moveModel({ fileStorage, guest, account }: LibraryMove, model: Model) {
  if (!(await account.models.entries.load()).has(model.id)) {
    const accountModel = { ...model, ownerId: account.ownerId };
    for (const getPath of [getOriginalPath, getThumbnailPath]) {
      // A model whose file is missing must not keep the others from moving.
      if (await fileStorage.exists(getPath(model))) {
        await fileStorage.copy(getPath(model), getPath(accountModel));
      }
    }
    const hasThumbnail = await fileStorage.exists(getThumbnailPath(accountModel));
    const thumbnailPath = hasThumbnail ? getThumbnailPath(accountModel) : null;
    await account.models.edit(model.id, () => ({ ...accountModel, thumbnailPath }));
  }
  await guest.models.edit(model.id, () => undefined);
  await deleteModelFiles(fileStorage, model);
}
