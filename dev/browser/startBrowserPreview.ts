import type { DevEnvironment } from '../DevApp';
import { createMemoryServer } from '../memory-server/memoryServer';
import { createScenarioStore } from '../scenario';
import { SEEDS } from '../seed/allSeeds';
import { runSeeds, type Seed } from '../seed/seed';
import { createBrowserServices } from './createBrowserServices';
import type { LaunchOptions } from './launch';

const SEEDED_KEY = 'roomwright.isSeeded';

export async function startBrowserPreview(): Promise<DevEnvironment> {
  const launch: LaunchOptions | undefined = window.roomwrightLaunch;
  const scenario = createScenarioStore();
  const server = createMemoryServer();
  const apiUrl = launch ? launch.apiUrl : process.env.EXPO_PUBLIC_API_URL;
  const services = await createBrowserServices({ scenario, server, apiUrl });

  // A reload stands for a restart of the app, so it must find the stored data as it was left.
  if (launch && !sessionStorage.getItem(SEEDED_KEY)) {
    sessionStorage.setItem(SEEDED_KEY, 'true');
    const seedSettings: Seed = async ({ stores }) => {
      await stores.settings.setState(launch.settings ?? {});
    };
    const seeds = (launch.seeds ?? []).map((name) => SEEDS[name]);
    await runSeeds({ services, scenario, server }, launch.account ?? 'guest', [
      seedSettings,
      ...seeds,
    ]);
  }
  scenario.setState(launch?.scenario ?? {});

  window.roomwright = { services, scenario, server };
  return { services, scenario, server, hasDevPanel: !launch };
}
