import type { Vector3 } from 'three';
import { z } from 'zod';

import type { StaticMesh } from '../scene/staticMesh';
import type { ContactShadowOptions } from './contactShadow';
import type { StagedModel } from './studio';

export const FLOOR_THICKNESS_M = 0.02;
/** Above a rug, so that furniture on the rug has a shadow and the rug has none. */
const SHADOW_HEIGHT_M = FLOOR_THICKNESS_M + 0.025;
const MAX_CASTER_HEIGHT_M = 0.9;
/** A wall seen at a shallower angle than this cosine hides little, so it stays. */
const MIN_EXTERIOR_FACING = 0.05;
const MIN_PARTITION_FACING = 0.6;

/**
 * Marks the part of a wall that is hidden while it stands between the camera and a room. It is
 * stored in the `extras` of a GLB node.
 */
const cutawaySchema = z.object({
  /** The wall's horizontal normal. It points outdoors for an exterior wall. */
  normalX: z.number(),
  normalZ: z.number(),
  isExterior: z.boolean(),
});

type Cutaway = z.infer<typeof cutawaySchema>;

export function setCutaway(mesh: StaticMesh, cutaway: Cutaway): void {
  mesh.userData.cutaway = cutaway;
}

export function isRoom(meshes: readonly StaticMesh[]): boolean {
  return meshes.some((mesh) => 'cutaway' in mesh.userData);
}

/** Hides the walls that face `cameraDirection`. */
export function applyCutaway(meshes: readonly StaticMesh[], cameraDirection: Vector3): void {
  const heading = cameraDirection.clone().setY(0).normalize();
  for (const mesh of meshes) {
    if (!('cutaway' in mesh.userData)) continue;
    const { data: cutaway } = cutawaySchema.safeParse(mesh.userData.cutaway);
    if (!cutaway) continue;
    const facing = cutaway.normalX * heading.x + cutaway.normalZ * heading.z;
    mesh.visible = cutaway.isExterior
      ? facing < MIN_EXTERIOR_FACING
      : Math.abs(facing) < MIN_PARTITION_FACING;
  }
}

export function computeRoomShadowOptions({ bounds, scale }: StagedModel): ContactShadowOptions {
  const maxHeight = MAX_CASTER_HEIGHT_M * scale;
  return {
    extent: 2 * Math.max(bounds.max.x, bounds.max.z) + maxHeight,
    groundY: SHADOW_HEIGHT_M * scale,
    maxHeight,
    resolution: 640,
  };
}
