import { z } from 'zod';
import {
  clientTimestampSchema,
  createNameSchema,
  idSchema,
  offsetTimestampSchema,
  timestampSchema,
} from '../http/common.schemas.js';
import { createPageSchema } from '../http/pagination.js';

export const MAX_ROOM_PLAN_NAME_LENGTH = 60;

const contentShape = {
  unit: z.enum(['cm', 'in']),
  areaM2: z.number().nonnegative().nullable(),
  layout: z
    .record(z.string(), z.unknown())
    .describe(
      'Walls, openings and placements, which the app validates. A request holds at most 1 MiB.',
    ),
};

export const roomPlanSchema = z
  .object({
    id: idSchema,
    ownerId: idSchema,
    name: z.string(),
    ...contentShape,
    updatedAt: timestampSchema,
  })
  .meta({ id: 'RoomPlan' });

export const roomPlanPageSchema = createPageSchema('RoomPlanPage', roomPlanSchema);

export const saveRoomPlanSchema = z
  .object({
    name: createNameSchema(MAX_ROOM_PLAN_NAME_LENGTH),
    ...contentShape,
    updatedAt: clientTimestampSchema,
    baseUpdatedAt: offsetTimestampSchema
      .nullish()
      .describe(
        'The `updatedAt` that the server last returned to this phone; null for a new plan.',
      ),
    deviceId: z
      .string()
      .max(64)
      .optional()
      .describe("A phone's own earlier write is no conflict, even if its response was lost."),
    conflictCopySuffix: z
      .string()
      .max(40)
      .default(' (copy)')
      .describe("Appended to a conflict copy's name."),
  })
  .meta({ id: 'SaveRoomPlanRequest' });

export const savedRoomPlanSchema = z
  .object({
    roomPlan: roomPlanSchema,
    conflictCopy: roomPlanSchema
      .nullable()
      .describe('The earlier of two concurrent edits, kept as a new plan.'),
  })
  .meta({ id: 'SavedRoomPlan' });

export type RoomPlan = z.infer<typeof roomPlanSchema>;
export type SaveRoomPlanRequest = z.infer<typeof saveRoomPlanSchema>;
export type SavedRoomPlan = z.infer<typeof savedRoomPlanSchema>;
