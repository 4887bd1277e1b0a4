import type { Footprint } from '../roomPlan/footprint';
import {
  getAngleDeg,
  getDirection,
  getDirectionAtAngle,
  getRightNormal,
  normalizeAngleDeg,
  computeDistance,
  offsetPoint,
} from '../roomPlan/geometry/point';
import { getPolygonEdges, slicePolygon, type Polygon } from '../roomPlan/geometry/polygon';
import { isPointInRoom, type Room } from '../roomPlan/rooms';
import { projectPolygon } from './overlap';

const ORIGIN = { x: 0, y: 0 };
/** Strips are also tried at this spacing, for the spaces between slanted obstacles. */
const STRIP_STEP_CM = 10;
const MAX_STEP_COUNT = 100;
/** A strip that only touches an obstacle is free. */
const STRIP_INSET_CM = 0.1;
const MAX_DIRECTION_COUNT = 3;
const SAME_DIRECTION_DEG = 0.5;

/** Returns the rotations, below 180°, that are square to the longest walls of `room`. */
export function listSquareRotations(room: Room): number[] {
  const edges = getPolygonEdges(room.shell).sort(
    (a, b) => computeDistance(b.start, b.end) - computeDistance(a.start, a.end),
  );
  const angles: number[] = [];
  for (const { start, end } of edges) {
    const angleDeg = normalizeAngleDeg(getAngleDeg(getDirection(start, end))) % 90;
    const isListed = angles.some((listedDeg) => {
      const differenceDeg = Math.abs(listedDeg - angleDeg);
      return Math.min(differenceDeg, 90 - differenceDeg) < SAME_DIRECTION_DEG;
    });
    if (!isListed) angles.push(angleDeg);
  }
  return angles.slice(0, MAX_DIRECTION_COUNT).flatMap((angleDeg) => [angleDeg, angleDeg + 90]);
}

/**
 * Returns the widest free rectangles of `depthCm` at `rotationDeg` in `room`, by sliding a strip of
 * that depth across it. `obstacles` are convex and include the room's boundary.
 */
export function findFreeSpans(
  room: Room,
  obstacles: readonly Polygon[],
  {
    rotationDeg,
    depthCm,
    minWidthCm,
  }: { rotationDeg: number; depthCm: number; minWidthCm: number },
): Footprint[] {
  const widthAxis = getDirectionAtAngle(rotationDeg);
  const depthAxis = getRightNormal(widthAxis);
  const depthLine = { origin: ORIGIN, direction: depthAxis };
  const insetCm = Math.min(STRIP_INSET_CM, depthCm / 2);
  const extents = obstacles.map((polygon) => ({
    polygon,
    depthRange: projectPolygon(polygon, depthAxis),
    widthRange: projectPolygon(polygon, widthAxis),
  }));

  return listStripStarts(projectPolygon(room.shell, depthAxis), extents, depthCm).flatMap(
    (startCm) => {
      const [minCm, maxCm] = [startCm + insetCm, startCm + depthCm - insetCm];
      const blockedRanges = extents
        .filter(({ depthRange }) => depthRange[0] < maxCm && depthRange[1] > minCm)
        .map(({ polygon, depthRange, widthRange }) => {
          const isInsideStrip = depthRange[0] >= minCm && depthRange[1] <= maxCm;
          if (isInsideStrip) return widthRange;
          return projectPolygon(slicePolygon(polygon, depthLine, minCm, maxCm), widthAxis);
        })
        .filter((range) => range[0] <= range[1]);
      const stripCenter = offsetPoint(ORIGIN, depthAxis, startCm + depthCm / 2);

      // No boundary crosses a gap, so a gap is in the room when its center is.
      return findGaps(blockedRanges)
        .filter(([from, to]) => to - from >= minWidthCm)
        .map(([from, to]) => ({
          ...offsetPoint(stripCenter, widthAxis, (from + to) / 2),
          rotationDeg,
          widthCm: to - from,
          depthCm,
        }))
        .filter((span) => isPointInRoom(span, room));
    },
  );
}

type Range = [min: number, max: number];

/** A strip's free width changes abruptly only where one of its edges meets an obstacle's extreme. */
function listStripStarts(
  [minCm, maxCm]: Range,
  extents: readonly { depthRange: Range }[],
  depthCm: number,
): number[] {
  const lastStartCm = maxCm - depthCm;
  const stepCount = Math.min(Math.ceil((lastStartCm - minCm) / STRIP_STEP_CM), MAX_STEP_COUNT);
  const starts = [
    ...extents.flatMap(({ depthRange: [nearCm, farCm] }) => [farCm, nearCm - depthCm]),
    ...Array.from(
      { length: stepCount },
      (_, index) => minCm + ((lastStartCm - minCm) * index) / stepCount,
    ),
    (minCm + lastStartCm) / 2,
  ];
  const roundedStarts = new Set(starts.map((startCm) => Math.round(startCm * 100) / 100));
  return [...roundedStarts].filter(
    (startCm) => startCm > minCm - STRIP_INSET_CM && startCm < lastStartCm + STRIP_INSET_CM,
  );
}

function findGaps(blockedRanges: Range[]): Range[] {
  const gaps: Range[] = [];
  let blockedUntil: number | undefined;
  for (const [from, to] of blockedRanges.sort((a, b) => a[0] - b[0])) {
    if (blockedUntil !== undefined && from > blockedUntil) gaps.push([blockedUntil, from]);
    blockedUntil = Math.max(blockedUntil ?? to, to);
  }
  return gaps;
}
