import type { Model } from '@/domain/model/model';
import { toFileName } from '@/domain/model/modelName';
import type { ModelFormat } from '@/domain/modelFile/modelFormat';
import { UNIT_FACTORS } from '@/domain/modelFile/modelUnit';
import { ApiError } from '@/services/api/apiError';
import type { LibraryApi } from '@/services/api/libraryApi';
import { FileStorageError, TEMPORARY_DIRECTORY, type FileStorage } from '@/services/fileStorage';
import type { EngineJobOptions, ModelEngine } from '@/services/modelEngine';

import { createMutex, type Mutex } from '../records/mutex';
import type { RecordChange } from '../records/recordCollection';
import type { SyncEntry } from '../records/syncedCollection';
import { GUEST_OWNER_ID } from '../sessionStore';
import { createCacheEviction } from './cacheEviction';
import type { GetCollections } from './libraryCollections';
import {
  getDerivedPath,
  getDownloadPath,
  getOriginalPath,
  getThumbnailPath,
  getTopViewPath,
} from './modelPaths';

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
  /** Downloads or renders the thumbnail of a pulled model. */
  getThumbnailPath: (model: Model, options?: EngineJobOptions) => Promise<string>;
  /** Like `getThumbnailPath`, and stores the path in the record. */
  fetchThumbnail: (model: Model, options?: EngineJobOptions) => Promise<void>;
}

interface ModelFileCacheDependencies {
  getCollections: GetCollections;
  fileStorage: FileStorage;
  modelEngine: Pick<ModelEngine, 'convertModel' | 'renderThumbnail'>;
  libraryApi: LibraryApi;
  waitForCleanup: (ownerId: string) => Promise<void>;
}

export function createModelFileCache(dependencies: ModelFileCacheDependencies): ModelFileCache {
  const { getCollections, fileStorage, modelEngine, libraryApi, waitForCleanup } = dependencies;
  const mutexesByPath = new Map<string, Mutex>();
  const eviction = createCacheEviction(fileStorage);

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

  async function ensureCachedFile(model: Model, path: string, createFile: () => Promise<unknown>) {
    await eviction.recordUse(model);
    return ensureFile(model, path, async () => {
      await createFile();
      // Again, because creating a large file can outlast the protection of the first use.
      await eviction.recordUse(model);
      await eviction.evictFiles(model.ownerId);
    });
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

  async function ensureOriginal(model: Model, { signal, onProgress }: EngineJobOptions = {}) {
    const importedPath = getOriginalPath(model);
    if (await fileStorage.exists(importedPath)) return importedPath;
    if (model.ownerId === GUEST_OWNER_ID) {
      throw new FileStorageError('file_not_found', `No file at path "${importedPath}"`);
    }
    const path = getDownloadPath(model);
    return ensureCachedFile(model, path, async () => {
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

  function ensureThumbnail(model: Model, options?: EngineJobOptions): Promise<string> {
    const outputPath = getThumbnailPath(model);
    return ensureFile(model, outputPath, async () => {
      if (model.isThumbnailUploaded) {
        return downloadTo(outputPath, (temporaryPath) =>
          libraryApi.downloadThumbnail(model, temporaryPath, options?.signal),
        );
      }
      const path = await ensureOriginal(model, options);
      return modelEngine.renderThumbnail({ path, view: 'studio', outputPath }, options);
    });
  }

  return {
    getThumbnailPath: ensureThumbnail,
    async fetchThumbnail(model, options) {
      await ensureThumbnail(model, options);
      await getCollections(model.ownerId).models.entries.change(...toThumbnailChange(model));
    },
    getOriginalPath: ensureOriginal,
    getDerivedPath(model, format, options) {
      const outputPath = getDerivedPath(model, format);
      return ensureCachedFile(model, outputPath, async () => {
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

/** Stores the thumbnail's path. It is local to this phone, so the sync status stays as it is. */
export function toThumbnailChange(model: Model): RecordChange<SyncEntry<Model>> {
  return [
    model.id,
    (entry) =>
      entry?.record?.fileId === model.fileId
        ? { ...entry, record: { ...entry.record, thumbnailPath: getThumbnailPath(model) } }
        : entry,
  ];
}
