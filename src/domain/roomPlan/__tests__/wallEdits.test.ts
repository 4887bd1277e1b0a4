import {
  createLayout,
  createLoopWalls,
  createOpening,
  createRectangleWalls,
  createWall,
} from '../../../../dev/factories/roomPlan';
import { moveCorner, moveWall, setWallLength } from '../edit/moveWalls';
import { addOpening, flipDoorSwing, moveOpeningEdge, updateOpening } from '../edit/openingEdits';
import { keepLabelsInRooms } from '../edit/roomEdits';
import { addWall, deleteWall, splitWall, updateWalls } from '../edit/wallEdits';
import { getDoorSwing } from '../openings';
import { computeAreaM2, findRoomAt, findRooms } from '../rooms';
import { getWallLengthCm } from '../walls';

const room = createLayout();
const roomWithDoor = createLayout({ openings: [createOpening({ offsetCm: 300 })] });
const partition = createWall({ id: 'partition', x1: 0, y1: 200, x2: 400, y2: 200 });
const twoRooms = createLayout({ walls: [...room.walls, partition] });
const createId = () => 'new';
const getLengths = (layout) => layout.walls.map(getWallLengthCm);
const getAreas = (layout) => findRooms(layout).map(({ areaM2 }) => areaM2);

describe('setWallLength', () => {
  it.each(['wall-0', 'wall-2'])('keeps a closed rectangle when %s goes from 400 to 412', (id) => {
    const layout = setWallLength(room, id, 412);

    expect(getLengths(layout)).toEqual([412, 500, 412, 500]);
    expect(computeAreaM2(layout)).toBeCloseTo(20.6);
  });

  it('stretches a partition with the room', () => {
    expect(getAreas(setWallLength(twoRooms, 'wall-0', 500))).toEqual([15, 10]);
  });

  it('moves the wall that a resized partition ends on', () => {
    expect(getLengths(setWallLength(twoRooms, 'partition', 450))).toEqual([
      450, 500, 450, 500, 450,
    ]);
  });

  it('moves the free end of a dangling wall', () => {
    const stub = createWall({ id: 'stub', x1: 100, y1: 200, x2: 0, y2: 200 });

    const layout = setWallLength(createLayout({ walls: [...room.walls, stub] }), 'stub', 150);

    expect(layout.walls).toEqual([...room.walls, { ...stub, x1: 150 }]);
  });

  it('returns null when another wall would be reversed', () => {
    const walls = createLoopWalls([
      [0, 0],
      [300, 0],
      [300, 200],
      [500, 200],
      [500, 400],
      [0, 400],
    ]);

    expect(setWallLength(createLayout({ walls }), 'wall-0', 600)).toBeNull();
  });

  it('pushes openings together, not over each other, in a wall that shrinks', () => {
    const openings = [createOpening(), createOpening({ id: 'opening-1', offsetCm: 300 })];

    const layout = setWallLength(createLayout({ openings }), 'wall-0', 200);

    expect(layout.openings.map(({ offsetCm }) => offsetCm)).toEqual([20, 110]);
  });

  it('keeps a door inside a wall that shrinks', () => {
    expect(setWallLength(roomWithDoor, 'wall-0', 200).openings[0]).toMatchObject({
      offsetCm: 110,
      widthCm: 90,
    });
  });
});

describe('moveWall', () => {
  it('stretches both neighbors', () => {
    const layout = moveWall(room, { wallId: 'wall-1', distanceCm: -100 }, createId);

    expect(getLengths(layout)).toEqual([500, 500, 500, 500]);
  });

  it('slides a partition along the walls that it ends on', () => {
    const layout = moveWall(twoRooms, { wallId: 'partition', distanceCm: 100 }, createId);

    expect(layout.walls).toEqual([...room.walls, { ...partition, y1: 300, y2: 300 }]);
  });

  it('bridges the step when half of a split wall moves', () => {
    const split = splitWall(room, 'wall-0', 'half');

    const layout = moveWall(split, { wallId: 'half', distanceCm: -100 }, createId);

    expect(getAreas(layout)).toEqual([22]);
  });

  it('keeps the room closed when half of a split wall moves 1 cm at a time', () => {
    let layout = splitWall(room, 'wall-0', 'half');

    for (let step = 0; step < 20; step++) {
      layout = moveWall(layout, { wallId: 'half', distanceCm: -1 }, createId);
    }

    expect(computeAreaM2(layout)).toBeCloseTo(20.4);
  });

  it('leaves a door in place when the start of its wall moves', () => {
    const layout = moveWall(roomWithDoor, { wallId: 'wall-3', distanceCm: -50 }, createId);

    expect(layout.walls[0].x1 + layout.openings[0].offsetCm).toBe(300);
  });

  it('keeps the identity of the walls that it does not touch', () => {
    const layout = moveWall(room, { wallId: 'wall-1', distanceCm: -100 }, createId);

    expect(layout.walls[3]).toBe(room.walls[3]);
  });
});

describe('moveCorner', () => {
  it('moves both walls of the corner', () => {
    expect(getAreas(moveCorner(room, { x: 400, y: 500 }, { x: 600, y: 500 }))).toEqual([25]);
  });

  it('keeps a partition attached to the wall that turns', () => {
    const layout = moveCorner(twoRooms, { x: 400, y: 500 }, { x: 600, y: 500 });

    expect(layout.walls[4].x2).toBeCloseTo(480);
  });

  it('removes a wall whose ends meet, with its door', () => {
    const layout = moveCorner(roomWithDoor, { x: 400, y: 0 }, { x: 0, y: 0 });

    expect([layout.walls.length, layout.openings.length]).toEqual([3, 0]);
  });
});

describe('wall edits', () => {
  it('does not add a wall over an existing one', () => {
    expect(addWall(room, 'new', { start: { x: 50, y: 0 }, end: { x: 300, y: 0 } })).toBe(room);
  });

  it('deletes the openings of a deleted wall', () => {
    expect(deleteWall(roomWithDoor, 'wall-0').openings).toEqual([]);
  });

  it('moves an opening to the second part of a split wall', () => {
    expect(splitWall(roomWithDoor, 'wall-0', 'half').openings[0]).toMatchObject({
      wallId: 'half',
      offsetCm: 100,
    });
  });

  it('splits beside an opening that covers the middle', () => {
    const layout = createLayout({ openings: [createOpening({ offsetCm: 170 })] });

    expect(getLengths(splitWall(layout, 'wall-0', 'half')).slice(0, 2)).toEqual([170, 230]);
  });

  it('lowers a door with its wall', () => {
    expect(updateWalls(roomWithDoor, ['wall-0'], { heightCm: 180 }).openings[0].heightCm).toBe(180);
  });

  it('keeps a name in a room that shrinks past it', () => {
    const named = createLayout({ roomLabels: [{ id: 'label', name: 'Study', x: 350, y: 250 }] });
    const narrowed = setWallLength(named, 'wall-0', 200);

    const layout = keepLabelsInRooms(narrowed, findRooms(named), findRooms(narrowed));

    expect(findRoomAt(findRooms(layout), layout.roomLabels[0])?.areaM2).toBe(10);
  });
});

describe('opening edits', () => {
  const request = { id: 'new', wallId: 'wall-0', kind: 'door', centerCm: 340 };

  it('adds a door beside one that is in the way', () => {
    expect(addOpening(roomWithDoor, request).openings[1].offsetCm).toBe(210);
  });

  it('adds nothing to a full wall', () => {
    const layout = createLayout({ openings: [createOpening({ offsetCm: 0, widthCm: 400 })] });

    expect(addOpening(layout, request)).toBe(layout);
  });

  it('opens a new door into the room whichever way the wall runs', () => {
    const walls = createRectangleWalls({ widthCm: 400, depthCm: -500 });

    const [opening] = addOpening(createLayout({ walls }), request).openings;

    expect(getDoorSwing({ opening, wall: walls[0] }).openTip.y).toBe(-90);
  });

  it('stops a sliding door at the end of its wall', () => {
    expect(updateOpening(roomWithDoor, 'opening-0', { offsetCm: 900 }).openings[0].offsetCm).toBe(
      310,
    );
  });

  it('resizes from one edge and keeps the other', () => {
    const layout = moveOpeningEdge(roomWithDoor, { openingId: 'opening-0', edge: 'start' }, 250);

    expect(layout.openings[0]).toMatchObject({ offsetCm: 250, widthCm: 140 });
  });

  it('flips the swing to the other side', () => {
    const [opening] = flipDoorSwing(roomWithDoor, 'opening-0', 'side').openings;

    expect(getDoorSwing({ opening, wall: room.walls[0] }).openTip).toEqual({ x: 300, y: -90 });
  });
});
