import {
  DataTexture,
  DoubleSide,
  Group,
  LinearFilter,
  MathUtils,
  Mesh,
  MeshBasicMaterial,
  MeshDepthMaterial,
  OrthographicCamera,
  PlaneGeometry,
  Scene,
  WebGLRenderTarget,
  type WebGLRenderer,
} from 'three';

import type { StaticMesh } from '../scene/staticMesh';

export type ContactShadow = Mesh<PlaneGeometry, MeshBasicMaterial>;

export interface ContactShadowOptions {
  /** The side of the square around the origin that receives the shadow. */
  extent: number;
  groundY: number;
  /** The height above the ground beyond which geometry casts no shadow. */
  maxHeight: number;
  resolution: number;
}

const SHADOW_COLOR = 0x2e2016;
/**
 * An area light blurs the shadow of a surface in proportion to its height. Each band is the
 * silhouette of the geometry below `height`. `height` and `blur` are fractions of `maxHeight`.
 */
const BANDS = [
  { height: 0.02, blur: 0.008, opacity: 0.55 },
  { height: 0.1, blur: 0.025, opacity: 0.3 },
  { height: 0.35, blur: 0.055, opacity: 0.2 },
  { height: 0.99, blur: 0.11, opacity: 0.26 },
];
/** Three box blurs approximate a Gaussian. */
const BLUR_PASS_COUNT = 3;

type ContactShadowBaker = (
  meshes: readonly StaticMesh[],
  options: ContactShadowOptions,
) => ContactShadow;

/** The shadow is baked once into a texture, so that an orbit frame pays nothing for it. */
export function createContactShadowBaker(renderer: WebGLRenderer): ContactShadowBaker {
  const scene = new Scene();
  scene.overrideMaterial = new MeshDepthMaterial({ side: DoubleSide });

  /** Returns RGBA pixels whose red is 255 at the ground and 0 at `maxHeight` or where empty. */
  function renderProximity(meshes: readonly StaticMesh[], options: ContactShadowOptions) {
    const { extent, groundY, maxHeight, resolution } = options;
    const half = extent / 2;
    const camera = new OrthographicCamera(-half, half, half, -half, 0, maxHeight);
    camera.position.y = groundY - maxHeight / 1000;
    camera.rotation.x = Math.PI / 2;
    const model = new Group();
    for (const mesh of meshes) model.add(mesh.clone());

    const target = new WebGLRenderTarget(resolution, resolution);
    const pixels = new Uint8Array(resolution * resolution * 4);
    renderer.setRenderTarget(target);
    renderer.render(scene.add(model), camera);
    renderer.readRenderTargetPixels(target, 0, 0, resolution, resolution, pixels);
    renderer.setRenderTarget(null);
    scene.remove(model);
    target.dispose();
    return pixels;
  }

  return (meshes, options) => {
    const { extent, groundY, resolution } = options;
    const pixels = shadePixels(renderProximity(meshes, options), options);
    const map = new DataTexture(pixels, resolution, resolution);
    map.magFilter = map.minFilter = LinearFilter;
    map.needsUpdate = true;

    const material = new MeshBasicMaterial({
      map,
      color: SHADOW_COLOR,
      transparent: true,
      depthWrite: false,
      toneMapped: false,
    });
    // The camera looked up, so the image's v axis runs along +Z.
    const geometry = new PlaneGeometry(extent, extent).rotateX(-Math.PI / 2);
    const shadow = new Mesh(geometry, material);
    shadow.scale.z = -1;
    shadow.position.y = groundY - options.maxHeight / 500;
    shadow.renderOrder = -1;
    return shadow;
  };
}

function shadePixels(proximity: Uint8Array, options: ContactShadowOptions): Uint8Array {
  const { extent, maxHeight, resolution } = options;
  const light = new Float32Array(resolution * resolution).fill(1);
  for (const { height, blur, opacity } of BANDS) {
    let mask = light.map((_, index) => Number((proximity[index * 4] ?? 0) / 255 > 1 - height));
    const radius = Math.max(1, Math.round((blur * maxHeight * resolution) / extent));
    for (let pass = 0; pass < 2 * BLUR_PASS_COUNT; pass++) {
      mask = blurRowsAndTranspose(mask, resolution, radius);
    }
    mask.forEach((coverage, index) => {
      light[index] = (light[index] ?? 1) * (1 - coverage * opacity);
    });
  }
  const pixels = new Uint8Array(proximity.length).fill(255);
  light.forEach((value, index) => {
    pixels[index * 4 + 3] = Math.round(MathUtils.clamp(1 - value, 0, 1) * 255);
  });
  return pixels;
}

function blurRowsAndTranspose(source: Float32Array, side: number, radius: number) {
  const result = new Float32Array(source.length);
  for (let row = 0; row < side; row++) {
    let sum = 0;
    for (let column = -radius; column < side; column++) {
      if (column + radius < side) sum += source[row * side + column + radius] ?? 0;
      if (column - radius > 0) sum -= source[row * side + column - radius - 1] ?? 0;
      if (column >= 0) result[column * side + row] = sum / (2 * radius + 1);
    }
  }
  return result;
}
