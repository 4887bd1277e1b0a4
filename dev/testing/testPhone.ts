import type { Model } from '@/domain/model/model';
import type { Fetch } from '@/services/api/transport';
import { createStores, type Stores } from '@/stores/createStores';

import { createGlb } from '../factories/glb';
import type { MemoryServer } from '../memory-server/memoryServer';
import { TEST_PASSWORD } from '../memory-server/state';
import { createScenarioStore } from '../scenario';
import type { SeedAccount } from '../seed/seed';
import { createTestServices } from './createTestServices';

type TestAccount = Exclude<SeedAccount, 'none'>;

/** Receives each request as `PUT /models/<id>/file`, and decides whether and when to send it. */
type Interceptor = (route: string, send: () => Promise<Response>) => Promise<Response>;

const sendUnchanged: Interceptor = (_route, send) => send();

/** Freezes the clock, so that a test decides when retries and delayed pushes run. */
export function installFakeClock(): void {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
}

/** Runs one phone's stores, without screens, against `server`. */
export async function startTestPhone(server: MemoryServer, account: TestAccount) {
  const scenario = createScenarioStore();
  const routes: string[] = [];
  let interceptor = sendUnchanged;
  const fetch: Fetch = (url, init) => {
    const route = `${init?.method ?? 'GET'} ${new URL(url).pathname}`;
    routes.push(route);
    return interceptor(route, () => server.fetch(url, init));
  };
  const connection = { scenario, server: { ...server, fetch } };
  let services = createTestServices(connection);
  let stores: Stores;
  let stopStores: () => void;

  async function launch(): Promise<void> {
    stores = createStores(services);
    await stores.restore();
    stopStores = stores.start();
    const { models, categories, roomPlans } = stores;
    for (const store of [models, categories, roomPlans]) await store.getState().load();
  }

  async function signIn(nextAccount: TestAccount): Promise<void> {
    const session = stores.session.getState();
    const email = `${nextAccount}@roomwright.test`;
    await (nextAccount === 'guest'
      ? session.continueAsGuest()
      : session.signIn({ email, password: TEST_PASSWORD }));
    await stores.models.getState().load();
  }

  await launch();
  await signIn(account);

  return {
    scenario,
    /** Every request so far. */
    routes,
    signIn,
    get services() {
      return services;
    },
    get stores() {
      return stores;
    },
    intercept(nextInterceptor = sendUnchanged) {
      interceptor = nextInterceptor;
    },
    /** Terminates the app wherever it is, and launches it on the same storage. */
    async restart(): Promise<void> {
      const { api, idGenerator, keyValueStore, secureStore } = services;
      const fileStorage = services.fileStorage.reopen();
      stopStores();
      interceptor = sendUnchanged;
      const persistent = { api, idGenerator, keyValueStore, secureStore };
      services = { ...createTestServices({ ...connection, fileStorage }), ...persistent };
      await launch();
    },
    importModel(name: string, bytes = createGlb()): Promise<Model> {
      const uri = services.fileStorage.addExternalFile(name, bytes);
      return stores.modelImporter.importFile({ uri }, { name, source: 'import' });
    },
    /** Attempts every pending change and transfer once, whatever its retry time. */
    async sync(): Promise<void> {
      await stores.sync.getState().syncNow();
      await stores.sync.getState().flush();
    },
    listModels: () => [...stores.models.getState().records.values()],
    listModelNames: () =>
      [...stores.models.getState().records.values()].map(({ name }) => name).sort(),
    listRoomPlans: () => [...stores.roomPlans.getState().records.values()],
    getSyncStatus: (modelId: string) =>
      stores.sync.getState().pendingModels.get(modelId) ?? { state: 'synced' },
  };
}

export function createErrorResponse(status: number, code: string): Promise<Response> {
  return Promise.resolve(Response.json({ code, message: code }, { status }));
}
