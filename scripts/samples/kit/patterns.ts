import { MathUtils } from 'three';

/** Maps a position in the unit tile to a blend from dark (0) to light (1). Every pattern tiles. */
export type Pattern = (u: number, v: number) => number;

/** Returns a deterministic value in [0, 1) for a pair of integers. */
export function hashCell(column: number, row: number): number {
  let hash = Math.imul(column + 101, 0x27d4eb2d) ^ Math.imul(row + 37, 0x165667b1);
  hash = Math.imul(hash ^ (hash >>> 15), 0x85ebca6b);
  hash = Math.imul(hash ^ (hash >>> 13), 0xc2b2ae35);
  return ((hash ^ (hash >>> 16)) >>> 0) / 2 ** 32;
}

/** Returns value noise in [-0.5, 0.5] on a wrapping grid of `columnCount` × `rowCount` cells. */
function sampleNoise(u: number, v: number, columnCount: number, rowCount: number): number {
  const column = Math.floor(u * columnCount);
  const row = Math.floor(v * rowCount);
  const xWeight = MathUtils.smoothstep(u * columnCount - column, 0, 1);
  const yWeight = MathUtils.smoothstep(v * rowCount - row, 0, 1);
  const sampleCell = (x: number, y: number) =>
    hashCell(
      MathUtils.euclideanModulo(x, columnCount) + columnCount,
      MathUtils.euclideanModulo(y, rowCount) + rowCount,
    );
  const sampleRow = (y: number) =>
    MathUtils.lerp(sampleCell(column, y), sampleCell(column + 1, y), xWeight);
  return MathUtils.lerp(sampleRow(row), sampleRow(row + 1), yWeight) - 0.5;
}

export const sampleWood: Pattern = (u, v) => {
  const warpedV = v + 0.045 * sampleNoise(u, v, 2, 5) + 0.008 * sampleNoise(u, v, 6, 12);
  return (
    0.55 +
    0.35 * sampleNoise(u, warpedV, 1, 9) +
    0.45 * sampleNoise(u, warpedV, 2, 70) +
    0.4 * sampleNoise(u, warpedV, 14, 230)
  );
};

export const sampleWeave: Pattern = (u, v) => {
  const isWarpOnTop = (Math.floor(u * 128) + Math.floor(v * 128)) % 2 === 0;
  const thread = isWarpOnTop ? sampleNoise(u, v, 128, 20) : sampleNoise(u, v, 20, 128);
  return 0.5 + 0.9 * thread + 0.4 * sampleNoise(u, v, 64, 64);
};

export const sampleBoucle: Pattern = (u, v) =>
  0.62 + 0.8 * sampleNoise(u, v, 44, 44) + 0.5 * sampleNoise(u, v, 96, 96);

export const sampleMottle: Pattern = (u, v) =>
  0.5 +
  0.45 * sampleNoise(u, v, 4, 4) +
  0.3 * sampleNoise(u, v, 13, 13) +
  0.25 * sampleNoise(u, v, 110, 110);

export const sampleMarble: Pattern = (u, v) => {
  const turbulence =
    sampleNoise(u, v, 3, 3) + 0.4 * sampleNoise(u, v, 8, 8) + 0.15 * sampleNoise(u, v, 24, 24);
  const veinDistance = Math.abs(Math.sin(Math.PI * (2 * u + v + 1.4 * turbulence)));
  return 0.3 + 0.62 * veinDistance ** 0.3 + 0.2 * sampleNoise(u, v, 10, 10);
};

export const sampleCane: Pattern = (u, v) => {
  const holeDistance = Math.hypot(((u * 8) % 1) - 0.5, ((v * 8) % 1) - 0.5);
  return MathUtils.smoothstep(holeDistance, 0.2, 0.32) * (0.88 + 0.3 * sampleNoise(u, v, 32, 32));
};

export const sampleTrellis: Pattern = (u, v) => {
  const x = Math.abs(u - 0.5) + 0.014 * sampleNoise(u, v, 40, 40);
  const y = Math.abs(v - 0.5) + 0.014 * sampleNoise(u, v, 9, 9);
  const lineDistance = Math.min(Math.abs(x + y - 0.5), Math.abs(x + y - 0.1), x + y);
  const pile = 0.18 * sampleNoise(u, v, 128, 128) + 0.12 * sampleNoise(u, v, 3, 48);
  return 0.12 + 0.76 * (1 - MathUtils.smoothstep(lineDistance, 0.012, 0.028)) + pile;
};
