import type { SizeCm } from '../length';
import { computePerimeterCm } from '../roomPlan/geometry/polygon';
import { listOpeningRooms } from '../roomPlan/openings';
import { nameRooms } from '../roomPlan/roomNames';
import type { Opening } from '../roomPlan/roomPlan';
import { buildFloorTopology, findRoomAt, type Room } from '../roomPlan/rooms';
import type { PlanDocument } from './planDocument';

interface Schedules {
  rooms: { name: string; room: Room; perimeterCm: number; heightCm: number }[];
  openings: (Opening & { roomName: string })[];
  /** Items of one name and size in one room share a row. */
  furniture: (SizeCm & { name: string; roomName: string; count: number })[];
}

export function buildSchedules({ layout, texts }: PlanDocument): Schedules {
  const topology = buildFloorTopology(layout);
  const roomNames = nameRooms(topology.rooms, layout.roomLabels, texts.getRoomName);
  const joinRoomNames = (...rooms: (Room | null | undefined)[]) =>
    rooms.flatMap((room) => (room && roomNames.get(room)) ?? []).join(' / ');

  const furnitureRows = new Map<string, Schedules['furniture'][number]>();
  const namedObjects = layout.detectedObjects.map((object) => ({
    ...object,
    name: texts.getObjectName(object),
  }));
  for (const { name, widthCm, depthCm, heightCm, x, y } of [
    ...layout.placements,
    ...namedObjects,
  ]) {
    const row = {
      roomName: joinRoomNames(findRoomAt(topology.rooms, { x, y })),
      name,
      widthCm,
      depthCm,
      heightCm,
    };
    const key = JSON.stringify(row);
    furnitureRows.set(key, { ...row, count: (furnitureRows.get(key)?.count ?? 0) + 1 });
  }

  return {
    rooms: [...roomNames].map(([room, name]) => ({
      name,
      room,
      perimeterCm: computePerimeterCm(room.shell),
      heightCm: room.heightCm,
    })),
    openings: listOpeningRooms(layout, topology.rooms).map(({ opening, left, right }) => ({
      ...opening,
      roomName: joinRoomNames(left, right),
    })),
    furniture: [...furnitureRows.values()].sort((a, b) => a.roomName.localeCompare(b.roomName)),
  };
}
