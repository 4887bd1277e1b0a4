import fc from 'fast-check';

import {
  createLayout,
  createLoopWalls,
  createOpening,
  createPlacement,
  createRectangleWalls,
} from '../../../../dev/factories/roomPlan';
import { getFootprintCorners, transformFromBox } from '../../roomPlan/footprint';
import { computeBounds, doBoundsOverlap } from '../../roomPlan/geometry/bounds';
import { buildFloorTopology } from '../../roomPlan/rooms';
import { findConflicts } from '../conflicts';
import { createPlanSpace } from '../obstacles';
import { checkRoomFit } from '../roomFit';

const SOFA = { kind: 'other', widthCm: 220, depthCm: 95, heightCm: 85 };

function checkFit(item, layoutOverrides = {}) {
  const layout = createLayout(layoutOverrides);
  const topology = buildFloorTopology(layout);
  return checkRoomFit(layout, createPlanSpace(layout, topology), topology.rooms[0], {
    ...SOFA,
    ...item,
  });
}

describe('checkRoomFit', () => {
  it('suggests the middle of the longest wall, facing the room', () => {
    const { x, y, rotationDeg } = checkFit({}).pose;

    expect([Math.abs(x - 200), y, x < 200 ? rotationDeg : rotationDeg + 180]).toEqual([
      expect.closeTo(152.5),
      expect.closeTo(250),
      expect.closeTo(270),
    ]);
  });

  it('reports the space to spare on each axis', () => {
    expect(checkFit({}).spareCm).toEqual({
      widthCm: expect.closeTo(280),
      depthCm: expect.closeTo(305),
      heightCm: 165,
    });
  });

  it('suggests the center of the room for a rug', () => {
    const { pose } = checkFit({ kind: 'rug', widthCm: 200, depthCm: 300, heightCm: 1 });

    expect(Math.hypot(pose.x - 200, pose.y - 250)).toBeLessThan(15);
  });

  it('accepts an item that fills the room exactly', () => {
    expect(checkFit({ widthCm: 500, depthCm: 400 }).verdict).toBe('fits');
  });

  it('accepts an item in a room that only virtual walls bound', () => {
    const walls = createLayout().walls.map((wall) => ({ ...wall, kind: 'virtual' }));

    expect(checkFit({}, { walls }).verdict).toBe('fits');
  });

  it('accepts a flat item, which has no depth', () => {
    expect(checkFit({ depthCm: 0 }).verdict).toBe('fits');
  });

  it('reports how much too long an item is', () => {
    expect(checkFit({ widthCm: 520 })).toEqual({
      verdict: 'tooLarge',
      excessCm: 20,
    });
  });

  it('reports how much too tall an item is', () => {
    expect(checkFit({ heightCm: 256 })).toEqual({ verdict: 'tooTall', excessCm: 6 });
  });

  it('reports an item that fits only once furniture is moved', () => {
    const bed = createPlacement({ widthCm: 240, depthCm: 340 });

    expect(checkFit({}, { placements: [bed] })).toEqual({
      verdict: 'crowded',
      excessCm: 15,
    });
  });

  it("does not use the floor that a door's swing needs", () => {
    const walls = createRectangleWalls({ widthCm: 230, depthCm: 150 });

    expect(checkFit({}, { walls, openings: [createOpening()] }).verdict).toBe('tooLarge');
  });

  it('does not use the missing corner of an L-shaped room', () => {
    const walls = createLoopWalls([
      [0, 0],
      [400, 0],
      [400, 100],
      [100, 100],
      [100, 400],
      [0, 400],
    ]);

    expect(checkFit({ widthCm: 200, depthCm: 130 }, { walls }).verdict).toBe('tooLarge');
  });
});

describe('checkRoomFit against a brute-force check', () => {
  const GRID_CM = 10;
  const createGridLengthArbitrary = (min, max) =>
    fc.integer({ min, max }).map((stepCount) => stepCount * GRID_CM);
  const furniture = fc.array(
    fc.record({
      left: createGridLengthArbitrary(0, 30),
      top: createGridLengthArbitrary(0, 40),
      widthCm: createGridLengthArbitrary(3, 20),
      depthCm: createGridLengthArbitrary(3, 20),
    }),
    { maxLength: 5 },
  );
  const items = fc.record({
    widthCm: createGridLengthArbitrary(5, 45),
    depthCm: createGridLengthArbitrary(5, 30),
  });

  /** Returns the 400 × 500 cm room with `boxes` in it, all turned by `rotationDeg`. */
  function createTurnedLayout(boxes, rotationDeg) {
    const rotatePoint = (x, y) =>
      transformFromBox({ x: 0, y: 0, rotationDeg, widthCm: 0, depthCm: 0 }, { x, y });
    const corners = [
      rotatePoint(0, 0),
      rotatePoint(400, 0),
      rotatePoint(400, 500),
      rotatePoint(0, 500),
    ];
    return {
      walls: createLoopWalls(corners.map(({ x, y }) => [x, y])),
      placements: boxes.map(({ left, top, widthCm, depthCm }, index) =>
        createPlacement({
          id: `box-${index}`,
          ...rotatePoint(left + widthCm / 2, top + depthCm / 2),
          widthCm,
          depthCm,
          rotationDeg,
        }),
      ),
    };
  }

  function hasFreeGridPosition(boxes, widthCm, depthCm) {
    const occupied = createTurnedLayout(boxes, 0).placements.map((box) =>
      computeBounds(getFootprintCorners(box)),
    );
    for (let minX = 0; minX + widthCm <= 400; minX += GRID_CM) {
      for (let minY = 0; minY + depthCm <= 500; minY += GRID_CM) {
        const bounds = { minX, minY, maxX: minX + widthCm, maxY: minY + depthCm };
        if (!occupied.some((other) => doBoundsOverlap(bounds, other))) return true;
      }
    }
    return false;
  }

  it('says that an item fits exactly when some grid position is free', () => {
    fc.assert(
      fc.property(
        furniture,
        items,
        fc.integer({ min: 0, max: 359 }),
        (boxes, item, rotationDeg) => {
          const expected =
            hasFreeGridPosition(boxes, item.widthCm, item.depthCm) ||
            hasFreeGridPosition(boxes, item.depthCm, item.widthCm);

          expect(checkFit(item, createTurnedLayout(boxes, rotationDeg)).verdict === 'fits').toBe(
            expected,
          );
        },
      ),
      { seed: 1, numRuns: 80 },
    );
  });

  it('suggests only positions without a conflict', () => {
    fc.assert(
      fc.property(
        furniture,
        items,
        fc.integer({ min: 0, max: 359 }),
        (boxes, item, rotationDeg) => {
          const layout = createLayout({
            ...createTurnedLayout(boxes, rotationDeg),
            openings: [createOpening()],
          });
          const fit = checkFit(item, layout);
          fc.pre(fit.verdict === 'fits');
          const space = createPlanSpace(layout, buildFloorTopology(layout));

          expect(findConflicts(space, createPlacement({ ...item, ...fit.pose }))).toEqual([]);
        },
      ),
      { seed: 1, numRuns: 40 },
    );
  });
});
