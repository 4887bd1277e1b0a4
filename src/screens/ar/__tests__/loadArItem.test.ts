import { createGlb } from '../../../../dev/factories/glb';
import { createMemoryServer } from '../../../../dev/memory-server/memoryServer';
import { createScenarioStore } from '../../../../dev/scenario';
import { saveSampleModel } from '../../../../dev/seed/models';
import { createTestServices } from '../../../../dev/testing/createTestServices';
import { createStores } from '../../../stores/createStores';
import { loadArItem } from '../loadArItem';

async function createContext() {
  const scenario = createScenarioStore();
  const services = createTestServices({ scenario, server: createMemoryServer({ scenario }) });
  const stores = createStores(services);
  await stores.restore();
  await stores.session.getState().continueAsGuest();
  return { services, stores, format: 'usdz', jobOptions: {}, getModeName: String };
}

async function measureWidthCm({ path, fileScale }, { services }) {
  return (await services.modelEngine.inspectModel({ path })).sizeCm.widthCm * fileScale;
}

it('gives a model its stored dimensions times its scale', async () => {
  const context = await createContext();
  const { id, widthCm } = await saveSampleModel(context.stores, 'alder-armchair');
  await context.stores.models.getState().updateModel(id, { scale: 2 });

  const item = await loadArItem({ kind: 'model', modelId: id }, context);

  expect(await measureWidthCm(item, context)).toBeCloseTo(2 * widthCm, 1);
});

it('applies the scale once to a file that is already scaled', async () => {
  const context = await createContext();
  await context.services.fileStorage.writeBytes(
    'link.glb',
    createGlb({ widthCm: 200, heightCm: 100, depthCm: 100 }),
  );
  const sizeCm = { widthCm: 100, heightCm: 50, depthCm: 50 };

  const item = await loadArItem(
    { kind: 'file', name: 'Bench', path: 'link.glb', format: 'glb', sizeCm, scale: 2 },
    context,
  );

  expect(await measureWidthCm(item, context)).toBeCloseTo(200);
});

it('starts a room as a tabletop model', async () => {
  const sizeCm = { widthCm: 400, heightCm: 250, depthCm: 500 };
  const source = {
    kind: 'file',
    name: 'Studio',
    path: 'room.usdz',
    format: 'usdz',
    sizeCm,
    scale: 1,
    isRoom: true,
  };

  expect(await loadArItem(source, await createContext())).toMatchObject({
    kind: 'tabletopRoom',
    path: 'room.usdz',
  });
});

it('rejects a deleted model', async () => {
  await expect(
    loadArItem({ kind: 'model', modelId: 'deleted' }, await createContext()),
  ).rejects.toMatchObject({ code: 'ar_item_missing' });
});
