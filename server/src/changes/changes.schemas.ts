import { z } from 'zod';
import { categorySchema } from '../categories/category.schemas.js';
import { idSchema, timestampSchema } from '../http/common.schemas.js';
import { numericCursorSchema } from '../http/pagination.js';
import { modelSchema } from '../models/model.schemas.js';
import { roomPlanSchema } from '../room-plans/room-plan.schemas.js';
import { recordTypeSchema } from '../sync/sync-record.js';

export const changesQuerySchema = z.object({ cursor: numericCursorSchema.optional() });

const tombstoneSchema = z
  .object({ type: recordTypeSchema, id: idSchema, deletedAt: timestampSchema })
  .meta({ id: 'Tombstone' });

export const changesSchema = z
  .object({
    models: z.array(modelSchema),
    categories: z.array(categorySchema),
    roomPlans: z.array(roomPlanSchema),
    tombstones: z.array(tombstoneSchema),
    cursor: z.string().describe('Store it after applying the changes, and send it next time.'),
    hasMore: z.boolean(),
  })
  .meta({ id: 'Changes' });

export type ChangesQuery = z.infer<typeof changesQuerySchema>;
export type Tombstone = z.infer<typeof tombstoneSchema>;
export type Changes = z.infer<typeof changesSchema>;
