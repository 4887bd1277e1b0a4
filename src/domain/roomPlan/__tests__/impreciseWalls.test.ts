import fc from 'fast-check';

import { createLayout, createWall } from '../../../../dev/factories/roomPlan';
import { toRadians } from '../../angle';
import { findById } from '../byId';
import { moveWall, setWallLength } from '../edit/moveWalls';
import { computeAreaM2, findRooms } from '../rooms';
import { getWallLengthCm } from '../walls';

const OPTIONS = { seed: 1, numRuns: 150 };

/** A 700 × 600 cm flat of three rooms, whose partitions end on other walls. */
const FLAT_WALLS = [
  [0, 0, 700, 0],
  [700, 0, 700, 600],
  [700, 600, 0, 600],
  [0, 600, 0, 0],
  [400, 0, 400, 600],
  [400, 250, 700, 250],
];

const errorCm = fc.integer({ min: -12, max: 12 }).map((errorMm) => errorMm / 10);

/** The flat as a scan gives it: turned, in either direction, and with no two ends in one point. */
const impreciseFlats = fc
  .record({
    rotationDeg: fc.nat(359),
    flaws: fc.tuple(
      ...FLAT_WALLS.map(() =>
        fc.record({
          errors: fc.tuple(errorCm, errorCm, errorCm, errorCm),
          isReversed: fc.boolean(),
        }),
      ),
    ),
  })
  .map(({ rotationDeg, flaws }) => {
    const angleRad = toRadians(rotationDeg);
    const rotatePoint = (x, y) => [
      x * Math.cos(angleRad) - y * Math.sin(angleRad),
      x * Math.sin(angleRad) + y * Math.cos(angleRad),
    ];
    const walls = flaws.map(({ errors, isReversed }, index) => {
      const values = FLAT_WALLS[index].map((value, valueIndex) => value + errors[valueIndex]);
      const ends = [rotatePoint(values[0], values[1]), rotatePoint(values[2], values[3])];
      const [[x1, y1], [x2, y2]] = isReversed ? ends.reverse() : ends;
      return createWall({ id: `wall-${index}`, x1, y1, x2, y2 });
    });
    return createLayout({ walls });
  });

const wallIds = fc.nat(FLAT_WALLS.length - 1).map((index) => `wall-${index}`);
const changesCm = fc.integer({ min: -80, max: 80 });

function resizeWall(flat, wallId, changeCm) {
  const lengthCm = Math.round(getWallLengthCm(findById(flat.walls, wallId))) + changeCm;
  return { lengthCm, layout: setWallLength(flat, wallId, lengthCm) };
}

it('finds the three rooms', () => {
  fc.assert(
    fc.property(impreciseFlats, (flat) => findRooms(flat).length === 3),
    OPTIONS,
  );
});

it('measures the area to within 1%', () => {
  fc.assert(
    fc.property(impreciseFlats, (flat) => Math.abs(computeAreaM2(flat) - 42) < 0.42),
    OPTIONS,
  );
});

it('gives a wall exactly the typed length', () => {
  fc.assert(
    fc.property(impreciseFlats, wallIds, changesCm, (flat, wallId, changeCm) => {
      const { layout, lengthCm } = resizeWall(flat, wallId, changeCm);

      expect(getWallLengthCm(findById(layout.walls, wallId))).toBeCloseTo(lengthCm, 2);
    }),
    OPTIONS,
  );
});

it('keeps every room closed when a length is typed', () => {
  fc.assert(
    fc.property(impreciseFlats, wallIds, changesCm, (flat, wallId, changeCm) => {
      expect(findRooms(resizeWall(flat, wallId, changeCm).layout)).toHaveLength(3);
    }),
    OPTIONS,
  );
});

it('keeps every room closed when a wall is dragged', () => {
  fc.assert(
    fc.property(impreciseFlats, wallIds, changesCm, (flat, wallId, distanceCm) => {
      let idCount = 0;
      const layout = moveWall(flat, { wallId, distanceCm }, () => `new-${idCount++}`);

      expect(findRooms(layout)).toHaveLength(3);
    }),
    OPTIONS,
  );
});
