import { findRoomCenter, findRoomLabel } from '../roomLabels';
import type { PlanLayout } from '../roomPlan';
import { findRoomAt, isPointInRoom, type Room } from '../rooms';
import { appendToGroup } from '../wallGraph';

/** An empty `name` leaves the room unnamed. */
export function renameRoom(
  layout: PlanLayout,
  room: Room,
  { id, name }: { id: string; name: string },
): PlanLayout {
  const otherLabels = layout.roomLabels.filter((label) => !isPointInRoom(label, room));
  const newLabels = name === '' ? [] : [{ id, name, ...findRoomCenter(room) }];
  return { ...layout, roomLabels: [...otherLabels, ...newLabels] };
}

/** Moves each label that a moved wall left outside its room back into that room. */
export function keepLabelsInRooms(
  layout: PlanLayout,
  previousRooms: readonly Room[],
  rooms: readonly Room[],
): PlanLayout {
  if (rooms === previousRooms) return layout;
  const roomsByWallIds = new Map<string | undefined, Room[]>();
  for (const room of rooms) appendToGroup(roomsByWallIds, room.wallIds.join(), room);

  const roomLabels = layout.roomLabels.map((label) => {
    const previousWallIds = findRoomAt(previousRooms, label)?.wallIds.join();
    const matches = roomsByWallIds.get(previousWallIds) ?? [];
    const [room] = matches;
    if (!room || matches.some((match) => findRoomLabel([label], match))) return label;
    return { ...label, ...findRoomCenter(room) };
  });
  return { ...layout, roomLabels };
}
