import { buildBox } from './box';
import { buildLathe } from './lathe';
import { BOOK_CLOTHS, PAPER, type Material } from './materials';
import { buildCorners, joinParts, placePart, type Part, type Point } from './part';
import { hashCell } from './patterns';
import { buildRod } from './sweep';

interface LegOptions {
  /** The top of the front right leg. The other three mirror it. */
  top: Point;
  material: Material;
  diameters?: readonly [top: number, bottom: number];
  /** How far each foot stands outside the top of its leg. */
  splay?: number;
}

export function buildLegs({ top, material, diameters = [4.6, 2.6], splay = 2 }: LegOptions): Part {
  const [x, y, z] = top;
  return buildCorners((xSign, zSign) =>
    buildRod({
      start: [xSign * x, y, zSign * z],
      end: [xSign * (x + splay), 0.4, zSign * (z + splay)],
      diameters,
      material,
    }),
  );
}

/** Builds a knob that projects along +z from the origin. */
export function buildKnob(material: Material): Part {
  const knob = buildLathe({
    profile: [
      [0.6, 0],
      [0.7, 1.2],
      [1.7, 2],
      [1.3, 2.8],
      [0, 3],
    ],
    sideCount: 14,
    segmentCount: 8,
    material,
  });
  return placePart(knob, [0, 0, 0], [90, 0, 0]);
}

/** Builds upright books from x = 0 toward +x, with their spines facing +z. */
export function buildBookRow(bookCount: number, seed: number): Part {
  let x = 0;
  return Array.from({ length: bookCount }, (_, index) => {
    const thickness = 2.2 + 2 * hashCell(seed, index);
    const height = 19 + 7 * hashCell(index, seed + 1);
    const material = BOOK_CLOTHS[Math.floor(hashCell(seed + 2, index) * BOOK_CLOTHS.length)];
    const book = buildBox({
      size: [thickness, height, height * 0.72],
      material: material ?? PAPER,
    });
    x += thickness;
    return placePart(book, [x - thickness / 2, height / 2, 9 - height * 0.36]);
  }).flat();
}

export function buildBookStack(bookCount: number): Part {
  return BOOK_CLOTHS.slice(0, bookCount).flatMap((material, index) => {
    const [width, depth] = [26 - index * 2, 19 - index];
    const book = joinParts(
      buildBox({ size: [width, 3.2, depth], material }),
      placePart(buildBox({ size: [width + 0.1, 2.4, depth - 1], material: PAPER }), [0, 0, -0.6]),
    );
    return placePart(book, [0, 1.6 + index * 3.2, 0], [0, index * 7 - 5, 0]);
  });
}

const VASE_PROFILES = {
  bottle: [
    [0, 0],
    [0.17, 0.01],
    [0.23, 0.2],
    [0.22, 0.48],
    [0.08, 0.7],
    [0.06, 0.92],
    [0.08, 1],
    [0.045, 0.97],
    [0, 0.75],
  ],
  globe: [
    [0, 0],
    [0.24, 0.01],
    [0.48, 0.28],
    [0.48, 0.6],
    [0.2, 0.87],
    [0.17, 0.95],
    [0.2, 1],
    [0.13, 0.96],
    [0, 0.6],
  ],
  bowl: [
    [0, 0],
    [0.6, 0.02],
    [1.2, 0.45],
    [1.42, 0.95],
    [1.36, 0.98],
    [1.1, 0.5],
    [0, 0.2],
  ],
} as const;

export function buildVase(
  shape: keyof typeof VASE_PROFILES,
  height: number,
  material: Material,
): Part {
  const profile = VASE_PROFILES[shape].map(([radius, y]) => [radius * height, y * height] as const);
  return buildLathe({ profile, material, sideCount: 40, segmentCount: 32 });
}
