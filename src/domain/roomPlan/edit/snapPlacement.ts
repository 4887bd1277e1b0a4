import { computeFootprintHalfExtent, type Footprint } from '../footprint';
import { findMinimum } from '../geometry/findMinimum';
import {
  computeDot,
  getAngleDeg,
  getRightNormal,
  normalizeAngleDeg,
  offsetPoint,
  roundToStep,
  type Point,
} from '../geometry/point';
import { computeLineOffset, computeSegmentDistance, projectOntoLine } from '../geometry/segment';
import type { Wall } from '../roomPlan';
import { getWallLengthCm, getWallLine, getWallSegment } from '../walls';
import type { Pose } from './placementEdits';

const MAX_SQUARING_DEG = 10;
const ROTATION_DETENT_DEG = 45;
const ROTATION_DETENT_RANGE_DEG = 4;
/** A second wall counts as a corner only within 60° of a right angle to the first. */
const MIN_CORNER_COSINE = 0.5;

interface WallContact {
  wall: Wall;
  /** Points from the wall to the box. */
  normal: Point;
  /** Negative when the box crosses the wall. */
  gapCm: number;
}

interface PlacementSnap {
  pose: Pose;
  wallIds: string[];
}

/** Squares `box` to a wall within `toleranceCm` and makes it flush, also with a second at a corner. */
export function snapPlacement(
  box: Footprint,
  walls: readonly Wall[],
  toleranceCm: number,
): PlacementSnap {
  const searchRadiusCm = Math.hypot(box.widthCm, box.depthCm) / 2 + 2 * toleranceCm;
  const nearbyWalls = walls.filter(
    (wall) =>
      wall.kind === 'solid' && computeSegmentDistance(box, getWallSegment(wall)) <= searchRadiusCm,
  );
  const findNearest = (contacts: WallContact[]) =>
    findMinimum(contacts, (contact) => Math.abs(contact.gapCm), toleranceCm);

  const first = findNearest(measureContacts(box, nearbyWalls));
  if (!first) return { pose: getPose(box), wallIds: [] };
  const flushBox = moveFlush(alignRotationToWall(box, first.wall), first.wall);

  const slideDirection = getWallLine(first.wall).direction;
  const second = findNearest(
    measureContacts(flushBox, nearbyWalls).filter(
      (contact) => Math.abs(computeDot(contact.normal, slideDirection)) > MIN_CORNER_COSINE,
    ),
  );
  if (!second) return { pose: getPose(flushBox), wallIds: [first.wall.id] };
  const slideCm = -second.gapCm / computeDot(second.normal, slideDirection);
  const cornerBox = { ...flushBox, ...offsetPoint(flushBox, slideDirection, slideCm) };
  return { pose: getPose(cornerBox), wallIds: [first.wall.id, second.wall.id] };
}

/** Returns the pose that puts the back of `box` against the nearest solid wall, if there is one. */
export function findPoseAgainstWall(box: Footprint, walls: readonly Wall[]): Pose | null {
  const wall = findMinimum(
    walls.filter(({ kind }) => kind === 'solid'),
    (candidate) => computeSegmentDistance(box, getWallSegment(candidate)),
  );
  if (!wall) return null;

  const line = getWallLine(wall);
  const rotationDeg = normalizeAngleDeg(getAngleDeg(measureContact(box, wall).normal) - 90);
  const marginCm = Math.min(box.widthCm, getWallLengthCm(wall)) / 2;
  const alongCm = projectOntoLine(box, line);
  const slideCm =
    Math.max(0, marginCm - alongCm) - Math.max(0, alongCm + marginCm - getWallLengthCm(wall));
  const turnedBox = { ...box, ...offsetPoint(box, line.direction, slideCm), rotationDeg };
  return getPose(moveFlush(turnedBox, wall));
}

/** Rounds to whole degrees, with a detent at each multiple of 45°. */
export function snapRotationDeg(rotationDeg: number): number {
  const detentDeg = roundToStep(rotationDeg, ROTATION_DETENT_DEG);
  const isAtDetent = Math.abs(rotationDeg - detentDeg) <= ROTATION_DETENT_RANGE_DEG;
  return normalizeAngleDeg(isAtDetent ? detentDeg : Math.round(rotationDeg));
}

function getPose({ x, y, rotationDeg }: Footprint): Pose {
  return { x, y, rotationDeg };
}

/** Leaves out the walls that the box is not in front of. */
function measureContacts(box: Footprint, walls: readonly Wall[]): WallContact[] {
  return walls
    .filter((wall) => {
      const line = getWallLine(wall);
      const alongCm = projectOntoLine(box, line);
      const halfExtentCm = computeFootprintHalfExtent(box, line.direction);
      return alongCm + halfExtentCm > 0 && alongCm - halfExtentCm < getWallLengthCm(wall);
    })
    .map((wall) => measureContact(box, wall));
}

function measureContact(box: Footprint, wall: Wall): WallContact {
  const line = getWallLine(wall);
  const offsetCm = computeLineOffset(box, line);
  const { x, y } = getRightNormal(line.direction);
  const normal = offsetCm >= 0 ? { x, y } : { x: -x, y: -y };
  return { wall, normal, gapCm: Math.abs(offsetCm) - computeFootprintHalfExtent(box, normal) };
}

function alignRotationToWall(box: Footprint, wall: Wall): Footprint {
  const wallDeg = getAngleDeg(getWallLine(wall).direction);
  const squareDeg = wallDeg + roundToStep(box.rotationDeg - wallDeg, 90);
  if (Math.abs(squareDeg - box.rotationDeg) > MAX_SQUARING_DEG) return box;
  return { ...box, rotationDeg: normalizeAngleDeg(squareDeg) };
}

function moveFlush(box: Footprint, wall: Wall): Footprint {
  const { normal, gapCm } = measureContact(box, wall);
  return { ...box, ...offsetPoint(box, normal, -gapCm) };
}
