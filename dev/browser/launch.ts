import type { Settings } from '@/stores/settingsStore';

import type { MemoryServer } from '../memory-server/memoryServer';
import type { Scenario, ScenarioStore } from '../scenario';
import type { SeedName } from '../seed/allSeeds';
import type { SeedAccount } from '../seed/seed';
import type { BrowserServices } from './createBrowserServices';

/** How a browser test or a screenshot scene starts the preview. */
export interface LaunchOptions {
  /** A real server's address. Without it, the app talks to an in-memory server in the page. */
  apiUrl?: string;
  /** Defaults to `guest`. */
  account?: SeedAccount;
  seeds?: SeedName[];
  settings?: Partial<Settings>;
  /** Applied after the seeds have run. */
  scenario?: Partial<Scenario>;
}

declare global {
  interface Window {
    roomwrightLaunch?: LaunchOptions;
    /** Set once the seeds have run. */
    roomwright: { services: BrowserServices; scenario: ScenarioStore; server: MemoryServer };
  }
}
