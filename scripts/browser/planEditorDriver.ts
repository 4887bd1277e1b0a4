import type { Locator, Page } from 'playwright-core';

import { interpolatePoints, type Point } from '@/domain/roomPlan/geometry/point';
import type { PlanLayout } from '@/domain/roomPlan/roomPlan';

import { createPlanLocator } from '../../dev/testing/planScreenPoints';

const DRAG_STEP_COUNT = 8;

type Stroke = readonly [from: Point, to: Point];

export async function getBox(locator: Locator) {
  await locator.waitFor();
  const box = await locator.boundingBox();
  if (!box) throw new Error(`${locator.toString()} has no bounding box`);
  return { ...box, center: { x: box.x + box.width / 2, y: box.y + box.height / 2 } };
}

/** Sends real touch events to an editor that has just opened. `layout` has the plan's extent. */
export async function createPlanEditorDriver(page: Page, layout: PlanLayout) {
  const locate = createPlanLocator(
    await getBox(page.getByRole('img', { name: 'Floor plan' })),
    layout,
  );
  const session = await page.context().newCDPSession(page);

  function sendTouches(type: 'touchStart' | 'touchMove' | 'touchEnd', points: readonly Point[]) {
    const touchPoints = points.map(({ x, y }, id) => ({ x, y, id }));
    return session.send('Input.dispatchTouchEvent', { type, touchPoints });
  }

  /** Moves one finger along each stroke, and leaves the fingers down. */
  async function holdDrag(...strokes: readonly Stroke[]) {
    for (let step = 0; step <= DRAG_STEP_COUNT; step++) {
      const points = strokes.map(([from, to]) =>
        interpolatePoints(from, to, step / DRAG_STEP_COUNT),
      );
      await sendTouches(step === 0 ? 'touchStart' : 'touchMove', points);
    }
  }

  async function release() {
    await sendTouches('touchEnd', []);
  }

  return {
    locate,
    holdDrag,
    release,
    drag: async (...strokes: readonly Stroke[]) => {
      await holdDrag(...strokes);
      await release();
    },
    tap: (point: Point) => page.mouse.click(point.x, point.y),
  };
}
