import { PerspectiveCamera, Raycaster, Vector2, Vector3 as ThreeVector3 } from 'three';

import {
  computeDistanceM,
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

const ROOM_PLANES: Plane[] = [
  { point: SURFACE_POINTS.floor, normal: UP },
  { point: SURFACE_POINTS.ceiling, normal: { x: 0, y: -1, z: 0 } },
  { point: { x: ROOM.minX, y: 0, z: 0 }, normal: { x: 1, y: 0, z: 0 } },
  { point: { x: ROOM.maxX, y: 0, z: 0 }, normal: { x: -1, y: 0, z: 0 } },
  { point: { x: 0, y: 0, z: ROOM.minZ }, normal: { x: 0, y: 0, z: 1 } },
  { point: { x: 0, y: 0, z: ROOM.maxZ }, normal: { x: 0, y: 0, z: -1 } },
];
const TABLE_PLANE: Plane = { point: SURFACE_POINTS.table, normal: UP };

export interface FakeRoom {
  aimAt: (position: Vector3) => void;
  createRay: (point: ScreenPoint) => Ray;
  projectPoint: (position: Vector3) => ScreenPoint | null;
  raycastSurface: (point: ScreenPoint) => SurfaceHit | null;
}

/** A pinhole camera in the simulated room. Like ARCore, it classifies no plane. */
export function createFakeRoom(): FakeRoom {
  const { width, height } = FAKE_VIEW_SIZE;
  const camera = new PerspectiveCamera(VERTICAL_FIELD_OF_VIEW_DEG, width / height);

  function aimAt({ x, y, z }: Vector3): void {
    camera.lookAt(x, y, z);
    camera.updateMatrixWorld();
  }

  function createRay({ x, y }: ScreenPoint): Ray {
    const raycaster = new Raycaster();
    raycaster.setFromCamera(new Vector2((2 * x) / width - 1, 1 - (2 * y) / height), camera);
    return raycaster.ray;
  }

  aimAt(SURFACE_POINTS.floor);
  return {
    aimAt,
    createRay,
    projectPoint(position) {
      const cameraSpace = new ThreeVector3().copy(position).applyMatrix4(camera.matrixWorldInverse);
      if (cameraSpace.z >= 0) return null;
      const { x, y } = cameraSpace.applyMatrix4(camera.projectionMatrix);
      return { x: ((x + 1) * width) / 2, y: ((1 - y) * height) / 2 };
    },
    raycastSurface(point) {
      const ray = createRay(point);
      const cameraPosition = { x: 0, y: 0, z: 0 };
      const hits = [...ROOM_PLANES, TABLE_PLANE].flatMap((plane): SurfaceHit[] => {
        const position = intersectRayWithPlane(ray, plane);
        if (!position || (plane === TABLE_PLANE && !isOverTable(position))) return [];
        return [
          {
            position,
            normal: plane.normal,
            classification: 'unknown',
            cameraPosition,
            lowestPlaneY: ROOM.floorY,
          },
        ];
      });
      const getDistanceM = ({ position }: SurfaceHit) => computeDistanceM(position, cameraPosition);
      return hits.sort((a, b) => getDistanceM(a) - getDistanceM(b))[0] ?? null;
    },
  };
}

function isOverTable({ x, z }: Vector3): boolean {
  return x >= TABLE.minX && x <= TABLE.maxX && z >= TABLE.minZ && z <= TABLE.maxZ;
}
