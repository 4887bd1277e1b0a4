import { Vector3 } from 'three';

import type { Material } from './materials';
import { createPatch, subdivideRange, type Part, type Point } from './part';

interface BoxOptions {
  size: Point;
  material: Material;
  radius?: number;
  /** Segments across the flat area of each axis. Only a deformed box needs more than one. */
  segments?: Point;
  deformPoint?: (point: Vector3) => Vector3;
}

type Axis = 0 | 1 | 2;

/** The normal axis of each face pair, then its tangent axes in right-handed order. */
const FACE_AXES: readonly (readonly [Axis, Axis, Axis])[] = [
  [0, 1, 2],
  [1, 2, 0],
  [2, 0, 1],
];

/** Builds a box with rounded edges, centered on the origin, with grain along its longer sides. */
export function buildBox(options: BoxOptions): Part {
  const {
    size,
    material,
    radius = 0.4,
    segments = [1, 1, 1],
    deformPoint = (point: Vector3) => point,
  } = options;
  const innerExtent = new Vector3(...size).multiplyScalar(0.5).subScalar(radius);
  const innerMin = innerExtent.clone().negate();
  const edgeSegmentCount = Math.min(Math.ceil(radius / 2.5), 3);

  function listCoordinates(axis: Axis): number[] {
    const inner = innerExtent.getComponent(axis);
    const edge = subdivideRange(0, Math.PI / 4, edgeSegmentCount)
      .slice(1)
      .map((angle) => inner + radius * Math.tan(angle));
    const oppositeEdge = edge.map((value) => -value).reverse();
    return [...oppositeEdge, ...subdivideRange(-inner, inner, segments[axis]), ...edge];
  }

  return FACE_AXES.flatMap(([normalAxis, firstAxis, secondAxis]) =>
    [-1, 1].map((normalSign) => {
      const isSwapped = size[secondAxis] > size[firstAxis];
      const [uAxis, vAxis] = isSwapped ? [secondAxis, firstAxis] : [firstAxis, secondAxis];
      const vSign = isSwapped ? -normalSign : normalSign;
      return createPatch({
        material,
        uValues: listCoordinates(uAxis),
        vValues: listCoordinates(vAxis),
        getSurfacePoint: (u, v) => {
          const point = new Vector3()
            .setComponent(normalAxis, (normalSign * size[normalAxis]) / 2)
            .setComponent(uAxis, u)
            .setComponent(vAxis, v * vSign);
          const innerPoint = point.clone().clamp(innerMin, innerExtent);
          return deformPoint(point.sub(innerPoint).setLength(radius).add(innerPoint));
        },
      });
    }),
  );
}
