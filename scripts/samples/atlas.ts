import { Vector2, type BufferGeometry } from 'three';

import type { Part } from './kit/part';

export const ATLAS_RESOLUTION = 512;

const PADDING_RATIO = 2 / ATLAS_RESOLUTION;
const GROWTH_FACTOR = 1.02;

interface Chart {
  geometry: BufferGeometry;
  sizeCm: Vector2;
}

/**
 * Rewrites the `uv` attribute of every patch into one atlas, and returns the atlas side in cm.
 *
 * Scene Viewer and Quick Look read a single UV set. All charts have the same density and are never
 * rotated, so that set addresses the occlusion map directly and a tiled texture by a plain scale.
 */
export function packAtlas(part: Part): number {
  const charts = part
    .map(({ geometry }) => ({ geometry, sizeCm: measureChart(geometry) }))
    .sort((first, second) => second.sizeCm.y - first.sizeCm.y);

  let sideCm = Math.max(...charts.map(({ sizeCm }) => sizeCm.x)) * GROWTH_FACTOR;
  while (arrangeRows(charts, sideCm).heightCm > sideCm) sideCm *= GROWTH_FACTOR;

  for (const { geometry, x, y } of arrangeRows(charts, sideCm).placements) {
    const uvs = geometry.getAttribute('uv');
    for (let index = 0; index < uvs.count; index++) {
      uvs.setXY(index, (uvs.getX(index) + x) / sideCm, (uvs.getY(index) + y) / sideCm);
    }
  }
  return sideCm;
}

function measureChart(geometry: BufferGeometry): Vector2 {
  const uvs = geometry.getAttribute('uv');
  const sizeCm = new Vector2();
  for (let index = 0; index < uvs.count; index++) {
    sizeCm.max(new Vector2(uvs.getX(index), uvs.getY(index)));
  }
  return sizeCm;
}

function arrangeRows(charts: readonly Chart[], widthCm: number) {
  const paddingCm = widthCm * PADDING_RATIO;
  let x = 0;
  let y = 0;
  let heightCm = 0;
  const placements = charts.map(({ geometry, sizeCm }) => {
    const paddedSize = sizeCm.clone().addScalar(2 * paddingCm);
    if (x + paddedSize.x > widthCm) [x, y] = [0, heightCm];
    const placement = { geometry, x: x + paddingCm, y: y + paddingCm };
    x += paddedSize.x;
    heightCm = Math.max(heightCm, y + paddedSize.y);
    return placement;
  });
  return { placements, heightCm };
}
