import { getLocales } from 'expo-localization';

import { createApiClient } from '../api/apiClient';
import { createDeviceAppleAuth } from './appleAuth';
import { createDeviceAppLifecycle } from './appLifecycle';
import { createDeviceCamera } from './camera';
import { createDeviceCameraPermission } from './cameraPermission';
import { createDeviceClipboard } from './clipboard';
import { createDeviceDocumentPicker } from './documentPicker';
import { createDeviceFileStorage } from './fileStorage';
import { createDeviceFileTransfer } from './fileTransfer';
import { createDeviceHaptics } from './haptics';
import { createDeviceIdGenerator } from './idGenerator';
import { createDeviceImageEditor } from './imageEditor';
import { createDeviceKeepAwake } from './keepAwake';
import { createDeviceKeyValueStore } from './keyValueStore';
import { createDeviceLinking } from './linking';
import { createDeviceMediaLibrary } from './mediaLibrary';
import { createDeviceModelEngine } from './modelEngine';
import { createDeviceNetwork } from './network';
import { createDevicePhotoPicker } from './photoPicker';
import { createDevicePrinter } from './printer';
import { createDeviceSampleFiles } from './sampleFiles';
import { createDeviceSecureStore } from './secureStore';
import { createDeviceSharing } from './sharing';

/** Returns the services that Expo's libraries provide on every phone and simulator. */
export function createExpoServices() {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  if (!apiUrl) throw new Error("EXPO_PUBLIC_API_URL must hold the server's address at build time.");

  const fileStorage = createDeviceFileStorage();
  const idGenerator = createDeviceIdGenerator();
  return {
    api: createApiClient({ apiUrl, fetch, secureStore: createDeviceSecureStore() }),
    appleAuth: createDeviceAppleAuth(),
    appLifecycle: createDeviceAppLifecycle(),
    camera: createDeviceCamera(),
    cameraPermission: createDeviceCameraPermission(),
    clipboard: createDeviceClipboard(),
    documentPicker: createDeviceDocumentPicker(),
    fileStorage,
    fileTransfer: createDeviceFileTransfer({ fileStorage }),
    haptics: createDeviceHaptics(),
    idGenerator,
    imageEditor: createDeviceImageEditor({ fileStorage, idGenerator }),
    keepAwake: createDeviceKeepAwake(),
    keyValueStore: createDeviceKeyValueStore(),
    legalUrls: {
      termsUrl: process.env.EXPO_PUBLIC_TERMS_URL,
      privacyUrl: process.env.EXPO_PUBLIC_PRIVACY_URL,
    },
    linking: createDeviceLinking(),
    mediaLibrary: createDeviceMediaLibrary(),
    modelEngine: createDeviceModelEngine({ fileStorage }),
    network: createDeviceNetwork(),
    photoPicker: createDevicePhotoPicker(),
    printer: createDevicePrinter(),
    regionUnit: getLocales()[0].measurementSystem === 'us' ? ('in' as const) : ('cm' as const),
    sampleFiles: createDeviceSampleFiles({ fileStorage }),
    sharing: createDeviceSharing(),
  };
}
