import { useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import type { ArService, ArViewProps } from '@/services/ar';

import type { ScenarioStore } from '../scenario';
import { SimulatedLabel } from './SimulatedLabel';
import { createSimulatedSession, type SimulatedSession } from './simulatedSession';

declare global {
  interface Window {
    /** Lets a browser test aim the camera and measure the scene while an AR view is mounted. */
    simulatedAr?: SimulatedSession;
  }
}

const TURN_STEP_RAD = 0.04;
const KEY_DIRECTIONS: Partial<Record<string, [left: number, up: number]>> = {
  ArrowLeft: [1, 0],
  ArrowRight: [-1, 0],
  ArrowUp: [0, 1],
  ArrowDown: [0, -1],
};

/** A three.js room that implements `ArView` in the browser preview. */
export function createSimulatedAr({ scenario }: { scenario: ScenarioStore }): ArService {
  function ArView({ ref, style, entities, reticleSurface, ...listeners }: ArViewProps) {
    const containerRef = useRef<HTMLDivElement>(null);
    const isTrackingLost = useStore(scenario, (state) => state.isTrackingLost);
    const onTrackingChange = useEffectEvent(listeners.onTrackingChange);
    const onReticleChange = useEffectEvent(listeners.onReticleChange);
    const onEntityLoad = useEffectEvent(listeners.onEntityLoad);

    useEffect(() => {
      if (!containerRef.current) return;
      const session = createSimulatedSession(containerRef.current, {
        onReticleChange,
        onEntityLoad,
      });
      window.simulatedAr = session;
      window.addEventListener('keydown', turnCamera);
      return () => {
        window.removeEventListener('keydown', turnCamera);
        delete window.simulatedAr;
        session.dispose();
      };
    }, []);

    useEffect(() => {
      onTrackingChange({ state: isTrackingLost ? 'lost' : 'tracking' });
    }, [isTrackingLost]);

    useEffect(() => {
      getSession().setInput({ entities, reticleSurface, isTrackingLost });
    }, [entities, reticleSurface, isTrackingLost]);

    useImperativeHandle(
      ref,
      () => ({
        raycastSurface: (point) => querySession((session) => session.raycastSurface(point)),
        hitTestEntity: (point) => querySession((session) => session.hitTestEntity(point)),
        projectPoints: (positions) =>
          querySession((session) => positions.map(session.projectPoint)),
        captureScreenshot: () => querySession((session) => session.captureScreenshot()),
      }),
      [],
    );

    return (
      <View style={style}>
        <div ref={containerRef} style={{ position: 'absolute', inset: 0, overflow: 'hidden' }} />
        <SimulatedLabel text="Simulated room · arrow keys to look" />
      </View>
    );
  }

  return {
    modelFormat: 'glb',
    isSupported: () => Promise.resolve(scenario.getState().hasAr),
    ArView,
  };
}

function getSession(): SimulatedSession {
  if (!window.simulatedAr) throw new Error('ArView is not mounted');
  return window.simulatedAr;
}

function querySession<Result>(query: (session: SimulatedSession) => Result): Promise<Result> {
  return Promise.resolve().then(() => query(getSession()));
}

function turnCamera(event: KeyboardEvent): void {
  const direction = KEY_DIRECTIONS[event.key];
  if (!direction || event.target instanceof HTMLInputElement) return;
  getSession().turnCamera(direction[0] * TURN_STEP_RAD, direction[1] * TURN_STEP_RAD);
}
