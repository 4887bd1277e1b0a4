import {
  DEFAULT_WALL_HEIGHT_CM,
  EMPTY_LAYOUT,
  type DetectedObject,
  type Opening,
  type Placement,
  type PlanLayout,
  type RoomPlan,
  type Wall,
} from '@/domain/roomPlan/roomPlan';

export function createWall(overrides: Partial<Wall> = {}): Wall {
  return {
    id: 'wall-0',
    kind: 'solid',
    x1: 0,
    y1: 0,
    x2: 400,
    y2: 0,
    heightCm: DEFAULT_WALL_HEIGHT_CM,
    ...overrides,
  };
}

/** Returns a closed loop of walls with the ids `<idPrefix>-0`, `<idPrefix>-1` and so on. */
export function createLoopWalls(
  corners: readonly (readonly [x: number, y: number])[],
  idPrefix = 'wall',
): Wall[] {
  return corners.map(([x1, y1], index) => {
    const [x2, y2] = corners[(index + 1) % corners.length] ?? [x1, y1];
    return createWall({ id: `${idPrefix}-${index}`, x1, y1, x2, y2 });
  });
}

interface RectangleOptions {
  widthCm: number;
  depthCm: number;
  x?: number;
  y?: number;
  idPrefix?: string;
}

/** Returns the top, right, bottom and left walls, clockwise from the top-left corner (x, y). */
export function createRectangleWalls(options: RectangleOptions): Wall[] {
  const { widthCm, depthCm, x = 0, y = 0, idPrefix } = options;
  return createLoopWalls(
    [
      [x, y],
      [x + widthCm, y],
      [x + widthCm, y + depthCm],
      [x, y + depthCm],
    ],
    idPrefix,
  );
}

export function createOpening(overrides: Partial<Opening> = {}): Opening {
  return {
    id: 'opening-0',
    wallId: 'wall-0',
    kind: 'door',
    offsetCm: 100,
    widthCm: 90,
    heightCm: 200,
    sillHeightCm: 0,
    swing: { hinge: 'start', side: 'right' },
    ...overrides,
  };
}

export function createPlacement(overrides: Partial<Placement> = {}): Placement {
  return {
    id: 'placement-0',
    modelId: '00000000-0000-4000-8000-000000000001',
    name: 'Sofa',
    kind: 'other',
    x: 200,
    y: 250,
    rotationDeg: 0,
    widthCm: 220,
    depthCm: 95,
    heightCm: 85,
    ...overrides,
  };
}

export function createDetectedObject(overrides: Partial<DetectedObject> = {}): DetectedObject {
  return {
    id: 'object-0',
    category: 'table',
    x: 200,
    y: 250,
    rotationDeg: 0,
    widthCm: 120,
    depthCm: 80,
    heightCm: 75,
    elevationCm: 0,
    ...overrides,
  };
}

/** Defaults to an unfurnished 400 × 500 cm room. */
export function createLayout(overrides: Partial<PlanLayout> = {}): PlanLayout {
  const walls = createRectangleWalls({ widthCm: 400, depthCm: 500 });
  return { ...EMPTY_LAYOUT, walls, ...overrides };
}

/** Defaults to an unfurnished 400 × 500 cm room. */
export function createRoomPlan(overrides: Partial<RoomPlan> = {}): RoomPlan {
  return {
    ...createLayout(),
    id: '00000000-0000-4000-8000-0000000000a1',
    ownerId: 'guest',
    name: 'Living room',
    unit: 'cm',
    areaM2: 20,
    updatedAt: '2027-01-01T12:00:00.000Z',
    ...overrides,
  };
}
