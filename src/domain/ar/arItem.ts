import type { SizeCm } from '../length';
import type { SurfaceKind } from './surface';

/** The surfaces that an item accepts. `horizontal` is the floor or a table top. */
export type Mount = 'floor' | 'horizontal' | 'wall';

/** A model file that is ready to place. */
export interface ArItem {
  name: string;
  kind: 'object' | 'rug' | 'wallItem' | 'room' | 'tabletopRoom';
  /** The `FileStorage` path of a file in the format that the AR view loads. */
  path: string;
  /** The factor that brings the file to `trueSizeCm`. */
  fileScale: number;
  trueSizeCm: SizeCm;
}

const MOUNTS: Record<ArItem['kind'], Mount> = {
  object: 'horizontal',
  rug: 'floor',
  wallItem: 'wall',
  room: 'floor',
  tabletopRoom: 'horizontal',
};

const TABLETOP_SIDE_CM = 60;

export function getMount(item: ArItem): Mount {
  return MOUNTS[item.kind];
}

export function isRoomItem(item: ArItem): boolean {
  return item.kind === 'room' || item.kind === 'tabletopRoom';
}

export function acceptsSurface(item: ArItem, surface: SurfaceKind): boolean {
  const mount = getMount(item);
  return mount === 'horizontal' ? surface === 'floor' || surface === 'raised' : surface === mount;
}

/** Returns the displayed size relative to the true size, before the user scales the item. */
export function getDefaultScale({ kind, trueSizeCm }: ArItem): number {
  if (kind !== 'tabletopRoom') return 1;
  return Math.min(1, TABLETOP_SIDE_CM / Math.max(trueSizeCm.widthCm, trueSizeCm.depthCm));
}
