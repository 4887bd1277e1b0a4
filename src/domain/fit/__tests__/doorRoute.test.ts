import fc from 'fast-check';

import { createLayout, createOpening, createWall } from '../../../../dev/factories/roomPlan';
import { buildFloorTopology, findRoomAt } from '../../roomPlan/rooms';
import { checkDoorPassage } from '../doorPassage';
import { findDoorRoute, isEntrance, listDoorways } from '../doorRoute';

const SOFA = { widthCm: 220, depthCm: 95, heightCm: 85 };
const DOOR = { widthCm: 90, heightCm: 200 };

describe('checkDoorPassage', () => {
  it('passes a sofa through a 90 cm door on its side with 5 cm to spare', () => {
    expect(checkDoorPassage(SOFA, DOOR)).toEqual({ orientation: 'onSide', marginCm: 5 });
  });

  it('fails a sofa at an 80 cm door by 5 cm', () => {
    expect(checkDoorPassage(SOFA, { ...DOOR, widthCm: 80 }).marginCm).toBe(-5);
  });

  it("passes an item that exceeds the door only by a file's rounding error", () => {
    const box = { widthCm: 200, depthCm: Math.fround(0.8) * 100, heightCm: 100 };

    expect(checkDoorPassage(box, { widthCm: 80, heightCm: 200 })).toEqual({
      orientation: 'upright',
      marginCm: 0,
    });
  });

  it('keeps an item upright when it passes that way', () => {
    expect(checkDoorPassage(SOFA, { ...DOOR, widthCm: 100 })).toEqual({
      orientation: 'upright',
      marginCm: 5,
    });
  });

  it('lays down a wardrobe that is taller than the door', () => {
    const wardrobe = { widthCm: 100, depthCm: 60, heightCm: 236 };

    expect(checkDoorPassage(wardrobe, DOOR)).toEqual({ orientation: 'lying', marginCm: 30 });
  });

  it('tilts a panel that is larger than the door in both directions', () => {
    expect(checkDoorPassage({ widthCm: 300, depthCm: 3, heightCm: 210 }, DOOR).orientation).toBe(
      'tilted',
    );
  });

  it('agrees with trying every cross-section at every quarter degree', () => {
    const createLengthArbitrary = (min, max) => fc.integer({ min, max });
    const boxes = fc.record({
      widthCm: createLengthArbitrary(1, 260),
      depthCm: createLengthArbitrary(1, 260),
      heightCm: createLengthArbitrary(1, 260),
    });
    const doors = fc.record({
      widthCm: createLengthArbitrary(60, 220),
      heightCm: createLengthArbitrary(150, 240),
    });
    fc.assert(
      fc.property(boxes, doors, (box, door) => {
        const { widthCm, depthCm, heightCm } = box;
        const margins = [
          [widthCm, depthCm],
          [widthCm, heightCm],
          [depthCm, heightCm],
        ].flatMap(([a, b]) =>
          Array.from({ length: 361 }, (_, index) => {
            const [cosine, sine] = [
              Math.cos((index * Math.PI) / 720),
              Math.sin((index * Math.PI) / 720),
            ];
            return Math.min(
              door.widthCm - a * cosine - b * sine,
              door.heightCm - a * sine - b * cosine,
            );
          }),
        );
        const shortfallCm = Math.min(checkDoorPassage(box, door).marginCm, 0);

        expect(Math.abs(shortfallCm - Math.min(Math.max(...margins), 0))).toBeLessThan(0.6);
      }),
      { seed: 1, numRuns: 400 },
    );
  });
});

describe('findDoorRoute', () => {
  /** Returns the route from the top wall's entrance to the far half of a room split at y = 200. */
  function findRouteToFarRoom(partitionDoorWidths, partitionKind = 'solid') {
    const layout = createLayout();
    layout.walls.push(
      createWall({ id: 'partition', kind: partitionKind, x1: 0, y1: 200, x2: 400, y2: 200 }),
    );
    layout.openings = [
      createOpening({ id: 'entrance', widthCm: 110 }),
      ...partitionDoorWidths.map((widthCm, index) =>
        createOpening({
          id: `door-${widthCm}`,
          wallId: 'partition',
          offsetCm: 20 + 200 * index,
          widthCm,
        }),
      ),
    ];
    const topology = buildFloorTopology(layout);
    const doorways = listDoorways(layout, topology);
    const room = findRoomAt(topology.rooms, { x: 200, y: 400 });
    return findDoorRoute(
      { doorways, topology },
      { entrance: doorways.find(isEntrance), room, box: SOFA },
    );
  }

  const listDoorIds = (route) => route.steps.map(({ doorway }) => doorway.opening.id);

  it('names the tightest door on the way', () => {
    expect(findRouteToFarRoom([80]).tightestStep).toMatchObject({
      doorway: { opening: { id: 'door-80' } },
      marginCm: -5,
    });
  });

  it('takes the wider of two doors', () => {
    expect(listDoorIds(findRouteToFarRoom([80, 90]))).toEqual(['entrance', 'door-90']);
  });

  it('crosses a virtual wall without a door', () => {
    expect(listDoorIds(findRouteToFarRoom([], 'virtual'))).toEqual(['entrance']);
  });

  it('returns null when no door leads to the room', () => {
    expect(findRouteToFarRoom([])).toBeNull();
  });
});
