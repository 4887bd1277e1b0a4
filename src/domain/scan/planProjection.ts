import type { Vector3 } from '../ar/geometry';
import { CM_PER_METER } from '../length';
import { findMinimum } from '../roomPlan/geometry/findMinimum';
import {
  computeDistance,
  getAngleDeg,
  getDirectionAtAngle,
  roundToStep,
  subtractPoints,
  type Point,
} from '../roomPlan/geometry/point';
import type { Segment } from '../roomPlan/geometry/segment';

/** Maps a position in meters, with Y up, to plan coordinates. */
export type PlanProjection = (position: Vector3) => Point;

const SQUARE_TOLERANCE_DEG = 1.5;
const PRECISION_CM = 0.01;

/** The view from above, in the session's own orientation. */
export function projectFromAbove({ x, z }: Vector3): Point {
  return { x: x * CM_PER_METER, y: z * CM_PER_METER };
}

/** Returns the view from above that makes the most wall length horizontal or vertical. */
export function createSquareProjection(wallSegments: readonly Segment[]): PlanProjection {
  const { x: cosine, y: sine } = getDirectionAtAngle(findDominantAngleDeg(wallSegments));
  return (position) => {
    const { x, y } = projectFromAbove(position);
    return { x: x * cosine + y * sine, y: y * cosine - x * sine };
  };
}

export function roundCm(valueCm: number): number {
  return Number(roundToStep(valueCm, PRECISION_CM).toFixed(2));
}

// A mean of the angles would let one diagonal wall tilt all the others.
function findDominantAngleDeg(segments: readonly Segment[]): number {
  const candidates = segments
    .map(({ start, end }) => ({
      angleDeg: wrapToQuarterTurn(getAngleDeg(subtractPoints(end, start))),
      lengthCm: computeDistance(start, end),
    }))
    .sort((a, b) => b.lengthCm - a.lengthCm);
  const computeSkewedLengthCm = ({ angleDeg }: { angleDeg: number }) =>
    candidates
      .filter(
        (other) => Math.abs(wrapToQuarterTurn(other.angleDeg - angleDeg)) > SQUARE_TOLERANCE_DEG,
      )
      .reduce((sum, { lengthCm }) => sum + lengthCm, 0);
  return findMinimum(candidates, computeSkewedLengthCm)?.angleDeg ?? 0;
}

/** Returns the angle to the nearest axis, from -45 to 45. */
function wrapToQuarterTurn(angleDeg: number): number {
  return angleDeg - 90 * Math.round(angleDeg / 90);
}
