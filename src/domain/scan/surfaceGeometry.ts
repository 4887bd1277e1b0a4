import { addVectors, scaleVector, type Vector3 } from '../ar/geometry';
import { clamp } from '../clamp';
import { computeBounds, getBoundsCenter } from '../roomPlan/geometry/bounds';
import {
  addPoints,
  getDirectionAtAngle,
  offsetPoint,
  subtractPoints,
  type Point,
} from '../roomPlan/geometry/point';
import type { Segment } from '../roomPlan/geometry/segment';
import type { CapturedCurve, CapturedPose, CapturedSurface } from './capturedRoom';
import type { PlanProjection } from './planProjection';

/** A chord of this angle is 0.13% shorter than its arc. */
const ARC_STEP_DEG = 10;
const MIN_ARC_SEGMENT_M = 0.15;
const ORIGIN: Point = { x: 0, y: 0 };

function toWorldPosition(pose: CapturedPose, x: number, y: number, z: number): Vector3 {
  return [
    scaleVector(pose.xAxis, x),
    scaleVector(pose.yAxis, y),
    scaleVector(pose.zAxis, z),
  ].reduce(addVectors, pose.center);
}

/** Returns the width of a wall, door or window as a straight segment on the plan. */
export function getSurfaceSegment(
  { transform, dimensions: [widthM] }: Pick<CapturedSurface, 'transform' | 'dimensions'>,
  project: PlanProjection,
): Segment {
  return {
    start: project(toWorldPosition(transform, -widthM / 2, 0, 0)),
    end: project(toWorldPosition(transform, widthM / 2, 0, 0)),
  };
}

/** Returns the two ends of a straight wall, or the points along a curved one. */
export function getWallPolyline(wall: CapturedSurface, project: PlanProjection): Point[] {
  if (!wall.curve) {
    const { start, end } = getSurfaceSegment(wall, project);
    return [start, end];
  }
  return getLocalArc(wall.curve).map(({ x, y }) =>
    project(toWorldPosition(wall.transform, x, 0, y)),
  );
}

export function getFloorOutline(floor: CapturedSurface, project: PlanProjection): Point[] {
  return floor.polygonCorners.map((corner) => project(toWorldPosition(floor.transform, ...corner)));
}

export function getBottomY({
  transform,
  dimensions: [, heightM],
}: Pick<CapturedSurface, 'transform' | 'dimensions'>): number {
  return transform.center.y - heightM / 2;
}

/** Returns points in the wall's local X and Z, in meters. */
function getLocalArc({ radius, startAngle, endAngle, center }: CapturedCurve): Point[] {
  const sweepDeg = endAngle - startAngle;
  const arcLengthM = (radius * Math.abs(sweepDeg) * Math.PI) / 180;
  const segmentCount = clamp(
    Math.ceil(Math.abs(sweepDeg) / ARC_STEP_DEG),
    1,
    Math.max(1, Math.floor(arcLengthM / MIN_ARC_SEGMENT_M)),
  );
  const arc = Array.from({ length: segmentCount + 1 }, (_, index) =>
    offsetPoint(
      ORIGIN,
      getDirectionAtAngle(startAngle + (sweepDeg * index) / segmentCount),
      radius,
    ),
  );
  const arcMiddle = getBoundsCenter(computeBounds(arc));
  if (!center) return arc.map((point) => subtractPoints(point, arcMiddle));

  // Apple does not document which way the angles turn. A wall lies around its own origin, so the
  // arc bulges from the circle's center toward that origin.
  const [x, y] = center;
  const zSign = arcMiddle.y * y > 0 ? -1 : 1;
  return arc.map((point) => addPoints({ x, y }, { x: point.x, y: zSign * point.y }));
}
