import { type Document, type GLTF, Logger, NodeIO, VertexLayout } from '@gltf-transform/core';
import { ALL_EXTENSIONS } from '@gltf-transform/extensions';
import draco3d from 'draco3dgltf';
import { MeshoptDecoder, MeshoptEncoder } from 'meshoptimizer';
import { z } from 'zod';

import { DerivationError } from './derivation-error.js';

const JSON_CHUNK_LENGTH_OFFSET = 12;
const JSON_CHUNK_OFFSET = 20;
/** An accessor without a buffer view costs a few bytes in the file and `count` elements in memory. */
const MAX_ACCESSOR_ELEMENT_COUNT = 100_000_000;

const resourcesSchema = z.array(z.object({ uri: z.string().optional() })).default([]);
const manifestSchema = z.object({
  buffers: resourcesSchema,
  images: resourcesSchema,
  accessors: z.array(z.object({ count: z.number().nonnegative() })).default([]),
  extensionsRequired: z.array(z.string()).default([]),
}) satisfies z.ZodType<Partial<Record<keyof GLTF.IGLTF, unknown>>>;

export async function createGltfIo(): Promise<NodeIO> {
  await Promise.all([MeshoptDecoder.ready, MeshoptEncoder.ready]);
  return new NodeIO()
    .setLogger(new Logger(Logger.Verbosity.SILENT))
    .setVertexLayout(VertexLayout.SEPARATE)
    .registerExtensions(ALL_EXTENSIONS)
    .registerDependencies({
      'draco3d.decoder': await draco3d.createDecoderModule(),
      'meshopt.decoder': MeshoptDecoder,
      'meshopt.encoder': MeshoptEncoder,
    });
}

/** Parses untrusted bytes. `readBinary` resolves no URI, so nothing that `glb` names is read. */
export async function readUntrustedGlb(io: NodeIO, glb: Uint8Array): Promise<Document> {
  checkManifest(glb);
  return io.readBinary(glb);
}

function checkManifest(glb: Uint8Array): void {
  const bytes = Buffer.from(glb.buffer, glb.byteOffset, glb.byteLength);
  const jsonEnd = JSON_CHUNK_OFFSET + bytes.readUInt32LE(JSON_CHUNK_LENGTH_OFFSET);
  const manifest = manifestSchema.parse(
    JSON.parse(bytes.toString('utf8', JSON_CHUNK_OFFSET, jsonEnd)),
  );

  const resources = [...manifest.buffers, ...manifest.images];
  if (resources.some(({ uri }) => uri !== undefined && !uri.startsWith('data:'))) {
    throw new DerivationError('external_reference', 'A buffer or image has an external uri');
  }

  const unsupportedName = manifest.extensionsRequired.find(
    (name) => !ALL_EXTENSIONS.some((extension) => extension.EXTENSION_NAME === name),
  );
  if (unsupportedName !== undefined) {
    throw new DerivationError('unsupported_extension', `${unsupportedName} is not supported`);
  }

  const elementCount = manifest.accessors.reduce((sum, { count }) => sum + count, 0);
  if (elementCount > MAX_ACCESSOR_ELEMENT_COUNT) {
    throw new DerivationError(
      'too_complex',
      `The accessors hold ${elementCount} elements; the limit is ${MAX_ACCESSOR_ELEMENT_COUNT}`,
    );
  }
}
