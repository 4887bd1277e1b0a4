import type { Page } from 'playwright-core';

import { createLayout, createRectangleWalls } from '../../../dev/factories/roomPlan';
import { openTab, pressControl } from '../../browser/openApp';
import { createPlanEditorDriver } from '../../browser/planEditorDriver';
import type { Scene } from '../scene';

const FLAT_EXTENT = createLayout({ walls: createRectangleWalls({ widthCm: 660, depthCm: 920 }) });

async function openFitCheck(page: Page) {
  await pressControl(page, /^Halden sofa/);
  await pressControl(page, 'Will it fit?');
}

async function chooseRoom(page: Page, name: string) {
  await page.getByText('Change', { exact: true }).click();
  await page.getByRole('dialog').getByRole('button', { name }).click();
}

export const scenes: Scene[] = [
  {
    name: 'noRooms',
    launch: {},
    async run({ page, capture }) {
      await openFitCheck(page);
      await capture('empty');
    },
  },
  {
    name: 'verdicts',
    launch: { seeds: ['seedFurnishedFlat', 'seedFitRooms'] },
    async run({ page, capture }) {
      await openFitCheck(page);
      await capture('1-fits');
      const verdictsByRoom = {
        Snug: '2-door',
        'Games room': '3-crowded',
        'Box room': '4-too-large',
        Eaves: '5-too-tall',
        Study: '6-flat',
      };
      for (const [roomName, verdict] of Object.entries(verdictsByRoom)) {
        await chooseRoom(page, roomName);
        await capture(verdict);
      }
      await page.getByText(/outer box/).scrollIntoViewIfNeeded();
      await capture('7-doorways');
      await page.getByText('Change', { exact: true }).click();
      await capture('8-rooms');
    },
  },
  {
    name: 'editor',
    launch: { account: 'pro', seeds: ['seedFurnishedFlat'] },
    async run({ page, capture }) {
      await openTab(page, 'Room Plan');
      await pressControl(page, /^Garden flat,/);
      const editor = await createPlanEditorDriver(page, FLAT_EXTENT);
      await pressControl(page, 'Add a box');
      await capture('1-box');
      await pressControl(page, 'Close');
      await editor.holdDrag([editor.locate(295, 760), editor.locate(590, 480)]);
      await capture('2-blocks-door');
      await editor.release();
      await editor.drag([editor.locate(448, 700), editor.locate(476, 700)]);
      await capture('3-tucked');
      await pressControl(page, 'Share project');
      await capture('4-share');
      await pressControl(page, 'PDF drawing');
      await capture('5-pdf');
    },
  },
];
