import { computeBounds, expandBounds } from './geometry/bounds';
import { findMinimum } from './geometry/findMinimum';
import { computeDistance, type Point } from './geometry/point';
import {
  computeSegmentDistance,
  findClosestPoint,
  getSegmentLine,
  intersectSegments,
  projectOntoLine,
} from './geometry/segment';
import { createSpatialSearch } from './geometry/spatialIndex';
import type { Wall } from './roomPlan';
import { getWallEnds, JOIN_TOLERANCE_CM } from './walls';

/**
 * A stretch of wall between two junctions. Edges that meet share the same `Point` object, so a
 * point's identity is its graph node.
 */
export interface WallEdge {
  start: Point;
  end: Point;
  /** The edge runs in this wall's direction. */
  wall: Wall;
  /** `wall` and any other wall that overlaps it along this edge. */
  walls: Wall[];
}

/** Three walls that cross at one point give three crossings that differ by rounding error. */
const CROSSING_TOLERANCE_CM = 0.01;

/** Returns the planar graph of `walls`: corners joined, and split at T-junctions and crossings. */
export function buildWallGraph(walls: readonly Wall[]): WallEdge[] {
  // Solid walls come first so that they win where a virtual wall overlaps one.
  const orderedWalls = [
    ...walls.filter((wall) => wall.kind === 'solid'),
    ...walls.filter((wall) => wall.kind === 'virtual'),
  ];
  const edges = orderedWalls.map((wall) => {
    const [start, end] = getWallEnds(wall);
    return { start, end, wall, walls: [wall] };
  });
  const junctionEdges = mergeOverlaps(splitAtJunctions(joinNodes(edges, JOIN_TOLERANCE_CM)));
  return mergeOverlaps(joinNodes(splitAtCrossings(junctionEdges), CROSSING_TOLERANCE_CM));
}

/** Maps each node to the edges that start or end at it. */
export function groupEdgesByNode<Edge extends WallEdge>(
  edges: readonly Edge[],
): Map<Point, Edge[]> {
  const edgesByNode = new Map<Point, Edge[]>();
  for (const edge of edges) {
    appendToGroup(edgesByNode, edge.start, edge);
    appendToGroup(edgesByNode, edge.end, edge);
  }
  return edgesByNode;
}

export function appendToGroup<Key, Value>(groups: Map<Key, Value[]>, key: Key, value: Value): void {
  const group = groups.get(key);
  if (group) group.push(value);
  else groups.set(key, [value]);
}

function getNodes(edges: readonly WallEdge[]): Point[] {
  return [...new Set(edges.flatMap((edge) => [edge.start, edge.end]))];
}

function getEdgeBounds(edge: WallEdge) {
  return computeBounds([edge.start, edge.end]);
}

/** Replaces each cluster of nearby nodes by its mean, which does not depend on wall order. */
function joinNodes(edges: readonly WallEdge[], toleranceCm: number): WallEdge[] {
  const nodes = getNodes(edges);
  const searchNodes = createSpatialSearch(nodes, (node) => computeBounds([node]));
  const joinedNodes = new Map<Point, Point>();

  for (const seed of nodes) {
    if (joinedNodes.has(seed)) continue;
    const cluster = new Set([seed]);
    for (const member of cluster) {
      for (const neighbor of searchNodes(expandBounds(computeBounds([member]), toleranceCm))) {
        if (computeDistance(member, neighbor) <= toleranceCm) cluster.add(neighbor);
      }
    }
    const mean = computeMean([...cluster]);
    for (const member of cluster) joinedNodes.set(member, mean);
  }

  return replaceNodes(edges, joinedNodes).filter((edge) => edge.start !== edge.end);
}

function computeMean(points: readonly Point[]): Point {
  return {
    x: points.reduce((sum, point) => sum + point.x, 0) / points.length,
    y: points.reduce((sum, point) => sum + point.y, 0) / points.length,
  };
}

function replaceNodes(edges: readonly WallEdge[], replacements: Map<Point, Point>): WallEdge[] {
  return edges.map((edge) => ({
    ...edge,
    start: replacements.get(edge.start) ?? edge.start,
    end: replacements.get(edge.end) ?? edge.end,
  }));
}

function splitAtJunctions(edges: readonly WallEdge[]): WallEdge[] {
  const searchEdges = createSpatialSearch(edges, getEdgeBounds);
  const splitNodes = new Map<WallEdge, Point[]>();
  const projectedNodes = new Map<Point, Point>();

  for (const node of getNodes(edges)) {
    const hosts = searchEdges(expandBounds(computeBounds([node]), JOIN_TOLERANCE_CM)).filter(
      (edge) =>
        edge.start !== node &&
        edge.end !== node &&
        computeSegmentDistance(node, edge) <= JOIN_TOLERANCE_CM,
    );
    const nearestHost = findMinimum(hosts, (host) => computeSegmentDistance(node, host));
    if (!nearestHost) continue;
    // Moving the node onto its host keeps the host straight, so the total area is exact.
    projectedNodes.set(node, { ...findClosestPoint(node, nearestHost) });
    for (const host of hosts) appendToGroup(splitNodes, host, node);
  }

  return replaceNodes(splitEdges(edges, splitNodes), projectedNodes);
}

function splitAtCrossings(edges: readonly WallEdge[]): WallEdge[] {
  const searchEdges = createSpatialSearch(edges, getEdgeBounds);
  const splitNodes = new Map<WallEdge, Point[]>();
  const visitedEdges = new Set<WallEdge>();

  for (const edge of edges) {
    visitedEdges.add(edge);
    for (const other of searchEdges(getEdgeBounds(edge))) {
      if (visitedEdges.has(other) || doEdgesShareNode(edge, other)) continue;
      const crossing = intersectSegments(edge, other);
      if (!crossing) continue;
      appendToGroup(splitNodes, edge, crossing);
      appendToGroup(splitNodes, other, crossing);
    }
  }

  return splitEdges(edges, splitNodes);
}

function doEdgesShareNode(a: WallEdge, b: WallEdge): boolean {
  return a.start === b.start || a.start === b.end || a.end === b.start || a.end === b.end;
}

function splitEdges(edges: readonly WallEdge[], splitNodes: Map<WallEdge, Point[]>): WallEdge[] {
  return edges.flatMap((edge) => {
    const innerNodes = splitNodes.get(edge);
    if (!innerNodes) return edge;
    const line = getSegmentLine(edge);
    innerNodes.sort((a, b) => projectOntoLine(a, line) - projectOntoLine(b, line));
    return [edge.start, ...innerNodes].map((start, index) => ({
      ...edge,
      start,
      end: innerNodes[index] ?? edge.end,
    }));
  });
}

function mergeOverlaps(edges: readonly WallEdge[]): WallEdge[] {
  const edgesByNode = new Map<Point, WallEdge[]>();
  const uniqueEdges: WallEdge[] = [];

  for (const edge of edges) {
    const duplicate = edgesByNode
      .get(edge.start)
      ?.find((other) => other.start === edge.end || other.end === edge.end);
    if (duplicate) {
      duplicate.walls = [...duplicate.walls, ...edge.walls];
      continue;
    }
    const uniqueEdge = { ...edge };
    uniqueEdges.push(uniqueEdge);
    appendToGroup(edgesByNode, edge.start, uniqueEdge);
    appendToGroup(edgesByNode, edge.end, uniqueEdge);
  }
  return uniqueEdges;
}
