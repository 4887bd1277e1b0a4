import type { Page } from 'playwright-core';

import type { Vector3 } from '@/domain/ar/geometry';

import type { EntityMeasurement } from '../../dev/simulated-ar/entityLayer';

/** Turns the simulated camera toward `position`. */
export async function aimAt(page: Page, position: Vector3): Promise<void> {
  await page.waitForFunction(() => window.simulatedAr !== undefined);
  await page.evaluate((target) => {
    window.simulatedAr?.aimAt(target);
  }, position);
}

/** Returns where `position` is on screen. The AR view fills the page. */
export async function projectPosition(page: Page, position: Vector3) {
  const point = await page.evaluate((target) => window.simulatedAr?.projectPoint(target), position);
  if (!point) throw new Error(`position ${JSON.stringify(position)} is not in front of the camera`);
  return point;
}

export async function tapPosition(page: Page, position: Vector3): Promise<void> {
  const { x, y } = await projectPosition(page, position);
  await page.touchscreen.tap(x, y);
}

/** Waits for the item to be ready, taps `position`, and waits for the item's file to load. */
export async function placeItemAt(page: Page, position: Vector3): Promise<void> {
  await page.getByRole('button', { name: 'Place here' }).waitFor();
  await tapPosition(page, position);
  await page.getByText(/^Drag to move/).waitFor();
}

export function measureEntities(page: Page): Promise<EntityMeasurement[]> {
  return page.evaluate(() => window.simulatedAr?.measureEntities() ?? []);
}
