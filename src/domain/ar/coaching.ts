import { acceptsSurface, getMount, type Mount } from './arItem';
import { getSelectedPlacement, type ArSession } from './session';

export type Coaching =
  | { step: 'tracking_lost' | 'no_surface' | 'loading' | 'empty' }
  | { step: 'find_surface' | 'tap_to_place' | 'wrong_surface' | 'adjust'; mount: Mount };

/** Chooses the one instruction to show, most urgent first. */
export function getCoaching(session: ArSession): Coaching {
  const { tracking, rejection, pendingItem, aimedSurface, placements } = session;
  // ARCore reports a resumed session as initializing until it relocates the placed items.
  const isRelocalizing = tracking === 'initializing' && placements.length > 0;
  if (tracking === 'lost' || isRelocalizing) return { step: 'tracking_lost' };
  if (rejection === 'no_surface') return { step: 'no_surface' };
  if (rejection !== null) return { step: 'wrong_surface', mount: rejection };

  if (pendingItem) {
    const isAimed = aimedSurface !== null && acceptsSurface(pendingItem, aimedSurface);
    return { step: isAimed ? 'tap_to_place' : 'find_surface', mount: getMount(pendingItem) };
  }

  const selection = getSelectedPlacement(session);
  if (!selection) return { step: 'empty' };
  return selection.isLoaded
    ? { step: 'adjust', mount: getMount(selection.item) }
    : { step: 'loading' };
}
