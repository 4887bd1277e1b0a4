import { z } from 'zod';
import { idSchema, timestampSchema } from '../http/common.schemas.js';
import { createPageSchema, numericCursorSchema } from '../http/pagination.js';
import { shareStateShape } from '../models/model.schemas.js';

export const MAX_EXPIRY_DAYS = 90;
const MAX_BATCH_SIZE = 200;

const statusSchema = z
  .enum(['active', 'paused', 'expired', 'limit_reached', 'revoked'])
  .meta({ id: 'LinkStatus' });
const expiryDaysSchema = z.literal([1, 7, 30, MAX_EXPIRY_DAYS]);
const viewLimitSchema = z.int().min(10).max(10_000);
const buyUrlSchema = z
  .url({ protocol: /^https$/, normalize: true, error: 'Expected an https:// URL' })
  .max(2000)
  .describe('Adds a Buy button to the share page. Only https is accepted.');
const trueSideSchema = z.number().describe("Includes the model's `scale`.");

export const linkSchema = z
  .object({
    id: idSchema,
    ownerId: idSchema,
    slug: z.string(),
    url: z.string(),
    embedSnippet: z.string().describe('HTML: a lazy iframe, followed by a plain link.'),
    status: statusSchema,
    viewLimit: z.int(),
    viewCount: z.int(),
    buyUrl: z.string().nullable(),
    modelId: idSchema,
    modelName: z.string(),
    widthCm: trueSideSchema,
    heightCm: trueSideSchema,
    depthCm: trueSideSchema,
    thumbnailUrl: z.string().nullable().describe('Requires the Authorization header.'),
    ...shareStateShape,
    expiresAt: timestampSchema,
    createdAt: timestampSchema,
    serverTime: timestampSchema.describe('The time at which `status` was computed.'),
  })
  .meta({ id: 'Link' });

export const linkPageSchema = createPageSchema('LinkPage', linkSchema);
export const linkListSchema = z.object({ items: z.array(linkSchema) }).meta({ id: 'LinkList' });

export const linkViewsSchema = z
  .object({ items: z.array(z.object({ date: z.iso.date(), viewCount: z.int() })) })
  .meta({ id: 'LinkViews' });

export const listLinksQuerySchema = z.object({
  cursor: numericCursorSchema.optional(),
  modelId: idSchema.optional(),
});

const linkSettingsSchema = z.object({
  expiryDays: expiryDaysSchema,
  viewLimit: viewLimitSchema,
  buyUrl: buyUrlSchema.nullish(),
});

export const createLinkSchema = linkSettingsSchema
  .extend({ modelId: idSchema })
  .meta({ id: 'CreateLinkRequest' });

export const createLinksSchema = linkSettingsSchema
  .extend({
    modelIds: z
      .array(idSchema)
      .min(1)
      .max(MAX_BATCH_SIZE)
      .refine((ids) => new Set(ids).size === ids.length, 'Expected each id only once'),
  })
  .meta({ id: 'CreateLinksRequest' });

export const updateLinkSchema = z
  .discriminatedUnion('action', [
    z.object({ action: z.literal('pause') }),
    z.object({ action: z.literal('resume') }),
    z.object({ action: z.literal('extend'), expiryDays: expiryDaysSchema }),
    z.object({ action: z.literal('raise_limit'), viewLimit: viewLimitSchema }),
    z.object({ action: z.literal('set_buy_url'), buyUrl: buyUrlSchema.nullable() }),
  ])
  .meta({ id: 'UpdateLinkRequest' });

export type Link = z.infer<typeof linkSchema>;
export type LinkViews = z.infer<typeof linkViewsSchema>;
export type ListLinksQuery = z.infer<typeof listLinksQuerySchema>;
export type CreateLinkRequest = z.infer<typeof createLinkSchema>;
export type CreateLinksRequest = z.infer<typeof createLinksSchema>;
export type UpdateLinkRequest = z.infer<typeof updateLinkSchema>;
