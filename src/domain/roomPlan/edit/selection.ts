import { findById } from '../byId';
import { transformFromBox } from '../footprint';
import { offsetPoint, type Point } from '../geometry/point';
import { getOpeningSegment } from '../openings';
import type { DetectedObject, Opening, Placement, PlanLayout, Wall } from '../roomPlan';
import { findRoomAt, type Room } from '../rooms';
import { getWallEnds, getWallLine } from '../walls';
import type { Drag } from './drags';
import type { PlanTarget } from './planTargets';
import { isSameCorner } from './reshapeWalls';

const ROTATION_HANDLE_OFFSET_PT = 30;
/** Puts the edge handles outside the opening, which leaves the opening itself free to slide. */
const EDGE_HANDLE_OFFSET_PT = 9;

/** A `PlanTarget` with the records that it refers to. */
export type SelectedItem =
  | { kind: 'wall'; wall: Wall }
  | { kind: 'opening'; opening: Opening; wall: Wall }
  | { kind: 'placement'; placement: Placement }
  | { kind: 'detectedObject'; object: DetectedObject }
  | { kind: 'corner'; point: Point }
  | { kind: 'room'; room: Room };

interface Handle {
  point: Point;
  drag: Drag;
}

/** Returns undefined when `target` is not in the plan, as after an undo. */
export function resolveTarget(
  layout: PlanLayout,
  rooms: readonly Room[],
  target: PlanTarget,
): SelectedItem | undefined {
  switch (target.kind) {
    case 'wall': {
      const wall = findById(layout.walls, target.id);
      return wall && { kind: 'wall', wall };
    }
    case 'opening': {
      const opening = findById(layout.openings, target.id);
      const wall = opening && findById(layout.walls, opening.wallId);
      return wall && { kind: 'opening', opening, wall };
    }
    case 'placement': {
      const placement = findById(layout.placements, target.id);
      return placement && { kind: 'placement', placement };
    }
    case 'detectedObject': {
      const object = findById(layout.detectedObjects, target.id);
      return object && { kind: 'detectedObject', object };
    }
    case 'corner': {
      const point = layout.walls
        .flatMap(getWallEnds)
        .find((end) => isSameCorner(end, target.point));
      return point && { kind: 'corner', point };
    }
    case 'room': {
      const room = findRoomAt(rooms, target.point);
      return room && { kind: 'room', room };
    }
  }
}

export function getHandles(item: SelectedItem, pointsPerCm: number): Handle[] {
  switch (item.kind) {
    case 'wall':
      return getWallEnds(item.wall).map((point) => ({ point, drag: { kind: 'corner', point } }));
    case 'corner':
      return [{ point: item.point, drag: item }];
    case 'opening': {
      const { start, end } = getOpeningSegment(item);
      const { direction } = getWallLine(item.wall);
      const offsetCm = EDGE_HANDLE_OFFSET_PT / pointsPerCm;
      const drag = { kind: 'openingEdge', id: item.opening.id } as const;
      return [
        { point: offsetPoint(start, direction, -offsetCm), drag: { ...drag, edge: 'start' } },
        { point: offsetPoint(end, direction, offsetCm), drag: { ...drag, edge: 'end' } },
      ];
    }
    case 'placement': {
      const { placement } = item;
      const y = placement.depthCm / 2 + ROTATION_HANDLE_OFFSET_PT / pointsPerCm;
      const point = transformFromBox(placement, { x: 0, y });
      return [{ point, drag: { kind: 'rotation', id: placement.id } }];
    }
    case 'room':
    case 'detectedObject':
      return [];
  }
}
