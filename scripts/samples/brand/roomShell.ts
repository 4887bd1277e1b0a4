import { buildBox } from '../kit/box';
import { buildSlab } from '../kit/lathe';
import {
  MIRROR,
  OAK,
  OCHRE_WOOL,
  PAPER,
  TERRACOTTA,
  WALNUT,
  BRASS,
  type Material,
} from '../kit/materials';
import { buildRow, joinParts, placePart, type Part } from '../kit/part';
import { ROOM_SIZE_CM, SHELL_THICKNESS_CM } from './roomLayout';

const PLANK_WIDTH = 20;
const GREEN_WALL: Material = { name: 'Green wall', color: '#5C7563', roughness: 0.95 };
const CLAY_WALL: Material = { name: 'Clay wall', color: '#DDBFA0', roughness: 0.95 };

/** Builds a plank floor and two decorated walls. The inner corner is at the origin. */
export function buildRoomShell(): Part {
  const { width, depth, height } = ROOM_SIZE_CM;
  const plank = buildBox({
    size: [width, SHELL_THICKNESS_CM, PLANK_WIDTH],
    material: OAK,
    radius: 0.5,
  });
  const wallHeight = height + SHELL_THICKNESS_CM;
  const wallY = (height - SHELL_THICKNESS_CM) / 2;
  return joinParts(
    buildRow(
      { start: PLANK_WIDTH / 2, end: depth - PLANK_WIDTH / 2, count: depth / PLANK_WIDTH },
      (z) => placePart(plank, [width / 2, -SHELL_THICKNESS_CM / 2, z]),
    ),
    placePart(
      buildBox({
        size: [width + SHELL_THICKNESS_CM, wallHeight, SHELL_THICKNESS_CM],
        material: GREEN_WALL,
      }),
      [(width - SHELL_THICKNESS_CM) / 2, wallY, -SHELL_THICKNESS_CM / 2],
    ),
    placePart(buildBox({ size: [SHELL_THICKNESS_CM, wallHeight, depth], material: CLAY_WALL }), [
      -SHELL_THICKNESS_CM / 2,
      wallY,
      depth / 2,
    ]),
    placePart(buildBox({ size: [width, 9, 1.6], material: PAPER }), [width / 2, 4.5, 0.8]),
    placePart(buildBox({ size: [1.6, 9, depth], material: PAPER }), [0.8, 4.5, depth / 2]),
    placePart(buildPicture(TERRACOTTA, WALNUT), [168, 152, 2]),
    placePart(buildPicture(OCHRE_WOOL, GREEN_WALL), [242, 152, 2]),
    placePart(buildSlab({ width: 76, thickness: 2, material: BRASS }), [0, 155, 192], [0, 0, -90]),
    placePart(
      buildSlab({ width: 72, thickness: 2.4, material: MIRROR }),
      [0, 155, 192],
      [0, 0, -90],
    ),
  );
}

function buildPicture(discMaterial: Material, barMaterial: Material): Part {
  return joinParts(
    buildBox({ size: [60, 78, 3], material: OAK }),
    buildBox({ size: [54, 72, 3.4], material: PAPER }),
    placePart(
      buildSlab({ width: 32, thickness: 0.4, material: discMaterial }),
      [0, 9, 1.7],
      [90, 0, 0],
    ),
    placePart(buildBox({ size: [36, 14, 4], material: barMaterial }), [0, -18, 0]),
  );
}
