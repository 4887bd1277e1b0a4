import * as account from './account';
import * as fit from './fit';
import * as links from './links';
import * as models from './models';
import * as roomPlans from './roomPlans';
import * as scan from './scan';
import type { Seed } from './seed';
import * as sync from './sync';
import * as view from './view';

const seeds = {
  ...account,
  ...fit,
  ...links,
  ...models,
  ...roomPlans,
  ...scan,
  ...sync,
  ...view,
};

export type SeedName = Extract<keyof typeof seeds, `seed${string}`>;

export const SEEDS: Record<SeedName, Seed> = seeds;
