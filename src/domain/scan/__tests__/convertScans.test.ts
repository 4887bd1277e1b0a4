import fc from 'fast-check';

import { computeAreaM2, findRooms } from '@/domain/roomPlan/rooms';
import { getWallLengthCm } from '@/domain/roomPlan/walls';

import {
  createCapturedRoom,
  createLoopSpec,
  createRectangleSpec,
  type RoomSpec,
} from '../../../../dev/factories/capturedRoom';
import { parseCapturedRoom } from '../capturedRoom';
import { convertScans } from '../convertScans';

const SECTION_NAMES = { kitchen: 'Kitchen', diningRoom: 'Dining room' };
const RECTANGLE = createRectangleSpec();

function convertJson(...rooms: object[]) {
  let idCount = 0;
  return convertScans(
    rooms.map((room) => parseCapturedRoom(JSON.stringify(room))),
    { createId: () => `id-${++idCount}`, getSectionName: (label) => SECTION_NAMES[label] ?? null },
  );
}

function convertSpec(changes: Partial<RoomSpec>) {
  return convertJson(createCapturedRoom({ ...RECTANGLE, ...changes }));
}

const listVirtualWalls = (layout) => layout.walls.filter(({ kind }) => kind === 'virtual');
const sideArbitrary = fc.integer({ min: 100, max: 900 });
const yawArbitrary = fc.integer({ min: -180, max: 180 });

describe('walls', () => {
  it('turns a room at any yaw square to the screen, with its lengths unchanged', () => {
    fc.assert(
      fc.property(sideArbitrary, sideArbitrary, yawArbitrary, (widthCm, depthCm, yawDeg) => {
        const { walls } = convertSpec({
          ...createRectangleSpec(widthCm / 100, depthCm / 100),
          yawDeg,
        });

        expect(walls.map(getWallLengthCm)).toEqual([widthCm, depthCm, widthCm, depthCm]);
        expect(walls.every(({ x1, y1, x2, y2 }) => x1 === x2 || y1 === y2)).toBe(true);
      }),
      { seed: 7 },
    );
  });

  it('is not tilted by a diagonal wall that is the longest', () => {
    const spec = createLoopSpec([
      [0, 0],
      [4, 0],
      [0, 3],
    ]);

    expect(convertSpec({ ...spec, yawDeg: 10 }).walls[0]).toMatchObject({ y1: 0, y2: 0 });
  });

  it.each([
    [4, expect.closeTo(20, 0)],
    [6, null],
  ])('gives a corner with a gap of %d cm the area %p', (gapCm, expectedAreaM2) => {
    const walls = [
      [
        [gapCm / 100, 0],
        [4, 0],
      ],
      ...RECTANGLE.walls.slice(1),
    ];

    expect(computeAreaM2(convertSpec({ walls, floor: undefined }))).toEqual(expectedAreaM2);
  });

  it('lays stories side by side', () => {
    const [lower, upper] = [0, 1].map((story) =>
      createCapturedRoom({ ...RECTANGLE, story, name: `s${story}` }),
    );

    const layout = convertJson({ walls: [...lower.walls, ...upper.walls] });

    expect(findRooms(layout).map(({ areaM2 }) => areaM2)).toEqual([20, 20]);
  });
});

describe('curved walls', () => {
  const HALF_CIRCLE_AREA_M2 = 2 * Math.PI;

  /** Replaces the rectangle's 4 m top wall with a half circle that bulges out of the room. */
  function createBayRoom(startAngle: number, endAngle: number, symbol: string, openings = []) {
    const room = createCapturedRoom({ ...RECTANGLE, floor: undefined, openings });
    const toAngle = (value) => ({ value, unit: { symbol } });
    room.walls[0].transform[14] = -1;
    room.walls[0].curve = {
      radius: 2,
      center: [0, 1],
      startAngle: toAngle(startAngle),
      endAngle: toAngle(endAngle),
    };
    return room;
  }

  it.each([
    [180, 360, '°'],
    [Math.PI, 2 * Math.PI, 'rad'],
    [0, 180, '°'],
  ])('follows an arc from %d to %d %s with segments', (startAngle, endAngle, symbol) => {
    const layout = convertJson(createBayRoom(startAngle, endAngle, symbol));

    expect(computeAreaM2(layout)).toBeCloseTo(20 + HALF_CIRCLE_AREA_M2, 1);
  });

  it('keeps the width of a window that is wider than a segment', () => {
    const room = createBayRoom(180, 360, '°', [
      { kind: 'window', wallIndex: 0, centerM: 2, widthM: 1.2 },
    ]);
    room.windows[0].transform[14] = -1.95;

    expect(convertJson(room).openings[0].widthCm).toBe(120);
  });
});

describe('openings', () => {
  it.each([
    ['door', { kind: 'door', sillHeightCm: 0, heightCm: 205 }],
    ['window', { kind: 'window', sillHeightCm: 100, heightCm: 140 }],
    ['opening', { kind: 'passage', sillHeightCm: 0, heightCm: 210 }],
  ])('puts a RoomPlan %s on its wall', (kind, expected) => {
    const { walls, openings } = convertSpec({
      yawDeg: 130,
      openings: [{ kind, wallIndex: 1, centerM: 2, widthM: 0.9 }],
    });

    expect(openings).toMatchObject([
      { ...expected, wallId: walls[1].id, offsetCm: 155, widthCm: 90 },
    ]);
  });

  it('uses the nearest wall when a door names no parent', () => {
    const room = createCapturedRoom({
      ...RECTANGLE,
      openings: [{ kind: 'door', wallIndex: 2, centerM: 1, widthM: 0.9 }],
    });
    room.doors[0].parentIdentifier = null;

    const { walls, openings } = convertJson(room);

    expect(openings[0].wallId).toBe(walls[2].id);
  });

  it('keeps a door that overhangs a corner inside its wall', () => {
    const { openings } = convertSpec({
      openings: [{ kind: 'door', wallIndex: 0, centerM: 3.7, widthM: 0.9 }],
    });

    expect(openings[0].offsetCm).toBe(310);
  });

  it('swings a door into the room, whichever way its wall runs', () => {
    const walls = RECTANGLE.walls.map(([start, end]) => [end, start]);

    const { openings } = convertSpec({
      walls,
      openings: [{ kind: 'door', wallIndex: 0, centerM: 1, widthM: 0.9 }],
    });

    expect(openings[0].swing.side).toBe('left');
  });
});

describe('virtual walls', () => {
  it('adds none to a closed room', () => {
    expect(listVirtualWalls(convertSpec({}))).toEqual([]);
  });

  it('restores the floor area whichever walls are missing', () => {
    const spec = createLoopSpec([
      [0, 0],
      [3, 0],
      [3, 2],
      [5, 2],
      [5, 6],
      [0, 6],
    ]);

    fc.assert(
      fc.property(fc.subarray([...spec.walls], { minLength: 1 }), yawArbitrary, (walls, yawDeg) => {
        const layout = convertSpec({ ...spec, walls, yawDeg });

        expect(computeAreaM2(layout)).toBeCloseTo(26, 2);
        expect(listVirtualWalls(layout)).toHaveLength(spec.walls.length - walls.length);
      }),
      { seed: 7 },
    );
  });

  it('covers only the part of a side that has no wall', () => {
    const walls = [
      [
        [0, 0],
        [2.5, 0],
      ],
      ...RECTANGLE.walls.slice(1),
    ];

    expect(listVirtualWalls(convertSpec({ walls }))).toMatchObject([{ x1: 250, x2: 400 }]);
  });

  it('snaps its ends to the nearest walls', () => {
    const { floor } = createLoopSpec([
      [-0.08, 0],
      [4.08, 0],
      [4.08, 5],
      [-0.08, 5],
    ]);

    const layout = convertSpec({ walls: RECTANGLE.walls.slice(1), floor });

    expect(listVirtualWalls(layout)).toMatchObject([{ x1: 0, y1: 0, x2: 400, y2: 0 }]);
  });
});

describe('rooms and furniture', () => {
  it('joins the names of the sections in one room, and skips an unidentified one', () => {
    const sections = ['unidentified', 'kitchen', 'diningRoom'].map((label, index) => ({
      label,
      center: [2, index + 1],
    }));

    expect(convertSpec({ sections }).roomLabels).toMatchObject([
      { name: 'Kitchen / Dining room', x: 200, y: 200 },
    ]);
  });

  it('turns furniture with the room', () => {
    const objects = [{ category: 'sofa', center: [1, 2], sizeM: [2, 0.8, 0.9], yawDeg: 90 }];

    expect(convertSpec({ objects, yawDeg: 20 }).detectedObjects).toMatchObject([
      {
        category: 'sofa',
        x: 100,
        y: 200,
        rotationDeg: 90,
        widthCm: 200,
        depthCm: 90,
        heightCm: 80,
      },
    ]);
  });
});
