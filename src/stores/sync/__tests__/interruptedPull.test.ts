import { createRoomPlan } from '../../../../dev/factories/roomPlan';
import { createMemoryServer } from '../../../../dev/memory-server/memoryServer';
import { installFakeClock, startTestPhone } from '../../../../dev/testing/testPhone';

beforeEach(installFakeClock);

// The pull writes three records and then its cursor.
it.each([0, 1, 2, 3])(
  'pulls every record when the app is killed after %d writes',
  async (writeCount) => {
    const server = createMemoryServer();
    const [first, second] = [
      await startTestPhone(server, 'pro'),
      await startTestPhone(server, 'pro'),
    ];
    await second.sync();
    await first.importModel('Chair');
    await first.importModel('Table');
    await first.stores.roomPlans.getState().saveRoomPlan(createRoomPlan());
    await first.sync();

    const termination = second.services.fileStorage.killAfterWrites(writeCount);
    void second.sync();
    await termination;
    await second.restart();
    await second.sync();

    expect(second.listModelNames()).toEqual(['Chair', 'Table']);
    expect(second.listRoomPlans()).toHaveLength(1);
  },
);
