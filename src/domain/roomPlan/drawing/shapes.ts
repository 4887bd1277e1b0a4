import { getDirectionAtAngle, offsetPoint, type Point } from '../geometry/point';
import type { Polygon } from '../geometry/polygon';

/** All coordinates are plan centimeters. Holes wind against `points`, for a nonzero fill. */
export type PlanShape =
  | { kind: 'polygon'; points: Polygon; holes?: readonly Polygon[] }
  | { kind: 'line'; start: Point; end: Point }
  /** Runs clockwise on screen from `startDeg` to `endDeg`, and spans less than a half turn. */
  | { kind: 'arc'; center: Point; radiusCm: number; startDeg: number; endDeg: number };

export function createLine(start: Point, end: Point): PlanShape {
  return { kind: 'line', start, end };
}

export function createPolygon(points: Polygon): PlanShape {
  return { kind: 'polygon', points };
}

/** Returns the `d` attribute of one SVG path that holds all of `shapes`. */
export function formatSvgPath(shapes: readonly PlanShape[]): string {
  return shapes.map(formatShape).join('');
}

function formatShape(shape: PlanShape): string {
  switch (shape.kind) {
    case 'polygon':
      return [shape.points, ...(shape.holes ?? [])]
        .map((ring) => `M${ring.map(formatPoint).join('L')}Z`)
        .join('');
    case 'line':
      return `M${formatPoint(shape.start)}L${formatPoint(shape.end)}`;
    case 'arc': {
      const { center, radiusCm } = shape;
      const start = offsetPoint(center, getDirectionAtAngle(shape.startDeg), radiusCm);
      const end = offsetPoint(center, getDirectionAtAngle(shape.endDeg), radiusCm);
      const radius = formatCoordinate(radiusCm);
      return `M${formatPoint(start)}A${radius} ${radius} 0 0 1 ${formatPoint(end)}`;
    }
  }
}

function formatPoint({ x, y }: Point): string {
  return `${formatCoordinate(x)} ${formatCoordinate(y)}`;
}

function formatCoordinate(valueCm: number): string {
  return String(Math.round(valueCm * 100) / 100);
}
