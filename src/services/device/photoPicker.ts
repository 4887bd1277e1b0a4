import { getMediaLibraryPermissionsAsync, launchImageLibraryAsync } from 'expo-image-picker';

import type { PhotoPicker } from '@/services/photoPicker';

export function createDevicePhotoPicker(): PhotoPicker {
  return {
    async pickPhoto() {
      // The system picker needs no permission, so none is requested, but a refusal is respected.
      const { granted, canAskAgain } = await getMediaLibraryPermissionsAsync();
      if (!granted && !canAskAgain) return { status: 'denied' };

      const { assets } = await launchImageLibraryAsync({ mediaTypes: ['images'] });
      const uri = assets?.[0]?.uri;
      return uri === undefined ? { status: 'cancelled' } : { status: 'picked', uri };
    },
  };
}
