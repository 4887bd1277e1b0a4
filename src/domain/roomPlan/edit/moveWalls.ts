import { findById } from '../byId';
import {
  addPoints,
  computeCross,
  computeDot,
  getRightNormal,
  offsetPoint,
  subtractPoints,
  type Point,
} from '../geometry/point';
import { findClosestPoint, intersectLines, type Line } from '../geometry/segment';
import type { PlanLayout, Wall } from '../roomPlan';
import {
  getWallEnds,
  getWallLengthCm,
  getWallLine,
  getWallSegment,
  setWallSegment,
} from '../walls';
import { isOnSegment, isOnSegmentInterior, isSameCorner, reshapeWalls } from './reshapeWalls';

/** Walls within about 15° of each other continue one another. */
const MAX_COLLINEAR_SINE = 0.26;
/** Walls within 30° of a right angle to a resized wall move with its end. */
const MAX_CROSSWISE_COSINE = 0.5;

export function moveCorner(layout: PlanLayout, corner: Point, target: Point): PlanLayout {
  return reshapeWalls(layout, (end) => (isSameCorner(end, corner) ? target : undefined));
}

/**
 * Moves a wall sideways, to its right for a positive `distanceCm`. Its neighbors stretch and keep
 * their angles. Where a neighbor continues it in a straight line, a new wall bridges the step.
 */
export function moveWall(
  layout: PlanLayout,
  { wallId, distanceCm }: { wallId: string; distanceCm: number },
  createId: () => string,
): PlanLayout {
  const wall = findById(layout.walls, wallId);
  if (!wall || distanceCm === 0) return layout;

  const { origin, direction } = getWallLine(wall);
  const normal = getRightNormal(direction);
  const targetLine: Line = { origin: offsetPoint(origin, normal, distanceCm), direction };
  const isCollinear = (other: Wall) =>
    Math.abs(computeCross(direction, getWallLine(other).direction)) < MAX_COLLINEAR_SINE;

  const moves = getWallEnds(wall).map((corner) => {
    const neighbors = findWallsAt(layout.walls, corner).filter((other) => other !== wall);
    const continuation = neighbors.find(isCollinear);
    const guide = neighbors.find((other) => !isCollinear(other));
    const slidCorner =
      guide && intersectLines({ ...getWallLine(guide), origin: corner }, targetLine);
    const target = slidCorner ?? offsetPoint(corner, normal, distanceCm);
    const isBridged = neighbors.some((other) => isOnSegment(target, getWallSegment(other)));
    // At a step or where the wall ends on a longer run of wall, the other walls stay.
    const isAnchored = continuation !== undefined || neighbors.length > 1;
    // Earlier steps within the join tolerance may have left `corner` just off its continuation.
    const bridgeStart = continuation
      ? findClosestPoint(corner, getWallSegment(continuation))
      : corner;
    return { corner, target, bridgeStart, isAnchored, needsBridge: isAnchored && !isBridged };
  });

  const reshaped = reshapeWalls(layout, (end, owner) => {
    const move = moves.find(({ corner }) => isSameCorner(end, corner));
    if (!move || (move.isAnchored && owner !== wall)) return undefined;
    return addPoints(end, subtractPoints(move.target, move.corner));
  });
  const bridges = moves
    .filter((move) => move.needsBridge)
    .map(({ bridgeStart, target }) =>
      setWallSegment({ ...wall, id: createId() }, { start: bridgeStart, end: target }),
    );
  return { ...reshaped, walls: [...reshaped.walls, ...bridges] };
}

/**
 * Sets a wall's length by moving one end together with the crosswise walls attached to it, so a
 * rectangle stays a rectangle. Returns null when that would collapse or reverse another wall.
 */
export function setWallLength(
  layout: PlanLayout,
  wallId: string,
  lengthCm: number,
): PlanLayout | null {
  const wall = findById(layout.walls, wallId);
  if (!wall) return null;

  const { start, end } = getWallSegment(wall);
  const isFree = (corner: Point) => findWallsAt(layout.walls, corner).length === 1;
  const movesStart = isFree(start) && !isFree(end);
  const [fixedCorner, movedCorner] = movesStart ? [end, start] : [start, end];
  const { direction } = getWallLine(wall);
  const shiftCm = (lengthCm - getWallLengthCm(wall)) * (movesStart ? -1 : 1);

  const movedCorners = collectCrosswiseCorners(layout.walls, {
    movedCorner,
    fixedCorner,
    direction,
  });
  const resized = reshapeWalls(layout, (point) =>
    movedCorners.some((corner) => isSameCorner(point, corner))
      ? offsetPoint(point, direction, shiftCm)
      : undefined,
  );
  return areWallsIntact(layout.walls, resized.walls) ? resized : null;
}

function findWallsAt(walls: readonly Wall[], point: Point): Wall[] {
  return walls.filter((wall) => isOnSegment(point, getWallSegment(wall)));
}

function collectCrosswiseCorners(
  walls: readonly Wall[],
  resize: { movedCorner: Point; fixedCorner: Point; direction: Point },
): Point[] {
  const crosswiseWalls = walls.filter(
    (wall) =>
      Math.abs(computeDot(resize.direction, getWallLine(wall).direction)) < MAX_CROSSWISE_COSINE &&
      !getWallEnds(wall).some((end) => isSameCorner(end, resize.fixedCorner)) &&
      !isOnSegmentInterior(resize.fixedCorner, getWallSegment(wall)),
  );
  const corners = [resize.movedCorner];
  for (const corner of corners) {
    for (const end of findWallsAt(crosswiseWalls, corner).flatMap(getWallEnds)) {
      if (!corners.some((known) => isSameCorner(known, end))) corners.push(end);
    }
  }
  return corners;
}

function areWallsIntact(before: readonly Wall[], after: readonly Wall[]): boolean {
  return (
    before.length === after.length &&
    before.every((wall, index) => {
      const resizedWall = after[index] ?? wall;
      return computeDot(getWallLine(wall).direction, getWallLine(resizedWall).direction) > 0;
    })
  );
}
