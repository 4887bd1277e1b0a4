import type { AppLifecycle } from '@/services/appLifecycle';

import { subscribeToScenario, type ScenarioStore } from '../scenario';

export function createFakeAppLifecycle({ scenario }: { scenario: ScenarioStore }): AppLifecycle {
  return { subscribe: (listener) => subscribeToScenario(scenario, 'isForeground', listener) };
}
