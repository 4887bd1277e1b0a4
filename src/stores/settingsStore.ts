import { z } from 'zod';
import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';

import type { LengthUnit } from '@/domain/length';
import type { KeyValueStore } from '@/services/keyValueStore';

const settingsSchema = z.object({
  theme: z.enum(['dark', 'light', 'system']),
  unit: z.enum(['cm', 'in']),
});

export type Settings = z.infer<typeof settingsSchema>;

interface Dependencies {
  keyValueStore: KeyValueStore;
  regionUnit: LengthUnit;
}

/** Device-wide preferences. `setState` saves them; `persist.rehydrate()` loads them. */
export function createSettingsStore({ keyValueStore, regionUnit }: Dependencies) {
  return createStore<Settings>()(
    persist((): Settings => ({ theme: 'dark', unit: regionUnit }), {
      name: 'settings',
      version: 1,
      storage: createJSONStorage(() => keyValueStore),
      skipHydration: true,
      merge: (stored, defaults) => settingsSchema.safeParse(stored).data ?? defaults,
    }),
  );
}
