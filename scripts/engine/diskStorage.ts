import { appendFile, copyFile, mkdir, open, rm, stat } from 'node:fs/promises';
import path from 'node:path';

import { FileStorageError, type ByteRange } from '@/services/fileStorage';
import type { EngineStorage } from '@/services/modelEngineBridge/readModelFile';

/** Resolves a relative path against `rootDirectory`, and takes an absolute path as it is. */
export function createDiskStorage(rootDirectory: string): EngineStorage {
  const resolvePath = (filePath: string) => path.resolve(rootDirectory, filePath);

  async function prepareFile(filePath: string): Promise<string> {
    await mkdir(path.dirname(resolvePath(filePath)), { recursive: true });
    return resolvePath(filePath);
  }

  async function readRange(filePath: string, range?: ByteRange): Promise<Buffer> {
    const stats = await stat(resolvePath(filePath)).catch(() => null);
    if (!stats?.isFile()) throw new FileStorageError('file_not_found', `No file at "${filePath}"`);
    const { offset, length } = range ?? { offset: 0, length: stats.size };
    const file = await open(resolvePath(filePath));
    try {
      const { buffer, bytesRead } = await file.read(Buffer.allocUnsafe(length), 0, length, offset);
      return buffer.subarray(0, bytesRead);
    } finally {
      await file.close();
    }
  }

  return {
    getByteLength: async (filePath) =>
      (await stat(resolvePath(filePath)).catch(() => null))?.size ?? 0,
    readBytes: readRange,
    readBase64: async (filePath, range) => (await readRange(filePath, range)).toString('base64'),
    appendBase64: async (filePath, base64) =>
      appendFile(await prepareFile(filePath), base64, 'base64'),
    async move(sourcePath, destinationPath) {
      // The destination may be on another file system, where a rename fails.
      await copyFile(resolvePath(sourcePath), await prepareFile(destinationPath));
      await rm(resolvePath(sourcePath));
    },
    delete: (filePath) => rm(resolvePath(filePath), { force: true, recursive: true }),
  };
}
