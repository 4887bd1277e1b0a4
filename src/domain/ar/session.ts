import { getMount, isRoomItem, type ArItem, type Mount } from './arItem';
import {
  createPlacement,
  dragPlacement,
  movePlacement,
  rotatePlacement,
  scalePlacement,
  type ArPlacement,
} from './placement';
import { classifySurface, type SurfaceHit, type SurfaceKind } from './surface';

export type TrackingState = 'initializing' | 'tracking' | 'lost';

/** Why the last tap placed nothing: no detected surface, or a surface other than this mount. */
type Rejection = 'no_surface' | Mount;

export interface ArSession {
  tracking: TrackingState;
  /** The kind of surface at the center of the view. */
  aimedSurface: SurfaceKind | null;
  /** The item that the next tap places. */
  pendingItem: ArItem | null;
  placements: readonly ArPlacement[];
  selectedId: string | null;
  rejection: Rejection | null;
  /** The number of placements ever made, from which IDs are derived. */
  placementCount: number;
}

export type ArSessionAction =
  | { type: 'setTracking'; tracking: TrackingState }
  | { type: 'aim'; hit: SurfaceHit | null }
  | { type: 'setPendingItem'; item: ArItem | null }
  | { type: 'tapSurface'; hit: SurfaceHit | null }
  | { type: 'clearRejection' }
  | { type: 'markLoaded'; id: string }
  | { type: 'select'; id: string }
  | { type: 'remove'; id: string }
  | { type: 'drag'; hit: SurfaceHit }
  | { type: 'rotate'; yawRad: number }
  | { type: 'scale'; userScale: number }
  | { type: 'setScaleLocked'; isScaleLocked: boolean }
  | { type: 'setRoomKind'; kind: 'room' | 'tabletopRoom' };

export const INITIAL_SESSION: ArSession = {
  tracking: 'initializing',
  aimedSurface: null,
  pendingItem: null,
  placements: [],
  selectedId: null,
  rejection: null,
  placementCount: 0,
};

export function reduceSession(session: ArSession, action: ArSessionAction): ArSession {
  switch (action.type) {
    case 'setTracking':
      return { ...session, tracking: action.tracking };
    case 'aim':
      return { ...session, aimedSurface: action.hit && classifySurface(action.hit) };
    case 'setPendingItem':
      return { ...session, pendingItem: action.item, rejection: null };
    case 'tapSurface':
      return tapSurface(session, action.hit);
    case 'clearRejection':
      return { ...session, rejection: null };
    case 'markLoaded':
      return updatePlacement(session, action.id, (placement) => ({ ...placement, isLoaded: true }));
    case 'select':
      return { ...session, selectedId: action.id, rejection: null };
    case 'remove':
      return removePlacement(session, action.id);
    case 'drag':
      return updateSelection(session, (placement) => dragPlacement(placement, action.hit));
    case 'rotate':
      return updateSelection(session, (placement) => rotatePlacement(placement, action.yawRad));
    case 'scale':
      return updateSelection(session, (placement) => scalePlacement(placement, action.userScale));
    case 'setScaleLocked':
      return updateSelection(session, (placement) => ({
        ...placement,
        isScaleLocked: action.isScaleLocked,
      }));
    case 'setRoomKind':
      return setRoomKind(session, action.kind);
  }
}

/** Returns null while an item is pending, because gestures and controls then belong to that item. */
export function getSelectedPlacement(session: ArSession): ArPlacement | null {
  if (session.pendingItem) return null;
  return session.placements.find(({ id }) => id === session.selectedId) ?? null;
}

/** Returns the item that a tap on a surface places or moves. */
export function getActiveItem(session: ArSession): ArItem | null {
  return session.pendingItem ?? getSelectedPlacement(session)?.item ?? null;
}

function tapSurface(session: ArSession, hit: SurfaceHit | null): ArSession {
  const item = getActiveItem(session);
  if (!item || session.tracking !== 'tracking') return session;
  if (!hit) return { ...session, rejection: 'no_surface' };

  const selection = getSelectedPlacement(session);
  if (selection) {
    const moved = movePlacement(selection, hit);
    if (!moved) return { ...session, rejection: getMount(item) };
    return { ...updateSelection(session, () => moved), rejection: null };
  }

  const placementCount = session.placementCount + 1;
  const placement = createPlacement(`placement-${placementCount}`, item, hit);
  if (!placement) return { ...session, rejection: getMount(item) };
  return {
    ...session,
    pendingItem: null,
    placements: [...session.placements, placement],
    selectedId: placement.id,
    rejection: null,
    placementCount,
  };
}

function removePlacement(session: ArSession, id: string): ArSession {
  const placements = session.placements.filter((placement) => placement.id !== id);
  const selectedId =
    session.selectedId === id ? (placements.at(-1)?.id ?? null) : session.selectedId;
  return { ...session, placements, selectedId, rejection: null };
}

/** The two sizes accept different surfaces, so a placed room is picked up to be placed again. */
function setRoomKind(session: ArSession, kind: 'room' | 'tabletopRoom'): ArSession {
  const item = getActiveItem(session);
  if (!item || !isRoomItem(item) || item.kind === kind) return session;

  const selection = getSelectedPlacement(session);
  const remaining = selection ? removePlacement(session, selection.id) : session;
  return { ...remaining, pendingItem: { ...item, kind }, rejection: null };
}

function updateSelection(
  session: ArSession,
  getNext: (placement: ArPlacement) => ArPlacement,
): ArSession {
  const selection = getSelectedPlacement(session);
  return selection ? updatePlacement(session, selection.id, getNext) : session;
}

function updatePlacement(
  session: ArSession,
  id: string,
  getNext: (placement: ArPlacement) => ArPlacement,
): ArSession {
  const placements = session.placements.map((placement) =>
    placement.id === id ? getNext(placement) : placement,
  );
  return { ...session, placements };
}
