import { CM_PER_FOOT, CM_PER_INCH, type LengthUnit } from '../../length';
import { findMinimum } from '../geometry/findMinimum';
import {
  computeDistance,
  getRightNormal,
  offsetPoint,
  roundToStep,
  type Point,
} from '../geometry/point';
import {
  computeLineOffset,
  computeSegmentDistance,
  intersectLines,
  projectOntoLine,
  type Line,
  type Segment,
} from '../geometry/segment';
import type { Wall } from '../roomPlan';
import { getWallEnds, getWallLine, getWallSegment } from '../walls';
import { isOnSegment } from './reshapeWalls';

// Tolerances are in screen points, so snapping feels the same at every zoom.
const CORNER_TOLERANCE_PT = 22;
const LINE_TOLERANCE_PT = 16;
const ALIGNMENT_TOLERANCE_PT = 10;
const COARSE_STEP_TOLERANCE_PT = 8;
const MIN_FINE_STEP_PT = 3.5;
const MIN_COARSE_STEP_PT = 20;

const GRID_STEPS_CM: Record<LengthUnit, readonly number[]> = {
  cm: [1, 5, 10, 50, 100, 500, 1000, 5000],
  in: [CM_PER_INCH, 3 * CM_PER_INCH, ...[0.5, 1, 2, 10, 50, 100].map((feet) => feet * CM_PER_FOOT)],
};

export interface SnapScale {
  pointsPerCm: number;
  unit: LengthUnit;
}

export interface SnapContext extends SnapScale {
  walls: readonly Wall[];
  /** The other end of the wall being drawn. Angles and round lengths are measured from it. */
  anchor?: Point;
  /** Corners to line up with. Defaults to the ends of `walls`. */
  corners?: readonly Point[];
}

export interface PointSnap {
  point: Point;
  kind: 'corner' | 'wall' | 'rightAngle' | 'alignment' | 'grid';
  /** Lines from `point` to the corners that it lines up with. */
  guides: Segment[];
}

/** Returns the smallest grid step that spans at least `minStepPt` on screen. */
export function getGridStepCm(scale: SnapScale, minStepPt = MIN_COARSE_STEP_PT): number {
  const steps = GRID_STEPS_CM[scale.unit];
  return steps.find((stepCm) => stepCm * scale.pointsPerCm >= minStepPt) ?? Math.max(...steps);
}

/** Rounds to the fine grid, with a wider detent at each line of the visible grid. */
export function snapToGrid(valueCm: number, scale: SnapScale): number {
  const coarseCm = roundToStep(valueCm, getGridStepCm(scale));
  if (Math.abs(coarseCm - valueCm) * scale.pointsPerCm <= COARSE_STEP_TOLERANCE_PT) return coarseCm;
  return snapToFineGrid(valueCm, scale);
}

export function snapToFineGrid(valueCm: number, scale: SnapScale): number {
  return roundToStep(valueCm, getGridStepCm(scale, MIN_FINE_STEP_PT));
}

/** Snaps to a corner, else along a right angle from the anchor, else to a wall, else to the grid. */
export function snapPoint(point: Point, context: SnapContext): PointSnap {
  const { walls, pointsPerCm } = context;
  const corners = context.corners ?? walls.flatMap(getWallEnds);
  const corner = findMinimum(
    corners,
    (candidate) => computeDistance(point, candidate),
    CORNER_TOLERANCE_PT / pointsPerCm,
  );
  if (corner) return { point: corner, kind: 'corner', guides: [] };

  const wall = findMinimum(
    walls,
    (candidate) => computeSegmentDistance(point, getWallSegment(candidate)),
    LINE_TOLERANCE_PT / pointsPerCm,
  );
  const rightAngleLine = findRightAngleLine(point, context);
  const junction = wall && rightAngleLine && intersectLines(rightAngleLine, getWallLine(wall));
  if (junction && isOnSegment(junction, getWallSegment(wall))) {
    return { point: junction, kind: 'wall', guides: [] };
  }
  if (rightAngleLine) {
    return { ...snapAlongLine(point, rightAngleLine, corners, context), kind: 'rightAngle' };
  }
  if (wall) return { ...snapAlongLine(point, getWallLine(wall), corners, context), kind: 'wall' };
  return snapToAxes(point, corners, context);
}

/** Right angles are to the screen, and to any wall that the anchor touches. */
function findRightAngleLine(point: Point, { anchor, walls, pointsPerCm }: SnapContext) {
  if (!anchor) return undefined;
  const wallDirections = walls
    .filter((wall) => isOnSegment(anchor, getWallSegment(wall)))
    .map((wall) => getWallLine(wall).direction);
  const lines = [...wallDirections, { x: 1, y: 0 }]
    .flatMap((direction) => [direction, getRightNormal(direction)])
    .map((direction): Line => ({ origin: anchor, direction }));
  const getDistanceCm = (line: Line) => Math.abs(computeLineOffset(point, line));
  // A slip of the thumb grows with the length drawn, so the tolerance does too: about 5°.
  const toleranceCm = Math.max(
    LINE_TOLERANCE_PT / pointsPerCm,
    computeDistance(anchor, point) * 0.09,
  );
  return findMinimum(lines, getDistanceCm, toleranceCm);
}

/** Returns the corner that lines up with `point` along `line`, and the snapped distance. */
export function snapDistance(
  point: Point,
  line: Line,
  corners: readonly Point[],
  scale: SnapScale,
): { distanceCm: number; corner: Point | undefined } {
  const distanceCm = projectOntoLine(point, line);
  const corner = findMinimum(
    corners,
    (candidate) => Math.abs(projectOntoLine(candidate, line) - distanceCm),
    ALIGNMENT_TOLERANCE_PT / scale.pointsPerCm,
  );
  return {
    corner,
    distanceCm: corner ? projectOntoLine(corner, line) : snapToGrid(distanceCm, scale),
  };
}

function snapAlongLine(point: Point, line: Line, corners: readonly Point[], scale: SnapScale) {
  const { distanceCm, corner } = snapDistance(point, line, corners, scale);
  const snapped = offsetPoint(line.origin, line.direction, distanceCm);
  return { point: snapped, guides: corner ? [{ start: snapped, end: corner }] : [] };
}

function snapToAxes(point: Point, corners: readonly Point[], scale: SnapScale): PointSnap {
  const origin = { x: 0, y: 0 };
  const x = snapDistance(point, { origin, direction: { x: 1, y: 0 } }, corners, scale);
  const y = snapDistance(point, { origin, direction: { x: 0, y: 1 } }, corners, scale);
  const snapped = { x: x.distanceCm, y: y.distanceCm };
  const guides = [x.corner, y.corner].flatMap((end) => (end ? { start: snapped, end } : []));
  return { point: snapped, kind: guides.length > 0 ? 'alignment' : 'grid', guides };
}
