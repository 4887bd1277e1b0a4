import { findSample } from '@/services/sampleCatalog';

import { createGlb } from '../../../../dev/factories/glb';
import { createMemoryServer } from '../../../../dev/memory-server/memoryServer';
import { installFakeClock, startTestPhone } from '../../../../dev/testing/testPhone';
import { getOriginalPath, getThumbnailPath } from '../modelPaths';

beforeEach(installFakeClock);

const startGuestPhone = () => startTestPhone(createMemoryServer(), 'guest');

it('stores the measured size and the unmodified file', async () => {
  const phone = await startGuestPhone();
  const bytes = createGlb({ widthCm: 50, heightCm: 100, depthCm: 25 });

  const model = await phone.importModel('Shelf', bytes);

  expect(model).toMatchObject({ widthCm: 50, heightCm: 100, depthCm: 25, scale: 1 });
  expect(await phone.services.fileStorage.readBytes(getOriginalPath(model))).toEqual(bytes);
});

it('refuses an oversized file without copying it', async () => {
  const { services, stores } = await startGuestPhone();
  const uri = services.fileStorage.addExternalFile('huge.glb', createGlb(), 201 * 1024 * 1024);
  const copyFromUri = jest.spyOn(services.fileStorage, 'copyFromUri');

  await expect(stores.modelImporter.stageFile({ uri })).rejects.toMatchObject({
    code: 'file_too_large',
  });
  expect(copyFromUri).not.toHaveBeenCalled();
});

it('saves one model when a sample is saved twice at once', async () => {
  const phone = await startGuestPhone();
  const saveSample = () => phone.stores.modelImporter.saveSample(findSample('halden-sofa'));

  await Promise.all([saveSample(), saveSample()]);

  expect(phone.listModelNames()).toEqual(['Halden sofa']);
});

it('leaves a whole model or nothing when the app is killed at any write of an import', async () => {
  const modelCounts = new Set();
  for (let writeCount = 0, isImported = false; !isImported; writeCount += 1) {
    const phone = await startGuestPhone();
    const killed = phone.services.fileStorage.killAfterWrites(writeCount);
    isImported = Boolean(await Promise.race([killed, phone.importModel('Chair')]));

    await phone.restart();
    await phone.importModel('Table');

    const expectedPaths = phone
      .listModels()
      .flatMap((model) => [
        getOriginalPath(model),
        getThumbnailPath(model),
        `owners/guest/models/${model.id}.json`,
      ]);
    expect(phone.services.fileStorage.listAllPaths()).toEqual(expectedPaths.sort());
    modelCounts.add(phone.listModels().length);
  }
  expect(modelCounts).toEqual(new Set([1, 2]));
});

it('keeps a usable file when the app is killed at any write of a replacement', async () => {
  for (let writeCount = 0, isReplaced = false; !isReplaced; writeCount += 1) {
    const phone = await startGuestPhone();
    const { id } = await phone.importModel('Chair', createGlb({ widthCm: 50 }));
    const uri = phone.services.fileStorage.addExternalFile('new.glb', createGlb({ widthCm: 75 }));
    const staged = await phone.stores.modelImporter.stageFile({ uri });
    const killed = phone.services.fileStorage.killAfterWrites(writeCount);
    const replaced = phone.stores.modelImporter.replaceFile(staged, id, 'm').then(() => true);
    isReplaced = Boolean(await Promise.race([killed, replaced]));

    await phone.restart();

    const [model] = phone.listModels();
    const path = await phone.stores.modelFiles.getOriginalPath(model);
    const { sizeCm } = await phone.services.modelEngine.inspectModel({ path });
    expect(sizeCm.widthCm).toBe(model.widthCm);
  }
});

describe('on a full disk', () => {
  it('refuses an import and saves nothing', async () => {
    const phone = await startGuestPhone();
    phone.scenario.setState({ isStorageFull: true });

    await expect(phone.importModel('Chair')).rejects.toMatchObject({ code: 'storage_full' });
    expect(phone.services.fileStorage.listAllPaths()).toEqual([]);
  });

  it('removes the files of an import whose record cannot be written', async () => {
    const { services, stores, scenario } = await startGuestPhone();
    const uri = services.fileStorage.addExternalFile('chair.glb', createGlb());
    const staged = await stores.modelImporter.stageFile({ uri });
    scenario.setState({ isStorageFull: true });

    const creation = stores.modelImporter.createModel(staged, { name: 'Chair', source: 'import' });

    await expect(creation).rejects.toMatchObject({ code: 'storage_full' });
    expect(services.fileStorage.listAllPaths()).toEqual([]);
  });

  it('refuses an edit and keeps the saved version', async () => {
    const phone = await startGuestPhone();
    const { id } = await phone.importModel('Chair');
    phone.scenario.setState({ isStorageFull: true });

    const edit = phone.stores.models.getState().updateModel(id, { name: 'Stool' });

    await expect(edit).rejects.toMatchObject({ code: 'storage_full' });
    expect(phone.listModelNames()).toEqual(['Chair']);
  });
});

it('finds the file and thumbnail after the documents directory moves', async () => {
  const phone = await startGuestPhone();
  await phone.importModel('Chair');

  phone.services.fileStorage.moveRoot();
  await phone.restart();

  const { fileStorage } = phone.services;
  const [model] = phone.listModels();
  const originalPath = await phone.stores.modelFiles.getOriginalPath(model);
  expect(fileStorage.readUri(fileStorage.getUri(originalPath))).toEqual(createGlb());
  expect(fileStorage.readUri(fileStorage.getUri(model.thumbnailPath))).toBeDefined();
});
