import type { ComponentType, Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { CaptureStatus } from '@/domain/scan/objectScanFlow';
import type { CaptureErrorEvent } from '@/domain/scan/scanError';

/** Two `FileStorage` directories. Both are missing or empty when a capture starts. */
export interface CaptureDirectories {
  images: string;
  checkpoints: string;
}

export interface ObjectCaptureViewHandle {
  /** Shows the bounding box. Resolves with false when no surface is under the view's center. */
  startDetecting(): Promise<boolean>;
  resetDetection(): Promise<void>;
  startCapturing(): Promise<void>;
  /** Empties the coverage ring. After a flip the state returns to `ready` for a new box. */
  beginPass(isFlipped: boolean): Promise<void>;
  /** Leads to the state `completed` once every photo is on disk. */
  finish(): Promise<void>;
}

export interface ObjectCaptureViewProps {
  ref?: Ref<ObjectCaptureViewHandle>;
  style?: StyleProp<ViewStyle>;
  directories: CaptureDirectories;
  onStatusChange: (status: CaptureStatus) => void;
  /** The capture has ended. */
  onCaptureError: (event: CaptureErrorEvent) => void;
}

export interface ReconstructionProgress {
  stage: 'preparing' | 'aligning' | 'meshing' | 'texturing';
  /** From 0 to 1, over all stages. */
  fraction: number;
}

export interface ReconstructionOptions {
  signal: AbortSignal;
  onProgress: (progress: ReconstructionProgress) => void;
}

export interface ObjectCapture {
  /** Resolves with false on Android and without LiDAR. Use the other members only after true. */
  isSupported(): Promise<boolean>;
  /** Draws the camera feed, bounding box and coverage ring. Unmount it before `reconstruct`. */
  ObjectCaptureView: ComponentType<ObjectCaptureViewProps>;
  /** Writes a USDZ in meters to `outputPath`. Also rejects when `signal` aborts. */
  reconstruct(
    request: { directories: CaptureDirectories; outputPath: string },
    options: ReconstructionOptions,
  ): Promise<void>;
}
