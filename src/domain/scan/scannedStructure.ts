import { clamp } from '../clamp';
import { CM_PER_METER } from '../length';
import { MIN_WALL_HEIGHT_CM } from '../roomPlan/edit/limits';
import { findMinimum } from '../roomPlan/geometry/findMinimum';
import { computeDistance, type Point } from '../roomPlan/geometry/point';
import { getPolygonEdges } from '../roomPlan/geometry/polygon';
import {
  computeSegmentDistance,
  getMidpoint,
  projectOntoLine,
  type Segment,
} from '../roomPlan/geometry/segment';
import type { Opening, OpeningKind, Wall } from '../roomPlan/roomPlan';
import type { PlanStructure } from '../roomPlan/rooms';
import { createWall, getWallLengthCm, getWallLine, getWallSegment } from '../roomPlan/walls';
import type { CapturedRoom, CapturedSurface } from './capturedRoom';
import { roundCm, type PlanProjection } from './planProjection';
import { getBottomY, getSurfaceSegment, getWallPolyline } from './surfaceGeometry';

export interface StoryContext {
  project: PlanProjection;
  /** The height of the floor in the scan's frame, in meters. */
  floorY: number;
  createId: () => string;
}

/** Anything shorter is an artifact with no direction. */
const MIN_SURFACE_WIDTH_CM = 1;
/** A passage whose sill is this low reaches the floor. */
const MAX_THRESHOLD_CM = 15;

/** Converts the scan's walls, and puts each door, window and passage on its wall. */
export function convertStructure(scan: CapturedRoom, context: StoryContext): PlanStructure {
  const holes = [
    ...scan.doors.map((surface) => ({ surface, kind: 'door' as const })),
    ...scan.windows.map((surface) => ({ surface, kind: 'window' as const })),
    ...scan.openings.map((surface) => ({ surface, kind: 'passage' as const })),
  ];
  const converted = scan.walls.map((wall) => {
    const children = holes.filter(({ surface }) => surface.parentIdentifier === wall.identifier);
    const childSegments = children.map(({ surface }) =>
      getSurfaceSegment(surface, context.project),
    );
    return [wall.identifier, convertWall(wall, childSegments, context)] as const;
  });
  const wallsByIdentifier = new Map(converted);
  const walls = converted.flatMap(([, segments]) => segments);

  const openings = holes.flatMap(({ surface, kind }) => {
    const center = context.project(surface.transform.center);
    // Scans from iOS 16 name no parent.
    const candidates = wallsByIdentifier.get(surface.parentIdentifier ?? '') ?? walls;
    const wall = findMinimum(candidates, (candidate) =>
      computeSegmentDistance(center, getWallSegment(candidate)),
    );
    return wall ? [convertOpening(surface, kind, wall, context)] : [];
  });
  return { walls, openings: openings.filter(({ widthCm }) => widthCm >= MIN_SURFACE_WIDTH_CM) };
}

function convertWall(
  wall: CapturedSurface,
  openingSegments: readonly Segment[],
  { project, createId }: StoryContext,
): Wall[] {
  const heightCm = Math.max(roundCm(wall.dimensions[1] * CM_PER_METER), MIN_WALL_HEIGHT_CM);
  // An opening belongs to one straight segment, so a curve has no vertex inside an opening.
  const isInsideOpening = (point: Point) =>
    openingSegments.some(
      (segment) =>
        computeDistance(point, getMidpoint(segment)) <
        computeDistance(segment.start, segment.end) / 2,
    );
  const points = getWallPolyline(wall, project).filter(
    (point, index, all) => index === 0 || index === all.length - 1 || !isInsideOpening(point),
  );
  return getPolygonEdges(points)
    .slice(0, -1)
    .filter(({ start, end }) => computeDistance(start, end) >= MIN_SURFACE_WIDTH_CM)
    .map((segment) => createWall(createId(), 'solid', segment, heightCm));
}

function convertOpening(
  surface: CapturedSurface,
  kind: OpeningKind,
  wall: Wall,
  { project, floorY, createId }: StoryContext,
): Opening {
  const [widthM, heightM] = surface.dimensions;
  const wallLengthCm = getWallLengthCm(wall);
  const widthCm = Math.min(widthM * CM_PER_METER, wallLengthCm);
  const centerCm = projectOntoLine(project(surface.transform.center), getWallLine(wall));
  const bottomCm = clamp((getBottomY(surface) - floorY) * CM_PER_METER, 0, wall.heightCm);
  const reachesFloor = kind === 'door' || (kind === 'passage' && bottomCm <= MAX_THRESHOLD_CM);
  const sillHeightCm = reachesFloor ? 0 : bottomCm;

  return {
    id: createId(),
    wallId: wall.id,
    kind,
    offsetCm: roundCm(clamp(centerCm - widthCm / 2, 0, wallLengthCm - widthCm)),
    widthCm: roundCm(widthCm),
    heightCm: roundCm(Math.min(heightM * CM_PER_METER, wall.heightCm - sillHeightCm)),
    sillHeightCm: roundCm(sillHeightCm),
    // A scan does not record the hinge. Doors usually open toward the nearer corner.
    swing: { hinge: centerCm <= wallLengthCm / 2 ? 'start' : 'end', side: 'right' },
  };
}
