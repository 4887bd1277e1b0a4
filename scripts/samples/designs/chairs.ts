import { buildLegs } from '../kit/accessories';
import { buildBox } from '../kit/box';
import { buildLathe, buildSlab } from '../kit/lathe';
import {
  BLACK_ASH,
  BRASS,
  COGNAC_LEATHER,
  GREEN_WOOL,
  HONEY_BOUCLE,
  OAK,
  TEAK,
  WALNUT,
} from '../kit/materials';
import { buildPair, buildRing, buildRow, joinParts, placePart, type Part } from '../kit/part';
import { buildRod, buildSweep, listArcPoints } from '../kit/sweep';
import { buildCushion } from '../kit/upholstery';
import type { Design } from './design';

function buildArmchair(): Part {
  const material = TEAK;
  const rail = buildBox({ size: [62, 5, 2.6], material, radius: 0.9 });
  const buttons = [
    [-13, -4],
    [13, -4],
  ] as const;
  const back = joinParts(
    placePart(
      buildCushion({ size: [57, 11, 48], material: GREEN_WOOL, crown: 4, buttons }),
      [0, 35, 7],
      [90, 0, 0],
    ),
    placePart(buildBox({ size: [58, 5, 2.4], material, radius: 0.9 }), [0, 50, 0]),
    buildPair((side) =>
      buildRod({
        start: [side * 28.5, -2, 0],
        end: [side * 28.5, 53, 0],
        diameters: [3.8, 3],
        material,
        squareness: 3,
      }),
    ),
    buildRow({ start: -18, end: 18, count: 5 }, (x) =>
      buildRod({ start: [x, 0, 0], end: [x, 49, 0], diameters: [1.6, 1.6], material }),
    ),
  );
  const buildSideFrame = (side: number) =>
    joinParts(
      buildRod({
        start: [side * 33, 0.4, 33],
        end: [side * 32, 55, 27],
        diameters: [2.4, 4.5, 3.4],
        material,
      }),
      buildRod({
        start: [side * 33, 0.4, -39],
        end: [side * 32, 53, -24],
        diameters: [2.4, 4.5, 3.4],
        material,
      }),
      placePart(rail, [side * 32, 27, -0.5], [0, 90, -2.5]),
      buildSweep({
        path: [
          [side * 31.5, 52.5, -32],
          [side * 32.5, 56.5, 2],
          [side * 33, 56, 35],
        ],
        section: [7, 2.6],
        taper: [0.7, 0.92, 1],
        squareness: 3.5,
        capLength: 2.2,
        material,
      }),
    );
  return joinParts(
    buildPair(buildSideFrame),
    placePart(rail, [0, 28.5, 29.5]),
    placePart(rail, [0, 25.5, -30]),
    placePart(
      buildCushion({ size: [58, 12, 58], material: GREEN_WOOL, crown: 3 }),
      [0, 35.5, 4],
      [-3, 0, 0],
    ),
    placePart(back, [0, 27, -27], [-15, 0, 0]),
  );
}

function buildTubChair(): Part {
  const material = HONEY_BOUCLE;
  const buildRoll = (y: number, radius: number) =>
    buildSweep({
      path: [
        [-radius, y, 20],
        ...listArcPoints({ radiusX: radius, radiusZ: radius, halfAngleDeg: 90, y }),
        [radius, y, 20],
      ],
      section: [17, 20],
      squareness: 2.3,
      capLength: 8,
      segmentCount: 33,
      material,
    });
  return joinParts(
    buildSlab({ width: 58, thickness: 9, material: WALNUT }),
    placePart(
      buildCushion({ size: [60, 18, 66], material, radius: 8.5, crown: 0, hasPiping: false }),
      [0, 17, 5],
    ),
    placePart(
      buildCushion({ size: [56, 17, 62], material, radius: 8, crown: 4, hasPiping: false }),
      [0, 32, 8],
    ),
    buildRoll(18, 31),
    buildRoll(33, 32.5),
    buildRoll(48, 34),
    buildRoll(63, 35),
  );
}

function buildSpindleChair(): Part {
  const material = BLACK_ASH;
  const buildSpindle = (angle: number) =>
    buildRod({
      start: [Math.sin(angle) * 19, 44, -Math.cos(angle) * 18],
      end: [Math.sin(angle) * 25, 78, -Math.cos(angle) * 22 - 3],
      diameters: [1.6, 2, 1.2],
      material,
    });
  const crestRail = buildSweep({
    path: listArcPoints({ radiusX: 25, radiusZ: 22, halfAngleDeg: 72, y: 79 }),
    section: [2.3, 7],
    taper: [0.75, 1, 0.75],
    squareness: 4,
    capLength: 2.2,
    segmentCount: 16,
    material,
  });
  return joinParts(
    buildLegs({ top: [14, 43, 13], material, diameters: [3.6, 2.3], splay: 7 }),
    buildPair((side) =>
      buildRod({
        start: [side * 17.6, 21, -16.6],
        end: [side * 17.6, 21, 16.6],
        diameters: [1.5, 2.2, 1.5],
        material,
      }),
    ),
    buildRod({ start: [-17.6, 21, 0], end: [17.6, 21, 0], diameters: [1.5, 2.2, 1.5], material }),
    placePart(
      buildSlab({
        width: 46,
        depth: 43,
        thickness: 3.4,
        squareness: 3,
        undercut: 2,
        material: OAK,
      }),
      [0, 42, 0],
    ),
    buildRow({ start: -1.1, end: 1.1, count: 7 }, buildSpindle),
    placePart(crestRail, [0, 0, -3]),
  );
}

function buildStool(): Part {
  const seat = buildLathe({
    profile: [
      [16, 60],
      [18.6, 61.5],
      [18.8, 64.5],
      [15, 67],
      [8, 67.8],
      [0, 68],
    ],
    material: COGNAC_LEATHER,
  });
  const footrest = buildSweep({
    path: listArcPoints({ radiusX: 18, radiusZ: 18, halfAngleDeg: 180, y: 23 }),
    section: [1.6, 1.6],
    segmentCount: 36,
    material: BRASS,
  });
  return joinParts(
    buildRing(
      4,
      buildRod({
        start: [0, 0.4, 22.5],
        end: [0, 58, 13],
        diameters: [2.4, 3.6, 3.8],
        material: WALNUT,
      }),
      45,
    ),
    placePart(
      buildSlab({ width: 37, thickness: 3.6, undercut: 1.5, material: WALNUT }),
      [0, 57, 0],
    ),
    seat,
    footrest,
  );
}

export const CHAIRS: readonly Design[] = [
  {
    id: 'alder-armchair',
    name: 'Alder armchair',
    category: 'chairs',
    kind: 'other',
    description:
      'A mid-century lounge chair with sculpted arms, a spindle back and buttoned wool cushions.',
    materials: ['Green wool', 'Teak'],
    buildModel: buildArmchair,
  },
  {
    id: 'pebble-chair',
    name: 'Pebble tub chair',
    category: 'chairs',
    kind: 'other',
    description: 'An armchair of four soft rolls on a swivel base, made for a reading corner.',
    materials: ['Honey bouclé', 'Walnut'],
    buildModel: buildTubChair,
  },
  {
    id: 'wren-chair',
    name: 'Wren dining chair',
    category: 'chairs',
    kind: 'chair',
    description: 'A light spindle chair with a steam-bent top rail and a solid oak seat.',
    materials: ['Black ash', 'Oak'],
    buildModel: buildSpindleChair,
  },
  {
    id: 'otto-stool',
    name: 'Otto counter stool',
    category: 'chairs',
    kind: 'chair',
    description: 'A padded stool at kitchen counter height, with a brass ring for your feet.',
    materials: ['Cognac leather', 'Walnut', 'Brass'],
    buildModel: buildStool,
  },
];
