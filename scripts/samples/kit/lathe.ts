import { CatmullRomCurve3, MathUtils, Vector3 } from 'three';

import type { Material } from './materials';
import { createPatch, subdivideRange, type Part } from './part';
import { computeSuperellipseRadius } from './sweep';

interface LatheOptions {
  /** Control points of a smooth outline, with the outer side listed from bottom to top. */
  profile: readonly (readonly [radius: number, y: number])[];
  material: Material;
  flutes?: { count: number; depthRatio: number };
  sideCount?: number;
  segmentCount?: number;
}

/** Builds a surface of revolution about the y axis. */
export function buildLathe(options: LatheOptions): Part {
  const { profile, material, flutes = { count: 0, depthRatio: 0 } } = options;
  const { sideCount = flutes.count * 4 || 36, segmentCount = (profile.length - 1) * 3 } = options;
  const curve = new CatmullRomCurve3(profile.map(([radius, y]) => new Vector3(radius, y, 0)));

  function getSurfacePoint(fraction: number, angle: number): Vector3 {
    const { x, y } = curve.getPoint(fraction);
    const radius = x * (1 - flutes.depthRatio * Math.sin((angle * flutes.count) / 2) ** 2);
    return new Vector3(Math.sin(angle) * radius, y, -Math.cos(angle) * radius);
  }

  const uValues = subdivideRange(0, 1, segmentCount);
  return [
    createPatch({
      getSurfacePoint,
      uValues,
      vValues: subdivideRange(0, 2 * Math.PI, sideCount),
      material,
    }),
  ];
}

interface SlabOptions {
  width: number;
  depth?: number;
  thickness: number;
  material: Material;
  /** Superellipse exponent of the outline: 2 is an ellipse and 10 a rounded rectangle. */
  squareness?: number;
  /** How far the bottom face is inset from the top face. */
  undercut?: number;
}

/** Builds a horizontal board with a rounded edge. Its bottom face is at y = 0. */
export function buildSlab(options: SlabOptions): Part {
  const { width, depth = width, thickness, material, squareness = 2, undercut = 0 } = options;
  const edgeRadius = Math.min(thickness / 2.5, 0.8);
  const angles = subdivideRange(0, 2 * Math.PI, width > 30 ? 64 : 24);

  function getOutlinePoint(angle: number, inset: number): Vector3 {
    const radius = computeSuperellipseRadius(angle, squareness);
    const x = Math.sin(angle) * radius * (width / 2 - inset);
    return new Vector3(x, 0, Math.cos(angle) * radius * (depth / 2 - inset));
  }

  const edge = createPatch({
    material,
    uValues: angles,
    vValues: subdivideRange(-Math.PI / 2, Math.PI / 2, 6),
    getSurfacePoint: (angle, edgeAngle) => {
      const sine = Math.sin(edgeAngle);
      const heightRatio = (1 + sine) / 2;
      const inset = edgeRadius * (1 - Math.cos(edgeAngle)) + undercut * Math.max(-sine, 0);
      return getOutlinePoint(angle, inset).setY(MathUtils.lerp(0, thickness, heightRatio));
    },
  });
  const faces = [
    { y: thickness, inset: edgeRadius, direction: 1 },
    { y: 0, inset: edgeRadius + undercut, direction: -1 },
  ].map(({ y, inset, direction }) =>
    createPatch({
      material,
      isPlanar: true,
      uValues: [0, 1],
      vValues: angles,
      getSurfacePoint: (fraction, angle) =>
        getOutlinePoint(angle * direction, inset)
          .multiplyScalar(fraction)
          .setY(y),
    }),
  );
  return [edge, ...faces];
}
