import type { Point } from './geometry/point';
import { getPolygonEdges } from './geometry/polygon';
import { EMPTY_LAYOUT, type PlanLayout } from './roomPlan';
import { createWall } from './walls';

interface RectangleSize {
  widthCm: number;
  depthCm: number;
}

export function getRectangleOutline({ widthCm, depthCm }: RectangleSize): Point[] {
  return [
    { x: 0, y: 0 },
    { x: widthCm, y: 0 },
    { x: widthCm, y: depthCm },
    { x: 0, y: depthCm },
  ];
}

/** Returns a rectangle with `cutout` removed from its top-right corner. */
export function getLShapeOutline(size: RectangleSize, cutout: RectangleSize): Point[] {
  const innerX = size.widthCm - cutout.widthCm;
  return [
    { x: 0, y: 0 },
    { x: innerX, y: 0 },
    { x: innerX, y: cutout.depthCm },
    { x: size.widthCm, y: cutout.depthCm },
    { x: size.widthCm, y: size.depthCm },
    { x: 0, y: size.depthCm },
  ];
}

/** Returns a layout whose walls run around `outline`. */
export function createOutlineLayout(
  outline: readonly Point[],
  heightCm: number,
  createId: () => string,
): PlanLayout {
  const walls = getPolygonEdges(outline).map((edge) =>
    createWall(createId(), 'solid', edge, heightCm),
  );
  return { ...EMPTY_LAYOUT, walls };
}
