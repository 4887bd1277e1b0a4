import { openTab } from '../../browser/openApp';
import type { Scene } from '../scene';

export const scenes: Scene[] = [
  {
    name: 'notices',
    launch: { account: 'pro', seeds: ['seedLaterVersionPlan', 'seedOversizedPlan'] },
    async run({ page, capture }) {
      await openTab(page, 'Room Plan');
      await page.getByText('“Warehouse” is only on this phone').last().waitFor();
      await capture('room-plans');
    },
  },
];
