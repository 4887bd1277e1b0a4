import { MathUtils, Vector3 } from 'three';

import { buildBox } from './box';
import { buildLathe } from './lathe';
import type { Material } from './materials';
import { createPatch, joinParts, placePart, subdivideRange, type Part, type Point } from './part';
import { buildSweep } from './sweep';

interface CushionOptions {
  size: Point;
  material: Material;
  radius?: number;
  /** How far the center of the top face rises above its edges. */
  crown?: number;
  /** Button positions on the top face. */
  buttons?: readonly (readonly [x: number, z: number])[];
  hasPiping?: boolean;
}

const PIPING_DIAMETER = 0.9;
const BUTTON_DEPTH = 2.4;
const BUTTON_DIMPLE_RADIUS = 6;

/** Builds a crowned box cushion that lies flat, centered on the origin. */
export function buildCushion(options: CushionOptions): Part {
  const { size, material, radius = 3.5, crown = 2.5, buttons = [], hasPiping = true } = options;
  const [width, height, depth] = size;

  function deformPoint(point: Vector3): Vector3 {
    const xFalloff = 1 - Math.abs((2 * point.x) / width) ** 2.6;
    const yRatio = (2 * point.y) / height;
    const zFalloff = 1 - Math.abs((2 * point.z) / depth) ** 2.6;
    const dimple = buttons.reduce((sum, [x, z]) => {
      const distance = Math.hypot(point.x - x, point.z - z);
      return sum + BUTTON_DEPTH * Math.exp(-((distance / BUTTON_DIMPLE_RADIUS) ** 2));
    }, 0);
    const sideBulge = crown * 0.35 * (1 - yRatio ** 2);
    return new Vector3(
      point.x + ((2 * point.x) / width) * sideBulge * zFalloff,
      point.y + ((yRatio + 1) / 2) * (crown * xFalloff * zFalloff - dimple),
      point.z + ((2 * point.z) / depth) * sideBulge * xFalloff,
    );
  }

  function buildPiping(ySign: number): Part {
    const offset = radius * Math.SQRT1_2;
    const y = ySign * (height / 2 - radius + offset);
    const loop = [0, 1, 2, 3].flatMap((quadrant) => {
      const startAngle = Math.PI + (quadrant * Math.PI) / 2;
      const x = Math.sign(Math.sin(startAngle + 1)) * (width / 2 - radius);
      const z = Math.sign(Math.cos(startAngle + 1)) * (depth / 2 - radius);
      return subdivideRange(startAngle, startAngle + Math.PI / 2, 3).map(
        (angle) => new Vector3(x + Math.sin(angle) * offset, y, z + Math.cos(angle) * offset),
      );
    });
    const path = loop.flatMap((point, index) => {
      const next = loop[(index + 1) % loop.length] ?? point;
      const fractions = point.distanceTo(next) > radius ? [0, 0.08, 0.5, 0.92] : [0];
      return fractions.map((fraction) => deformPoint(point.clone().lerp(next, fraction)).toArray());
    });
    return buildSweep({
      path: [...path, ...path.slice(0, 1)],
      section: [PIPING_DIAMETER, PIPING_DIAMETER],
      segmentCount: path.length,
      sideCount: 5,
      material,
    });
  }

  const segmentLength = buttons.length > 0 ? 4 : 12;
  const segments: Point = [Math.ceil(width / segmentLength), 2, Math.ceil(depth / segmentLength)];
  return joinParts(
    buildBox({ size, material, radius, segments, deformPoint }),
    hasPiping ? [-1, 1].flatMap(buildPiping) : [],
    buttons.flatMap(([x, z]) =>
      placePart(buildButton(material), deformPoint(new Vector3(x, height / 2, z)).toArray()),
    ),
  );
}

/** Builds an upright scatter pillow with pointed corners, centered on the origin. */
export function buildPillow([width, height, thickness]: Point, material: Material): Part {
  const angles = subdivideRange(-Math.PI / 2, Math.PI / 2, 12);
  return [-1, 1].map((zSign) =>
    createPatch({
      material,
      uValues: angles,
      vValues: angles,
      getSurfacePoint: (uAngle, vAngle) => {
        const [u, v] = [Math.sin(uAngle), Math.sin(vAngle)];
        const fullness = Math.abs(Math.cos(uAngle) * Math.cos(vAngle)) ** 0.85;
        return new Vector3(
          ((zSign * u * width) / 2) * MathUtils.lerp(0.92, 1, v ** 2),
          ((v * height) / 2) * MathUtils.lerp(0.9, 1, u ** 2),
          (zSign * fullness * thickness) / 2,
        );
      },
    }),
  );
}

interface CoverOptions {
  size: Point;
  material: Material;
  radius?: number;
}

/** Builds a duvet or throw with a rumpled top at y = 0 and folds in its hanging sides. */
export function buildCover({ size, material, radius = 7 }: CoverOptions): Part {
  const [width, height, depth] = size;

  function deformPoint({ x, y, z }: Vector3): Vector3 {
    const dropRatio = 0.5 - y / height;
    const rumple =
      Math.sin(x * 0.09 + 2 * Math.sin(z * 0.06)) * 0.55 + Math.sin(z * 0.15 + x * 0.07) * 0.4;
    const fold = dropRatio * (1.2 + Math.sin((x + z) * 0.24 + 1.5 * Math.sin((x - z) * 0.07)));
    return new Vector3(
      x + ((2 * x) / width) * fold,
      y - height / 2 + rumple,
      z + ((2 * z) / depth) * fold,
    );
  }

  const segments: Point = [Math.ceil(width / 8), 2, Math.ceil(depth / 8)];
  return buildBox({ size, material, radius, segments, deformPoint });
}

function buildButton(material: Material): Part {
  return buildLathe({
    profile: [
      [1.3, -0.3],
      [1.1, 0.5],
      [0, 0.9],
    ],
    sideCount: 10,
    segmentCount: 4,
    material,
  });
}
