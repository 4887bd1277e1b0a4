import { screen, userEvent } from '@testing-library/react-native';

import { createCapturedRoom, createRectangleSpec } from '../../../../dev/factories/capturedRoom';
import {
  createLayout,
  createOpening,
  createPlacement,
  createRoomPlan,
} from '../../../../dev/factories/roomPlan';
import { seedFitRooms } from '../../../../dev/seed/fit';
import { seedEmptyRoom } from '../../../../dev/seed/roomPlans';
import { fillField } from '../../../../dev/testing/fillField';
import { createPlanEditorDriver } from '../../../../dev/testing/planEditorDriver';
import { queuePickedFile } from '../../../../dev/testing/queuePickedFile';
import { readStoredRecords } from '../../../../dev/testing/readStoredRecords';
import { openTab, pressControl, renderApp } from '../../../../dev/testing/renderApp';

async function openFitCheck(seeds) {
  const app = await renderApp({ seeds });
  await pressControl(/^Halden sofa/);
  await pressControl('Will it fit?');
  return app;
}

async function chooseRoom(roomName) {
  await pressControl(/^(Box room|Eaves|Snug|Games room|Lounge)$/);
  await screen.findByText('Choose a room');
  await userEvent.press(screen.getAllByRole('button', { name: roomName }).at(-1));
}

describe('Will it fit?', () => {
  it('answers as soon as the first room is typed', async () => {
    await openFitCheck([]);

    await pressControl('Type a room’s size');
    await pressControl('Create plan');

    expect(await screen.findByRole('heading', { name: 'It fits' })).toBeOnTheScreen();
  });

  it('answers for a room that is added from the room list', async () => {
    await openFitCheck([seedEmptyRoom]);

    await pressControl('Spare room');
    await pressControl('Type a room’s size');
    await fillField('Width', '200');
    await fillField('Depth', '200');
    await pressControl('Create plan');

    expect(await screen.findByRole('heading', { name: 'It doesn’t fit' })).toBeOnTheScreen();
  });

  it('returns to the answer after a room is scanned', async () => {
    const { services } = await openFitCheck([]);
    const bytes = Buffer.from(JSON.stringify(createCapturedRoom(createRectangleSpec())));
    queuePickedFile(services, { name: 'Lounge.json', bytes });

    await pressControl('Scan or measure a room');
    await pressControl('Import a RoomPlan file');
    await pressControl('Save plan');

    expect(await screen.findByRole('heading', { name: 'It fits' })).toBeOnTheScreen();
  });

  it('gives the space to spare for an item that fits', async () => {
    await openFitCheck([seedEmptyRoom]);

    expect(
      await screen.findByText('282 cm to spare beside it, 308 cm front to back, and 163 cm above.'),
    ).toBeOnTheScreen();
  });

  it('opens the editor to add a door to a room that has none', async () => {
    await openFitCheck([seedEmptyRoom]);

    await pressControl('Add a door');

    expect(await screen.findByRole('radio', { name: 'Door' })).toBeOnTheScreen();
  });

  it('adds the item to the plan at the suggested position', async () => {
    const { services } = await openFitCheck([seedEmptyRoom]);

    await pressControl('Place it here');
    await screen.findByText('Halden sofa placed');

    const [plan] = (await readStoredRecords(services)).roomPlans;
    expect(plan.placements).toMatchObject([{ name: 'Halden sofa', y: expect.closeTo(250) }]);
  });

  it.each([
    ['Box room', /it is 18 cm too large/],
    ['Eaves', 'It is 12 cm taller than this room.'],
    ['Games room', 'It fits if you move things'],
    ['Snug', 'Too large by 7 cm, however it is turned'],
  ])('explains why the item does not go into %s', async (roomName, expected) => {
    await openFitCheck([seedFitRooms]);

    await chooseRoom(roomName);

    expect(await screen.findByText(expected)).toBeOnTheScreen();
  });
});

describe('fit check in the editor', () => {
  async function openEditor(overrides) {
    const plan = createRoomPlan({ name: 'Lounge', ...overrides });
    await renderApp({ seeds: [({ stores }) => stores.roomPlans.getState().saveRoomPlan(plan)] });
    await openTab('Room Plan');
    await pressControl(/^Lounge,/);
    return createPlanEditorDriver(createLayout());
  }

  it("says so when an item is dragged into a door's swing", async () => {
    const editor = await openEditor({
      openings: [createOpening()],
      placements: [createPlacement()],
    });

    await editor.drag([200, 250], [200, 100]);

    expect(await screen.findByText('In the way of a door')).toBeOnTheScreen();
  });

  it('leads from the count of misplaced items to the reason', async () => {
    await openEditor({ placements: [createPlacement({ heightCm: 262 })] });

    await pressControl('1 item doesn’t fit. Show it');

    expect(await screen.findByText('12 cm taller than the room')).toBeOnTheScreen();
  });

  it("shows the selected item's distance to the walls", async () => {
    const editor = await openEditor({ placements: [createPlacement({ x: 130 })] });

    await editor.tap([130, 250]);

    expect(await screen.findByText('160 cm', { includeHiddenElements: true })).toBeOnTheScreen();
  });

  it('offers a box on a tray tab that has no items', async () => {
    await openEditor({});

    await pressControl('Rugs', 'tab');

    expect(await screen.findByRole('button', { name: 'Add a box' })).toBeOnTheScreen();
  });

  it('places a box of the typed size', async () => {
    await openEditor({});

    await pressControl('Add a box');
    await fillField('Width', '2,2 m');
    await fillField('Depth', '95');
    await fillField('Height', '85');
    await pressControl('Add box');

    expect(await screen.findByText('220 × 95 × 85 cm · 0°')).toBeOnTheScreen();
  });
});
