import { HttpError, requireFound, type RouteRequest, type Routes, type Schemas } from '../route';
import { createId, type FileKind } from '../state';
import { findLiveValue, saveValue } from '../syncedRecords';

type FileRequest = RouteRequest<unknown, { id: string }, { fileId?: string }>;

const FILE_SIGNATURES = { glb: 'glTF', usdz: 'PK\x03\x04' };
const UNDECODABLE_EXTENSION_PATTERN = /"KHR_(texture_basisu|meshopt_compression)"/;
const INSPECTED_BYTE_LENGTH = 16_384;

export const modelFileRoutes: Routes = {
  'PUT /models/{id}/file': (request) => ({ status: 200, body: uploadOriginal(request) }),
  'PUT /models/{id}/glb': (request) => ({ status: 200, body: uploadDerivedFile(request, 'glb') }),
  'PUT /models/{id}/thumbnail': (request) => ({
    status: 200,
    body: uploadDerivedFile(request, 'thumbnail'),
  }),
  'GET /models/{id}/file': (request) => downloadFile(request, 'file'),
  'GET /models/{id}/glb': (request) => downloadFile(request, 'glb'),
  'GET /models/{id}/thumbnail': (request) => downloadFile(request, 'thumbnail'),
};

function uploadOriginal({ authenticate, params, query, bytes }: FileRequest): Schemas['Model'] {
  const account = authenticate();
  const model = requireFound(findLiveValue(account.models, params.id));
  const pendingFile = account.pendingFilesByModelId.get(model.id);
  const isReplacement =
    pendingFile !== undefined && (query.fileId ?? pendingFile.fileId) === pendingFile.fileId;
  if (!isReplacement) assertCurrentFile(model, query.fileId);

  const declared = isReplacement ? pendingFile : model;
  const head = String.fromCharCode(...bytes.subarray(0, INSPECTED_BYTE_LENGTH));
  if (bytes.length !== declared.byteLength) throw new HttpError(422, 'file_mismatch');
  if (!head.startsWith(FILE_SIGNATURES[declared.format]))
    throw new HttpError(415, 'unsupported_format');
  if (!isReplacement && hasSameBytes(account.filesByModelId.get(model.id)?.file, bytes))
    return model;

  const needsGlb = declared.format === 'usdz' || UNDECODABLE_EXTENSION_PATTERN.test(head);
  const isFileIdTaken = model.fileVersion > 0 && declared.fileId === model.fileId;
  account.pendingFilesByModelId.delete(model.id);
  account.filesByModelId.set(model.id, { file: bytes });
  return saveValue(account, account.models, {
    ...model,
    ...declared,
    fileId: isFileIdTaken ? createId() : declared.fileId,
    fileVersion: model.fileVersion + 1,
    hasThumbnail: false,
    hasGlb: false,
    needsGlb,
    // The real server derives the share files in a job. Here the upload itself is served.
    shareState: needsGlb ? 'preparing' : 'ready',
    shareFailureCode: null,
  });
}

function uploadDerivedFile(
  { authenticate, params, query, bytes }: FileRequest,
  kind: 'glb' | 'thumbnail',
): Schemas['Model'] {
  const account = authenticate();
  const model = requireFound(findLiveValue(account.models, params.id));
  assertCurrentFile(model, query.fileId);
  const files = account.filesByModelId.get(model.id);
  if (hasSameBytes(files?.[kind], bytes)) return model;

  account.filesByModelId.set(model.id, { ...files, [kind]: bytes });
  return saveValue(
    account,
    account.models,
    kind === 'glb'
      ? { ...model, hasGlb: true, needsGlb: false, shareState: 'ready' }
      : { ...model, hasThumbnail: true, thumbnailVersion: model.thumbnailVersion + 1 },
  );
}

function downloadFile({ authenticate, params, query }: FileRequest, kind: FileKind): Response {
  const account = authenticate();
  assertCurrentFile(requireFound(findLiveValue(account.models, params.id)), query.fileId);
  return new Response(requireFound(account.filesByModelId.get(params.id)?.[kind]));
}

function assertCurrentFile(model: Schemas['Model'], fileId = model.fileId): void {
  if (fileId !== model.fileId) throw new HttpError(409, 'stale_file');
}

function hasSameBytes(stored: Uint8Array | undefined, bytes: Uint8Array): boolean {
  return stored?.length === bytes.length && stored.every((byte, index) => byte === bytes[index]);
}
