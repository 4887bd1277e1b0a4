import { Document, NodeIO, type Primitive, type Texture } from '@gltf-transform/core';
import { KHRTextureTransform } from '@gltf-transform/extensions';
import { Box3, Color, Vector3, type BufferGeometry } from 'three';
import { mergeGeometries } from 'three/addons/utils/BufferGeometryUtils.js';

import type { SizeCm } from '@/domain/length';

import { packAtlas } from './atlas';
import type { Material } from './kit/materials';
import { placePart, type Part } from './kit/part';
import { bakeOcclusion } from './occlusion';
import { encodeColorTexture, encodeOcclusionTexture } from './textures';

const METERS_PER_CM = 0.01;

interface ExportedModel {
  glb: Uint8Array;
  sizeCm: SizeCm;
}

/** Writes `source` as an uncompressed GLB in meters, with its base center at the origin. */
export async function exportGlb(name: string, source: Part): Promise<ExportedModel> {
  const { part, sizeCm } = normalizePart(source);
  const atlasSideCm = packAtlas(part);

  const document = new Document();
  document.createBuffer();
  const occlusionImage = await encodeOcclusionTexture(bakeOcclusion(mergePatches(part)));
  const occlusion = createJpegTexture(document, 'Occlusion', occlusionImage);
  const mesh = document.createMesh(name);
  for (const material of new Set(part.map((patch) => patch.material))) {
    const geometry = mergePatches(part.filter((patch) => patch.material === material));
    const gltfMaterial = await createMaterial(document, material, atlasSideCm);
    gltfMaterial.setOcclusionTexture(occlusion);
    mesh.addPrimitive(createPrimitive(document, geometry).setMaterial(gltfMaterial));
  }
  const scene = document.createScene(name).addChild(document.createNode(name).setMesh(mesh));
  document.getRoot().setDefaultScene(scene);

  const glb = await new NodeIO().registerExtensions([KHRTextureTransform]).writeBinary(document);
  return { glb, sizeCm };
}

/** Moves the base center to the origin, and scales each side to a whole cm, as a catalog lists it. */
function normalizePart(source: Part): { part: Part; sizeCm: SizeCm } {
  const bounds = new Box3().setFromArray(mergePatches(source).getAttribute('position').array);
  const center = bounds.getCenter(new Vector3());
  const size = bounds.getSize(new Vector3()).round();
  const scale = size.clone().divide(bounds.getSize(new Vector3()));

  const part = placePart(source, [-center.x, -bounds.min.y, -center.z]);
  for (const { geometry } of part) geometry.scale(scale.x, scale.y, scale.z);
  return { part, sizeCm: { widthCm: size.x, heightCm: size.y, depthCm: size.z } };
}

function mergePatches(part: Part): BufferGeometry {
  return mergeGeometries(part.map((patch) => patch.geometry));
}

function createJpegTexture(document: Document, name: string, image: Uint8Array): Texture {
  return document.createTexture(name).setMimeType('image/jpeg').setImage(image);
}

function createPrimitive(document: Document, geometry: BufferGeometry): Primitive {
  geometry.scale(METERS_PER_CM, METERS_PER_CM, METERS_PER_CM);
  const createAccessor = (attributeName: string, type: 'VEC2' | 'VEC3') =>
    document
      .createAccessor()
      .setType(type)
      .setArray(new Float32Array(geometry.getAttribute(attributeName).array));
  const values = geometry.getIndex()?.array ?? [];
  const indices = values instanceof Uint32Array ? new Uint32Array(values) : new Uint16Array(values);
  return document
    .createPrimitive()
    .setAttribute('POSITION', createAccessor('position', 'VEC3'))
    .setAttribute('NORMAL', createAccessor('normal', 'VEC3'))
    .setAttribute('TEXCOORD_0', createAccessor('uv', 'VEC2'))
    .setIndices(document.createAccessor().setArray(indices));
}

async function createMaterial(document: Document, material: Material, atlasSideCm: number) {
  const { name, color, texture, metalness = 0, emissiveColor = '#000000' } = material;
  const emissive = new Color(emissiveColor);
  const gltfMaterial = document
    .createMaterial(name)
    .setRoughnessFactor(material.roughness)
    .setMetallicFactor(metalness)
    .setEmissiveFactor([emissive.r, emissive.g, emissive.b])
    .setDoubleSided(material.isDoubleSided ?? false);
  if (!texture) {
    const { r, g, b } = new Color(color);
    return gltfMaterial.setBaseColorFactor([r, g, b, 1]);
  }

  const repeatCount = atlasSideCm / texture.tileSizeCm;
  const transform = document
    .createExtension(KHRTextureTransform)
    .createTransform()
    .setScale([repeatCount, repeatCount]);
  gltfMaterial
    .setBaseColorTexture(
      createJpegTexture(document, name, await encodeColorTexture(texture, color)),
    )
    .getBaseColorTextureInfo()
    ?.setExtension(KHRTextureTransform.EXTENSION_NAME, transform);
  return gltfMaterial;
}
