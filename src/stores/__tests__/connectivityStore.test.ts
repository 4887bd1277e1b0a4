import { createMemoryServer } from '../../../dev/memory-server/memoryServer';
import { createScenarioStore } from '../../../dev/scenario';
import { createTestServices } from '../../../dev/testing/createTestServices';
import { createConnectivityStore } from '../connectivityStore';

function startConnectivity() {
  const scenario = createScenarioStore();
  const server = createMemoryServer();
  const services = createTestServices({ scenario, server });
  const connectivity = createConnectivityStore(services);
  connectivity.getState().start();
  return { scenario, server, api: services.api, isOnline: () => connectivity.getState().isOnline };
}

beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });
});
afterEach(() => {
  jest.useRealTimers();
});

it('is offline while the phone has no network', () => {
  const { scenario, isOnline } = startConnectivity();

  scenario.setState({ isOnline: false });

  expect(isOnline()).toBe(false);
});

it('is offline from a call without a response until the server answers a probe', async () => {
  const { api, server, isOnline } = startConnectivity();
  const endFault = server.failRequests('any', 'network');
  await expect(api.publicClient.GET('/plans')).rejects.toThrow();
  await jest.advanceTimersByTimeAsync(30_000);
  expect(isOnline()).toBe(false);

  endFault();
  await jest.advanceTimersByTimeAsync(30_000);

  expect(isOnline()).toBe(true);
});

it('stays online after a server error', async () => {
  const { api, server, isOnline } = startConnectivity();
  server.failRequests('any', 500);

  await expect(api.publicClient.GET('/plans')).rejects.toThrow();

  expect(isOnline()).toBe(true);
});
