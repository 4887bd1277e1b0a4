import { z } from 'zod';

export const planIdSchema = z.enum(['free', 'pro', 'business']).meta({ id: 'PlanId' });

export const subscriptionPlanSchema = z
  .object({
    id: planIdSchema,
    maxCloudModels: z.int(),
    maxActiveLinks: z.int(),
    maxViewsPerLink: z.int(),
  })
  .meta({ id: 'SubscriptionPlan' });

export type PlanId = z.infer<typeof planIdSchema>;
export type SubscriptionPlan = z.infer<typeof subscriptionPlanSchema>;

export const SUBSCRIPTION_PLANS: Record<PlanId, SubscriptionPlan> = {
  free: { id: 'free', maxCloudModels: 5, maxActiveLinks: 1, maxViewsPerLink: 50 },
  pro: { id: 'pro', maxCloudModels: 100, maxActiveLinks: 20, maxViewsPerLink: 2000 },
  business: { id: 'business', maxCloudModels: 1000, maxActiveLinks: 200, maxViewsPerLink: 10_000 },
};
