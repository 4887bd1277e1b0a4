import type { FileStorage } from '@/services/fileStorage';
import type { FileTransfer, TransferRequest } from '@/services/fileTransfer';

export function createBrowserFileTransfer({
  fileStorage,
}: {
  fileStorage: FileStorage;
}): FileTransfer {
  return {
    async upload(request) {
      const bytes = await fileStorage.readBytes(request.path);
      const { status, blob } = await sendRequest(request, new Blob([bytes.slice()]));
      return { status, body: await blob.text() };
    },

    async download(request) {
      const { status, blob } = await sendRequest(request, null);
      if (status >= 300) return { status, body: await blob.text() };
      await fileStorage.writeBytes(request.path, new Uint8Array(await blob.arrayBuffer()));
      return { status, body: '' };
    },
  };
}

/** Uses XMLHttpRequest, because `fetch` reports no upload progress. */
function sendRequest(
  { url, headers, signal, onProgress }: TransferRequest,
  body: Blob | null,
): Promise<{ status: number; blob: Blob }> {
  return new Promise((resolve, reject) => {
    signal.throwIfAborted();
    const request = new XMLHttpRequest();
    request.open(body ? 'PUT' : 'GET', url);
    request.responseType = 'blob';
    for (const [name, value] of Object.entries(headers)) request.setRequestHeader(name, value);
    (body ? request.upload : request).onprogress = ({ loaded }) => {
      onProgress(loaded);
    };
    request.onloadend = () => {
      const blob = request.response instanceof Blob ? request.response : new Blob();
      if (request.status === 0) reject(new Error(`No response from url "${url}"`));
      else resolve({ status: request.status, blob });
    };
    signal.addEventListener('abort', () => {
      request.abort();
    });
    request.send(body);
  });
}
