import { afterAll, beforeAll, expect, it } from 'vitest';
import {
  createHttpClient,
  createLink,
  createModel,
  createModelBody,
  createUser,
  PASSWORD,
} from './factories.js';
import { createGlb } from './model-files.js';
import { countStatuses } from './state.js';
import { startTestServer, type TestServer } from './test-server.js';

/** The tests that two instances pass on one database and the storage of `createStorageSettings`. */
export function defineTwoInstanceTests(
  createStorageSettings: () => Promise<Record<string, string>>,
): void {
  let first: TestServer;
  let second: TestServer;

  beforeAll(async () => {
    const storageSettings = await createStorageSettings();
    first = await startTestServer({ environment: storageSettings });
    const { DATABASE_URL, PUBLIC_URL, STORAGE_DIRECTORY = '' } = first.config;
    second = await startTestServer({
      environment: { ...storageSettings, DATABASE_URL, PUBLIC_URL, STORAGE_DIRECTORY },
    });
  });

  afterAll(async () => {
    await second.close();
    await first.close();
  });

  async function createUserOnBoth() {
    const user = await createUser(first);
    return { user, clients: [user.http, createHttpClient(second, user.accessToken)] as const };
  }

  it('downloads from one instance a range of what was uploaded to the other', async () => {
    const { user, clients } = await createUserOnBoth();
    const model = await createModel(user);

    const response = await clients[1]
      .get(`/models/${model.id}/file`)
      .set('Range', 'bytes=4-99')
      .responseType('blob')
      .expect(206);

    expect(response.body).toEqual(createGlb().subarray(4, 100));
  });

  it('ends on one instance a session that logged out on the other', async () => {
    const { user } = await createUserOnBoth();

    await second.http.post('/auth/logout').send({ refreshToken: user.refreshToken });

    expect((await user.http.get('/account')).status).toBe(401);
  });

  it('holds maxCloudModels across instances', async () => {
    const { clients } = await createUserOnBoth();

    const responses = await Promise.all(
      Array.from({ length: 20 }, (_, index) =>
        clients[index % 2]!.post('/models').send(createModelBody()),
      ),
    );

    expect(countStatuses(responses)).toEqual({ 201: 5, 403: 15 });
  });

  it('counts login attempts across instances', async () => {
    const { email } = await createUser(first);
    for (let index = 0; index < 10; index++) {
      await first.http.post('/auth/login').send({ email, password: 'wrong password' });
    }

    const response = await second.http.post('/auth/login').send({ email, password: PASSWORD });

    expect(response.body.code).toBe('rate_limited');
  });

  it('serves on one instance a link whose files the other derived', async () => {
    const user = await createUser(first);
    const link = await createLink(user);

    await second.runJobs();

    expect((await first.http.get(`/v/${link.slug}`)).status).toBe(200);
  });
}
