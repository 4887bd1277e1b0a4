import { randomUUID } from 'node:crypto';
import { ApiError } from '../http/api-error.js';
import {
  type CreateModelRequest,
  type FileDescription,
  hasPositiveSide,
  type ModelSize,
  NO_POSITIVE_SIDE_MESSAGE,
  type UpdateModelRequest,
} from './model.schemas.js';
import type { ModelRecord } from './models.repository.js';

export function createModelRecord(ownerId: string, request: CreateModelRequest): ModelRecord {
  return {
    ...request,
    ...describeFile(request, request.id),
    ownerId,
    categoryId: request.categoryId ?? null,
    sampleId: request.sampleId ?? null,
    kind: request.kind ?? 'other',
    notes: request.notes ?? '',
    createdAt: request.createdAt ?? request.updatedAt,
    pendingFile: null,
    requiresGlb: false,
    fileVersion: 0,
    thumbnailVersion: 0,
  };
}

/**
 * Applies a repeated POST. When it describes another file than the stored one, the stored file and
 * its size stay in effect until the upload completes, so the model's links keep working.
 */
export function redeclareModel(stored: ModelRecord, request: CreateModelRequest): ModelRecord {
  const { source, sampleId = null } = request;
  const model = { ...applyDetails(stored, request), source, sampleId };
  if (stored.fileVersion === 0) return { ...model, ...describeFile(request, stored.fileId) };
  if (isSameFile(stored, request)) return { ...applySize(model, request), pendingFile: null };

  const pendingFileId = stored.pendingFile?.fileId ?? randomUUID();
  return { ...model, pendingFile: describeFile(request, pendingFileId) };
}

export function applyModelUpdate(stored: ModelRecord, update: UpdateModelRequest): ModelRecord {
  const model = applyDetails(stored, update);
  const { fileId = stored.fileId } = update;
  if (fileId === stored.fileId) return applySize(model, update);
  if (fileId === stored.pendingFile?.fileId) {
    return { ...model, pendingFile: applySize(stored.pendingFile, update) };
  }
  return model;
}

export function hasSameTrueSize(first: ModelRecord, second: ModelRecord): boolean {
  return (['widthCm', 'heightCm', 'depthCm', 'scale'] as const).every(
    (key) => first[key] === second[key],
  );
}

function isSameFile(stored: ModelRecord, request: CreateModelRequest): boolean {
  const { fileId = stored.fileId, format, byteLength } = request;
  return fileId === stored.fileId && format === stored.format && byteLength === stored.byteLength;
}

function describeFile(request: CreateModelRequest, defaultFileId: string): FileDescription {
  const { fileId = defaultFileId, fileUnit = 'm', format, byteLength } = request;
  const { widthCm, heightCm, depthCm, scale } = request;
  return { fileId, fileUnit, format, byteLength, widthCm, heightCm, depthCm, scale };
}

function applyDetails(stored: ModelRecord, update: UpdateModelRequest): ModelRecord {
  return {
    ...stored,
    name: update.name ?? stored.name,
    categoryId: update.categoryId === undefined ? stored.categoryId : update.categoryId,
    kind: update.kind ?? stored.kind,
    notes: update.notes ?? stored.notes,
    updatedAt: update.updatedAt ?? new Date().toISOString(),
  };
}

function applySize<Target extends ModelSize>(target: Target, update: Partial<ModelSize>): Target {
  const size: ModelSize = {
    fileUnit: update.fileUnit ?? target.fileUnit,
    widthCm: update.widthCm ?? target.widthCm,
    heightCm: update.heightCm ?? target.heightCm,
    depthCm: update.depthCm ?? target.depthCm,
    scale: update.scale ?? target.scale,
  };
  if (!hasPositiveSide(size)) {
    throw new ApiError('invalid_request', NO_POSITIVE_SIDE_MESSAGE);
  }
  return { ...target, ...size };
}
