import { useKeepAwake } from 'expo-keep-awake';

import { ScanError } from '@/domain/scan/scanError';

import {
  findObjectCaptureModule,
  requireObjectCaptureView,
  type NativeDirectories,
} from '../../../modules/spatial/src/SpatialObjectCapture';
import type { FileStorage } from '../fileStorage';
import type { CaptureDirectories, ObjectCapture, ObjectCaptureViewProps } from '../objectCapture';
import { throwUnsupported } from './unsupportedCapture';

export function createDeviceObjectCapture(options: { fileStorage: FileStorage }): ObjectCapture {
  const { fileStorage } = options;
  const nativeModule = findObjectCaptureModule();
  if (!nativeModule) {
    return {
      isSupported: () => Promise.resolve(false),
      ObjectCaptureView: throwUnsupported,
      reconstruct: throwUnsupported,
    };
  }
  const NativeView = requireObjectCaptureView();

  function toNativeDirectories({ images, checkpoints }: CaptureDirectories): NativeDirectories {
    return {
      imagesUri: fileStorage.getUri(images),
      checkpointsUri: fileStorage.getUri(checkpoints),
    };
  }

  function ObjectCaptureView({ ref, style, directories, ...listeners }: ObjectCaptureViewProps) {
    useKeepAwake();
    return (
      <NativeView
        ref={ref}
        style={style}
        directories={toNativeDirectories(directories)}
        onStatusChange={({ nativeEvent }) => {
          listeners.onStatusChange(nativeEvent);
        }}
        onCaptureError={({ nativeEvent }) => {
          listeners.onCaptureError(nativeEvent);
        }}
      />
    );
  }

  return {
    isSupported: () => nativeModule.isSupported(),
    ObjectCaptureView,
    async reconstruct({ directories, outputPath }, { signal, onProgress }) {
      if (signal.aborted) throw new ScanError('scan_processing_failed', 'signal is aborted');
      const cancel = () => void nativeModule.cancelReconstruction();
      const subscription = nativeModule.addListener('onReconstructionProgress', onProgress);
      signal.addEventListener('abort', cancel);
      try {
        const outputUri = fileStorage.getUri(outputPath);
        await nativeModule.reconstruct(toNativeDirectories(directories), outputUri);
      } catch (cause) {
        throw new ScanError('scan_processing_failed', String(cause), { cause });
      } finally {
        signal.removeEventListener('abort', cancel);
        subscription.remove();
      }
    },
  };
}
