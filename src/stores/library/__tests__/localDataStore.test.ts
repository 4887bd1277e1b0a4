import { createRoomPlan } from '../../../../dev/factories/roomPlan';
import { createMemoryServer } from '../../../../dev/memory-server/memoryServer';
import { installFakeClock, startTestPhone } from '../../../../dev/testing/testPhone';
import { getOriginalPath } from '../modelPaths';

const CREDENTIALS = { email: 'new@example.com', password: 'long-enough-password' };

beforeEach(installFakeClock);

const flushTimers = () => jest.advanceTimersByTimeAsync(1);
const getMigrationStatus = (phone) => phone.stores.localData.getState().guestMigration.status;

async function startPhoneWithGuestData(server = createMemoryServer()) {
  const phone = await startTestPhone(server, 'guest');
  const { models, categories, roomPlans } = phone.stores;
  const categoryId = await categories.getState().createCategory({ name: 'Chairs', color: 'clay' });
  await models.getState().updateModel((await phone.importModel('Chair')).id, { categoryId });
  await roomPlans.getState().saveRoomPlan(createRoomPlan({ id: crypto.randomUUID() }));
  return phone;
}

it('moves guest data to a new account and syncs it', async () => {
  const phone = await startPhoneWithGuestData();

  await phone.stores.session.getState().signUp(CREDENTIALS);
  await flushTimers();
  await phone.sync();

  expect(phone.listModelNames()).toEqual(['Chair']);
  expect(phone.listRoomPlans()).toHaveLength(1);
  expect(phone.stores.sync.getState().pendingCount).toBe(0);
  expect(await phone.services.fileStorage.exists('owners/guest')).toBe(false);
});

it('asks before moving guest data to an existing account', async () => {
  const phone = await startPhoneWithGuestData();

  await phone.signIn('pro');
  await flushTimers();

  expect(phone.stores.localData.getState().guestMigration).toEqual({
    status: 'asking',
    counts: { modelCount: 1, roomPlanCount: 1, otherCount: 1 },
  });
  expect(phone.listModels()).toEqual([]);
});

it('does not ask again after a restart when the user declined', async () => {
  const phone = await startPhoneWithGuestData();
  await phone.signIn('pro');
  await flushTimers();
  await phone.stores.localData.getState().keepGuestData();

  await phone.restart();
  await flushTimers();

  expect(getMigrationStatus(phone)).toBe('idle');
});

it('reuses the account category that has the same name', async () => {
  const server = createMemoryServer();
  const otherPhone = await startTestPhone(server, 'pro');
  const categoryId = await otherPhone.stores.categories
    .getState()
    .createCategory({ name: 'chairs', color: 'sky' });
  await otherPhone.sync();
  const phone = await startPhoneWithGuestData(server);
  await phone.signIn('pro');
  await phone.sync();
  await flushTimers();

  await phone.stores.localData.getState().moveGuestData();

  expect(phone.listModels()).toMatchObject([{ categoryId }]);
});

it('finishes a move that was killed at any write', async () => {
  for (let writeCount = 0, isMoved = false; !isMoved; writeCount += 1) {
    const phone = await startPhoneWithGuestData();
    await phone.signIn('pro');
    await phone.sync();
    await flushTimers();
    const killed = phone.services.fileStorage.killAfterWrites(writeCount);
    const moved = phone.stores.localData
      .getState()
      .moveGuestData()
      .then(() => true);
    isMoved = Boolean(await Promise.race([killed, moved]));

    await phone.restart();
    await flushTimers();

    const [model, ...otherModels] = phone.listModels();
    expect(otherModels).toEqual([]);
    expect(phone.stores.categories.getState().records.get(model.categoryId).name).toBe('Chairs');
    expect(await phone.services.fileStorage.getByteLength(getOriginalPath(model))).toBe(
      model.byteLength,
    );
    expect(phone.listRoomPlans()).toHaveLength(1);
  }
});

it('reports a move that fails on a full disk, and keeps the guest data', async () => {
  const phone = await startPhoneWithGuestData();
  phone.scenario.setState({ isStorageFull: true });

  await phone.stores.session.getState().signUp(CREDENTIALS);
  await flushTimers();

  expect(getMigrationStatus(phone)).toBe('failed');
  await phone.stores.session.getState().signOut();
  expect(phone.listModelNames()).toEqual(['Chair']);
});

it('deletes every local file of a deleted account', async () => {
  const phone = await startTestPhone(createMemoryServer(), 'pro');
  await phone.importModel('Chair');
  await phone.sync();

  const accountId = await phone.stores.session.getState().deleteAccount();
  await phone.stores.localData.getState().deleteAccountData(accountId);

  expect(phone.services.fileStorage.listAllPaths()).toEqual([]);
});
