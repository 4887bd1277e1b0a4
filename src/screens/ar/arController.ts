import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ScreenPoint } from '@/domain/ar/geometry';
import {
  getSelectedPlacement,
  INITIAL_SESSION,
  reduceSession,
  type ArSession,
  type ArSessionAction,
} from '@/domain/ar/session';
import type { ArViewHandle } from '@/services/ar';
import type { Haptics } from '@/services/haptics';

/** Turns touches into session actions, by asking the AR view what lies under them. */
export interface ArController {
  store: StoreApi<ArSession>;
  dispatch: (action: ArSessionAction) => void;
  /** The AR view's `ref`. */
  attachView: (view: ArViewHandle | null) => void;
  getView: () => ArViewHandle;
  tap: (point: ScreenPoint) => Promise<void>;
  /** Records the touch, which may still become a tap or a two-finger gesture. */
  prepareDrag: (point: ScreenPoint) => void;
  drag: (point: ScreenPoint) => Promise<void>;
  startRotation: () => void;
  /** `clockwiseRad` is the total since `startRotation`. */
  rotate: (clockwiseRad: number) => void;
  startPinch: () => void;
  /** `factor` is the total since `startPinch`. */
  pinch: (factor: number) => void;
}

interface DragState {
  touchPoint: ScreenPoint;
  /** From the finger to the item's contact point, or null when the finger is on no item. */
  grabOffset?: Promise<ScreenPoint | null>;
}

export function createArController({ haptics }: { haptics: Haptics }): ArController {
  const store = createStore<ArSession>(() => INITIAL_SESSION);
  let view: ArViewHandle | null = null;
  let dragState: DragState | null = null;
  let startYawRad = 0;
  let startUserScale = 1;

  function dispatch(action: ArSessionAction): void {
    store.setState((session) => reduceSession(session, action));
  }

  function getView(): ArViewHandle {
    if (!view) throw new Error('ArView is not mounted');
    return view;
  }

  async function selectEntityAt(point: ScreenPoint): Promise<boolean> {
    if (store.getState().pendingItem) return false;
    const id = await getView().hitTestEntity(point);
    if (id === null) return false;
    dispatch({ type: 'select', id });
    haptics.play('selection');
    return true;
  }

  async function grabEntityAt(point: ScreenPoint): Promise<ScreenPoint | null> {
    const selection = (await selectEntityAt(point)) ? getSelectedPlacement(store.getState()) : null;
    if (!selection) return null;
    const [contactPoint] = await getView().projectPoints([selection.contactPoint]);
    return contactPoint
      ? { x: contactPoint.x - point.x, y: contactPoint.y - point.y }
      : { x: 0, y: 0 };
  }

  return {
    store,
    dispatch,
    getView,
    attachView(handle) {
      view = handle;
    },

    async tap(point) {
      if (await selectEntityAt(point)) return;
      const hit = await getView().raycastSurface(point);
      const previousSession = store.getState();
      dispatch({ type: 'tapSurface', hit });
      const { rejection, placements } = store.getState();
      if (placements !== previousSession.placements) haptics.play('success');
      else if (rejection !== null) haptics.play('warning');
    },

    prepareDrag(touchPoint) {
      dragState = { touchPoint };
    },
    async drag(point) {
      if (!dragState) return;
      dragState.grabOffset ??= grabEntityAt(dragState.touchPoint);
      const offset = await dragState.grabOffset;
      if (!offset) return;
      // Casting from the contact point keeps the item from jumping to the finger.
      const hit = await getView().raycastSurface({ x: point.x + offset.x, y: point.y + offset.y });
      if (hit) dispatch({ type: 'drag', hit });
    },

    startRotation() {
      startYawRad = getSelectedPlacement(store.getState())?.yawRad ?? 0;
    },
    rotate(clockwiseRad) {
      dispatch({ type: 'rotate', yawRad: startYawRad - clockwiseRad });
    },
    startPinch() {
      startUserScale = getSelectedPlacement(store.getState())?.userScale ?? 1;
    },
    pinch(factor) {
      dispatch({ type: 'scale', userScale: startUserScale * factor });
    },
  };
}
