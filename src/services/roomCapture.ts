import type { ComponentType, Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { RoomCounts, RoomInstruction } from '@/domain/scan/roomScanFlow';
import type { CaptureErrorEvent } from '@/domain/scan/scanError';

export interface RoomCaptureViewHandle {
  /** Leads to `onRoomCaptured` or `onCaptureError`. The camera keeps tracking its position. */
  finishRoom(): Promise<void>;
  /** Starts another room in the same coordinate frame. */
  startRoom(): Promise<void>;
}

export interface RoomCaptureViewProps {
  ref?: Ref<RoomCaptureViewHandle>;
  style?: StyleProp<ViewStyle>;
  onCountsChange: (counts: RoomCounts) => void;
  onInstructionChange: (event: { instruction: RoomInstruction }) => void;
  /** `json` is RoomPlan's `CapturedRoom`. */
  onRoomCaptured: (event: { json: string }) => void;
  /** The current room has ended without a result. */
  onCaptureError: (event: CaptureErrorEvent) => void;
}

export interface RoomCapture {
  /** Resolves with false on Android and without LiDAR. Use the other members only after true. */
  isSupported(): Promise<boolean>;
  /** Draws the camera feed and live outlines, and starts the first room when it is mounted. */
  RoomCaptureView: ComponentType<RoomCaptureViewProps>;
  /** Takes the JSON of rooms from one view, and resolves with that of their `CapturedStructure`. */
  mergeRooms(rooms: readonly string[]): Promise<string>;
}
