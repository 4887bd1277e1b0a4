import { findById } from '../byId';
import { computeBounds, doBoundsOverlap, expandBounds } from '../geometry/bounds';
import {
  addPoints,
  computeDistance,
  computeDot,
  subtractPoints,
  type Point,
} from '../geometry/point';
import {
  computeSegmentDistance,
  findClosestPoint,
  getSegmentLine,
  intersectLines,
  type Segment,
} from '../geometry/segment';
import type { Opening, PlanLayout, Wall } from '../roomPlan';
import {
  getWallEnds,
  getWallLengthCm,
  getWallLine,
  getWallSegment,
  JOIN_TOLERANCE_CM,
  setWallSegment,
} from '../walls';
import { packOpenings } from './openingEdits';

interface WallChange {
  before: Segment;
  after: Segment;
}

export function isSameCorner(a: Point, b: Point): boolean {
  return computeDistance(a, b) <= JOIN_TOLERANCE_CM;
}

export function isOnSegment(point: Point, segment: Segment): boolean {
  return computeSegmentDistance(point, segment) <= JOIN_TOLERANCE_CM;
}

/** True at a T-junction: `point` touches `segment` away from both of its ends. */
export function isOnSegmentInterior(point: Point, segment: Segment): boolean {
  return (
    isOnSegment(point, segment) &&
    !isSameCorner(point, segment.start) &&
    !isSameCorner(point, segment.end)
  );
}

/**
 * Moves the wall ends for which `moveEnd` returns a point. Walls that butt against a moved wall
 * follow it, walls that shrink to nothing are removed, and openings stay inside their walls.
 * Untouched walls and openings keep their identity.
 */
export function reshapeWalls(
  layout: PlanLayout,
  moveEnd: (end: Point, wall: Wall) => Point | undefined,
): PlanLayout {
  const movedWalls = layout.walls.map((wall) => mapWallEnds(wall, (end) => moveEnd(end, wall)));
  const changes = layout.walls.flatMap((wall, index) => {
    const movedWall = movedWalls[index] ?? wall;
    if (movedWall === wall) return [];
    return { before: getWallSegment(wall), after: getWallSegment(movedWall) };
  });
  const changedBounds = expandBounds(
    computeBounds(changes.flatMap(({ before }) => [before.start, before.end])),
    JOIN_TOLERANCE_CM,
  );

  const wallChanges = new Map<string, { before: Wall; after: Wall | null }>();
  const walls = layout.walls.flatMap((before, index) => {
    if (!doBoundsOverlap(computeBounds(getWallEnds(before)), changedBounds)) return before;
    const after = mapWallEnds(movedWalls[index] ?? before, (end) =>
      getWallEnds(before).some(({ x, y }) => x === end.x && y === end.y)
        ? followHost(end, before, changes)
        : undefined,
    );
    if (after === before) return before;
    const isCollapsed = getWallLengthCm(after) <= JOIN_TOLERANCE_CM;
    wallChanges.set(before.id, { before, after: isCollapsed ? null : after });
    return isCollapsed ? [] : after;
  });

  const carriedOpenings = [...wallChanges.values()].flatMap(({ before, after }) => {
    const wallOpenings = layout.openings.filter((opening) => opening.wallId === before.id);
    return after ? repositionOpenings(wallOpenings, before, after) : [];
  });
  const openings = layout.openings.flatMap((opening) =>
    wallChanges.has(opening.wallId) ? (findById(carriedOpenings, opening.id) ?? []) : opening,
  );
  return { ...layout, walls, openings };
}

function mapWallEnds(wall: Wall, mapEnd: (end: Point) => Point | undefined): Wall {
  const { start, end } = getWallSegment(wall);
  const newStart = mapEnd(start);
  const newEnd = mapEnd(end);
  if (!newStart && !newEnd) return wall;
  return setWallSegment(wall, { start: newStart ?? start, end: newEnd ?? end });
}

/** Extends or shortens `stem` along its own line so that `end` stays on the wall it butts against. */
function followHost(end: Point, stem: Wall, changes: readonly WallChange[]): Point | undefined {
  const host = changes.find(({ before }) => isOnSegmentInterior(end, before));
  if (!host) return undefined;

  const stemLine = getWallLine(stem);
  const oldJunction = intersectLines(stemLine, getSegmentLine(host.before));
  const newJunction = intersectLines(stemLine, getSegmentLine(host.after));
  if (!oldJunction || !newJunction) return undefined;
  if (!isOnSegment(newJunction, host.after)) return findClosestPoint(end, host.after);
  // Shifting by the junction's own movement keeps the small gap that a scan measured.
  const shift = subtractPoints(newJunction, oldJunction);
  return Math.hypot(shift.x, shift.y) < 0.001 ? undefined : addPoints(end, shift);
}

/** Keeps each opening's distance from whichever end of the wall moved less. */
function repositionOpenings(openings: readonly Opening[], before: Wall, after: Wall): Opening[] {
  const { direction } = getWallLine(before);
  const [oldStart, oldEnd] = getWallEnds(before);
  const [newStart, newEnd] = getWallEnds(after);
  const startShiftCm = Math.abs(computeDot(subtractPoints(newStart, oldStart), direction));
  const endShiftCm = Math.abs(computeDot(subtractPoints(newEnd, oldEnd), direction));
  const growthCm = getWallLengthCm(after) - getWallLengthCm(before);
  const shiftCm = startShiftCm > endShiftCm ? growthCm : 0;
  return packOpenings(
    openings.map((opening) => ({ ...opening, offsetCm: opening.offsetCm + shiftCm })),
    after,
  );
}
