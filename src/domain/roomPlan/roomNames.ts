import { findRoomLabel } from './roomLabels';
import type { RoomLabel } from './roomPlan';
import type { Room } from './rooms';
import { appendToGroup } from './wallGraph';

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
  const roomsByName = new Map<string, Room[]>();
  for (const { room, name } of namedRooms) appendToGroup(roomsByName, name, room);
  return new Map(
    namedRooms.map(({ room, name }) => {
      const namesakes = roomsByName.get(name) ?? [];
      return [room, namesakes.length > 1 ? `${name} ${namesakes.indexOf(room) + 1}` : name];
    }),
  );
}
