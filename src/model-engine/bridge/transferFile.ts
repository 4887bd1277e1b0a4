import { CHUNK_BYTE_LENGTH, type FileChunk } from '@/domain/modelFile/engineProtocol';
import { ModelEngineError } from '@/domain/modelFile/modelEngineError';

import { encodeBase64 } from './encodeBase64';

/** Overlaps the storage read of one chunk with the decoding of another. */
const CONCURRENT_READ_COUNT = 2;

/** Pulls a file from React Native. At most `CONCURRENT_READ_COUNT` chunks are in transit. */
export async function receiveFile(
  readChunk: (offset: number) => Promise<FileChunk>,
  onProgress: (fraction: number) => void,
): Promise<ArrayBuffer> {
  const firstChunk = await readChunk(0);
  const bytes = new Uint8Array(firstChunk.fileByteLength);
  let receivedByteLength = 0;
  let nextOffset = CHUNK_BYTE_LENGTH;

  function storeChunk({ base64 }: FileChunk, offset: number): void {
    const binary = atob(base64);
    for (let index = 0; index < binary.length; index++) {
      bytes[offset + index] = binary.charCodeAt(index);
    }
    receivedByteLength += binary.length;
    onProgress(receivedByteLength / Math.max(1, bytes.length));
  }

  async function readRemainingChunks(): Promise<void> {
    while (nextOffset < bytes.length) {
      const offset = nextOffset;
      nextOffset += CHUNK_BYTE_LENGTH;
      storeChunk(await readChunk(offset), offset);
    }
  }

  storeChunk(firstChunk, 0);
  await Promise.all(Array.from({ length: CONCURRENT_READ_COUNT }, readRemainingChunks));
  if (receivedByteLength !== bytes.length) {
    const message = `Received ${receivedByteLength} of ${bytes.length} bytes`;
    throw new ModelEngineError('file_truncated', message);
  }
  return bytes.buffer;
}

/** Pushes `file` to React Native, one chunk at a time. */
export async function sendFile(
  file: Blob,
  writeChunk: (base64: string) => Promise<void>,
  onProgress: (fraction: number) => void,
): Promise<void> {
  for (let offset = 0; offset < file.size; offset += CHUNK_BYTE_LENGTH) {
    await writeChunk(await encodeBase64(file.slice(offset, offset + CHUNK_BYTE_LENGTH)));
    onProgress(Math.min(1, (offset + CHUNK_BYTE_LENGTH) / file.size));
  }
}
