import { CatmullRomCurve3, MathUtils, Vector3 } from 'three';

import type { Material } from './materials';
import { createPatch, subdivideRange, type Part, type Point } from './part';

interface SweepOptions {
  path: readonly Point[];
  material: Material;
  /** The cross-section's extent across `up`, then along `up`. */
  section: readonly [width: number, height: number];
  /** A direction that is never parallel to `path`. */
  up?: Point;
  /** Superellipse exponent of the cross-section: 2 is an ellipse and 5 a rounded rectangle. */
  squareness?: number;
  /** Cross-section scales, spaced evenly along `path`. */
  taper?: readonly number[];
  capLength?: number;
  segmentCount?: number;
  sideCount?: number;
}

/** Returns the distance from the center of a unit superellipse to its outline at `angle`. */
export function computeSuperellipseRadius(angle: number, exponent: number): number {
  const sum = Math.abs(Math.cos(angle)) ** exponent + Math.abs(Math.sin(angle)) ** exponent;
  return sum ** (-1 / exponent);
}

/** Builds a solid with rounded ends by moving a cross-section along a smooth path. */
export function buildSweep(options: SweepOptions): Part {
  const { path, material, section, up = [0, 1, 0], squareness = 2, taper = [1, 1] } = options;
  const {
    capLength = Math.min(...section) / 4,
    segmentCount = (Math.max(path.length, taper.length) - 2) * 6 + 1,
    sideCount = squareness > 2 ? 16 : 12,
  } = options;
  const curve = new CatmullRomCurve3(path.map((point) => new Vector3(...point)));
  const taperCurve = new CatmullRomCurve3(taper.map((scale, x) => new Vector3(x, scale, 0)));
  const capSegmentCount = capLength > 2 ? 4 : 2;

  // u covers the start cap in [-1, 0], the path in [0, 1] and the end cap in [1, 2].
  function getSurfacePoint(u: number, angle: number): Vector3 {
    const fraction = MathUtils.clamp(u, 0, 1);
    const capAngle = ((u - fraction) * Math.PI) / 2;
    const tangent = curve.getTangent(fraction);
    const widthAxis = new Vector3(...up).cross(tangent).normalize();
    const heightAxis = widthAxis.clone().cross(tangent);
    const scale = taperCurve.getPoint(fraction).y * Math.cos(capAngle);
    const radius = (computeSuperellipseRadius(angle, squareness) * scale) / 2;
    return curve
      .getPoint(fraction)
      .addScaledVector(tangent, Math.sin(capAngle) * capLength)
      .addScaledVector(widthAxis, Math.cos(angle) * radius * section[0])
      .addScaledVector(heightAxis, Math.sin(angle) * radius * section[1]);
  }

  const uValues = [
    ...subdivideRange(-1, 0, capSegmentCount).slice(0, -1),
    ...subdivideRange(0, 1, segmentCount),
    ...subdivideRange(1, 2, capSegmentCount).slice(1),
  ];
  // The seam is on the side that faces away from `up`.
  const vValues = subdivideRange(Math.PI / 2, Math.PI * 2.5, sideCount);
  return [createPatch({ getSurfacePoint, uValues, vValues, material })];
}

interface RodOptions {
  start: Point;
  end: Point;
  material: Material;
  /** Diameters, spaced evenly from `start` to `end`. */
  diameters: readonly [number, number, ...number[]];
  squareness?: number;
}

/** Builds a straight turned leg, spindle or rail. */
export function buildRod({ start, end, material, diameters, squareness }: RodOptions): Part {
  const direction = new Vector3(...end).sub(new Vector3(...start)).normalize();
  return buildSweep({
    path: [start, end],
    material,
    section: [1, 1],
    taper: diameters,
    up: Math.abs(direction.y) > 0.7 ? [0, 0, 1] : [0, 1, 0],
    squareness,
    capLength: Math.min(...diameters) / 6,
  });
}

interface ArcOptions {
  radiusX: number;
  radiusZ: number;
  /** Half of the arc's angle. The arc is centered on -z, the back of an item. */
  halfAngleDeg: number;
  y: number;
}

export function listArcPoints({ radiusX, radiusZ, halfAngleDeg, y }: ArcOptions): Point[] {
  const halfAngle = MathUtils.degToRad(halfAngleDeg);
  return subdivideRange(-halfAngle, halfAngle, Math.ceil(halfAngleDeg / 10)).map((angle) => [
    Math.sin(angle) * radiusX,
    y,
    -Math.cos(angle) * radiusZ,
  ]);
}
