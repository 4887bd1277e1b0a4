import type { ScenarioStore } from '../scenario';
import { createFakeAppleAuth } from './appleAuth';
import { createFakeAppLifecycle } from './appLifecycle';
import { createFakeCameraPermission } from './cameraPermission';
import { createFakeHaptics } from './haptics';
import { createFakeIdGenerator } from './idGenerator';
import { createFakeKeepAwake } from './keepAwake';
import { createFakeLinking } from './linking';
import { createFakeMediaLibrary } from './mediaLibrary';
import { createFakeNetwork } from './network';

/** Returns the fakes that Jest and the browser preview share. */
export function createCommonFakes(scenario: ScenarioStore) {
  return {
    appleAuth: createFakeAppleAuth(),
    appLifecycle: createFakeAppLifecycle({ scenario }),
    cameraPermission: createFakeCameraPermission({ scenario }),
    haptics: createFakeHaptics(),
    idGenerator: createFakeIdGenerator(),
    keepAwake: createFakeKeepAwake(),
    legalUrls: {
      termsUrl: 'https://roomwright.test/terms',
      privacyUrl: 'https://roomwright.test/privacy',
    },
    linking: createFakeLinking(),
    mediaLibrary: createFakeMediaLibrary({ scenario }),
    network: createFakeNetwork({ scenario }),
    regionUnit: 'cm' as const,
  };
}
