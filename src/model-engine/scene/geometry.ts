import {
  BufferAttribute,
  type BufferGeometry,
  type InterleavedBufferAttribute,
  type Matrix4,
} from 'three';

import { countCorners } from './staticMesh';

/** Returns a plain 32-bit float copy of a quantized, normalized or interleaved attribute. */
export function copyAsFloat(source: BufferAttribute | InterleavedBufferAttribute): BufferAttribute {
  const { count, itemSize } = source;
  const values = new Float32Array(count * itemSize);
  for (let index = 0; index < count; index++) {
    for (let component = 0; component < itemSize; component++) {
      values[index * itemSize + component] = source.getComponent(index, component);
    }
  }
  return new BufferAttribute(values, itemSize);
}

/** Returns the vertex index of each triangle corner, whether or not `geometry` is indexed. */
export function listCornerIndices(geometry: BufferGeometry): number[] {
  const length = countCorners(geometry) - (countCorners(geometry) % 3);
  return Array.from({ length }, (_, corner) => geometry.index?.getX(corner) ?? corner);
}

/** Swaps the front and back faces of `geometry` in place. */
export function reverseWinding(geometry: BufferGeometry): BufferGeometry {
  return geometry.setIndex(listCornerIndices(geometry).reverse());
}

/** Returns a copy of `geometry`, whose attributes must be floats, with `matrix` applied. */
export function bakeMatrix(geometry: BufferGeometry, matrix: Matrix4): BufferGeometry {
  const baked = geometry.clone().applyMatrix4(matrix);
  if (matrix.determinant() >= 0) return baked;

  if (baked.hasAttribute('tangent')) {
    const tangents = baked.getAttribute('tangent');
    for (let index = 0; index < tangents.count; index++)
      tangents.setW(index, -tangents.getW(index));
  }
  return reverseWinding(baked);
}
