import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { nameRooms } from '@/domain/roomPlan/roomNames';
import type { RoomPlan } from '@/domain/roomPlan/roomPlan';
import { buildFloorTopology, type FloorTopology, type Room } from '@/domain/roomPlan/rooms';
import { useStores } from '@/hooks/useAppContext';

export interface RoomChoice {
  key: string;
  plan: RoomPlan;
  topology: FloorTopology;
  room: Room;
  /** The name of each room in `plan`. */
  roomNames: Map<Room, string>;
}

/** Returns every closed room of the user's plans, the latest plan and its largest room first. */
export function useRoomChoices(): RoomChoice[] {
  const { t } = useTranslation();
  const plans = useStore(useStores().roomPlans, (state) => state.records);

  return useMemo(
    () =>
      [...plans.values()]
        .sort((a, b) => b.updatedAt.localeCompare(a.updatedAt))
        .flatMap((plan) => {
          const topology = buildFloorTopology(plan);
          const roomNames = nameRooms(topology.rooms, plan.roomLabels, (number) =>
            topology.rooms.length === 1 ? plan.name : t('fit.roomNumber', { number }),
          );
          return topology.rooms.map((room, index) => ({
            key: `${plan.id}/${index}`,
            plan,
            topology,
            room,
            roomNames,
          }));
        }),
    [plans, t],
  );
}
