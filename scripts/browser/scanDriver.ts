import type { Page } from 'playwright-core';

import type { Vector3 } from '@/domain/ar/geometry';

import { aimAt } from './arDriver';
import { pressControl } from './openApp';

/** Aims the reticle at `corner`, adds it, and waits until it is counted. */
export async function addCorner(page: Page, corner: Vector3): Promise<void> {
  const summary = await page.getByText(/in total$/).innerText();
  await aimAt(page, corner);
  await pressControl(page, 'Add corner');
  await page.getByText(summary, { exact: true }).waitFor({ state: 'hidden' });
}

/** Picks a file with `text` on the Room Scan screen. */
export async function importScanFile(page: Page, name: string, text: string): Promise<void> {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressControl(page, 'Import a RoomPlan file'),
  ]);
  await fileChooser.setFiles({ name, mimeType: 'application/json', buffer: Buffer.from(text) });
}
