import { formatRoomsArea } from '@/domain/roomPlan/drawing/annotations';

import type { RoomChoice } from './useRoomChoices';

/** Returns the texts of a room's list row. */
export function describeRoomChoice({ plan, room, roomNames }: RoomChoice) {
  const label = roomNames.get(room) ?? plan.name;
  const area = formatRoomsArea([room], plan.unit);
  return { label, description: label === plan.name ? area : `${plan.name} · ${area}` };
}
