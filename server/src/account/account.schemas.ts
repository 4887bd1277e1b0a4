import { z } from 'zod';
import { subscriptionPlanSchema } from '../plans/subscription-plan.js';
import { accountSubscriptionSchema, userSchema } from '../users/user.schemas.js';

export const accountSchema = z
  .object({
    user: userSchema,
    plan: subscriptionPlanSchema,
    usage: z.object({ cloudModelCount: z.int(), activeLinkCount: z.int(), storageBytes: z.int() }),
    subscription: accountSubscriptionSchema.nullable(),
  })
  .meta({ id: 'Account' });

export type Account = z.infer<typeof accountSchema>;
