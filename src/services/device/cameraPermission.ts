import { Camera } from 'expo-camera';

import type { CameraPermission } from '../cameraPermission';

export function createDeviceCameraPermission(): CameraPermission {
  return {
    requestAccess: async () => (await Camera.requestCameraPermissionsAsync()).granted,
    hasAccess: async () => (await Camera.getCameraPermissionsAsync()).granted,
  };
}
