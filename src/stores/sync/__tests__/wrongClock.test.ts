import { millisecondsInDay } from 'date-fns/constants';

import { createRoomPlan } from '../../../../dev/factories/roomPlan';
import { createMemoryServer } from '../../../../dev/memory-server/memoryServer';
import { installFakeClock, startTestPhone } from '../../../../dev/testing/testPhone';

const plan = createRoomPlan();

let server;
let phone;

/** The phone's clock is a day behind the server's, and it has synced once. */
beforeEach(async () => {
  installFakeClock();
  server = createMemoryServer();
  server.advanceClock(millisecondsInDay);
  phone = await startTestPhone(server, 'pro');
  await phone.sync();
  await phone.stores.roomPlans.getState().saveRoomPlan(plan);
  await phone.sync();
});

function advanceClock() {
  jest.setSystemTime(Date.now() + 60_000);
}

it('keeps a plan that a slow phone edited after its deletion elsewhere', async () => {
  advanceClock();
  const params = { path: { id: plan.id } };
  await phone.services.api.client.DELETE('/room-plans/{id}', { params });
  advanceClock();

  await phone.stores.roomPlans.getState().updateRoomPlan(plan.id, { name: 'Edited' });
  await phone.sync();

  expect(phone.listRoomPlans()).toMatchObject([{ name: 'Edited' }]);
});

it("timestamps an edit in the server's time after an offline launch", async () => {
  phone.scenario.setState({ isOnline: false });
  await phone.restart();
  advanceClock();

  await phone.stores.roomPlans.getState().updateRoomPlan(plan.id, { name: 'Edited' });

  const errorMs = Date.parse(phone.listRoomPlans()[0].updatedAt) - (Date.now() + millisecondsInDay);
  expect(Math.abs(errorMs)).toBeLessThan(1_000);
});

it("stops correcting once the phone's clock is right", async () => {
  server.advanceClock(-millisecondsInDay);
  await phone.sync();

  const model = await phone.importModel('Chair');

  expect(Date.parse(model.updatedAt)).toBe(Date.now());
});
