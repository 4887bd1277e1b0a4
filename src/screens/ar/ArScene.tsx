import { useEffect, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { getMount, type ArItem } from '@/domain/ar/arItem';
import { computeSceneEntities, supportsOcclusion } from '@/domain/ar/sceneEntities';
import { useServices } from '@/hooks/useAppContext';
import type { ArSessionErrorCode, EntityLoadEvent, ReticleSurface } from '@/services/ar';

import type { ArController } from './arController';
import { GestureLayer } from './GestureLayer';

interface ArSceneProps {
  controller: ArController;
  onEntityError: (item: ArItem, message: string) => void;
  onSessionError: (code: ArSessionErrorCode) => void;
}

const HINT_DURATION_MS = 6000;

/** Connects the platform's AR view to the session. */
export function ArScene({ controller, onEntityError, onSessionError }: ArSceneProps) {
  const { ar, fileStorage } = useServices();
  const { store, dispatch, attachView } = controller;
  const { placements, pendingItem, rejection } = useStore(store);
  const entities = useMemo(
    () =>
      computeSceneEntities(placements).map(({ path, ...entity }) => ({
        ...entity,
        fileUri: fileStorage.getUri(path),
      })),
    [placements, fileStorage],
  );

  useEffect(() => {
    if (rejection === null) return;
    const timer = setTimeout(() => {
      dispatch({ type: 'clearRejection' });
    }, HINT_DURATION_MS);
    return () => {
      clearTimeout(timer);
    };
  }, [rejection, dispatch]);

  function handleEntityLoad({ id, errorMessage }: EntityLoadEvent): void {
    const placement = store.getState().placements.find((candidate) => candidate.id === id);
    if (!placement) return;
    dispatch({ type: errorMessage === null ? 'markLoaded' : 'remove', id });
    if (errorMessage !== null) onEntityError(placement.item, errorMessage);
  }

  return (
    <>
      <ar.ArView
        ref={attachView}
        style={StyleSheet.absoluteFill}
        entities={entities}
        reticleSurface={getReticleSurface(pendingItem)}
        isOcclusionEnabled={supportsOcclusion(placements)}
        onTrackingChange={({ state }) => {
          dispatch({ type: 'setTracking', tracking: state });
        }}
        onReticleChange={({ hit }) => {
          dispatch({ type: 'aim', hit });
        }}
        onEntityLoad={handleEntityLoad}
        onSessionError={({ code }) => {
          onSessionError(code);
        }}
      />
      <GestureLayer controller={controller} />
    </>
  );
}

function getReticleSurface(pendingItem: ArItem | null): ReticleSurface {
  if (!pendingItem) return 'none';
  return getMount(pendingItem) === 'wall' ? 'vertical' : 'horizontal';
}
