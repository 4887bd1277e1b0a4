import { createFakeKeyValueStore } from '../../../../dev/fakes/keyValueStore';
import { createMemoryServer } from '../../../../dev/memory-server/memoryServer';
import { TEST_PASSWORD } from '../../../../dev/memory-server/state';
import { createApiClient, readData } from '../apiClient';
import { REQUEST_TIMEOUT_MS } from '../transport';

async function createSignedInClient() {
  const server = createMemoryServer();
  const secureStore = createFakeKeyValueStore();
  const dependencies = { apiUrl: server.url, fetch: server.fetch, secureStore };
  const api = createApiClient(dependencies);
  const onExpiry = jest.fn();
  api.tokens.subscribeToExpiry(onExpiry);

  async function signIn(email: string) {
    const body = { email, password: TEST_PASSWORD };
    await api.tokens.save(await readData(api.publicClient.POST('/auth/login', { body })));
  }

  await signIn('free@roomwright.test');
  return { api, server, dependencies, onExpiry, signIn };
}

function createClientWithResponse(response: Response) {
  const fetch = () => Promise.resolve(response);
  return createApiClient({
    apiUrl: 'https://api.test',
    fetch,
    secureStore: createFakeKeyValueStore(),
  });
}

afterEach(() => {
  jest.useRealTimers();
});

describe('on a 401', () => {
  it('shares one refresh between concurrent calls, and repeats each call', async () => {
    const { api, server } = await createSignedInClient();
    server.expireAccessTokens();

    await Promise.all([
      api.client.GET('/account'),
      api.client.GET('/links'),
      api.client.GET('/models'),
    ]);

    expect(server.requests.filter((route) => route === 'POST /auth/refresh')).toHaveLength(1);
  });

  it('repeats a call with its body', async () => {
    const { api, server, signIn } = await createSignedInClient();
    await signIn('business@roomwright.test');
    server.expireAccessTokens();

    const apiKey = await readData(api.client.POST('/api-keys', { body: { name: 'Web shop' } }));

    expect(apiKey.name).toBe('Web shop');
  });

  it('stores the rotated tokens for the next launch', async () => {
    const { api, server, dependencies } = await createSignedInClient();
    server.expireAccessTokens();
    await api.client.GET('/account');
    const restartedApi = createApiClient(dependencies);
    await restartedApi.tokens.restore();
    server.requests.length = 0;

    await restartedApi.client.GET('/account');

    expect(server.requests).toEqual(['GET /account']);
  });

  it('ends the session when the refresh token is refused', async () => {
    const { api, server, onExpiry } = await createSignedInClient();
    server.revokeSessions();

    await Promise.allSettled([api.client.GET('/account'), api.client.GET('/links')]);

    expect(onExpiry).toHaveBeenCalledTimes(1);
    expect(await api.tokens.restore()).toBe(false);
  });

  it('ends the session when the repeated call is refused too', async () => {
    const { api, server, onExpiry } = await createSignedInClient();
    server.failRequests('GET /account', 401);

    await expect(api.client.GET('/account')).rejects.toMatchObject({ status: 401 });

    expect(server.requests.slice(1)).toEqual([
      'GET /account',
      'POST /auth/refresh',
      'GET /account',
    ]);
    expect(onExpiry).toHaveBeenCalledTimes(1);
  });

  it.each(['network', 'lost_response', 503] as const)(
    'keeps the session when the refresh fails with %s',
    async (failure) => {
      const { api, server } = await createSignedInClient();
      server.expireAccessTokens();
      server.failRequests('POST /auth/refresh', failure, 1);
      await expect(api.client.GET('/account')).rejects.toThrow();

      const account = await readData(api.client.GET('/account'));

      expect(account.user.email).toBe('free@roomwright.test');
    },
  );

  it('does not repeat a call for the user who signed in meanwhile', async () => {
    const { api, server, onExpiry, signIn } = await createSignedInClient();
    server.expireAccessTokens();
    const releaseRequests = server.holdRequests('DELETE /account');
    const deletion = api.client.DELETE('/account');
    await signIn('pro@roomwright.test');

    releaseRequests();

    await expect(deletion).rejects.toMatchObject({ code: 'unauthorized' });
    expect(server.getAccount('pro@roomwright.test')).toBeDefined();
    expect(onExpiry).not.toHaveBeenCalled();
  });
});

describe('errors', () => {
  it('reports the limit of a 403', async () => {
    const { api } = await createSignedInClient();

    const call = api.client.POST('/api-keys', { body: { name: 'Web shop' } });

    await expect(call).rejects.toMatchObject({
      status: 403,
      code: 'plan_limit',
      limit: 'api_keys',
    });
  });

  it.each([
    [REQUEST_TIMEOUT_MS - 1, 'ok'],
    [REQUEST_TIMEOUT_MS + 1, 'timeout'],
  ])('a response after %d ms gives %s', async (delayMs, expectedOutcome) => {
    const { api, server } = await createSignedInClient();
    jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });
    server.setDelay(delayMs);

    const outcome = api.client.GET('/account').then(
      () => 'ok',
      (error) => error.code,
    );
    await jest.advanceTimersByTimeAsync(2 * REQUEST_TIMEOUT_MS);

    expect(await outcome).toBe(expectedOutcome);
  });

  it('does not take a cancelled call for an unreachable server', async () => {
    const { api, server } = await createSignedInClient();
    const controller = new AbortController();
    server.holdRequests('GET /account');
    const call = api.client.GET('/account', { signal: controller.signal });

    controller.abort();

    await expect(call).rejects.toMatchObject({ code: 'cancelled' });
    expect(api.serverStatus.getState().isReachable).toBe(true);
  });

  it.each([200, 502])('rejects an HTML page with status %d', async (status) => {
    const headers = { 'Content-Type': 'text/html' };
    const api = createClientWithResponse(new Response('<h1>Hotel Wi-Fi</h1>', { status, headers }));

    await expect(api.publicClient.GET('/plans')).rejects.toMatchObject({
      code: 'unexpected_response',
    });
  });
});
