import { createStore } from 'zustand/vanilla';

import { CENTERED_CROP } from '@/domain/viewItem/crop';

import { createFakeFileStorage } from '../../../dev/fakes/fileStorage';
import { createFakeIdGenerator } from '../../../dev/fakes/idGenerator';
import { createFakeImageEditor, decodeFakeImage } from '../../../dev/fakes/imageEditor';
import { createFakeKeyValueStore } from '../../../dev/fakes/keyValueStore';
import { createFakeModelEngine } from '../../../dev/fakes/modelEngine';
import { createScenarioStore } from '../../../dev/scenario';
import { createViewItemStore } from '../viewItemStore';

const PHOTO = {
  image: { path: 'tmp/photo.jpg', widthPx: 2000, heightPx: 1500 },
  crop: CENTERED_CROP,
};
const RUG_DRAFT = { mode: 'rug', widthCm: 200, heightCm: 300, ...PHOTO };

function openStore(
  fileStorage = createFakeFileStorage(),
  keyValueStore = createFakeKeyValueStore(),
) {
  const ownerStore = createStore(() => ({ ownerId: 'guest' }));
  const store = createViewItemStore({
    ownerStore,
    fileStorage,
    keyValueStore,
    idGenerator: createFakeIdGenerator(),
    imageEditor: createFakeImageEditor({ fileStorage }),
    modelEngine: createFakeModelEngine({ fileStorage }),
  });
  return { store, ownerStore, fileStorage, keyValueStore, ...store.getState() };
}

async function openStoreWithFavorite() {
  const context = openStore();
  const item = await context.createItem(RUG_DRAFT);
  await context.addFavorite(item);
  await context.fileStorage.delete('tmp');
  return { ...context, item };
}

it('crops the image to the shape of the item', async () => {
  const { createItem, fileStorage } = openStore();

  const { imageUri } = await createItem(RUG_DRAFT);

  expect(decodeFakeImage(await fileStorage.readBytes(imageUri))).toEqual({
    widthPx: 1000,
    heightPx: 1500,
  });
});

it('builds a favorite from its own image after a restart and an app update', async () => {
  const { item, fileStorage, keyValueStore } = await openStoreWithFavorite();
  fileStorage.moveRoot();
  const { findItem, buildModelFile } = openStore(fileStorage.reopen(), keyValueStore);

  const { sizeCm } = await buildModelFile(await findItem(item.id), 'glb');

  expect(sizeCm).toMatchObject({ widthCm: 200, depthCm: 300 });
});

it('leaves no file when a favorite is removed', async () => {
  const { item, removeFavorite, fileStorage } = await openStoreWithFavorite();

  await removeFavorite(item.id);

  expect(fileStorage.listAllPaths()).toEqual([]);
});

it('adds no favorite when the storage is full', async () => {
  const scenario = createScenarioStore();
  const { store, createItem, addFavorite } = openStore(createFakeFileStorage({ scenario }));
  const item = await createItem(RUG_DRAFT);
  scenario.setState({ isStorageFull: true });

  await expect(addFavorite(item)).rejects.toMatchObject({ code: 'storage_full' });

  expect(store.getState().records.size).toBe(0);
});

it("hides an owner's favorites and photo from the next owner", async () => {
  const { store, ownerStore, setPhoto, load } = await openStoreWithFavorite();
  setPhoto(PHOTO);

  ownerStore.setState({ ownerId: 'account' });
  await load();

  expect(store.getState()).toMatchObject({ records: new Map(), photo: null });
});

it("moves a guest's favorites and their images to the account", async () => {
  const { item, moveGuestItems, fileStorage, keyValueStore } = await openStoreWithFavorite();

  await moveGuestItems('account');

  expect(fileStorage.listAllPaths()).toEqual([`owners/account/favorite-images/${item.id}.jpg`]);
  expect([...keyValueStore.items.keys()]).toEqual(['owners/account/favorites']);
});

it("deletes an owner's favorites", async () => {
  const { deleteOwnerItems, keyValueStore } = await openStoreWithFavorite();

  await deleteOwnerItems('guest');

  expect(keyValueStore.items.size).toBe(0);
});

it('does not overwrite favorites that cannot be read', async () => {
  const keyValueStore = createFakeKeyValueStore();
  await keyValueStore.setItem('owners/guest/favorites', 'corrupt');
  const { createItem, addFavorite } = openStore(createFakeFileStorage(), keyValueStore);

  await expect(addFavorite(await createItem(RUG_DRAFT))).rejects.toThrow();

  expect(await keyValueStore.getItem('owners/guest/favorites')).toBe('corrupt');
});
