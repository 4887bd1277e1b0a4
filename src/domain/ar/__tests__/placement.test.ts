import fc from 'fast-check';
import { Quaternion } from 'three/src/math/Quaternion.js';
import { Vector3 } from 'three/src/math/Vector3.js';

import {
  createArItem,
  createArPlacement,
  createFloorHit,
  createTableHit,
  createWallHit,
} from '../../../../dev/factories/ar';
import { computeDistanceM } from '../geometry';
import { computeOutlineEdges, findVisibleMidpoint } from '../outline';
import {
  computeEntityPose,
  createPlacement,
  dragPlacement,
  getDisplayedSizeCm,
  getEntityScale,
  MAX_USER_SCALE,
  MIN_USER_SCALE,
  rotatePlacement,
  scalePlacement,
} from '../placement';
import { computeSceneEntities, supportsOcclusion } from '../sceneEntities';

const PARAMETERS = { seed: 5 };
const createNumber = (min, max) => fc.double({ min, max, noNaN: true });
const angleRad = createNumber(-Math.PI, Math.PI);
const userScale = createNumber(MIN_USER_SCALE, MAX_USER_SCALE);
const sizeCm = fc.record({
  widthCm: createNumber(1, 1000),
  heightCm: createNumber(1, 1000),
  depthCm: createNumber(1, 1000),
});
const floorHit = fc.tuple(angleRad, createNumber(0.1, 8)).map(([angle, distance]) =>
  createFloorHit({
    position: { x: distance * Math.sin(angle), y: -1.4, z: distance * Math.cos(angle) },
  }),
);

/** A wall in any direction, whose reported normal is tilted and may point away from the camera. */
const wall = fc
  .tuple(angleRad, createNumber(-0.2, 0.2), fc.constantFrom(1, -1))
  .map(([angle, tilt, sign]) => {
    const outward = new Vector3(Math.sin(angle), 0, Math.cos(angle));
    const normal = outward.clone().setY(tilt).normalize().multiplyScalar(sign);
    return {
      outward,
      hit: createWallHit({ position: outward.clone().multiplyScalar(-3), normal }),
    };
  });

/** Uses three.js, so that the expected values do not depend on the rotation code under test. */
function rotateVector(placement, x, y, z) {
  const { orientation } = computeEntityPose(placement);
  return new Vector3(x, y, z).applyQuaternion(new Quaternion().copy(orientation));
}

describe('a standing item', () => {
  it('has its origin at the tapped point', () => {
    fc.assert(
      fc.property(floorHit, (hit) => {
        const { position } = computeEntityPose(createPlacement('id', createArItem(), hit));

        expect(computeDistanceM(position, hit.position)).toBe(0);
      }),
      PARAMETERS,
    );
  });

  it('faces the camera', () => {
    fc.assert(
      fc.property(floorHit, (hit) => {
        const front = rotateVector(createPlacement('id', createArItem(), hit), 0, 0, 1);

        expect(front.dot(new Vector3(-hit.position.x, 0, -hit.position.z).normalize())).toBeCloseTo(
          1,
        );
      }),
      PARAMETERS,
    );
  });

  it('keeps its rotation when dragged', () => {
    fc.assert(
      fc.property(floorHit, angleRad, (hit, yawRad) => {
        expect(dragPlacement(createArPlacement({ yawRad }), hit)).toMatchObject({
          yawRad,
          contactPoint: hit.position,
        });
      }),
      PARAMETERS,
    );
  });

  it('stays on the floor when it is large and dragged across a table', () => {
    expect(dragPlacement(createArPlacement(), createTableHit()).contactPoint).toEqual({
      x: 0,
      y: -1.4,
      z: -4,
    });
  });

  it('moves onto a table when it is small', () => {
    const item = createArItem({ trueSizeCm: { widthCm: 30, heightCm: 45, depthCm: 30 } });

    expect(dragPlacement(createArPlacement({ item }), createTableHit()).contactPoint.y).toBe(-0.7);
  });

  it('does not move when dragged onto a wall', () => {
    const placement = createArPlacement();

    expect(dragPlacement(placement, createWallHit())).toBe(placement);
  });
});

describe('a wall item', () => {
  const createWallItem = (trueSizeCm?) =>
    createArItem({ kind: 'wallItem', ...(trueSizeCm && { trueSizeCm }) });

  it('hangs upright and faces out of the wall', () => {
    fc.assert(
      fc.property(wall, ({ hit, outward }) => {
        const placement = createPlacement('id', createWallItem(), hit);

        expect(rotateVector(placement, 0, 1, 0).y).toBeCloseTo(1);
        expect(rotateVector(placement, 0, 0, 1).dot(outward)).toBeCloseTo(1);
      }),
      PARAMETERS,
    );
  });

  it('has the center of its back at the tapped point, at any scale', () => {
    fc.assert(
      fc.property(wall, sizeCm, userScale, ({ hit }, size, scale) => {
        const placement = { ...createPlacement('id', createWallItem(size), hit), userScale: scale };

        const backCenter = rotateVector(placement, 0, size.heightCm / 200, -size.depthCm / 200)
          .multiplyScalar(getEntityScale(placement))
          .add(computeEntityPose(placement).position);

        expect(computeDistanceM(backCenter, hit.position)).toBeCloseTo(0, 6);
      }),
      PARAMETERS,
    );
  });

  it('turns to the new wall when dragged around a corner', () => {
    fc.assert(
      fc.property(wall, wall, (first, second) => {
        const placement = dragPlacement(
          createPlacement('id', createWallItem(), first.hit),
          second.hit,
        );

        expect(rotateVector(placement, 0, 0, 1).dot(second.outward)).toBeCloseTo(1);
      }),
      PARAMETERS,
    );
  });

  it('ignores rotation', () => {
    expect(rotatePlacement(createArPlacement({ item: createWallItem() }), 1).yawRad).toBe(0);
  });
});

describe('scale', () => {
  it('does not change while locked', () => {
    fc.assert(
      fc.property(
        fc.double(),
        (scale) => scalePlacement(createArPlacement(), scale).userScale === 1,
      ),
      PARAMETERS,
    );
  });

  it('stays within its limits while unlocked', () => {
    fc.assert(
      fc.property(fc.double(), (scale) => {
        const placement = scalePlacement(createArPlacement({ isScaleLocked: false }), scale);
        return placement.userScale >= MIN_USER_SCALE && placement.userScale <= MAX_USER_SCALE;
      }),
      PARAMETERS,
    );
  });

  it('snaps to true size near 100%', () => {
    expect(scalePlacement(createArPlacement({ isScaleLocked: false }), 1.02).userScale).toBe(1);
  });

  it('shrinks a tabletop room to a longer side of 60 cm', () => {
    const item = createArItem({
      kind: 'tabletopRoom',
      trueSizeCm: { widthCm: 400, heightCm: 250, depthCm: 500 },
    });

    expect(getDisplayedSizeCm(createArPlacement({ item }))).toEqual({
      widthCm: 48,
      heightCm: 30,
      depthCm: 60,
    });
  });
});

describe('outline', () => {
  it('labels each edge with its length in the scene', () => {
    const kind = fc.constantFrom('object', 'rug', 'wallItem', 'room');
    fc.assert(
      fc.property(kind, sizeCm, angleRad, userScale, (kind, trueSizeCm, yawRad, userScale) => {
        const edges = computeOutlineEdges(
          createArPlacement({ item: createArItem({ kind, trueSizeCm }), yawRad, userScale }),
        );

        for (const { start, end, lengthCm } of edges.filter((edge) => edge.lengthCm !== null)) {
          expect(computeDistanceM(start, end) * 100).toBeCloseTo(lengthCm, 6);
        }
      }),
      PARAMETERS,
    );
  });

  it.each([
    ['inside', { x: 20, y: 50 }, { x: 60, y: 50 }, { x: 40, y: 50 }],
    ['partly outside', { x: -500, y: 50 }, { x: 40, y: 50 }, { x: 20, y: 50 }],
    ['outside', { x: -50, y: 10 }, { x: -10, y: 90 }, null],
  ])(
    'finds the label position of a segment that is %s the view',
    (_position, start, end, expected) => {
      const midpoint = findVisibleMidpoint(
        { start, end },
        { left: 0, top: 0, right: 100, bottom: 100 },
      );

      expect(midpoint).toEqual(expected && { x: expect.closeTo(expected.x), y: expected.y });
    },
  );
});

describe('scene', () => {
  const createRug = (id) => createArPlacement({ id, item: createArItem({ kind: 'rug' }) });

  it('lays a second rug above the first', () => {
    const [first, second] = computeSceneEntities([createRug('first'), createRug('second')]);

    expect(second.position.y - first.position.y).toBeCloseTo(0.002, 6);
  });

  it('supports occlusion only while it has no flat item', () => {
    expect(supportsOcclusion([createArPlacement()])).toBe(true);
    expect(supportsOcclusion([createArPlacement(), createRug('rug')])).toBe(false);
  });
});
