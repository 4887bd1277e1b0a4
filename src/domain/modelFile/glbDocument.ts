import { strFromU8 } from 'fflate';
import { z } from 'zod';

import { ModelEngineError } from './modelEngineError';

const JSON_CHUNK_LENGTH_OFFSET = 12;
const JSON_CHUNK_OFFSET = 20;
/** Primitive modes below this value are points and lines. */
const TRIANGLES_MODE = 4;

const SERVER_UNDECODABLE_EXTENSIONS = new Set(['KHR_texture_basisu', 'KHR_meshopt_compression']);
const DECODABLE_EXTENSIONS = new Set([
  ...SERVER_UNDECODABLE_EXTENSIONS,
  'KHR_draco_mesh_compression',
  'KHR_lights_punctual',
  'KHR_mesh_quantization',
  'KHR_texture_transform',
  'EXT_mesh_gpu_instancing',
  'EXT_meshopt_compression',
  'EXT_texture_avif',
  'EXT_texture_webp',
]);

const resourceListSchema = z.array(z.object({ uri: z.string().optional() })).default([]);
const primitiveSchema = z.object({ mode: z.number().default(TRIANGLES_MODE) });
const glbDocumentSchema = z.object({
  extensionsUsed: z.array(z.string()).default([]),
  extensionsRequired: z.array(z.string()).default([]),
  buffers: resourceListSchema,
  images: resourceListSchema,
  meshes: z.array(z.object({ primitives: z.array(primitiveSchema) })).default([]),
});

/** The members of a GLB's JSON chunk that decide whether it can be imported whole. */
type GlbDocument = z.infer<typeof glbDocumentSchema>;

/**
 * Parses the JSON chunk of `bytes`, which `detectModelFormat` has accepted as GLB.
 * Throws `file_corrupt`, `no_geometry` or `geometry_unsupported`.
 */
export function parseGlbDocument(bytes: Uint8Array): GlbDocument {
  const document = parseJsonChunk(bytes);
  const primitives = document.meshes.flatMap((mesh) => mesh.primitives);
  if (primitives.length === 0) throw new ModelEngineError('no_geometry', 'The GLB has no mesh');

  if (primitives.some(({ mode }) => mode < TRIANGLES_MODE)) {
    const message = 'The GLB has point or line primitives';
    throw new ModelEngineError('geometry_unsupported', message, 'non_mesh_geometry');
  }
  const resources = [...document.buffers, ...document.images];
  if (resources.some(({ uri }) => uri !== undefined && !uri.startsWith('data:'))) {
    const message = 'A buffer or image of the GLB has an external uri';
    throw new ModelEngineError('geometry_unsupported', message, 'external_files');
  }
  // A material extension changes only shading, and its material has a core fallback.
  const extension = document.extensionsRequired.find(
    (name) => !DECODABLE_EXTENSIONS.has(name) && !name.startsWith('KHR_materials_'),
  );
  if (extension !== undefined) {
    const message = `The GLB requires the extension ${extension}`;
    throw new ModelEngineError('geometry_unsupported', message, 'required_extension');
  }
  return document;
}

export function isServerDecodable(document: GlbDocument): boolean {
  return !document.extensionsUsed.some((name) => SERVER_UNDECODABLE_EXTENSIONS.has(name));
}

function parseJsonChunk(bytes: Uint8Array): GlbDocument {
  try {
    const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
    const chunkEnd = JSON_CHUNK_OFFSET + view.getUint32(JSON_CHUNK_LENGTH_OFFSET, true);
    const text = strFromU8(bytes.subarray(JSON_CHUNK_OFFSET, chunkEnd));
    return glbDocumentSchema.parse(JSON.parse(text));
  } catch (error) {
    throw new ModelEngineError('file_corrupt', `The GLB's JSON chunk is invalid: ${String(error)}`);
  }
}
