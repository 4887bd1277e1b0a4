import type { FileStorage } from '@/services/fileStorage';

import { createMutex } from '../records/mutex';
import { getCacheDirectory, getModelCacheDirectory, type FileKey } from './modelPaths';

export const MAX_CACHE_BYTE_LENGTH = 1024 ** 3;
/** A file that was handed out this recently may still be open in AR, a preview or an upload. */
const IN_USE_DURATION_MS = 10 * 60_000;
const LAST_USE_FILE_NAME = 'last-use.txt';

/** Keeps an owner's downloaded and converted files within a limit, least recently used out first. */
export function createCacheEviction(fileStorage: FileStorage) {
  // Exclusive, so that a directory is never deleted on a time that a new use has replaced.
  const runExclusive = createMutex();

  async function readLastUseMs(directory: string): Promise<number> {
    const path = `${directory}/${LAST_USE_FILE_NAME}`;
    return (await fileStorage.exists(path)) ? Number(await fileStorage.readText(path)) : 0;
  }

  async function evictFiles(ownerId: string): Promise<void> {
    const root = getCacheDirectory(ownerId);
    let excessByteLength = (await fileStorage.getByteLength(root)) - MAX_CACHE_BYTE_LENGTH;
    if (excessByteLength <= 0) return;

    const entries: { directory: string; lastUseMs: number }[] = [];
    for (const name of await fileStorage.listNames(root)) {
      const directory = `${root}/${name}`;
      entries.push({ directory, lastUseMs: await readLastUseMs(directory) });
    }
    for (const { directory, lastUseMs } of entries.sort((a, b) => a.lastUseMs - b.lastUseMs)) {
      const isInUse = Math.abs(Date.now() - lastUseMs) < IN_USE_DURATION_MS;
      if (excessByteLength <= 0 || isInUse) continue;
      excessByteLength -= await fileStorage.getByteLength(directory);
      await fileStorage.delete(directory);
    }
  }

  // A failure, as on a full disk, must not keep the caller from a file that exists.
  const runOptional = (task: () => Promise<void>) => runExclusive(task).catch(() => undefined);
  return {
    recordUse: (model: FileKey) =>
      runOptional(() =>
        fileStorage.writeText(
          `${getModelCacheDirectory(model)}/${LAST_USE_FILE_NAME}`,
          String(Date.now()),
        ),
      ),
    evictFiles: (ownerId: string) => runOptional(() => evictFiles(ownerId)),
  };
}
