import type { Vector3 } from 'three';

/**
 * Calls `visitPixel` for each pixel center of a square image that the triangle covers in x and y,
 * with the barycentric weights of `b` and `c`.
 */
export function rasterizeTriangle(
  a: Vector3,
  b: Vector3,
  c: Vector3,
  resolution: number,
  visitPixel: (pixelIndex: number, bWeight: number, cWeight: number) => void,
): void {
  const area = (b.x - a.x) * (c.y - a.y) - (c.x - a.x) * (b.y - a.y);
  if (Math.abs(area) < 1e-9) return;

  const firstRow = Math.max(Math.ceil(Math.min(a.y, b.y, c.y) - 0.5), 0);
  const lastRow = Math.min(Math.floor(Math.max(a.y, b.y, c.y) - 0.5), resolution - 1);
  const firstColumn = Math.max(Math.ceil(Math.min(a.x, b.x, c.x) - 0.5), 0);
  const lastColumn = Math.min(Math.floor(Math.max(a.x, b.x, c.x) - 0.5), resolution - 1);

  for (let row = firstRow; row <= lastRow; row++) {
    const y = row + 0.5 - a.y;
    for (let column = firstColumn; column <= lastColumn; column++) {
      const x = column + 0.5 - a.x;
      const bWeight = (x * (c.y - a.y) - (c.x - a.x) * y) / area;
      const cWeight = ((b.x - a.x) * y - x * (b.y - a.y)) / area;
      if (bWeight >= 0 && cWeight >= 0 && bWeight + cWeight <= 1) {
        visitPixel(row * resolution + column, bWeight, cWeight);
      }
    }
  }
}
