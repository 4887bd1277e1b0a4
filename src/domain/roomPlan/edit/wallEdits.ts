import { findById, removeById } from '../byId';
import { findMinimum } from '../geometry/findMinimum';
import { computeDistance } from '../geometry/point';
import type { Segment } from '../geometry/segment';
import { DEFAULT_WALL_HEIGHT_CM, type PlanLayout, type Wall } from '../roomPlan';
import {
  createWall,
  getPointOnWall,
  getWallLengthCm,
  getWallSegment,
  setWallSegment,
} from '../walls';
import { MIN_WALL_LENGTH_CM } from './limits';
import { fitOpeningToWall } from './openingEdits';
import { isOnSegment } from './reshapeWalls';

/**
 * The new wall is as high as the last one. Returns `layout` itself when `segment` is too short or
 * only retraces an existing wall.
 */
export function addWall(layout: PlanLayout, id: string, { start, end }: Segment): PlanLayout {
  const isRetraced = layout.walls
    .map(getWallSegment)
    .some((segment) => isOnSegment(start, segment) && isOnSegment(end, segment));
  if (isRetraced || computeDistance(start, end) < MIN_WALL_LENGTH_CM) return layout;

  const heightCm = layout.walls.at(-1)?.heightCm ?? DEFAULT_WALL_HEIGHT_CM;
  const wall = createWall(id, 'solid', { start, end }, heightCm);
  return { ...layout, walls: [...layout.walls, wall] };
}

export function deleteWall(layout: PlanLayout, wallId: string): PlanLayout {
  return {
    ...layout,
    walls: removeById(layout.walls, wallId),
    openings: layout.openings.filter((opening) => opening.wallId !== wallId),
  };
}

/**
 * Splits a wall as near its middle as its openings allow. The second part gets `newWallId`.
 * Returns `layout` itself when there is no point to split at.
 */
export function splitWall(layout: PlanLayout, wallId: string, newWallId: string): PlanLayout {
  const wall = findById(layout.walls, wallId);
  const splitCm = wall && findSplitOffset(layout, wall);
  if (!wall || splitCm === undefined) return layout;

  const { start, end } = getWallSegment(wall);
  const corner = getPointOnWall(wall, splitCm);
  const parts = [
    setWallSegment(wall, { start, end: corner }),
    setWallSegment({ ...wall, id: newWallId }, { start: corner, end }),
  ];
  return {
    ...layout,
    walls: layout.walls.flatMap((other) => (other === wall ? parts : other)),
    openings: layout.openings.map((opening) =>
      opening.wallId === wallId && opening.offsetCm >= splitCm
        ? { ...opening, wallId: newWallId, offsetCm: opening.offsetCm - splitCm }
        : opening,
    ),
  };
}

function findSplitOffset(layout: PlanLayout, wall: Wall): number | undefined {
  const lengthCm = getWallLengthCm(wall);
  const spans = layout.openings
    .filter((opening) => opening.wallId === wall.id)
    .map(({ offsetCm, widthCm }) => [offsetCm, offsetCm + widthCm] as const);
  const offsets = [lengthCm / 2, ...spans.flat()].filter(
    (offsetCm) =>
      Math.min(offsetCm, lengthCm - offsetCm) >= MIN_WALL_LENGTH_CM &&
      !spans.some(([startCm, endCm]) => startCm < offsetCm && offsetCm < endCm),
  );
  return findMinimum(offsets, (offsetCm) => Math.abs(offsetCm - lengthCm / 2));
}

export function updateWalls(
  layout: PlanLayout,
  wallIds: readonly string[],
  changes: Partial<Pick<Wall, 'heightCm' | 'kind'>>,
): PlanLayout {
  const walls = layout.walls.map((wall) =>
    wallIds.includes(wall.id) ? { ...wall, ...changes } : wall,
  );
  const openings = layout.openings.map((opening) => {
    const wall = wallIds.includes(opening.wallId) ? findById(walls, opening.wallId) : undefined;
    return wall ? fitOpeningToWall(opening, wall) : opening;
  });
  return { ...layout, walls, openings };
}
