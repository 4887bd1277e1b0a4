import type { Page } from 'playwright-core';

import { ROOM, SURFACE_POINTS } from '../../../dev/simulated-ar/roomLayout';
import { aimAt, placeItemAt, tapPosition } from '../../browser/arDriver';
import { openTab, pressControl, setScenario } from '../../browser/openApp';
import type { Scene } from '../scene';

const RUG = 'Place Rug, 160 × 230 cm';
const NEAR_FLOOR_POINT = { x: -0.4, y: ROOM.floorY, z: -1 };

async function addItem(page: Page, name: string): Promise<void> {
  await pressControl(page, 'Add item');
  await page.getByRole('searchbox').last().fill(name);
  await pressControl(page, name);
}

export const scenes: Scene[] = [
  {
    name: 'placement',
    launch: { account: 'guest', seeds: ['seedOneModel', 'seedFavorites'] },
    async run({ page, capture }) {
      await openTab(page, 'View');
      await pressControl(page, RUG);
      await page.getByText('Tap the floor to place it').waitFor();
      await capture('ready');
      await aimAt(page, SURFACE_POINTS.wall);
      await capture('find-surface');
      await aimAt(page, SURFACE_POINTS.floor);
      await tapPosition(page, SURFACE_POINTS.wall);
      await page.getByText(/^This goes on the floor/).waitFor();
      await capture('wrong-surface');

      await placeItemAt(page, SURFACE_POINTS.floor);
      await pressControl(page, 'Show dimensions');
      await capture('rug-dimensions');
      await pressControl(page, 'Add item');
      await capture('add-item');
      await pressControl(page, 'Painting, 120 × 80 cm');
      await placeItemAt(page, SURFACE_POINTS.wall);
      await capture('painting');
      await addItem(page, 'Marlo loveseat');
      await placeItemAt(page, { x: -1.35, y: ROOM.floorY, z: -3.7 });
      await capture('several-items');

      await pressControl(page, 'Hide dimensions');
      await pressControl(page, 'Unlock scale');
      await page.getByRole('slider').click({ position: { x: 80, y: 22 } });
      await capture('scale-unlocked');
      await pressControl(page, 'Back to 100%');
      await pressControl(page, 'Lock scale');
      await pressControl(page, 'Take photo');
      await page.getByText('Your photo').waitFor();
      await capture('photo');
      await setScenario(page, { photoPermission: 'denied', isTrackingLost: true });
      await pressControl(page, 'Save to Photos');
      await capture('photo-denied');
      await pressControl(page, 'Close');
      await capture('tracking-lost');
    },
  },
  {
    name: 'room',
    launch: { account: 'guest', seeds: ['seedFurnishedFlat'] },
    async run({ page, capture }) {
      await openTab(page, 'Room Plan');
      await pressControl(page, /^Garden flat/);
      await pressControl(page, 'View in 3D/AR');
      await pressControl(page, 'View in AR');
      await aimAt(page, NEAR_FLOOR_POINT);
      await placeItemAt(page, NEAR_FLOOR_POINT);
      await pressControl(page, 'Show dimensions');
      await capture('tabletop');
      await pressControl(page, 'Hide dimensions');
      await pressControl(page, 'True size', 'radio');
      await aimAt(page, SURFACE_POINTS.floor);
      await placeItemAt(page, SURFACE_POINTS.floor);
      await capture('true-size');
      await pressControl(page, 'Remove item');
      await capture('empty');
    },
  },
  {
    name: 'unavailable',
    launch: { account: 'guest', seeds: ['seedFavorites'], scenario: { isStorageFull: true } },
    async run({ page, capture }) {
      await openTab(page, 'View');
      await pressControl(page, RUG);
      await page.getByText('This item didn’t load').waitFor();
      await capture('load-failed');
      await pressControl(page, 'Cancel');

      await setScenario(page, { isStorageFull: false, cameraPermission: 'denied' });
      await pressControl(page, RUG);
      await page.getByText('Camera access is off').waitFor();
      await capture('camera-denied');
      await pressControl(page, 'Back');

      await setScenario(page, { cameraPermission: 'granted', hasAr: false });
      await pressControl(page, RUG);
      await page.getByText('AR isn’t available here').waitFor();
      await capture('no-ar');
      await pressControl(page, 'View in 3D');
      await page.getByText(/^True size/).waitFor();
      await page.getByRole('progressbar').waitFor({ state: 'hidden' });
      await capture('preview');
      await pressControl(page, 'Back');

      await setScenario(page, { hasAr: true });
      await page.evaluate(() => {
        window.roomwright.services.modelEngine.buildViewItemModel = (_request, options) => {
          options?.onProgress?.(0.4);
          return new Promise(() => undefined);
        };
      });
      await pressControl(page, 'Place Painting, 120 × 80 cm');
      await page.getByRole('progressbar').waitFor();
      await capture('loading');
      await page.evaluate(() => {
        window.simulatedAr?.loseContext();
      });
      await page.getByText('AR stopped').waitFor();
      await capture('session-error');
    },
  },
];
