'use dom';

import type { DOMProps } from 'expo/dom';
import { useEffect, useEffectEvent, useRef } from 'react';

import { answerQuery, type SessionAnswer, type SessionQuery } from './sessionQuery';
import { SimulatedLabel } from './SimulatedLabel';
import {
  createSimulatedSession,
  type SessionHost,
  type SessionInput,
  type SimulatedSession,
} from './simulatedSession';

declare global {
  interface Window {
    /** Lets a browser test aim the camera and measure the scene while an AR view is mounted. */
    simulatedAr?: SimulatedSession;
  }
}

interface SimulatedRoomPageProps extends SessionInput, SessionHost {
  dom?: DOMProps;
  /** Each stays in the list until its answer has arrived. */
  queries: readonly (SessionQuery & { id: number })[];
  onAnswer: (queryId: number, answer: SessionAnswer) => void;
}

const TURN_STEP_RAD = 0.04;
const KEY_DIRECTIONS: Partial<Record<string, [left: number, up: number]>> = {
  ArrowLeft: [1, 0],
  ArrowRight: [-1, 0],
  ArrowUp: [0, 1],
  ArrowDown: [0, -1],
};

/** A WebView on a phone, and part of the page in the browser. Expo requires a default export. */
export default function SimulatedRoomPage(props: SimulatedRoomPageProps) {
  const { entities, reticleSurface, isTrackingLost, queries } = props;
  const containerRef = useRef<HTMLDivElement>(null);
  const onReticleChange = useEffectEvent(props.onReticleChange);
  const onEntityLoad = useEffectEvent(props.onEntityLoad);
  const onSessionError = useEffectEvent(props.onSessionError);
  const readDataUri = useEffectEvent(props.readDataUri);
  const onAnswer = useEffectEvent(props.onAnswer);

  useEffect(() => {
    if (!containerRef.current) return;
    const session = createSimulatedSession(containerRef.current, {
      onReticleChange,
      onEntityLoad,
      onSessionError,
      readDataUri,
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
    getSession().setInput({ entities, reticleSurface, isTrackingLost });
  }, [entities, reticleSurface, isTrackingLost]);

  useEffect(() => {
    for (const query of queries) onAnswer(query.id, answerQuery(getSession(), query));
  }, [queries]);

  return (
    <>
      <div ref={containerRef} style={{ position: 'absolute', inset: 0, overflow: 'hidden' }} />
      <SimulatedLabel text="Simulated room · arrow keys to look" />
    </>
  );
}

function getSession(): SimulatedSession {
  if (!window.simulatedAr) throw new Error('SimulatedRoomPage is not mounted');
  return window.simulatedAr;
}

function turnCamera(event: KeyboardEvent): void {
  const direction = KEY_DIRECTIONS[event.key];
  if (!direction || event.target instanceof HTMLInputElement) return;
  getSession().turnCamera(direction[0] * TURN_STEP_RAD, direction[1] * TURN_STEP_RAD);
}
