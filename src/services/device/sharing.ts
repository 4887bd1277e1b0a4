import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { Sharing } from '../sharing';

export function createDeviceSharing(): Sharing {
  return {
    shareFile: ({ uri, mimeType }) => shareAsync(uri, { mimeType }),
    // expo-sharing accepts only local files on Android and iOS.
    async shareText(text) {
      await Share.share({ message: text });
    },
  };
}
