import {
  DoubleSide,
  MeshStandardMaterial,
  type Group,
  type Material,
  type Mesh,
  type Object3D,
  type Texture,
} from 'three';
import { USDComposer } from 'three/examples/jsm/loaders/usd/USDComposer.js';

import { unpackUsdz } from '@/domain/modelFile/usdzPackage';

import { reverseWinding } from '../../scene/geometry';
import { listTextures, setTexture } from '../../scene/textures';
import { isMesh } from '../flattenScene';
import { flattenLayers } from './flattenLayers';
import { normalizePrims } from './normalizePrims';
import { createLossError, getAttributeValue, listPrims, type UsdSpecs } from './usdSpecs';

const IMAGE_NAME = /\.(png|jpe?g|avif)$/i;
const JPEG_NAME = /\.jpe?g$/i;

/**
 * Runs the stages of the three.js `USDLoader` one by one. The loader itself returns part of a model
 * without an error when it meets a feature that it lacks, so the layers are checked in between.
 */
export async function loadUsdz(
  bytes: Uint8Array,
): Promise<{ scene: Group; hasDeclaredUnit: boolean; hasMissingTextures: boolean }> {
  const entries = unpackUsdz(bytes);
  const specs = flattenLayers(entries);
  const surfaceCount = normalizePrims(specs);

  const images = Object.entries(entries)
    .filter(([name]) => IMAGE_NAME.test(name))
    .map(([name, data]) => ({ name, url: URL.createObjectURL(new Blob([new Uint8Array(data)])) }));
  try {
    const composer = new USDComposer();
    const scene = composer.compose(
      { specsByPath: Object.fromEntries(specs) },
      Object.fromEntries(images.map(({ name, url }) => [name, url])),
    );
    await Promise.all(composer.texturePromises);

    const meshes = scene.getObjectsByProperty('isMesh', true).filter(isMesh);
    if (meshes.length < surfaceCount) {
      const message = `Composed ${meshes.length} of ${surfaceCount} surfaces`;
      throw createLossError('composition', message);
    }
    for (const mesh of meshes) applyMeshAttributes(mesh, specs);
    const hasMissingTextures =
      hasUndecodedTexture(meshes) ||
      referencesMissingImage(
        specs,
        images.map(({ name }) => name),
      );
    const jpegUrls = images.filter(({ name }) => JPEG_NAME.test(name)).map(({ url }) => url);
    adoptGltfTextureConvention(meshes, new Set(jpegUrls));
    const hasDeclaredUnit = specs.get('/')?.fields.metersPerUnit !== undefined;
    return { scene, hasDeclaredUnit, hasMissingTextures };
  } finally {
    for (const { url } of images) URL.revokeObjectURL(url);
  }
}

function hasUndecodedTexture(meshes: readonly Mesh[]): boolean {
  return meshes
    .flatMap(listMaterials)
    .flatMap(listTextures)
    .some(([, texture]) => !(texture.image instanceof HTMLImageElement));
}

/** The composer matches a shader's file to an image by base name, and skips one with no match. */
function referencesMissingImage(specs: UsdSpecs, imageNames: readonly string[]): boolean {
  return listPrims(specs).some(([path]) => {
    const assetPath = getAttributeValue(specs, path, 'inputs:file');
    if (typeof assetPath !== 'string') return false;
    const baseName = assetPath.replaceAll('@', '').split('/').at(-1) ?? '';
    return baseName !== '' && !imageNames.some((name) => name.endsWith(baseName));
  });
}

/** Applies the attributes that the composer ignores. */
function applyMeshAttributes(mesh: Mesh, specs: UsdSpecs): void {
  const path = getPrimPath(mesh);
  // The text parser leaves a `bool` as its source text.
  if (['true', '1'].includes(String(getAttributeValue(specs, path, 'doubleSided')))) {
    for (const material of listMaterials(mesh)) material.side = DoubleSide;
  }
  const isLeftHanded = getAttributeValue(specs, path, 'orientation') === 'leftHanded';
  if (isLeftHanded && mesh.geometry.hasAttribute('position')) {
    const { geometry } = mesh;
    const { count } = geometry.getAttribute('position');
    reverseWinding(geometry);
    for (const group of geometry.groups) group.start = count - group.start - group.count;
    const hasAuthoredNormals = ['normals', 'primvars:normals'].some((name) =>
      specs.has(`${path}.${name}`),
    );
    if (!hasAuthoredNormals && geometry.hasAttribute('normal')) geometry.computeVertexNormals();
  }
}

/** Moves v = 0 from the bottom of each image to the top, so that all later code has one convention. */
function adoptGltfTextureConvention(meshes: readonly Mesh[], jpegUrls: ReadonlySet<string>): void {
  for (const { geometry } of meshes) {
    for (const name of ['uv', 'uv1'].filter((name) => geometry.hasAttribute(name))) {
      const uvs = geometry.getAttribute(name);
      for (let index = 0; index < uvs.count; index++) uvs.setY(index, 1 - uvs.getY(index));
    }
  }
  for (const material of new Set(meshes.flatMap(listMaterials))) {
    if (material instanceof MeshStandardMaterial) material.normalScale.y *= -1;
    for (const [slot, texture] of listTextures(material)) {
      if (!(texture.image instanceof HTMLImageElement)) {
        setTexture(material, slot, null);
      } else if (texture.flipY) {
        texture.userData.mimeType = jpegUrls.has(texture.image.src) ? 'image/jpeg' : 'image/png';
        flipTextureTransform(texture);
      }
    }
  }
}

function flipTextureTransform(texture: Texture): void {
  const { offset, repeat, rotation } = texture;
  texture.flipY = false;
  offset.set(
    offset.x - Math.sin(rotation) * repeat.y,
    1 - offset.y - Math.cos(rotation) * repeat.y,
  );
}

function listMaterials({ material }: Mesh): Material[] {
  return Array.isArray(material) ? material : [material];
}

function getPrimPath({ parent, name }: Object3D): string {
  return parent ? `${getPrimPath(parent)}/${name}` : '';
}
