import { CM_PER_METER } from '../length';
import { getDefaultScale, getMount } from './arItem';
import { addVectors, rotateByYaw, type ScreenPoint, type Vector3 } from './geometry';
import { computeEntityPose, getDisplayedSizeCm, type ArPlacement } from './placement';

interface OutlineEdge {
  start: Vector3;
  end: Vector3;
  /** The length that the edge stands for, or null for an edge with no dimension label. */
  lengthCm: number | null;
}

export interface ScreenSegment {
  start: ScreenPoint;
  end: ScreenPoint;
}

interface ScreenRect {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

/** Returns the edges of the face that touches the surface, and the height of a standing item. */
export function computeOutlineEdges(placement: ArPlacement): OutlineEdge[] {
  const { item, yawRad } = placement;
  const { widthCm, heightCm, depthCm } = getDisplayedSizeCm(placement);
  const origin = computeEntityPose(placement).position;

  function getCorner(xSign: number, yFraction: number, zSign: number): Vector3 {
    const offset = {
      x: (xSign * widthCm) / 2 / CM_PER_METER,
      y: (yFraction * heightCm) / CM_PER_METER,
      z: (zSign * depthCm) / 2 / CM_PER_METER,
    };
    return addVectors(origin, rotateByYaw(offset, yawRad));
  }

  // A tabletop room is a scale model, so its labels give the lengths of the real room.
  const getLabelCm = (displayedCm: number) => displayedCm / getDefaultScale(item);

  if (getMount(item) === 'wall') {
    return [
      { start: getCorner(-1, 0, 1), end: getCorner(1, 0, 1), lengthCm: widthCm },
      { start: getCorner(1, 0, 1), end: getCorner(1, 1, 1), lengthCm: heightCm },
      { start: getCorner(1, 1, 1), end: getCorner(-1, 1, 1), lengthCm: null },
      { start: getCorner(-1, 1, 1), end: getCorner(-1, 0, 1), lengthCm: null },
    ];
  }

  const footprint = [
    { start: getCorner(-1, 0, 1), end: getCorner(1, 0, 1), lengthCm: getLabelCm(widthCm) },
    { start: getCorner(1, 0, 1), end: getCorner(1, 0, -1), lengthCm: getLabelCm(depthCm) },
    { start: getCorner(-1, 0, -1), end: getCorner(-1, 0, 1), lengthCm: null },
  ];
  // The back edge of a standing item is hidden behind it, and the outline is drawn on top.
  const lastEdge =
    item.kind === 'rug'
      ? { start: getCorner(1, 0, -1), end: getCorner(-1, 0, -1), lengthCm: null }
      : { start: getCorner(-1, 0, 1), end: getCorner(-1, 1, 1), lengthCm: getLabelCm(heightCm) };
  return [...footprint, lastEdge];
}

/** Returns the middle of the part of `segment` inside `rect`, or null when no part is inside. */
export function findVisibleMidpoint(
  { start, end }: ScreenSegment,
  rect: ScreenRect,
): ScreenPoint | null {
  let entry = 0;
  let exit = 1;
  for (const [from, to, min, max] of [
    [start.x, end.x, rect.left, rect.right],
    [start.y, end.y, rect.top, rect.bottom],
  ] as const) {
    if (from === to) {
      if (from < min || from > max) return null;
      continue;
    }
    const crossings = [(min - from) / (to - from), (max - from) / (to - from)];
    entry = Math.max(entry, Math.min(...crossings));
    exit = Math.min(exit, Math.max(...crossings));
  }
  if (entry > exit) return null;

  const middle = (entry + exit) / 2;
  return { x: start.x + (end.x - start.x) * middle, y: start.y + (end.y - start.y) * middle };
}
