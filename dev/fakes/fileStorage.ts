import { Buffer } from 'node:buffer';

import { FileStorageError, type ByteRange, type FileStorage } from '@/services/fileStorage';

import type { ScenarioStore } from '../scenario';
import { filterPathsAt, listChildNames } from './storagePaths';

const FREE_BYTE_LENGTH = 64 * 1024 ** 3;

interface FakeFile {
  bytes: Uint8Array;
  /** The reported size. It may exceed `bytes.length`, so that a huge file needs no memory. */
  byteLength: number;
}

export interface FakeFileStorage extends FileStorage {
  /** Registers a file outside the storage, as a picker would offer it, and returns its URI. */
  addExternalFile(name: string, bytes: Uint8Array, byteLength?: number): string;
  /** Returns the bytes at an external URI or a `getUri` result, or undefined for a stale URI. */
  readUri(uri: string): Uint8Array | undefined;
  listAllPaths(): string[];
  /** Changes the absolute location of every file, as an iOS update does. */
  moveRoot(): void;
  /**
   * Simulates process termination: `writeCount` more writes succeed, the next is interrupted, and
   * no later call settles. Resolves at the interruption.
   */
  killAfterWrites(writeCount: number): Promise<void>;
  /** Terminates this instance and returns the storage that the next launch sees. */
  reopen(): FakeFileStorage;
}

interface FakeDisk {
  files: Map<string, FakeFile>;
  externalFiles: Map<string, FakeFile>;
  rootIndex: number;
}

export function createFakeFileStorage(options: { scenario?: ScenarioStore } = {}): FakeFileStorage {
  return openDisk({ files: new Map(), externalFiles: new Map(), rootIndex: 0 }, options.scenario);
}

function openDisk(disk: FakeDisk, scenario: ScenarioStore | undefined): FakeFileStorage {
  const { files, externalFiles } = disk;
  let isKilled = false;
  let pendingKill: { remainingWriteCount: number; notify: () => void } | null = null;

  const isFull = () => scenario?.getState().isStorageFull ?? false;
  const getRootUri = () => `file:///container-${disk.rootIndex}/`;
  const listPathsAt = (path: string) => filterPathsAt(files.keys(), path);
  const findUri = (uri: string) =>
    uri.startsWith(getRootUri())
      ? files.get(uri.slice(getRootUri().length))
      : externalFiles.get(uri);
  const getFile = (path: string) => requireFile(files.get(path), path);

  async function runOperation<Result>(operation: () => Result): Promise<Result> {
    return isKilled ? new Promise(() => undefined) : operation();
  }

  function runWrite(operation: () => void, interrupt?: () => void): Promise<void> {
    if (!isKilled && pendingKill && pendingKill.remainingWriteCount-- === 0) {
      isKilled = true;
      interrupt?.();
      pendingKill.notify();
    }
    return runOperation(operation);
  }

  function storeFile(path: string, file: FakeFile): void {
    if (isFull()) throw new FileStorageError('storage_full', `No space for path "${path}"`);
    files.set(path, file);
  }

  /** A write that is not atomic leaves half of the file when it is interrupted. */
  function writeFile(path: string, createFile: () => FakeFile): Promise<void> {
    return runWrite(
      () => {
        storeFile(path, createFile());
      },
      () => {
        const { bytes } = createFile();
        files.set(path, toFile(bytes.slice(0, bytes.length / 2)));
      },
    );
  }

  function readRange(path: string, range?: ByteRange): Uint8Array {
    const { bytes } = getFile(path);
    return range ? bytes.slice(range.offset, range.offset + range.length) : bytes.slice();
  }

  return {
    getUri: (path) => getRootUri() + path,
    exists: (path) => runOperation(() => files.has(path) || listPathsAt(path).length > 0),
    getByteLength: (path) =>
      runOperation(() => listPathsAt(path).reduce((sum, key) => sum + getFile(key).byteLength, 0)),
    getFreeByteLength: () => runOperation(() => (isFull() ? 0 : FREE_BYTE_LENGTH)),
    listNames: (directory) => runOperation(() => listChildNames(files.keys(), directory)),
    readText: (path) => runOperation(() => Buffer.from(getFile(path).bytes).toString()),
    writeText: (path, text) =>
      runWrite(() => {
        storeFile(path, toFile(Buffer.from(text)));
      }),
    readBytes: (path, range) => runOperation(() => readRange(path, range)),
    readBase64: (path, range) =>
      runOperation(() => Buffer.from(readRange(path, range)).toString('base64')),
    writeBytes: (path, bytes) => writeFile(path, () => toFile(bytes)),
    appendBase64: (path, base64) =>
      writeFile(path, () => {
        const existingBytes = files.get(path)?.bytes ?? new Uint8Array();
        return toFile(Buffer.concat([existingBytes, Buffer.from(base64, 'base64')]));
      }),
    getUriByteLength: (uri) => runOperation(() => requireFile(findUri(uri), uri).byteLength),
    copyFromUri: (uri, path) => writeFile(path, () => requireFile(findUri(uri), uri)),
    copy: (sourcePath, destinationPath) => writeFile(destinationPath, () => getFile(sourcePath)),
    move: (sourcePath, destinationPath) =>
      runWrite(() => {
        const file = getFile(sourcePath);
        files.delete(sourcePath);
        files.set(destinationPath, file);
      }),
    delete: (path) =>
      runWrite(() => {
        for (const key of listPathsAt(path)) files.delete(key);
      }),

    addExternalFile(name, bytes, byteLength = bytes.length) {
      const uri = `file:///external/${externalFiles.size}/${encodeURIComponent(name)}`;
      externalFiles.set(uri, { bytes, byteLength });
      return uri;
    },
    readUri: (uri) => findUri(uri)?.bytes,
    listAllPaths: () => [...files.keys()].sort(),
    moveRoot() {
      disk.rootIndex += 1;
    },
    killAfterWrites: (writeCount) =>
      new Promise((notify) => {
        pendingKill = { remainingWriteCount: writeCount, notify };
      }),
    reopen() {
      isKilled = true;
      return openDisk(disk, scenario);
    },
  };
}

function toFile(bytes: Uint8Array): FakeFile {
  return { bytes: new Uint8Array(bytes), byteLength: bytes.length };
}

function requireFile(file: FakeFile | undefined, location: string): FakeFile {
  if (!file) throw new FileStorageError('file_not_found', `No file at "${location}"`);
  return file;
}
