import type { Readable } from 'node:stream';

/** Both offsets are inclusive, as in an HTTP Range header. */
export interface ByteRange {
  start: number;
  end: number;
}

export interface FileStoreEntry {
  key: string;
  modifiedAt: Date;
}

export class FileNotFoundError extends Error {
  constructor(key: string) {
    super(`The file store has no object with key ${key}`);
  }
}

/** Objects are immutable: the server generates a new key, a UUID, for every write. */
export abstract class FileStore {
  /** Stores nothing, and rejects with the source's error, when `source` fails. */
  abstract write(key: string, source: Readable): Promise<void>;
  /** Rejects with `FileNotFoundError` when `key` is absent. */
  abstract read(key: string, range?: ByteRange): Promise<Readable>;
  /** Succeeds when `key` is absent. */
  abstract delete(key: string): Promise<void>;
  abstract list(): AsyncIterable<FileStoreEntry>;
  /** Rejects when the store is unreachable. */
  abstract checkHealth(): Promise<void>;
}

/** Both stores keep objects under this name, so that cleanup never sees unrelated files. */
export const OBJECT_DIRECTORY = 'model-files';
