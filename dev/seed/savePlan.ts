import type { PlanLayout } from '@/domain/roomPlan/roomPlan';
import { computeAreaM2 } from '@/domain/roomPlan/rooms';

import type { SeedContext } from './seed';

export async function savePlan(
  { stores, services }: SeedContext,
  name: string,
  layout: PlanLayout,
) {
  const id = services.idGenerator.createId();
  await stores.roomPlans
    .getState()
    .saveRoomPlan({ ...layout, id, name, unit: 'cm', areaM2: computeAreaM2(layout) });
}
