import { getDocumentAsync } from 'expo-document-picker';

import type { DocumentPicker } from '@/services/documentPicker';

export function createBrowserDocumentPicker(): DocumentPicker {
  return {
    async pickFiles({ allowsMultiple }) {
      const { assets } = await getDocumentAsync({ multiple: allowsMultiple, base64: false });
      return (assets ?? []).map(({ uri, name, size }) => ({ uri, name, byteLength: size ?? null }));
    },
  };
}
