import { createLoopSpec, type RoomSpec } from '../factories/capturedRoom';
import { FLOOR_CORNERS, ROOM, TABLE } from '../simulated-ar/roomLayout';

const SESSION_YAW_DEG = 23;
const EXTRA_ROOM_WIDTH_M = 3;
const EXTRA_ROOM_DEPTH_M = 3.5;

/** The simulated AR room: 20 m², closed. */
export const LIVING_ROOM: RoomSpec = {
  ...createLoopSpec(FLOOR_CORNERS.map(({ x, z }) => [x, z])),
  name: 'living',
  yawDeg: SESSION_YAW_DEG,
  openings: [
    { kind: 'window', wallIndex: 3, centerM: 3.85, widthM: 1.2 },
    { kind: 'door', wallIndex: 2, centerM: 0.8, widthM: 0.9 },
    { kind: 'opening', wallIndex: 1, centerM: 2, widthM: 1.1 },
  ],
  objects: [
    {
      category: 'table',
      center: [(TABLE.minX + TABLE.maxX) / 2, (TABLE.minZ + TABLE.maxZ) / 2],
      sizeM: [TABLE.maxX - TABLE.minX, TABLE.topY - ROOM.floorY, TABLE.maxZ - TABLE.minZ],
    },
    { category: 'sofa', center: [-2.2, -1.2], sizeM: [2, 0.8, 0.9], yawDeg: 270 },
  ],
  sections: [{ label: 'livingRoom', center: [-0.7, -2.1] }],
};

/** Each room after the first is 10.5 m², lies to the right of the last, and has an open side. */
export function getScannedRoom(roomIndex: number): RoomSpec {
  if (roomIndex === 0) return LIVING_ROOM;

  const minX = ROOM.maxX + (roomIndex - 1) * EXTRA_ROOM_WIDTH_M;
  const maxX = minX + EXTRA_ROOM_WIDTH_M;
  const maxZ = ROOM.minZ + EXTRA_ROOM_DEPTH_M;
  const { walls, floor } = createLoopSpec([
    [minX, ROOM.minZ],
    [maxX, ROOM.minZ],
    [maxX, maxZ],
    [minX, maxZ],
  ]);
  return {
    name: `room${roomIndex}`,
    yawDeg: SESSION_YAW_DEG,
    walls: walls.slice(0, 2),
    floor,
    openings: [{ kind: 'window', wallIndex: 0, centerM: 1.5, widthM: 1 }],
    objects: [
      { category: 'storage', center: [minX + 1.2, ROOM.minZ + 0.3], sizeM: [2.2, 0.9, 0.6] },
      { category: 'refrigerator', center: [maxX - 0.35, ROOM.minZ + 0.35], sizeM: [0.6, 1.8, 0.6] },
    ],
    sections: [{ label: 'kitchen', center: [minX + 1.5, ROOM.minZ + 2] }],
  };
}
