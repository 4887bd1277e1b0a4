import { getAngleDeg, subtractPoints, type Point } from './geometry/point';
import { appendToGroup, type WallEdge } from './wallGraph';

/** One side of an edge: the side that is on the right when walking from `from` to `to`. */
export interface HalfEdge<Edge extends WallEdge = WallEdge> {
  edge: Edge;
  from: Point;
  to: Point;
  /** True when this half runs in the edge's own direction, and so is its right side. */
  isForward: boolean;
}

/** Maps each node to the half-edges that leave it, in clockwise order. */
export function sortHalfEdgesByNode<Edge extends WallEdge>(
  edges: readonly Edge[],
): Map<Point, HalfEdge<Edge>[]> {
  const halfEdgesByNode = new Map<Point, HalfEdge<Edge>[]>();
  for (const edge of edges) {
    const { start, end } = edge;
    appendToGroup(halfEdgesByNode, start, { edge, from: start, to: end, isForward: true });
    appendToGroup(halfEdgesByNode, end, { edge, from: end, to: start, isForward: false });
  }
  const getAngle = (half: HalfEdge) => getAngleDeg(subtractPoints(half.to, half.from));
  for (const halfEdges of halfEdgesByNode.values()) {
    halfEdges.sort((a, b) => getAngle(a) - getAngle(b));
  }
  return halfEdgesByNode;
}

/**
 * Returns the boundary of every face, ignoring edges that enclose nothing. An enclosed face runs
 * clockwise, and the outside of each connected group of walls runs counterclockwise.
 */
export function findWallCycles(edges: readonly WallEdge[]): HalfEdge[][] {
  // An edge with the same face on both sides is a dangling wall or a bridge between two loops.
  const bridges = new Set<WallEdge>();
  for (const cycle of traceCycles(edges)) {
    const visitedEdges = new Set<WallEdge>();
    for (const { edge } of cycle) {
      if (visitedEdges.has(edge)) bridges.add(edge);
      visitedEdges.add(edge);
    }
  }
  return traceCycles(edges.filter((edge) => !bridges.has(edge)));
}

function traceCycles(edges: readonly WallEdge[]): HalfEdge[][] {
  const halfEdgesByNode = sortHalfEdgesByNode(edges);
  const turnRight = ({ edge, to }: HalfEdge) => {
    const exits = halfEdgesByNode.get(to) ?? [];
    return exits.at(exits.findIndex((exit) => exit.edge === edge) - 1);
  };

  const visited = new Set<HalfEdge>();
  const cycles: HalfEdge[][] = [];
  for (const first of [...halfEdgesByNode.values()].flat()) {
    const cycle: HalfEdge[] = [];
    let current: HalfEdge | undefined = first;
    while (current && !visited.has(current)) {
      visited.add(current);
      cycle.push(current);
      current = turnRight(current);
    }
    if (cycle.length > 0) cycles.push(cycle);
  }
  return cycles;
}
