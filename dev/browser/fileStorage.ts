import { createStore, delMany, entries, set } from 'idb-keyval';

import { encodeBase64 } from '@/model-engine/bridge/encodeBase64';
import { FileStorageError, type ByteRange, type FileStorage } from '@/services/fileStorage';

import { filterPathsAt, listChildNames } from '../fakes/storagePaths';
import type { ScenarioStore } from '../scenario';

/** Keeps files as IndexedDB blobs. Their handles load up front, because `getUri` is synchronous. */
export async function createBrowserFileStorage(
  options: { scenario?: ScenarioStore } = {},
): Promise<FileStorage> {
  const database = createStore('roomwright-files', 'files');
  const blobs = new Map(await entries<string, Blob>(database));
  const objectUrls = new WeakMap<Blob, string>();

  const isFull = () => options.scenario?.getState().isStorageFull ?? false;
  const listPathsAt = (path: string) => filterPathsAt(blobs.keys(), path);

  function getBlob(path: string, range?: ByteRange): Blob {
    const blob = blobs.get(path);
    if (!blob) throw new FileStorageError('file_not_found', `No file at path "${path}"`);
    return range ? blob.slice(range.offset, range.offset + range.length) : blob;
  }

  async function storeBlob(path: string, blob: Blob): Promise<void> {
    await set(path, blob, database);
    blobs.set(path, blob);
  }

  async function writeBlob(path: string, blob: Blob): Promise<void> {
    if (isFull()) throw new FileStorageError('storage_full', `No space for path "${path}"`);
    await storeBlob(path, blob);
  }

  async function deletePath(path: string): Promise<void> {
    const paths = listPathsAt(path);
    await delMany(paths, database);
    for (const key of paths) blobs.delete(key);
  }

  return {
    getUri(path) {
      const blob = blobs.get(path);
      if (!blob) return `about:blank#${path}`;
      const url = objectUrls.get(blob) ?? URL.createObjectURL(blob);
      objectUrls.set(blob, url);
      return url;
    },
    exists: (path) => Promise.resolve(listPathsAt(path).length > 0),
    getByteLength: (path) =>
      Promise.resolve(listPathsAt(path).reduce((sum, key) => sum + getBlob(key).size, 0)),
    async getFreeByteLength() {
      const { quota = 0, usage = 0 } = await navigator.storage.estimate();
      return isFull() ? 0 : quota - usage;
    },
    listNames: (directory) => Promise.resolve(listChildNames(blobs.keys(), directory)),
    readText: async (path) => getBlob(path).text(),
    writeText: (path, text) => writeBlob(path, new Blob([text])),
    readBytes: async (path, range) => new Uint8Array(await getBlob(path, range).arrayBuffer()),
    readBase64: async (path, range) => encodeBase64(getBlob(path, range)),
    writeBytes: (path, bytes) => writeBlob(path, new Blob([bytes.slice()])),
    async appendBase64(path, base64) {
      const chunk = await fetchBlob(`data:application/octet-stream;base64,${base64}`);
      await writeBlob(path, new Blob([blobs.get(path) ?? '', chunk]));
    },
    getUriByteLength: async (uri) => (await fetchBlob(uri)).size,
    // The blob of a picked file refers to the user's disk, so its bytes are copied.
    copyFromUri: async (uri, path) =>
      writeBlob(path, new Blob([await (await fetchBlob(uri)).arrayBuffer()])),
    copy: async (sourcePath, destinationPath) => writeBlob(destinationPath, getBlob(sourcePath)),
    async move(sourcePath, destinationPath) {
      await storeBlob(destinationPath, getBlob(sourcePath));
      await deletePath(sourcePath);
    },
    delete: deletePath,
  };
}

async function fetchBlob(uri: string): Promise<Blob> {
  const response = await fetch(uri);
  if (!response.ok) throw new FileStorageError('file_not_found', `No file at uri "${uri}"`);
  return response.blob();
}
