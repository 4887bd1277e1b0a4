import { constants, mkdirSync } from 'node:fs';
import { access, open, opendir, rm, stat } from 'node:fs/promises';
import path from 'node:path';
import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import {
  type ByteRange,
  FileNotFoundError,
  FileStore,
  type FileStoreEntry,
  OBJECT_DIRECTORY,
} from './file-store.js';

export class DiskFileStore extends FileStore {
  private readonly directory: string;

  constructor(storageDirectory: string) {
    super();
    this.directory = path.resolve(storageDirectory, OBJECT_DIRECTORY);
    mkdirSync(this.directory, { recursive: true });
  }

  async write(key: string, source: Readable): Promise<void> {
    // The file is opened first, so that it cannot appear after a failed write has removed it.
    const file = await open(this.resolveKey(key), 'wx');
    try {
      await pipeline(source, file.createWriteStream({ flush: true }));
    } catch (error) {
      await this.delete(key);
      throw error;
    }
  }

  async read(key: string, range?: ByteRange): Promise<Readable> {
    const file = await ignoreMissingFile(open(this.resolveKey(key)));
    if (!file) throw new FileNotFoundError(key);
    return file.createReadStream(range);
  }

  async delete(key: string): Promise<void> {
    await rm(this.resolveKey(key), { force: true });
  }

  async *list(): AsyncIterable<FileStoreEntry> {
    for await (const entry of await opendir(this.directory)) {
      const stats = await ignoreMissingFile(stat(path.join(this.directory, entry.name)));
      if (stats?.isFile()) yield { key: entry.name, modifiedAt: stats.mtime };
    }
  }

  async checkHealth(): Promise<void> {
    await access(this.directory, constants.W_OK);
  }

  private resolveKey(key: string): string {
    if (key !== path.basename(key)) throw new Error(`key must be a file name, received ${key}`);
    return path.join(this.directory, key);
  }
}

async function ignoreMissingFile<Result>(operation: Promise<Result>): Promise<Result | undefined> {
  try {
    return await operation;
  } catch (error) {
    if (error instanceof Error && 'code' in error && error.code === 'ENOENT') return undefined;
    throw error;
  }
}
