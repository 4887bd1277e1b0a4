import type { Document, NodeIO } from '@gltf-transform/core';
import { cloneDocument, meshopt } from '@gltf-transform/functions';
import { MeshoptEncoder } from 'meshoptimizer';
import { Scene } from 'three';
import { USDZExporter } from 'three/addons/exporters/USDZExporter.js';

import type { ShareFileName } from '../share-file-name.js';
import { encodeCompatibleTextures, encodeWebTextures } from './encode-textures.js';
import { createGltfIo, readUntrustedGlb } from './gltf-io.js';
import { loadPlainMeshes, type PlainMesh } from './load-plain-meshes.js';
import { normalizeModel } from './normalize-model.js';
import { renderPoster } from './render-poster.js';

/** Blocks the event loop for seconds, so only the derivation process calls it. */
export async function deriveShareFiles(
  sourceGlb: Uint8Array,
  largestSideCm: number,
): Promise<Record<ShareFileName, Uint8Array>> {
  const io = await createGltfIo();
  const document = await readUntrustedGlb(io, sourceGlb);
  await normalizeModel(document, largestSideCm);

  const webGlb = await writeWebGlb(io, cloneDocument(document).setLogger(document.getLogger()));
  await encodeCompatibleTextures(document);
  const compatibleGlb = await io.writeBinary(document);
  const meshes = await loadPlainMeshes(compatibleGlb);

  return {
    'web.glb': webGlb,
    'compatible.glb': compatibleGlb,
    'poster.jpg': await renderPoster(meshes),
    'model.usdz': await writeUsdz(meshes),
  };
}

async function writeWebGlb(io: NodeIO, document: Document): Promise<Uint8Array> {
  await encodeWebTextures(document);
  await document.transform(meshopt({ encoder: MeshoptEncoder, level: 'high' }));
  return io.writeBinary(document);
}

function writeUsdz(meshes: PlainMesh[]): Promise<Uint8Array> {
  const scene = new Scene();
  for (const mesh of meshes) scene.add(mesh);
  return new USDZExporter().parseAsync(scene, { quickLookCompatible: true });
}
