import { useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';

import {
  computeDistanceM,
  computeDotProduct,
  scaleVector,
  type ScreenPoint,
  type Vector3,
} from '@/domain/ar/geometry';
import type { SurfaceHit } from '@/domain/ar/surface';
import type {
  ArEntity,
  ArService,
  ArSessionErrorCode,
  ArViewHandle,
  ArViewProps,
} from '@/services/ar';

import type { ScenarioStore } from '../scenario';
import { createFakeRoom, FAKE_VIEW_SIZE } from './fakeRoom';
import type { FakeFileStorage } from './fileStorage';

/** The fake reads no geometry, so an entity is hit within this distance of its origin. */
const ENTITY_RADIUS_M = 0.3;
const VIEW_CENTER = { x: FAKE_VIEW_SIZE.width / 2, y: FAKE_VIEW_SIZE.height / 2 };

export interface FakeAr extends ArService {
  /** Turns the camera toward `position`. Call it inside `act`. */
  aimAt: (position: Vector3) => void;
  /** Returns where to tap to hit `position`. */
  getScreenPoint: (position: Vector3) => ScreenPoint;
  getEntities: () => readonly ArEntity[];
  isCameraInUse: () => boolean;
  /** Fails the mounted view's session. Call it inside `act`. */
  failSession: (code: ArSessionErrorCode) => void;
  /** Makes the view reject every file that it loads from now on. */
  setEntityLoadError: (errorMessage: string | null) => void;
}

export function createFakeAr(options: {
  scenario: ScenarioStore;
  fileStorage: FakeFileStorage;
}): FakeAr {
  const { scenario, fileStorage } = options;
  const room = createFakeRoom();
  const aimStore = createStore(() => ({ hit: room.raycastSurface(VIEW_CENTER) }));
  const mountedProps = new Set<ArViewProps>();
  let entityLoadError: string | null = null;

  const getEntities = () => [...mountedProps].flatMap((props) => props.entities);

  const handle: ArViewHandle = {
    raycastSurface: (point) =>
      Promise.resolve(scenario.getState().isTrackingLost ? null : room.raycastSurface(point)),
    hitTestEntity(point) {
      const { direction } = room.createRay(point);
      const entity = getEntities().find(({ position }) => {
        const nearestPoint = scaleVector(direction, computeDotProduct(position, direction));
        return computeDistanceM(nearestPoint, position) <= ENTITY_RADIUS_M;
      });
      return Promise.resolve(entity?.id ?? null);
    },
    projectPoints: (positions) => Promise.resolve(positions.map(room.projectPoint)),
    captureScreenshot: () =>
      Promise.resolve(fileStorage.addExternalFile('screenshot.jpg', new Uint8Array([0xff, 0xd8]))),
  };

  function ArView(props: ArViewProps) {
    const { ref, style, entities } = props;
    const isTrackingLost = useStore(scenario, (state) => state.isTrackingLost);
    const aimedHit = useStore(aimStore, (state) => state.hit);
    const loadedIds = useRef(new Set<string>());
    useImperativeHandle(ref, () => handle, []);

    const reportTracking = useEffectEvent((isLost: boolean, hit: SurfaceHit | null) => {
      props.onTrackingChange({ state: isLost ? 'lost' : 'tracking' });
      props.onReticleChange({ hit: isLost ? null : hit });
    });
    const reportLoad = useEffectEvent(({ id, fileUri }: ArEntity) => {
      const errorMessage = fileStorage.readUri(fileUri) ? entityLoadError : `No file at ${fileUri}`;
      props.onEntityLoad({ id, errorMessage });
    });

    useEffect(() => {
      mountedProps.add(props);
      return () => void mountedProps.delete(props);
    }, [props]);
    useEffect(() => {
      reportTracking(isTrackingLost, aimedHit);
    }, [isTrackingLost, aimedHit]);
    useEffect(() => {
      const newEntities = entities.filter(({ id }) => !loadedIds.current.has(id));
      loadedIds.current = new Set(entities.map(({ id }) => id));
      for (const entity of newEntities) reportLoad(entity);
    }, [entities]);

    return <View testID="ar-view" style={style} />;
  }

  return {
    modelFormat: 'usdz',
    isSupported: () => Promise.resolve(scenario.getState().hasAr),
    ArView,
    aimAt(position) {
      room.aimAt(position);
      aimStore.setState({ hit: room.raycastSurface(VIEW_CENTER) });
    },
    getScreenPoint(position) {
      const point = room.projectPoint(position);
      if (!point) throw new Error(`position ${JSON.stringify(position)} is behind the camera`);
      return point;
    },
    getEntities,
    isCameraInUse: () => mountedProps.size > 0,
    failSession(code) {
      for (const props of mountedProps)
        props.onSessionError({ code, message: 'Simulated failure' });
    },
    setEntityLoadError(errorMessage) {
      entityLoadError = errorMessage;
    },
  };
}
