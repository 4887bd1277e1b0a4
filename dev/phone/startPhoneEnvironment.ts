import { requireOptionalNativeModule } from 'expo';

import { createDeviceAr } from '@/services/device/ar';
import { createExpoServices } from '@/services/device/createExpoServices';
import { createDeviceObjectCapture } from '@/services/device/objectCapture';
import { createDeviceRoomCapture } from '@/services/device/roomCapture';

import type { DevEnvironment } from '../DevApp';
import { createFakeBilling, PREVIEW_APPROVAL_DELAY_MS } from '../fakes/billing';
import { createMemoryServer } from '../memory-server/memoryServer';
import { createScenarioStore } from '../scenario';
import { createSimulatedAr } from '../simulated-ar/createSimulatedAr';
import { createSimulatedScanners } from '../simulated-scan/createSimulatedScanners';

/** Uses the phone's own capabilities, and a simulation for each that it lacks. Billing is a fake. */
export async function startPhoneEnvironment(): Promise<DevEnvironment> {
  const scenario = createScenarioStore();
  const expoServices = createExpoServices();
  const deviceAr = requireOptionalNativeModule('SpatialAr') ? createDeviceAr() : null;
  const scanners = createSimulatedScanners({ ...expoServices, scenario });

  const services = {
    ...expoServices,
    ar: await selectSupported(deviceAr, createSimulatedAr({ ...expoServices, scenario })),
    billing: createFakeBilling({ scenario, approvalDelayMs: PREVIEW_APPROVAL_DELAY_MS }),
    objectCapture: await selectSupported(
      createDeviceObjectCapture(expoServices),
      scanners.objectCapture,
    ),
    roomCapture: await selectSupported(createDeviceRoomCapture(), scanners.roomCapture),
  };
  return { services, scenario, server: createMemoryServer(), hasDevPanel: true };
}

async function selectSupported<Service extends { isSupported: () => Promise<boolean> }>(
  deviceService: Service | null,
  simulatedService: Service,
): Promise<Service> {
  return deviceService && (await deviceService.isSupported()) ? deviceService : simulatedService;
}
