import { computeBounds } from '../roomPlan/geometry/bounds';
import type { Point } from '../roomPlan/geometry/point';
import type { PlanLayout } from '../roomPlan/roomPlan';
import { getWallEnds } from '../roomPlan/walls';
import { roundCm } from './planProjection';

const GAP_CM = 150;

/** Returns one layout that holds `layouts` from left to right, starting at the origin. */
export function arrangeLayouts(layouts: readonly PlanLayout[]): PlanLayout {
  const movedLayouts: PlanLayout[] = [];
  let leftCm = 0;
  for (const layout of layouts.filter(({ walls }) => walls.length > 0)) {
    const { minX, minY, maxX } = computeBounds(layout.walls.flatMap(getWallEnds));
    movedLayouts.push(translateLayout(layout, { x: leftCm - minX, y: -minY }));
    leftCm += maxX - minX + GAP_CM;
  }
  return {
    walls: movedLayouts.flatMap(({ walls }) => walls),
    openings: movedLayouts.flatMap(({ openings }) => openings),
    placements: movedLayouts.flatMap(({ placements }) => placements),
    roomLabels: movedLayouts.flatMap(({ roomLabels }) => roomLabels),
    detectedObjects: movedLayouts.flatMap(({ detectedObjects }) => detectedObjects),
  };
}

function translateLayout(layout: PlanLayout, offset: Point): PlanLayout {
  const moveX = (x: number) => roundCm(x + offset.x);
  const moveY = (y: number) => roundCm(y + offset.y);
  const moveItem = <Item extends Point>(item: Item): Item => ({
    ...item,
    x: moveX(item.x),
    y: moveY(item.y),
  });
  return {
    walls: layout.walls.map((wall) => ({
      ...wall,
      x1: moveX(wall.x1),
      y1: moveY(wall.y1),
      x2: moveX(wall.x2),
      y2: moveY(wall.y2),
    })),
    openings: layout.openings,
    placements: layout.placements.map(moveItem),
    roomLabels: layout.roomLabels.map(moveItem),
    detectedObjects: layout.detectedObjects.map(moveItem),
  };
}
