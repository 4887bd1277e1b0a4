import { useEffect, useImperativeHandle } from 'react';
import { View } from 'react-native';

import type { Camera, CameraViewProps } from '@/services/camera';

import type { FakeFileStorage } from './fileStorage';
import { encodeFakeImage } from './imageEditor';

export function createFakeCamera({ fileStorage }: { fileStorage: FakeFileStorage }): Camera {
  function takePhoto(): Promise<string> {
    const bytes = encodeFakeImage({ widthPx: 3024, heightPx: 4032 });
    return Promise.resolve(fileStorage.addExternalFile('photo.jpg', bytes));
  }

  function CameraView({ ref, style, onReady }: CameraViewProps) {
    useImperativeHandle(ref, () => ({ takePhoto }), []);
    useEffect(() => {
      onReady();
    }, [onReady]);
    return <View style={style} />;
  }

  return { CameraView };
}
