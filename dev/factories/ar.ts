import type { ArItem } from '@/domain/ar/arItem';
import { UP } from '@/domain/ar/geometry';
import type { ArPlacement } from '@/domain/ar/placement';
import type { SurfaceHit } from '@/domain/ar/surface';

const FLOOR_Y = -1.4;

export function createArItem(overrides: Partial<ArItem> = {}): ArItem {
  return {
    name: 'Sofa',
    kind: 'object',
    path: 'sofa.glb',
    fileScale: 1,
    trueSizeCm: { widthCm: 200, heightCm: 80, depthCm: 90 },
    ...overrides,
  };
}

export function createArPlacement(overrides: Partial<ArPlacement> = {}): ArPlacement {
  return {
    id: 'placement-1',
    item: createArItem(),
    contactPoint: { x: 0, y: FLOOR_Y, z: -2 },
    yawRad: 0,
    userScale: 1,
    isScaleLocked: true,
    isLoaded: true,
    ...overrides,
  };
}

/** An unclassified hit on the floor, 2 m in front of a standing user. */
export function createFloorHit(overrides: Partial<SurfaceHit> = {}): SurfaceHit {
  return {
    position: { x: 0, y: FLOOR_Y, z: -2 },
    normal: UP,
    classification: 'unknown',
    cameraPosition: { x: 0, y: 0, z: 0 },
    lowestPlaneY: FLOOR_Y,
    ...overrides,
  };
}

export function createTableHit(overrides: Partial<SurfaceHit> = {}): SurfaceHit {
  return createFloorHit({ position: { x: 0, y: FLOOR_Y / 2, z: -2 }, ...overrides });
}

export function createWallHit(overrides: Partial<SurfaceHit> = {}): SurfaceHit {
  return createFloorHit({
    position: { x: 0, y: 0, z: -3 },
    normal: { x: 0, y: 0, z: 1 },
    ...overrides,
  });
}
