import { screen, waitFor } from '@testing-library/react-native';

import { findRooms } from '@/domain/roomPlan/rooms';

import { createCapturedRoom, createRectangleSpec } from '../../../../dev/factories/capturedRoom';
import { queuePickedFile } from '../../../../dev/testing/queuePickedFile';
import { readStoredRecords } from '../../../../dev/testing/readStoredRecords';
import { openTab, pressControl, renderApp } from '../../../../dev/testing/renderApp';

const ROOM_BYTES = Buffer.from(JSON.stringify(createCapturedRoom(createRectangleSpec())));

async function openRoomScan(scenario = {}) {
  const app = await renderApp({ scenario });
  await openTab('Room Plan');
  await pressControl('Scan room');
  return app;
}

async function scanFirstRoom(scenario = {}) {
  const app = await openRoomScan(scenario);
  await pressControl('Start scanning');
  await screen.findByText('Room 1');
  await waitFor(() => {
    app.services.roomCapture.detectWalls(4);
    screen.getByLabelText('4 Walls');
  });
  return app;
}

async function scanTwoRooms(scenario = {}) {
  const app = await scanFirstRoom(scenario);
  await pressControl('Next room');
  await pressControl('Scan this room');
  await screen.findByText('Room 2');
  app.services.roomCapture.detectWalls(2);
  await screen.findByLabelText('2 Walls');
  return app;
}

async function savePlan(services) {
  await pressControl('Save plan');
  await waitFor(() => expect(screen.queryByText('Your floor plan')).toBeNull());
  return (await readStoredRecords(services)).roomPlans[0];
}

describe('the backup of a scan', () => {
  const listBackups = ({ fileStorage }) =>
    fileStorage.listAllPaths().filter((path) => path.includes('/room-scans/'));

  it('gives the finished rooms back after an app kill', async () => {
    const { services, restartApp } = await scanTwoRooms();
    await restartApp();
    await openTab('Room Plan');
    await pressControl('Scan room');

    await pressControl('Review the scan');

    expect(await savePlan(services)).toMatchObject({ roomLabels: [{ name: 'Living room' }] });
  });

  it('is deleted when the plan is saved', async () => {
    const { services } = await scanTwoRooms();
    await pressControl('Done');

    await savePlan(services);

    expect(listBackups(services)).toEqual([]);
  });

  it('is deleted when the scan is discarded', async () => {
    const { services } = await scanTwoRooms();
    await pressControl('Close');

    await pressControl('Discard scan');

    await waitFor(() => expect(listBackups(services)).toEqual([]));
  });
});

describe('scanning', () => {
  it('counts doors and windows as they are found', async () => {
    await scanFirstRoom();

    expect(screen.getByLabelText('1 Door')).toBeOnTheScreen();
    expect(screen.getByLabelText('1 Window')).toBeOnTheScreen();
  });

  it('shows the scanner’s coaching', async () => {
    const { services } = await scanFirstRoom();

    services.roomCapture.giveInstruction('turn_on_light');

    expect(await screen.findByText('Turn on more light')).toBeOnTheScreen();
  });

  it('merges two rooms into one plan', async () => {
    const { services } = await scanTwoRooms();

    await pressControl('Done');

    expect(await savePlan(services)).toMatchObject({
      areaM2: expect.closeTo(30.5),
      roomLabels: [{ name: 'Living room' }, { name: 'Kitchen' }],
    });
  });

  it('saves the plan without a virtual wall that the user removes', async () => {
    const { services } = await scanTwoRooms();
    await pressControl('Done');

    await pressControl('Remove', 'radio');

    expect((await savePlan(services)).areaM2).toBeCloseTo(20);
  });

  it('keeps both rooms when merging fails', async () => {
    const { services } = await scanTwoRooms({ scanOutcome: 'failure' });

    await pressControl('Done');

    await screen.findByText('The rooms couldn’t be joined');
    expect(findRooms(await savePlan(services))).toHaveLength(2);
  });

  it('explains a capture error and keeps the finished room', async () => {
    const { services } = await scanTwoRooms();

    services.roomCapture.failCapture('capture_too_hot');
    await screen.findByText(/^Your phone is too hot/);
    await pressControl('Use the room scanned so far');

    expect((await savePlan(services)).areaM2).toBeCloseTo(20);
  });

  it('keeps the review open when saving fails', async () => {
    const { scenario, services } = await scanFirstRoom();
    await pressControl('Done');
    scenario.setState({ isStorageFull: true });

    await pressControl('Save plan');
    await screen.findByText(/space|storage/i);
    scenario.setState({ isStorageFull: false });

    expect((await savePlan(services)).areaM2).toBeCloseTo(20);
  });
});

describe('importing', () => {
  it('names the plan after the file', async () => {
    const { services } = await openRoomScan();
    queuePickedFile(services, { name: 'Guest_room.JSON', bytes: ROOM_BYTES });

    await pressControl('Import a RoomPlan file');

    expect(await savePlan(services)).toMatchObject({ name: 'Guest room', areaM2: 20 });
  });

  it.each([
    ['a truncated file', { bytes: ROOM_BYTES.subarray(0, 90) }, /isn’t a complete JSON file/],
    ['a binary file', { bytes: new Uint8Array([0xff, 0xd8, 0xff]) }, /isn’t a complete JSON file/],
    ['a 300 MB file', { bytes: ROOM_BYTES, byteLength: 300e6 }, /larger than 20 MB/],
  ])('explains why %s is rejected', async (_description, file, expectedMessage) => {
    const { services } = await openRoomScan();
    queuePickedFile(services, { name: 'scan.json', ...file });

    await pressControl('Import a RoomPlan file');

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });
});

describe('without LiDAR', () => {
  it('explains why, and offers a manual plan', async () => {
    await openRoomScan({ hasLidar: false });
    await screen.findByText('This phone can’t scan rooms');

    await pressControl('Draw a plan by hand');

    expect(await screen.findByLabelText('Name')).toBeOnTheScreen();
  });

  it('disables measuring on a phone that also lacks AR', async () => {
    await openRoomScan({ hasLidar: false, hasAr: false });

    await screen.findByText('Needs a phone that supports AR');
    expect(screen.getByRole('button', { name: 'Measure with camera' })).toBeDisabled();
  });

  it('restarts measuring after the AR session fails', async () => {
    const { services } = await openRoomScan({ hasLidar: false });
    await pressControl('Measure with camera');
    await screen.findByText('Aim at a corner of the floor');

    services.ar.failSession('session_failed');
    await pressControl('Try again');

    expect(await screen.findByRole('button', { name: 'Add corner' })).toBeOnTheScreen();
  });
});
