import { getFootprintCorners } from '../roomPlan/footprint';
import { computeBounds } from '../roomPlan/geometry/bounds';
import type { Placement } from '../roomPlan/roomPlan';
import { findRoomAt } from '../roomPlan/rooms';
import { isObstacleFor, type Furniture, type PlanSpace } from './obstacles';
import { computeOverlapCm, CONTACT_TOLERANCE_CM } from './overlap';

export type Conflict =
  | { kind: 'crossesWall'; overlapCm: number }
  | { kind: 'blocksDoor' }
  | { kind: 'overlaps'; furniture: Furniture; overlapCm: number }
  | { kind: 'tooTall'; excessCm: number }
  /** A chair under a table. It is a note for both, not an error. */
  | { kind: 'tucked'; furniture: Furniture };

export function isConflictError(conflict: Conflict): boolean {
  return conflict.kind !== 'tucked';
}

/** Returns what is wrong with where `placement` stands, errors before notes. */
export function findConflicts(space: PlanSpace, placement: Placement): Conflict[] {
  const footprint = getFootprintCorners(placement);
  const contacts = space
    .searchObstacles(computeBounds(footprint))
    .filter((obstacle) => isObstacleFor(placement, obstacle))
    .map((obstacle) => ({ obstacle, overlapCm: computeOverlapCm(footprint, obstacle.polygon) }))
    .filter(({ overlapCm }) => overlapCm > CONTACT_TOLERANCE_CM)
    .sort((a, b) => b.overlapCm - a.overlapCm);

  const conflicts: Conflict[] = [];
  const wallContact = contacts.find(({ obstacle }) => obstacle.kind === 'wall');
  if (wallContact) conflicts.push({ kind: 'crossesWall', overlapCm: wallContact.overlapCm });
  if (contacts.some(({ obstacle }) => obstacle.kind === 'doorSwing'))
    conflicts.push({ kind: 'blocksDoor' });

  const room = findRoomAt(space.topology.rooms, placement);
  const excessCm = room ? placement.heightCm - room.heightCm : 0;
  if (excessCm > CONTACT_TOLERANCE_CM) conflicts.push({ kind: 'tooTall', excessCm });

  const notes: Conflict[] = [];
  for (const { obstacle, overlapCm } of contacts) {
    if (obstacle.kind !== 'furniture' || obstacle.furniture.id === placement.id) continue;
    const { furniture } = obstacle;
    if (areChairAndTable(placement, furniture)) notes.push({ kind: 'tucked', furniture });
    else conflicts.push({ kind: 'overlaps', furniture, overlapCm });
  }
  return [...conflicts, ...notes];
}

function areChairAndTable(placement: Placement, furniture: Furniture): boolean {
  const kinds = [placement.kind, 'kind' in furniture ? furniture.kind : furniture.category];
  return kinds.includes('chair') && kinds.includes('table');
}
