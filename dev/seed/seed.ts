import type { Services } from '@/services/services';
import { createStores, type Stores } from '@/stores/createStores';

import type { MemoryServer } from '../memory-server/memoryServer';
import { TEST_PASSWORD } from '../memory-server/state';
import type { ScenarioStore } from '../scenario';

export interface SeedContext {
  services: Services;
  stores: Stores;
  scenario: ScenarioStore;
  /** Receives the app's calls only when the app was launched without a real server's address. */
  server: MemoryServer;
}

/** Prepares stored data through the app's own stores, before the app is mounted. */
export type Seed = (context: SeedContext) => Promise<void>;

/** `none` is a fresh install, at onboarding. The others skip it as a guest or a test login. */
export type SeedAccount = 'none' | 'guest' | 'free' | 'pro' | 'business';

export async function runSeeds(
  context: Omit<SeedContext, 'stores'>,
  account: SeedAccount,
  seeds: readonly Seed[],
): Promise<void> {
  const stores = createStores(context.services);
  await stores.restore();
  const stopStores = stores.start();
  try {
    const session = stores.session.getState();
    if (account === 'guest') await session.continueAsGuest();
    else if (account !== 'none') {
      await session.signIn({ email: `${account}@roomwright.test`, password: TEST_PASSWORD });
    }
    for (const seed of seeds) await seed({ ...context, stores });
  } finally {
    stopStores();
  }
}
