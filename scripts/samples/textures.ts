import sharp from 'sharp';
import { Color, MathUtils } from 'three';

import { ATLAS_RESOLUTION } from './atlas';
import type { MaterialTexture } from './kit/materials';

export function encodeColorTexture(texture: MaterialTexture, lightColor: string): Promise<Buffer> {
  const { pattern, darkColor, resolution } = texture;
  const dark = new Color(darkColor).convertLinearToSRGB();
  const light = new Color(lightColor).convertLinearToSRGB();
  const pixels = new Uint8Array(resolution ** 2 * 3);
  const color = new Color();

  for (let index = 0; index < resolution ** 2; index++) {
    const blend = pattern(
      (index % resolution) / resolution,
      Math.floor(index / resolution) / resolution,
    );
    color
      .lerpColors(dark, light, MathUtils.clamp(blend, 0, 1))
      .multiplyScalar(255)
      .toArray(pixels, index * 3);
  }
  return sharp(pixels, { raw: { width: resolution, height: resolution, channels: 3 } })
    .jpeg({ quality: 78 })
    .toBuffer();
}

export function encodeOcclusionTexture(pixels: Uint8Array): Promise<Buffer> {
  return sharp(pixels, { raw: { width: ATLAS_RESOLUTION, height: ATLAS_RESOLUTION, channels: 1 } })
    .blur(0.8)
    .jpeg({ quality: 85 })
    .toBuffer();
}
