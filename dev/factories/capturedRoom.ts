import { toRadians } from '@/domain/angle';

// Builds RoomPlan's JSON. Points are [x, z] in meters.

export type FloorPoint = readonly [x: number, z: number];

interface OpeningSpec {
  kind: 'door' | 'window' | 'opening';
  wallIndex: number;
  /** From the wall's start to the opening's center. */
  centerM: number;
  widthM: number;
}

export interface RoomSpec {
  /** Makes the identifiers unique among rooms. */
  name?: string;
  walls: readonly (readonly [start: FloorPoint, end: FloorPoint])[];
  floor?: readonly FloorPoint[];
  openings?: readonly OpeningSpec[];
  objects?: readonly {
    category: string;
    center: FloorPoint;
    /** Width, height and depth. */
    sizeM: readonly [number, number, number];
    yawDeg?: number;
  }[];
  sections?: readonly { label: string; center: FloorPoint }[];
  /** Turns the whole room about the origin, as a real session's frame does. */
  yawDeg?: number;
  story?: number;
}

const SCAN_FLOOR_Y = -1.45;
const SCAN_WALL_HEIGHT_M = 2.6;
const OPENING_EXTENTS_M = {
  door: { sill: 0, height: 2.05 },
  opening: { sill: 0, height: 2.1 },
  window: { sill: 1, height: 1.4 },
};

export function createLoopSpec(corners: readonly FloorPoint[]): RoomSpec {
  const walls = corners.map(
    (start, index) => [start, corners[(index + 1) % corners.length] ?? start] as const,
  );
  return { walls, floor: corners };
}

export function createRectangleSpec(widthM = 4, depthM = 5): RoomSpec {
  return createLoopSpec([
    [0, 0],
    [widthM, 0],
    [widthM, depthM],
    [0, depthM],
  ]);
}

export function createCapturedRoom(spec: RoomSpec) {
  const { name = 'room', yawDeg = 0, story = 0, openings = [], objects = [], sections = [] } = spec;
  const yawRad = toRadians(yawDeg);

  function toWorld([x, z]: FloorPoint, heightM: number): number[] {
    const [cosine, sine] = [Math.cos(yawRad), Math.sin(yawRad)];
    return [x * cosine - z * sine, SCAN_FLOOR_Y + heightM, x * sine + z * cosine];
  }

  function createTransform(center: FloorPoint, heightM: number, angleRad: number): number[] {
    const [cosine, sine] = [Math.cos(yawRad + angleRad), Math.sin(yawRad + angleRad)];
    return [cosine, 0, sine, 0, 0, 1, 0, 0, -sine, 0, cosine, 0, ...toWorld(center, heightM), 1];
  }

  function createSurface(category: string, index: number) {
    return {
      identifier: `${name}-${category}-${index}`,
      category: { [category]: {} },
      confidence: { high: {} },
      story,
    };
  }

  function getWallFrame(wallIndex: number) {
    const wall = spec.walls[wallIndex];
    if (!wall) throw new Error(`No wall at wallIndex ${wallIndex}`);
    const [[startX, startZ], [endX, endZ]] = wall;
    const angleRad = Math.atan2(endZ - startZ, endX - startX);
    const getPoint = (offsetM: number): FloorPoint => [
      startX + offsetM * Math.cos(angleRad),
      startZ + offsetM * Math.sin(angleRad),
    ];
    return { angleRad, getPoint, lengthM: Math.hypot(endX - startX, endZ - startZ) };
  }

  function listOpenings(kind: OpeningSpec['kind']) {
    const { sill, height } = OPENING_EXTENTS_M[kind];
    return openings
      .filter((opening) => opening.kind === kind)
      .map(({ wallIndex, centerM, widthM }, index) => {
        const { angleRad, getPoint } = getWallFrame(wallIndex);
        return {
          ...createSurface(kind, index),
          parentIdentifier: createSurface('wall', wallIndex).identifier,
          dimensions: [widthM, height, 0],
          transform: createTransform(getPoint(centerM), sill + height / 2, angleRad),
        };
      });
  }

  function createFloor(outline: readonly FloorPoint[]) {
    const [cosine, sine] = [Math.cos(yawRad), Math.sin(yawRad)];
    return {
      ...createSurface('floor', 0),
      dimensions: [0, 0, 0],
      // A floor's local Z points up.
      transform: [cosine, 0, sine, 0, sine, 0, -cosine, 0, 0, 1, 0, 0, 0, SCAN_FLOOR_Y, 0, 1],
      polygonCorners: outline.map(([x, z]) => [x, -z, 0]),
    };
  }

  return {
    version: 2,
    story,
    walls: spec.walls.map((_, index) => {
      const { angleRad, getPoint, lengthM } = getWallFrame(index);
      return {
        ...createSurface('wall', index),
        dimensions: [lengthM, SCAN_WALL_HEIGHT_M, 0],
        transform: createTransform(getPoint(lengthM / 2), SCAN_WALL_HEIGHT_M / 2, angleRad),
      };
    }),
    doors: listOpenings('door'),
    windows: listOpenings('window'),
    openings: listOpenings('opening'),
    floors: spec.floor ? [createFloor(spec.floor)] : [],
    objects: objects.map(({ category, center, sizeM, yawDeg: objectYawDeg = 0 }, index) => ({
      ...createSurface(category, index),
      dimensions: sizeM,
      transform: createTransform(center, sizeM[1] / 2, toRadians(objectYawDeg)),
    })),
    sections: sections.map(({ label, center }) => ({ label, story, center: toWorld(center, 1) })),
  };
}
