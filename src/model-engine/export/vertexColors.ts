import {
  BufferAttribute,
  Color,
  LinearFilter,
  type BufferGeometry,
  type MeshStandardMaterial,
} from 'three';

import { listCornerIndices } from '../scene/geometry';
import { createCanvasContext, createColorTexture, listTextures } from '../scene/textures';

/** The texel of each triangle corner within the triangle's 2 x 2 cell. */
const CORNER_TEXELS = [
  [0, 0],
  [1, 0],
  [0, 1],
] as const;

interface Part {
  geometry: BufferGeometry;
  material: MeshStandardMaterial;
}

/**
 * USD viewers ignore vertex colors on a mesh with a material, so they are moved into a texture.
 * A material that already has textures keeps its UVs and takes the mean color. Modifies `geometry`.
 */
export function bakeVertexColors(geometry: BufferGeometry, source: MeshStandardMaterial): Part {
  if (!geometry.hasAttribute('color')) return { geometry, material: source };

  const colors = geometry.getAttribute('color');
  const cornerColors = listCornerIndices(geometry).map((index) =>
    new Color().fromBufferAttribute(colors, index),
  );
  geometry.deleteAttribute('color');
  const material = source.clone();
  material.vertexColors = false;

  if (listTextures(material).length > 0) {
    const sum = cornerColors.reduce((total, color) => total.add(color), new Color(0, 0, 0));
    material.color.multiply(sum.multiplyScalar(1 / cornerColors.length));
    return { geometry, material };
  }
  const { canvas, uvs } = paintAtlas(cornerColors);
  material.map = createColorTexture(canvas, 'image/png');
  material.map.minFilter = LinearFilter;
  return { geometry: geometry.toNonIndexed().setAttribute('uv', uvs), material };
}

/** Bilinear filtering between the texel centers of a cell interpolates its corner colors. */
function paintAtlas(cornerColors: readonly Color[]) {
  const columnCount = Math.ceil(Math.sqrt(cornerColors.length / 3));
  const side = 2 * columnCount;
  const image = new ImageData(side, side);
  const uvs = new BufferAttribute(new Float32Array(2 * cornerColors.length), 2);
  const paintTexel = (x: number, y: number, color: Color) => {
    const { r, g, b } = color.clone().convertLinearToSRGB();
    image.data.set([r * 255, g * 255, b * 255, 255], 4 * (y * side + x));
  };

  for (let triangle = 0; triangle < cornerColors.length / 3; triangle++) {
    const left = 2 * (triangle % columnCount);
    const top = 2 * Math.floor(triangle / columnCount);
    const colors = cornerColors.slice(3 * triangle, 3 * triangle + 3);
    const firstCorner = findMiddleCorner(colors);
    // With this fourth texel, which extrapolates the corners, the filter is linear in the triangle.
    const oppositeColor = new Color(0, 0, 0);
    CORNER_TEXELS.forEach(([x, y], index) => {
      const corner = (firstCorner + index) % 3;
      const color = colors[corner] ?? oppositeColor;
      paintTexel(left + x, top + y, color);
      uvs.setXY(3 * triangle + corner, (left + x + 0.5) / side, (top + y + 0.5) / side);
      oppositeColor.add(color.clone().multiplyScalar(index === 0 ? -1 : 1));
    });
    paintTexel(left + 1, top + 1, oppositeColor);
  }
  const context = createCanvasContext(side, side);
  context.putImageData(image, 0, 0);
  return { canvas: context.canvas, uvs };
}

/** Extrapolating from the color nearest to the other two keeps the result within range. */
function findMiddleCorner(colors: readonly Color[]): number {
  const distances = colors.map(({ r, g, b }) =>
    colors.reduce((sum, other) => sum + Math.hypot(other.r - r, other.g - g, other.b - b), 0),
  );
  return distances.indexOf(Math.min(...distances));
}
