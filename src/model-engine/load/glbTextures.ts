import type { GLTFParser } from 'three/examples/jsm/loaders/GLTFLoader.js';
import { z } from 'zod';

const materialListSchema = z.object({ materials: z.array(z.unknown()).default([]) });
const materialReferenceSchema = z.object({ materials: z.number() });
const textureInfoSchema = z.object({ index: z.number() });

/** The loader resolves a texture that it cannot decode as null, and raises no error. */
export async function hasMissingGlbTextures(parser: GLTFParser): Promise<boolean> {
  const { materials } = materialListSchema.parse(parser.json);
  // Only the materials in use: the textures of other variants have not been decoded.
  const textureIndexes = [...parser.associations.values()].flatMap((reference) => {
    // The reference of a default material is undefined, although its type says otherwise.
    const materialIndex = materialReferenceSchema.safeParse(reference).data?.materials;
    return materialIndex === undefined ? [] : listTextureIndexes(materials[materialIndex]);
  });
  const textures = await Promise.all<unknown>(
    textureIndexes.map((index) => parser.getDependency('texture', index)),
  );
  return textures.includes(null);
}

/** In the core format and its extensions, the name of every texture reference ends in `Texture`. */
function listTextureIndexes(definition: unknown): number[] {
  if (typeof definition !== 'object' || definition === null) return [];
  return Object.entries(definition).flatMap(([name, value]) => {
    if (name === 'extras') return [];
    const textureInfo = name.endsWith('Texture') ? textureInfoSchema.safeParse(value).data : null;
    return textureInfo ? [textureInfo.index] : listTextureIndexes(value);
  });
}
