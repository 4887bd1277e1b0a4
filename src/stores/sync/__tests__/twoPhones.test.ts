import { createGlb } from '../../../../dev/factories/glb';
import { createPlacement, createRoomPlan, createWall } from '../../../../dev/factories/roomPlan';
import { createMemoryServer } from '../../../../dev/memory-server/memoryServer';
import { installFakeClock, startTestPhone } from '../../../../dev/testing/testPhone';

let first;
let second;

beforeEach(async () => {
  installFakeClock();
  const server = createMemoryServer();
  first = await startTestPhone(server, 'pro');
  second = await startTestPhone(server, 'pro');
});

/** Moves the clock without running the delayed push. */
function advanceClock() {
  jest.setSystemTime(Date.now() + 1_000);
}

function goOffline() {
  for (const phone of [first, second]) phone.scenario.setState({ isOnline: false });
  advanceClock();
}

async function syncInOrder(...phones) {
  advanceClock();
  for (const phone of [...phones, ...phones]) {
    phone.scenario.setState({ isOnline: true });
    await phone.sync();
  }
}

describe('models', () => {
  let id;

  beforeEach(async () => {
    ({ id } = await first.importModel('Chair'));
    await syncInOrder(first, second);
  });

  it('gives a second phone the record and thumbnail, but not the file', () => {
    expect(second.listModels()).toEqual(first.listModels());
    expect(second.routes).not.toContain(`GET /models/${id}/file`);
  });

  it('downloads the file on demand', async () => {
    const path = await second.stores.modelFiles.getOriginalPath(second.listModels()[0]);

    expect(await second.services.fileStorage.readBytes(path)).toEqual(createGlb());
  });

  it('refuses a download that is a Wi-Fi sign-in page', async () => {
    second.intercept(() => Promise.resolve(new Response('<html>Sign in</html>')));

    const download = second.stores.modelFiles.getOriginalPath(second.listModels()[0]);

    await expect(download).rejects.toMatchObject({ code: 'unexpected_response' });
  });

  it('keeps the later of two edits, whichever syncs last', async () => {
    goOffline();
    await first.stores.models.getState().updateModel(id, { name: 'Earlier' });
    advanceClock();
    await second.stores.models.getState().updateModel(id, { name: 'Later' });

    await syncInOrder(second, first);

    expect([first.listModelNames(), second.listModelNames()]).toEqual([['Later'], ['Later']]);
  });

  it.each(['deletion', 'edit'])(
    'keeps an edited model deleted when the %s syncs first',
    async (change) => {
      goOffline();
      await first.stores.models.getState().deleteModel(id);
      advanceClock();
      await second.stores.models.getState().updateModel(id, { name: 'Edited' });

      await (change === 'deletion' ? syncInOrder(first, second) : syncInOrder(second, first));

      expect([first.listModels(), second.listModels()]).toEqual([[], []]);
    },
  );

  it.each(['resize', 'plan'])(
    'resizes a placement that the other phone made offline when the %s syncs first',
    async (change) => {
      goOffline();
      await first.stores.models.getState().updateModel(id, { scale: 2 });
      const plan = createRoomPlan({ placements: [createPlacement({ modelId: id })] });
      await second.stores.roomPlans.getState().saveRoomPlan(plan);

      await (change === 'resize' ? syncInOrder(first, second) : syncInOrder(second, first, second));

      const widthCm = second.listModels()[0].widthCm * 2;
      expect(second.listRoomPlans()).toMatchObject([{ placements: [{ widthCm }] }]);
    },
  );

  it('keeps both a replaced file and a later rename from the other phone', async () => {
    goOffline();
    const uri = first.services.fileStorage.addExternalFile('new.glb', createGlb({ widthCm: 25 }));
    const { stageFile, replaceFile } = first.stores.modelImporter;
    await replaceFile(await stageFile({ uri }), id, 'm');
    advanceClock();
    await second.stores.models.getState().updateModel(id, { name: 'Renamed' });

    await syncInOrder(second, first);

    expect(second.listModels()).toMatchObject([{ name: 'Renamed', widthCm: 25 }]);
    expect(first.listModels()).toEqual(second.listModels());
  });
});

describe('room plans', () => {
  const id = '44444444-4444-4444-8444-444444444444';
  const drawWall = (phone, x2) =>
    phone.stores.roomPlans.getState().updateRoomPlan(id, { walls: [createWall({ x2 })] });
  const describePlans = (phone) =>
    phone
      .listRoomPlans()
      .map(({ name, walls }) => `${name}: ${walls[0].x2}`)
      .sort();

  beforeEach(async () => {
    await first.stores.roomPlans.getState().saveRoomPlan(createRoomPlan({ id, name: 'Study' }));
    await syncInOrder(first, second);
  });

  it.each(['earlier', 'later'])(
    'keeps the earlier offline edit as a copy when the %s syncs first',
    async (edit) => {
      goOffline();
      await drawWall(first, 100);
      advanceClock();
      await drawWall(second, 200);

      await (edit === 'earlier' ? syncInOrder(first, second) : syncInOrder(second, first));

      const expectedPlans = ['Study (conflict copy): 100', 'Study: 200'];
      expect([describePlans(first), describePlans(second)]).toEqual([expectedPlans, expectedPlans]);
    },
  );

  it('makes no copy when a response is lost and the same phone edits again', async () => {
    first.intercept(async (route, send) => {
      const response = await send();
      if (route.startsWith('PUT')) throw new TypeError('Network request failed');
      return response;
    });
    await drawWall(first, 100);
    await first.sync();
    await first.restart();
    await drawWall(first, 200);

    await syncInOrder(first, second);

    expect(describePlans(second)).toEqual(['Study: 200']);
  });

  it('keeps a plan that was edited after the other phone deleted it', async () => {
    goOffline();
    await first.stores.roomPlans.getState().deleteRoomPlan(id);
    advanceClock();
    await drawWall(second, 200);

    await syncInOrder(second, first);

    expect(describePlans(first)).toEqual(['Study: 200']);
  });

  it("tells an open editor about the other phone's edit, and not about its own", async () => {
    const changedPhones = [];
    const firstHandle = first.stores.roomPlans.getState().openRoomPlan(id);
    const secondHandle = second.stores.roomPlans.getState().openRoomPlan(id);
    firstHandle.subscribe(() => changedPhones.push('first'));
    secondHandle.subscribe(() => changedPhones.push('second'));

    await firstHandle.save({ walls: [createWall({ x2: 100 })] });
    await syncInOrder(first, second);

    expect(changedPhones).toEqual(['second']);
  });

  it('tells the user when a conflict copy is made', async () => {
    goOffline();
    await drawWall(first, 100);
    await drawWall(second, 200);

    await syncInOrder(first, second);

    expect(second.stores.toasts.getState().toast.message).toContain('Both versions are kept');
  });

  it("keeps both edits when one phone was restored from the other's backup", async () => {
    const deviceId = await first.services.keyValueStore.getItem('sync.deviceId');
    await second.services.keyValueStore.setItem('sync.deviceId', deviceId);
    await second.services.secureStore.removeItem('session.tokens');
    await second.restart();
    await second.signIn('pro');
    await second.sync();
    goOffline();
    await drawWall(first, 100);
    advanceClock();
    await drawWall(second, 200);

    await syncInOrder(first, second);

    expect(describePlans(first)).toEqual(['Study (conflict copy): 100', 'Study: 200']);
  });
});
