import type { Page } from 'playwright-core';

import { pressControl, setScenario } from '../../browser/openApp';
import type { Scene } from '../scene';

async function waitForPreview(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Place in AR' }).waitFor();
  await page.getByRole('progressbar').waitFor({ state: 'hidden' });
}

export const scenes: Scene[] = [
  {
    name: 'catalog',
    launch: { account: 'guest' },
    async run({ page, capture }) {
      const searchField = page.getByRole('searchbox');
      await capture('default');
      await pressControl(page, 'Sofas', 'radio');
      await capture('category');
      await searchField.fill('marble');
      await capture('results-in-other-categories');
      await pressControl(page, 'Search all categories');
      await capture('search');
      await searchField.fill('piano');
      await capture('no-results');
      await pressControl(page, 'Show everything');
      await setScenario(page, { isOnline: false });
      await page.getByRole('button', { name: 'Vesper queen bed' }).scrollIntoViewIfNeeded();
      await capture('offline');
    },
  },
  {
    name: 'sample',
    launch: { account: 'guest' },
    async run({ page, capture }) {
      await pressControl(page, 'Featured: Alder armchair');
      await waitForPreview(page);
      await capture('default');
      await pressControl(page, 'Save to my Models');
      await page.getByRole('button', { name: 'Open in my Models' }).waitFor();
      await capture('saved');
      await page.getByText(/is in your Models/).waitFor({ state: 'hidden' });
      await pressControl(page, 'Back');

      await setScenario(page, { isStorageFull: true });
      await pressControl(page, 'Halden sofa');
      await page.getByRole('button', { name: 'Try again' }).waitFor();
      await capture('preview-error');

      await page.evaluate(() => {
        window.roomwright.services.sampleFiles.getModelPath = () => new Promise(() => undefined);
      });
      await pressControl(page, 'Try again');
      await capture('loading');
    },
  },
];
