import type { Fetch } from '@/services/api/transport';
import type { FileStorage } from '@/services/fileStorage';
import type { FileTransfer } from '@/services/fileTransfer';

/** Transfers each file whole through `fetch`, such as the memory server's. */
export function createFakeFileTransfer(options: {
  fileStorage: FileStorage;
  fetch: Fetch;
}): FileTransfer {
  const { fileStorage, fetch } = options;
  return {
    async upload({ url, path, headers, signal, onProgress }) {
      const body = (await fileStorage.readBytes(path)).slice();
      const response = await fetch(url, { method: 'PUT', headers, signal, body });
      onProgress(body.length);
      return { status: response.status, body: await response.text() };
    },

    async download({ url, path, headers, signal, onProgress }) {
      const response = await fetch(url, { method: 'GET', headers, signal });
      if (!response.ok) return { status: response.status, body: await response.text() };
      const bytes = new Uint8Array(await response.arrayBuffer());
      await fileStorage.writeBytes(path, bytes);
      onProgress(bytes.length);
      return { status: response.status, body: '' };
    },
  };
}
