import { waitFor } from '@testing-library/react-native';

import type { RoomPlan } from '@/domain/roomPlan/roomPlan';

import { createRoomPlan } from '../factories/roomPlan';
import type { Seed, SeedAccount } from '../seed/seed';
import { createPlanEditorDriver } from './planEditorDriver';
import { readStoredRecords } from './readStoredRecords';
import { openTab, pressControl, renderApp } from './renderApp';

/** Stores a plan that is the default room with `overrides`, and opens it in the editor. */
export async function openPlanEditor(
  overrides: Partial<RoomPlan> = {},
  { seeds = [], account = 'guest' }: { seeds?: readonly Seed[]; account?: SeedAccount } = {},
) {
  const plan = createRoomPlan(overrides);
  const app = await renderApp({
    account,
    seeds: [({ stores }) => stores.roomPlans.getState().saveRoomPlan(plan), ...seeds],
  });
  await openTab('Room Plan');
  await pressControl(new RegExp(`^${plan.name},`));
  const expectStoredPlan = (expected: object) =>
    waitFor(async () => {
      expect((await readStoredRecords(app.services)).roomPlans[0]).toMatchObject(expected);
    });
  return { ...app, ...(await createPlanEditorDriver(plan)), expectStoredPlan };
}
