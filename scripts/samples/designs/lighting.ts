import { buildLathe, buildSlab } from '../kit/lathe';
import {
  BLACK_STEEL,
  BRASS,
  CORAL_ENAMEL,
  MARBLE,
  SHADE_LINEN,
  TERRACOTTA,
  WALNUT,
  type Material,
} from '../kit/materials';
import { buildRing, joinParts, placePart, type Part } from '../kit/part';
import { buildRod, buildSweep } from '../kit/sweep';
import type { Design } from './design';

/** Builds a closed dome shade whose rim is at y = 0. */
function buildDome(radius: number, material: Material): Part {
  const outline = [
    [0, 0.5],
    [0.7, 0.35],
    [0.95, 0.02],
    [1, 0.04],
    [0.9, 0.38],
    [0.55, 0.72],
    [0, 0.85],
  ] as const;
  return buildLathe({
    profile: outline.map(([x, y]) => [x * radius, y * radius]),
    segmentCount: 30,
    material,
  });
}

/** Builds a socket and bulb from y = 0, with three spokes that reach a shade of `spokeLength`. */
function buildFitting(spokeLength: number): Part {
  return joinParts(
    buildRod({ start: [0, 0, 0], end: [0, 12, 0], diameters: [2.4, 2.4], material: BRASS }),
    buildRing(
      3,
      buildRod({
        start: [0, 11, 0],
        end: [0, 11, spokeLength],
        diameters: [0.4, 0.4],
        material: BRASS,
      }),
    ),
    buildLathe({
      profile: [
        [1.3, 12],
        [3, 16],
        [2.4, 19],
        [0, 20],
      ],
      sideCount: 14,
      material: SHADE_LINEN,
    }),
  );
}

function buildTripodLamp(): Part {
  const leg = joinParts(
    buildRod({ start: [0, 5, 30], end: [0, 112, 3], diameters: [2, 3.3, 2.6], material: WALNUT }),
    buildRod({ start: [0, 0.3, 31.2], end: [0, 6, 29.7], diameters: [1.8, 2.3], material: BRASS }),
  );
  return joinParts(
    buildRing(3, leg, 15),
    buildRod({ start: [0, 109, 0], end: [0, 113, 0], diameters: [9.5, 9], material: BRASS }),
    placePart(buildFitting(24), [0, 113, 0]),
    buildLathe({
      profile: [
        [25, 120],
        [21, 152],
      ],
      sideCount: 48,
      material: SHADE_LINEN,
    }),
  );
}

function buildArcLamp(): Part {
  const stem = buildSweep({
    path: [
      [0, 5, 0],
      [0, 70, 0],
      [5, 135, 0],
      [30, 183, 0],
      [68, 196, 0],
      [98, 184, 0],
      [108, 166, 0],
    ],
    section: [2.4, 2.4],
    up: [0, 0, 1],
    segmentCount: 42,
    material: BRASS,
  });
  return joinParts(
    buildSlab({ width: 38, thickness: 7, material: MARBLE }),
    buildRod({ start: [0, 6, 0], end: [0, 50, 0], diameters: [3.6, 3.6], material: BLACK_STEEL }),
    stem,
    placePart(buildDome(21, BLACK_STEEL), [108, 149, 0]),
  );
}

function buildCeramicLamp(): Part {
  return joinParts(
    buildLathe({
      profile: [
        [0, 0],
        [7, 0.2],
        [12, 7],
        [12.5, 15],
        [7, 23],
        [3.4, 26],
        [3.2, 28],
        [0, 28.4],
      ],
      material: TERRACOTTA,
    }),
    placePart(buildFitting(14), [0, 28, 0]),
    buildLathe({
      profile: [
        [20, 31],
        [10, 52],
      ],
      flutes: { count: 36, depthRatio: 0.06 },
      material: SHADE_LINEN,
    }),
  );
}

function buildMushroomLamp(): Part {
  return joinParts(
    buildSlab({ width: 19, thickness: 1.2, material: BRASS }),
    buildLathe({
      profile: [
        [9, 1],
        [5, 4],
        [2.8, 12],
        [2.2, 22],
        [2.4, 33],
      ],
      material: CORAL_ENAMEL,
    }),
    placePart(buildDome(16, CORAL_ENAMEL), [0, 24, 0]),
    buildRod({ start: [0, 37, 0], end: [0, 39, 0], diameters: [2, 1.4], material: BRASS }),
  );
}

export const LIGHTING: readonly Design[] = [
  {
    id: 'trio-floor-lamp',
    name: 'Trio floor lamp',
    category: 'lighting',
    kind: 'other',
    description: 'A wide linen drum on three tapered legs with brass feet.',
    materials: ['Linen', 'Walnut', 'Brass'],
    buildModel: buildTripodLamp,
  },
  {
    id: 'arden-arc-lamp',
    name: 'Arden arc lamp',
    category: 'lighting',
    kind: 'other',
    description: 'A floor lamp that reaches over a sofa or a table from a heavy marble base.',
    materials: ['Brass', 'Marble', 'Black steel'],
    buildModel: buildArcLamp,
  },
  {
    id: 'clay-table-lamp',
    name: 'Clay table lamp',
    category: 'lighting',
    kind: 'other',
    description: 'A round, unglazed base under a pleated shade that gives a warm, even light.',
    materials: ['Terracotta', 'Linen'],
    buildModel: buildCeramicLamp,
  },
  {
    id: 'morel-lamp',
    name: 'Morel lamp',
    category: 'lighting',
    kind: 'other',
    description: 'A glossy mushroom lamp for a desk, a shelf or a bedside.',
    materials: ['Enameled steel', 'Brass'],
    buildModel: buildMushroomLamp,
  },
];
