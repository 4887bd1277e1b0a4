import { Injectable } from '@nestjs/common';
import type { Caller } from '../access/access.decorators.js';
import { type Config, InjectConfig } from '../config/config.js';
import { ApiError } from '../http/api-error.js';
import { type Page, readPage } from '../http/pagination.js';
import { JobsRepository } from '../jobs/jobs.repository.js';
import { LinksRepository } from '../links/links.repository.js';
import { ModelFilesService } from '../model-files/model-files.service.js';
import { type PlanId, SUBSCRIPTION_PLANS } from '../plans/subscription-plan.js';
import { RecordDeleter } from '../sync/record-deleter.js';
import { assertNewerThanTombstone, isLiveRecord } from '../sync/sync-record.js';
import { UsersRepository } from '../users/users.repository.js';
import { UsersService } from '../users/users.service.js';
import {
  DERIVE_SHARE_FILES_JOB,
  getDerivationJobKey,
  UNLINKED_PRIORITY_OFFSET,
} from './derive-share-files.job.js';
import {
  applyModelUpdate,
  createModelRecord,
  hasSameTrueSize,
  redeclareModel,
} from './model-edits.js';
import type {
  CreatedModel,
  CreateModelRequest,
  Model,
  UpdateModelRequest,
} from './model.schemas.js';
import { type ModelRecord, type ModelRow, ModelsRepository } from './models.repository.js';

@Injectable()
export class ModelsService {
  constructor(
    @InjectConfig() private readonly config: Config,
    private readonly jobs: JobsRepository,
    private readonly links: LinksRepository,
    private readonly modelFiles: ModelFilesService,
    private readonly models: ModelsRepository,
    private readonly recordDeleter: RecordDeleter,
    private readonly users: UsersRepository,
    private readonly usersService: UsersService,
  ) {}

  listModels(ownerId: string, cursor: string | undefined): Promise<Page<Model>> {
    return readPage(
      (limit) => this.models.list(ownerId, cursor, limit),
      (row) => row.id,
    );
  }

  async getModel(ownerId: string, id: string): Promise<ModelRow> {
    const model = await this.models.find(ownerId, id);
    if (!isLiveRecord(model)) throw createNotFoundError(id);
    return model;
  }

  async createModel(
    { userId, credential }: Caller,
    request: CreateModelRequest,
  ): Promise<CreatedModel> {
    if (credential === 'api_key' && request.format !== 'glb') {
      throw new ApiError('unsupported_format', 'With an API key, format must be glb');
    }
    const model = await this.usersService.runLocked(userId, async (owner) => {
      const stored = await this.models.find(userId, request.id);
      if (isLiveRecord(stored)) return this.saveEdit(stored, redeclareModel(stored, request));

      assertNewerThanTombstone(stored, request.updatedAt);
      await this.assertBelowLimit(userId, owner.planId);
      return this.saveModel(createModelRecord(userId, request));
    });

    const uploadUrl = new URL(`/models/${model.id}/file`, this.config.PUBLIC_URL);
    uploadUrl.searchParams.set(
      'fileId',
      request.fileId ?? model.pendingFile?.fileId ?? model.fileId,
    );
    return { model, uploadUrl: uploadUrl.href };
  }

  updateModel(ownerId: string, id: string, update: UpdateModelRequest): Promise<Model> {
    return this.usersService.runLocked(ownerId, async () => {
      const stored = await this.getModel(ownerId, id);
      return this.saveEdit(stored, applyModelUpdate(stored, update));
    });
  }

  deleteModel(ownerId: string, id: string, deletedAt: string | undefined): Promise<void> {
    return this.recordDeleter.deleteRecord(this.models, {
      ownerId,
      id,
      deletedAt,
      onDeleted: async () => {
        await this.links.revokeByModel(id);
        await this.models.invalidateShareFiles(id);
        await this.modelFiles.detachFiles([id]);
      },
    });
  }

  /** Call it in `UsersService.runLocked`. */
  async saveModel(model: ModelRecord): Promise<ModelRow> {
    const saved = await this.models.save(
      model,
      await this.users.allocateChangeNumber(model.ownerId),
    );
    if (!saved) throw createNotFoundError(model.id);
    return saved;
  }

  /** Stops the share page from serving the current files, in the transaction that outdated them. */
  async rederiveShareFiles(
    { id, ownerId }: ModelRecord,
    { hasSource }: { hasSource: boolean },
  ): Promise<void> {
    await this.models.invalidateShareFiles(id);
    if (!hasSource) return;
    // Each waiting model lowers its owner's priority, so a bulk upload delays no other account.
    const waitingCount = await this.models.countPreparing(ownerId);
    const offset = (await this.links.existsForModel(id)) ? 0 : UNLINKED_PRIORITY_OFFSET;
    await this.jobs.enqueue(
      DERIVE_SHARE_FILES_JOB,
      { modelId: id },
      { jobKey: getDerivationJobKey(id), priority: waitingCount + offset },
    );
  }

  private async saveEdit(stored: ModelRow, edited: ModelRecord): Promise<ModelRow> {
    if (edited.updatedAt < stored.updatedAt) return stored;
    if (!hasSameTrueSize(stored, edited)) {
      await this.rederiveShareFiles(stored, {
        hasSource: stored.fileVersion > 0 && !stored.needsGlb,
      });
    }
    return this.saveModel(edited);
  }

  private async assertBelowLimit(ownerId: string, planId: PlanId): Promise<void> {
    const { maxCloudModels } = SUBSCRIPTION_PLANS[planId];
    if ((await this.models.count(ownerId)) >= maxCloudModels) {
      throw new ApiError('plan_limit', `The ${planId} plan allows ${maxCloudModels} cloud models`, {
        limit: 'cloud_models',
      });
    }
  }
}

function createNotFoundError(id: string): ApiError {
  return new ApiError('not_found', `No model with id ${id}`);
}
