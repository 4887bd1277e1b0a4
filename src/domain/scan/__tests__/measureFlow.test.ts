import fc from 'fast-check';

import { rotateByYaw } from '@/domain/ar/geometry';
import { computeAreaM2 } from '@/domain/roomPlan/rooms';

import { toRadians } from '../../angle';
import {
  computePathLengthCm,
  createMeasuredLayout,
  INITIAL_MEASUREMENT,
  reduceMeasurement,
} from '../measureFlow';

const FLOOR_Y = -1.4;
const CLOSE = { type: 'close' };

function addCorner([x, z], changes = {}) {
  const hit = {
    position: { x, y: FLOOR_Y, z },
    normal: { x: 0, y: 1, z: 0 },
    classification: 'floor',
    cameraPosition: { x: 1, y: 0, z: 1 },
    lowestPlaneY: FLOOR_Y,
    ...changes,
  };
  return { type: 'addCorner', hit };
}

const addCorners = (...corners) => corners.map((corner) => addCorner(corner));
const runEvents = (...events) => events.reduce(reduceMeasurement, INITIAL_MEASUREMENT);

it('sums the lengths between corners', () => {
  expect(computePathLengthCm(runEvents(...addCorners([0, 0], [4, 0], [4, 5])).corners)).toBe(900);
});

it('undoes the last corner', () => {
  expect(runEvents(...addCorners([0, 0], [4, 0]), { type: 'undo' }).corners).toEqual([
    { x: 0, y: FLOOR_Y, z: 0 },
  ]);
});

it('drops a point on a wall to the floor', () => {
  const wallHit = { position: { x: 4, y: 0.2, z: 0 }, normal: { x: 0, y: 0, z: 1 } };

  expect(runEvents(addCorner([4, 0], wallHit)).corners).toEqual([{ x: 4, y: FLOOR_Y, z: 0 }]);
});

it('closes the outline at a corner near the first one', () => {
  const { isClosed, corners } = runEvents(...addCorners([0, 0], [4, 0], [4, 5], [0.1, 0.1]));

  expect([isClosed, corners.length]).toEqual([true, 3]);
});

it.each([
  ['a table top', [addCorner([0, 0], { classification: 'table' })], 'find_floor'],
  ['no surface', [{ type: 'addCorner', hit: null }], 'find_floor'],
  ['a double tap', addCorners([0, 0], [0.02, 0]), 'too_close'],
  ['a wall that crosses another', addCorners([0, 0], [4, 0], [4, 5], [2, -1]), 'crossing'],
  [
    'a closing wall that crosses another',
    [...addCorners([0, 0], [4, 0], [0, 5], [4, 5]), CLOSE],
    'crossing',
  ],
  ['an outline along one line', [...addCorners([0, 0], [2, 0], [4, 0]), CLOSE], 'no_area'],
])('rejects %s', (_description, events, rejection) => {
  expect(runEvents(...events)).toMatchObject({ rejection, isClosed: false });
});

it('gives an L-shaped room its area at any yaw', () => {
  const outline = [
    [0, 0],
    [3, 0],
    [3, 2],
    [5, 2],
    [5, 6],
    [0, 6],
  ];

  fc.assert(
    fc.property(fc.integer({ min: 0, max: 359 }), (yawDeg) => {
      const positions = outline.map(([x, z]) => rotateByYaw({ x, y: 0, z }, toRadians(yawDeg)));
      const { corners, isClosed } = runEvents(
        ...positions.map(({ x, z }) => addCorner([x, z])),
        CLOSE,
      );
      let idCount = 0;

      expect(isClosed).toBe(true);
      expect(computeAreaM2(createMeasuredLayout(corners, () => `id-${++idCount}`))).toBe(26);
    }),
    { seed: 7 },
  );
});
