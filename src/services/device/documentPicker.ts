import { getDocumentAsync } from 'expo-document-picker';

import type { DocumentPicker } from '../documentPicker';

export function createDeviceDocumentPicker(): DocumentPicker {
  return {
    async pickFiles({ allowsMultiple }) {
      // Providers label .glb and .usdz files inconsistently, so a MIME filter would hide valid ones.
      // Without the cache copy, an oversized file is refused before Android reads any of it.
      const { assets } = await getDocumentAsync({
        multiple: allowsMultiple,
        copyToCacheDirectory: process.env.EXPO_OS === 'ios',
      });
      return (assets ?? []).map(({ uri, name, size }) => ({ uri, name, byteLength: size ?? null }));
    },
  };
}
