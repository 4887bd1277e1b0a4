import { createGlb } from '../../../../dev/factories/glb';
import { createPlacement, createRoomPlan } from '../../../../dev/factories/roomPlan';
import { createMemoryServer } from '../../../../dev/memory-server/memoryServer';
import { installFakeClock, startTestPhone } from '../../../../dev/testing/testPhone';

beforeEach(installFakeClock);

async function startPhoneWithPlacedModel() {
  const phone = await startTestPhone(createMemoryServer(), 'guest');
  const model = await phone.importModel('Chair', createGlb({ widthCm: 50 }));
  const plan = createRoomPlan({ placements: [createPlacement({ modelId: model.id })] });
  await phone.stores.roomPlans.getState().saveRoomPlan(plan);
  return { phone, model, plan, ...phone.stores };
}

async function measureWidthCm(phone, path) {
  return (await phone.services.modelEngine.inspectModel({ path })).sizeCm.widthCm;
}

it('copies a new name and true size to placements', async () => {
  const { phone, model, models } = await startPhoneWithPlacedModel();

  await models.getState().updateModel(model.id, { name: 'Bench', scale: 2 });

  expect(phone.listRoomPlans()[0].placements).toMatchObject([{ name: 'Bench', widthCm: 100 }]);
});

it('removes the placements and files of a deleted model', async () => {
  const { phone, model, models, plan } = await startPhoneWithPlacedModel();

  await models.getState().deleteModel(model.id);

  expect(phone.listRoomPlans()[0].placements).toEqual([]);
  expect(phone.services.fileStorage.listAllPaths()).toEqual([
    `owners/guest/room-plans/${plan.id}.json`,
  ]);
});

it('tells an open editor when a placed model is deleted', async () => {
  const { model, models, plan, roomPlans } = await startPhoneWithPlacedModel();
  const placementCounts = [];
  roomPlans
    .getState()
    .openRoomPlan(plan.id)
    .subscribe(({ placements }) => placementCounts.push(placements.length));

  await models.getState().deleteModel(model.id);

  expect(placementCounts).toEqual([0]);
});

it('derives a new file after the file unit changes', async () => {
  const { phone, model, models, modelFiles } = await startPhoneWithPlacedModel();
  await modelFiles.getDerivedPath(model, 'usdz');

  await models.getState().updateModel(model.id, { fileUnit: 'in' });

  const [editedModel] = phone.listModels();
  const path = await modelFiles.getDerivedPath(editedModel, 'usdz');
  expect(editedModel.widthCm).toBeCloseTo(1.27);
  expect(await measureWidthCm(phone, path)).toBeCloseTo(1.27);
});

it('converts once for concurrent requests of one derived file', async () => {
  const { phone, model, modelFiles } = await startPhoneWithPlacedModel();
  const convertModel = jest.spyOn(phone.services.modelEngine, 'convertModel');

  await Promise.all([
    modelFiles.getDerivedPath(model, 'glb'),
    modelFiles.getDerivedPath(model, 'glb'),
  ]);

  expect(convertModel).toHaveBeenCalledTimes(1);
});

it('exports a conversion with the scale applied', async () => {
  const { phone, model, modelFiles } = await startPhoneWithPlacedModel();

  const path = await modelFiles.writeExport({ ...model, scale: 3 }, 'usdz');

  expect(await measureWidthCm(phone, path)).toBeCloseTo(150);
});
