import type { LengthUnit } from '@/domain/length';

import type { ApiClient } from './api/apiClient';
import type { AppleAuth } from './appleAuth';
import type { AppLifecycle } from './appLifecycle';
import type { ArService } from './ar';
import type { Billing } from './billing';
import type { Camera } from './camera';
import type { CameraPermission } from './cameraPermission';
import type { Clipboard } from './clipboard';
import type { DocumentPicker } from './documentPicker';
import type { FileStorage } from './fileStorage';
import type { FileTransfer } from './fileTransfer';
import type { Haptics } from './haptics';
import type { IdGenerator } from './idGenerator';
import type { ImageEditor } from './imageEditor';
import type { KeepAwake } from './keepAwake';
import type { KeyValueStore } from './keyValueStore';
import type { LegalUrls } from './legalUrls';
import type { Linking } from './linking';
import type { MediaLibrary } from './mediaLibrary';
import type { ModelEngine } from './modelEngine';
import type { Network } from './network';
import type { ObjectCapture } from './objectCapture';
import type { PhotoPicker } from './photoPicker';
import type { Printer } from './printer';
import type { RoomCapture } from './roomCapture';
import type { SampleFiles } from './sampleFiles';
import type { Sharing } from './sharing';

/** Everything outside the app's own code. An entry point builds it and passes it to `App`. */
export interface Services {
  api: ApiClient;
  appleAuth: AppleAuth;
  appLifecycle: AppLifecycle;
  ar: ArService;
  billing: Billing;
  camera: Camera;
  cameraPermission: CameraPermission;
  clipboard: Clipboard;
  documentPicker: DocumentPicker;
  fileStorage: FileStorage;
  fileTransfer: FileTransfer;
  haptics: Haptics;
  idGenerator: IdGenerator;
  imageEditor: ImageEditor;
  keepAwake: KeepAwake;
  keyValueStore: KeyValueStore;
  legalUrls: LegalUrls;
  linking: Linking;
  mediaLibrary: MediaLibrary;
  modelEngine: ModelEngine;
  network: Network;
  objectCapture: ObjectCapture;
  photoPicker: PhotoPicker;
  printer: Printer;
  /** The unit that the phone's region uses, until the user chooses one. */
  regionUnit: LengthUnit;
  roomCapture: RoomCapture;
  sampleFiles: SampleFiles;
  sharing: Sharing;
}
