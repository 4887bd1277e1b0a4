import type { Category } from '@/domain/category/category';
import type { Model } from '@/domain/model/model';
import type { ModelFormat } from '@/domain/modelFile/modelFormat';
import type { RoomPlan } from '@/domain/roomPlan/roomPlan';

export const MODEL_MIME_TYPES: Record<ModelFormat, string> = {
  glb: 'model/gltf-binary',
  usdz: 'model/vnd.usdz+zip',
};

export type RemoteCategory = Omit<Category, 'ownerId'>;
export type RemoteRoomPlan = Omit<RoomPlan, 'ownerId'>;
export interface RemoteModel extends Omit<
  Model,
  'ownerId' | 'isFileUploaded' | 'isThumbnailUploaded' | 'thumbnailPath'
> {
  hasThumbnail: boolean;
  /** True while the server cannot decode the original and has no converted GLB. */
  needsGlb: boolean;
}

export type RecordKind = 'models' | 'categories' | 'roomPlans';

export interface ChangePage {
  models: RemoteModel[];
  categories: RemoteCategory[];
  roomPlans: RemoteRoomPlan[];
  /** Records that this version of the app cannot read, as when a later version saved them. */
  unreadableIds: string[];
  tombstones: { kind: RecordKind; id: string }[];
  cursor: string;
  hasMore: boolean;
}

export interface TransferOptions {
  signal?: AbortSignal;
  /** Receives a fraction from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

interface RoomPlanSave {
  baseUpdatedAt: string | null;
  deviceId: string;
  conflictCopySuffix: string;
}

/** The server's library routes, in the app's own types. Calls reject with an `ApiError`. */
export interface LibraryApi {
  fetchChanges: (cursor: string | null, signal: AbortSignal) => Promise<ChangePage>;
  /** Each save resolves with the server's record, which is another phone's when that is later. */
  saveCategory: (category: Category, signal: AbortSignal) => Promise<RemoteCategory>;
  /** A returned plan is null when this version of the app cannot read it. */
  saveRoomPlan: (
    plan: RoomPlan,
    save: RoomPlanSave,
    signal: AbortSignal,
  ) => Promise<{ roomPlan: RemoteRoomPlan | null; conflictCopy: RemoteRoomPlan | null }>;
  /** Without `deletedAt`, the deletion also wins over later edits. */
  deleteRecord: (
    record: { kind: RecordKind; id: string; deletedAt?: string },
    signal: AbortSignal,
  ) => Promise<void>;

  /** Creates or updates the record of a model whose file is not uploaded, and sends the file. */
  uploadOriginal: (model: Model, path: string, options: TransferOptions) => Promise<void>;
  saveModel: (model: Model, signal: AbortSignal) => Promise<RemoteModel>;
  uploadThumbnail: (model: Model, path: string, signal: AbortSignal) => Promise<void>;
  uploadGlb: (model: Model, path: string, signal: AbortSignal) => Promise<void>;
  downloadOriginal: (model: Model, path: string, options: TransferOptions) => Promise<void>;
  downloadThumbnail: (model: Model, path: string, signal?: AbortSignal) => Promise<void>;
  fetchShareState: (id: string, signal: AbortSignal) => Promise<'preparing' | 'ready' | 'failed'>;
}
