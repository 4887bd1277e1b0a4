import { createDetectedObject, createRoomPlan } from '../factories/roomPlan';
import type { Seed } from './seed';

/** The account holds a room plan in a layout that only a later version of the app can read. */
export const seedLaterVersionPlan: Seed = async ({ services }) => {
  const { name, unit, areaM2, updatedAt } = createRoomPlan();
  await services.api.client.PUT('/room-plans/{id}', {
    params: { path: { id: services.idGenerator.createId() } },
    body: { name, unit, areaM2, updatedAt, layout: { stories: [] }, conflictCopySuffix: '' },
  });
};

/** A room plan past the server's limit of 1 MiB. One long text is far quicker than 5,000 walls. */
export const seedOversizedPlan: Seed = ({ stores, services }) => {
  const detectedObjects = [createDetectedObject({ id: 'x'.repeat(1024 ** 2) })];
  const id = services.idGenerator.createId();
  return stores.roomPlans
    .getState()
    .saveRoomPlan(createRoomPlan({ id, name: 'Warehouse', detectedObjects }));
};
