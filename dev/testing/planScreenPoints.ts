import type { Point } from '@/domain/roomPlan/geometry/point';
import type { PlanLayout } from '@/domain/roomPlan/roomPlan';
import { toScreenPoint, type ScreenSize } from '@/domain/roomPlan/viewport';
import { createViewportStore } from '@/stores/planEditor/viewportStore';

type LocatePlanPoint = (xCm: number, yCm: number) => Point;

/** Returns where plan points are in the window while `layout` is fitted to the canvas `frame`. */
export function createPlanLocator(frame: Point & ScreenSize, layout: PlanLayout): LocatePlanPoint {
  const viewports = createViewportStore();
  viewports.setState({ frame });
  viewports.getState().fitLayout(layout);
  return (xCm, yCm) => {
    const { x, y } = toScreenPoint(viewports.getState().viewport, { x: xCm, y: yCm });
    return { x: frame.x + x, y: frame.y + y };
  };
}
