import { clamp } from '../clamp';
import { getBoundsCenter, type Bounds } from './geometry/bounds';
import { type Point } from './geometry/point';

const MIN_POINTS_PER_CM = 0.02;
const MAX_POINTS_PER_CM = 8;
/** A small room fills the screen no further than this, so that it still reads as a plan. */
const MAX_FITTED_POINTS_PER_CM = 1.1;

/** Maps plan centimeters to screen points: `screen = plan * pointsPerCm + offset`. */
export interface Viewport {
  pointsPerCm: number;
  offsetX: number;
  offsetY: number;
}

export interface ScreenSize {
  width: number;
  height: number;
}

interface ScreenInsets {
  top: number;
  bottom: number;
  horizontal: number;
}

export function toScreenPoint(viewport: Viewport, planPoint: Point): Point {
  const { pointsPerCm, offsetX, offsetY } = viewport;
  return { x: planPoint.x * pointsPerCm + offsetX, y: planPoint.y * pointsPerCm + offsetY };
}

export function toPlanPoint(viewport: Viewport, screenPoint: Point): Point {
  const { pointsPerCm, offsetX, offsetY } = viewport;
  return { x: (screenPoint.x - offsetX) / pointsPerCm, y: (screenPoint.y - offsetY) / pointsPerCm };
}

export function getVisibleBounds(viewport: Viewport, size: ScreenSize): Bounds {
  const min = toPlanPoint(viewport, { x: 0, y: 0 });
  const max = toPlanPoint(viewport, { x: size.width, y: size.height });
  return { minX: min.x, minY: min.y, maxX: max.x, maxY: max.y };
}

/** Returns the viewport that centers `bounds` inside the insets. */
export function fitViewport(bounds: Bounds, size: ScreenSize, insets: ScreenInsets): Viewport {
  const width = size.width - 2 * insets.horizontal;
  const height = size.height - insets.top - insets.bottom;
  const pointsPerCm = clamp(
    Math.min(width / (bounds.maxX - bounds.minX), height / (bounds.maxY - bounds.minY)),
    MIN_POINTS_PER_CM,
    MAX_FITTED_POINTS_PER_CM,
  );
  const center = getBoundsCenter(bounds);
  return {
    pointsPerCm,
    offsetX: size.width / 2 - center.x * pointsPerCm,
    offsetY: insets.top + height / 2 - center.y * pointsPerCm,
  };
}

export function panViewport(viewport: Viewport, change: Point): Viewport {
  return {
    ...viewport,
    offsetX: viewport.offsetX + change.x,
    offsetY: viewport.offsetY + change.y,
  };
}

/** Keeps the plan point under the screen point `focus` in place. */
export function zoomViewport(viewport: Viewport, focus: Point, factor: number): Viewport {
  const pointsPerCm = clamp(viewport.pointsPerCm * factor, MIN_POINTS_PER_CM, MAX_POINTS_PER_CM);
  const anchor = toPlanPoint(viewport, focus);
  return {
    pointsPerCm,
    offsetX: focus.x - anchor.x * pointsPerCm,
    offsetY: focus.y - anchor.y * pointsPerCm,
  };
}
