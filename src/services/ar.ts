import type { ComponentType, Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { Quaternion, ScreenPoint, Vector3 } from '@/domain/ar/geometry';
import type { TrackingState } from '@/domain/ar/session';
import type { SurfaceHit } from '@/domain/ar/surface';

/** A model file in the scene. The file is in meters, with its base center at the origin. */
export interface ArEntity {
  id: string;
  /** An absolute URI of a file in `ArService.modelFormat`. */
  fileUri: string;
  scale: number;
  position: Vector3;
  orientation: Quaternion;
}

/** The planes on which the reticle is drawn. */
export type ReticleSurface = 'horizontal' | 'vertical' | 'none';

export type ArSessionErrorCode = 'camera_unavailable' | 'install_required' | 'session_failed';

export interface TrackingChangeEvent {
  state: TrackingState;
}

interface ReticleChangeEvent {
  /** The surface at the center of the view, whatever `reticleSurface` is. */
  hit: SurfaceHit | null;
}

export interface EntityLoadEvent {
  id: string;
  /** Null when the file loaded. */
  errorMessage: string | null;
}

export interface SessionErrorEvent {
  code: ArSessionErrorCode;
  message: string;
}

export interface ArViewHandle {
  /** Resolves with the nearest detected plane under `point`. Entities do not block the ray. */
  raycastSurface(point: ScreenPoint): Promise<SurfaceHit | null>;
  /** Resolves with the ID of the nearest entity under `point`. */
  hitTestEntity(point: ScreenPoint): Promise<string | null>;
  /** Resolves with one point for each position, or null for a position behind the camera. */
  projectPoints(positions: Vector3[]): Promise<(ScreenPoint | null)[]>;
  /** Resolves with the URI of a temporary JPEG of the camera image and entities. */
  captureScreenshot(): Promise<string>;
}

export interface ArViewProps {
  ref?: Ref<ArViewHandle>;
  style?: StyleProp<ViewStyle>;
  entities: readonly ArEntity[];
  reticleSurface: ReticleSurface;
  /** Hides entities behind real objects, on a phone that measures depth. Defaults to true. */
  isOcclusionEnabled?: boolean;
  onTrackingChange: (event: TrackingChangeEvent) => void;
  /** Fires when the center of the view enters or leaves a plane, not on every frame. */
  onReticleChange: (event: ReticleChangeEvent) => void;
  onEntityLoad: (event: EntityLoadEvent) => void;
  onSessionError: (event: SessionErrorEvent) => void;
}

export interface ArService {
  /** The only file format that `ArView` loads: USDZ on iOS, uncompressed GLB elsewhere. */
  modelFormat: 'glb' | 'usdz';
  isSupported(): Promise<boolean>;
  /** Holds the camera from mount to unmount. Mount it only after camera access is granted. */
  ArView: ComponentType<ArViewProps>;
}
