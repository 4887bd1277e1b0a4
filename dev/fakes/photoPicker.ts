import type { PhotoPicker } from '@/services/photoPicker';

import type { ScenarioStore } from '../scenario';
import type { FakeFileStorage } from './fileStorage';
import { encodeFakeImage } from './imageEditor';

interface FakePhotoPicker extends PhotoPicker {
  /** Sets the content of the photo that the user picks from now on. Null cancels the picker. */
  setPhoto: (bytes: Uint8Array | null) => void;
}

export function createFakePhotoPicker(options: {
  scenario: ScenarioStore;
  fileStorage: FakeFileStorage;
}): FakePhotoPicker {
  const { scenario, fileStorage } = options;
  let photo: Uint8Array | null = encodeFakeImage({ widthPx: 4032, heightPx: 3024 });

  return {
    pickPhoto() {
      if (scenario.getState().photoPermission === 'denied')
        return Promise.resolve({ status: 'denied' });
      if (photo === null) return Promise.resolve({ status: 'cancelled' });
      return Promise.resolve({
        status: 'picked',
        uri: fileStorage.addExternalFile('library.jpg', photo),
      });
    },
    setPhoto(bytes) {
      photo = bytes;
    },
  };
}
