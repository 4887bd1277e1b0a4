import { findById } from '../byId';
import { computeDot, getRightNormal, offsetPoint, type Point } from '../geometry/point';
import type { PlanLayout } from '../roomPlan';
import { getWallLine } from '../walls';
import { moveCorner, moveWall } from './moveWalls';
import { updateOpening } from './openingEdits';
import { setPlacementPose } from './placementEdits';
import type { PlanTarget } from './planTargets';

/** A direction within 60° of the axis that a wall or opening moves on counts as along it. */
const MIN_AXIS_COSINE = 0.5;

interface Nudge {
  /** A unit vector. */
  direction: Point;
  distanceCm: number;
  createId: () => string;
}

export function canNudge(layout: PlanLayout, target: PlanTarget, direction: Point): boolean {
  if (target.kind === 'corner' || target.kind === 'placement') return true;
  const axis = findMovementAxis(layout, target);
  return axis !== undefined && Math.abs(computeDot(axis, direction)) >= MIN_AXIS_COSINE;
}

/** Moves `target` by a fixed step: the counterpart of a drag that needs no dragging. */
export function nudgeTarget(
  layout: PlanLayout,
  target: PlanTarget,
  { direction, distanceCm, createId }: Nudge,
): { layout: PlanLayout; target: PlanTarget } {
  const axis = findMovementAxis(layout, target);
  const axisDistanceCm = axis ? Math.sign(computeDot(axis, direction)) * distanceCm : 0;

  switch (target.kind) {
    case 'corner': {
      const point = offsetPoint(target.point, direction, distanceCm);
      return { layout: moveCorner(layout, target.point, point), target: { ...target, point } };
    }
    case 'placement': {
      const placement = findById(layout.placements, target.id);
      const center = placement ? offsetPoint(placement, direction, distanceCm) : {};
      return { layout: setPlacementPose(layout, target.id, center), target };
    }
    case 'wall': {
      const move = { wallId: target.id, distanceCm: axisDistanceCm };
      return { layout: moveWall(layout, move, createId), target };
    }
    case 'opening': {
      const offsetCm = (findById(layout.openings, target.id)?.offsetCm ?? 0) + axisDistanceCm;
      return { layout: updateOpening(layout, target.id, { offsetCm }), target };
    }
    case 'room':
    case 'detectedObject':
      return { layout, target };
  }
}

/** A wall moves across itself, and an opening along its wall. */
function findMovementAxis(layout: PlanLayout, target: PlanTarget): Point | undefined {
  if (target.kind === 'wall') {
    const wall = findById(layout.walls, target.id);
    return wall && getRightNormal(getWallLine(wall).direction);
  }
  const opening = target.kind === 'opening' ? findById(layout.openings, target.id) : undefined;
  const wall = opening && findById(layout.walls, opening.wallId);
  return wall && getWallLine(wall).direction;
}
