import type { Page } from 'playwright-core';

import { EMPTY_LAYOUT } from '@/domain/roomPlan/roomPlan';

import { createLayout, createRectangleWalls } from '../../../dev/factories/roomPlan';
import { openTab, pressControl, setScenario } from '../../browser/openApp';
import { createPlanEditorDriver, getBox } from '../../browser/planEditorDriver';
import type { Scene } from '../scene';

/** Opens a seeded plan whose walls span `widthCm` × `depthCm`. */
async function openPlan(page: Page, name: string, widthCm: number, depthCm: number) {
  await openTab(page, 'Room Plan');
  await pressControl(page, new RegExp(`^${name},`));
  return createPlanEditorDriver(
    page,
    createLayout({ walls: createRectangleWalls({ widthCm, depthCm }) }),
  );
}

/** Deletes the account's only plan as another phone would, once it is uploaded. */
async function deleteServerPlan(page: Page): Promise<void> {
  const syncNow = async () => {
    await setScenario(page, { isForeground: false });
    await setScenario(page, { isForeground: true });
  };
  await syncNow();
  await page.waitForFunction(() =>
    window.roomwright.server.requests.includes('PUT /room-plans/{id}'),
  );
  await page.evaluate(async () => {
    const { client } = window.roomwright.services.api;
    const { data } = await client.GET('/changes');
    for (const { id } of data?.roomPlans ?? []) {
      await client.DELETE('/room-plans/{id}', { params: { path: { id } } });
    }
  });
  await syncNow();
}

export const scenes: Scene[] = [
  {
    name: 'list',
    launch: {
      account: 'guest',
      seeds: ['seedEmptyRoom', 'seedScannedKitchen', 'seedFurnishedFlat'],
    },
    async run({ page, capture }) {
      await openTab(page, 'Room Plan');
      await page.getByText('Garden flat').waitFor();
      await capture('plans');
      await pressControl(page, 'Options for Garden flat');
      await capture('options');
      await pressControl(page, 'Delete');
      await capture('delete');
    },
  },
  {
    name: 'loading',
    launch: { account: 'guest', seeds: ['seedLoadingPlans'] },
    async run({ page, capture }) {
      await openTab(page, 'Room Plan');
      await capture('list');
    },
  },
  {
    name: 'unavailable',
    launch: {
      account: 'pro',
      seeds: ['seedEmptyRoom', 'seedUnreadablePlans'],
      scenario: { isStorageFull: true },
    },
    async run({ page, capture }) {
      await openTab(page, 'Room Plan');
      await page.getByText('Your plans couldn’t be opened').waitFor();
      await capture('load-failed');
      await setScenario(page, { isStorageFull: false });
      await pressControl(page, 'Try again');
      await pressControl(page, /^Spare room,/);
      await deleteServerPlan(page);
      await page.getByText('This plan is gone').waitFor();
      await capture('deleted');
    },
  },
  {
    name: 'draw',
    launch: { account: 'guest' },
    async run({ page, capture }) {
      await openTab(page, 'Room Plan');
      await page.getByText('No room plans yet').waitFor();
      await capture('1-empty-list');
      await pressControl(page, 'New empty plan');
      await pressControl(page, 'L shape', 'radio');
      await page.getByLabel('Cut-out width').fill('450');
      await pressControl(page, 'Create plan');
      await capture('2-new-plan');
      await pressControl(page, 'Blank', 'radio');
      await pressControl(page, 'Create plan');

      const { locate, drag, holdDrag, release, tap } = await createPlanEditorDriver(
        page,
        EMPTY_LAYOUT,
      );
      await capture('3-blank');
      await drag([locate(0, 0), locate(400, 0)]);
      await drag([locate(400, 0), locate(400, 500)]);
      await holdDrag([locate(400, 500), locate(4, 506)]);
      await capture('4-drawing');
      await release();
      await pressControl(page, 'Type a length');
      await capture('5-type-wall');
      await pressControl(page, 'Close');
      await pressControl(page, 'Done');
      await capture('6-open-ends');

      await pressControl(page, 'Wall', 'radio');
      await drag([locate(0, 500), locate(0, 0)]);
      await pressControl(page, 'Door', 'radio');
      await tap(locate(100, 500));
      await capture('7-door');
      await pressControl(page, 'Size');
      await capture('8-door-size');
      await pressControl(page, 'Close');
      await holdDrag([locate(400, 150), locate(350, 150)]);
      await capture('9-moving-wall');
      await setScenario(page, { isStorageFull: true });
      await release();
      await page.getByRole('alert').waitFor();
      await capture('10-save-failed');
    },
  },
  {
    name: 'flat',
    launch: { account: 'guest', seeds: ['seedFurnishedFlat'] },
    async run({ page, capture }) {
      const { locate, drag, holdDrag, release, tap } = await openPlan(
        page,
        'Garden flat',
        660,
        920,
      );
      await capture('1-plan');
      await tap(locate(295, 760));
      await capture('2-furniture');
      await pressControl(page, 'Move');
      await capture('3-move');
      await tap(locate(330, 580));
      await capture('4-room');
      await pressControl(page, 'Done');

      const tile = await getBox(page.getByRole('button', { name: 'Add Fiddle-leaf fig' }));
      await holdDrag([tile.center, { x: tile.center.x, y: locate(0, 520).y }]);
      await capture('5-tray-drag');
      await release();
      await pressControl(page, 'Delete');
      await drag([locate(300, 600), locate(240, 500)], [locate(360, 660), locate(420, 700)]);
      await capture('6-zoomed');
      await pressControl(page, 'Plan options');
      await capture('7-options');
      await pressControl(page, 'Everything in this plan');
      await capture('8-items');
    },
  },
  {
    name: 'scan',
    launch: { account: 'guest', seeds: ['seedScannedKitchen'] },
    async run({ page, capture }) {
      const { locate, tap } = await openPlan(page, 'Kitchen scan', 486.4, 402.5);
      await tap(locate(80, 402));
      await capture('dashed-wall');
      await pressControl(page, 'Size');
      await capture('wall-size');
      await pressControl(page, 'Close');
      await pressControl(page, 'Done');
      await pressControl(page, 'Plan options');
      await pressControl(page, 'Inches', 'radio');
      await pressControl(page, 'Close');
      await pressControl(page, 'Rugs', 'tab');
      await capture('inches');
    },
  },
  {
    name: 'preview',
    launch: { account: 'guest', seeds: ['seedFurnishedFlat'] },
    async run({ page, capture }) {
      await openPlan(page, 'Garden flat', 660, 920);
      await pressControl(page, 'View in 3D/AR');
      const progress = page.getByRole('progressbar', { name: 'Building your room' });
      await progress.waitFor();
      await capture('building');
      await progress.waitFor({ state: 'detached' });
      await capture('room');
    },
  },
  {
    name: 'problems',
    launch: { account: 'guest', seeds: ['seedEmptyRoom'] },
    async run({ page, capture }) {
      await openTab(page, 'Room Plan');
      await pressControl(page, 'New empty plan');
      await page
        .getByLabel('Name', { exact: true })
        .fill('Second-floor extension over the garage, east side, revision 2');
      await pressControl(page, 'Create plan');
      await pressControl(page, 'View in 3D/AR');
      await capture('empty-preview');
      await pressControl(page, 'Back to the plan');
      await pressControl(page, 'Back');
      await capture('long-name');

      const { drag, locate } = await openPlan(page, 'Spare room', 400, 500);
      await setScenario(page, { isStorageFull: true });
      await drag([locate(400, 100), locate(300, 100)]);
      await page.getByRole('alert').waitFor();
      await pressControl(page, 'Back');
      await capture('unsaved');
      await pressControl(page, 'Keep editing');
      await pressControl(page, 'View in 3D/AR');
      await page.getByText('The room couldn’t be built').waitFor();
      await capture('preview-failed');
    },
  },
];
