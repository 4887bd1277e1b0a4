import fc from 'fast-check';

import { createGlb } from '../../../../dev/factories/glb';
import { createRoomPlan } from '../../../../dev/factories/roomPlan';
import { createMemoryServer } from '../../../../dev/memory-server/memoryServer';
import {
  createErrorResponse,
  installFakeClock,
  startTestPhone,
} from '../../../../dev/testing/testPhone';

const STEP_COUNT = 120;

/** Calls `action` with the ID of one of the store's records, if it has any. */
function withRecord(store, number, action) {
  const ids = [...store.getState().records.keys()];
  return ids.length > 0 ? action(ids[number % ids.length], store.getState()) : undefined;
}

// Each action receives a phone, a random number, and the model IDs created and deleted so far.
const ACTIONS = {
  async importModel(phone, number, history) {
    history.createdIds.push((await phone.importModel(`Model ${number}`)).id);
  },
  editModel: ({ stores }, number) =>
    withRecord(stores.models, number, (id, { updateModel }) =>
      updateModel(id, { name: `Edit ${number}`, scale: 1 + (number % 5) }),
    ),
  replaceFile: ({ stores, services }, number) =>
    withRecord(stores.models, number, async (id) => {
      const uri = services.fileStorage.addExternalFile(
        'new.glb',
        createGlb({ widthCm: 1 + number }),
      );
      await stores.modelImporter.replaceFile(
        await stores.modelImporter.stageFile({ uri }),
        id,
        'm',
      );
    }),
  deleteModel: ({ stores }, number, history) =>
    withRecord(stores.models, number, (id, { deleteModel }) => {
      history.deletedIds.push(id);
      return deleteModel(id);
    }),
  createCategory: ({ stores }, number) =>
    stores.categories.getState().createCategory({ name: `Category ${number}`, color: 'clay' }),
  editCategory: ({ stores }, number) =>
    withRecord(stores.categories, number, (id, { updateCategory }) =>
      updateCategory(id, { name: `Edit ${number}`, color: 'sky' }),
    ),
  deleteCategory: ({ stores }, number) =>
    withRecord(stores.categories, number, (id, { deleteCategory }) => deleteCategory(id)),
  createRoomPlan: ({ stores, services }) =>
    stores.roomPlans
      .getState()
      .saveRoomPlan(createRoomPlan({ id: services.idGenerator.createId() })),
  editRoomPlan: ({ stores }, number) =>
    withRecord(stores.roomPlans, number, (id, { updateRoomPlan }) =>
      updateRoomPlan(id, { name: `Edit ${number}` }),
    ),
  deleteRoomPlan: ({ stores }, number) =>
    withRecord(stores.roomPlans, number, (id, { deleteRoomPlan }) => deleteRoomPlan(id)),
  setConnection: ({ scenario }, number) => scenario.setState({ isOnline: number % 2 === 0 }),
  /** Fails every nth request, with a 5xx or with a response that is lost on its way back. */
  degradeNetwork(phone, number) {
    let requestCount = 0;
    phone.intercept(async (_route, send) => {
      requestCount += 1;
      const isFailing = requestCount % (3 + (number % 4)) === 0;
      if (isFailing && number % 3 === 0) return createErrorResponse(503, 'unavailable');
      const response = await send();
      await new Promise((resolve) => setTimeout(resolve, number));
      if (isFailing) throw new TypeError('Network request failed');
      return response;
    });
  },
  restart: (phone) => phone.restart(),
};

const stepArbitrary = fc.record({
  phoneIndex: fc.nat(1),
  actionName: fc.constantFrom(...Object.keys(ACTIONS), 'importModel', 'editModel', 'editRoomPlan'),
  number: fc.nat(400),
  delayMs: fc.nat(800),
});

function readLibrary({ stores }) {
  const { models, categories, roomPlans } = stores;
  return [models, categories, roomPlans].map((store) => store.getState().records);
}

beforeEach(() => {
  installFakeClock();
  jest.spyOn(Math, 'random').mockReturnValue(0.5);
});

it.each([1, 2, 3, 4, 5, 6])(
  'converges after random edits, deletes and outages with seed %d',
  async (seed) => {
    const server = createMemoryServer();
    const phones = [await startTestPhone(server, 'pro'), await startTestPhone(server, 'pro')];
    const history = { createdIds: [], deletedIds: [] };

    for (const step of fc.sample(stepArbitrary, { seed, numRuns: STEP_COUNT, unbiased: true })) {
      await ACTIONS[step.actionName](phones[step.phoneIndex], step.number, history);
      await jest.advanceTimersByTimeAsync(step.delayMs);
    }
    for (const phone of phones) {
      phone.intercept();
      phone.scenario.setState({ isOnline: true });
    }
    await jest.advanceTimersByTimeAsync(10 * 60_000);

    const newPhone = await startTestPhone(server, 'pro');
    await newPhone.sync();
    const expectedIds = history.createdIds.filter((id) => !history.deletedIds.includes(id));
    expect(
      newPhone
        .listModels()
        .map(({ id }) => id)
        .sort(),
    ).toEqual(expectedIds.sort());
    for (const phone of phones) {
      expect(phone.stores.sync.getState().pendingCount).toBe(0);
      expect(readLibrary(phone)).toEqual(readLibrary(newPhone));
      for (const model of phone.listModels()) {
        const path = await phone.stores.modelFiles.getOriginalPath(model);
        const { sizeCm } = await phone.services.modelEngine.inspectModel({ path });
        expect(sizeCm.widthCm).toBe(model.widthCm);
      }
    }
  },
);
