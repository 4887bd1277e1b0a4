import { buildBookRow, buildBookStack, buildKnob, buildLegs, buildVase } from '../kit/accessories';
import { buildBox } from '../kit/box';
import {
  BLACK_ASH,
  BRASS,
  CANE,
  DARK_STONEWARE,
  OAK,
  SAGE_PAINT,
  STONEWARE,
  TERRACOTTA,
  WALNUT,
  type Material,
} from '../kit/materials';
import {
  buildCorners,
  buildPair,
  buildRow,
  joinParts,
  placePart,
  type Part,
  type Point,
} from '../kit/part';
import { buildRod, buildSweep } from '../kit/sweep';
import type { Design } from './design';

const BOARD_THICKNESS = 2.2;

/** Builds an open-fronted case with rounded corners, whose bottom is at y = 0. */
function buildCase([width, height, depth]: Point, material: Material): Part {
  const board = buildBox({ size: [width, BOARD_THICKNESS, depth], material, radius: 1 });
  const side = buildBox({ size: [BOARD_THICKNESS, height, depth - 0.1], material, radius: 1 });
  return joinParts(
    placePart(board, [0, BOARD_THICKNESS / 2, 0]),
    placePart(board, [0, height - BOARD_THICKNESS / 2 + 0.05, 0]),
    buildPair((sign) =>
      placePart(side, [(sign * (width - BOARD_THICKNESS + 0.1)) / 2, height / 2, 0]),
    ),
    placePart(buildBox({ size: [width - 2, height - 2, 1], material }), [
      0,
      height / 2,
      1 - depth / 2,
    ]),
  );
}

function buildSideboard(): Part {
  const material = WALNUT;
  const buildReed = (x: number) =>
    buildSweep({
      path: [
        [x, 23, 20],
        [x, 71, 20],
      ],
      section: [2.9, 2.4],
      up: [0, 0, 1],
      sideCount: 8,
      material,
    });
  const buildDoor = (side: number) =>
    joinParts(
      placePart(buildBox({ size: [52, 49, 1.6], material }), [side * 54.5, 47, 19]),
      buildRow({ start: side * 30, end: side * 79, count: 17 }, buildReed),
      placePart(buildKnob(BRASS), [side * 33, 55, 21]),
    );
  const buildDrawer = (y: number) =>
    joinParts(
      placePart(buildBox({ size: [55, 15.8, 2], material }), [0, y, 20]),
      buildRod({
        start: [-7, y + 3, 21.8],
        end: [7, y + 3, 21.8],
        diameters: [1.3, 1.3],
        material: BRASS,
      }),
    );
  return joinParts(
    buildLegs({ top: [68, 20.5, 14], material, diameters: [5, 2.6], splay: 4 }),
    placePart(buildCase([166, 54, 44], material), [0, 20, 0]),
    buildPair(buildDoor),
    buildRow({ start: 30.5, end: 63.5, count: 3 }, buildDrawer),
  );
}

function buildBookcase(): Part {
  const shelf = buildBox({ size: [96, 2.6, 34], material: OAK, radius: 1.1 });
  return joinParts(
    buildCorners((xSign, zSign) =>
      buildRod({
        start: [xSign * 44, 0.5, zSign * 14],
        end: [xSign * 44, 168, zSign * 14],
        diameters: [3.2, 3.2],
        material: BLACK_ASH,
      }),
    ),
    buildRow({ start: 13.7, end: 161.7, count: 5 }, (y) => placePart(shelf, [0, y, 0])),
    placePart(buildBookRow(13, 1), [-40, 15, 2]),
    placePart(buildVase('globe', 22, DARK_STONEWARE), [24, 15, 2]),
    placePart(buildBookStack(3), [-22, 52, 2]),
    placePart(buildBookRow(10, 5), [8, 52, 2]),
    placePart(buildBookRow(8, 9), [-40, 89, 2]),
    placePart(buildVase('bowl', 9, STONEWARE), [18, 89, 2]),
    placePart(buildVase('bottle', 27, TERRACOTTA), [-24, 126, 4]),
    placePart(buildBookRow(11, 14), [4, 126, 2]),
  );
}

function buildDresser(): Part {
  const buildDrawer = (x: number, y: number) =>
    joinParts(
      placePart(buildBox({ size: [57, 19, 2], material: OAK, radius: 0.6 }), [x, y, 21.5]),
      buildPair((side) => placePart(buildKnob(WALNUT), [x + side * 14, y + 1, 22.5])),
    );
  return joinParts(
    buildLegs({ top: [50, 18.5, 16], material: OAK, diameters: [5.2, 3], splay: 3 }),
    placePart(buildCase([120, 64, 46], SAGE_PAINT), [0, 18, 0]),
    buildPair((side) =>
      buildRow({ start: 30.2, end: 69.8, count: 3 }, (y) => buildDrawer(side * 28.9, y)),
    ),
  );
}

function buildNightstand(): Part {
  const material = OAK;
  const drawer = joinParts(
    buildBox({ size: [41, 14, 1], material: CANE }),
    buildPair((side) =>
      joinParts(
        placePart(buildBox({ size: [43, 2.4, 2], material }), [0, side * 6.3, 0.3]),
        placePart(buildBox({ size: [2.4, 10.4, 2], material }), [side * 20.3, 0, 0.3]),
      ),
    ),
    placePart(buildKnob(BRASS), [0, 0, 0.5]),
  );
  return joinParts(
    buildLegs({ top: [18, 20.5, 13], material, diameters: [4, 2.2], splay: 3 }),
    placePart(buildCase([48, 35, 38], material), [0, 20, 0]),
    placePart(buildBox({ size: [44, 1.6, 36], material }), [0, 36.6, 0]),
    placePart(drawer, [0, 45.1, 17.2]),
    placePart(buildBookStack(2), [-4, 22.2, 6]),
  );
}

export const STORAGE: readonly Design[] = [
  {
    id: 'reed-sideboard',
    name: 'Reed sideboard',
    category: 'storage',
    kind: 'other',
    description:
      'Two reeded doors and three drawers in a long, low cabinet that also carries a television.',
    materials: ['Walnut', 'Brass'],
    buildModel: buildSideboard,
  },
  {
    id: 'folio-bookcase',
    name: 'Folio bookcase',
    category: 'storage',
    kind: 'other',
    description: 'Five open shelves on slim posts. It stands against a wall or divides a room.',
    materials: ['Oak', 'Black ash'],
    buildModel: buildBookcase,
  },
  {
    id: 'hollis-dresser',
    name: 'Hollis dresser',
    category: 'storage',
    kind: 'other',
    description: 'A painted chest of six oak drawers with turned wooden knobs.',
    materials: ['Oak', 'Sage paint', 'Walnut'],
    buildModel: buildDresser,
  },
  {
    id: 'nook-nightstand',
    name: 'Nook nightstand',
    category: 'storage',
    kind: 'other',
    description: 'A bedside table with a woven cane drawer and an open shelf for books.',
    materials: ['Oak', 'Cane', 'Brass'],
    buildModel: buildNightstand,
  },
];
