import { formatLength, type LengthUnit } from '../../length';
import { findMinimum } from '../geometry/findMinimum';
import { computeDistance, getRightNormal, offsetPoint, type Point } from '../geometry/point';
import { getMidpoint, projectOntoLine } from '../geometry/segment';
import type { Opening, Wall } from '../roomPlan';
import type { FloorEdge, FloorTopology, PlanStructure } from '../rooms';
import { EXTERIOR_WALL_THICKNESS_CM, PARTITION_THICKNESS_CM } from '../wallBodies';
import { appendToGroup } from '../wallGraph';
import { getPointOnWall, getWallLengthCm, getWallLine } from '../walls';
import { createLabel, getUprightAngleDeg, type LabelSet, type PlanLabel } from './labels';
import { createLine, type PlanShape } from './shapes';

const LINE_OFFSET_PT = 15;
const TICK_HALF_LENGTH_PT = 4;
/** A label may be this much longer than its wall before it is left out. */
const MAX_LABEL_OVERHANG = 1.3;
const LABEL_FRACTIONS = [0.5, 0.3, 0.7];

export interface DimensionOptions {
  unit: LengthUnit;
  /** The size of one plan centimeter in the points that label font sizes use. */
  pointsPerCm: number;
  /** Defaults to `onWall`, which suits a tappable label. On paper that reads as an opening. */
  partitionLabelPosition?: 'onWall' | 'besideWall';
}

interface DimensionContext extends DimensionOptions {
  labelSet: LabelSet;
}

/**
 * Adds each wall's length to `labelSet`, longest first, and returns the dimension lines. A wall
 * whose label finds no free space at this scale gets no dimension.
 */
export function drawDimensions(
  { walls, openings }: PlanStructure,
  topology: FloorTopology,
  context: DimensionContext,
): PlanShape[] {
  const edgesByWall = new Map<Wall, FloorEdge[]>();
  for (const edge of topology.edges) appendToGroup(edgesByWall, edge.wall, edge);
  const openingsByWallId = new Map<string, Opening[]>();
  for (const opening of openings) appendToGroup(openingsByWallId, opening.wallId, opening);

  return [...walls]
    .sort((a, b) => getWallLengthCm(b) - getWallLengthCm(a))
    .flatMap((wall) => {
      const edges = edgesByWall.get(wall) ?? [];
      const mainEdge = findMinimum(edges, (edge) => -computeDistance(edge.start, edge.end));
      if (!mainEdge) return [];
      if (mainEdge.leftRoom && mainEdge.rightRoom) {
        addPartitionLabel(wall, mainEdge, openingsByWallId.get(wall.id) ?? [], context);
        return [];
      }
      return drawDimensionLine(wall, mainEdge.leftRoom ? 1 : -1, context);
    });
}

function createLengthLabel(wall: Wall, center: Point, context: DimensionContext): PlanLabel {
  const text = formatLength(getWallLengthCm(wall), context.unit);
  const rotationDeg = getUprightAngleDeg(getWallLine(wall).direction);
  return createLabel(
    { role: 'dimension', targetId: wall.id, text },
    { ...center, rotationDeg },
    context.pointsPerCm,
  );
}

function tryAddLabel(wall: Wall, label: PlanLabel, { labelSet }: DimensionContext): boolean {
  return label.widthCm <= getWallLengthCm(wall) * MAX_LABEL_OVERHANG && labelSet.tryAdd([label]);
}

/** A line beside a partition would run through furniture, so it gets only a label. */
function addPartitionLabel(
  wall: Wall,
  edge: FloorEdge,
  openings: readonly Opening[],
  context: DimensionContext,
): void {
  const starts = [0, ...openings.map((opening) => opening.offsetCm + opening.widthCm)];
  const ends = [...openings.map((opening) => opening.offsetCm), getWallLengthCm(wall)];
  const solidSpans = starts.map((startCm) => {
    const endCm = Math.min(...ends.filter((candidateCm) => candidateCm >= startCm));
    return { centerCm: (startCm + endCm) / 2, lengthCm: endCm - startCm };
  });
  const offsets = solidSpans
    .filter((span) => Number.isFinite(span.lengthCm))
    .sort((a, b) => b.lengthCm - a.lengthCm)
    .map((span) => span.centerCm);

  for (const offsetCm of [...offsets, projectOntoLine(getMidpoint(edge), getWallLine(wall))]) {
    const label = createLengthLabel(wall, getPointOnWall(wall, offsetCm), context);
    const clearanceCm = (PARTITION_THICKNESS_CM + label.depthCm) / 2;
    const shifts =
      context.partitionLabelPosition === 'besideWall' ? [-clearanceCm, clearanceCm] : [0];
    const normal = getRightNormal(getWallLine(wall).direction);
    for (const shiftCm of shifts) {
      if (tryAddLabel(wall, { ...label, ...offsetPoint(label, normal, shiftCm) }, context)) return;
    }
  }
}

function drawDimensionLine(wall: Wall, sideSign: number, context: DimensionContext): PlanShape[] {
  const { pointsPerCm } = context;
  const { origin, direction } = getWallLine(wall);
  const normal = getRightNormal(direction);
  const lengthCm = getWallLengthCm(wall);
  const offsetCm = EXTERIOR_WALL_THICKNESS_CM + LINE_OFFSET_PT / pointsPerCm;
  const start = offsetPoint(origin, normal, sideSign * offsetCm);
  const getPoint = (distanceCm: number) => offsetPoint(start, direction, distanceCm);

  for (const fraction of LABEL_FRACTIONS) {
    const centerCm = lengthCm * fraction;
    const label = createLengthLabel(wall, getPoint(centerCm), context);
    if (!tryAddLabel(wall, label, context)) continue;

    const gapStartCm = centerCm - label.widthCm / 2;
    const gapEndCm = centerCm + label.widthCm / 2;
    const tickCm = TICK_HALF_LENGTH_PT / pointsPerCm;
    const drawHalf = (tickPoint: Point, gapCm: number) => [
      createLine(tickPoint, getPoint(gapCm)),
      createLine(offsetPoint(tickPoint, normal, -tickCm), offsetPoint(tickPoint, normal, tickCm)),
    ];
    return [
      ...(gapStartCm > 0 ? drawHalf(start, gapStartCm) : []),
      ...(gapEndCm < lengthCm ? drawHalf(getPoint(lengthCm), gapEndCm) : []),
    ];
  }
  return [];
}
