import { findById, replaceById } from '../byId';
import { normalizeAngleDeg } from '../geometry/point';
import type { Placement, PlanLayout } from '../roomPlan';

const DUPLICATE_OFFSET_CM = 30;

export type Pose = Pick<Placement, 'x' | 'y' | 'rotationDeg'>;

export function addPlacement(layout: PlanLayout, placement: Placement): PlanLayout {
  return { ...layout, placements: [...layout.placements, placement] };
}

export function setPlacementPose(
  layout: PlanLayout,
  placementId: string,
  pose: Partial<Pose>,
): PlanLayout {
  const placements = replaceById(layout.placements, placementId, (placement) => ({
    ...placement,
    x: pose.x ?? placement.x,
    y: pose.y ?? placement.y,
    rotationDeg: normalizeAngleDeg(pose.rotationDeg ?? placement.rotationDeg),
  }));
  return { ...layout, placements };
}

export function duplicatePlacement(
  layout: PlanLayout,
  placementId: string,
  newPlacementId: string,
): PlanLayout {
  const original = findById(layout.placements, placementId);
  if (!original) return layout;
  const x = original.x + DUPLICATE_OFFSET_CM;
  const y = original.y + DUPLICATE_OFFSET_CM;
  return addPlacement(layout, { ...original, id: newPlacementId, x, y });
}
