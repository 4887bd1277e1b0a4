import { MeshStandardMaterial, type Vector3 } from 'three';
import { RoundedBoxGeometry } from 'three/examples/jsm/geometries/RoundedBoxGeometry.js';

import type { StaticMesh } from '../../scene/staticMesh';
import { mergeIntoMeshes, projectUvs } from '../shapes';
import type { PictureCropper } from './buildViewItem';

/** The picture wraps over a rounded edge, as the pile of a bound rug does. */
export function buildRug(size: Vector3, cropPicture: PictureCropper): StaticMesh[] {
  const body = new RoundedBoxGeometry(size.x, size.y, size.z, 2, size.y * 0.45);
  projectUvs(body.translate(0, size.y / 2, 0), (x, _, z) => [x / size.x + 0.5, z / size.z + 0.5]);
  const material = new MeshStandardMaterial({ map: cropPicture(size.x / size.z), roughness: 1 });
  return mergeIntoMeshes('Rug', [body], material);
}
