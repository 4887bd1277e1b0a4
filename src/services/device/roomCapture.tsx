import { useKeepAwake } from 'expo-keep-awake';

import {
  findRoomCaptureModule,
  requireRoomCaptureView,
} from '../../../modules/spatial/src/SpatialRoomCapture';
import type { RoomCapture, RoomCaptureViewProps } from '../roomCapture';
import { throwUnsupported } from './unsupportedCapture';

export function createDeviceRoomCapture(): RoomCapture {
  const nativeModule = findRoomCaptureModule();
  if (!nativeModule) {
    return {
      isSupported: () => Promise.resolve(false),
      RoomCaptureView: throwUnsupported,
      mergeRooms: throwUnsupported,
    };
  }
  const NativeView = requireRoomCaptureView();

  function RoomCaptureView({ ref, style, ...listeners }: RoomCaptureViewProps) {
    useKeepAwake();
    return (
      <NativeView
        ref={ref}
        style={style}
        onCountsChange={({ nativeEvent }) => {
          listeners.onCountsChange(nativeEvent);
        }}
        onInstructionChange={({ nativeEvent }) => {
          listeners.onInstructionChange(nativeEvent);
        }}
        onRoomCaptured={({ nativeEvent }) => {
          listeners.onRoomCaptured(nativeEvent);
        }}
        onCaptureError={({ nativeEvent }) => {
          listeners.onCaptureError(nativeEvent);
        }}
      />
    );
  }

  return {
    isSupported: () => nativeModule.isSupported(),
    RoomCaptureView,
    mergeRooms: (rooms) => nativeModule.mergeRooms(rooms),
  };
}
