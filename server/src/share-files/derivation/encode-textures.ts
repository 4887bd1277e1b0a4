import { Readable } from 'node:stream';
import type { Document, Texture } from '@gltf-transform/core';
import { TextureChannel } from '@gltf-transform/core';
import { EXTTextureWebP } from '@gltf-transform/extensions';
import { getTextureChannelMask, listTextureSlots } from '@gltf-transform/functions';
import sharp, { type Sharp } from 'sharp';

import { DerivationError } from './derivation-error.js';

const DECODABLE_FORMATS = new Set(['jpeg', 'png', 'webp', 'heif']);
const IMAGE_EXTENSIONS = new Set(['EXT_texture_avif', 'EXT_texture_webp', 'KHR_texture_basisu']);

/** Scene Viewer's documented limit. */
const COMPATIBLE_SIZE_PX = 2048;
/** A model covers about this many pixels on a phone. */
const WEB_SIZE_PX = 1024;
/** Roughness, metalness and occlusion vary slowly, and their detail is the least visible. */
const WEB_DATA_SIZE_PX = 512;

/** An encoder uses one core, and holds one decoded texture in memory. */
const ENCODER_CONCURRENCY = 3;

/** Re-encodes every texture as JPEG, or as PNG where its alpha channel is in use. */
export async function encodeCompatibleTextures(document: Document): Promise<void> {
  removeImageExtensions(document);
  await forEachTexture(document, async (texture) => {
    const { image, hasAlpha } = await decodeTexture(texture, COMPATIBLE_SIZE_PX);
    // Subsampling would mix the independent channels of a normal or data map.
    const chromaSubsampling = isColorTexture(texture) ? '4:2:0' : '4:4:4';
    const encoder = hasAlpha ? image.png() : image.jpeg({ quality: 85, chromaSubsampling });
    replaceImage(texture, await encoder.toBuffer(), hasAlpha ? 'image/png' : 'image/jpeg');
  });
}

export async function encodeWebTextures(document: Document): Promise<void> {
  removeImageExtensions(document);
  await forEachTexture(document, async (texture) => {
    const isDetailed = isColorTexture(texture) || isNormalTexture(texture);
    const { image } = await decodeTexture(texture, isDetailed ? WEB_SIZE_PX : WEB_DATA_SIZE_PX);
    const encoder = image.webp({ quality: 72, smartSubsample: true });
    replaceImage(texture, await encoder.toBuffer(), 'image/webp');
  });
  const hasTextures = document.getRoot().listTextures().length > 0;
  if (hasTextures) document.createExtension(EXTTextureWebP).setRequired(true);
}

function forEachTexture(
  document: Document,
  encode: (texture: Texture) => Promise<void>,
): Promise<void> {
  const textures = Readable.from(document.getRoot().listTextures());
  return textures.forEach(encode, { concurrency: ENCODER_CONCURRENCY });
}

function removeImageExtensions(document: Document): void {
  for (const extension of document.getRoot().listExtensionsUsed()) {
    if (IMAGE_EXTENSIONS.has(extension.extensionName)) extension.dispose();
  }
}

function isColorTexture(texture: Texture): boolean {
  return listTextureSlots(texture).some((slot) => /color|emissive/i.test(slot));
}

function isNormalTexture(texture: Texture): boolean {
  return listTextureSlots(texture).some((slot) => /normal/i.test(slot));
}

async function decodeTexture(
  texture: Texture,
  maxSizePx: number,
): Promise<{ image: Sharp; hasAlpha: boolean }> {
  const bytes = texture.getImage() ?? undefined;
  const metadata = await sharp(bytes)
    .metadata()
    .catch(() => null);
  if (!metadata || !DECODABLE_FORMATS.has(metadata.format)) {
    throw new DerivationError('unsupported_texture', 'A texture is not JPEG, PNG, WebP or AVIF');
  }

  const isAlphaUsed = (getTextureChannelMask(texture) & TextureChannel.A) !== 0;
  const hasAlpha = metadata.hasAlpha && isAlphaUsed;
  // glTF ignores color profiles. Unused alpha goes first, because resizing premultiplies by it.
  const source = sharp(bytes, { ignoreIcc: true, failOn: 'error' });
  const image = metadata.hasAlpha && !hasAlpha ? await removeAlpha(source) : source;
  return {
    image: image.resize(maxSizePx, maxSizePx, { fit: 'inside', withoutEnlargement: true }),
    hasAlpha,
  };
}

async function removeAlpha(image: Sharp): Promise<Sharp> {
  const { data, info } = await image.removeAlpha().raw().toBuffer({ resolveWithObject: true });
  return sharp(data, { raw: { width: info.width, height: info.height, channels: info.channels } });
}

function replaceImage(texture: Texture, bytes: Uint8Array, mimeType: string): void {
  texture.setImage(bytes).setMimeType(mimeType).setURI('');
}
