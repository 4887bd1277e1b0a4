import type { Fetch } from '@/services/api/transport';
import type { Network } from '@/services/network';

import { subscribeToScenario, type ScenarioStore } from '../scenario';

export function createFakeNetwork({ scenario }: { scenario: ScenarioStore }): Network {
  return {
    subscribe(listener) {
      listener(scenario.getState().isOnline);
      return subscribeToScenario(scenario, 'isOnline', listener);
    },
  };
}

/** Returns a `fetch` that fails as React Native's does while the scenario is offline. */
export function createScenarioFetch(scenario: ScenarioStore, onlineFetch: Fetch): Fetch {
  return (url, init) =>
    scenario.getState().isOnline
      ? onlineFetch(url, init)
      : Promise.reject(new TypeError('Network request failed'));
}
