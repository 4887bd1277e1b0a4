import { findRoomLabel } from './roomLabels';
import type { RoomLabel } from './roomPlan';
import type { Room } from './rooms';

/** Names each of `rooms` by its label, or else by its number, counted from 1. */
export function nameRooms(
  rooms: readonly Room[],
  labels: readonly RoomLabel[],
  getNumberedName: (roomNumber: number) => string,
): Map<Room, string> {
  return new Map(
    rooms.map((room, index) => [
      room,
      findRoomLabel(labels, room)?.name || getNumberedName(index + 1),
    ]),
  );
}
