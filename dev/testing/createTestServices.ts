import { createApiClient } from '@/services/api/apiClient';
import type { Services } from '@/services/services';

import { createFakeAr } from '../fakes/ar';
import { createFakeBilling } from '../fakes/billing';
import { createFakeCamera } from '../fakes/camera';
import { createFakeClipboard } from '../fakes/clipboard';
import { createCommonFakes } from '../fakes/createCommonFakes';
import { createFakeDocumentPicker } from '../fakes/documentPicker';
import { createFakeFileStorage, type FakeFileStorage } from '../fakes/fileStorage';
import { createFakeFileTransfer } from '../fakes/fileTransfer';
import { createFakeImageEditor } from '../fakes/imageEditor';
import { createFakeKeyValueStore } from '../fakes/keyValueStore';
import { createFakeModelEngine } from '../fakes/modelEngine';
import { createScenarioFetch } from '../fakes/network';
import { createFakeObjectCapture } from '../fakes/objectCapture';
import { createFakePhotoPicker } from '../fakes/photoPicker';
import { createFakePrinter } from '../fakes/printer';
import { createFakeRoomCapture } from '../fakes/roomCapture';
import { createFakeSampleFiles } from '../fakes/sampleFiles';
import { createFakeSharing } from '../fakes/sharing';
import type { MemoryServer } from '../memory-server/memoryServer';
import type { ScenarioStore } from '../scenario';

interface TestServicesOptions {
  scenario: ScenarioStore;
  server: MemoryServer;
  fileStorage?: FakeFileStorage;
}

/** Returns one phone's services, all in memory. */
export function createTestServices({
  scenario,
  server,
  fileStorage = createFakeFileStorage({ scenario }),
}: TestServicesOptions) {
  const fetch = createScenarioFetch(scenario, server.fetch);
  const secureStore = createFakeKeyValueStore();
  const services = {
    ...createCommonFakes(scenario),
    api: createApiClient({ apiUrl: server.url, fetch, secureStore }),
    ar: createFakeAr({ scenario, fileStorage }),
    billing: createFakeBilling({ scenario }),
    camera: createFakeCamera({ fileStorage }),
    clipboard: createFakeClipboard(),
    documentPicker: createFakeDocumentPicker(),
    fileStorage,
    fileTransfer: createFakeFileTransfer({ fileStorage, fetch }),
    imageEditor: createFakeImageEditor({ fileStorage }),
    keyValueStore: createFakeKeyValueStore(),
    modelEngine: createFakeModelEngine({ fileStorage }),
    objectCapture: createFakeObjectCapture({ scenario, fileStorage }),
    photoPicker: createFakePhotoPicker({ scenario, fileStorage }),
    printer: createFakePrinter(({ html }) =>
      fileStorage.addExternalFile('print.pdf', Buffer.from(html)),
    ),
    roomCapture: createFakeRoomCapture({ scenario }),
    sampleFiles: createFakeSampleFiles({ fileStorage }),
    sharing: createFakeSharing(),
  } satisfies Services;
  return { ...services, secureStore };
}
