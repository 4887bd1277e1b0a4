import { createPage, HttpError, requireFound, type Routes, type Schemas } from '../route';
import {
  createId,
  SERVER_URL,
  SUBSCRIPTION_PLANS,
  type AccountRecord,
  type FileDescription,
} from '../state';
import {
  assertNewerThanTombstone,
  clampTimestamp,
  deleteValue,
  findLiveValue,
  listLiveValues,
  saveValue,
} from '../syncedRecords';

type Model = Schemas['Model'];
type Declaration = Schemas['CreateModelRequest'];
type Update = Schemas['UpdateModelRequest'] & { updatedAt: string };

export const modelRoutes: Routes = {
  'GET /models': ({ authenticate, query }) => ({
    status: 200,
    body: createPage(listLiveValues(authenticate().models), query.cursor),
  }),

  'GET /models/{id}': ({ authenticate, params }) => ({
    status: 200,
    body: requireFound(findLiveValue(authenticate().models, params.id)),
  }),

  'POST /models': ({ state, authenticate, body }) => {
    const account = authenticate();
    const declaration = { ...body, updatedAt: clampTimestamp(state, body.updatedAt) };
    const stored = findLiveValue(account.models, body.id);
    const isTaken = [...state.accounts.values()].some(
      (other) => other !== account && other.models.has(body.id),
    );
    if (isTaken) throw new HttpError(404, 'not_found');

    const model = stored
      ? redeclareModel(account, stored, declaration)
      : createModel(account, declaration);
    const fileId =
      body.fileId ?? account.pendingFilesByModelId.get(model.id)?.fileId ?? model.fileId;
    const uploadUrl = `${SERVER_URL}/models/${model.id}/file?fileId=${encodeURIComponent(fileId)}`;
    return { status: 201, body: { model, uploadUrl } };
  },

  'PATCH /models/{id}': ({ state, authenticate, params, body }) => {
    const account = authenticate();
    const stored = requireFound(findLiveValue(account.models, params.id));
    const update = { ...body, updatedAt: clampTimestamp(state, body.updatedAt) };
    if (update.updatedAt < stored.updatedAt) return { status: 200, body: stored };

    const { fileId = stored.fileId } = update;
    const pendingFile = account.pendingFilesByModelId.get(stored.id);
    if (fileId === pendingFile?.fileId)
      account.pendingFilesByModelId.set(stored.id, applySize(pendingFile, update));
    const model = applyDetails(
      fileId === stored.fileId ? applySize(stored, update) : stored,
      update,
    );
    return { status: 200, body: saveValue(account, account.models, model) };
  },

  'DELETE /models/{id}': ({ state, authenticate, params: { id }, query }) => {
    const account = authenticate();
    deleteValue(account, account.models, { id, deletedAt: clampTimestamp(state, query.deletedAt) });
    account.filesByModelId.delete(id);
    account.pendingFilesByModelId.delete(id);
    for (const link of account.links) link.isRevoked ||= link.modelId === id;
    return { status: 204 };
  },
};

function createModel(account: AccountRecord, declaration: Declaration): Model {
  assertNewerThanTombstone(account.models, declaration);
  if (
    listLiveValues(account.models).length >= SUBSCRIPTION_PLANS[account.user.planId].maxCloudModels
  ) {
    throw new HttpError(403, 'plan_limit', 'cloud_models');
  }
  const { id, name, source, scale, updatedAt } = declaration;
  const {
    categoryId = null,
    sampleId = null,
    kind = 'other',
    notes = '',
    createdAt = updatedAt,
  } = declaration;
  return saveValue(account, account.models, {
    ...{ id, name, source, scale, updatedAt, categoryId, sampleId, kind, notes, createdAt },
    ...describeFile(declaration, id),
    ownerId: account.user.id,
    fileVersion: 0,
    thumbnailVersion: 0,
    hasThumbnail: false,
    hasGlb: false,
    needsGlb: false,
    shareState: 'preparing',
    shareFailureCode: null,
  });
}

/** A declaration of another file takes effect only when that file is uploaded. */
function redeclareModel(account: AccountRecord, stored: Model, declaration: Declaration): Model {
  if (declaration.updatedAt < stored.updatedAt) return stored;

  const model = applyDetails(stored, declaration);
  const file = describeFile(declaration, stored.fileId);
  const isSameFile =
    file.fileId === stored.fileId &&
    file.format === stored.format &&
    file.byteLength === stored.byteLength;
  if (isSameFile || stored.fileVersion === 0) {
    account.pendingFilesByModelId.delete(stored.id);
    return saveValue(account, account.models, { ...model, ...file });
  }

  const pendingFileId = account.pendingFilesByModelId.get(stored.id)?.fileId ?? createId();
  account.pendingFilesByModelId.set(stored.id, describeFile(declaration, pendingFileId));
  return saveValue(account, account.models, model);
}

function describeFile(declaration: Declaration, defaultFileId: string): FileDescription {
  const {
    fileId = defaultFileId,
    fileUnit = 'm',
    format,
    byteLength,
    widthCm,
    heightCm,
    depthCm,
  } = declaration;
  return { fileId, fileUnit, format, byteLength, widthCm, heightCm, depthCm };
}

function applyDetails(model: Model, update: Update): Model {
  const { name = model.name, categoryId = model.categoryId, kind = model.kind } = update;
  const { notes = model.notes, scale = model.scale, updatedAt } = update;
  return { ...model, name, categoryId, kind, notes, scale, updatedAt };
}

function applySize<Target extends FileDescription>(target: Target, update: Update): Target {
  const { fileUnit = target.fileUnit, widthCm = target.widthCm } = update;
  const { heightCm = target.heightCm, depthCm = target.depthCm } = update;
  return { ...target, fileUnit, widthCm, heightCm, depthCm };
}
