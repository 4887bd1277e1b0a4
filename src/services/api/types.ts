import type { components } from './schema.generated';

type Schemas = components['schemas'];

export type Account = Schemas['Account'];
export type ApiKey = Schemas['ApiKey'];
export type AuthSession = Schemas['Session'];
export type Link = Schemas['Link'];
export type LinkChange = Schemas['UpdateLinkRequest'];
export type OpenedLink = Schemas['OpenedLink'];
export type PlanId = Schemas['PlanId'];
export type SubscriptionPlan = Schemas['SubscriptionPlan'];
