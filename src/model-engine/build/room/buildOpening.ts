import type { BufferGeometry } from 'three';

import type { Opening } from '@/domain/roomPlan/roomPlan';

import { createBoxGeometry, type Interval } from '../shapes';
import type { RoomMaterials } from './roomMaterials';

const FRAME_WIDTH_CM = 5;
const FRAME_PROJECTION_CM = 1.5;
const MAX_PANE_WIDTH_CM = 75;
const DOOR_THICKNESS_CM = 4;
const HANDLE_HEIGHT_CM = 100;

export type Part = [material: keyof RoomMaterials, geometry: BufferGeometry];

/** A hole in a wall in centimeters: x runs along the wall, y up and z across. */
interface WallHole {
  x: Interval;
  y: Interval;
  z: Interval;
}

/** Returns the frame of `hole`, with the panes of a window or the closed leaf of a door. */
export function buildOpening(opening: Opening, { x, y, z }: WallHole): Part[] {
  const width = Math.min(FRAME_WIDTH_CM, (x[1] - x[0]) / 4, (y[1] - y[0]) / 4);
  const frameZ: Interval = [z[0] - FRAME_PROJECTION_CM, z[1] + FRAME_PROJECTION_CM];
  const isWindow = opening.kind === 'window';
  const inner: WallHole = {
    x: [x[0] + width, x[1] - width],
    y: [isWindow ? y[0] + width : y[0], y[1] - width],
    z,
  };
  const frame: Part[] = [
    ['trim', createBoxGeometry([x[0], inner.x[0]], y, frameZ)],
    ['trim', createBoxGeometry([inner.x[1], x[1]], y, frameZ)],
    ['trim', createBoxGeometry(inner.x, [inner.y[1], y[1]], frameZ)],
  ];
  if (opening.kind === 'passage') return frame;
  if (opening.kind === 'door') return [...frame, ...buildDoorLeaf(inner, opening.swing.hinge)];
  const sill: Part = ['trim', createBoxGeometry(inner.x, [y[0], inner.y[0]], frameZ)];
  return [...frame, sill, ...buildPanes(inner)];
}

function buildPanes({ x, y, z }: WallHole): Part[] {
  const paneCount = Math.ceil((x[1] - x[0]) / MAX_PANE_WIDTH_CM);
  const mullions = Array.from({ length: paneCount - 1 }, (_, index): Part => {
    const center = x[0] + ((index + 1) * (x[1] - x[0])) / paneCount;
    return ['trim', createBoxGeometry([center - 2, center + 2], y, centerWithin(z, 5))];
  });
  return [['glass', createBoxGeometry(x, y, centerWithin(z, 1))], ...mullions];
}

function buildDoorLeaf({ x, y, z }: WallHole, hinge: Opening['swing']['hinge']): Part[] {
  const leaf: Part = ['door', createBoxGeometry(x, y, centerWithin(z, DOOR_THICKNESS_CM))];
  const handleY = y[0] + HANDLE_HEIGHT_CM;
  if (handleY + 3 > y[1] || x[1] - x[0] < 40) return [leaf];
  const handleX: Interval = hinge === 'start' ? [x[1] - 18, x[1] - 5] : [x[0] + 5, x[0] + 18];
  const handleZ = centerWithin(z, DOOR_THICKNESS_CM + 6);
  return [leaf, ['handle', createBoxGeometry(handleX, [handleY, handleY + 3], handleZ)]];
}

function centerWithin([min, max]: Interval, length: number): Interval {
  return [(min + max - length) / 2, (min + max + length) / 2];
}
