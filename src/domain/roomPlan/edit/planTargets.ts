import { removeById } from '../byId';
import { sortByStacking } from '../drawing/planDrawing';
import { computeFootprintDistance } from '../footprint';
import { findMinimum } from '../geometry/findMinimum';
import { computeDistance, type Point } from '../geometry/point';
import { isPointInPolygon } from '../geometry/polygon';
import { computeSegmentDistance } from '../geometry/segment';
import {
  getDoorSwingPolygon,
  getOpeningSegment,
  isHingedDoor,
  listWallOpenings,
} from '../openings';
import type { PlanBox, PlanLayout } from '../roomPlan';
import { findRoomAt, type Room } from '../rooms';
import { EXTERIOR_WALL_THICKNESS_CM } from '../wallBodies';
import { getWallEnds, getWallSegment } from '../walls';
import { deleteWall } from './wallEdits';

export type ItemKind = 'wall' | 'opening' | 'placement' | 'detectedObject';

/** Something that can be selected. Corners and rooms have no id, so a point identifies them. */
export type PlanTarget = { kind: ItemKind; id: string } | { kind: 'corner' | 'room'; point: Point };

/** Furniture is often flush with a wall, so inside it a wall must be this close to win. */
const COVERED_WALL_TOLERANCE_FACTOR = 0.25;

/** Returns the topmost thing within `toleranceCm` of `point`. */
export function findTargetAt(
  { layout, rooms }: { layout: PlanLayout; rooms: readonly Room[] },
  point: Point,
  toleranceCm: number,
): PlanTarget | null {
  const placements = sortByStacking(layout.placements).reverse();
  const furniture = placements.filter(({ kind }) => kind !== 'rug');
  const findBox = (kind: ItemKind, boxes: readonly PlanBox[], maxDistanceCm: number) => {
    const box = findMinimum(boxes, (item) => computeFootprintDistance(item, point), maxDistanceCm);
    return box && { kind, id: box.id };
  };

  const coveringFurniture = findBox('placement', furniture, 0);
  const wallToleranceCm = coveringFurniture
    ? toleranceCm * COVERED_WALL_TOLERANCE_FACTOR
    : toleranceCm + EXTERIOR_WALL_THICKNESS_CM / 2;
  return (
    findWallTarget(layout, point, wallToleranceCm) ??
    coveringFurniture ??
    findBox('placement', furniture, toleranceCm / 2) ??
    findDoorSwingTarget(layout, point) ??
    findBox('detectedObject', layout.detectedObjects, 0) ??
    findBox('placement', placements, 0) ??
    (findRoomAt(rooms, point) ? { kind: 'room', point } : null)
  );
}

function findWallTarget(
  layout: PlanLayout,
  point: Point,
  toleranceCm: number,
): PlanTarget | undefined {
  const corners = layout.walls.flatMap(getWallEnds);
  const corner = findMinimum(corners, (end) => computeDistance(point, end), toleranceCm);
  if (corner) return { kind: 'corner', point: corner };

  const wall = findMinimum(
    layout.walls,
    (candidate) => computeSegmentDistance(point, getWallSegment(candidate)),
    toleranceCm,
  );
  if (!wall) return undefined;
  const wallDistanceCm = computeSegmentDistance(point, getWallSegment(wall));
  const hit = findMinimum(
    listWallOpenings(layout),
    (candidate) => computeSegmentDistance(point, getOpeningSegment(candidate)),
    wallDistanceCm + 1,
  );
  return hit ? { kind: 'opening', id: hit.opening.id } : { kind: 'wall', id: wall.id };
}

function findDoorSwingTarget(layout: PlanLayout, point: Point): PlanTarget | undefined {
  const door = listWallOpenings(layout).find(
    (candidate) =>
      isHingedDoor(candidate) && isPointInPolygon(point, getDoorSwingPolygon(candidate)),
  );
  return door && { kind: 'opening', id: door.opening.id };
}

export function deleteItem(layout: PlanLayout, kind: ItemKind, id: string): PlanLayout {
  switch (kind) {
    case 'wall':
      return deleteWall(layout, id);
    case 'opening':
      return { ...layout, openings: removeById(layout.openings, id) };
    case 'placement':
      return { ...layout, placements: removeById(layout.placements, id) };
    case 'detectedObject':
      return { ...layout, detectedObjects: removeById(layout.detectedObjects, id) };
  }
}
