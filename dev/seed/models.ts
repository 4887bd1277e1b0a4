import type { CategoryColor } from '@/domain/category/category';
import type { Model } from '@/domain/model/model';
import { getPlacementDetails } from '@/domain/model/modelPlacementDetails';
import { findSample } from '@/services/sampleCatalog';
import type { Stores } from '@/stores/createStores';
import { getOriginalPath } from '@/stores/library/modelPaths';
import { getOwnerDirectory } from '@/stores/records/owner';
import { getCursorPath } from '@/stores/sync/pullChanges';

import { createPlacement, createRoomPlan } from '../factories/roomPlan';
import { TEST_PASSWORD } from '../memory-server/state';
import type { Seed } from './seed';

const SEED_CATEGORIES: { name: string; color: CategoryColor; sampleIds: string[] }[] = [
  { name: 'Bedroom', color: 'sky', sampleIds: ['rowan-bed'] },
  { name: 'Dining', color: 'moss', sampleIds: ['linden-table', 'wren-chair'] },
  {
    name: 'Living room',
    color: 'clay',
    sampleIds: ['reed-sideboard', 'halden-sofa', 'alder-armchair'],
  },
];

export function saveSampleModel(stores: Stores, sampleId: string): Promise<Model> {
  const sample = findSample(sampleId);
  if (!sample) throw new Error(`No sample has sampleId "${sampleId}"`);
  return stores.modelImporter.saveSample(sample);
}

/** One model with no category, synced when an account is signed in. */
export const seedOneModel: Seed = async ({ stores }) => {
  await saveSampleModel(stores, 'alder-armchair');
  await stores.sync.getState().flush();
};

/** Six models in three categories. The Free plan syncs five of them. */
export const seedModels: Seed = async ({ stores }) => {
  for (const { sampleIds, ...fields } of SEED_CATEGORIES) {
    const categoryId = await stores.categories.getState().createCategory(fields);
    for (const sampleId of sampleIds) {
      const { id } = await saveSampleModel(stores, sampleId);
      await stores.models.getState().updateModel(id, { categoryId });
    }
  }
  await stores.sync.getState().flush();
};

export const seedCorruptModel: Seed = ({ stores, services }) => {
  const directory = getOwnerDirectory(stores.session.getState().ownerId);
  return services.fileStorage.writeText(`${directory}/models/corrupt.json`, '{"schemaVersion":1,');
};

/** A model with a long name and notes, placed on two room plans. */
export const seedPlacedModel: Seed = async ({ stores, services }) => {
  const model = await saveSampleModel(stores, 'marlo-loveseat');
  await stores.models.getState().updateModel(model.id, {
    name: 'Marlo loveseat in rust velvet with oiled oak legs, showroom',
    notes: 'Floor model, second row. Delivery takes four weeks.',
  });
  for (const name of ['Showroom', 'Loft living room']) {
    const placements = [createPlacement({ modelId: model.id, ...getPlacementDetails(model) })];
    const id = services.idGenerator.createId();
    await stores.roomPlans.getState().saveRoomPlan(createRoomPlan({ id, name, placements }));
  }
  await stores.sync.getState().flush();
};

/** Signs in after the other seeds have run as the guest, which leads to the guest data question. */
export const seedSignInAfterGuest: Seed = ({ stores }) =>
  stores.session.getState().signIn({ email: 'pro@roomwright.test', password: TEST_PASSWORD });

/** A synced model whose file is not on this phone, and which the server failed to prepare for links. */
export const seedRemoteModel: Seed = async ({ stores, services, server }) => {
  const model = await saveSampleModel(stores, 'alder-armchair');
  await stores.sync.getState().flush();
  await services.fileStorage.delete(getOriginalPath(model));
  server.setShareState(model.id, { shareState: 'failed', shareFailureCode: 'invalid_model' });
};

/** A phone that is still waiting for the account's library. */
export const seedPendingFirstPull: Seed = async ({ stores, services, server }) => {
  await stores.sync.getState().flush();
  await services.fileStorage.delete(getCursorPath(stores.session.getState().ownerId));
  server.holdRequests('GET /changes');
};
