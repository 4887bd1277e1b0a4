import { requireOptionalNativeModule } from 'expo';

import { createDeviceAr } from '@/services/device/ar';
import { createExpoServices } from '@/services/device/createExpoServices';

import type { DevEnvironment } from '../DevApp';
import { createFakeBilling } from '../fakes/billing';
import { createMemoryServer } from '../memory-server/memoryServer';
import { createScenarioStore } from '../scenario';
import { createSimulatedAr } from '../simulated-ar/createSimulatedAr';

/** Uses the phone's own capabilities, and a simulation for each that it lacks. Billing is a fake. */
export async function startPhoneEnvironment(): Promise<DevEnvironment> {
  const scenario = createScenarioStore();
  const expoServices = createExpoServices();
  const deviceAr = requireOptionalNativeModule('SpatialAr') ? createDeviceAr() : null;

  const services = {
    ...expoServices,
    ar:
      deviceAr && (await deviceAr.isSupported())
        ? deviceAr
        : createSimulatedAr({ ...expoServices, scenario }),
    billing: createFakeBilling({ scenario, approvalDelayMs: 8000 }),
  };
  return { services, scenario, server: createMemoryServer(), hasDevPanel: true };
}
