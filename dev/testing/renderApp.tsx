import { render, screen, userEvent } from '@testing-library/react-native';

import { App } from '@/App';
import type { Services } from '@/services/services';

import { createMemoryServer } from '../memory-server/memoryServer';
import { createScenarioStore, type Scenario } from '../scenario';
import { runSeeds, type Seed, type SeedAccount } from '../seed/seed';
import { createTestServices } from './createTestServices';

interface RenderAppOptions {
  account?: SeedAccount;
  seeds?: readonly Seed[];
  /** Applied after the seeds have run. */
  scenario?: Partial<Scenario>;
  services?: Partial<Services>;
}

/** Renders the phone's whole component tree on fakes and the in-memory server. */
export async function renderApp({
  account = 'guest',
  seeds = [],
  ...options
}: RenderAppOptions = {}) {
  // The whole app runs on real timers, with sync in the background, so React schedules its own
  // updates as on a phone. Tests wait for them with `findBy` and `waitFor`.
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });

  const scenario = createScenarioStore();
  const server = createMemoryServer();
  const services = Object.assign(createTestServices({ scenario, server }), options.services);
  await runSeeds({ services, scenario, server }, account, seeds);
  scenario.setState(options.scenario ?? {});

  async function mountApp() {
    render(<App services={services} />);
    await screen.findAllByRole('button');
  }

  await mountApp();
  return {
    services,
    scenario,
    server,
    /** Unmounts the app and starts it again on the same storage. */
    async restartApp() {
      screen.unmount();
      await mountApp();
    },
  };
}

/** Waits for the control with this accessible name, and presses it. */
export async function pressControl(name: string | RegExp, role = 'button'): Promise<void> {
  await userEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export function openTab(name: string): Promise<void> {
  return pressControl(name, 'tab');
}
