import { Readable } from 'node:stream';
import { afterEach, beforeEach, describe, expect, it } from 'vitest';
import { CleanupService } from '../src/operations/cleanup.service.js';
import { createModel, createModelBody, createUser } from './support/factories.js';
import { listStoredKeys } from './support/state.js';
import { startTestServer, type TestServer } from './support/test-server.js';

let server: TestServer;

beforeEach(async () => {
  server = await startTestServer();
});
afterEach(() => server.close());

describe('cleanup', () => {
  it.each([
    ['2 days', 1],
    ['2 hours', 2],
  ])(
    'leaves, after an upload was abandoned %s ago, a model count of %i',
    async (age, expectedCount) => {
      const user = await createUser(server);
      await createModel(user);
      await user.http.post('/models').send(createModelBody()).expect(201);
      await server.database.query('UPDATE models SET saved_at = now() - $1::interval', [age]);

      await server.app.get(CleanupService).deleteExpiredRows();

      expect((await user.http.get('/account')).body.usage.cloudModelCount).toBe(expectedCount);
    },
  );

  it('deletes expired sessions and keeps the others', async () => {
    const [expiredUser, activeUser] = [await createUser(server), await createUser(server)];
    await server.database.query(
      "UPDATE sessions SET expires_at = now() - interval '1 day' WHERE user_id = $1",
      [expiredUser.id],
    );

    await server.app.get(CleanupService).deleteExpiredRows();

    expect(await server.database.query('SELECT user_id FROM sessions')).toEqual([
      { user_id: activeUser.id },
    ]);
  });

  it.each([
    ['1 hour', null],
    ['1 minute', 'other-instance'],
  ])('leaves a job that was locked %s ago with the lock %s', async (lockAge, expectedLock) => {
    await createModel(await createUser(server));
    await server.database.query(
      "UPDATE graphile_worker._private_jobs SET locked_by = 'other-instance', locked_at = now() - $1::interval",
      [lockAge],
    );

    await server.app.get(CleanupService).unlockAbandonedJobs();

    expect(await server.database.query('SELECT locked_by FROM graphile_worker.jobs')).toEqual([
      { locked_by: expectedLock },
    ]);
  });

  it('deletes an orphan file and keeps a referenced one', async () => {
    await createModel(await createUser(server));
    const expectedKeys = await listStoredKeys(server.fileStore);
    await server.fileStore.write('orphan', Readable.from(['content']));

    await server.app.get(CleanupService).deleteOrphanFiles(new Date('2999-01-01'));

    expect(await listStoredKeys(server.fileStore)).toEqual(expectedKeys);
  });

  it('keeps a recent file that has no row yet', async () => {
    await server.fileStore.write('uploading', Readable.from(['content']));

    await server.app.get(CleanupService).deleteOrphanFiles(new Date('2020-01-01'));

    expect(await listStoredKeys(server.fileStore)).toEqual(['uploading']);
  });
});
