import fc from 'fast-check';

import {
  createDetectedObject,
  createLayout,
  createOpening,
  createPlacement,
} from '../../../../dev/factories/roomPlan';
import {
  computeFootprintDistance,
  getFootprintCorners,
  transformFromBox,
} from '../../roomPlan/footprint';
import { buildFloorTopology } from '../../roomPlan/rooms';
import { getWallEnds } from '../../roomPlan/walls';
import { measureClearances, measureWallDistances } from '../clearances';
import { findConflicts } from '../conflicts';
import { createPlanSpace } from '../obstacles';

function findLayoutConflicts(placement, layoutOverrides = {}) {
  const layout = createLayout(layoutOverrides);
  return findConflicts(
    createPlanSpace(layout, buildFloorTopology(layout)),
    createPlacement(placement),
  );
}

const TABLE = createPlacement({ id: 'table', kind: 'table', widthCm: 160, depthCm: 90 });

describe('findConflicts', () => {
  it('finds nothing for an item that is flush with a wall', () => {
    expect(findLayoutConflicts({ x: 110 })).toEqual([]);
  });

  it('reports how far an item crosses a wall', () => {
    expect(findLayoutConflicts({ x: 98 })).toEqual([{ kind: 'crossesWall', overlapCm: 12 }]);
  });

  it('reports the item that is overlapped', () => {
    expect(findLayoutConflicts({ y: 330 }, { placements: [TABLE] })).toEqual([
      { kind: 'overlaps', furniture: TABLE, overlapCm: 12.5 },
    ]);
  });

  it('does not report an item as overlapping its own saved position', () => {
    expect(findLayoutConflicts({ x: 210 }, { placements: [createPlacement()] })).toEqual([]);
  });

  it("reports an item in a door's swing", () => {
    expect(findLayoutConflicts({ y: 100 }, { openings: [createOpening()] })).toEqual([
      { kind: 'blocksDoor' },
    ]);
  });

  it('reports how much taller than the room an item is', () => {
    expect(findLayoutConflicts({ heightCm: 262 })).toEqual([{ kind: 'tooTall', excessCm: 12 }]);
  });

  it('lets furniture stand on a rug', () => {
    expect(
      findLayoutConflicts({}, { placements: [createPlacement({ id: 'rug', kind: 'rug' })] }),
    ).toEqual([]);
  });

  it("lets a rug lie under furniture and a door's swing", () => {
    const rug = { kind: 'rug', y: 150, depthCm: 300, heightCm: 1 };

    expect(findLayoutConflicts(rug, { placements: [TABLE], openings: [createOpening()] })).toEqual(
      [],
    );
  });

  it('lets a rug run through a passage', () => {
    const runner = { kind: 'rug', x: 145, y: 0, widthCm: 70, depthCm: 200, heightCm: 1 };

    expect(findLayoutConflicts(runner, { openings: [createOpening({ kind: 'passage' })] })).toEqual(
      [],
    );
  });

  it('reports a chair under a table as a note', () => {
    const chair = { kind: 'chair', y: 300, widthCm: 45, depthCm: 50 };

    expect(findLayoutConflicts(chair, { placements: [TABLE] })).toEqual([
      { kind: 'tucked', furniture: TABLE },
    ]);
  });

  it('lets an item stand below a scanned wall cabinet', () => {
    const cabinet = createDetectedObject({ category: 'storage', elevationCm: 140 });

    expect(findLayoutConflicts({}, { detectedObjects: [cabinet] })).toEqual([]);
  });
});

describe('findConflicts against a brute-force check', () => {
  const boxes = fc.record({
    x: fc.integer({ min: 20, max: 380 }),
    y: fc.integer({ min: 20, max: 480 }),
    widthCm: fc.integer({ min: 20, max: 200 }),
    depthCm: fc.integer({ min: 20, max: 200 }),
    rotationDeg: fc.integer({ min: 0, max: 359 }),
  });

  /** Returns a grid of points over `box`, after growing each of its sides by `marginCm`. */
  function listGridPoints(box, marginCm) {
    const fractions = Array.from({ length: 81 }, (_, index) => index / 80 - 0.5);
    return fractions.flatMap((u) =>
      fractions.map((v) =>
        transformFromBox(box, {
          x: u * (box.widthCm + 2 * marginCm),
          y: v * (box.depthCm + 2 * marginCm),
        }),
      ),
    );
  }

  it('reports an overlap exactly when the boxes share grid points', () => {
    fc.assert(
      fc.property(boxes, boxes, (box, other) => {
        const conflicts = findLayoutConflicts(box, {
          placements: [createPlacement({ ...other, id: 'other' })],
        });
        const isReported = conflicts.some(({ kind }) => kind === 'overlaps');
        // The margins cover the grid spacing and the contact tolerance.
        const points = listGridPoints(box, isReported ? 4 : -2);

        expect(points.some((point) => computeFootprintDistance(other, point) === 0)).toBe(
          isReported,
        );
      }),
      { seed: 1, numRuns: 150 },
    );
  });

  it('reports a crossed wall exactly when a grid point is outside the room', () => {
    fc.assert(
      fc.property(boxes, (box) => {
        const isReported = findLayoutConflicts(box).some(({ kind }) => kind === 'crossesWall');
        const points = listGridPoints(box, isReported ? 0 : -1);

        expect(points.some(({ x, y }) => x < 0 || x > 400 || y < 0 || y > 500)).toBe(isReported);
      }),
      { seed: 1, numRuns: 150 },
    );
  });
});

describe('measureClearances', () => {
  const walls = createLayout().walls.map(getWallEnds);
  const measureDistances = (box, obstacles) =>
    Object.fromEntries(
      measureClearances(box, obstacles).map(({ side, distanceCm }) => [
        side,
        Math.round(distanceCm),
      ]),
    );

  it('measures from each side to the wall that it faces', () => {
    const box = createPlacement({ x: 130, y: 100, depthCm: 100 });

    expect(measureDistances(box, walls)).toEqual({ left: 20, right: 160, back: 50, front: 350 });
  });

  it('ignores a wall that a neighboring side is flush with', () => {
    const box = createPlacement({ y: 50, depthCm: 100 });

    expect(measureDistances(box, walls)).toEqual({ left: 90, right: 90, back: 0, front: 400 });
  });

  it('stops at an obstacle that faces only a part of the side', () => {
    const column = getFootprintCorners({
      x: 300,
      y: 400,
      widthCm: 40,
      depthCm: 40,
      rotationDeg: 0,
    });

    expect(measureDistances(createPlacement({ depthCm: 100 }), [...walls, column]).front).toBe(80);
  });
});

it('measures the wall distances of a turned item from its corners, square to the walls', () => {
  const box = createPlacement({ x: 100, y: 150, widthCm: 100, depthCm: 100, rotationDeg: 45 });

  const distances = measureWallDistances(box, createLayout().walls).map(({ distanceCm }) =>
    Math.round(distanceCm),
  );

  expect(distances.sort((a, b) => a - b)).toEqual([29, 79, 229, 279]);
});
