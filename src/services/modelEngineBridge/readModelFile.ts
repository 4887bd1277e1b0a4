import { CHUNK_BYTE_LENGTH, type FileChunk } from '@/domain/modelFile/engineProtocol';
import { detectModelFormat, FORMAT_HEADER_BYTE_LENGTH } from '@/domain/modelFile/modelFormat';

import type { FileStorage } from '../fileStorage';

/** The part of `FileStorage` that the engine uses. */
export type EngineStorage = Pick<
  FileStorage,
  'getByteLength' | 'readBytes' | 'readBase64' | 'appendBase64' | 'move' | 'delete'
>;

/** Refuses an empty, oversized, truncated or foreign file before it crosses the bridge. */
export async function checkModelFile(storage: EngineStorage, path: string): Promise<void> {
  const header = await storage.readBytes(path, { offset: 0, length: FORMAT_HEADER_BYTE_LENGTH });
  detectModelFormat(header, await storage.getByteLength(path));
}

export async function readFileChunk(
  storage: EngineStorage,
  path: string,
  offset: number,
): Promise<FileChunk> {
  return {
    base64: await storage.readBase64(path, { offset, length: CHUNK_BYTE_LENGTH }),
    fileByteLength: await storage.getByteLength(path),
  };
}
