import { Directory, File, FileMode, Paths } from 'expo-file-system';
// Only the legacy API encodes a byte range as base64 natively. Hermes is too slow to do it.
import { copyAsync, readAsStringAsync } from 'expo-file-system/legacy';

import { CACHE_DIRECTORY, FileStorageError, type FileStorage } from '../fileStorage';

/** Text that is still being written. */
const PARTIAL_SUFFIX = '.partial';
/** Text that is complete and has not replaced its destination yet. */
const COMMITTED_SUFFIX = '.committed';
/** Native write errors carry no errno, so a failure with less free space counts as a full disk. */
const LOW_DISK_BYTE_LENGTH = 32 * 1024 * 1024;

export function createDeviceFileStorage(): FileStorage {
  return {
    getUri,
    exists: (path) => runOperation(path, () => getPathInfo(path).exists),
    getByteLength: (path) =>
      runOperation(path, () => {
        const { exists, isDirectory } = getPathInfo(path);
        if (!exists) return 0;
        return isDirectory ? (getDirectory(path).size ?? 0) : getFile(path).size;
      }),
    getFreeByteLength: () => Promise.resolve(Paths.availableDiskSpace),
    listNames: (directory) => runOperation(directory, () => listNames(directory)),

    readText: (path) =>
      runOperation(path, () => {
        applyCommittedText(path);
        return getExistingFile(path).text();
      }),
    writeText: (path, text) =>
      runOperation(path, () => {
        // A move with `overwrite` deletes its destination first. The committed file bridges that
        // interval: reads finish the move if the process terminated during it.
        applyCommittedText(path);
        const partialFile = prepareFile(path + PARTIAL_SUFFIX);
        partialFile.write(text);
        partialFile.moveSync(getFile(path + COMMITTED_SUFFIX));
        applyCommittedText(path);
      }),

    readBytes: (path, range) =>
      runOperation(path, () => {
        const file = getExistingFile(path);
        if (!range) return file.bytes();
        const handle = file.open(FileMode.ReadOnly);
        try {
          handle.offset = range.offset;
          return handle.readBytes(range.length);
        } finally {
          handle.close();
        }
      }),
    readBase64: (path, range) =>
      runOperation(path, () => {
        const file = getExistingFile(path);
        if (!range) return file.base64();
        const length = Math.min(range.length, file.size - range.offset);
        if (length <= 0) return '';
        return readAsStringAsync(file.uri, { encoding: 'base64', position: range.offset, length });
      }),
    writeBytes: (path, bytes) =>
      runOperation(path, () => {
        prepareFile(path).write(bytes);
      }),
    appendBase64: (path, base64) =>
      runOperation(path, () => {
        prepareFile(path).write(base64, { encoding: 'base64', append: true });
      }),

    getUriByteLength: (uri) => runOperation(uri, () => requireExisting(new File(uri)).size),
    copyFromUri: (uri, path) =>
      runOperation(path, async () => {
        const source = requireExisting(new File(uri));
        const destination = prepareFile(path);
        await source.copy(destination, { overwrite: true });
        // Some Android providers serve a pipe, which `copy` takes for an empty file.
        if (destination.size === 0 && source.size > 0) {
          await copyAsync({ from: uri, to: destination.uri });
        }
      }),
    copy: (sourcePath, destinationPath) =>
      runOperation(destinationPath, () =>
        getExistingFile(sourcePath).copy(prepareFile(destinationPath), { overwrite: true }),
      ),
    move: (sourcePath, destinationPath) =>
      runOperation(destinationPath, () =>
        getExistingFile(sourcePath).move(prepareFile(destinationPath), { overwrite: true }),
      ),
    delete: (path) =>
      runOperation(path, () => {
        const { exists, isDirectory } = getPathInfo(path);
        if (exists) (isDirectory ? getDirectory(path) : getFile(path)).delete();
      }),
  };
}

async function runOperation<Result>(
  path: string,
  operation: () => Result | Promise<Result>,
): Promise<Result> {
  try {
    return await operation();
  } catch (cause) {
    if (cause instanceof FileStorageError) throw cause;
    const isDiskFull = Paths.availableDiskSpace < LOW_DISK_BYTE_LENGTH;
    const code = isDiskFull ? 'storage_full' : 'storage_failed';
    throw new FileStorageError(code, `File operation failed for path "${path}"`, { cause });
  }
}

function listNames(path: string): string[] {
  const directory = getDirectory(path);
  if (!directory.exists) return [];
  const names = directory
    .list()
    .map(({ name }) => name)
    .filter((name) => !name.endsWith(PARTIAL_SUFFIX))
    .map((name) =>
      name.endsWith(COMMITTED_SUFFIX) ? name.slice(0, -COMMITTED_SUFFIX.length) : name,
    );
  return [...new Set(names)];
}

function applyCommittedText(path: string): void {
  const committedFile = getFile(path + COMMITTED_SUFFIX);
  if (committedFile.exists) committedFile.moveSync(getFile(path), { overwrite: true });
}

// `Paths.join` leaves brackets unescaped, and Android parses the result with the stricter
// `java.net.URI`, which rejects them.
function getUri(path: string): string {
  const root = path.startsWith(`${CACHE_DIRECTORY}/`) ? Paths.cache : Paths.document;
  return root.uri + path.split('/').map(encodeURIComponent).join('/');
}

function getPathInfo(path: string) {
  applyCommittedText(path);
  return Paths.info(getUri(path));
}

function getFile(path: string): File {
  return new File(getUri(path));
}

function getDirectory(path: string): Directory {
  return new Directory(getUri(path));
}

function getExistingFile(path: string): File {
  return requireExisting(getFile(path));
}

function requireExisting(file: File): File {
  if (!file.exists) throw new FileStorageError('file_not_found', `No file at uri "${file.uri}"`);
  return file;
}

function prepareFile(path: string): File {
  const file = getFile(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}
