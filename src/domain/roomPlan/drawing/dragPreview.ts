import { listWallOpenings } from '../openings';
import type { PlanLayout, Wall } from '../roomPlan';
import { getWallSegment } from '../walls';
import { createLine, type PlanShape } from './shapes';
import { drawOpeningSymbol } from './structureLayers';

interface DragPreview {
  changedWalls: Wall[];
  wallLines: PlanShape[];
  openingLines: PlanShape[];
}

/**
 * Draws only what `draft` changes in `layout`, as plain lines. Detecting rooms and placing labels
 * cost too much to repeat on every frame of a drag.
 */
export function drawDragPreview(layout: PlanLayout, draft: PlanLayout): DragPreview {
  const changedWalls = findChangedItems(layout.walls, draft.walls);
  const openings = findChangedItems(layout.openings, draft.openings);
  return {
    changedWalls,
    wallLines: changedWalls.map(getWallSegment).map(({ start, end }) => createLine(start, end)),
    openingLines:
      openings.length === 0
        ? []
        : listWallOpenings({ walls: draft.walls, openings }).flatMap(drawOpeningSymbol),
  };
}

function findChangedItems<Item>(before: readonly Item[], after: readonly Item[]): Item[] {
  if (before === after) return [];
  const unchangedItems = new Set(before);
  return after.filter((item) => !unchangedItems.has(item));
}
