import type { Document, Node, Primitive } from '@gltf-transform/core';
import { createGlb } from '../../../test/support/model-files.js';
import { io } from './inspect-files.js';

interface Cube {
  document: Document;
  node: Node;
  primitive: Primitive;
  createAccessor: (type: any, array: any) => any;
}

/** Returns the GLB of a 1 m cube after `edit` has changed it. */
export async function editCube(edit: (cube: Cube) => unknown): Promise<Uint8Array> {
  const document = await io.readBinary(new Uint8Array(createGlb()));
  const node = document.getRoot().listNodes()[0]!;
  await edit({
    document,
    node,
    primitive: node.getMesh()!.listPrimitives()[0]!,
    createAccessor: (type, array) =>
      document
        .createAccessor('', document.getRoot().listBuffers()[0])
        .setType(type)
        .setArray(array),
  });
  return io.writeBinary(document);
}

export function createTexturedCube(image: Uint8Array, mimeType: string): Promise<Uint8Array> {
  return editCube(({ document, primitive, createAccessor }) => {
    const uvs = Float32Array.from({ length: 16 }, (_, index) => (index % 3) / 2);
    const texture = document.createTexture().setImage(image).setMimeType(mimeType);
    primitive.setAttribute('TEXCOORD_0', createAccessor('VEC2', uvs));
    primitive.setMaterial(document.createMaterial().setBaseColorTexture(texture));
  });
}

/** Returns the GLB of a cube whose JSON chunk `edit` has changed, without any validation. */
export function editManifest(edit: (manifest: any) => unknown): Buffer {
  const glb = createGlb();
  const jsonEnd = 20 + glb.readUInt32LE(12);
  const manifest = JSON.parse(glb.toString('utf8', 20, jsonEnd));
  edit(manifest);
  const text = JSON.stringify(manifest);
  const json = Buffer.from(text.padEnd(Math.ceil(text.length / 4) * 4));
  const edited = Buffer.concat([glb.subarray(0, 20), json, glb.subarray(jsonEnd)]);
  edited.writeUInt32LE(edited.length, 8);
  edited.writeUInt32LE(json.length, 12);
  return edited;
}
