import { Box2, MathUtils, PerspectiveCamera, Vector2, Vector3, type Box3 } from 'three';

import type { ContactShadowOptions } from './contactShadow';

/** A long lens keeps the proportions of furniture, as in a catalog photograph. */
const FIELD_OF_VIEW_DEG = 22;
export const AZIMUTH_DEG = 33;
const VIEW_ANGLES_DEG = {
  upright: { azimuth: AZIMUTH_DEG, elevation: 17 },
  // A rug is unreadable from a low angle.
  flat: { azimuth: AZIMUTH_DEG, elevation: 48 },
  // Nearly square to the plan, a room fills the width of a phone and matches its drawing.
  room: { azimuth: 16, elevation: 52 },
  portraitRoom: { azimuth: 7, elevation: 57 },
};
const MAX_FLAT_HEIGHT_RATIO = 0.08;
const MAX_UPRIGHT_WIDTH_RATIO = 1.15;

export const OBJECT_SHADOW: ContactShadowOptions = {
  extent: 1.5,
  groundY: 0,
  maxHeight: 0.5,
  resolution: 256,
};

export function createStudioCamera(): PerspectiveCamera {
  return new PerspectiveCamera(FIELD_OF_VIEW_DEG, 1, 0.1, 40);
}

/** Returns the unit vector from the model to the camera for the three-quarter view. */
export function getViewDirection(bounds: Box3, isRoom: boolean): Vector3 {
  const { x, y, z } = bounds.getSize(new Vector3());
  const objectShape = y < MAX_FLAT_HEIGHT_RATIO * Math.min(x, z) ? 'flat' : 'upright';
  return toDirection(VIEW_ANGLES_DEG[isRoom ? 'room' : objectShape]);
}

/** Returns the direction from which a room best fills a view of `aspect` (width over height). */
export function getRoomViewDirection(bounds: Box3, aspect: number): Vector3 {
  if (aspect >= 1) return getViewDirection(bounds, true);
  const { x, z } = bounds.getSize(new Vector3());
  const { azimuth, elevation } = VIEW_ANGLES_DEG.portraitRoom;
  // A wide room is turned, so that its long side runs up the screen.
  return toDirection({
    azimuth: x > MAX_UPRIGHT_WIDTH_RATIO * z ? azimuth - 90 : azimuth,
    elevation,
  });
}

function toDirection({ azimuth, elevation }: { azimuth: number; elevation: number }): Vector3 {
  return new Vector3().setFromSphericalCoords(
    1,
    MathUtils.degToRad(90 - elevation),
    MathUtils.degToRad(azimuth),
  );
}

/** Points `camera` along `-direction`, with `points` centered in `fill` of a square image. */
export function frameCamera(
  camera: PerspectiveCamera,
  direction: Vector3,
  points: readonly Vector3[],
  fill: number,
): void {
  camera.position.copy(direction);
  camera.lookAt(0, 0, 0);
  const worldToView = camera.quaternion.clone().invert();
  const viewPoints = points.map((point) => point.clone().applyQuaternion(worldToView));
  const slope = Math.tan(MathUtils.degToRad(camera.fov / 2)) * fill;

  // Each side plane of the frustum is moved inward until it touches a point.
  const fitAxis = (axis: 'x' | 'y') => {
    const computeMaxExtent = (sign: number) =>
      viewPoints.reduce(
        (max, point) => Math.max(max, sign * point[axis] + slope * point.z),
        -Infinity,
      );
    const [positive, negative] = [computeMaxExtent(1), computeMaxExtent(-1)];
    return { center: (positive - negative) / 2, distance: (positive + negative) / (2 * slope) };
  };
  const [x, y] = [fitAxis('x'), fitAxis('y')];
  const position = new Vector3(x.center, y.center, Math.max(x.distance, y.distance));

  // The axis that did not set the distance is off center by its perspective.
  const projected = new Box2().setFromPoints(
    viewPoints.map((point) =>
      new Vector2(point.x - position.x, point.y - position.y).divideScalar(position.z - point.z),
    ),
  );
  const offset = projected.getCenter(new Vector2()).multiplyScalar(position.z);
  position.add(new Vector3(offset.x, offset.y, 0));
  camera.position.copy(position.applyQuaternion(camera.quaternion));
}
