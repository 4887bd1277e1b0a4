import { File } from 'expo-file-system';
// Only the legacy download reports the HTTP status, which the token refresh depends on.
import { createDownloadResumable } from 'expo-file-system/legacy';

import type { FileStorage } from '../fileStorage';
import type { FileTransfer } from '../fileTransfer';

export function createDeviceFileTransfer({
  fileStorage,
}: {
  fileStorage: FileStorage;
}): FileTransfer {
  return {
    upload: ({ url, path, headers, signal, onProgress }) =>
      new File(fileStorage.getUri(path)).upload(url, {
        httpMethod: 'PUT',
        headers,
        signal,
        onProgress: ({ bytesSent }) => {
          onProgress(bytesSent);
        },
      }),

    async download({ url, path, headers, signal, onProgress }) {
      const file = new File(fileStorage.getUri(path));
      file.parentDirectory.create({ intermediates: true, idempotent: true });
      const task = createDownloadResumable(url, file.uri, { headers }, ({ totalBytesWritten }) => {
        onProgress(totalBytesWritten);
      });
      signal.addEventListener('abort', () => void task.cancelAsync(), { once: true });

      const result = await task.downloadAsync();
      if (!result) throw new Error(`The download of url "${url}" was cancelled`);
      return { status: result.status, body: result.status < 300 ? '' : await file.text() };
    },
  };
}
