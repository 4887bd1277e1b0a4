/** A point or direction in the AR session's frame: meters, right-handed, with +Y up. */
export interface Vector3 {
  x: number;
  y: number;
  z: number;
}

/** A unit quaternion. */
export interface Quaternion {
  x: number;
  y: number;
  z: number;
  w: number;
}

export interface Pose {
  position: Vector3;
  orientation: Quaternion;
}

/** Density-independent points from the top left corner of the AR view. */
export interface ScreenPoint {
  x: number;
  y: number;
}

export interface Ray {
  origin: Vector3;
  direction: Vector3;
}

export interface Plane {
  point: Vector3;
  normal: Vector3;
}

export const UP: Vector3 = { x: 0, y: 1, z: 0 };

const PARALLEL_TOLERANCE = 1e-9;

export function addVectors(a: Vector3, b: Vector3): Vector3 {
  return { x: a.x + b.x, y: a.y + b.y, z: a.z + b.z };
}

export function subtractVectors(a: Vector3, b: Vector3): Vector3 {
  return { x: a.x - b.x, y: a.y - b.y, z: a.z - b.z };
}

export function scaleVector(vector: Vector3, factor: number): Vector3 {
  return { x: vector.x * factor, y: vector.y * factor, z: vector.z * factor };
}

export function computeDotProduct(a: Vector3, b: Vector3): number {
  return a.x * b.x + a.y * b.y + a.z * b.z;
}

export function computeDistanceM(a: Vector3, b: Vector3): number {
  return Math.hypot(a.x - b.x, a.y - b.y, a.z - b.z);
}

/** Returns the yaw that turns +Z toward the horizontal part of `direction`. */
export function computeYawRad(direction: Vector3): number {
  return Math.atan2(direction.x, direction.z);
}

/** Rotates `vector` about +Y, counterclockwise when seen from above. */
export function rotateByYaw(vector: Vector3, yawRad: number): Vector3 {
  const cosine = Math.cos(yawRad);
  const sine = Math.sin(yawRad);
  return {
    x: vector.x * cosine + vector.z * sine,
    y: vector.y,
    z: vector.z * cosine - vector.x * sine,
  };
}

export function createYawQuaternion(yawRad: number): Quaternion {
  return { x: 0, y: Math.sin(yawRad / 2), z: 0, w: Math.cos(yawRad / 2) };
}

/** Returns null when `plane` is parallel to `ray` or behind its origin. */
export function intersectRayWithPlane(ray: Ray, plane: Plane): Vector3 | null {
  const denominator = computeDotProduct(ray.direction, plane.normal);
  if (Math.abs(denominator) < PARALLEL_TOLERANCE) return null;

  const parameter =
    computeDotProduct(subtractVectors(plane.point, ray.origin), plane.normal) / denominator;
  return parameter < 0 ? null : addVectors(ray.origin, scaleVector(ray.direction, parameter));
}
