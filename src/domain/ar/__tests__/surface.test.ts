import { createFloorHit, createTableHit, createWallHit } from '../../../../dev/factories/ar';
import { classifySurface } from '../surface';

it.each([
  ['the lowest plane below a standing user', 'floor', createFloorHit()],
  ['a floor whose normal points down', 'floor', createFloorHit({ normal: { x: 0, y: -1, z: 0 } })],
  [
    'the floor below a crouching user',
    'floor',
    createFloorHit({ cameraPosition: { x: 0, y: -0.9, z: 0 } }),
  ],
  ['the floor beside a stairwell', 'floor', createFloorHit({ lowestPlaneY: -2.5 })],
  [
    'a nearby plane that the platform classifies as floor',
    'floor',
    createTableHit({ classification: 'floor' }),
  ],
  ['a plane above the lowest one', 'raised', createFloorHit({ position: { x: 0, y: -1, z: -2 } })],
  ['a table that is the only detected plane', 'raised', createTableHit({ lowestPlaneY: -0.7 })],
  [
    'a low plane that the platform classifies as seat',
    'raised',
    createFloorHit({ classification: 'seat' }),
  ],
  [
    'a horizontal plane above the camera',
    'ceiling',
    createFloorHit({ position: { x: 0, y: 1.1, z: -2 } }),
  ],
  ['a vertical plane', 'wall', createWallHit()],
  [
    'a plane at 45 degrees',
    'slope',
    createWallHit({ normal: { x: 0, y: Math.SQRT1_2, z: Math.SQRT1_2 } }),
  ],
])('classifies %s as %s', (_description, expectedKind, hit) => {
  expect(classifySurface(hit)).toBe(expectedKind);
});
