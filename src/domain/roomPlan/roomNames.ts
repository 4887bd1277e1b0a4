import { findRoomLabel } from './roomLabels';
import type { RoomLabel } from './roomPlan';
import type { Room } from './rooms';

/**
 * Names each of `rooms` by its label, or else by its number, counted from 1. Rooms that share a
 * label are numbered among themselves, so that a schedule can tell them apart.
 */
export function nameRooms(
  rooms: readonly Room[],
  labels: readonly RoomLabel[],
  getNumberedName: (roomNumber: number) => string,
): Map<Room, string> {
  const namedRooms = rooms.map((room, index) => ({
    room,
    name: findRoomLabel(labels, room)?.name || getNumberedName(index + 1),
  }));
  return new Map(
    namedRooms.map((namedRoom) => {
      const { room, name } = namedRoom;
      const namesakes = namedRooms.filter((other) => other.name === name);
      return [room, namesakes.length > 1 ? `${name} ${namesakes.indexOf(namedRoom) + 1}` : name];
    }),
  );
}
