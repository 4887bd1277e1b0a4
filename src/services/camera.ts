import type { ComponentType, Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export interface CameraViewHandle {
  /** Resolves with the URI of a temporary JPEG. Call it only after `onReady`. */
  takePhoto(): Promise<string>;
}

export interface CameraViewProps {
  ref?: Ref<CameraViewHandle>;
  style?: StyleProp<ViewStyle>;
  onReady: () => void;
  /** The camera could not start. */
  onError: () => void;
}

export interface Camera {
  /** The back camera's preview. Mount it only after camera access is granted. */
  CameraView: ComponentType<CameraViewProps>;
}
