import { Vector3 } from 'three';

import { buildVase } from '../kit/accessories';
import { buildBox } from '../kit/box';
import { buildLathe, buildSlab } from '../kit/lathe';
import {
  DARK_JUTE,
  DARK_STONEWARE,
  JUTE,
  LEAF,
  MIRROR,
  OAK,
  OAT_LINEN,
  SOIL,
  STONEWARE,
  TERRACOTTA,
  TRELLIS_WOOL,
  WALNUT,
} from '../kit/materials';
import {
  buildPair,
  buildRow,
  createPatch,
  joinParts,
  placePart,
  subdivideRange,
  type Part,
  type Point,
} from '../kit/part';
import { hashCell } from '../kit/patterns';
import { buildRod, buildSweep, listArcPoints } from '../kit/sweep';
import type { Design } from './design';

const GOLDEN_ANGLE_DEG = 137.5;

function buildTrellisRug(): Part {
  const buildTassel = (side: number, z: number, index: number) =>
    buildSweep({
      path: [
        [side * 113, 0.6, z],
        [side * 122, 0.5, z + 3 * (hashCell(side, index) - 0.5)],
      ],
      section: [2, 0.8],
      taper: [0.6, 1.2],
      sideCount: 5,
      material: OAT_LINEN,
    });
  return joinParts(
    placePart(
      buildBox({ size: [228, 1.4, 170], material: TRELLIS_WOOL, radius: 0.65 }),
      [0, 0.7, 0],
    ),
    buildPair((side) =>
      buildRow({ start: -83, end: 83, count: 42 }, (z, index) => buildTassel(side, z, index)),
    ),
  );
}

function buildBraidedRug(): Part {
  const braidWidth = 3.75;
  const darkBraidIndices = [8, 14, 15, 17];
  return Array.from({ length: 20 }, (_, index) =>
    buildLathe({
      profile: [
        [(index + 1) * braidWidth, 0],
        [(index + 0.5) * braidWidth, 1.2],
        [index * braidWidth, 0],
      ],
      segmentCount: 4,
      sideCount: 56,
      material: darkBraidIndices.includes(index) ? DARK_JUTE : JUTE,
    }),
  ).flat();
}

/** Builds a leaf that grows from the origin toward +z and droops at its tip. */
function buildLeaf(length: number): Part {
  const getSurfacePoint = (u: number, v: number) => {
    const halfWidth = length * 0.34 * (0.02 + Math.abs(Math.sin(Math.PI * u ** 1.3)) ** 0.7);
    const ripple = 0.02 * Math.sin(u * 16) * v ** 2;
    const y = length * (ripple - 0.3 * u ** 2) + 0.3 * halfWidth * Math.abs(v);
    return new Vector3(v * halfWidth, y, u * length);
  };
  const uValues = subdivideRange(0, Math.PI, 12).map((angle) => (1 - Math.cos(angle)) / 2);
  return [
    createPatch({ getSurfacePoint, uValues, vValues: subdivideRange(-1, 1, 4), material: LEAF }),
  ];
}

function buildBranch(start: Point, end: Point, leafCount: number): Part {
  const leaves = buildRow({ start: 0.25, end: 1, count: leafCount }, (fraction, index) => {
    const position = new Vector3(...start).lerp(new Vector3(...end), fraction).toArray();
    const pitchDeg = -15 - 45 * fraction ** 2 - 20 * hashCell(leafCount, index);
    const leaf = buildLeaf(22 + 9 * hashCell(index, leafCount));
    return placePart(leaf, position, [pitchDeg, index * GOLDEN_ANGLE_DEG, 0]);
  });
  return joinParts(buildRod({ start, end, diameters: [1.9, 0.8], material: WALNUT }), leaves);
}

function buildPlant(): Part {
  return joinParts(
    buildLathe({
      profile: [
        [0, 0],
        [12, 0.2],
        [17, 10],
        [19, 26],
        [18.5, 35],
        [17, 35],
        [16.8, 29],
      ],
      material: TERRACOTTA,
    }),
    placePart(buildSlab({ width: 35, thickness: 2, material: SOIL }), [0, 29, 0]),
    buildRod({ start: [0, 30, 0], end: [1, 66, 0], diameters: [2.8, 2], material: WALNUT }),
    buildBranch([1, 65, 0], [4, 132, -3], 18),
    buildBranch([0.6, 55, 0], [-19, 104, 7], 12),
    buildBranch([0.5, 50, 0], [20, 92, 8], 9),
  );
}

function buildArchMirror(): Part {
  const [radius, archY] = [35, 135];
  const arch = listArcPoints({ radiusX: radius, radiusZ: radius, halfAngleDeg: 90, y: 0 }).map(
    ([x, , z]): Point => [x, archY - z, 0],
  );
  const frame = buildSweep({
    path: [
      [-radius, 1, 0],
      [-radius, archY - 6, 0],
      ...arch,
      [radius, archY - 6, 0],
      [radius, 1, 0],
    ],
    section: [3.6, 4.4],
    up: [0, 0, 1],
    squareness: 3.5,
    segmentCount: 44,
    material: OAK,
  });
  const panels = [MIRROR, OAK].map((material, index) =>
    createPatch({
      material,
      uValues: subdivideRange(-Math.PI / 2, Math.PI / 2, 18),
      vValues: [0, 1],
      getSurfacePoint: (angle, v) => {
        const x = Math.sin(angle) * radius * (index === 0 ? 1 : -1);
        return new Vector3(x, 10 + v * (archY - 10 + Math.cos(angle) * radius), -index);
      },
    }),
  );
  const mirror = joinParts(
    frame,
    panels,
    placePart(buildBox({ size: [70, 4, 4], material: OAK, radius: 1 }), [0, 10, 0]),
  );
  return joinParts(
    placePart(mirror, [0, 0, 0], [-8, 0, 0]),
    buildPair((side) =>
      buildRod({
        start: [side * radius, 0.4, -44],
        end: [side * radius, 110, -17],
        diameters: [2.6, 2.8],
        material: OAK,
      }),
    ),
    buildRod({
      start: [-radius, 25, -38],
      end: [radius, 25, -38],
      diameters: [2, 2],
      material: OAK,
    }),
  );
}

function buildVaseSet(): Part {
  return joinParts(
    placePart(buildVase('bottle', 38, TERRACOTTA), [-3, 0, -8]),
    placePart(buildVase('globe', 21, STONEWARE), [15, 0, 2]),
    placePart(buildVase('bottle', 22, DARK_STONEWARE), [-14, 0, 6]),
  );
}

export const DECOR: readonly Design[] = [
  {
    id: 'tessel-rug',
    name: 'Tessel rug',
    category: 'decor',
    kind: 'rug',
    description: 'A thick wool carpet with a cream diamond trellis and tassels at both ends.',
    materials: ['Wool', 'Linen'],
    buildModel: buildTrellisRug,
  },
  {
    id: 'sol-rug',
    name: 'Sol round rug',
    category: 'decor',
    kind: 'rug',
    description: 'A hard-wearing braided mat with charcoal rings, for a hall or a reading corner.',
    materials: ['Jute'],
    buildModel: buildBraidedRug,
  },
  {
    id: 'fig-plant',
    name: 'Fiddle-leaf fig',
    category: 'decor',
    kind: 'other',
    description: 'A chest-high indoor plant with broad, glossy leaves, in a clay pot.',
    materials: ['Terracotta'],
    buildModel: buildPlant,
  },
  {
    id: 'arch-mirror',
    name: 'Arch floor mirror',
    category: 'decor',
    kind: 'other',
    description: 'A full-length mirror in a bentwood frame that stands on its own easel.',
    materials: ['Oak', 'Glass'],
    buildModel: buildArchMirror,
  },
  {
    id: 'dune-vases',
    name: 'Dune vases',
    category: 'decor',
    kind: 'other',
    description: 'A set of three matte vases in earth colors, for a sideboard or a table.',
    materials: ['Stoneware', 'Terracotta'],
    buildModel: buildVaseSet,
  },
];
