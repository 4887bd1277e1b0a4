import { scaleSize } from '@/domain/length';
import { findModelByOrigin, type Model } from '@/domain/model/model';
import type { ModelInspection } from '@/domain/modelFile/engineJobs';
import { ModelEngineError } from '@/domain/modelFile/modelEngineError';
import { checkModelByteLength } from '@/domain/modelFile/modelFormat';
import { UNIT_FACTORS, type ModelUnit } from '@/domain/modelFile/modelUnit';
import type { RoomPlan } from '@/domain/roomPlan/roomPlan';
import type { Sample } from '@/domain/sample/sample';
import { FileStorageError, TEMPORARY_DIRECTORY, type FileStorage } from '@/services/fileStorage';
import type { IdGenerator } from '@/services/idGenerator';
import type { EngineJobOptions, ModelEngine } from '@/services/modelEngine';
import type { SampleFiles } from '@/services/sampleFiles';

import { createMutex } from '../records/mutex';
import { requireOwnerId, type OwnerStore } from '../records/owner';
import type { GetCollections } from './libraryCollections';
import {
  deleteModelFiles,
  getFileDirectory,
  getOriginalPath,
  getThumbnailPath,
} from './modelPaths';
import { editModel } from './modelStore';

/** A file outside the storage, or a `FileStorage` path. It is copied and never changed. */
type ModelFileLocation = { uri: string } | { path: string };

/** A validated copy of a model file, with its thumbnail. No record names it yet. */
export interface StagedModelFile extends Pick<ModelInspection, 'format' | 'sizeCm'> {
  fileId: string;
  /** Who started the import. A sign-out during it must not give the file to the next user. */
  ownerId: string;
  byteLength: number;
  hasDeclaredUnit: boolean;
  hasMissingTextures: boolean;
}

type NewModelFields = Pick<Model, 'name' | 'source'> &
  Partial<Pick<Model, 'kind' | 'categoryId' | 'notes' | 'sampleId' | 'fileUnit'>>;

interface ImportOptions extends EngineJobOptions {
  /** Defaults to the current owner. */
  ownerId?: string;
}

/** Failures reject with a `ModelEngineError` or a `FileStorageError`, and save nothing. */
export interface ModelImporter {
  /** Imports a file of known unit in one step: a scan, or a file that the engine built. */
  importFile: (
    location: ModelFileLocation,
    fields: NewModelFields,
    options?: ImportOptions,
  ) => Promise<Model>;
  /** Resolves with the owner's model of `sample`, which it creates when there is none. */
  saveSample: (sample: Sample) => Promise<Model>;
  /** Saves the built room at `path` as the one model of `plan`, and resolves with the model's ID. */
  saveRoom: (
    plan: Pick<RoomPlan, 'id' | 'name'>,
    path: string,
    options?: EngineJobOptions,
  ) => Promise<string>;

  /** Starts an import whose unit may need a question. One of the three methods below ends it. */
  stageFile: (location: ModelFileLocation, options?: EngineJobOptions) => Promise<StagedModelFile>;
  createModel: (staged: StagedModelFile, fields: NewModelFields) => Promise<Model>;
  /** Keeps the model's ID, links and placements, and resets its scale to 1. */
  replaceFile: (staged: StagedModelFile, modelId: string, fileUnit: ModelUnit) => Promise<void>;
  discardFile: (staged: Pick<StagedModelFile, 'fileId'>) => Promise<void>;
}

interface ModelImporterDependencies {
  ownerStore: OwnerStore;
  getCollections: GetCollections;
  fileStorage: FileStorage;
  modelEngine: ModelEngine;
  sampleFiles: SampleFiles;
  idGenerator: IdGenerator;
  /** Resolves when files left by an earlier launch are deleted, so that new ones are safe. */
  waitForCleanup: (ownerId: string) => Promise<void>;
}

export function createModelImporter(dependencies: ModelImporterDependencies): ModelImporter {
  const { ownerStore, getCollections, fileStorage, modelEngine, sampleFiles } = dependencies;
  const { idGenerator, waitForCleanup } = dependencies;
  const runExclusive = createMutex();

  function discardFile({ fileId }: Pick<StagedModelFile, 'fileId'>): Promise<void> {
    return fileStorage.delete(getStagingPaths(fileId).directory);
  }

  async function stageModel(
    ownerId: string,
    writeFiles: (paths: StagingPaths) => Promise<Omit<StagedModelFile, 'fileId' | 'ownerId'>>,
  ): Promise<StagedModelFile> {
    await waitForCleanup(ownerId);
    const fileId = idGenerator.createId();
    try {
      return { ...(await writeFiles(getStagingPaths(fileId))), fileId, ownerId };
    } catch (error) {
      await discardFile({ fileId });
      throw error;
    }
  }

  async function stageFile(location: ModelFileLocation, importOptions: ImportOptions = {}) {
    const { ownerId = requireOwnerId(ownerStore), ...options } = importOptions;
    const byteLength = await ('uri' in location
      ? fileStorage.getUriByteLength(location.uri)
      : fileStorage.getByteLength(location.path));
    checkModelByteLength(byteLength);
    if (byteLength > (await fileStorage.getFreeByteLength())) {
      throw new FileStorageError('storage_full', `No space for byteLength ${byteLength}`);
    }
    return stageModel(ownerId, async ({ path, thumbnailPath }) => {
      await ('uri' in location
        ? fileStorage.copyFromUri(location.uri, path)
        : fileStorage.copy(location.path, path));
      const inspection = await modelEngine.inspectModel({ path, thumbnailPath }, options);
      if (options.signal?.aborted) throw new ModelEngineError('cancelled', 'signal is aborted');
      return { ...inspection, byteLength: await fileStorage.getByteLength(path) };
    });
  }

  /** Moves the files into the library and then calls `writeRecord`, so no record lacks its file. */
  async function commitFile(
    staged: StagedModelFile,
    { id, fileUnit }: Pick<Model, 'id' | 'fileUnit'>,
    writeRecord: (fileFields: ReturnType<typeof getFileFields>) => Promise<void>,
  ): Promise<void> {
    const fileFields = getFileFields(staged, { id, fileUnit });
    const { path, thumbnailPath } = getStagingPaths(staged.fileId);
    try {
      await fileStorage.move(path, getOriginalPath(fileFields));
      await fileStorage.move(thumbnailPath, fileFields.thumbnailPath);
      await writeRecord(fileFields);
    } finally {
      const models = await getCollections(fileFields.ownerId).models.load();
      const isReferenced = models.get(id)?.fileId === staged.fileId;
      if (!isReferenced) await fileStorage.delete(getFileDirectory(fileFields));
      await discardFile(staged);
    }
  }

  async function createModel(staged: StagedModelFile, fields: NewModelFields): Promise<Model> {
    const { models } = getCollections(staged.ownerId);
    const id = idGenerator.createId();
    await commitFile(staged, { id, fileUnit: fields.fileUnit ?? 'm' }, (fileFields) =>
      models.edit(id, () => ({
        name: fields.name,
        source: fields.source,
        kind: fields.kind ?? 'other',
        categoryId: fields.categoryId ?? null,
        sampleId: fields.sampleId ?? null,
        notes: fields.notes ?? '',
        createdAt: new Date().toISOString(),
        ...fileFields,
      })),
    );
    const model = models.store.getState().records.get(id);
    if (!model) throw new Error(`Model "${id}" was deleted during its import`);
    return model;
  }

  async function writeReplacement(
    staged: StagedModelFile,
    modelId: string,
    fileUnit: ModelUnit,
    getFields: (model: Model) => Partial<Model>,
  ) {
    const collections = getCollections(staged.ownerId);
    const previousModel = (await collections.models.load()).get(modelId);
    await commitFile(staged, { id: modelId, fileUnit }, (fileFields) =>
      editModel(collections, modelId, (model) => ({
        ...model,
        ...fileFields,
        ...getFields(model),
      })),
    );
    if (previousModel) await deleteModelFiles(fileStorage, previousModel);
  }

  function replaceFile(staged: StagedModelFile, modelId: string, fileUnit: ModelUnit) {
    return writeReplacement(staged, modelId, fileUnit, ({ kind }) => ({
      source: 'import',
      sampleId: null,
      kind: kind === 'room' ? 'other' : kind,
    }));
  }

  async function saveRoom(
    plan: Pick<RoomPlan, 'id' | 'name'>,
    path: string,
    options?: EngineJobOptions,
  ) {
    const staged = await stageFile({ path }, options);
    const models = await getCollections(staged.ownerId).models.load();
    const savedModel = findModelByOrigin(models, plan.id);
    if (savedModel) {
      await writeReplacement(staged, savedModel.id, 'm', () => ({}));
      return savedModel.id;
    }
    const fields = { name: plan.name, source: 'import', kind: 'room', sampleId: plan.id } as const;
    return (await createModel(staged, fields)).id;
  }

  async function saveSample(sample: Sample, ownerId: string): Promise<Model> {
    const models = await getCollections(ownerId).models.load();
    const savedModel = findModelByOrigin(models, sample.id);
    if (savedModel) return savedModel;

    const { id: sampleId, name, kind, sizeCm } = sample;
    const staged = await stageModel(ownerId, async ({ path, thumbnailPath }) => {
      await fileStorage.copy(await sampleFiles.getModelPath(sample), path);
      await fileStorage.copy(await sampleFiles.getThumbnailPath(sample), thumbnailPath);
      const byteLength = await fileStorage.getByteLength(path);
      return {
        format: 'glb',
        sizeCm,
        byteLength,
        hasDeclaredUnit: true,
        hasMissingTextures: false,
      };
    });
    return createModel(staged, { name, kind, sampleId, source: 'sample' });
  }

  return {
    stageFile,
    createModel,
    replaceFile,
    saveRoom,
    discardFile,
    importFile: async (location, fields, options) =>
      createModel(await stageFile(location, options), fields),
    // Exclusive, so that a double tap saves one model.
    async saveSample(sample) {
      const ownerId = requireOwnerId(ownerStore);
      return runExclusive(() => saveSample(sample, ownerId));
    },
  };
}

type StagingPaths = ReturnType<typeof getStagingPaths>;

export function getStagingPaths(fileId: string) {
  const directory = `${TEMPORARY_DIRECTORY}/import-${fileId}`;
  return { directory, path: `${directory}/original`, thumbnailPath: `${directory}/thumbnail.jpg` };
}

function getFileFields(staged: StagedModelFile, { id, fileUnit }: Pick<Model, 'id' | 'fileUnit'>) {
  const { fileId, ownerId, format, byteLength, sizeCm } = staged;
  return {
    id,
    ownerId,
    fileId,
    isFileUploaded: false,
    isThumbnailUploaded: false,
    format,
    byteLength,
    fileUnit,
    ...scaleSize(sizeCm, UNIT_FACTORS[fileUnit]),
    scale: 1,
    thumbnailPath: getThumbnailPath({ id, ownerId, fileId }),
  };
}
