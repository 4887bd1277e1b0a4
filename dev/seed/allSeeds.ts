import * as account from './account';
import * as ar from './ar';
import * as auth from './auth';
import * as explore from './explore';
import * as fit from './fit';
import * as links from './links';
import * as models from './models';
import * as roomPlans from './roomPlans';
import * as scan from './scan';
import type { Seed } from './seed';
import * as view from './view';

const seeds = {
  ...account,
  ...ar,
  ...auth,
  ...explore,
  ...fit,
  ...links,
  ...models,
  ...roomPlans,
  ...scan,
  ...view,
};

export type SeedName = Extract<keyof typeof seeds, `seed${string}`>;

export const SEEDS: Record<SeedName, Seed> = seeds;
