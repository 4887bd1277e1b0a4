import { buildLegs } from '../kit/accessories';
import { buildBox } from '../kit/box';
import {
  BLUE_WOOL,
  BRASS,
  CANE,
  NAVY_VELVET,
  OAK,
  OAT_LINEN,
  OCHRE_WOOL,
  RUST_LINEN,
  SAGE_LINEN,
  WALNUT,
  WHITE_COTTON,
  type Material,
} from '../kit/materials';
import { buildPair, buildRow, joinParts, placePart, type Part } from '../kit/part';
import { buildRod, buildSweep } from '../kit/sweep';
import { buildCover, buildPillow } from '../kit/upholstery';
import type { Design } from './design';

interface BeddingOptions {
  mattressWidth: number;
  duvet: Material;
  accent: Material;
}

/** Builds a made-up 200 cm mattress that rests at y = 30, with its head toward -z. */
function buildBedding({ mattressWidth: width, duvet, accent }: BeddingOptions): Part {
  const pillowXs = width > 100 ? [-width / 4, width / 4] : [0];
  return joinParts(
    placePart(buildBox({ size: [width, 22, 194], material: WHITE_COTTON, radius: 5 }), [0, 41, -3]),
    placePart(buildCover({ size: [width + 7, 26, 148], material: duvet }), [0, 57, 29]),
    placePart(buildCover({ size: [width + 11, 28, 28], material: WHITE_COTTON }), [0, 60.5, -35]),
    placePart(
      buildCover({ size: [width + 13, 32, 48], material: accent, radius: 5 }),
      [0, 59.5, 62],
    ),
    pillowXs.flatMap((x) =>
      joinParts(
        placePart(buildPillow([70, 46, 20], WHITE_COTTON), [x, 70, -84], [-40, 0, 0]),
        placePart(buildPillow([48, 32, 15], accent), [x * 0.85, 67, -63], [-36, 0, 0]),
      ),
    ),
  );
}

function buildRails(mattressWidth: number, material: Material): Part {
  return buildPair((side) =>
    joinParts(
      placePart(buildBox({ size: [3, 13, 206], material, radius: 1 }), [
        side * (mattressWidth / 2 + 2),
        27,
        0,
      ]),
      placePart(buildBox({ size: [mattressWidth + 4, 13, 3], material, radius: 1 }), [
        0,
        27,
        side * 105,
      ]),
    ),
  );
}

function buildUpholsteredBed(): Part {
  const material = NAVY_VELVET;
  const buildChannel = (x: number) =>
    buildSweep({
      path: [
        [x, 20, -107],
        [x, 118 - (x / 20) ** 2, -107],
      ],
      section: [19, 12],
      up: [0, 0, 1],
      squareness: 2.8,
      capLength: 7,
      material,
    });
  return joinParts(
    buildLegs({ top: [76, 14, 96], material: BRASS, diameters: [4.5, 2.6], splay: 1 }),
    placePart(buildBox({ size: [172, 21, 212], material, radius: 5 }), [0, 23, 1]),
    buildRow({ start: -81, end: 81, count: 10 }, buildChannel),
    buildBedding({ mattressWidth: 160, duvet: OAT_LINEN, accent: OCHRE_WOOL }),
  );
}

function buildCaneBed(): Part {
  const material = WALNUT;
  const headboard = joinParts(
    buildBox({ size: [182, 58, 1.2], material: CANE }),
    buildPair((side) =>
      joinParts(
        placePart(buildBox({ size: [184, 6, 3.6], material, radius: 1.4 }), [0, side * 30, 0]),
        placePart(buildBox({ size: [4, 56, 3], material, radius: 1 }), [side * 31, 0, 0]),
      ),
    ),
  );
  return joinParts(
    buildRails(180, material),
    placePart(headboard, [0, 82, -105]),
    buildPair((side) =>
      joinParts(
        buildRod({
          start: [side * 92, 0.6, -105],
          end: [side * 92, 117, -105],
          diameters: [4, 6, 5],
          material,
        }),
        buildRod({
          start: [side * 92, 0.6, 105],
          end: [side * 92, 35, 105],
          diameters: [4, 6.4],
          material,
        }),
      ),
    ),
    buildBedding({ mattressWidth: 180, duvet: SAGE_LINEN, accent: RUST_LINEN }),
  );
}

function buildSpindleBed(): Part {
  const material = OAK;
  const buildEnd = (z: number, height: number) =>
    joinParts(
      buildPair((side) =>
        buildRod({
          start: [side * 47, 0.6, z],
          end: [side * 47, height, z],
          diameters: [3.4, 5.2, 4],
          material,
        }),
      ),
      buildSweep({
        path: [
          [-47, height - 5, z],
          [0, height + 2, z],
          [47, height - 5, z],
        ],
        section: [3, 5],
        squareness: 3,
        segmentCount: 12,
        material,
      }),
      buildRow({ start: -36, end: 36, count: 8 }, (x) =>
        buildRod({
          start: [x, 32, z],
          end: [x, height + 1 - (x / 18) ** 2, z],
          diameters: [2, 1.6],
          material,
        }),
      ),
    );
  return joinParts(
    buildRails(90, material),
    buildEnd(-105, 104),
    buildEnd(106, 70),
    buildBedding({ mattressWidth: 90, duvet: BLUE_WOOL, accent: OAT_LINEN }),
  );
}

export const BEDS: readonly Design[] = [
  {
    id: 'vesper-bed',
    name: 'Vesper queen bed',
    category: 'beds',
    kind: 'other',
    description:
      'An upholstered double bed with an arched, channeled headboard, for a 160 × 200 cm mattress.',
    materials: ['Navy velvet', 'Brass'],
    buildModel: buildUpholsteredBed,
  },
  {
    id: 'rowan-bed',
    name: 'Rowan king bed',
    category: 'beds',
    kind: 'other',
    description: 'A wide double bed with three panels of woven cane, for a 180 × 200 cm mattress.',
    materials: ['Walnut', 'Cane'],
    buildModel: buildCaneBed,
  },
  {
    id: 'finch-bed',
    name: 'Finch single bed',
    category: 'beds',
    kind: 'other',
    description: 'A spindle bed for a child or a guest room, for a 90 × 200 cm mattress.',
    materials: ['Oak'],
    buildModel: buildSpindleBed,
  },
];
