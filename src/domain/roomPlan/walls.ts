import { offsetPoint, type Point } from './geometry/point';
import { getSegmentLine, type Line, type Segment } from './geometry/segment';
import type { Wall } from './roomPlan';

/**
 * Wall ends this close to a corner or another wall are joined to it. Real scans leave gaps of up
 * to 4.03 cm at T-junctions, and their shortest wall is 12.4 cm.
 */
export const JOIN_TOLERANCE_CM = 5;

export function getWallSegment(wall: Wall): Segment {
  return { start: { x: wall.x1, y: wall.y1 }, end: { x: wall.x2, y: wall.y2 } };
}

export function getWallLine(wall: Wall): Line {
  return getSegmentLine(getWallSegment(wall));
}

export function getWallEnds(wall: Wall): [start: Point, end: Point] {
  const { start, end } = getWallSegment(wall);
  return [start, end];
}

export function getWallLengthCm(wall: Wall): number {
  return Math.hypot(wall.x2 - wall.x1, wall.y2 - wall.y1);
}

export function getPointOnWall(wall: Wall, offsetCm: number): Point {
  const { origin, direction } = getWallLine(wall);
  return offsetPoint(origin, direction, offsetCm);
}

export function createWall(
  id: string,
  kind: Wall['kind'],
  { start, end }: Segment,
  heightCm: number,
): Wall {
  return { id, kind, x1: start.x, y1: start.y, x2: end.x, y2: end.y, heightCm };
}

export function setWallSegment(wall: Wall, { start, end }: Segment): Wall {
  return { ...wall, x1: start.x, y1: start.y, x2: end.x, y2: end.y };
}
