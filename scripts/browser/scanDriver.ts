import type { Page } from 'playwright-core';

import type { Vector3 } from '@/domain/ar/geometry';

import { aimAt } from './arDriver';
import { chooseFile, pressControl } from './openApp';

/** A ray at the exact seam of three planes can miss them all, so the aim falls 5 mm short at most. */
const AIM_FRACTION = 0.999;

/** Aims the reticle at `corner`, adds it, and waits until it is counted. */
export async function addCorner(page: Page, corner: Vector3): Promise<void> {
  const summary = await page.getByText(/in total$/).innerText();
  await aimAt(page, { ...corner, x: corner.x * AIM_FRACTION, z: corner.z * AIM_FRACTION });
  await pressControl(page, 'Add corner');
  await page.getByText(summary, { exact: true }).waitFor({ state: 'hidden' });
}

/** Picks a file with `text` on the Room Scan screen. */
export function importScanFile(page: Page, name: string, text: string): Promise<void> {
  return chooseFile(page, 'Import a RoomPlan file', name, Buffer.from(text));
}
