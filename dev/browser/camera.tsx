import { useImperativeHandle, useState } from 'react';
import { View } from 'react-native';

import type { Camera, CameraViewProps } from '@/services/camera';

import { SimulatedLabel } from '../simulated-ar/SimulatedLabel';
import { paintRugPhoto } from './paintPhotos';

/** A camera that always points at a rug. */
export function createBrowserCamera(): Camera {
  return { CameraView };
}

function CameraView({ ref, style, onReady }: CameraViewProps) {
  const [uri] = useState(paintRugPhoto);
  useImperativeHandle(ref, () => ({ takePhoto: () => Promise.resolve(uri) }), [uri]);

  return (
    <View style={style}>
      <img
        src={uri}
        alt=""
        onLoad={onReady}
        style={{ width: '100%', height: '100%', objectFit: 'cover' }}
      />
      <SimulatedLabel text="Simulated camera" />
    </View>
  );
}
