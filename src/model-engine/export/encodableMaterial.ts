import { CompressedTexture, Texture, type Material } from 'three';
import { decompress } from 'three/examples/jsm/utils/WebGLTextureUtils.js';

import { listTextures, setTexture } from '../scene/textures';
import { memoize } from './memoize';

/** The slots whose alpha channel carries data, apart from the base color. */
const ALPHA_SLOTS = new Set(['specularIntensityMap', 'sheenRoughnessMap']);

/**
 * Returns a function that copies a material with only JPEG and PNG textures, the two encodings that
 * every AR runtime reads. JPEG and PNG sources keep their encoding.
 */
export function createEncodableMaterialConverter(
  maxTextureSidePx: number,
): (material: Material) => Material {
  // Textures that differ only in their transform share a source, which is decompressed once.
  const decompressedSources = new Map<string, Texture['source']>();

  function decompressTexture(source: Texture): Texture {
    const image =
      decompressedSources.get(source.source.uuid) ?? decompress(source, maxTextureSidePx).source;
    decompressedSources.set(source.source.uuid, image);
    const texture = new Texture().copy(source);
    texture.source = image;
    texture.mipmaps = [];
    texture.format = new Texture().format;
    // `decompress` draws the first row at the bottom of its canvas.
    texture.flipY = true;
    return texture;
  }

  const toEncodableTexture = memoize((source: Texture) =>
    source instanceof CompressedTexture ? decompressTexture(source) : source.clone(),
  );

  return memoize((source: Material) => {
    const material = source.clone();
    const usesAlpha = material.transparent || material.alphaTest > 0;
    for (const [slot, sourceTexture] of listTextures(source)) {
      const texture = toEncodableTexture(sourceTexture);
      const mimeType: unknown = sourceTexture.userData.mimeType;
      if (mimeType !== 'image/jpeg' && mimeType !== 'image/png') {
        const needsAlpha = (slot === 'map' && usesAlpha) || ALPHA_SLOTS.has(slot);
        const isPng = needsAlpha || texture.userData.mimeType === 'image/png';
        texture.userData.mimeType = isPng ? 'image/png' : 'image/jpeg';
      }
      setTexture(material, slot, texture);
    }
    return material;
  });
}
