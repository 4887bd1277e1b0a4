import {
  BufferAttribute,
  DoubleSide,
  type BufferGeometry,
  type Material,
  type Matrix3,
} from 'three';
import { mergeGeometries } from 'three/examples/jsm/utils/BufferGeometryUtils.js';

import { reverseWinding } from '../scene/geometry';
import { createStaticMesh, type StaticMesh } from '../scene/staticMesh';
import { listTextures, setTexture } from '../scene/textures';
import { memoize } from './memoize';
import { createUsdMaterial } from './usdMaterial';
import { bakeVertexColors } from './vertexColors';

/** Approximates what `UsdPreviewSurface` and RealityKit lack, so that a model keeps its look. */
export function adaptMeshesToUsd(meshes: readonly StaticMesh[]): StaticMesh[] {
  const toPartConverter = memoize((sourceMaterial: Material) => {
    const material = createUsdMaterial(sourceMaterial);
    const uvTransforms = extractUvTransforms(material);
    return memoize((sourceGeometry: BufferGeometry) => {
      const geometry = sourceGeometry.clone().deleteAttribute('tangent');
      for (const [name, transform] of uvTransforms) {
        const uvs = geometry.attributes[name];
        if (uvs instanceof BufferAttribute) uvs.applyMatrix3(transform);
      }
      const part = bakeVertexColors(geometry, material);
      // RealityKit ignores `doubleSided`.
      if (sourceMaterial.side === DoubleSide) part.geometry = addBackFaces(part.geometry);
      return part;
    });
  });

  return meshes.map((mesh) => {
    const { geometry, material } = toPartConverter(mesh.material)(mesh.geometry);
    return Object.assign(createStaticMesh(geometry, material, mesh.matrix), { name: mesh.name });
  });
}

/**
 * Quick Look and the USD specification disagree about `UsdTransform2d`, so a transform that all
 * textures of a UV set share is removed from `material` and returned by UV attribute name.
 */
function extractUvTransforms(material: Material): Map<string, Matrix3> {
  const entries = listTextures(material);
  for (const [, texture] of entries) texture.updateMatrix();
  const uvTransforms = new Map<string, Matrix3>();
  for (const [slot, texture] of entries) {
    const isShared = entries.every(
      ([, other]) => other.channel !== texture.channel || other.matrix.equals(texture.matrix),
    );
    if (!isShared) continue;
    uvTransforms.set(texture.channel === 0 ? 'uv' : `uv${texture.channel}`, texture.matrix);
    const untransformed = texture.clone();
    untransformed.offset.set(0, 0);
    untransformed.repeat.set(1, 1);
    untransformed.rotation = 0;
    setTexture(material, slot, untransformed);
  }
  return uvTransforms;
}

function addBackFaces(front: BufferGeometry): BufferGeometry {
  const back = reverseWinding(front.clone());
  const normals = back.getAttribute('normal');
  for (let index = 0; index < normals.count; index++) {
    normals.setXYZ(index, -normals.getX(index), -normals.getY(index), -normals.getZ(index));
  }
  return mergeGeometries([front, back]);
}
