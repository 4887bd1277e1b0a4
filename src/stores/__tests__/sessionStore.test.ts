import { createFakeAppleAuth } from '../../../dev/fakes/appleAuth';
import { createFakeKeyValueStore } from '../../../dev/fakes/keyValueStore';
import { createMemoryServer } from '../../../dev/memory-server/memoryServer';
import { TEST_PASSWORD } from '../../../dev/memory-server/state';
import { createApiClient } from '../../services/api/apiClient';
import { createSessionStore } from '../sessionStore';

const CREDENTIALS = { email: 'free@roomwright.test', password: TEST_PASSWORD };

function createPhone() {
  const server = createMemoryServer();
  const secureStore = createFakeKeyValueStore();
  const storage = { keyValueStore: createFakeKeyValueStore(), appleAuth: createFakeAppleAuth() };

  async function launchApp(overrides = {}) {
    const api = createApiClient({ apiUrl: server.url, fetch: server.fetch, secureStore });
    const session = createSessionStore({ api, ...storage, ...overrides });
    await session.getState().restore();
    return { api, getSession: session.getState };
  }

  return { server, launchApp };
}

it('opens signed in while the server is unreachable', async () => {
  const { server, launchApp } = createPhone();
  await (await launchApp()).getSession().signIn(CREDENTIALS);
  server.failRequests('any', 'network');

  const { getSession } = await launchApp();

  expect(getSession()).toMatchObject({
    status: 'signedIn',
    ownerId: server.getAccount(CREDENTIALS.email).user.id,
  });
});

it('drops the tokens that the keychain kept from an earlier install', async () => {
  const { launchApp } = createPhone();
  await (await launchApp()).getSession().signIn(CREDENTIALS);

  const { api } = await launchApp({ keyValueStore: createFakeKeyValueStore() });

  expect(await api.tokens.restore()).toBe(false);
});

it('remembers a sign-up across a restart, until the guest data has moved', async () => {
  const { launchApp } = createPhone();
  await (await launchApp()).getSession().signUp({ ...CREDENTIALS, email: 'new@shop.test' });
  const { getSession } = await launchApp();
  expect(getSession().isNewAccount).toBe(true);

  await getSession().completeGuestMigration();

  expect((await launchApp()).getSession().isNewAccount).toBe(false);
});

it('treats only the first Apple sign-in as a sign-up', async () => {
  const { getSession } = await createPhone().launchApp();
  await getSession().signInWithApple();
  expect(getSession().isNewAccount).toBe(true);
  await getSession().signOut();

  await getSession().signInWithApple();

  expect(getSession()).toMatchObject({ status: 'signedIn', isNewAccount: false });
});

it('stays signed out when the user cancels the Apple sheet', async () => {
  const appleAuth = { requestCredential: () => Promise.resolve(null) };
  const { getSession } = await createPhone().launchApp({ appleAuth });

  await getSession().signInWithApple();

  expect(getSession().status).toBe('onboarding');
});

it('signs out while the server is unreachable', async () => {
  const { server, launchApp } = createPhone();
  const { getSession } = await launchApp();
  await getSession().signIn(CREDENTIALS);
  server.failRequests('any', 'network');

  await getSession().signOut();

  expect((await launchApp()).getSession()).toMatchObject({
    status: 'onboarding',
    hasExpired: false,
  });
});

it('stays signed in when deleting the account fails', async () => {
  const { server, launchApp } = createPhone();
  const { getSession } = await launchApp();
  await getSession().signIn(CREDENTIALS);
  server.failRequests('DELETE /account', 500);

  await expect(getSession().deleteAccount()).rejects.toMatchObject({ status: 500 });

  expect(getSession().status).toBe('signedIn');
});
