import { buildKnob, buildLegs } from '../kit/accessories';
import { buildBox } from '../kit/box';
import { buildLathe, buildSlab } from '../kit/lathe';
import { BLACK_STEEL, BRASS, MARBLE, OAK, SAGE_PAINT, TEAK, WALNUT } from '../kit/materials';
import { buildPair, buildRow, joinParts, placePart, type Part } from '../kit/part';
import { buildRod } from '../kit/sweep';
import type { Design } from './design';

function buildDiningTable(): Part {
  const material = OAK;
  return joinParts(
    placePart(
      buildSlab({ width: 180, depth: 90, thickness: 3.4, squareness: 8, undercut: 2.5, material }),
      [0, 71.6, 0],
    ),
    buildLegs({ top: [70, 71, 31], material, diameters: [7, 3.6], splay: 6 }),
    buildPair((side) =>
      joinParts(
        placePart(buildBox({ size: [140, 7, 2.4], material }), [0, 68, side * 31]),
        placePart(buildBox({ size: [2.4, 7, 62], material }), [side * 70, 68, 0]),
      ),
    ),
  );
}

function buildPedestalTable(): Part {
  const material = WALNUT;
  return joinParts(
    buildSlab({ width: 60, thickness: 2.5, material: BRASS }),
    buildLathe({
      profile: [
        [29, 2],
        [17, 72],
      ],
      flutes: { count: 30, depthRatio: 0.08 },
      material,
    }),
    placePart(buildSlab({ width: 120, thickness: 3.6, undercut: 3, material }), [0, 71.4, 0]),
  );
}

function buildCoffeeTable(): Part {
  const material = TEAK;
  return joinParts(
    placePart(
      buildSlab({
        width: 120,
        depth: 60,
        thickness: 2.8,
        squareness: 2.7,
        undercut: 2.5,
        material,
      }),
      [0, 39.2, 0],
    ),
    buildLegs({ top: [38, 39, 16], material, diameters: [4.6, 2.4], splay: 7 }),
    buildPair((side) =>
      buildRod({
        start: [side * 41.5, 20, -19],
        end: [side * 41.5, 20, 19],
        diameters: [2.4, 2.4],
        material,
      }),
    ),
    buildRow({ start: -14, end: 14, count: 6 }, (z) =>
      buildRod({ start: [-41.5, 20, z], end: [41.5, 20, z], diameters: [1.7, 1.7], material }),
    ),
  );
}

function buildSideTable(): Part {
  return joinParts(
    buildLathe({
      profile: [
        [0, 0],
        [15, 0],
        [16, 1],
        [8, 4],
        [3, 12],
        [1.8, 28],
        [3, 44],
        [9, 50],
      ],
      material: BLACK_STEEL,
    }),
    placePart(
      buildSlab({ width: 45, thickness: 2.6, undercut: 1, material: MARBLE }),
      [0, 49.4, 0],
    ),
  );
}

function buildDesk(): Part {
  const material = WALNUT;
  const buildDrawer = (side: number) =>
    joinParts(
      placePart(buildBox({ size: [55, 8.4, 2], material: SAGE_PAINT }), [side * 28.2, 67.5, 28]),
      placePart(buildKnob(BRASS), [side * 28.2, 67.5, 29]),
    );
  return joinParts(
    placePart(buildBox({ size: [126, 2.6, 60], material, radius: 1.2 }), [0, 73.7, 0]),
    placePart(buildBox({ size: [118, 11, 55], material, radius: 1.5 }), [0, 67.2, 0]),
    placePart(buildBox({ size: [120, 7, 1.8], material, radius: 0.8 }), [0, 78, -28]),
    buildLegs({ top: [52, 62, 21], material, diameters: [5, 2.4], splay: 7 }),
    buildPair(buildDrawer),
    buildPair((side) =>
      buildRod({
        start: [side * 56, 26, -25],
        end: [side * 56, 26, 25],
        diameters: [1.8, 2.4, 1.8],
        material,
      }),
    ),
  );
}

export const TABLES: readonly Design[] = [
  {
    id: 'linden-table',
    name: 'Linden dining table',
    category: 'tables',
    kind: 'table',
    description: 'Seats six around a solid top with soft corners and a thin, undercut edge.',
    materials: ['Oak'],
    buildModel: buildDiningTable,
  },
  {
    id: 'solna-table',
    name: 'Solna round table',
    category: 'tables',
    kind: 'table',
    description: 'A dining table for four on a fluted pedestal, so no one sits at a leg.',
    materials: ['Walnut', 'Brass'],
    buildModel: buildPedestalTable,
  },
  {
    id: 'eddy-coffee-table',
    name: 'Eddy coffee table',
    category: 'tables',
    kind: 'other',
    description: 'An oval top on splayed legs, with a slatted shelf for magazines.',
    materials: ['Teak'],
    buildModel: buildCoffeeTable,
  },
  {
    id: 'pico-side-table',
    name: 'Pico side table',
    category: 'tables',
    kind: 'other',
    description: 'A disc of veined marble on a slender stem, at the height of a sofa arm.',
    materials: ['Marble', 'Black steel'],
    buildModel: buildSideTable,
  },
  {
    id: 'quill-desk',
    name: 'Quill desk',
    category: 'tables',
    kind: 'table',
    description: 'A compact writing desk with two shallow drawers and a raised back edge.',
    materials: ['Walnut', 'Sage paint', 'Brass'],
    buildModel: buildDesk,
  },
];
