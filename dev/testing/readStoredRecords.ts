import type { Services } from '@/services/services';
import { createStores } from '@/stores/createStores';

/** Returns the room plans and models that a new launch would find in the storage of `services`. */
export async function readStoredRecords(services: Services) {
  const stores = createStores(services);
  await stores.session.getState().restore();
  await Promise.all([stores.roomPlans.getState().load(), stores.models.getState().load()]);
  return {
    roomPlans: [...stores.roomPlans.getState().records.values()],
    models: [...stores.models.getState().records.values()],
  };
}
