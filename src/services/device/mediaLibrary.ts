import { Asset, requestPermissionsAsync } from 'expo-media-library';

import type { MediaLibrary } from '../mediaLibrary';

export function createDeviceMediaLibrary(): MediaLibrary {
  return {
    async saveImage(uri) {
      const isWriteOnly = true;
      const { granted } = await requestPermissionsAsync(isWriteOnly, []);
      if (!granted) return 'denied';
      await Asset.create(uri);
      return 'saved';
    },
  };
}
