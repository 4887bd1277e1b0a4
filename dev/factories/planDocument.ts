import type { PlanDocument } from '@/domain/export/planDocument';
import type { RoomPlan } from '@/domain/roomPlan/roomPlan';
import { createI18n } from '@/i18n/createI18n';
import { createPlanDocument } from '@/i18n/planDocument';

import { createRoomPlan } from './roomPlan';

/** Defaults to an unfurnished 400 × 500 cm room, worded in English. */
export function createTestPlanDocument(overrides: Partial<RoomPlan> = {}): PlanDocument {
  return createPlanDocument(createI18n().t, createRoomPlan(overrides), new Date(2027, 0, 11));
}
