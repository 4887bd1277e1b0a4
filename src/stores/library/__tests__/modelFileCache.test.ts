import { createMemoryServer } from '../../../../dev/memory-server/memoryServer';
import { installFakeClock, startTestPhone } from '../../../../dev/testing/testPhone';
import { MAX_CACHE_BYTE_LENGTH } from '../cacheEviction';
import { getOriginalPath } from '../modelPaths';

const HOUR_MS = 60 * 60_000;

let server;
let phone;

beforeEach(async () => {
  installFakeClock();
  server = createMemoryServer();
  phone = await startTestPhone(server, 'pro');
});

const listCachedPaths = ({ services }) =>
  services.fileStorage.listAllPaths().filter((path) => path.startsWith('cache/'));

/** Imports a model whose conversion fills over half of the cache. */
async function convertLargeModel(name) {
  const { fileStorage } = phone.services;
  const model = await phone.importModel(name);
  const path = await phone.stores.modelFiles.getDerivedPath(model, 'usdz');
  const uri = fileStorage.addExternalFile(name, new Uint8Array(1), MAX_CACHE_BYTE_LENGTH * 0.6);
  await fileStorage.copyFromUri(uri, path);
  return { model, path };
}

async function convertAnotherModel() {
  await phone.stores.modelFiles.getDerivedPath(await phone.importModel('Lamp'), 'usdz');
}

const checkPaths = (...paths) => Promise.all(paths.map(phone.services.fileStorage.exists));

it('evicts the least recently used conversion past the limit', async () => {
  const sofa = await convertLargeModel('Sofa');
  const bed = await convertLargeModel('Bed');
  jest.setSystemTime(Date.now() + HOUR_MS);
  await phone.stores.modelFiles.getDerivedPath(sofa.model, 'usdz');
  jest.setSystemTime(Date.now() + HOUR_MS);
  await phone.restart();

  await convertAnotherModel();

  expect(await checkPaths(sofa.path, bed.path)).toEqual([true, false]);
});

it('keeps conversions that may still be open', async () => {
  const sofa = await convertLargeModel('Sofa');
  const bed = await convertLargeModel('Bed');

  await convertAnotherModel();

  expect(await checkPaths(sofa.path, bed.path)).toEqual([true, true]);
});

it('keeps an imported original when the system empties the cache', async () => {
  const { model } = await convertLargeModel('Sofa');

  await phone.services.fileStorage.delete('cache');

  expect(await phone.stores.modelFiles.getOriginalPath(model)).toBe(getOriginalPath(model));
});

it('downloads a file again after the system empties the cache', async () => {
  const { id } = await phone.importModel('Sofa');
  await phone.sync();
  const second = await startTestPhone(server, 'pro');
  await second.sync();
  await second.stores.modelFiles.getOriginalPath(second.listModels()[0]);

  await second.services.fileStorage.delete('cache');
  await second.stores.modelFiles.getOriginalPath(second.listModels()[0]);

  expect(second.routes.filter((route) => route === `GET /models/${id}/file`)).toHaveLength(2);
});

it('returns a cached file when the disk is full', async () => {
  const { model, path } = await convertLargeModel('Sofa');
  phone.scenario.setState({ isStorageFull: true });

  expect(await phone.stores.modelFiles.getDerivedPath(model, 'usdz')).toBe(path);
});

it('deletes cached files with their model', async () => {
  const { model } = await convertLargeModel('Sofa');

  await phone.stores.models.getState().deleteModel(model.id);

  expect(listCachedPaths(phone)).toEqual([]);
});

it('deletes cached files with their account', async () => {
  const { model } = await convertLargeModel('Sofa');

  await phone.stores.localData.getState().deleteAccountData(model.ownerId);

  expect(listCachedPaths(phone)).toEqual([]);
});
