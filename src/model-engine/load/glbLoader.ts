import { LoadingManager, type WebGLRenderer } from 'three';
import { MeshoptDecoder } from 'three/examples/jsm/libs/meshopt_decoder.module.js';
import { DRACOLoader } from 'three/examples/jsm/loaders/DRACOLoader.js';
import {
  GLTFLoader,
  type GLTFLoaderPlugin,
  type GLTFParser,
} from 'three/examples/jsm/loaders/GLTFLoader.js';
import { KTX2Loader } from 'three/examples/jsm/loaders/KTX2Loader.js';
import { z } from 'zod';

import { DECODER_DATA_URLS } from './decoders.generated';

const DECODER_DIRECTORY = 'decoders/';
const SPECULAR_GLOSSINESS = 'KHR_materials_pbrSpecularGlossiness';

const specularGlossinessSchema = z.object({
  diffuseFactor: z.unknown().optional(),
  diffuseTexture: z.unknown().optional(),
  glossinessFactor: z.number().default(1),
});
const materialListSchema = z.object({
  materials: z
    .array(
      z.looseObject({
        extensions: z
          .looseObject({ [SPECULAR_GLOSSINESS]: specularGlossinessSchema.optional() })
          .optional(),
      }),
    )
    .default([]),
});

/** Returns a loader whose Draco, meshopt and KTX2 decoders are in the bundle, so it works offline. */
export function createGlbLoader(renderer: WebGLRenderer) {
  const manager = new LoadingManager().setURLModifier(
    (url) => DECODER_DATA_URLS[url.replace(DECODER_DIRECTORY, '')] ?? url,
  );
  const dracoLoader = new DRACOLoader(manager).setDecoderPath(DECODER_DIRECTORY);
  const ktx2Loader = new KTX2Loader(manager).setTranscoderPath(DECODER_DIRECTORY);
  const loader = new GLTFLoader()
    .setDRACOLoader(dracoLoader)
    .setKTX2Loader(ktx2Loader.detectSupport(renderer))
    .setMeshoptDecoder(MeshoptDecoder)
    .register(createSpecularGlossinessPlugin);
  return {
    parse: (buffer: ArrayBuffer) => loader.parseAsync(buffer, ''),
    /** Terminates the decoders' workers. */
    dispose() {
      dracoLoader.dispose();
      ktx2Loader.dispose();
    },
  };
}

// Older marketplace files keep their colors in this archived extension, which three.js ignores.
function createSpecularGlossinessPlugin(parser: GLTFParser): GLTFLoaderPlugin {
  return {
    name: SPECULAR_GLOSSINESS,
    beforeRoot() {
      const materials = materialListSchema.parse(parser.json).materials.map((material) => {
        const source = material.extensions?.[SPECULAR_GLOSSINESS];
        if (!source) return material;
        const pbrMetallicRoughness = {
          baseColorFactor: source.diffuseFactor,
          baseColorTexture: source.diffuseTexture,
          metallicFactor: 0,
          // The glossiness texture is not converted, so its factor alone would be too glossy.
          roughnessFactor: Math.max(1 - source.glossinessFactor, 0.5),
        };
        return { pbrMetallicRoughness, ...material };
      });
      Object.assign(parser.json, { materials });
      return null;
    },
  };
}
