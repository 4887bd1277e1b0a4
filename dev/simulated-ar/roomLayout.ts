import type { Vector3 } from '@/domain/ar/geometry';

/**
 * The room of the simulated AR view and of the Jest fake: exactly 400 × 500 cm and 260 cm high.
 * As in a real session, the origin is where the phone starts.
 */
export const ROOM = { minX: -2.7, maxX: 1.3, minZ: -4.6, maxZ: 0.4, floorY: -1.45, ceilingY: 1.15 };

export const TABLE = { minX: -0.85, maxX: 0.35, minZ: -4.5, maxZ: -4.0, topY: ROOM.floorY + 0.75 };

export const VERTICAL_FIELD_OF_VIEW_DEG = 80;

/** Clockwise when seen from above, starting at the far left. */
export const FLOOR_CORNERS: readonly Vector3[] = [
  { x: ROOM.minX, y: ROOM.floorY, z: ROOM.minZ },
  { x: ROOM.maxX, y: ROOM.floorY, z: ROOM.minZ },
  { x: ROOM.maxX, y: ROOM.floorY, z: ROOM.maxZ },
  { x: ROOM.minX, y: ROOM.floorY, z: ROOM.maxZ },
];

/** A point on each kind of surface. All but the ceiling are in view when a session starts. */
export const SURFACE_POINTS = {
  floor: { x: -1.1, y: ROOM.floorY, z: -3.05 },
  wall: { x: -1.6, y: 0.1, z: ROOM.minZ },
  table: { x: -0.45, y: TABLE.topY, z: -4.25 },
  ceiling: { x: -1, y: ROOM.ceilingY, z: -2.5 },
} satisfies Record<string, Vector3>;
