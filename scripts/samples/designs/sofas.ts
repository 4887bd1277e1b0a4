import { buildLegs } from '../kit/accessories';
import { buildBox } from '../kit/box';
import {
  BLACK_STEEL,
  BLUE_WOOL,
  BRASS,
  COGNAC_LEATHER,
  GREEN_WOOL,
  OAK,
  OAT_LINEN,
  OCHRE_WOOL,
  RUST_LINEN,
  RUST_VELVET,
  WALNUT,
} from '../kit/materials';
import { buildPair, buildRow, joinParts, placePart, subdivideRange, type Part } from '../kit/part';
import { buildRod, buildSweep } from '../kit/sweep';
import { buildCushion, buildPillow } from '../kit/upholstery';
import type { Design } from './design';

function buildTrackArmSofa(): Part {
  const material = OAT_LINEN;
  const seat = buildCushion({ size: [93, 14, 70], material, crown: 3.5 });
  const back = buildCushion({ size: [92, 14, 42], material, crown: 6, radius: 4.5 });
  const arm = buildCushion({ size: [15, 88, 46], material, crown: 0.5, radius: 3.5 });
  return joinParts(
    buildLegs({ top: [98, 17, 35], material: WALNUT, diameters: [5.5, 3], splay: 3 }),
    placePart(buildBox({ size: [214, 4, 86], material: WALNUT, radius: 1.2 }), [0, 16, 0]),
    placePart(buildBox({ size: [192, 12, 86], material, radius: 2.4 }), [0, 24, 0]),
    placePart(buildBox({ size: [192, 54, 13], material, radius: 4 }), [0, 45, -38], [-4, 0, 0]),
    buildPair((side) =>
      joinParts(
        placePart(arm, [side * 101.5, 41, 0], [90, 0, 0]),
        placePart(seat, [side * 47, 37, 10]),
        placePart(back, [side * 46.5, 64, -25], [78, 0, 0]),
      ),
    ),
    placePart(buildPillow([44, 42, 16], GREEN_WOOL), [-72, 64, -3], [-22, 28, 0]),
    placePart(buildPillow([42, 38, 15], RUST_LINEN), [72, 62, -3], [-24, -24, 0]),
  );
}

function buildChannelLoveseat(): Part {
  const material = RUST_VELVET;
  const buildChannel = (height: number) =>
    buildSweep({
      path: [
        [0, 23, 0],
        [0, height - 6, -4],
      ],
      section: [16, 15],
      squareness: 2.5,
      up: [0, 0, 1],
      capLength: 6,
      material,
    });
  const cornerChannels = buildPair((side) =>
    subdivideRange(22.5, 90, 3).flatMap((angleDeg, index) =>
      placePart(
        placePart(buildChannel(79 - index * 2.5), [0, 0, -33]),
        [side * 40, 0, 0],
        [0, -side * angleDeg, 0],
      ),
    ),
  );
  const armChannels = buildPair((side) =>
    buildRow({ start: 14, end: 28, count: 2 }, (z, index) =>
      placePart(buildChannel(68 - index * 4), [side * 73, 0, z], [0, -side * 90, 0]),
    ),
  );
  return joinParts(
    buildLegs({ top: [64, 18, 24], material: BRASS, diameters: [3.4, 1.6], splay: 3 }),
    placePart(buildBox({ size: [136, 15, 70], material, radius: 6 }), [0, 24, 4]),
    placePart(buildCushion({ size: [134, 14, 68], material, crown: 4, radius: 5 }), [0, 37, 7]),
    buildRow({ start: -40, end: 40, count: 7 }, (x) => placePart(buildChannel(80), [x, 0, -33])),
    cornerChannels,
    armChannels,
    placePart(buildPillow([46, 30, 14], OCHRE_WOOL), [-42, 59, -10], [-18, 24, 0]),
  );
}

function buildSectional(): Part {
  const material = BLUE_WOOL;
  const soft = { material, radius: 5, hasPiping: false };
  const seat = buildCushion({ ...soft, size: [76, 17, 74], crown: 3.5 });
  const back = buildCushion({ ...soft, size: [75, 17, 42], crown: 6, radius: 7 });
  const arm = buildCushion({ ...soft, size: [21, 48, 96], crown: 1.5, radius: 7 });
  const foot = buildRod({
    start: [0, 11, 0],
    end: [0, 0.5, 0],
    diameters: [6.5, 5],
    material: OAK,
  });
  return joinParts(
    buildLegs({ top: [124, 11, 39], material: OAK, diameters: [6.5, 5], splay: 0 }),
    [-106, -46].flatMap((x) => placePart(foot, [x, 0, 102])),
    placePart(buildBox({ size: [232, 18, 94], material, radius: 4 }), [0, 19, 0]),
    placePart(buildBox({ size: [76, 18, 80], material, radius: 4 }), [-76.5, 19, 70]),
    placePart(buildBox({ size: [232, 58, 17], material, radius: 6 }), [0, 39, -40]),
    buildPair((side) => placePart(arm, [side * 125, 34, 0])),
    [0, 76.5].flatMap((x) => placePart(seat, [x, 36, 11])),
    placePart(buildCushion({ ...soft, size: [76, 17, 137], crown: 3.5 }), [-76.5, 36, 42.5]),
    [-76, 0, 76].flatMap((x) => placePart(back, [x, 63, -24], [78, 0, 0])),
    placePart(buildPillow([46, 44, 16], OAT_LINEN), [-90, 65, 0], [-24, 22, 0]),
    placePart(buildPillow([44, 40, 16], OCHRE_WOOL), [92, 63, 0], [-24, -22, 0]),
  );
}

function buildLeatherSofa(): Part {
  const material = COGNAC_LEATHER;
  const buttons = [
    [-13, 0],
    [13, 0],
  ] as const;
  const seat = buildCushion({ size: [60, 13, 66], material, crown: 3 });
  const back = buildCushion({
    size: [59, 12, 40],
    material,
    crown: 4.5,
    buttons,
    hasPiping: false,
  });
  const bolster = buildRod({ start: [0, 0, -12], end: [0, 0, 34], diameters: [17, 17], material });
  return joinParts(
    buildLegs({ top: [90, 21, 31], material: BLACK_STEEL, diameters: [3, 1.8], splay: 4 }),
    placePart(buildBox({ size: [186, 10, 80], material, radius: 2.4 }), [0, 25, 0]),
    placePart(buildBox({ size: [192, 52, 9], material, radius: 3.5 }), [0, 46, -39], [-7, 0, 0]),
    [-60.5, 0, 60.5].flatMap((x) =>
      joinParts(placePart(seat, [x, 36, 9]), placePart(back, [x, 61, -28], [78, 0, 0])),
    ),
    buildPair((side) =>
      joinParts(
        placePart(
          buildBox({ size: [9, 42, 82], material, radius: 3.8 }),
          [side * 96, 41, -1],
          [0, 0, -side * 6],
        ),
        placePart(bolster, [side * 83, 52, 0]),
      ),
    ),
  );
}

export const SOFAS: readonly Design[] = [
  {
    id: 'halden-sofa',
    name: 'Halden sofa',
    category: 'sofas',
    kind: 'other',
    description:
      'A deep three-seater with piped cushions and slim arms, lifted on a walnut plinth.',
    materials: ['Oat linen', 'Walnut'],
    buildModel: buildTrackArmSofa,
  },
  {
    id: 'marlo-loveseat',
    name: 'Marlo loveseat',
    category: 'sofas',
    kind: 'other',
    description:
      'A two-seater whose channeled back curves around you. Small enough for a bay window.',
    materials: ['Rust velvet', 'Brass'],
    buildModel: buildChannelLoveseat,
  },
  {
    id: 'corvo-sectional',
    name: 'Corvo sectional',
    category: 'sofas',
    kind: 'other',
    description:
      'A low, soft corner sofa with a chaise on the left and room for the whole household.',
    materials: ['Blue wool', 'Oak'],
    buildModel: buildSectional,
  },
  {
    id: 'tamsin-sofa',
    name: 'Tamsin sofa',
    category: 'sofas',
    kind: 'other',
    description: 'A buttoned leather couch with flared arms, two bolsters and thin steel legs.',
    materials: ['Cognac leather', 'Black steel'],
    buildModel: buildLeatherSofa,
  },
];
