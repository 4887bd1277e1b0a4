import { categorySchema } from '@/domain/category/category';
import { modelSchema, type Model } from '@/domain/model/model';
import { getLayout, roomPlanSchema } from '@/domain/roomPlan/roomPlan';

import type { FileTransfer } from '../fileTransfer';
import { readData, type ApiClient } from './apiClient';
import { ApiError } from './apiError';
import { runAuthorizedTransfer } from './authorizedTransfer';
import {
  MODEL_MIME_TYPES,
  type LibraryApi,
  type RemoteModel,
  type RemoteRoomPlan,
  type TransferOptions,
} from './libraryApi';
import type { components } from './schema.generated';

const KINDS_BY_TYPE = { model: 'models', category: 'categories', roomPlan: 'roomPlans' } as const;
const PATHS_BY_KIND = {
  models: '/models/{id}',
  categories: '/categories/{id}',
  roomPlans: '/room-plans/{id}',
} as const;

const remoteModelSchema = modelSchema.omit({
  isFileUploaded: true,
  isThumbnailUploaded: true,
  thumbnailPath: true,
});

export function createLibraryApi(services: {
  api: ApiClient;
  fileTransfer: FileTransfer;
}): LibraryApi {
  const { api, fileTransfer } = services;
  const { client } = api;

  function upload(url: string, path: string, contentType: string, options: ByteTransferOptions) {
    const headers = { 'Content-Type': contentType };
    return runAuthorizedTransfer(api, fileTransfer.upload, { url, path, headers, ...options });
  }

  function download(url: string, path: string, options?: ByteTransferOptions) {
    return runAuthorizedTransfer(api, fileTransfer.download, { url, path, ...options });
  }

  function fetchModel(id: string, signal: AbortSignal | undefined) {
    return readData(client.GET('/models/{id}', { params: { path: { id } }, signal }));
  }

  function declareModel(model: Model, signal: AbortSignal | undefined) {
    const { id, source, sampleId, format, byteLength, createdAt } = model;
    const body = { id, source, sampleId, format, byteLength, createdAt, ...getEdits(model) };
    return readData(client.POST('/models', { body, signal }));
  }

  return {
    async fetchChanges(cursor, signal) {
      const params = { query: { cursor: cursor ?? undefined } };
      const page = await readData(client.GET('/changes', { params, signal }));
      const models = page.models.filter((model) => remoteModelSchema.safeParse(model).success);
      const categories = page.categories.filter((item) => categorySchema.safeParse(item).success);
      const roomPlans = page.roomPlans.flatMap((plan) => parseRoomPlan(plan) ?? []);
      const readableIds = new Set([...models, ...categories, ...roomPlans].map(({ id }) => id));
      return {
        ...page,
        models,
        categories,
        roomPlans,
        unreadableIds: [...page.models, ...page.categories, ...page.roomPlans]
          .map(({ id }) => id)
          .filter((id) => !readableIds.has(id)),
        tombstones: page.tombstones.map(({ type, id }) => ({ kind: KINDS_BY_TYPE[type], id })),
      };
    },

    saveCategory: ({ id, name, color, updatedAt }, signal) =>
      readData(
        client.PUT('/categories/{id}', {
          params: { path: { id } },
          body: { name, color, updatedAt },
          signal,
        }),
      ),

    async saveRoomPlan(plan, save, signal) {
      const { id, name, unit, areaM2, updatedAt } = plan;
      const body = { name, unit, areaM2, updatedAt, layout: getLayout(plan), ...save };
      const { roomPlan, conflictCopy } = await readData(
        client.PUT('/room-plans/{id}', { params: { path: { id } }, body, signal }),
      );
      return {
        roomPlan: parseRoomPlan(roomPlan),
        conflictCopy: conflictCopy && parseRoomPlan(conflictCopy),
      };
    },

    async deleteRecord({ kind, id, deletedAt }, signal) {
      const params = { path: { id }, query: { deletedAt } };
      await client.DELETE(PATHS_BY_KIND[kind], { params, signal });
    },

    async uploadOriginal(model, path, options) {
      options.onProgress?.(0);
      const { model: stored, uploadUrl } = await declareModel(model, options.signal);
      if (hasUploadedFile(stored, model)) return;
      if (Date.parse(stored.updatedAt) > Date.parse(model.updatedAt)) {
        // The server ignored the declaration for a later edit. Keep that edit and the new file.
        await declareModel({ ...model, ...getDetails(stored) }, options.signal);
      }
      await upload(uploadUrl, path, MODEL_MIME_TYPES[model.format], toByteOptions(model, options));
      // A Wi-Fi sign-in page also answers an upload with 200.
      if (!hasUploadedFile(await fetchModel(model.id, options.signal), model)) {
        throw new ApiError('unexpected_response', `The server lacks fileId "${model.fileId}"`);
      }
    },

    saveModel: (model, signal) =>
      readData(
        client.PATCH('/models/{id}', {
          params: { path: { id: model.id } },
          body: getEdits(model),
          signal,
        }),
      ),

    uploadThumbnail: (model, path, signal) =>
      upload(getFileUrl(model, 'thumbnail'), path, 'image/jpeg', { signal }),
    uploadGlb: (model, path, signal) =>
      upload(getFileUrl(model, 'glb'), path, MODEL_MIME_TYPES.glb, { signal }),
    downloadOriginal: (model, path, options) =>
      download(getFileUrl(model, 'file'), path, toByteOptions(model, options)),
    downloadThumbnail: (model, path, signal) =>
      download(getFileUrl(model, 'thumbnail'), path, { signal }),

    fetchShareState: async (id, signal) => (await fetchModel(id, signal)).shareState,
  };
}

interface ByteTransferOptions {
  signal?: AbortSignal;
  onProgress?: (transferredByteLength: number) => void;
}

function toByteOptions(model: Model, { signal, onProgress }: TransferOptions): ByteTransferOptions {
  return { signal, onProgress: (byteLength) => onProgress?.(byteLength / model.byteLength) };
}

function hasUploadedFile(stored: components['schemas']['Model'], model: Model): boolean {
  return stored.fileId === model.fileId && stored.fileVersion > 0;
}

function getFileUrl({ id, fileId }: Model, kind: 'file' | 'glb' | 'thumbnail'): string {
  return `/models/${id}/${kind}?fileId=${encodeURIComponent(fileId)}`;
}

/** Returns the fields that do not depend on the model's file. */
function getDetails({ name, categoryId, kind, notes, updatedAt }: Model | RemoteModel) {
  return { name, categoryId, kind, notes, updatedAt };
}

function getEdits(model: Model) {
  const { fileId, fileUnit, widthCm, heightCm, depthCm, scale } = model;
  return { ...getDetails(model), fileId, fileUnit, widthCm, heightCm, depthCm, scale };
}

/** The server stores `layout` unchecked. Returns null when this version cannot read it. */
function parseRoomPlan({
  layout,
  ...fields
}: components['schemas']['RoomPlan']): RemoteRoomPlan | null {
  return roomPlanSchema.safeParse({ ...layout, ...fields }).data ?? null;
}
