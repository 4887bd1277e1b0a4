import { PMREMGenerator, type Texture, type WebGLRenderer } from 'three';
import { RoomEnvironment } from 'three/examples/jsm/environments/RoomEnvironment.js';

/** Returns a prefiltered map of a neutral room. This takes seconds when WebGL runs in software. */
export function createEnvironment(renderer: WebGLRenderer): Texture {
  const options = { size: 128 };
  return new PMREMGenerator(renderer).fromScene(new RoomEnvironment(), 0.04, 0.1, 100, options)
    .texture;
}
