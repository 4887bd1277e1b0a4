import sharp from 'sharp';
import { Box3, Color, Matrix4, SRGBColorSpace, Triangle, Vector2, Vector3 } from 'three';

import { EncodedImage } from './image-globals.js';
import type { PlainMesh } from './load-plain-meshes.js';

const POSTER_SIZE_PX = 640;
/** Rendering at twice the size and scaling down smooths the edges. */
const RENDER_SIZE_PX = POSTER_SIZE_PX * 2;
const TEXTURE_SIZE_PX = 512;
const FRAME_FILL = 0.8;
const BACKDROP_COLOR = '#EFE6D8';
const CAMERA_DIRECTION = new Vector3().setFromSphericalCoords(1, 1.26, 0.52);
const LIGHT_DIRECTION = new Vector3(-0.3, 0.8, 0.55).normalize();

interface Frame {
  pixels: Uint8ClampedArray;
  depths: Float32Array;
}

/**
 * Renders a JPEG of `meshes` on the CPU, with an orthographic camera and diffuse light. It is the
 * poster of a model that has no thumbnail from the app.
 */
export async function renderPoster(meshes: PlainMesh[]): Promise<Uint8Array> {
  const frame: Frame = {
    pixels: new Uint8ClampedArray(RENDER_SIZE_PX ** 2 * 4),
    depths: new Float32Array(RENDER_SIZE_PX ** 2).fill(-Infinity),
  };
  const worldToScreen = computeProjection(meshes);
  const texelsByImage = new Map<unknown, Buffer | null>();
  // Blended surfaces come last, so that they cover what is behind them.
  for (const mesh of meshes.toSorted((a, b) => b.material.opacity - a.material.opacity)) {
    const image = mesh.material.map?.image;
    const texels = texelsByImage.get(image) ?? (await decodeTexels(image));
    texelsByImage.set(image, texels);
    drawMesh(frame, mesh, worldToScreen, texels);
  }

  return sharp(frame.pixels, {
    raw: { width: RENDER_SIZE_PX, height: RENDER_SIZE_PX, channels: 4 },
  })
    .flatten({ background: BACKDROP_COLOR })
    .resize(POSTER_SIZE_PX)
    .jpeg({ quality: 78, mozjpeg: true })
    .toBuffer();
}

/** Returns a matrix to pixel coordinates, in which a larger z is nearer to the camera. */
function computeProjection(meshes: PlainMesh[]): Matrix4 {
  const view = new Matrix4().lookAt(CAMERA_DIRECTION, new Vector3(), new Vector3(0, 1, 0)).invert();
  const bounds = new Box3();
  const point = new Vector3();
  for (const { geometry } of meshes) {
    const positions = geometry.getAttribute('position');
    for (let index = 0; index < positions.count; index++) {
      bounds.expandByPoint(point.fromBufferAttribute(positions, index).applyMatrix4(view));
    }
  }
  const size = bounds.getSize(new Vector3());
  const scale = (RENDER_SIZE_PX * FRAME_FILL) / Math.max(size.x, size.y);
  return new Matrix4()
    .makeTranslation(RENDER_SIZE_PX / 2, RENDER_SIZE_PX / 2, 0)
    .scale(new Vector3(scale, -scale, scale))
    .multiply(new Matrix4().makeTranslation(bounds.getCenter(new Vector3()).negate()))
    .multiply(view);
}

async function decodeTexels(image: unknown): Promise<Buffer | null> {
  if (!(image instanceof EncodedImage)) return null;
  return sharp(await image.blob.arrayBuffer())
    .resize(TEXTURE_SIZE_PX, TEXTURE_SIZE_PX, { fit: 'fill' })
    .toColorspace('srgb')
    .ensureAlpha()
    .raw()
    .toBuffer();
}

function drawMesh(frame: Frame, mesh: PlainMesh, projection: Matrix4, texels: Buffer | null): void {
  const positions = mesh.geometry.getAttribute('position').clone().applyMatrix4(projection);
  const indices = mesh.geometry.index?.array ?? [];
  const shadePoint = createShader(mesh, texels);
  const triangle = new Triangle();

  for (let offset = 0; offset < indices.length; offset += 3) {
    const corners = new Vector3().fromArray(indices, offset);
    triangle.setFromAttributeAndIndices(positions, corners.x, corners.y, corners.z);
    rasterizeTriangle(triangle, (pixelIndex, depth, weights) => {
      if (depth <= (frame.depths[pixelIndex] ?? Infinity)) return;
      const { color, alpha } = shadePoint(corners, weights);
      if (alpha > 0.5) frame.depths[pixelIndex] = depth;
      blendPixel(frame.pixels.subarray(pixelIndex * 4, pixelIndex * 4 + 4), color, alpha);
    });
  }
}

/** Calls `drawPixel` for each pixel center inside a front-facing `triangle`. */
function rasterizeTriangle(
  { a, b, c }: Triangle,
  drawPixel: (pixelIndex: number, depth: number, weights: Vector3) => void,
): void {
  const area = (b.x - a.x) * (c.y - a.y) - (c.x - a.x) * (b.y - a.y);
  // Pixel rows run downward, so a front face has a negative area.
  if (!(area < 0)) return;

  const weights = new Vector3();
  for (let y = Math.ceil(Math.min(a.y, b.y, c.y)); y <= Math.max(a.y, b.y, c.y); y++) {
    for (let x = Math.ceil(Math.min(a.x, b.x, c.x)); x <= Math.max(a.x, b.x, c.x); x++) {
      const weightA = ((b.x - x) * (c.y - y) - (c.x - x) * (b.y - y)) / area;
      const weightB = ((c.x - x) * (a.y - y) - (a.x - x) * (c.y - y)) / area;
      const weightC = 1 - weightA - weightB;
      if (Math.min(weightA, weightB, weightC) < 0) continue;
      const depth = a.z * weightA + b.z * weightB + c.z * weightC;
      drawPixel(y * RENDER_SIZE_PX + x, depth, weights.set(weightA, weightB, weightC));
    }
  }
}

function createShader({ geometry, material }: PlainMesh, texels: Buffer | null) {
  const uvName = material.map?.channel ? `uv${material.map.channel}` : 'uv';
  const color = new Color();
  const vector = new Vector3();
  const uv = new Vector2();
  material.map?.updateMatrix();

  const interpolate = (name: string, { x, y, z }: Vector3, weights: Vector3) =>
    Triangle.getInterpolatedAttribute(geometry.getAttribute(name), x, y, z, weights, vector);

  return (corners: Vector3, weights: Vector3): { color: Color; alpha: number } => {
    let alpha = material.opacity;
    color.setScalar(1);
    if (texels && material.map && geometry.hasAttribute(uvName)) {
      const { x, y } = interpolate(uvName, corners, weights);
      material.map
        .transformUv(uv.set(x, y))
        .multiplyScalar(TEXTURE_SIZE_PX - 1)
        .round();
      const offset = (uv.y * TEXTURE_SIZE_PX + uv.x) * 4;
      color.setHex(texels.readUIntBE(offset, 3));
      alpha *= texels.readUInt8(offset + 3) / 255;
    }
    const normal = interpolate('normal', corners, weights).normalize();
    const brightness = 0.4 + 0.75 * Math.max(0, normal.dot(LIGHT_DIRECTION));
    color.multiply(material.color).multiplyScalar(brightness);
    if (!material.emissiveMap) color.add(material.emissive);
    return { color, alpha };
  };
}

function blendPixel(pixel: Uint8ClampedArray, color: Color, alpha: number): void {
  const [red = 0, green = 0, blue = 0, coverage = 0] = pixel;
  const { r, g, b } = color.getRGB(color, SRGBColorSpace);
  const backAlpha = (coverage / 255) * (1 - alpha);
  const totalAlpha = alpha + backAlpha;
  const mixChannel = (front: number, back: number) =>
    (Math.min(1, front) * 255 * alpha + back * backAlpha) / totalAlpha;
  pixel.set([mixChannel(r, red), mixChannel(g, green), mixChannel(b, blue), totalAlpha * 255]);
}
