import { getFootprintCorners, type Footprint } from '../footprint';
import {
  getAngleDeg,
  getDirection,
  getRightNormal,
  interpolatePoints,
  offsetPoint,
  type Point,
} from '../geometry/point';
import { getMidpoint, getSegmentLine, projectOntoLine } from '../geometry/segment';
import {
  getDoorSwing,
  getOpeningSegment,
  isHingedDoor,
  listWallOpenings,
  type WallOpening,
} from '../openings';
import type { FloorTopology, PlanStructure, Room } from '../rooms';
import {
  buildWallBodies,
  EXTERIOR_WALL_THICKNESS_CM,
  type WallBody,
  type WallSlice,
} from '../wallBodies';
import { createLine, createPolygon, type PlanShape } from './shapes';

const SLIDING_PANEL_FRACTION = 0.55;
const SLIDING_TRACK_OFFSET_CM = 2.5;

/** The parts of a drawing that do not depend on its scale, listed from bottom to top. */
export interface StructureLayers {
  /** One filled polygon per room, in the order of `FloorTopology.rooms`. */
  rooms: PlanShape[];
  /** Filled: the floor under doors and passages. */
  thresholds: PlanShape[];
  /** Filled. */
  columns: PlanShape[];
  /** Thin arcs. */
  doorSwings: PlanShape[];
  /** Lines. */
  doorLeaves: PlanShape[];
  /** Outlined frames, each with a line for the glass. */
  windows: PlanShape[];
  /** Dashed lines. */
  virtualWalls: PlanShape[];
  /** Filled, with gaps at the openings. */
  walls: PlanShape[];
}

export function drawStructure(structure: PlanStructure, topology: FloorTopology): StructureLayers {
  const bodies = buildWallBodies(structure, topology.edges);
  const slices = bodies.flatMap((body) => body.slices);
  const doors = listWallOpenings(structure).filter(({ opening }) => opening.kind === 'door');

  return {
    rooms: topology.rooms.map(drawRoom),
    thresholds: slices
      .filter(({ opening }) => opening && opening.kind !== 'window')
      .map((slice) => createPolygon(slice.outline)),
    columns: topology.columns.map(createPolygon),
    doorSwings: doors.filter(isHingedDoor).map(drawDoorSwing),
    doorLeaves: doors.flatMap(drawDoorLeaves),
    windows: bodies.flatMap((body) =>
      body.slices
        .filter(({ opening }) => opening?.kind === 'window')
        .flatMap((slice) => drawWindow(body, slice)),
    ),
    virtualWalls: topology.edges
      .filter((edge) => edge.wall.kind === 'virtual')
      .map((edge) => createLine(edge.start, edge.end)),
    walls: slices.filter(({ opening }) => !opening).map((slice) => createPolygon(slice.outline)),
  };
}

export function drawRoom(room: Room): PlanShape {
  return { kind: 'polygon', points: room.shell, holes: room.holes };
}

export function drawFootprint(box: Footprint): PlanShape {
  return createPolygon(getFootprintCorners(box));
}

/** Returns an outline around the opening, and a door's leaf and swing. */
export function drawOpeningSymbol(wallOpening: WallOpening): PlanShape[] {
  const segment = getOpeningSegment(wallOpening);
  const { widthCm } = wallOpening.opening;
  const rotationDeg = getAngleDeg(getSegmentLine(segment).direction);
  const depthCm = EXTERIOR_WALL_THICKNESS_CM;
  const outline = drawFootprint({ ...getMidpoint(segment), rotationDeg, widthCm, depthCm });
  return isHingedDoor(wallOpening)
    ? [outline, ...drawDoorLeaves(wallOpening), drawDoorSwing(wallOpening)]
    : [outline];
}

function drawDoorSwing(door: WallOpening): PlanShape {
  const { hinge, radiusCm, startDeg, endDeg } = getDoorSwing(door);
  return { kind: 'arc', center: hinge, radiusCm, startDeg, endDeg };
}

function drawDoorLeaves(door: WallOpening): PlanShape[] {
  if (isHingedDoor(door)) {
    const { hinge, openTip } = getDoorSwing(door);
    return [createLine(hinge, openTip)];
  }

  const { start, end } = getOpeningSegment(door);
  const normal = getRightNormal(getDirection(start, end));
  const drawPanel = (from: Point, to: Point, offsetCm: number) =>
    createLine(
      offsetPoint(from, normal, offsetCm),
      offsetPoint(interpolatePoints(from, to, SLIDING_PANEL_FRACTION), normal, offsetCm),
    );
  return [
    drawPanel(start, end, -SLIDING_TRACK_OFFSET_CM),
    drawPanel(end, start, SLIDING_TRACK_OFFSET_CM),
  ];
}

function drawWindow(body: WallBody, slice: WallSlice): PlanShape[] {
  const axis = getSegmentLine(body.edge);
  const offsets = slice.outline.map((point) => projectOntoLine(point, axis));
  const glassOrigin = offsetPoint(
    axis.origin,
    getRightNormal(axis.direction),
    (body.rightCm - body.leftCm) / 2,
  );
  return [
    createPolygon(slice.outline),
    createLine(
      offsetPoint(glassOrigin, axis.direction, Math.min(...offsets)),
      offsetPoint(glassOrigin, axis.direction, Math.max(...offsets)),
    ),
  ];
}
