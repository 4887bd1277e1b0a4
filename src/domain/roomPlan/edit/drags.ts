import { findById } from '../byId';
import {
  addPoints,
  computeDot,
  getAngleDeg,
  getRightNormal,
  offsetPoint,
  subtractPoints,
  type Point,
} from '../geometry/point';
import { projectOntoLine, type Segment } from '../geometry/segment';
import type { Placement, PlanLayout } from '../roomPlan';
import { getWallEnds, getWallLine, getWallSegment } from '../walls';
import { moveCorner, moveWall } from './moveWalls';
import { moveOpeningEdge, updateOpening } from './openingEdits';
import { addPlacement, setPlacementPose } from './placementEdits';
import type { PlanTarget } from './planTargets';
import { isSameCorner } from './reshapeWalls';
import { snapPlacement, snapRotationDeg } from './snapPlacement';
import {
  snapDistance,
  snapPoint,
  snapToFineGrid,
  type PointSnap,
  type SnapScale,
} from './snapPoint';
import { addWall } from './wallEdits';

const WALL_SNAP_TOLERANCE_PT = 12;

export type Drag =
  | { kind: 'newWall'; id: string; start: Point }
  | { kind: 'newPlacement'; placement: Placement }
  | { kind: 'corner'; point: Point }
  | { kind: 'wall' | 'opening' | 'placement' | 'rotation'; id: string }
  | { kind: 'openingEdge'; id: string; edge: 'start' | 'end' };

/** Where the finger went down and where it is now, in plan coordinates. */
interface DragInput extends SnapScale {
  from: Point;
  to: Point;
  createId: () => string;
}

/** The plan as it would be if the finger lifted now. */
export interface DragFrame {
  layout: PlanLayout;
  /** What the drag changes, which becomes the selection. */
  target: PlanTarget;
  /** Names what the drag is snapped to. A haptic tick marks each change. */
  snapKey: string | null;
  guides: Segment[];
}

/** Always starts from the plan as it was before the drag, so no frame depends on an earlier one. */
export function applyDrag(layout: PlanLayout, drag: Drag, input: DragInput): DragFrame | null {
  switch (drag.kind) {
    case 'newWall':
      return dragNewWall(layout, drag, input);
    case 'newPlacement':
      return movePlacement(addPlacement(layout, drag.placement), drag.placement, input.to, input);
    case 'corner':
      return dragCorner(layout, drag.point, input);
    case 'wall':
      return dragWall(layout, drag.id, input);
    case 'opening':
    case 'openingEdge':
      return dragOpening(layout, drag.id, 'edge' in drag ? drag.edge : null, input);
    case 'placement': {
      const placement = findById(layout.placements, drag.id);
      if (!placement) return null;
      return movePlacement(layout, placement, addPoints(placement, getTranslation(input)), input);
    }
    case 'rotation': {
      const placement = findById(layout.placements, drag.id);
      if (!placement) return null;
      const getBearingDeg = (point: Point) => getAngleDeg(subtractPoints(point, placement));
      return turnPlacement(layout, placement, getBearingDeg(input.to) - getBearingDeg(input.from));
    }
  }
}

export function turnPlacement(
  layout: PlanLayout,
  placement: Placement,
  turnDeg: number,
): DragFrame {
  const rotationDeg = snapRotationDeg(placement.rotationDeg + turnDeg);
  return {
    layout: setPlacementPose(layout, placement.id, { rotationDeg }),
    target: { kind: 'placement', id: placement.id },
    snapKey: rotationDeg % 45 === 0 ? String(rotationDeg) : null,
    guides: [],
  };
}

function getTranslation({ from, to }: DragInput): Point {
  return subtractPoints(to, from);
}

function getSnapKey({ kind, guides }: PointSnap): string | null {
  return kind === 'grid' ? null : `${kind}-${guides.length}`;
}

function dragNewWall(
  layout: PlanLayout,
  { id, start }: { id: string; start: Point },
  input: DragInput,
): DragFrame {
  const snap = snapPoint(input.to, { ...input, walls: layout.walls, anchor: start });
  return {
    layout: addWall(layout, id, { start, end: snap.point }),
    target: { kind: 'corner', point: snap.point },
    snapKey: getSnapKey(snap),
    guides: snap.guides,
  };
}

function dragCorner(layout: PlanLayout, corner: Point, input: DragInput): DragFrame {
  const snap = snapPoint(addPoints(corner, getTranslation(input)), {
    ...input,
    walls: layout.walls.filter(
      (wall) => !getWallEnds(wall).some((end) => isSameCorner(end, corner)),
    ),
    corners: layout.walls.flatMap(getWallEnds).filter((end) => !isSameCorner(end, corner)),
  });
  return {
    layout: moveCorner(layout, corner, snap.point),
    target: { kind: 'corner', point: snap.point },
    snapKey: getSnapKey(snap),
    guides: snap.guides,
  };
}

function dragWall(layout: PlanLayout, wallId: string, input: DragInput): DragFrame | null {
  const wall = findById(layout.walls, wallId);
  if (!wall) return null;

  const { start } = getWallSegment(wall);
  const axis = { origin: start, direction: getRightNormal(getWallLine(wall).direction) };
  const corners = layout.walls.flatMap(getWallEnds);
  const pulledStart = addPoints(start, getTranslation(input));
  const { distanceCm, corner } = snapDistance(pulledStart, axis, corners, input);
  return {
    layout: moveWall(layout, { wallId, distanceCm }, input.createId),
    target: { kind: 'wall', id: wallId },
    snapKey: corner ? String(distanceCm) : null,
    guides: corner ? [{ start: offsetPoint(start, axis.direction, distanceCm), end: corner }] : [],
  };
}

function dragOpening(
  layout: PlanLayout,
  openingId: string,
  edge: 'start' | 'end' | null,
  input: DragInput,
): DragFrame | null {
  const opening = findById(layout.openings, openingId);
  const wall = opening && findById(layout.walls, opening.wallId);
  if (!opening || !wall) return null;

  const line = getWallLine(wall);
  const frame = { target: { kind: 'opening', id: openingId } as const, snapKey: null, guides: [] };
  if (edge === null) {
    const slideCm = computeDot(getTranslation(input), line.direction);
    const offsetCm = snapToFineGrid(opening.offsetCm + slideCm, input);
    return { ...frame, layout: updateOpening(layout, openingId, { offsetCm }) };
  }

  const slideCm = projectOntoLine(input.to, line) - projectOntoLine(input.from, line);
  const widthCm = snapToFineGrid(opening.widthCm + (edge === 'end' ? slideCm : -slideCm), input);
  const positionCm = opening.offsetCm + (edge === 'end' ? widthCm : opening.widthCm - widthCm);
  return { ...frame, layout: moveOpeningEdge(layout, { openingId, edge }, positionCm) };
}

function movePlacement(
  layout: PlanLayout,
  placement: Placement,
  center: Point,
  { pointsPerCm }: SnapScale,
): DragFrame {
  const box = { ...placement, x: Math.round(center.x), y: Math.round(center.y) };
  const { pose, wallIds } = snapPlacement(box, layout.walls, WALL_SNAP_TOLERANCE_PT / pointsPerCm);
  return {
    layout: setPlacementPose(layout, placement.id, pose),
    target: { kind: 'placement', id: placement.id },
    snapKey: wallIds.length > 0 ? wallIds.join() : null,
    guides: [],
  };
}
