import type { SizeCm } from '@/domain/length';
import type { PlanLayout } from '@/domain/roomPlan/roomPlan';

import {
  createLayout,
  createOpening,
  createPlacement,
  createRectangleWalls,
} from '../factories/roomPlan';
import { savePlan } from './savePlan';
import type { Seed } from './seed';

function createRoom({ heightCm, ...size }: SizeCm, doorWidthCm: number): PlanLayout {
  return createLayout({
    walls: createRectangleWalls(size).map((wall) => ({ ...wall, heightCm })),
    openings: [createOpening({ offsetCm: 15, widthCm: doorWidthCm })],
  });
}

/** One room for each verdict on a sofa of about 220 × 90 × 85 cm. */
export const seedFitRooms: Seed = async (context) => {
  const room = { widthCm: 400, depthCm: 500, heightCm: 250 };
  await savePlan(context, 'Box room', createRoom({ ...room, widthCm: 200, depthCm: 190 }, 70));
  await savePlan(context, 'Eaves', createRoom({ ...room, heightCm: 75 }, 90));
  await savePlan(context, 'Snug', createRoom(room, 80));
  await savePlan(context, 'Games room', {
    ...createRoom(room, 90),
    placements: [createPlacement({ name: 'Snooker table', widthCm: 240, depthCm: 340 })],
  });
  await savePlan(context, 'Lounge', createRoom(room, 90));
};
