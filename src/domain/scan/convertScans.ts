import { CM_PER_METER } from '../length';
import {
  getAngleDeg,
  normalizeAngleDeg,
  subtractPoints,
  type Point,
} from '../roomPlan/geometry/point';
import { findOpeningRooms, listWallOpenings } from '../roomPlan/openings';
import {
  MAX_ROOM_NAME_LENGTH,
  planLayoutSchema,
  type DetectedObject,
  type Opening,
  type PlanLayout,
  type RoomLabel,
} from '../roomPlan/roomPlan';
import { findRoomAt, findRooms, type PlanStructure, type Room } from '../roomPlan/rooms';
import { appendToGroup } from '../roomPlan/wallGraph';
import { createWall, getWallSegment } from '../roomPlan/walls';
import { arrangeLayouts } from './arrangeLayouts';
import { MAX_SCAN_ELEMENT_COUNT, type CapturedObject, type CapturedRoom } from './capturedRoom';
import { createSquareProjection, projectFromAbove, roundCm } from './planProjection';
import { ScanError } from './scanError';
import { convertStructure, type StoryContext } from './scannedStructure';
import { getBottomY, getFloorOutline, getSurfaceSegment } from './surfaceGeometry';
import { findOutlineGaps } from './virtualWalls';

interface ConversionOptions {
  createId: () => string;
  /** Returns the name for a section label such as `livingRoom`, or null to leave it unnamed. */
  getSectionName: (label: string) => string | null;
}

const NAME_SEPARATOR = ' / ';

/**
 * Converts RoomPlan scans to one plan, square to the screen. Scans and stories share no floor, so
 * they are laid out side by side. Throws a `ScanError` when the result is not a usable plan.
 */
export function convertScans(
  scans: readonly CapturedRoom[],
  options: ConversionOptions,
): PlanLayout {
  const stories = scans.flatMap(splitStories);
  const layout = arrangeLayouts(stories.map((story) => convertStory(story, options)));
  if (layout.walls.length === 0) throw new ScanError('scan_no_walls', 'The scan has no walls');
  const { error } = planLayoutSchema.safeParse(layout);
  if (error) throw new ScanError('scan_too_large', `The plan is out of range: ${error.message}`);
  return layout;
}

function splitStories(scan: CapturedRoom): CapturedRoom[] {
  const stories = [...new Set(scan.walls.map(({ story }) => story))].sort((a, b) => a - b);
  if (stories.length === 1) return [scan];

  return stories.map((story) => {
    const isOnStory = (element: { story: number }) => element.story === story;
    return {
      walls: scan.walls.filter(isOnStory),
      doors: scan.doors.filter(isOnStory),
      windows: scan.windows.filter(isOnStory),
      openings: scan.openings.filter(isOnStory),
      floors: scan.floors.filter(isOnStory),
      objects: scan.objects.filter(isOnStory),
      sections: scan.sections.filter(isOnStory),
    };
  });
}

function convertStory(scan: CapturedRoom, options: ConversionOptions): PlanLayout {
  const context: StoryContext = {
    project: createSquareProjection(
      scan.walls.map((wall) => getSurfaceSegment(wall, projectFromAbove)),
    ),
    floorY: scan.floors[0]?.transform.center.y ?? Math.min(...scan.walls.map(getBottomY)),
    createId: options.createId,
  };
  const structure = addVirtualWalls(convertStructure(scan, context), scan, context);
  const rooms = findRooms(structure);

  return {
    walls: structure.walls,
    openings: swingDoorsIntoRooms(structure, rooms),
    placements: [],
    roomLabels: createRoomLabels(scan, rooms, { ...context, ...options }),
    detectedObjects: scan.objects.map((object) => convertObject(object, context)),
  };
}

function addVirtualWalls(
  structure: PlanStructure,
  { floors }: CapturedRoom,
  { project, createId }: StoryContext,
): PlanStructure {
  const { walls } = structure;
  const outlines = floors.map((floor) => getFloorOutline(floor, project));
  // Curves and floor corners multiply the number of edges, and the search is quadratic in it.
  const edgeCount = Math.max(walls.length, outlines.flat().length);
  if (edgeCount > MAX_SCAN_ELEMENT_COUNT) {
    throw new ScanError('scan_too_large', `edgeCount ${edgeCount} exceeds the limit`);
  }
  if (walls.length === 0) return structure;

  const heightCm = Math.max(...walls.map((wall) => wall.heightCm));
  const virtualWalls = outlines
    .flatMap((outline) => findOutlineGaps(outline, walls.map(getWallSegment)))
    .map((gap) => createWall(createId(), 'virtual', gap, heightCm));
  return { ...structure, walls: [...walls, ...virtualWalls] };
}

function swingDoorsIntoRooms(structure: PlanStructure, rooms: readonly Room[]): Opening[] {
  return listWallOpenings(structure).map((wallOpening) => {
    const { opening } = wallOpening;
    const { left, right } = findOpeningRooms(wallOpening, rooms);
    const side = (left?.areaM2 ?? 0) > (right?.areaM2 ?? 0) ? 'left' : 'right';
    return { ...opening, swing: { ...opening.swing, side } };
  });
}

/** An open-plan room holds several sections, and takes as many of their names as fit. */
function createRoomLabels(
  { sections }: CapturedRoom,
  rooms: readonly Room[],
  { project, createId, getSectionName }: StoryContext & ConversionOptions,
): RoomLabel[] {
  const groups = new Map<Room | Point, { name: string; point: Point }[]>();
  for (const { label, center } of sections) {
    const name = getSectionName(label);
    const point = project({ x: center[0], y: center[1], z: center[2] });
    if (name !== null) appendToGroup(groups, findRoomAt(rooms, point) ?? point, { name, point });
  }

  return [...groups.values()].flatMap((group) => {
    const name = [...new Set(group.map((section) => section.name))].reduce((joined, next) => {
      const longerName = joined + NAME_SEPARATOR + next;
      return longerName.length <= MAX_ROOM_NAME_LENGTH ? longerName : joined;
    });
    return group.slice(0, 1).map(({ point }) => ({ id: createId(), name, ...point }));
  });
}

function convertObject(object: CapturedObject, context: StoryContext): DetectedObject {
  const [widthM, heightM, depthM] = object.dimensions;
  const { start, end } = getSurfaceSegment(object, context.project);
  return {
    id: context.createId(),
    category: object.category ?? 'other',
    ...context.project(object.transform.center),
    rotationDeg: Math.round(normalizeAngleDeg(getAngleDeg(subtractPoints(end, start)))) % 360,
    widthCm: roundCm(widthM * CM_PER_METER),
    depthCm: roundCm(depthM * CM_PER_METER),
    heightCm: roundCm(heightM * CM_PER_METER),
    elevationCm: roundCm(Math.max(getBottomY(object) - context.floorY, 0) * CM_PER_METER),
  };
}
