import { createStore, type StoreApi } from 'zustand/vanilla';

import type { SizeCm } from '@/domain/length';
import type { ModelFormat } from '@/domain/modelFile/modelFormat';
import { computeCropRect, roundCropRect, type Crop } from '@/domain/viewItem/crop';
import {
  viewItemSchema,
  type ViewItem,
  type ViewItemSize,
  type ViewMode,
} from '@/domain/viewItem/viewItem';
import { TEMPORARY_DIRECTORY, type FileStorage } from '@/services/fileStorage';
import type { IdGenerator } from '@/services/idGenerator';
import type { ImageEditor, StoredImage } from '@/services/imageEditor';
import type { KeyValueStore } from '@/services/keyValueStore';
import type { EngineJobOptions, ModelEngine } from '@/services/modelEngine';

import { createKeyValueRecordStorage } from './records/keyValueRecordStorage';
import {
  getOwnerDirectory,
  requireOwnerId,
  type OwnerDataSource,
  type OwnerStore,
} from './records/owner';
import type { RecordsState } from './records/recordCollection';
import { createRecordStore } from './records/recordStore';
import { GUEST_OWNER_ID } from './sessionStore';

export interface ViewPhoto {
  image: StoredImage;
  crop: Crop;
}

export interface ViewItemDraft extends ViewItemSize, ViewPhoto {
  mode: ViewMode;
}

interface ViewItemModelFile {
  /** A shared temporary file: copy it to keep it. */
  path: string;
  sizeCm: SizeCm;
}

/** `records` holds the current owner's favorites. Other items last until the app exits. */
interface ViewItemStoreState extends RecordsState<ViewItem>, OwnerDataSource {
  load: () => Promise<unknown>;
  /** The photo of the item being edited, which the crop screen hands to the View tab. */
  photo: ViewPhoto | null;
  setPhoto: (photo: ViewPhoto) => void;
  /** Crops the draft's image to its shape. The item is not a favorite. */
  createItem: (draft: ViewItemDraft) => Promise<ViewItem>;
  findItem: (id: string) => Promise<ViewItem | undefined>;
  /** Stores `item` with its own copy of the image. */
  addFavorite: (item: ViewItem) => Promise<void>;
  removeFavorite: (id: string) => Promise<void>;
  markUsed: (id: string) => Promise<void>;
  buildModelFile: (
    item: ViewItem,
    format: ModelFormat,
    options?: EngineJobOptions,
  ) => Promise<ViewItemModelFile>;
}

type ViewItemStore = StoreApi<ViewItemStoreState>;

interface ViewItemStoreOptions {
  ownerStore: OwnerStore;
  fileStorage: FileStorage;
  keyValueStore: KeyValueStore;
  idGenerator: IdGenerator;
  imageEditor: ImageEditor;
  modelEngine: Pick<ModelEngine, 'buildViewItemModel'>;
}

export function createViewItemStore(options: ViewItemStoreOptions): ViewItemStore {
  const { ownerStore, fileStorage, keyValueStore, idGenerator, imageEditor, modelEngine } = options;
  const favorites = createRecordStore({
    storage: createKeyValueRecordStorage(keyValueStore),
    ownerStore,
    type: { name: 'favorites', schemaVersion: 1, schema: viewItemSchema },
  });
  const { load, update, getCollection } = favorites.getState();
  const temporaryItems = new Map<string, ViewItem>();
  const builtSizesByPath = new Map<string, SizeCm>();

  async function saveFavorite(ownerId: string, item: ViewItem): Promise<void> {
    const imageUri = getImagePath(ownerId, item.id);
    await fileStorage.copy(item.imageUri, imageUri);
    await getCollection(ownerId).change(item.id, () => ({ ...item, imageUri, isFavorite: true }));
  }

  async function deleteFavorite(ownerId: string, id: string): Promise<void> {
    await getCollection(ownerId).change(id, () => undefined);
    await fileStorage.delete(getImagePath(ownerId, id));
  }

  const store = createStore<ViewItemStoreState>((set) => ({
    ...selectRecords(favorites.getState()),
    load,
    photo: null,
    setPhoto(photo) {
      set({ photo });
    },

    async createItem({ mode, image, crop, widthCm, heightCm }) {
      const rect = roundCropRect(image, computeCropRect(image, widthCm / heightCm, crop));
      const item = viewItemSchema.parse({
        id: idGenerator.createId(),
        mode,
        imageUri: (await imageEditor.cropImage(image, rect)).path,
        widthCm,
        heightCm,
        isFavorite: false,
        lastUsedAt: new Date().toISOString(),
      });
      temporaryItems.set(item.id, item);
      return item;
    },
    findItem: async (id) => temporaryItems.get(id) ?? (await load()).get(id),
    addFavorite: (item) => saveFavorite(requireOwnerId(ownerStore), item),
    removeFavorite: (id) => deleteFavorite(requireOwnerId(ownerStore), id),
    markUsed: (id) => update(id, (item) => ({ ...item, lastUsedAt: new Date().toISOString() })),

    async buildModelFile({ id, mode, imageUri, widthCm, heightCm }, format, jobOptions) {
      // An item's image and size never change, so its ID identifies the model.
      const path = `${TEMPORARY_DIRECTORY}/view-items/${id}.${format}`;
      const request = { mode, imagePath: imageUri, widthCm, heightCm, format, outputPath: path };
      const sizeCm =
        builtSizesByPath.get(path) ??
        (await modelEngine.buildViewItemModel(request, jobOptions)).sizeCm;
      builtSizesByPath.set(path, sizeCm);
      return { path, sizeCm };
    },

    countGuestItems: async () => (await getCollection(GUEST_OWNER_ID).load()).size,
    async moveGuestItems(accountId) {
      for (const item of (await getCollection(GUEST_OWNER_ID).load()).values()) {
        await saveFavorite(accountId, item);
        await deleteFavorite(GUEST_OWNER_ID, item.id);
      }
    },
    async deleteOwnerItems(ownerId) {
      await getCollection(ownerId).clear();
      await fileStorage.delete(getImageDirectory(ownerId));
    },
  }));

  favorites.subscribe((state) => {
    store.setState(selectRecords(state));
  });
  ownerStore.subscribe(({ ownerId }, previous) => {
    if (ownerId !== previous.ownerId) store.setState({ photo: null });
  });
  return store;
}

/** Returns the favorites, most recently used first. */
export function sortFavorites(records: ReadonlyMap<string, ViewItem>): ViewItem[] {
  return [...records.values()].sort((a, b) => b.lastUsedAt.localeCompare(a.lastUsedAt));
}

function selectRecords({
  status,
  records,
  corruptPaths,
}: RecordsState<ViewItem>): RecordsState<ViewItem> {
  return { status, records, corruptPaths };
}

function getImageDirectory(ownerId: string): string {
  return `${getOwnerDirectory(ownerId)}/favorite-images`;
}

function getImagePath(ownerId: string, id: string): string {
  return `${getImageDirectory(ownerId)}/${id}.jpg`;
}
