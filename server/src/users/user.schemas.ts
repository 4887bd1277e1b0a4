import { z } from 'zod';
import { idSchema, timestampSchema } from '../http/common.schemas.js';
import { planIdSchema } from '../plans/subscription-plan.js';

export const userSchema = z
  .object({
    id: idSchema,
    email: z.string().nullable(),
    isGuest: z.boolean().describe('Always false: a guest exists only on the phone.'),
    planId: planIdSchema,
    signInMethod: z.enum(['password', 'apple']),
    createdAt: timestampSchema,
  })
  .meta({ id: 'User' });

export const accountSubscriptionSchema = z
  .object({
    store: z.string(),
    expiresAt: timestampSchema.nullable(),
    willRenew: z.boolean().nullable(),
  })
  .meta({ id: 'AccountSubscription' });

export type User = z.infer<typeof userSchema>;
export type AccountSubscription = z.infer<typeof accountSubscriptionSchema>;
