import { computeBounds, isPointInBounds, type Bounds } from './geometry/bounds';
import { findMinimum } from './geometry/findMinimum';
import type { Point } from './geometry/point';
import { computeSignedArea, isPointInPolygon, type Polygon } from './geometry/polygon';
import { projectOntoLine } from './geometry/segment';
import { createSpatialSearch } from './geometry/spatialIndex';
import type { Opening, PlanLayout } from './roomPlan';
import { findWallCycles, type HalfEdge } from './wallCycles';
import { appendToGroup, buildWallGraph, groupEdgesByNode, type WallEdge } from './wallGraph';
import { getWallLine } from './walls';

export const CM2_PER_M2 = 10_000;

export type PlanStructure = Pick<PlanLayout, 'walls' | 'openings'>;

export interface Room {
  /** Runs clockwise on screen. */
  shell: Polygon;
  /** Columns and inner rooms. Each runs counterclockwise. */
  holes: Polygon[];
  bounds: Bounds;
  areaM2: number;
  /** The ceiling is at the top of the tallest wall; lower ones are knee walls or partitions. */
  heightCm: number;
  /** True when a virtual wall bounds the room. */
  isApproximate: boolean;
  /** The walls along `shell`, sorted. */
  wallIds: string[];
}

export interface FloorEdge extends WallEdge {
  /** The room that this edge bounds on its left, as seen on screen from `start` to `end`. */
  leftRoom: Room | null;
  rightRoom: Room | null;
}

export interface FloorTopology {
  /** Largest first. */
  rooms: Room[];
  /** Closed loops inside a room that have no way in. */
  columns: Polygon[];
  edges: FloorEdge[];
  /** Wall ends that touch no other wall. */
  openEnds: Point[];
}

interface Face {
  halfEdges: HalfEdge[];
  ring: Polygon;
  signedAreaCm2: number;
}

export function findRooms(structure: PlanStructure): Room[] {
  return buildFloorTopology(structure).rooms;
}

/** Returns the total area of closed rooms, or null when the walls enclose none. */
export function computeAreaM2(structure: PlanStructure): number | null {
  return sumRoomAreasM2(findRooms(structure));
}

export function sumRoomAreasM2(rooms: readonly Room[]): number | null {
  return rooms.length === 0 ? null : rooms.reduce((sum, room) => sum + room.areaM2, 0);
}

export function isPointInRoom(point: Point, room: Room): boolean {
  return (
    isPointInBounds(point, room.bounds) &&
    isPointInPolygon(point, room.shell) &&
    !room.holes.some((hole) => isPointInPolygon(point, hole))
  );
}

export function findRoomAt(rooms: readonly Room[], point: Point): Room | undefined {
  return rooms.find((room) => isPointInRoom(point, room));
}

export function buildFloorTopology({ walls, openings }: PlanStructure): FloorTopology {
  const edges = buildWallGraph(walls);
  const cycles = findWallCycles(edges).map(createFace);
  const faces = cycles.filter((cycle) => cycle.signedAreaCm2 > 0);
  const holesByFace = assignHoles(
    faces,
    cycles.filter((cycle) => cycle.signedAreaCm2 < 0),
  );
  const innerNodes = findConnectedNodes([...holesByFace.values()].flat(), faces);
  const isDoorway = createDoorwayTest(openings);

  const rooms: Room[] = [];
  const columns: Polygon[] = [];
  const leftRooms = new Map<WallEdge, Room>();
  const rightRooms = new Map<WallEdge, Room>();
  for (const face of faces) {
    const isInnerLoop = face.ring.some((node) => innerNodes.has(node));
    if (isInnerLoop && !face.halfEdges.some(({ edge }) => isDoorway(edge))) {
      columns.push(face.ring);
      continue;
    }
    const holes = holesByFace.get(face) ?? [];
    const room = createRoom(face, holes);
    rooms.push(room);
    for (const { edge, isForward } of [face, ...holes].flatMap((cycle) => cycle.halfEdges)) {
      (isForward ? rightRooms : leftRooms).set(edge, room);
    }
  }

  return {
    rooms: rooms.sort((a, b) => b.areaM2 - a.areaM2),
    columns,
    edges: edges.map((edge) => ({
      ...edge,
      leftRoom: leftRooms.get(edge) ?? null,
      rightRoom: rightRooms.get(edge) ?? null,
    })),
    openEnds: [...groupEdgesByNode(edges)]
      .filter(([, nodeEdges]) => nodeEdges.length === 1)
      .map(([node]) => node),
  };
}

function createFace(halfEdges: HalfEdge[]): Face {
  const ring = halfEdges.map((halfEdge) => halfEdge.from);
  return { halfEdges, ring, signedAreaCm2: computeSignedArea(ring) };
}

function createRoom(face: Face, holes: readonly Face[]): Room {
  const cycles = [face, ...holes];
  const walls = cycles.flatMap((cycle) => cycle.halfEdges.map(({ edge }) => edge.wall));
  return {
    shell: face.ring,
    holes: holes.map((hole) => hole.ring),
    bounds: computeBounds(face.ring),
    areaM2: cycles.reduce((sum, cycle) => sum + cycle.signedAreaCm2, 0) / CM2_PER_M2,
    heightCm: Math.max(...walls.map((wall) => wall.heightCm)),
    isApproximate: walls.some((wall) => wall.kind === 'virtual'),
    wallIds: [...new Set(face.halfEdges.map(({ edge }) => edge.wall.id))].sort(),
  };
}

/** Gives each outline of a group of walls to the smallest face of another group that contains it. */
function assignHoles(faces: readonly Face[], outlines: readonly Face[]): Map<Face, Face[]> {
  const searchFaces = createSpatialSearch(faces, (face) => computeBounds(face.ring));
  const holesByFace = new Map<Face, Face[]>();
  for (const outline of outlines) {
    const [node] = outline.ring;
    if (!node) continue;
    const containers = searchFaces(computeBounds([node])).filter(
      (face) => !face.ring.includes(node) && isPointInPolygon(node, face.ring),
    );
    const container = findMinimum(containers, (face) => face.signedAreaCm2);
    if (container) appendToGroup(holesByFace, container, outline);
  }
  return holesByFace;
}

/** Returns the nodes of `outlines` and of every face that is connected to one of them. */
function findConnectedNodes(outlines: readonly Face[], faces: readonly Face[]): Set<Point> {
  const successorsByNode = new Map<Point, Point[]>();
  for (const { from, to } of faces.flatMap((face) => face.halfEdges)) {
    appendToGroup(successorsByNode, from, to);
  }
  const nodes = new Set(outlines.flatMap((outline) => outline.ring));
  for (const node of nodes) {
    for (const successor of successorsByNode.get(node) ?? []) nodes.add(successor);
  }
  return nodes;
}

/** A person can cross an edge that is virtual or that holds the center of a door or passage. */
function createDoorwayTest(openings: readonly Opening[]): (edge: WallEdge) => boolean {
  const centersByWallId = new Map<string, number[]>();
  for (const { kind, wallId, offsetCm, widthCm } of openings) {
    if (kind !== 'window') appendToGroup(centersByWallId, wallId, offsetCm + widthCm / 2);
  }
  return (edge) =>
    edge.wall.kind === 'virtual' ||
    edge.walls.some((wall) => {
      const line = getWallLine(wall);
      const startCm = projectOntoLine(edge.start, line);
      const endCm = projectOntoLine(edge.end, line);
      const centers = centersByWallId.get(wall.id) ?? [];
      return centers.some((centerCm) => (centerCm - startCm) * (centerCm - endCm) <= 0);
    });
}
