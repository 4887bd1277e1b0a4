import { useKeepAwake } from 'expo-keep-awake';
import { useImperativeHandle, useRef } from 'react';
import { Platform } from 'react-native';

import type { SurfaceHit } from '@/domain/ar/surface';
import type { ArService, ArViewProps } from '@/services/ar';

import {
  requireSpatialArModule,
  requireSpatialArView,
  type NativeSurfaceHit,
  type SpatialArViewMethods,
} from '../../../modules/spatial/src/SpatialAr';

export function createDeviceAr(): ArService {
  const nativeModule = requireSpatialArModule();
  const NativeArView = requireSpatialArView();

  function ArView({ ref, isOcclusionEnabled = true, ...props }: ArViewProps) {
    const nativeRef = useRef<SpatialArViewMethods>(null);
    useKeepAwake();

    useImperativeHandle(ref, () => {
      function getNativeView(): SpatialArViewMethods {
        if (!nativeRef.current) throw new Error('ArView is not mounted');
        return nativeRef.current;
      }

      return {
        raycastSurface: async (point) => normalizeHit(await getNativeView().raycastSurface(point)),
        hitTestEntity: async (point) => (await getNativeView().hitTestEntity(point)) ?? null,
        projectPoints: async (positions) => {
          const points = await getNativeView().projectPoints(positions);
          return points.map(({ x, y, isInFront }) => (isInFront ? { x, y } : null));
        },
        captureScreenshot: async () => getNativeView().captureScreenshot(),
      };
    }, []);

    return (
      <NativeArView
        ref={nativeRef}
        style={props.style}
        entities={props.entities}
        reticleSurface={props.reticleSurface}
        isOcclusionEnabled={isOcclusionEnabled}
        onTrackingChange={({ nativeEvent }) => {
          props.onTrackingChange({ state: nativeEvent.state });
        }}
        onReticleChange={({ nativeEvent }) => {
          props.onReticleChange({ hit: normalizeHit(nativeEvent.hit) });
        }}
        onEntityLoad={({ nativeEvent: { id, errorMessage } }) => {
          props.onEntityLoad({ id, errorMessage: errorMessage ?? null });
        }}
        onSessionError={({ nativeEvent: { code, message } }) => {
          props.onSessionError({ code, message });
        }}
      />
    );
  }

  return {
    modelFormat: Platform.OS === 'ios' ? 'usdz' : 'glb',
    isSupported: () => nativeModule.isSupported(),
    ArView,
  };
}

function normalizeHit(hit: NativeSurfaceHit | null | undefined): SurfaceHit | null {
  return hit ? { ...hit, lowestPlaneY: hit.lowestPlaneY ?? null } : null;
}
