import { z } from 'zod';
import { planIdSchema } from '../plans/subscription-plan.js';

const storeSchema = z.enum(['apple', 'google']);

export const purchaseRequestSchema = z
  .object({
    store: storeSchema,
    receipt: z
      .string()
      .min(1)
      .max(20_000)
      .describe("Apple's signed transaction, or Google's purchase token."),
  })
  .meta({ id: 'PurchaseRequest' });

export const entitlementSchema = z
  .object({
    planId: planIdSchema,
    store: storeSchema.nullable(),
    expiresAt: z.iso.datetime().nullable(),
    willRenew: z.boolean().nullable(),
  })
  .meta({ id: 'Entitlement' });

export const appleNotificationSchema = z.object({ signedPayload: z.string().max(100_000) });

export type PurchaseRequest = z.infer<typeof purchaseRequestSchema>;
export type Entitlement = z.infer<typeof entitlementSchema>;
export type AppleNotification = z.infer<typeof appleNotificationSchema>;
