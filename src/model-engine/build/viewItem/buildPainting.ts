import {
  ExtrudeGeometry,
  MeshStandardMaterial,
  Path,
  PlaneGeometry,
  Shape,
  Vector2,
  type Vector3,
} from 'three';

import type { StaticMesh } from '../../scene/staticMesh';
import {
  createBoxGeometry,
  createCenteredInterval,
  createMatteMaterial,
  mergeIntoMeshes,
  projectUvs,
} from '../shapes';
import type { PictureCropper } from './buildViewItem';

const FRAME_COLOR = '#4A2F1D';
const LINER_COLOR = '#C9A45C';
const BACKING_COLOR = '#B79B76';
const FRAME_WIDTH_RATIO = 0.045;
const MAX_FRAME_WIDTH_M = 0.05;

/** A walnut frame with a gilt liner around a recessed canvas. `size` includes the frame. */
export function buildPainting(size: Vector3, cropPicture: PictureCropper): StaticMesh[] {
  const frameWidth = Math.min(Math.min(size.x, size.y) * FRAME_WIDTH_RATIO, MAX_FRAME_WIDTH_M);
  const linerWidth = frameWidth / 4;
  const outer = new Vector2(size.x, size.y);
  const opening = outer.clone().subScalar(2 * frameWidth);
  const canvasZ = size.z * 0.6;

  const canvas = projectUvs(new PlaneGeometry(opening.x, opening.y), (x, y) => [
    0.5 + x / opening.x,
    0.5 - y / opening.y,
  ]).translate(0, 0, canvasZ);
  const backing = createBoxGeometry(
    createCenteredInterval(opening.x),
    createCenteredInterval(opening.y),
    [size.z * 0.1, size.z * 0.3],
  );
  const picture = new MeshStandardMaterial({
    map: cropPicture(opening.x / opening.y),
    roughness: 0.8,
  });
  const gilt = new MeshStandardMaterial({ color: LINER_COLOR, metalness: 0.7, roughness: 0.4 });
  return [
    ...mergeIntoMeshes('Canvas', [canvas], picture),
    ...mergeIntoMeshes('Backing', [backing], createMatteMaterial(BACKING_COLOR)),
    ...mergeIntoMeshes('Liner', [createMolding(opening, linerWidth, size.z * 0.8)], gilt),
    ...mergeIntoMeshes(
      'Frame',
      [createMolding(outer, frameWidth, size.z)],
      createMatteMaterial(FRAME_COLOR, 0.5),
    ),
  ];
}

/** Returns a chamfered rectangular ring of exactly `outer` size, from z = 0 to `depth`. */
function createMolding(outer: Vector2, width: number, depth: number) {
  const chamfer = Math.min(width, depth) / 6;
  const listCorners = (inset: number) =>
    [new Vector2(-1, -1), new Vector2(1, -1), new Vector2(1, 1), new Vector2(-1, 1)].map((sign) =>
      sign.multiply(outer.clone().divideScalar(2).subScalar(inset)),
    );
  const shape = new Shape(listCorners(chamfer));
  shape.holes.push(new Path(listCorners(width - chamfer)));
  return new ExtrudeGeometry(shape, {
    depth: depth - 2 * chamfer,
    bevelSize: chamfer,
    bevelThickness: chamfer,
    bevelSegments: 2,
  }).translate(0, 0, chamfer);
}
