import { createStore, type StoreApi } from 'zustand/vanilla';

/** The device conditions that the fakes simulate. Tests and the dev panel change them. */
export interface Scenario {
  isOnline: boolean;
  isForeground: boolean;
  cameraPermission: 'granted' | 'denied';
  photoPermission: 'granted' | 'denied';
  hasAr: boolean;
  hasLidar: boolean;
  isTrackingLost: boolean;
  isStorageFull: boolean;
  scanOutcome: 'success' | 'failure';
  purchaseOutcome: 'success' | 'cancel' | 'failure' | 'delayed';
}

export type ScenarioStore = StoreApi<Scenario>;

export function createScenarioStore(overrides: Partial<Scenario> = {}): ScenarioStore {
  return createStore<Scenario>(() => ({
    isOnline: true,
    isForeground: true,
    cameraPermission: 'granted',
    photoPermission: 'granted',
    hasAr: true,
    hasLidar: true,
    isTrackingLost: false,
    isStorageFull: false,
    scanOutcome: 'success',
    purchaseOutcome: 'success',
    ...overrides,
  }));
}

/** Calls `listener` when `key` changes. Returns the unsubscriber. */
export function subscribeToScenario<Key extends keyof Scenario>(
  scenario: ScenarioStore,
  key: Key,
  listener: (value: Scenario[Key]) => void,
): () => void {
  return scenario.subscribe((state, previousState) => {
    if (state[key] !== previousState[key]) listener(state[key]);
  });
}
