import {
  computeDot,
  getDirectionAtAngle,
  getRightNormal,
  offsetPoint,
  subtractPoints,
  type Point,
} from './geometry/point';
import type { PlanBox } from './roomPlan';

export type Footprint = Pick<PlanBox, 'x' | 'y' | 'rotationDeg' | 'widthCm' | 'depthCm'>;

/** Converts a point in the box's own frame (origin at its center, front at +y) to the plan. */
export function transformFromBox(box: Footprint, localPoint: Point): Point {
  const widthAxis = getDirectionAtAngle(box.rotationDeg);
  const alongWidth = offsetPoint(box, widthAxis, localPoint.x);
  return offsetPoint(alongWidth, getRightNormal(widthAxis), localPoint.y);
}

/** Returns the back-left, back-right, front-right and front-left corners. */
export function getFootprintCorners(box: Footprint): [Point, Point, Point, Point] {
  const x = box.widthCm / 2;
  const y = box.depthCm / 2;
  return [
    transformFromBox(box, { x: -x, y: -y }),
    transformFromBox(box, { x, y: -y }),
    transformFromBox(box, { x, y }),
    transformFromBox(box, { x: -x, y }),
  ];
}

/** Returns the distance from `point` to the footprint, which is 0 inside it. */
export function computeFootprintDistance(box: Footprint, point: Point): number {
  const widthAxis = getDirectionAtAngle(box.rotationDeg);
  const offset = subtractPoints(point, box);
  return Math.hypot(
    Math.max(0, Math.abs(computeDot(offset, widthAxis)) - box.widthCm / 2),
    Math.max(0, Math.abs(computeDot(offset, getRightNormal(widthAxis))) - box.depthCm / 2),
  );
}

/** Returns how far the footprint reaches from its center along the unit vector `direction`. */
export function computeFootprintHalfExtent(box: Footprint, direction: Point): number {
  const widthAxis = getDirectionAtAngle(box.rotationDeg);
  return (
    (Math.abs(computeDot(direction, widthAxis)) * box.widthCm +
      Math.abs(computeDot(direction, getRightNormal(widthAxis))) * box.depthCm) /
    2
  );
}
