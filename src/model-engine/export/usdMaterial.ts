import {
  Color,
  FrontSide,
  MathUtils,
  MeshBasicMaterial,
  MeshPhysicalMaterial,
  MeshStandardMaterial,
  TextureSource,
  type Material,
  type Texture,
} from 'three';

import { createCanvasContext } from '../scene/textures';

/** The share of a sheen color that is seen across a curved surface. */
const SHEEN_WEIGHT = 0.2;
const MIN_OCCLUSION_STRENGTH = 0.4;
/** A material that is mostly opaque, such as a frame and its pane in one texture, stays opaque. */
const MIN_GLASS_TRANSMISSION = 0.4;
const MIN_GLASS_OPACITY = 0.25;
const MAX_GLASS_OPACITY = 0.9;

/** Returns a copy of `source` that approximates the shading models `UsdPreviewSurface` lacks. */
export function createUsdMaterial(source: Material): MeshStandardMaterial {
  const material = source instanceof MeshStandardMaterial ? source.clone() : convertUnlit(source);
  material.side = FrontSide;
  material.flatShading = false;
  if (!material.transparent) material.opacity = 1;
  // The exporter multiplies the occlusion texture by its strength, so a weak one would turn black.
  if (material.aoMapIntensity < MIN_OCCLUSION_STRENGTH) material.aoMap = null;
  material.aoMapIntensity = 1;
  if (material instanceof MeshPhysicalMaterial) {
    foldSheenIntoColor(material);
    foldTransmissionIntoOpacity(material);
  }
  return material;
}

/** An unlit texture already contains its lighting, so it is emitted instead of lit again. */
function convertUnlit(source: Material): MeshStandardMaterial {
  if (!(source instanceof MeshBasicMaterial)) throw new Error(`Unexpected ${source.type}`);
  const { color, map, opacity, transparent, alphaTest, vertexColors } = source;
  const common = { map, opacity, transparent, alphaTest, roughness: 1 };
  // Vertex colors are later baked into the base color, which must therefore stay lit.
  return vertexColors
    ? new MeshStandardMaterial({ ...common, color })
    : new MeshStandardMaterial({ ...common, color: 0, emissive: color, emissiveMap: map });
}

/** Velvet is often authored as a black base with all of its color in the sheen. */
function foldSheenIntoColor(material: MeshPhysicalMaterial): void {
  const { color, map, sheen, sheenColor, sheenColorMap } = material;
  const addedColor = sheenColor.clone().multiplyScalar(sheen * SHEEN_WEIGHT);
  if (addedColor.getHex() === 0) return;
  if (sheenColorMap) addedColor.multiply(readMeanColor(sheenColorMap));
  if (!map) {
    color.add(addedColor);
    return;
  }
  material.map = recolorTexture(map, (texel) => texel.multiply(color).add(addedColor));
  color.set(0xffffff);
}

/** Darker glass passes less light, so it becomes more opaque. */
function foldTransmissionIntoOpacity(material: MeshPhysicalMaterial): void {
  const { transmissionMap } = material;
  const transmission =
    material.transmission * (transmissionMap ? readMeanColor(transmissionMap).r : 1);
  if (transmission < MIN_GLASS_TRANSMISSION) return;
  const { r, g, b } = material.color;
  const opacity = 1 - (transmission * (r + g + b)) / 3;
  material.transparent = true;
  material.opacity *= MathUtils.clamp(opacity, MIN_GLASS_OPACITY, MAX_GLASS_OPACITY);
}

function readMeanColor(texture: Texture): Color {
  const { data } = drawTexture(texture, 1, 1).getImageData(0, 0, 1, 1);
  const [r = 0, g = 0, b = 0] = data;
  return new Color().setRGB(r / 255, g / 255, b / 255, texture.colorSpace);
}

/** `recolor` works in linear color and must treat each channel independently. */
function recolorTexture(source: Texture, recolor: (texel: Color) => Color): Texture {
  const lookupTable = Array.from({ length: 256 }, (_, value) => {
    const gray = new Color().setScalar(value / 255).convertSRGBToLinear();
    return recolor(gray).convertLinearToSRGB().multiplyScalar(255).toArray();
  });
  const context = drawTexture(source, source.width, source.height);
  const image = context.getImageData(0, 0, source.width, source.height);
  image.data.forEach((value, index) => {
    // The table has no fourth entry, so alpha is unchanged.
    image.data[index] = lookupTable[value]?.[index % 4] ?? value;
  });
  context.putImageData(image, 0, 0);
  return Object.assign(source.clone(), { source: new TextureSource(context.canvas) });
}

function drawTexture({ image }: Texture, width: number, height: number) {
  const isDrawable =
    image instanceof ImageBitmap ||
    image instanceof HTMLImageElement ||
    image instanceof HTMLCanvasElement;
  if (!isDrawable) throw new Error('texture.image is not a bitmap, image or canvas');
  const context = createCanvasContext(width, height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(image, 0, 0, width, height);
  return context;
}
