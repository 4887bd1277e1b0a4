import {
  BufferAttribute,
  BufferGeometry,
  InstancedMesh,
  Matrix4,
  Mesh,
  SkinnedMesh,
  Vector3,
  Vector4,
  type Object3D,
} from 'three';

import { copyAsFloat } from '../scene/geometry';
import { countCorners, createStaticMesh, type StaticMesh } from '../scene/staticMesh';

export function isMesh(object: Object3D): object is Mesh {
  return object instanceof Mesh;
}

/** Returns the meshes below `root` in their rest pose. Lights, cameras and animation are dropped. */
export function flattenScene(root: Object3D): StaticMesh[] {
  root.updateMatrixWorld(true);
  const meshes: StaticMesh[] = [];
  root.traverse((source) => {
    if (!isMesh(source) || !source.geometry.hasAttribute('position')) return;
    if (countCorners(source.geometry) < 3) return;

    const matrices = listWorldMatrices(source);
    for (const { geometry, material } of splitByMaterial(source, bakePose(source))) {
      for (const matrix of matrices) {
        const mesh = createStaticMesh(geometry, material, matrix);
        mesh.name = source.name;
        mesh.userData = source.userData;
        meshes.push(mesh);
      }
    }
  });
  return meshes;
}

function listWorldMatrices(mesh: Mesh): Matrix4[] {
  if (!(mesh instanceof InstancedMesh)) return [mesh.matrixWorld];
  return Array.from({ length: mesh.count }, (_, index) => {
    const matrix = new Matrix4();
    mesh.getMatrixAt(index, matrix);
    return matrix.premultiply(mesh.matrixWorld);
  });
}

function bakePose(mesh: Mesh): BufferGeometry {
  const isSkinned = mesh instanceof SkinnedMesh && 'skeleton' in mesh;
  if (!isSkinned && !mesh.morphTargetInfluences) return mesh.geometry;

  const geometry = mesh.geometry.clone();
  geometry.morphAttributes = {};
  geometry.deleteAttribute('skinIndex').deleteAttribute('skinWeight').deleteAttribute('tangent');
  const positions = copyAsFloat(geometry.getAttribute('position'));
  const point = new Vector3();
  for (let index = 0; index < positions.count; index++) {
    mesh.getVertexPosition(index, point);
    positions.setXYZ(index, point.x, point.y, point.z);
  }
  geometry.setAttribute('position', positions);

  if (isSkinned && geometry.hasAttribute('normal')) {
    const normals = copyAsFloat(geometry.getAttribute('normal'));
    const direction = new Vector4();
    for (let index = 0; index < normals.count; index++) {
      direction.set(normals.getX(index), normals.getY(index), normals.getZ(index), 0);
      mesh.applyBoneTransform(index, direction);
      normals.setXYZ(index, direction.x, direction.y, direction.z);
    }
    geometry.setAttribute('normal', normals).normalizeNormals();
  }
  return geometry;
}

function splitByMaterial({ material }: Mesh, geometry: BufferGeometry) {
  if (!Array.isArray(material)) return [{ geometry, material }];

  const source = geometry.index ? geometry.toNonIndexed() : geometry;
  return source.groups.flatMap(({ start, count, materialIndex = 0 }) => {
    const part = new BufferGeometry();
    for (const [name, { array, itemSize }] of Object.entries(source.attributes)) {
      const values = array.slice(start * itemSize, (start + count) * itemSize);
      part.setAttribute(name, new BufferAttribute(values, itemSize));
    }
    const partMaterial = material[materialIndex];
    return partMaterial ? [{ geometry: part, material: partMaterial }] : [];
  });
}
