import { useEffect, useImperativeHandle, type ComponentType } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';

import type { RoomInstruction } from '@/domain/scan/roomScanFlow';
import type { CaptureErrorCode } from '@/domain/scan/scanError';
import type {
  RoomCapture,
  RoomCaptureViewHandle,
  RoomCaptureViewProps,
} from '@/services/roomCapture';

import { createCapturedRoom } from '../factories/capturedRoom';
import type { ScenarioStore } from '../scenario';
import { getScannedRoom } from '../simulated-scan/scannedRooms';

export interface FakeRoomScanState {
  isRunning: boolean;
  roomIndex: number;
  wallCount: number;
}

export interface FakeRoomCapture extends RoomCapture {
  /** Finds more walls of the current room, with their doors and windows. */
  detectWalls: (count: number) => void;
  giveInstruction: (instruction: RoomInstruction) => void;
  failCapture: (code: CaptureErrorCode) => void;
}

const INITIAL_STATE: FakeRoomScanState = { isRunning: true, roomIndex: 0, wallCount: 0 };
const ELEMENT_KEYS = [
  'walls',
  'doors',
  'windows',
  'openings',
  'floors',
  'objects',
  'sections',
] as const;

/** With `scanOutcome: 'failure'`, merging fails. `Feed` draws the camera image. */
export function createFakeRoomCapture(options: {
  scenario: ScenarioStore;
  Feed?: ComponentType<FakeRoomScanState>;
}): FakeRoomCapture {
  const { scenario, Feed } = options;
  const store = createStore(() => INITIAL_STATE);
  const mountedProps = new Set<RoomCaptureViewProps>();
  const roomsByJson = new Map<string, ReturnType<typeof createCapturedRoom>>();

  const handle: RoomCaptureViewHandle = {
    finishRoom() {
      const { roomIndex } = store.getState();
      const room = createCapturedRoom(getScannedRoom(roomIndex));
      const json = JSON.stringify(room);
      roomsByJson.set(json, room);
      store.setState({ isRunning: false, roomIndex: roomIndex + 1 });
      for (const props of mountedProps) props.onRoomCaptured({ json });
      return Promise.resolve();
    },
    startRoom() {
      store.setState({ isRunning: true, wallCount: 0 });
      return Promise.resolve();
    },
  };

  function RoomCaptureView(props: RoomCaptureViewProps) {
    const { ref, style } = props;
    const state = useStore(store);
    useImperativeHandle(ref, () => handle, []);
    useEffect(() => {
      mountedProps.add(props);
      return () => void mountedProps.delete(props);
    }, [props]);
    useEffect(
      () => () => {
        store.setState(INITIAL_STATE);
      },
      [],
    );
    return (
      <View testID="room-capture-view" style={style}>
        {Feed && <Feed {...state} />}
      </View>
    );
  }

  return {
    isSupported: () => Promise.resolve(scenario.getState().hasLidar),
    RoomCaptureView,
    mergeRooms(jsons) {
      if (scenario.getState().scanOutcome === 'failure') {
        return Promise.reject(new Error('Simulated invalidRoomLocation'));
      }
      const rooms = jsons.flatMap((json) => roomsByJson.get(json) ?? []);
      const elements = ELEMENT_KEYS.map((key) => [key, rooms.flatMap<object>((room) => room[key])]);
      return Promise.resolve(JSON.stringify({ ...Object.fromEntries(elements), rooms }));
    },
    detectWalls(count) {
      const state = store.getState();
      const { walls, openings = [] } = getScannedRoom(state.roomIndex);
      const wallCount = Math.min(state.wallCount + count, walls.length);
      const countOpenings = (kind: string) =>
        openings.filter((opening) => opening.kind === kind && opening.wallIndex < wallCount).length;
      store.setState({ wallCount });
      for (const props of mountedProps) {
        props.onCountsChange({
          wallCount,
          doorCount: countOpenings('door'),
          windowCount: countOpenings('window'),
        });
      }
    },
    giveInstruction(instruction) {
      for (const props of mountedProps) props.onInstructionChange({ instruction });
    },
    failCapture(code) {
      store.setState({ isRunning: false });
      for (const props of mountedProps)
        props.onCaptureError({ code, message: 'Simulated failure' });
    },
  };
}
