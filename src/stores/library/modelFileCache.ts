import type { Model } from '@/domain/model/model';
import { toFileName } from '@/domain/model/modelName';
import type { ModelFormat } from '@/domain/modelFile/modelFormat';
import { UNIT_FACTORS } from '@/domain/modelFile/modelUnit';
import { ApiError } from '@/services/api/apiError';
import type { LibraryApi } from '@/services/api/libraryApi';
import { FileStorageError, TEMPORARY_DIRECTORY, type FileStorage } from '@/services/fileStorage';
import type { EngineJobOptions, ModelEngine } from '@/services/modelEngine';

import { createMutex, type Mutex } from '../records/mutex';
import { GUEST_OWNER_ID } from '../sessionStore';
import type { GetCollections } from './libraryCollections';
import { getDerivedPath, getOriginalPath, getThumbnailPath, getTopViewPath } from './modelPaths';

/**
 * Provides a model's files on demand; each method resolves with a `FileStorage` path. A failed
 * download rejects with an `ApiError`, and a failed conversion with a `ModelEngineError`.
 */
export interface ModelFileCache {
  /** The unmodified file, downloaded first when this phone lacks it. */
  getOriginalPath: (model: Model, options?: EngineJobOptions) => Promise<string>;
  /** An uncompressed file in meters with its base center at the origin. It excludes `scale`. */
  getDerivedPath: (
    model: Model,
    format: ModelFormat,
    options?: EngineJobOptions,
  ) => Promise<string>;
  /** A transparent picture of the footprint, with the front at the bottom edge. */
  getTopViewPath: (model: Model, options?: EngineJobOptions) => Promise<string>;
  /** Writes a temporary file named after the model: the original, or a conversion at true size. */
  writeExport: (
    model: Model,
    format: ModelFormat | 'original',
    options?: EngineJobOptions,
  ) => Promise<string>;
  /** Downloads or renders the thumbnail of a pulled model, and stores its path in the record. */
  fetchThumbnail: (model: Model, options?: EngineJobOptions) => Promise<void>;
}

interface ModelFileCacheDependencies {
  getCollections: GetCollections;
  fileStorage: FileStorage;
  modelEngine: ModelEngine;
  libraryApi: LibraryApi;
  waitForCleanup: (ownerId: string) => Promise<void>;
}

export function createModelFileCache(dependencies: ModelFileCacheDependencies): ModelFileCache {
  const { getCollections, fileStorage, modelEngine, libraryApi, waitForCleanup } = dependencies;
  const mutexesByPath = new Map<string, Mutex>();

  /** Concurrent callers share one file: the second waits, and creates it only if the first fails. */
  async function ensureFile(model: Model, path: string, createFile: () => Promise<unknown>) {
    await waitForCleanup(model.ownerId);
    const runExclusive = mutexesByPath.get(path) ?? createMutex();
    mutexesByPath.set(path, runExclusive);
    await runExclusive(async () => {
      if (!(await fileStorage.exists(path))) await createFile();
    });
    return path;
  }

  async function downloadTo(path: string, download: (temporaryPath: string) => Promise<void>) {
    const temporaryPath = `${TEMPORARY_DIRECTORY}/download-${path.replaceAll('/', '-')}`;
    try {
      await download(temporaryPath);
      await fileStorage.move(temporaryPath, path);
    } finally {
      await fileStorage.delete(temporaryPath);
    }
  }

  function ensureOriginal(model: Model, { signal, onProgress }: EngineJobOptions = {}) {
    const path = getOriginalPath(model);
    return ensureFile(model, path, async () => {
      if (model.ownerId === GUEST_OWNER_ID) {
        throw new FileStorageError('file_not_found', `No file at path "${path}"`);
      }
      if (model.byteLength > (await fileStorage.getFreeByteLength())) {
        throw new FileStorageError('storage_full', `No space for path "${path}"`);
      }
      await downloadTo(path, async (temporaryPath) => {
        await libraryApi.downloadOriginal(model, temporaryPath, { signal, onProgress });
        // A Wi-Fi sign-in page also answers with 200.
        if ((await fileStorage.getByteLength(temporaryPath)) !== model.byteLength) {
          throw new ApiError('unexpected_response', 'The download differs from model.byteLength');
        }
      });
    });
  }

  async function fetchThumbnail(model: Model, options?: EngineJobOptions): Promise<void> {
    const outputPath = getThumbnailPath(model);
    const path = getOriginalPath(model);
    await ensureFile(model, outputPath, async () =>
      (await fileStorage.exists(path))
        ? modelEngine.renderThumbnail({ path, view: 'studio', outputPath }, options)
        : downloadTo(outputPath, (temporaryPath) =>
            libraryApi.downloadThumbnail(model, temporaryPath, options?.signal),
          ),
    );
    // The path is local to this phone, so the entry's sync status stays as it is.
    await getCollections(model.ownerId).models.entries.change(model.id, (entry) =>
      entry?.record?.fileId === model.fileId
        ? { ...entry, record: { ...entry.record, thumbnailPath: outputPath } }
        : entry,
    );
  }

  return {
    fetchThumbnail,
    getOriginalPath: ensureOriginal,
    getDerivedPath(model, format, options) {
      const outputPath = getDerivedPath(model, format);
      return ensureFile(model, outputPath, async () => {
        const path = await ensureOriginal(model, options);
        const unitFactor = UNIT_FACTORS[model.fileUnit];
        await modelEngine.convertModel({ path, format, outputPath, unitFactor }, options);
      });
    },
    async writeExport(model, format, options) {
      const path = await ensureOriginal(model, options);
      const fileName = toFileName(model.name, format === 'original' ? model.format : format);
      const outputPath = `${TEMPORARY_DIRECTORY}/export/${fileName}`;
      const unitFactor = UNIT_FACTORS[model.fileUnit] * model.scale;
      if (format === 'original') await fileStorage.copy(path, outputPath);
      else await modelEngine.convertModel({ path, format, outputPath, unitFactor }, options);
      return outputPath;
    },
    getTopViewPath(model, options) {
      const outputPath = getTopViewPath(model);
      return ensureFile(model, outputPath, async () => {
        const path = await ensureOriginal(model, options);
        await modelEngine.renderThumbnail({ path, view: 'top', outputPath }, options);
      });
    },
  };
}
