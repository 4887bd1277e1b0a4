import type { Vector3 } from '../ar/geometry';
import type { TrackingState } from '../ar/session';
import { classifySurface, type SurfaceHit } from '../ar/surface';
import { MIN_WALL_LENGTH_CM } from '../roomPlan/edit/limits';
import { computeDistance } from '../roomPlan/geometry/point';
import { computeSignedArea, getPolygonEdges } from '../roomPlan/geometry/polygon';
import { intersectSegments, type Segment } from '../roomPlan/geometry/segment';
import { DEFAULT_WALL_HEIGHT_CM, type PlanLayout } from '../roomPlan/roomPlan';
import { createOutlineLayout } from '../roomPlan/templates';
import { arrangeLayouts } from './arrangeLayouts';
import { createSquareProjection, projectFromAbove } from './planProjection';

type MeasureRejection = 'find_floor' | 'too_close' | 'crossing' | 'no_area';

interface Measurement {
  corners: readonly Vector3[];
  isClosed: boolean;
  /** Why the last action changed nothing. */
  rejection: MeasureRejection | null;
}

export type MeasureEvent =
  | { type: 'addCorner'; hit: SurfaceHit | null }
  | { type: 'undo' }
  | { type: 'close' }
  | { type: 'clearRejection' };

type MeasureHint =
  | MeasureRejection
  | 'starting'
  | 'tracking_lost'
  | 'first_corner'
  | 'next_corner'
  | 'next_or_close';

export const INITIAL_MEASUREMENT: Measurement = { corners: [], isClosed: false, rejection: null };
export const MIN_CORNER_COUNT = 3;

/** A corner this near the first one is the first one again. */
const CLOSING_DISTANCE_CM = 20;
const MIN_AREA_CM2 = 1000;

export function reduceMeasurement(measurement: Measurement, event: MeasureEvent): Measurement {
  if (measurement.isClosed) return measurement;
  switch (event.type) {
    case 'addCorner':
      return addCorner(measurement, event.hit);
    case 'undo':
      return { ...measurement, corners: measurement.corners.slice(0, -1), rejection: null };
    case 'close':
      return closeOutline(measurement);
    case 'clearRejection':
      return { ...measurement, rejection: null };
  }
}

/** Chooses the one instruction to show, most urgent first. */
export function getMeasureHint(
  { corners, rejection }: Measurement,
  tracking: TrackingState,
  isOnTarget: boolean,
): { hint: MeasureHint; isWarning: boolean } {
  if (tracking === 'lost') return { hint: 'tracking_lost', isWarning: true };
  if (tracking === 'initializing') return { hint: 'starting', isWarning: false };
  if (rejection !== null) return { hint: rejection, isWarning: true };
  if (!isOnTarget) return { hint: 'find_floor', isWarning: false };
  if (corners.length === 0) return { hint: 'first_corner', isWarning: false };
  const canClose = corners.length >= MIN_CORNER_COUNT;
  return { hint: canClose ? 'next_or_close' : 'next_corner', isWarning: false };
}

/**
 * Returns the point of the floor that `hit` stands for, or null when it is on neither floor nor
 * wall. A ray at a corner often meets the wall first, and furniture can hide the floor there.
 */
export function findFloorPoint(hit: SurfaceHit | null): Vector3 | null {
  if (!hit) return null;
  const surface = classifySurface(hit);
  if (surface === 'floor') return hit.position;
  return surface === 'wall' ? { ...hit.position, y: hit.lowestPlaneY ?? hit.position.y } : null;
}

export function computeFloorDistanceCm(from: Vector3, to: Vector3): number {
  return computeDistance(projectFromAbove(from), projectFromAbove(to));
}

export function computePathLengthCm(corners: readonly Vector3[]): number {
  return listOpenEdges(corners).reduce(
    (sum, { start, end }) => sum + computeDistance(start, end),
    0,
  );
}

/** Returns a plan, square to the screen, whose walls run through `corners`. */
export function createMeasuredLayout(
  corners: readonly Vector3[],
  createId: () => string,
): PlanLayout {
  const project = createSquareProjection(getPolygonEdges(corners.map(projectFromAbove)));
  const outline = corners.map(project);
  return arrangeLayouts([createOutlineLayout(outline, DEFAULT_WALL_HEIGHT_CM, createId)]);
}

function addCorner(measurement: Measurement, hit: SurfaceHit | null): Measurement {
  const corner = findFloorPoint(hit);
  if (!corner) return { ...measurement, rejection: 'find_floor' };

  const { corners } = measurement;
  const [first] = corners;
  const last = corners.at(-1);
  if (last && computeFloorDistanceCm(last, corner) < MIN_WALL_LENGTH_CM) {
    return { ...measurement, rejection: 'too_close' };
  }
  const isAtStart = first && computeFloorDistanceCm(first, corner) < CLOSING_DISTANCE_CM;
  if (isAtStart && corners.length >= MIN_CORNER_COUNT) return closeOutline(measurement);

  const nextCorners = [...corners, corner];
  if (doesLastEdgeCross(listOpenEdges(nextCorners))) {
    return { ...measurement, rejection: 'crossing' };
  }
  return { ...measurement, corners: nextCorners, rejection: null };
}

function closeOutline(measurement: Measurement): Measurement {
  const outline = measurement.corners.map(projectFromAbove);
  if (doesLastEdgeCross(getPolygonEdges(outline))) return { ...measurement, rejection: 'crossing' };
  if (Math.abs(computeSignedArea(outline)) < MIN_AREA_CM2) {
    return { ...measurement, rejection: 'no_area' };
  }
  return { ...measurement, isClosed: true, rejection: null };
}

function listOpenEdges(corners: readonly Vector3[]): Segment[] {
  return getPolygonEdges(corners.map(projectFromAbove)).slice(0, -1);
}

function doesLastEdgeCross(edges: readonly Segment[]): boolean {
  const lastEdge = edges.at(-1);
  if (!lastEdge) return false;
  // Rounding error can make an edge appear to cross a neighbor at their shared corner.
  const otherEdges = edges.slice(0, -2).filter((edge) => edge.start !== lastEdge.end);
  return otherEdges.some((edge) => intersectSegments(edge, lastEdge) !== null);
}
