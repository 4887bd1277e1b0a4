import type { Pose } from './geometry';
import { computeEntityPose, getEntityScale, type ArPlacement } from './placement';

const LAYER_GAP_M = 0.002;

interface SceneEntity extends Pose {
  id: string;
  path: string;
  scale: number;
}

export function computeSceneEntities(placements: readonly ArPlacement[]): SceneEntity[] {
  const rugs = placements.filter(({ item }) => item.kind === 'rug');

  return placements.map((placement) => {
    const { position, orientation } = computeEntityPose(placement);
    // Overlapping rugs of equal thickness would z-fight, so each lies just above the previous one.
    const layerIndex = Math.max(0, rugs.indexOf(placement));
    return {
      id: placement.id,
      path: placement.item.path,
      scale: getEntityScale(placement),
      position: { ...position, y: position.y + layerIndex * LAYER_GAP_M },
      orientation,
    };
  });
}

/**
 * Measured depth is off by more than the thickness of a rug or painting, so the surface behind one
 * would hide parts of it. A room at true size extends through the real walls.
 */
export function supportsOcclusion(placements: readonly ArPlacement[]): boolean {
  return placements.every(({ item }) => item.kind === 'object');
}
