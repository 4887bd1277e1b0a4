import { clamp } from '../clamp';
import { computeFootprintHalfExtent, type Footprint } from '../roomPlan/footprint';
import { findMinimum } from '../roomPlan/geometry/findMinimum';
import {
  computeDot,
  getAngleDeg,
  getDirectionAtAngle,
  getRightNormal,
  offsetPoint,
} from '../roomPlan/geometry/point';
import { slicePolygon, type Polygon } from '../roomPlan/geometry/polygon';
import {
  computeSegmentDistance,
  projectOntoLine,
  type Segment,
} from '../roomPlan/geometry/segment';
import type { Wall } from '../roomPlan/roomPlan';
import { getWallEnds, getWallLine, getWallSegment } from '../roomPlan/walls';
import { CONTACT_TOLERANCE_CM, projectPolygon } from './overlap';

/** The gap from one side of a box (`start`) straight out to the nearest obstacle (`end`). */
export interface Clearance extends Segment {
  side: 'right' | 'front' | 'left' | 'back';
  distanceCm: number;
}

const SIDES = ['right', 'front', 'left', 'back'] as const;

/** Returns a clearance for each side of `box` that faces one of the convex `obstacles`. */
export function measureClearances(box: Footprint, obstacles: readonly Polygon[]): Clearance[] {
  return SIDES.flatMap((side, index) => {
    const outward = getDirectionAtAngle(box.rotationDeg + 90 * index);
    const [halfExtentCm, sideLengthCm] =
      index % 2 === 0 ? [box.widthCm / 2, box.depthCm] : [box.depthCm / 2, box.widthCm];
    const sideCenter = offsetPoint(box, outward, halfExtentCm);
    const outwardAxis = { origin: sideCenter, direction: outward };
    const sideAxis = { origin: sideCenter, direction: getRightNormal(outward) };
    // Narrowed, so that a wall along a neighboring side does not count as facing this one.
    const halfWidthCm = Math.max(sideLengthCm / 2 - CONTACT_TOLERANCE_CM, 0);

    const sideOffsetCm = computeDot(sideCenter, sideAxis.direction);
    const facingPoints = obstacles
      .filter((polygon) => {
        const range = projectPolygon(polygon, sideAxis.direction);
        return range[0] <= sideOffsetCm + halfWidthCm && range[1] >= sideOffsetCm - halfWidthCm;
      })
      .flatMap((polygon) => slicePolygon(polygon, sideAxis, -halfWidthCm, halfWidthCm))
      .map((point) => ({
        distanceCm: projectOntoLine(point, outwardAxis),
        lateralCm: projectOntoLine(point, sideAxis),
      }))
      .filter(({ distanceCm }) => distanceCm > -halfExtentCm);
    const nearest = findMinimum(facingPoints, ({ distanceCm }) => distanceCm);
    if (!nearest) return [];

    // A parallel wall is nearest along a stretch; the line is drawn at the point closest to the center.
    const laterals = facingPoints
      .filter(({ distanceCm }) => distanceCm - nearest.distanceCm < CONTACT_TOLERANCE_CM)
      .map(({ lateralCm }) => lateralCm);
    const start = offsetPoint(
      sideCenter,
      sideAxis.direction,
      clamp(0, Math.min(...laterals), Math.max(...laterals)),
    );
    const distanceCm = Math.max(nearest.distanceCm, 0);
    return [{ side, start, end: offsetPoint(start, outward, distanceCm), distanceCm }];
  });
}

/** Measures square to the nearest wall, as one would with a tape, also when `box` is at an angle. */
export function measureWallDistances(box: Footprint, walls: readonly Wall[]): Clearance[] {
  const solidWalls = walls.filter(({ kind }) => kind === 'solid');
  const nearestWall = findMinimum(solidWalls, (wall) =>
    computeSegmentDistance(box, getWallSegment(wall)),
  );
  if (!nearestWall) return [];

  const { direction } = getWallLine(nearestWall);
  const squaredBox = {
    x: box.x,
    y: box.y,
    rotationDeg: getAngleDeg(direction),
    widthCm: 2 * computeFootprintHalfExtent(box, direction),
    depthCm: 2 * computeFootprintHalfExtent(box, getRightNormal(direction)),
  };
  return measureClearances(squaredBox, solidWalls.map(getWallEnds));
}
