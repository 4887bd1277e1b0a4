import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import type { Caller } from '../access/access.decorators.js';
import { FileStore } from '../file-store/file-store.js';
import { ApiError } from '../http/api-error.js';
import {
  GLB_CONTENT_TYPE,
  type StoredFile,
  type UploadedFileKind,
  USDZ_CONTENT_TYPE,
} from '../model-files/model-file.js';
import { ModelFilesRepository } from '../model-files/model-files.repository.js';
import { ModelFilesService } from '../model-files/model-files.service.js';
import { UsersService } from '../users/users.service.js';
import {
  type FileDescription,
  MAX_MODEL_FILE_BYTES,
  type Model,
  type ModelFormat,
} from './model.schemas.js';
import type { ModelRow } from './models.repository.js';
import { ModelsService } from './models.service.js';
import { UploadInspector, type UploadRules, type UploadSummary } from './upload-inspector.js';

const CONTENT_TYPE_BY_FORMAT: Record<ModelFormat, string> = {
  glb: GLB_CONTENT_TYPE,
  usdz: USDZ_CONTENT_TYPE,
};

// A converted GLB is uncompressed, so it can be larger than its original.
const GLB_RULES: UploadRules = {
  contentTypes: [GLB_CONTENT_TYPE],
  maxByteLength: 2 * MAX_MODEL_FILE_BYTES,
};
const THUMBNAIL_RULES: UploadRules = {
  contentTypes: ['image/png', 'image/jpeg', 'image/webp'],
  maxByteLength: 5 * 1024 * 1024,
};

export interface Upload {
  caller: Caller;
  modelId: string;
  fileId: string | undefined;
  contentLength: number | undefined;
  body: AsyncIterable<Buffer>;
}

type UploadedFile = StoredFile & UploadSummary;

/** No transaction is open while a file streams, so each upload checks the model before and after. */
@Injectable()
export class ModelUploadsService {
  constructor(
    private readonly fileStore: FileStore,
    private readonly modelFiles: ModelFilesRepository,
    private readonly modelFilesService: ModelFilesService,
    private readonly modelsService: ModelsService,
    private readonly usersService: UsersService,
  ) {}

  async uploadOriginal(upload: Upload): Promise<Model> {
    const declared = findDeclaredFile(await this.getModel(upload), upload.fileId);
    const rules = {
      contentTypes: [CONTENT_TYPE_BY_FORMAT[declared.format]],
      maxByteLength: MAX_MODEL_FILE_BYTES,
      expectedByteLength: declared.byteLength,
    };

    return this.storeUpload(upload, rules, async (model, file) => {
      const description = findDeclaredFile(model, declared.fileId);
      const isDeclaredReplacement = description === model.pendingFile;
      if (!isDeclaredReplacement && (await this.isStored(model, 'original', file))) {
        return this.retryFailedDerivation(model);
      }

      // The app converts what the server cannot decode. For an API key, the job reports a failure.
      const requiresGlb = file.requiresGlb && upload.caller.credential === 'session';
      // A fileId names immutable content, so other content under the stored fileId gets a new one.
      const isFileIdTaken = model.fileVersion > 0 && description.fileId === model.fileId;
      await this.modelsService.saveModel({
        ...model,
        ...description,
        fileId: isFileIdTaken ? randomUUID() : description.fileId,
        format: declared.format,
        byteLength: file.byteLength,
        fileVersion: model.fileVersion + 1,
        pendingFile: null,
        requiresGlb,
      });
      // Everything that was made from the previous file is outdated.
      if (model.fileVersion > 0) await this.modelFilesService.detachFiles([model.id]);
      await this.modelFilesService.attachFile(model.id, 'original', file);
      await this.modelsService.rederiveShareFiles(model, { hasSource: !requiresGlb });
    });
  }

  async uploadGlb(upload: Upload): Promise<Model> {
    const { fileId } = assertCurrentFile(await this.getModel(upload), upload.fileId);
    return this.storeUpload(upload, GLB_RULES, async (model, file) => {
      assertCurrentFile(model, fileId);
      if (await this.isStored(model, 'glb', file)) return this.retryFailedDerivation(model);
      await this.modelsService.saveModel(model);
      await this.modelFilesService.attachFile(model.id, 'glb', file);
      await this.modelsService.rederiveShareFiles(model, { hasSource: true });
    });
  }

  async uploadThumbnail(upload: Upload): Promise<Model> {
    const { fileId } = assertCurrentFile(await this.getModel(upload), upload.fileId);
    return this.storeUpload(upload, THUMBNAIL_RULES, async (model, file) => {
      assertCurrentFile(model, fileId);
      if (await this.isStored(model, 'thumbnail', file)) return;
      await this.modelsService.saveModel({
        ...model,
        thumbnailVersion: model.thumbnailVersion + 1,
      });
      await this.modelFilesService.attachFile(model.id, 'thumbnail', file);
    });
  }

  /** Streams the body to the file store, and deletes it again unless `commitFile` attaches it. */
  private async storeUpload(
    upload: Upload,
    rules: UploadRules,
    commitFile: (model: ModelRow, file: UploadedFile) => Promise<void>,
  ): Promise<Model> {
    const inspector = new UploadInspector(rules);
    if (upload.contentLength !== undefined) inspector.checkLength(upload.contentLength);
    const written = await this.modelFilesService.writeFile(inspector.inspectChunks(upload.body));
    try {
      return await this.usersService.runLocked(upload.caller.userId, async () => {
        await commitFile(await this.getModel(upload), { ...written, ...inspector.getSummary() });
        return this.getModel(upload);
      });
    } finally {
      const [unreferencedKey] = await this.modelFiles.findUnreferencedKeys([written.storageKey]);
      if (unreferencedKey) await this.fileStore.delete(unreferencedKey);
    }
  }

  private getModel({ caller, modelId }: Upload): Promise<ModelRow> {
    return this.modelsService.getModel(caller.userId, modelId);
  }

  /** Uploading the same bytes again is how an owner retries after `timeout` or `internal_error`. */
  private async retryFailedDerivation(model: ModelRow): Promise<void> {
    if (model.shareState !== 'failed') return;
    await this.modelsService.rederiveShareFiles(model, { hasSource: true });
  }

  /** True for a retry of an upload that already completed. */
  private async isStored(
    model: ModelRow,
    kind: UploadedFileKind,
    file: StoredFile,
  ): Promise<boolean> {
    return (await this.modelFiles.find(model.id, kind))?.sha256 === file.sha256;
  }
}

/** Returns the pending replacement, or the model's own file, whichever `fileId` names. */
function findDeclaredFile(model: ModelRow, fileId: string | undefined): FileDescription {
  const { pendingFile } = model;
  if (pendingFile && (fileId === undefined || fileId === pendingFile.fileId)) return pendingFile;
  return assertCurrentFile(model, fileId);
}

export function assertCurrentFile(model: ModelRow, fileId: string | undefined): ModelRow {
  if (fileId !== undefined && fileId !== model.fileId) {
    throw new ApiError('stale_file', `The file of model ${model.id} is now ${model.fileId}`);
  }
  return model;
}
