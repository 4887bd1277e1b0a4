import { createApiClient } from '@/services/api/apiClient';
import { createDeviceClipboard } from '@/services/device/clipboard';
import { createDeviceImageEditor } from '@/services/device/imageEditor';
import { createDeviceKeyValueStore } from '@/services/device/keyValueStore';
import { createDeviceModelEngine } from '@/services/device/modelEngine';
import { createDeviceSampleFiles } from '@/services/device/sampleFiles';
import type { Services } from '@/services/services';

import { createFakeBilling, PREVIEW_APPROVAL_DELAY_MS } from '../fakes/billing';
import { createFakeClipboard } from '../fakes/clipboard';
import { createCommonFakes } from '../fakes/createCommonFakes';
import { createFakeFileTransfer } from '../fakes/fileTransfer';
import { createScenarioFetch } from '../fakes/network';
import type { MemoryServer } from '../memory-server/memoryServer';
import type { ScenarioStore } from '../scenario';
import { createSimulatedAr } from '../simulated-ar/createSimulatedAr';
import { createSimulatedScanners } from '../simulated-scan/createSimulatedScanners';
import { createBrowserCamera } from './camera';
import { createBrowserDocumentPicker } from './documentPicker';
import { createBrowserFileStorage } from './fileStorage';
import { createBrowserFileTransfer } from './fileTransfer';
import { createBrowserPhotoPicker } from './photoPicker';
import { createBrowserPrinter } from './printer';
import { createBrowserSharing } from './sharing';

interface BrowserServicesOptions {
  scenario: ScenarioStore;
  /** Answers the app's calls when there is no `apiUrl`. */
  server: MemoryServer;
  apiUrl: string | undefined;
}

export async function createBrowserServices({ scenario, server, apiUrl }: BrowserServicesOptions) {
  const commonFakes = createCommonFakes(scenario);
  const fileStorage = await createBrowserFileStorage({ scenario });
  const keyValueStore = createDeviceKeyValueStore();
  const modelEngine = createDeviceModelEngine({ fileStorage });
  const sampleFiles = createDeviceSampleFiles({ fileStorage });
  const fetch = createScenarioFetch(scenario, apiUrl ? window.fetch.bind(window) : server.fetch);

  return {
    ...commonFakes,
    ...createSimulatedScanners({ scenario, fileStorage, modelEngine, sampleFiles }),
    api: createApiClient({ apiUrl: apiUrl ?? server.url, fetch, secureStore: keyValueStore }),
    ar: createSimulatedAr({ scenario, fileStorage }),
    billing: createFakeBilling({
      scenario,
      approvalDelayMs: navigator.webdriver ? undefined : PREVIEW_APPROVAL_DELAY_MS,
    }),
    camera: createBrowserCamera(),
    clipboard: navigator.webdriver ? createFakeClipboard() : createDeviceClipboard(),
    documentPicker: createBrowserDocumentPicker(),
    fileStorage,
    fileTransfer: apiUrl
      ? createBrowserFileTransfer({ fileStorage })
      : createFakeFileTransfer({ fileStorage, fetch }),
    imageEditor: createDeviceImageEditor({ fileStorage, idGenerator: commonFakes.idGenerator }),
    keyValueStore,
    modelEngine,
    photoPicker: createBrowserPhotoPicker({ scenario }),
    printer: createBrowserPrinter(),
    sampleFiles,
    sharing: createBrowserSharing(),
  } satisfies Services;
}

export type BrowserServices = Awaited<ReturnType<typeof createBrowserServices>>;
