import { clamp } from '../../clamp';
import { findById, replaceById } from '../byId';
import { findMinimum } from '../geometry/findMinimum';
import {} from '../geometry/point';
import { findOpeningRooms } from '../openings';
import type { Opening, OpeningKind, PlanLayout, Wall } from '../roomPlan';
import { findRooms } from '../rooms';
import { getWallLengthCm } from '../walls';
import { MIN_OPENING_SIZE_CM } from './limits';

type OpeningSize = Pick<Opening, 'widthCm' | 'heightCm' | 'sillHeightCm'>;

const DEFAULT_SIZES: Record<OpeningKind, OpeningSize> = {
  door: { widthCm: 90, heightCm: 205, sillHeightCm: 0 },
  window: { widthCm: 120, heightCm: 120, sillHeightCm: 90 },
  passage: { widthCm: 100, heightCm: 205, sillHeightCm: 0 },
};

/** A stretch of a wall, measured from the wall's start. */
interface WallSpan {
  startCm: number;
  endCm: number;
}

/** Moves `opening`, and shrinks it only if it must, to lie inside `wall`. */
export function fitOpeningToWall(opening: Opening, wall: Wall): Opening {
  const lengthCm = getWallLengthCm(wall);
  const widthCm = Math.min(opening.widthCm, lengthCm);
  const heightCm = Math.min(opening.heightCm, wall.heightCm);
  return {
    ...opening,
    widthCm,
    heightCm,
    offsetCm: clamp(opening.offsetCm, 0, lengthCm - widthCm),
    sillHeightCm: clamp(opening.sillHeightCm, 0, wall.heightCm - heightCm),
  };
}

/**
 * Fits all the openings of one wall into it. Those that stick out push their neighbors along, and
 * they narrow in proportion only when the wall is shorter than their sum.
 */
export function packOpenings(openings: readonly Opening[], wall: Wall): Opening[] {
  const lengthCm = getWallLengthCm(wall);
  const isInside = ({ offsetCm, widthCm }: Opening) =>
    offsetCm >= 0 && offsetCm + widthCm <= lengthCm;
  if (openings.every(isInside)) return [...openings];

  const totalWidthCm = openings.reduce((sum, opening) => sum + opening.widthCm, 0);
  const widthFactor = Math.min(1, lengthCm / totalWidthCm);
  let minOffsetCm = 0;
  let remainingWidthCm = totalWidthCm * widthFactor;
  return [...openings]
    .sort((a, b) => a.offsetCm - b.offsetCm)
    .map((opening) => {
      const widthCm = opening.widthCm * widthFactor;
      const offsetCm = Math.max(
        minOffsetCm,
        Math.min(opening.offsetCm, lengthCm - remainingWidthCm),
      );
      minOffsetCm = offsetCm + widthCm;
      remainingWidthCm -= widthCm;
      return { ...opening, offsetCm, widthCm };
    });
}

/** Returns the stretches of `wall` that no opening but `ignoredOpeningId` occupies. */
export function findFreeSpans(
  layout: PlanLayout,
  wall: Wall,
  ignoredOpeningId: string,
): WallSpan[] {
  const others = layout.openings
    .filter((opening) => opening.wallId === wall.id && opening.id !== ignoredOpeningId)
    .sort((a, b) => a.offsetCm - b.offsetCm);
  const spans: WallSpan[] = [];
  let startCm = 0;
  for (const other of others) {
    spans.push({ startCm, endCm: other.offsetCm });
    startCm = Math.max(startCm, other.offsetCm + other.widthCm);
  }
  spans.push({ startCm, endCm: getWallLengthCm(wall) });
  return spans.filter((span) => span.endCm - span.startCm >= MIN_OPENING_SIZE_CM);
}

/** Puts `opening` at the nearest free position, and narrows it when no free span is wide enough. */
function placeInFreeSpan(layout: PlanLayout, opening: Opening, wall: Wall): Opening | undefined {
  const candidates = findFreeSpans(layout, wall, opening.id).map(({ startCm, endCm }) => {
    const widthCm = Math.min(opening.widthCm, endCm - startCm);
    return { ...opening, widthCm, offsetCm: clamp(opening.offsetCm, startCm, endCm - widthCm) };
  });
  const maxWidthCm = Math.max(...candidates.map((candidate) => candidate.widthCm));
  const nearest = findMinimum(
    candidates.filter((candidate) => candidate.widthCm === maxWidthCm),
    (candidate) => Math.abs(candidate.offsetCm - opening.offsetCm),
  );
  return nearest && fitOpeningToWall(nearest, wall);
}

/** Returns `layout` itself when the wall has no free span. A door opens into a room. */
export function addOpening(
  layout: PlanLayout,
  request: { id: string; wallId: string; kind: OpeningKind; centerCm: number },
): PlanLayout {
  const { id, wallId, kind, centerCm } = request;
  const wall = findById(layout.walls, wallId);
  if (!wall) return layout;

  const size = DEFAULT_SIZES[kind];
  const offsetCm = Math.round(centerCm - size.widthCm / 2);
  const hinge = centerCm <= getWallLengthCm(wall) / 2 ? 'start' : 'end';
  const swing = { hinge, side: 'right' } as const;
  const opening = placeInFreeSpan(layout, { id, wallId, kind, ...size, offsetCm, swing }, wall);
  if (!opening) return layout;

  const { left, right } = findOpeningRooms({ opening, wall }, findRooms(layout));
  const side = left && !right ? 'left' : 'right';
  return { ...layout, openings: [...layout.openings, { ...opening, swing: { hinge, side } }] };
}

/** Applies `changes` and keeps the opening inside its wall and clear of the others. */
export function updateOpening(
  layout: PlanLayout,
  openingId: string,
  changes: Partial<OpeningSize & Pick<Opening, 'offsetCm'>>,
): PlanLayout {
  const openings = replaceById(layout.openings, openingId, (opening) => {
    const wall = findById(layout.walls, opening.wallId);
    return (wall && placeInFreeSpan(layout, { ...opening, ...changes }, wall)) ?? opening;
  });
  return { ...layout, openings };
}

/** Returns the free span that holds the center of `opening`. */
function findOpeningSpan(layout: PlanLayout, opening: Opening, wall: Wall): WallSpan {
  const centerCm = opening.offsetCm + opening.widthCm / 2;
  const span = findFreeSpans(layout, wall, opening.id).find(
    ({ startCm, endCm }) => startCm <= centerCm && centerCm <= endCm,
  );
  return span ?? { startCm: opening.offsetCm, endCm: opening.offsetCm + opening.widthCm };
}

/** Moves one edge of an opening to `positionCm` along its wall. The other edge stays. */
export function moveOpeningEdge(
  layout: PlanLayout,
  { openingId, edge }: { openingId: string; edge: 'start' | 'end' },
  positionCm: number,
): PlanLayout {
  const openings = replaceById(layout.openings, openingId, (opening) => {
    const wall = findById(layout.walls, opening.wallId);
    if (!wall) return opening;
    const span = findOpeningSpan(layout, opening, wall);
    if (edge === 'end') {
      const endCm = clamp(positionCm, opening.offsetCm + MIN_OPENING_SIZE_CM, span.endCm);
      return { ...opening, widthCm: endCm - opening.offsetCm };
    }
    const endCm = opening.offsetCm + opening.widthCm;
    const offsetCm = Math.max(span.startCm, Math.min(positionCm, endCm - MIN_OPENING_SIZE_CM));
    return { ...opening, offsetCm, widthCm: endCm - offsetCm };
  });
  return { ...layout, openings };
}

export function flipDoorSwing(
  layout: PlanLayout,
  openingId: string,
  part: keyof Opening['swing'],
): PlanLayout {
  const openings = replaceById(layout.openings, openingId, (opening) => {
    const { hinge, side } = opening.swing;
    const swing: Opening['swing'] =
      part === 'hinge'
        ? { side, hinge: hinge === 'start' ? 'end' : 'start' }
        : { hinge, side: side === 'left' ? 'right' : 'left' };
    return { ...opening, swing };
  });
  return { ...layout, openings };
}
