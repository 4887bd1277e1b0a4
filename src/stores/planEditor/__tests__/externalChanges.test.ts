import { createPlacement, createRoomPlan } from '../../../../dev/factories/roomPlan';
import { createMemoryServer } from '../../../../dev/memory-server/memoryServer';
import { installFakeClock, startTestPhone } from '../../../../dev/testing/testPhone';
import { createPlanEditorStore } from '../planEditorStore';

const [sofa, lamp, desk] = ['sofa', 'lamp', 'desk'].map((id) => createPlacement({ id }));
const plan = createRoomPlan({ placements: [sofa] });

let phone;
let editor;

beforeEach(async () => {
  installFakeClock();
  phone = await startTestPhone(createMemoryServer(), 'guest');
  await phone.stores.roomPlans.getState().saveRoomPlan(plan);
  const handle = phone.stores.roomPlans.getState().openRoomPlan(plan.id);
  editor = createPlanEditorStore({ plan, savePlan: handle.save });
  handle.subscribe(editor.getState().receivePlan);
});

const changeElsewhere = (changes) =>
  phone.stores.roomPlans.getState().updateRoomPlan(plan.id, changes);
const commitPlacements = (placements) =>
  editor.getState().commit({ ...editor.getState().layout, placements });
const waitForSaves = () => jest.advanceTimersByTimeAsync(0);
const listStoredIds = () => phone.listRoomPlans()[0].placements.map(({ id }) => id);

it('shows an item that another screen placed', async () => {
  await changeElsewhere({ placements: [sofa, lamp] });

  expect(editor.getState().layout.placements).toEqual([sofa, lamp]);
});

it('keeps a change that is being written when a gesture ends', async () => {
  void changeElsewhere({ placements: [sofa, lamp] });
  commitPlacements([sofa, desk]);

  await waitForSaves();

  expect(listStoredIds()).toEqual(['sofa', 'lamp', 'desk']);
});

it('does not restore an item that was removed as a gesture ended', async () => {
  void changeElsewhere({ placements: [] });
  commitPlacements([sofa, desk]);

  await waitForSaves();

  expect(listStoredIds()).toEqual(['desk']);
});

it('keeps both an edit whose save failed and a later change', async () => {
  phone.scenario.setState({ isStorageFull: true });
  commitPlacements([desk]);
  await waitForSaves();
  phone.scenario.setState({ isStorageFull: false });

  await changeElsewhere({ placements: [sofa, lamp] });
  await waitForSaves();

  expect(listStoredIds()).toEqual(['lamp', 'desk']);
});

it('keeps undo steps when the plan is renamed', async () => {
  commitPlacements([sofa, desk]);

  await changeElsewhere({ name: 'Study' });

  expect(editor.getState().history.past).toHaveLength(1);
});
