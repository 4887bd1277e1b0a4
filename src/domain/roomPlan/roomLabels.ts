import polylabel from 'polylabel';

import type { Point } from './geometry/point';
import type { Polygon } from './geometry/polygon';
import type { RoomLabel } from './roomPlan';
import { CM2_PER_M2, isPointInRoom, type Room } from './rooms';

/** Relative to the room's size. The search costs more the finer it is, most of all in a rectangle. */
const PRECISION_FRACTION = 0.02;
/** Text is wider than it is tall, so horizontal clearance counts for less than vertical. */
const TEXT_ASPECT_RATIO = 2;

export function findRoomLabel(labels: readonly RoomLabel[], room: Room): RoomLabel | undefined {
  return labels.find((label) => isPointInRoom(label, room));
}

/** Returns the point of `room` that is farthest from its walls and from `obstacles`. */
export function findRoomCenter(room: Room, obstacles: readonly Polygon[] = []): Point {
  const rings = [room.shell, ...room.holes, ...obstacles].map((ring) =>
    ring.map(({ x, y }): [number, number] => [x / TEXT_ASPECT_RATIO, y]),
  );
  const [x, y] = polylabel(rings, Math.sqrt(room.areaM2 * CM2_PER_M2) * PRECISION_FRACTION);
  const center = { x: x * TEXT_ASPECT_RATIO, y };
  // An obstacle that sticks out of the room makes polylabel count that part as inside.
  return obstacles.length === 0 || isPointInRoom(center, room) ? center : findRoomCenter(room);
}
