import { openTab, pressControl } from '../../browser/openApp';
import type { Scene } from '../scene';

/** Without a GPU, drawing the room at `--scale 2` can outlast the default timeout. */
const BUILD_TIMEOUT_MS = 300_000;

/** The screens of docs/images/screens.webp. See ../composeReadmeImage.ts. */
export const scenes: Scene[] = [
  {
    name: 'tour',
    launch: { account: 'pro', seeds: ['seedLinks', 'seedFurnishedFlat'] },
    async run({ page, capture }) {
      await capture('1-explore');
      await pressControl(page, 'Marlo loveseat');
      await page.getByRole('button', { name: 'Place in AR' }).waitFor();
      await page.getByRole('progressbar').waitFor({ state: 'hidden' });
      await capture('2-model');
      await pressControl(page, 'Back');

      await openTab(page, 'Links');
      await pressControl(page, /^Halden/);
      await page.getByRole('button', { name: 'Save QR' }).waitFor();
      await capture('5-link');
      await pressControl(page, 'Back');

      await openTab(page, 'Room Plan');
      await pressControl(page, /^Garden flat,/);
      await page.getByRole('img', { name: 'Floor plan' }).waitFor();
      await capture('3-plan');
      await pressControl(page, 'View in 3D/AR');
      const progress = page.getByRole('progressbar', { name: 'Building your room' });
      await progress.waitFor();
      await progress.waitFor({ state: 'detached', timeout: BUILD_TIMEOUT_MS });
      await capture('4-room');
    },
  },
];
