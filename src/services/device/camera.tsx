import { CameraView as ExpoCameraView } from 'expo-camera';
import { useImperativeHandle, useRef } from 'react';

import type { Camera, CameraViewProps } from '@/services/camera';

export function createDeviceCamera(): Camera {
  return { CameraView };
}

function CameraView({ ref, style, onReady, onError }: CameraViewProps) {
  const cameraRef = useRef<ExpoCameraView>(null);

  useImperativeHandle(
    ref,
    () => ({
      async takePhoto() {
        if (!cameraRef.current) throw new Error('CameraView is not mounted');
        return (await cameraRef.current.takePictureAsync()).uri;
      },
    }),
    [],
  );

  return (
    <ExpoCameraView
      ref={cameraRef}
      style={style}
      facing="back"
      onCameraReady={onReady}
      onMountError={onError}
    />
  );
}
