import { createRoomPlan } from '../../../../dev/factories/roomPlan';
import { createMemoryServer } from '../../../../dev/memory-server/memoryServer';
import {
  createErrorResponse,
  installFakeClock,
  startTestPhone,
} from '../../../../dev/testing/testPhone';

const plan = createRoomPlan({ name: 'Study' });

let server;
let phone;

beforeEach(async () => {
  installFakeClock();
  server = createMemoryServer();
  phone = await startTestPhone(server, 'pro');
  await phone.sync();
});

describe('records of a later app version', () => {
  let laterPhone;

  /** Until the next restart, which stands for an app update, `phone` reads `text` as unknown. */
  function replaceInResponses(text) {
    phone.intercept(async (_route, send) => {
      const response = await send();
      return new Response((await response.text()).replaceAll(text, '"unknown"'), response);
    });
  }

  beforeEach(async () => {
    laterPhone = await startTestPhone(server, 'pro');
    await laterPhone.stores.roomPlans.getState().saveRoomPlan(plan);
    await laterPhone.importModel('Chair');
    await laterPhone.sync();
  });

  it('reports an unreadable plan and pulls the other records', async () => {
    replaceInResponses('"solid"');

    await phone.sync();

    expect(phone.stores.sync.getState()).toMatchObject({ unreadableCount: 1, pullError: null });
    expect(phone.listModelNames()).toEqual(['Chair']);
  });

  it('reports an unreadable model and pulls the other records', async () => {
    replaceInResponses('"import"');

    await phone.sync();

    expect(phone.stores.sync.getState()).toMatchObject({ unreadableCount: 1, pullError: null });
    expect(phone.listRoomPlans()).toHaveLength(1);
  });

  it('pulls the plan after an app update', async () => {
    replaceInResponses('"solid"');
    await phone.sync();

    await phone.restart();
    await phone.sync();

    expect(phone.listRoomPlans()).toMatchObject([{ name: 'Study' }]);
  });

  it('stops reporting a plan that is deleted', async () => {
    replaceInResponses('"solid"');
    await phone.sync();

    await laterPhone.stores.roomPlans.getState().deleteRoomPlan(plan.id);
    await laterPhone.sync();
    await phone.sync();

    expect(phone.stores.sync.getState().unreadableCount).toBe(0);
  });

  it('keeps an edit that loses to an unreadable version as a copy', async () => {
    await phone.sync();
    await phone.stores.roomPlans.getState().updateRoomPlan(plan.id, { name: 'Office' });
    jest.setSystemTime(Date.now() + 1_000);
    await laterPhone.stores.roomPlans.getState().updateRoomPlan(plan.id, { unit: 'in' });
    await laterPhone.sync();
    replaceInResponses('"in"');

    await phone.sync();

    expect(phone.listRoomPlans()).toMatchObject([{ name: 'Office (conflict copy)' }]);
    expect(phone.stores.sync.getState().pendingCount).toBe(0);
  });
});

describe('a plan that the server refuses', () => {
  it.each([
    [413, 'payload_too_large'],
    [409, 'record_limit'],
  ])('is kept, and named with the cause of a %d %s', async (status, cause) => {
    phone.intercept((route, send) =>
      route.startsWith('PUT') ? createErrorResponse(status, cause) : send(),
    );
    await phone.stores.roomPlans.getState().saveRoomPlan(plan);

    await phone.sync();

    expect(phone.stores.sync.getState()).toMatchObject({
      refusedPlans: [{ name: 'Study', cause }],
      failedCount: 0,
      pendingCount: 1,
    });
  });

  it('syncs without waiting for a retry once an edit makes it small enough', async () => {
    phone.intercept((route, send) =>
      route.startsWith('PUT') ? createErrorResponse(413, 'payload_too_large') : send(),
    );
    await phone.stores.roomPlans.getState().saveRoomPlan(plan);
    await phone.sync();
    phone.intercept();

    await phone.stores.roomPlans.getState().updateRoomPlan(plan.id, { walls: [] });
    await phone.stores.sync.getState().flush();

    expect(phone.stores.sync.getState()).toMatchObject({ refusedPlans: [], pendingCount: 0 });
  });
});
