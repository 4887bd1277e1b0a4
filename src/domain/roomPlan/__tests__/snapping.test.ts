import { createLayout, createPlacement, createWall } from '../../../../dev/factories/roomPlan';
import { findPoseAgainstWall, snapPlacement, snapRotationDeg } from '../edit/snapPlacement';
import { snapPoint } from '../edit/snapPoint';

const { walls } = createLayout();
const scale = { pointsPerCm: 0.55, unit: 'cm' };

describe('snapPoint', () => {
  it('snaps to a corner', () => {
    expect(snapPoint({ x: 380, y: 20 }, { ...scale, walls })).toMatchObject({
      kind: 'corner',
      point: { x: 400, y: 0 },
    });
  });

  it('snaps to a wall at a round distance', () => {
    expect(snapPoint({ x: 207, y: 15 }, { ...scale, walls }).point).toEqual({ x: 200, y: 0 });
  });

  it('turns a rough stroke into a square wall of round length', () => {
    const context = { ...scale, walls: [], anchor: { x: 0, y: 0 } };

    expect(snapPoint({ x: 412, y: 24 }, context).point).toEqual({ x: 400, y: 0 });
  });

  it('allows lengths between the visible grid lines', () => {
    const context = { ...scale, walls: [], anchor: { x: 0, y: 0 } };

    expect(snapPoint({ x: 421, y: 0 }, context).point.x).toBe(420);
  });

  it('rounds to whole feet in inches', () => {
    const context = { ...scale, unit: 'in', walls: [], anchor: { x: 0, y: 0 } };

    expect(snapPoint({ x: 370, y: 0 }, context).point.x).toBeCloseTo(12 * 30.48);
  });

  it('lines up with a corner at an odd distance', () => {
    const context = { ...scale, walls: [createWall({ x1: 13 })], anchor: { x: 400, y: 500 } };

    expect(snapPoint({ x: 3, y: 505 }, context).point).toEqual({ x: 13, y: 500 });
  });

  it('keeps a right angle to a slanted wall', () => {
    const context = { ...scale, walls: [createWall({ y2: 300 })], anchor: { x: 400, y: 300 } };

    const { point } = snapPoint({ x: 225, y: 545 }, context);

    expect([point.x, point.y].map(Math.round)).toEqual([220, 540]);
  });
});

describe('snapPlacement', () => {
  it('makes a nearly square item flush with a wall', () => {
    const { pose } = snapPlacement(createPlacement({ y: 65, rotationDeg: 4 }), walls, 20);

    expect(pose).toEqual({ x: 200, y: 47.5, rotationDeg: 0 });
  });

  it('fits an item into a corner', () => {
    const { pose } = snapPlacement(createPlacement({ x: 120, y: 40 }), walls, 20);

    expect(pose).toEqual({ x: 110, y: 47.5, rotationDeg: 0 });
  });

  it('leaves an item that is away from the walls', () => {
    expect(snapPlacement(createPlacement(), walls, 20).wallIds).toEqual([]);
  });
});

describe('findPoseAgainstWall', () => {
  it('turns the back of an item to the nearest wall', () => {
    const pose = findPoseAgainstWall(createPlacement({ x: 300 }), walls);

    expect(pose.rotationDeg).toBe(90);
    expect(pose.x).toBeCloseTo(352.5);
  });
});

describe('snapRotationDeg', () => {
  it.each([
    [87, 90],
    [-2, 0],
    [30.4, 30],
  ])('snaps %d° to %d°', (rotationDeg, expectedDeg) => {
    expect(snapRotationDeg(rotationDeg)).toBe(expectedDeg);
  });
});
