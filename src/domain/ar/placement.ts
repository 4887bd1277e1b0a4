import { clamp } from '../clamp';
import { CM_PER_METER, scaleSize, type SizeCm } from '../length';
import { acceptsSurface, getDefaultScale, getMount, type ArItem } from './arItem';
import {
  addVectors,
  computeYawRad,
  createYawQuaternion,
  intersectRayWithPlane,
  rotateByYaw,
  subtractVectors,
  UP,
  type Pose,
  type Vector3,
} from './geometry';
import { classifySurface, getVisibleNormal, type SurfaceHit } from './surface';

export const MIN_USER_SCALE = 0.25;
export const MAX_USER_SCALE = 4;

const TRUE_SCALE_SNAP_TOLERANCE = 0.03;
const MAX_TABLE_ITEM_SIDE_CM = 70;

export interface ArPlacement {
  id: string;
  item: ArItem;
  /** Where the item touches its surface: the center of its base, or of its back on a wall. */
  contactPoint: Vector3;
  yawRad: number;
  userScale: number;
  isScaleLocked: boolean;
  isLoaded: boolean;
}

/** Places `item` at `hit`, facing the user or out of the wall. Returns null on a wrong surface. */
export function createPlacement(id: string, item: ArItem, hit: SurfaceHit): ArPlacement | null {
  if (!acceptsSurface(item, classifySurface(hit))) return null;

  const frontDirection =
    getMount(item) === 'wall'
      ? getVisibleNormal(hit)
      : subtractVectors(hit.cameraPosition, hit.position);
  return {
    id,
    item,
    contactPoint: hit.position,
    yawRad: computeYawRad(frontDirection),
    userScale: 1,
    isScaleLocked: true,
    isLoaded: false,
  };
}

/** Moves `placement` to `hit`. Returns null on a wrong surface. */
export function movePlacement(placement: ArPlacement, hit: SurfaceHit): ArPlacement | null {
  if (!acceptsSurface(placement.item, classifySurface(hit))) return null;

  const isOnWall = getMount(placement.item) === 'wall';
  const yawRad = isOnWall ? computeYawRad(getVisibleNormal(hit)) : placement.yawRad;
  return { ...placement, contactPoint: hit.position, yawRad };
}

/** Like `movePlacement`, but a rug or a large item passes behind a table instead of onto it. */
export function dragPlacement(placement: ArPlacement, hit: SurfaceHit): ArPlacement {
  if (classifySurface(hit) !== 'raised' || canClimbOntoTable(placement)) {
    return movePlacement(placement, hit) ?? placement;
  }
  if (getMount(placement.item) === 'wall') return placement;

  const contactPoint = intersectRayWithPlane(
    { origin: hit.cameraPosition, direction: subtractVectors(hit.position, hit.cameraPosition) },
    { point: placement.contactPoint, normal: UP },
  );
  return contactPoint ? { ...placement, contactPoint } : placement;
}

/** A wall item stays upright and flush, so it does not rotate. */
export function rotatePlacement(placement: ArPlacement, yawRad: number): ArPlacement {
  return getMount(placement.item) === 'wall' ? placement : { ...placement, yawRad };
}

/** Has no effect while the scale is locked. Snaps to true size near 100%. */
export function scalePlacement(placement: ArPlacement, userScale: number): ArPlacement {
  if (placement.isScaleLocked || !Number.isFinite(userScale)) return placement;
  if (Math.abs(userScale - 1) < TRUE_SCALE_SNAP_TOLERANCE) return { ...placement, userScale: 1 };
  return { ...placement, userScale: clamp(userScale, MIN_USER_SCALE, MAX_USER_SCALE) };
}

export function getDisplayedSizeCm({ item, userScale }: ArPlacement): SizeCm {
  return scaleSize(item.trueSizeCm, getDefaultScale(item) * userScale);
}

/** Returns the uniform scale to apply to the item's file. */
export function getEntityScale({ item, userScale }: ArPlacement): number {
  return item.fileScale * getDefaultScale(item) * userScale;
}

/** Returns the pose of the file's origin, which is the center of the model's base. */
export function computeEntityPose(placement: ArPlacement): Pose {
  const { item, contactPoint, yawRad } = placement;
  const { heightCm, depthCm } = getDisplayedSizeCm(placement);
  const offset =
    getMount(item) === 'wall'
      ? { x: 0, y: -heightCm / 2 / CM_PER_METER, z: depthCm / 2 / CM_PER_METER }
      : { x: 0, y: 0, z: 0 };
  return {
    position: addVectors(contactPoint, rotateByYaw(offset, yawRad)),
    orientation: createYawQuaternion(yawRad),
  };
}

function canClimbOntoTable(placement: ArPlacement): boolean {
  const { widthCm, heightCm, depthCm } = getDisplayedSizeCm(placement);
  return (
    getMount(placement.item) === 'horizontal' &&
    Math.max(widthCm, heightCm, depthCm) <= MAX_TABLE_ITEM_SIDE_CM
  );
}
