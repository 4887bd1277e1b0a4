import { toDegrees, toRadians } from '../../angle';

export interface Point {
  x: number;
  y: number;
}

/** Lengths below this are rounding error. */
const EPSILON_CM = 1e-6;

export function addPoints(a: Point, b: Point): Point {
  return { x: a.x + b.x, y: a.y + b.y };
}

export function subtractPoints(a: Point, b: Point): Point {
  return { x: a.x - b.x, y: a.y - b.y };
}

/** Returns `point + direction * distance`. */
export function offsetPoint(point: Point, direction: Point, distance: number): Point {
  return { x: point.x + direction.x * distance, y: point.y + direction.y * distance };
}

export function computeDot(a: Point, b: Point): number {
  return a.x * b.x + a.y * b.y;
}

export function computeCross(a: Point, b: Point): number {
  return a.x * b.y - a.y * b.x;
}

export function computeDistance(a: Point, b: Point): number {
  return Math.hypot(a.x - b.x, a.y - b.y);
}

export function interpolatePoints(a: Point, b: Point, fraction: number): Point {
  return { x: a.x + (b.x - a.x) * fraction, y: a.y + (b.y - a.y) * fraction };
}

/** Returns the unit vector from `from` to `to`, or +x when they coincide. */
export function getDirection(from: Point, to: Point): Point {
  const length = computeDistance(from, to);
  if (length < EPSILON_CM) return { x: 1, y: 0 };
  return { x: (to.x - from.x) / length, y: (to.y - from.y) / length };
}

/** Returns `direction` turned a quarter clockwise on screen. */
export function getRightNormal(direction: Point): Point {
  return { x: -direction.y, y: direction.x };
}

/** Returns the clockwise angle from +x, in (-180, 180]. */
export function getAngleDeg(direction: Point): number {
  return toDegrees(Math.atan2(direction.y, direction.x));
}

export function getDirectionAtAngle(angleDeg: number): Point {
  const angleRad = toRadians(angleDeg);
  return { x: Math.cos(angleRad), y: Math.sin(angleRad) };
}

/** Returns the equivalent angle in [0, 360). */
export function normalizeAngleDeg(angleDeg: number): number {
  return ((angleDeg % 360) + 360) % 360;
}

export function roundToStep(value: number, step: number): number {
  // Adding 0 turns -0 into 0, which JSON would otherwise change on save.
  return Math.round(value / step) * step + 0;
}
