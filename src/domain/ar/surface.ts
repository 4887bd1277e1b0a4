import { toRadians } from '../angle';
import { computeDotProduct, scaleVector, subtractVectors, type Vector3 } from './geometry';

/** The platform's own label for a plane. ARCore has none and always reports `unknown`. */
export type PlaneClassification = 'floor' | 'wall' | 'ceiling' | 'table' | 'seat' | 'unknown';

/** The nearest detected plane along a ray from the camera. */
export interface SurfaceHit {
  position: Vector3;
  /** Unit length. The platform may report either side of the plane. */
  normal: Vector3;
  classification: PlaneClassification;
  cameraPosition: Vector3;
  /** The height of the lowest horizontal plane detected so far, or null when there is none. */
  lowestPlaneY: number | null;
}

/** `raised` is a horizontal surface above the floor, such as a table top or a seat. */
export type SurfaceKind = 'floor' | 'raised' | 'wall' | 'ceiling' | 'slope';

const MAX_TILT_RAD = toRadians(20);
const MAX_FLOOR_STEP_M = 0.2;
const MIN_CAMERA_HEIGHT_ABOVE_FLOOR_M = 0.85;
const MAX_CAMERA_HEIGHT_ABOVE_FURNITURE_M = 1.3;

export function classifySurface(hit: SurfaceHit): SurfaceKind {
  const normalY = getVisibleNormal(hit).y;
  if (Math.abs(normalY) <= Math.sin(MAX_TILT_RAD)) return 'wall';
  if (Math.abs(normalY) < Math.cos(MAX_TILT_RAD)) return 'slope';
  if (normalY < 0 || hit.classification === 'ceiling') return 'ceiling';
  return isFloor(hit) ? 'floor' : 'raised';
}

/** Returns the normal of the side of the plane that the camera sees. */
export function getVisibleNormal(hit: SurfaceHit): Vector3 {
  const toCamera = subtractVectors(hit.cameraPosition, hit.position);
  return computeDotProduct(hit.normal, toCamera) < 0 ? scaleVector(hit.normal, -1) : hit.normal;
}

function isFloor({ classification, position, cameraPosition, lowestPlaneY }: SurfaceHit): boolean {
  if (classification !== 'unknown') return classification === 'floor';

  // The session starts at y = 0, which stands for the phone's height while the user crouches.
  const cameraHeightM = Math.max(cameraPosition.y, 0) - position.y;
  // A stairwell or a reflection can produce a plane below the real floor.
  if (cameraHeightM >= MAX_CAMERA_HEIGHT_ABOVE_FURNITURE_M) return true;

  // A table can be the only plane detected so far, so being the lowest is not sufficient.
  const isLowest = lowestPlaneY === null || position.y - lowestPlaneY <= MAX_FLOOR_STEP_M;
  return isLowest && cameraHeightM >= MIN_CAMERA_HEIGHT_ABOVE_FLOOR_M;
}
