import type { Page } from 'playwright-core';

import { createCapturedRoom } from '../../../dev/factories/capturedRoom';
import { FLOOR_CORNERS, ROOM, SURFACE_POINTS } from '../../../dev/simulated-ar/roomLayout';
import { LIVING_ROOM } from '../../../dev/simulated-scan/scannedRooms';
import { aimAt } from '../../browser/arDriver';
import { openTab, pressControl, setScenario } from '../../browser/openApp';
import { addCorner, importScanFile } from '../../browser/scanDriver';
import type { Scene } from '../scene';

async function openObjectScan(page: Page): Promise<void> {
  await openTab(page, 'Models');
  await pressControl(page, 'Scan object');
}

async function openRoomScan(page: Page): Promise<void> {
  await openTab(page, 'Room Plan');
  await pressControl(page, 'Scan room');
}

export const scenes: Scene[] = [
  {
    name: 'object',
    launch: { account: 'guest', scenario: { isStorageFull: true } },
    async run({ page, capture }) {
      await openObjectScan(page);
      await page.getByText('Give it space').waitFor();
      await capture('tips');
      await pressControl(page, 'Start scanning');
      await page.getByText(/^A scan needs/).waitFor();
      await capture('low-storage');
      await setScenario(page, { isStorageFull: false });
      await pressControl(page, 'Start scanning');
      await page.waitForFunction(() => window.simulatedAr?.measureEntities()[0]?.size.x);
      await aimAt(page, { x: -0.8, y: ROOM.floorY + 0.45, z: -2.2 });
      await capture('aim');
      await pressControl(page, 'Continue');
      await capture('bounding-box');

      await page.evaluate(() => {
        window.roomwright.services.objectCapture.giveFeedback(['moving_too_fast']);
      });
      await pressControl(page, 'Start capture');
      await page.evaluate(() => window.roomwright.services.objectCapture.takePhotos(12));
      await capture('capturing');
      await page.evaluate(() => window.roomwright.services.objectCapture.takePhotos(24));
      await capture('pass-complete');
      await pressControl(page, 'Close');
      await capture('discard');
      await pressControl(page, 'Keep going');

      await page.evaluate(() => {
        window.roomwright.services.objectCapture.failCapture('capture_sensor_failed');
      });
      await capture('capture-failed');
      await setScenario(page, { scanOutcome: 'failure' });
      await pressControl(page, 'Build from 36 photos');
      await page.getByText('The model couldn’t be built').waitFor();
      await capture('processing-failed');

      await setScenario(page, { scanOutcome: 'success' });
      const release = await page.evaluateHandle(() =>
        window.roomwright.services.objectCapture.holdReconstruction(),
      );
      await pressControl(page, 'Try again');
      await page.getByText('Shaping the surface').waitFor();
      await capture('processing');
      await release.evaluate((releaseHold) => {
        releaseHold();
      });
      await page.getByRole('button', { name: 'Place in AR' }).waitFor();
      await capture('result');
    },
  },
  {
    name: 'unfinished',
    launch: { account: 'guest', seeds: ['seedOneModel', 'seedFailedScan', 'seedInterruptedScan'] },
    async run({ page, capture }) {
      await openTab(page, 'Models');
      await page.getByText('Scan interrupted').waitFor();
      await capture('list');
      await pressControl(page, 'Discard');
      await capture('discard');
    },
  },
  {
    name: 'room',
    launch: { account: 'guest' },
    async run({ page, capture }) {
      await openRoomScan(page);
      await page.getByText('Turn on the lights').waitFor();
      await capture('tips');
      await pressControl(page, 'Start scanning');
      await aimAt(page, { x: -1.6, y: -0.75, z: ROOM.minZ });
      await page.getByRole('group', { name: '4 Walls' }).waitFor();
      await capture('scanning');
      await pressControl(page, 'Next room');
      await capture('between-rooms');
      await setScenario(page, { isTrackingLost: true });
      await pressControl(page, 'Scan this room');
      await page.getByText('The scan stopped').waitFor();
      await capture('failed');
      await setScenario(page, { isTrackingLost: false });
      await pressControl(page, 'Scan again');
      await page.getByRole('group', { name: '2 Walls' }).waitFor();
      await pressControl(page, 'Done');
      await page.getByText('Your floor plan').waitFor();
      await capture('review');
      await pressControl(page, 'Remove', 'radio');
      await capture('review-removed');
      await pressControl(page, 'Keep', 'radio');
      await pressControl(page, 'Save plan');
      await page.getByText('Kitchen').first().waitFor();
      await capture('editor');
    },
  },
  {
    name: 'room-interrupted',
    launch: { account: 'guest' },
    async run({ page, capture }) {
      await openRoomScan(page);
      await pressControl(page, 'Start scanning');
      await pressControl(page, 'Next room');
      await pressControl(page, 'Scan this room');
      await page.reload();
      await openRoomScan(page);
      await page.getByText('A scan wasn’t saved').waitFor();
      await capture('notice');
    },
  },
  {
    name: 'merge-failed',
    launch: { account: 'guest', scenario: { scanOutcome: 'failure' } },
    async run({ page, capture }) {
      await openRoomScan(page);
      await pressControl(page, 'Start scanning');
      await pressControl(page, 'Next room');
      await pressControl(page, 'Scan this room');
      await page.getByRole('group', { name: '2 Walls' }).waitFor();
      await pressControl(page, 'Done');
      await page.getByText('The rooms couldn’t be joined').waitFor();
      await capture('review');
    },
  },
  {
    name: 'no-lidar',
    launch: { account: 'guest', scenario: { hasLidar: false, cameraPermission: 'denied' } },
    async run({ page, capture }) {
      await openTab(page, 'Models');
      await page.getByText(/^Scanning needs/).waitFor();
      await capture('models');
      await openRoomScan(page);
      await page.getByText('This phone can’t scan rooms').waitFor();
      await capture('room');
      await importScanFile(
        page,
        'Flat.json',
        JSON.stringify(createCapturedRoom(LIVING_ROOM)).slice(0, 99),
      );
      await page.getByText('That file couldn’t be imported').waitFor();
      await capture('import-failed');
      await pressControl(page, 'Cancel');
      await pressControl(page, 'Measure with camera');
      await page.getByText('Camera access is off').waitFor();
      await capture('camera-denied');
      await pressControl(page, 'Other ways to start');

      await setScenario(page, { cameraPermission: 'granted' });
      await pressControl(page, 'Measure with camera');
      await page.getByText('Aim at a corner of the floor').waitFor();
      await capture('measure-start');
      await page.evaluate(() => {
        window.simulatedAr?.loseContext();
      });
      await page.getByText('AR stopped').waitFor();
      await capture('measure-failed');
      await pressControl(page, 'Try again');
      for (const corner of [...FLOOR_CORNERS.slice(3), ...FLOOR_CORNERS.slice(0, 1)]) {
        await addCorner(page, corner);
      }
      await aimAt(page, { x: -1.6, y: ROOM.floorY, z: ROOM.minZ + 0.01 });
      await page.getByText(/^1(09|10)(\.\d)? cm$/).waitFor();
      await capture('measuring');
      await aimAt(page, SURFACE_POINTS.table);
      await pressControl(page, 'Add corner');
      await capture('measure-rejected');
      for (const corner of FLOOR_CORNERS.slice(1, 3)) await addCorner(page, corner);
      await pressControl(page, 'Close outline');
      await page.getByText('Your floor plan').waitFor();
      await capture('measure-review');
    },
  },
];
