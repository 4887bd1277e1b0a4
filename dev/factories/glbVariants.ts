import { WebIO, type Document, type Material, type Node } from '@gltf-transform/core';
import {
  ALL_EXTENSIONS,
  EXTMeshoptCompression,
  KHRTextureBasisu,
} from '@gltf-transform/extensions';
import { createDefaultContainer, KHR_DF_MODEL_UASTC, write as writeKtx } from 'ktx-parse';
import { MeshoptEncoder } from 'meshoptimizer';

import { createGlb, packGlb } from './glb';

/** A 100 × 25 × 50 cm box, encoded once with the Draco encoder, which the app does not install. */
const DRACO_BOX_BASE64 =
  'RFJBQ08CAgEBAAAACAwACwAAA19LFQEBEAH/AAABAAkDAAACAQEBAA8DARABCCsBKAQAuhyBAAAA8P8HAAAgACAIAP/f/w8A4P/7/wEAAAD/PwAAAAD/PwAAAAAAAAAAAAAAAAAAAACAPw4=';
const UASTC_SOLID_COLOR_MODE = 0b10111n;

interface BoxParts {
  document: Document;
  node: Node;
  material: Material;
}

/** Returns the default box of `createGlb` after `edit` has changed it. */
export async function createEditedGlb(edit: (parts: BoxParts) => void): Promise<Uint8Array> {
  await MeshoptEncoder.ready;
  const io = new WebIO()
    .registerExtensions(ALL_EXTENSIONS)
    .registerDependencies({ 'meshopt.encoder': MeshoptEncoder });
  const document = await io.readBinary(createGlb());
  const [node] = document.getRoot().listNodes();
  const [material] = document.getRoot().listMaterials();
  if (!node || !material) throw new Error('createGlb returned no node or material');
  edit({ document, node, material });
  return io.writeBinary(document);
}

/** Maps `image` upright onto the front of the box. */
export function applyTexture(
  { document, node, material }: BoxParts,
  image: Uint8Array,
  mimeType: string,
) {
  const frontUvs = [0, 1, 1, 1, 0, 0, 1, 0];
  const uvs = document
    .createAccessor()
    .setType('VEC2')
    .setArray(new Float32Array([...frontUvs, ...frontUvs]));
  node.getMesh()?.listPrimitives()[0]?.setAttribute('TEXCOORD_0', uvs);
  const texture = document.createTexture().setImage(image).setMimeType(mimeType);
  material.setBaseColorFactor([1, 1, 1, 1]).setBaseColorTexture(texture);
}

export function createMeshoptGlb(): Promise<Uint8Array> {
  return createEditedGlb(({ document }) => {
    document.createExtension(EXTMeshoptCompression).setRequired(true);
  });
}

/** Returns the default box with a pure red KTX2 texture of one UASTC block. */
export function createKtx2Glb(): Promise<Uint8Array> {
  const opaqueRed = 0xff0000ffn;
  const block = new BigUint64Array([UASTC_SOLID_COLOR_MODE | (opaqueRed << 5n), 0n]);
  const container = { ...createDefaultContainer(), pixelWidth: 4, pixelHeight: 4, levelCount: 1 };
  container.levels = [{ levelData: new Uint8Array(block.buffer), uncompressedByteLength: 16 }];
  container.dataFormatDescriptor = container.dataFormatDescriptor.map((descriptor) => ({
    ...descriptor,
    colorModel: KHR_DF_MODEL_UASTC,
    texelBlockDimension: [3, 3, 0, 0],
    bytesPlane: [16, 0, 0, 0, 0, 0, 0, 0],
    samples: [
      {
        bitOffset: 0,
        bitLength: 127,
        channelType: 0,
        samplePosition: [0, 0, 0, 0],
        sampleLower: 0,
        sampleUpper: 0xffffffff,
      },
    ],
  }));
  return createEditedGlb((parts) => {
    parts.document.createExtension(KHRTextureBasisu).setRequired(true);
    applyTexture(parts, writeKtx(container), 'image/ktx2');
  });
}

/** Returns a Draco-compressed box of 100 × 25 × 50 cm. */
export function createDracoGlb(): Uint8Array {
  const extensionName = 'KHR_draco_mesh_compression';
  const binary = Buffer.from(DRACO_BOX_BASE64, 'base64');
  const attributes = { POSITION: 0 };
  const extensions = { [extensionName]: { bufferView: 0, attributes } };
  const document = {
    asset: { version: '2.0' },
    extensionsUsed: [extensionName],
    extensionsRequired: [extensionName],
    scenes: [{ nodes: [0] }],
    nodes: [{ mesh: 0 }],
    meshes: [{ primitives: [{ attributes, indices: 1, extensions }] }],
    accessors: [
      { type: 'VEC3', componentType: 5126, count: 8, min: [0, 0, 0], max: [1, 0.25, 0.5] },
      { type: 'SCALAR', componentType: 5123, count: 36 },
    ],
    bufferViews: [{ buffer: 0, byteLength: binary.byteLength }],
    buffers: [{ byteLength: binary.byteLength }],
  };
  return packGlb(document, binary);
}
