import {
  computeDistance,
  getDirection,
  getRightNormal,
  offsetPoint,
  type Point,
} from './geometry/point';
import { slicePolygon, type Polygon } from './geometry/polygon';
import { getSegmentLine, intersectLines, projectOntoLine, type Line } from './geometry/segment';
import { getOpeningSegment } from './openings';
import type { Opening } from './roomPlan';
import { buildFloorTopology, type FloorEdge, type PlanStructure } from './rooms';
import { sortHalfEdgesByNode, type HalfEdge } from './wallCycles';
import { appendToGroup } from './wallGraph';

// Walls are interior faces, so these thicknesses are for display and change no measurement.
export const EXTERIOR_WALL_THICKNESS_CM = 16;
export const PARTITION_THICKNESS_CM = 8;
const MAX_MITER_CM = 3 * EXTERIOR_WALL_THICKNESS_CM;
const MIN_SLICE_LENGTH_CM = 0.1;

/** A solid stretch of wall between two junctions, with a thickness for display. */
export interface WallBody {
  edge: FloorEdge;
  /** How far the body extends on each side of the edge. One is 0 for an exterior wall. */
  leftCm: number;
  rightCm: number;
  /** Clockwise, and mitered against the neighboring bodies. */
  outline: Polygon;
  /** The body cut across at each opening, from the edge's start to its end. */
  slices: WallSlice[];
}

export interface WallSlice {
  outline: Polygon;
  /** Null where the wall is solid from floor to top. */
  opening: Opening | null;
}

interface OpeningSpan {
  opening: Opening;
  startCm: number;
  endCm: number;
}

/** Pass `edges` when the topology of `structure` is already built. */
export function buildWallBodies(
  structure: PlanStructure,
  edges: readonly FloorEdge[] = buildFloorTopology(structure).edges,
): WallBody[] {
  const solidEdges = edges.filter((edge) => edge.wall.kind === 'solid');
  const halfEdgesByNode = sortHalfEdgesByNode(solidEdges);
  const openingsByWallId = new Map<string, Opening[]>();
  for (const opening of structure.openings) {
    appendToGroup(openingsByWallId, opening.wallId, opening);
  }

  return solidEdges.map((edge) => {
    const outline = [edge.start, edge.end].flatMap((node) =>
      buildEndCap(edge, halfEdgesByNode.get(node) ?? []),
    );
    const spans = findOpeningSpans(edge, openingsByWallId);
    return { edge, ...getThickness(edge), outline, slices: sliceBody(edge, outline, spans) };
  });
}

function getThickness({ leftRoom, rightRoom }: FloorEdge): { leftCm: number; rightCm: number } {
  if (rightRoom && !leftRoom) return { leftCm: EXTERIOR_WALL_THICKNESS_CM, rightCm: 0 };
  if (leftRoom && !rightRoom) return { leftCm: 0, rightCm: EXTERIOR_WALL_THICKNESS_CM };
  return { leftCm: PARTITION_THICKNESS_CM / 2, rightCm: PARTITION_THICKNESS_CM / 2 };
}

/** Returns the outline points of `edge` at the node that `exits` leave. */
function buildEndCap(edge: FloorEdge, exits: readonly HalfEdge<FloorEdge>[]): Point[] {
  const index = exits.findIndex((exit) => exit.edge === edge);
  const exit = exits[index];
  const nextExit = exits[(index + 1) % exits.length];
  const previousExit = exits.at(index - 1);
  if (!exit || !nextExit || !previousExit) return [];

  return [
    findMiter(exit.from, getFaceLine(exit, 'right'), getFaceLine(nextExit, 'left')),
    exit.from,
    findMiter(exit.from, getFaceLine(exit, 'left'), getFaceLine(previousExit, 'right')),
  ];
}

function getFaceLine(exit: HalfEdge<FloorEdge>, side: 'left' | 'right'): Line {
  const { leftCm, rightCm } = getThickness(exit.edge);
  const distanceCm = (side === 'right') === exit.isForward ? rightCm : leftCm;
  const direction = getDirection(exit.from, exit.to);
  const normal = getRightNormal(direction);
  const origin = offsetPoint(exit.from, normal, side === 'right' ? distanceCm : -distanceCm);
  return { origin, direction };
}

/** Falls back to a square end where the faces are parallel or meet in a long spike. */
function findMiter(node: Point, face: Line, neighborFace: Line): Point {
  const miter = intersectLines(face, neighborFace);
  return miter && computeDistance(node, miter) <= MAX_MITER_CM ? miter : face.origin;
}

function findOpeningSpans(
  edge: FloorEdge,
  openingsByWallId: Map<string, Opening[]>,
): OpeningSpan[] {
  const axis = getSegmentLine(edge);
  const lengthCm = computeDistance(edge.start, edge.end);
  return edge.walls
    .flatMap((wall) =>
      (openingsByWallId.get(wall.id) ?? []).map((opening) => {
        const { start, end } = getOpeningSegment({ opening, wall });
        const offsets = [projectOntoLine(start, axis), projectOntoLine(end, axis)];
        const startCm = Math.max(0, Math.min(...offsets));
        return { opening, startCm, endCm: Math.min(lengthCm, Math.max(...offsets)) };
      }),
    )
    .sort((a, b) => a.startCm - b.startCm);
}

function sliceBody(edge: FloorEdge, outline: Polygon, spans: readonly OpeningSpan[]): WallSlice[] {
  const axis = getSegmentLine(edge);
  const slices: WallSlice[] = [];
  let cursorCm = -MAX_MITER_CM;
  const addSlice = (endCm: number, opening: Opening | null) => {
    if (endCm - cursorCm < MIN_SLICE_LENGTH_CM) return;
    slices.push({ outline: slicePolygon(outline, axis, cursorCm, endCm), opening });
    cursorCm = endCm;
  };

  for (const { opening, startCm, endCm } of spans) {
    if (endCm - startCm < MIN_SLICE_LENGTH_CM) continue;
    addSlice(startCm, null);
    addSlice(endCm, opening);
  }
  addSlice(computeDistance(edge.start, edge.end) + MAX_MITER_CM, null);
  return slices.filter((slice) => slice.outline.length >= 3);
}
