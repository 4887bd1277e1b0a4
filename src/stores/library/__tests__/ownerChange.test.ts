import { createGlb } from '../../../../dev/factories/glb';
import { createMemoryServer } from '../../../../dev/memory-server/memoryServer';
import { installFakeClock, startTestPhone } from '../../../../dev/testing/testPhone';

beforeEach(installFakeClock);

/** Runs `interrupt` once, just before the next call of `target[methodName]`. */
function interruptNextCall(target, methodName, interrupt) {
  const method = target[methodName];
  jest.spyOn(target, methodName).mockImplementationOnce(async (...args) => {
    await interrupt();
    return method(...args);
  });
}

it('gives an import to the account that started it, not to the next user', async () => {
  const phone = await startTestPhone(createMemoryServer(), 'pro');
  interruptNextCall(phone.services.modelEngine, 'inspectModel', async () => {
    await phone.stores.session.getState().signOut();
    await phone.signIn('free');
  });

  await phone.importModel('Prototype');

  expect(phone.listModelNames()).toEqual([]);
  await phone.stores.session.getState().signOut();
  await phone.signIn('pro');
  expect(phone.listModelNames()).toEqual(['Prototype']);
});

it('gives a scan to its account when that is signed out during reconstruction', async () => {
  const { services, stores, signIn, listModelNames } = await startTestPhone(
    createMemoryServer(),
    'pro',
  );
  jest.spyOn(services.objectCapture, 'reconstruct').mockImplementation(async ({ outputPath }) => {
    await stores.session.getState().signOut();
    await services.fileStorage.writeBytes(outputPath, createGlb());
  });
  const { startSession, processSession } = stores.scanSessions.getState();
  const { signal } = new AbortController();

  await processSession(await startSession(), { modelName: 'Vase', signal, onProgress() {} });

  expect(listModelNames()).toEqual([]);
  await signIn('pro');
  expect(listModelNames()).toEqual(['Vase']);
});

it('leaves no file of an account that is deleted during a pull', async () => {
  const server = createMemoryServer();
  const [first, second] = [
    await startTestPhone(server, 'pro'),
    await startTestPhone(server, 'pro'),
  ];
  await second.sync();
  await first.importModel('Chair');
  await first.importModel('Table');
  await first.sync();
  const { session, localData } = second.stores;
  let deletion;
  interruptNextCall(second.services.fileStorage, 'writeText', async () => {
    deletion = localData.getState().deleteAccountData(await session.getState().deleteAccount());
  });

  await second.sync();
  await deletion;

  expect(second.services.fileStorage.listAllPaths()).toEqual([]);
});
