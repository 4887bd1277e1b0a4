export type RoomInstruction =
  'normal' | 'move_closer' | 'move_away' | 'slow_down' | 'turn_on_light' | 'low_texture';

export interface RoomCounts {
  wallCount: number;
  doorCount: number;
  windowCount: number;
}

export interface RoomScanFlow {
  step: 'scanning' | 'finishingRoom' | 'finishingLastRoom' | 'betweenRooms' | 'merging' | 'failed';
  /** RoomPlan's JSON for each finished room. No failure removes one. */
  rooms: readonly string[];
  /** What has been found in the room being scanned. */
  counts: RoomCounts;
  instruction: RoomInstruction;
  /** Set while `step` is `failed`. */
  error: unknown;
}

export type RoomScanEvent =
  | { type: 'setCounts'; counts: RoomCounts }
  | { type: 'setInstruction'; instruction: RoomInstruction }
  | { type: 'finishRoom' }
  | { type: 'addRoom'; json: string }
  | { type: 'startRoom' }
  | { type: 'finishScan' }
  | { type: 'fail'; error: unknown };

export const INITIAL_ROOM_SCAN: RoomScanFlow = {
  step: 'scanning',
  rooms: [],
  counts: { wallCount: 0, doorCount: 0, windowCount: 0 },
  instruction: 'normal',
  error: null,
};

/** An event that does not apply to the current step, such as a late native one, is ignored. */
export function reduceRoomScan(flow: RoomScanFlow, event: RoomScanEvent): RoomScanFlow {
  const { step, rooms } = flow;
  switch (event.type) {
    case 'setCounts':
      return step === 'scanning' ? { ...flow, counts: event.counts } : flow;
    case 'setInstruction':
      return step === 'scanning' ? { ...flow, instruction: event.instruction } : flow;
    case 'finishRoom':
      return canFinishRoom(flow) ? { ...flow, step: 'finishingRoom' } : flow;
    case 'addRoom': {
      if (step !== 'finishingRoom' && step !== 'finishingLastRoom') return flow;
      const nextStep = step === 'finishingRoom' ? 'betweenRooms' : 'merging';
      return { ...flow, step: nextStep, rooms: [...rooms, event.json] };
    }
    case 'startRoom':
      return step === 'betweenRooms' || step === 'failed' ? { ...INITIAL_ROOM_SCAN, rooms } : flow;
    case 'finishScan':
      if (!canFinishScan(flow)) return flow;
      return { ...flow, step: canFinishRoom(flow) ? 'finishingLastRoom' : 'merging', error: null };
    case 'fail':
      return { ...flow, step: 'failed', error: event.error };
  }
}

export function canFinishRoom({ step, counts }: RoomScanFlow): boolean {
  return step === 'scanning' && counts.wallCount > 0;
}

export function canFinishScan(flow: RoomScanFlow): boolean {
  return canFinishRoom(flow) || (flow.rooms.length > 0 && !isRoomScanBusy(flow));
}

export function isRoomScanBusy({ step }: RoomScanFlow): boolean {
  return step === 'finishingRoom' || step === 'finishingLastRoom' || step === 'merging';
}
