import { CodedError } from '@/domain/errors';

type FileStorageErrorCode = 'storage_full' | 'file_not_found' | 'storage_failed';

export class FileStorageError extends CodedError<FileStorageErrorCode> {}

export interface ByteRange {
  offset: number;
  /** A range that extends past the end of the file yields fewer bytes. */
  length: number;
}

/** Scratch files go below this directory, which is emptied at every launch. */
export const TEMPORARY_DIRECTORY = 'tmp';
/** For files that can be made again. Backups skip it, and the system may empty it at any time. */
export const CACHE_DIRECTORY = 'cache';

/**
 * The app's private files. Every `path` is relative and uses `/`, because iOS moves the app
 * container on update. Writes create missing parent directories and replace an existing file.
 * Failures reject with a `FileStorageError`.
 */
export interface FileStorage {
  /** Returns the URI of `path` for an image, a native view or the share sheet. Never persist it. */
  getUri(path: string): string;
  /** Returns true for a file or a directory. */
  exists(path: string): Promise<boolean>;
  /** Returns the size of a file, or the total size of a directory. A missing `path` has size 0. */
  getByteLength(path: string): Promise<number>;
  getFreeByteLength(): Promise<number>;
  /** Returns the names of the direct children of `directory`, or none when it is missing. */
  listNames(directory: string): Promise<string[]>;

  readText(path: string): Promise<string>;
  /** Atomic: after a failure or process termination, `path` holds the old text or the new text. */
  writeText(path: string, text: string): Promise<void>;

  /** Reads `range`, or the whole file when `range` is omitted. */
  readBytes(path: string, range?: ByteRange): Promise<Uint8Array>;
  readBase64(path: string, range?: ByteRange): Promise<string>;
  /** Not atomic: write below `TEMPORARY_DIRECTORY`, then `move`. */
  writeBytes(path: string, bytes: Uint8Array): Promise<void>;
  /** Appends the decoded bytes, creating the file when it is missing. */
  appendBase64(path: string, base64: string): Promise<void>;

  /** Returns the size of a file outside the storage, such as a picked one, without reading it. */
  getUriByteLength(uri: string): Promise<number>;
  copyFromUri(uri: string, path: string): Promise<void>;
  copy(sourcePath: string, destinationPath: string): Promise<void>;
  /** Renames a file. `destinationPath` never holds a part of it. */
  move(sourcePath: string, destinationPath: string): Promise<void>;
  /** Deletes a file, or a directory with its contents. A missing `path` is not an error. */
  delete(path: string): Promise<void>;
}
