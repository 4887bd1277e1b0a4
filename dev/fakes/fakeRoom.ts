import {
  addVectors,
  computeDistanceM,
  computeDotProduct,
  computeYawRad,
  rotateByYaw,
  scaleVector,
  intersectRayWithPlane,
  UP,
  type Plane,
  type Ray,
  type ScreenPoint,
  type Vector3,
} from '@/domain/ar/geometry';
import type { SurfaceHit } from '@/domain/ar/surface';

import {
  ROOM,
  SURFACE_POINTS,
  TABLE,
  VERTICAL_FIELD_OF_VIEW_DEG,
} from '../simulated-ar/roomLayout';

export const FAKE_VIEW_SIZE = { width: 390, height: 844 };

const ORIGIN: Vector3 = { x: 0, y: 0, z: 0 };
const ROOM_PLANES: Plane[] = [
  { point: SURFACE_POINTS.floor, normal: UP },
  { point: SURFACE_POINTS.ceiling, normal: { x: 0, y: -1, z: 0 } },
  { point: { x: ROOM.minX, y: 0, z: 0 }, normal: { x: 1, y: 0, z: 0 } },
  { point: { x: ROOM.maxX, y: 0, z: 0 }, normal: { x: -1, y: 0, z: 0 } },
  { point: { x: 0, y: 0, z: ROOM.minZ }, normal: { x: 0, y: 0, z: 1 } },
  { point: { x: 0, y: 0, z: ROOM.maxZ }, normal: { x: 0, y: 0, z: -1 } },
];
const TABLE_PLANE: Plane = { point: SURFACE_POINTS.table, normal: UP };

interface FakeRoom {
  aimAt: (position: Vector3) => void;
  createRay: (point: ScreenPoint) => Ray;
  projectPoint: (position: Vector3) => ScreenPoint | null;
  raycastSurface: (point: ScreenPoint) => SurfaceHit | null;
}

/** A pinhole camera in the simulated room. Like ARCore, it classifies no plane. */
export function createFakeRoom(): FakeRoom {
  const { width, height } = FAKE_VIEW_SIZE;
  const focalLength = height / 2 / Math.tan((VERTICAL_FIELD_OF_VIEW_DEG * Math.PI) / 360);
  let axes = computeCameraAxes(SURFACE_POINTS.floor);

  function createRay({ x, y }: ScreenPoint): Ray {
    const offset = addVectors(
      scaleVector(axes.right, x - width / 2),
      scaleVector(axes.up, height / 2 - y),
    );
    const direction = addVectors(scaleVector(axes.forward, focalLength), offset);
    return {
      origin: ORIGIN,
      direction: scaleVector(direction, 1 / computeDistanceM(direction, ORIGIN)),
    };
  }

  return {
    createRay,
    aimAt(position) {
      axes = computeCameraAxes(position);
    },
    projectPoint(position) {
      const depth = computeDotProduct(position, axes.forward);
      if (depth <= 0) return null;
      return {
        x: width / 2 + (focalLength * computeDotProduct(position, axes.right)) / depth,
        y: height / 2 - (focalLength * computeDotProduct(position, axes.up)) / depth,
      };
    },
    raycastSurface(point) {
      const ray = createRay(point);
      const hits = [...ROOM_PLANES, TABLE_PLANE].flatMap((plane): SurfaceHit[] => {
        const position = intersectRayWithPlane(ray, plane);
        if (!position || (plane === TABLE_PLANE && !isOverTable(position))) return [];
        return [
          {
            position,
            normal: plane.normal,
            classification: 'unknown',
            cameraPosition: ORIGIN,
            lowestPlaneY: ROOM.floorY,
          },
        ];
      });
      const getDistanceM = ({ position }: SurfaceHit) => computeDistanceM(position, ORIGIN);
      return hits.sort((a, b) => getDistanceM(a) - getDistanceM(b))[0] ?? null;
    },
  };
}

function isOverTable({ x, z }: Vector3): boolean {
  return x >= TABLE.minX && x <= TABLE.maxX && z >= TABLE.minZ && z <= TABLE.maxZ;
}

function computeCameraAxes(target: Vector3) {
  const yawRad = computeYawRad(target);
  const pitchRad = Math.atan2(target.y, Math.hypot(target.x, target.z));
  const [sine, cosine] = [Math.sin(pitchRad), Math.cos(pitchRad)];
  return {
    forward: rotateByYaw({ x: 0, y: sine, z: cosine }, yawRad),
    up: rotateByYaw({ x: 0, y: cosine, z: -sine }, yawRad),
    right: rotateByYaw({ x: -1, y: 0, z: 0 }, yawRad),
  };
}
