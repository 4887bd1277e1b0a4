import { computeBounds, expandBounds } from './geometry/bounds';
import {
  computeCross,
  getAngleDeg,
  getDirection,
  getDirectionAtAngle,
  getRightNormal,
  offsetPoint,
  type Point,
} from './geometry/point';
import type { Polygon } from './geometry/polygon';
import { getMidpoint, type Segment } from './geometry/segment';
import { createSpatialSearch } from './geometry/spatialIndex';
import type { Opening, Wall } from './roomPlan';
import { findRoomAt, type PlanStructure, type Room } from './rooms';
import { getPointOnWall, getWallLine } from './walls';

/** Rooms that were scanned one by one lie up to a wall's thickness away from each other's doors. */
const ROOM_PROBE_DISTANCES_CM = [6, 20, 35];
const SWING_SEGMENT_COUNT = 8;
const MAX_HINGED_DOOR_WIDTH_CM = 150;

export interface WallOpening {
  opening: Opening;
  wall: Wall;
}

/** The quarter circle that a door sweeps, clockwise from `startDeg` to `endDeg`. */
export interface DoorSwing {
  hinge: Point;
  /** The free edge of the fully open door. */
  openTip: Point;
  radiusCm: number;
  startDeg: number;
  endDeg: number;
}

/** Pairs each opening with its wall, and leaves out any whose wall is missing. */
export function listWallOpenings({ walls, openings }: PlanStructure): WallOpening[] {
  const wallsById = new Map(walls.map((wall) => [wall.id, wall]));
  return openings.flatMap((opening) => {
    const wall = wallsById.get(opening.wallId);
    return wall ? { opening, wall } : [];
  });
}

export function getOpeningSegment({ opening, wall }: WallOpening): Segment {
  return {
    start: getPointOnWall(wall, opening.offsetCm),
    end: getPointOnWall(wall, opening.offsetCm + opening.widthCm),
  };
}

/** No single leaf is wider than the limit: a wider door is taken to slide, and sweeps no floor. */
export function isHingedDoor({ opening }: Pick<WallOpening, 'opening'>): boolean {
  return opening.kind === 'door' && opening.widthCm <= MAX_HINGED_DOOR_WIDTH_CM;
}

export function getDoorSwing(door: WallOpening): DoorSwing {
  const { swing, widthCm } = door.opening;
  const { start, end } = getOpeningSegment(door);
  const [hinge, closedTip] = swing.hinge === 'start' ? [start, end] : [end, start];
  const normal = getRightNormal(getWallLine(door.wall).direction);
  const openTip = offsetPoint(hinge, normal, swing.side === 'right' ? widthCm : -widthCm);

  const closedDirection = getDirection(hinge, closedTip);
  const openDirection = getDirection(hinge, openTip);
  const opensClockwise = computeCross(closedDirection, openDirection) > 0;
  const startDeg = getAngleDeg(opensClockwise ? closedDirection : openDirection);
  return { hinge, openTip, radiusCm: widthCm, startDeg, endDeg: startDeg + 90 };
}

/** Returns the swept floor area as a convex, clockwise polygon. */
export function getDoorSwingPolygon(door: WallOpening): Polygon {
  const { hinge, radiusCm, startDeg } = getDoorSwing(door);
  const arcPoints = Array.from({ length: SWING_SEGMENT_COUNT + 1 }, (_, index) =>
    offsetPoint(
      hinge,
      getDirectionAtAngle(startDeg + (90 * index) / SWING_SEGMENT_COUNT),
      radiusCm,
    ),
  );
  return [hinge, ...arcPoints];
}

/** Returns the room on each side of an opening. Null is the outside. */
export function findOpeningRooms(
  wallOpening: WallOpening,
  rooms: readonly Room[],
): { left: Room | null; right: Room | null } {
  const center = getMidpoint(getOpeningSegment(wallOpening));
  const normal = getRightNormal(getWallLine(wallOpening.wall).direction);
  const findRoomOnSide = (sign: number) =>
    ROOM_PROBE_DISTANCES_CM.map((distanceCm) =>
      findRoomAt(rooms, offsetPoint(center, normal, sign * distanceCm)),
    ).find((room) => room !== undefined) ?? null;
  return { left: findRoomOnSide(-1), right: findRoomOnSide(1) };
}

/** Returns every opening with the room on each side, through one index of `rooms`. */
export function listOpeningRooms(structure: PlanStructure, rooms: readonly Room[]) {
  const searchRooms = createSpatialSearch(rooms, (room) => room.bounds);
  const searchRadiusCm = Math.max(...ROOM_PROBE_DISTANCES_CM);
  return listWallOpenings(structure).map((wallOpening) => {
    const center = getMidpoint(getOpeningSegment(wallOpening));
    const nearbyRooms = searchRooms(expandBounds(computeBounds([center]), searchRadiusCm));
    return { ...wallOpening, ...findOpeningRooms(wallOpening, nearbyRooms) };
  });
}
