import { randomBytes, randomUUID } from 'node:crypto';
import { Readable } from 'node:stream';
import { buffer, text } from 'node:stream/consumers';
import { beforeAll, expect, it } from 'vitest';
import { FileNotFoundError, type FileStore } from '../../src/file-store/file-store.js';
import { listStoredKeys } from './state.js';

// Above two S3 parts of 5 MiB, so that a multipart upload is covered.
const MULTIPART_BYTES = 12 * 1024 * 1024;

/** The tests that every FileStore passes. */
export function defineFileStoreTests(createStore: () => Promise<FileStore>): void {
  let store: FileStore;
  beforeAll(async () => {
    store = await createStore();
  });

  async function writeObject(content: Buffer): Promise<string> {
    const key = randomUUID();
    await store.write(key, Readable.from([content]));
    return key;
  }

  it.each([10, MULTIPART_BYTES])('reads back an object of %i bytes', async (byteLength) => {
    const content = randomBytes(byteLength);
    const key = await writeObject(content);

    expect((await buffer(await store.read(key))).equals(content)).toBe(true);
  });

  it('reads an inclusive byte range', async () => {
    const key = await writeObject(Buffer.from('0123456789'));

    expect(await text(await store.read(key, { start: 2, end: 5 }))).toBe('2345');
  });

  it('rejects a read of an absent key with FileNotFoundError', async () => {
    await expect(store.read(randomUUID())).rejects.toBeInstanceOf(FileNotFoundError);
  });

  it.each([0, 10, MULTIPART_BYTES])(
    'stores nothing when the source fails after %i bytes',
    async (byteLength) => {
      const key = randomUUID();
      const sourceError = new Error('Connection reset');
      async function* failAfterBytes() {
        if (byteLength > 0) yield Buffer.alloc(byteLength);
        throw sourceError;
      }

      await expect(store.write(key, Readable.from(failAfterBytes()))).rejects.toBe(sourceError);
      expect(await listStoredKeys(store)).not.toContain(key);
    },
  );

  it('lists a written object', async () => {
    const key = await writeObject(Buffer.from('content'));

    expect(await listStoredKeys(store)).toContain(key);
  });

  it('deletes an object', async () => {
    const key = await writeObject(Buffer.from('content'));

    await store.delete(key);

    expect(await listStoredKeys(store)).not.toContain(key);
  });

  it('accepts the deletion of an absent key', async () => {
    await expect(store.delete(randomUUID())).resolves.toBeUndefined();
  });

  it('reports that it is healthy', async () => {
    await expect(store.checkHealth()).resolves.toBeUndefined();
  });
}
