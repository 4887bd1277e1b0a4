import { strToU8, zipSync } from 'fflate';

import { CM_PER_METER, type SizeCm } from '@/domain/length';

export const DEFAULT_BOX_SIZE: SizeCm = { widthCm: 80, heightCm: 90, depthCm: 70 };
const BOX_INDICES = [
  [0, 2, 3, 0, 3, 1],
  [4, 5, 7, 4, 7, 6],
  [0, 1, 5, 0, 5, 4],
  [2, 6, 7, 2, 7, 3],
  [0, 4, 6, 0, 6, 2],
  [1, 3, 7, 1, 7, 5],
].flat();
const GLB_OVERHEAD_BYTE_LENGTH = 28;

interface GlbOptions extends Partial<SizeCm> {
  /** Pads the file to this length, rounded up to a multiple of 4. */
  byteLength?: number;
  /** Replaces top-level members of the glTF JSON, for example `{ meshes: [] }`. */
  json?: Record<string, unknown>;
}

interface UsdzOptions extends Partial<SizeCm> {
  /** Defaults to 1. Null omits it; the size is then the one read in meters. */
  metersPerUnit?: number | null;
}

/** Returns a valid GLB of a green box with 12 triangles, 80 × 90 × 70 cm by default. */
export function createGlb({ byteLength = 0, json, ...size }: GlbOptions = {}): Uint8Array {
  const corners = listBoxCorners({ ...DEFAULT_BOX_SIZE, ...size }, 1);
  const positions = new Float32Array(corners.flat());
  const indices = new Uint16Array(BOX_INDICES);
  const geometry = new Uint8Array(positions.byteLength + indices.byteLength);
  geometry.set(new Uint8Array(positions.buffer));
  geometry.set(new Uint8Array(indices.buffer), positions.byteLength);

  const document = {
    asset: { version: '2.0' },
    scene: 0,
    scenes: [{ nodes: [0] }],
    nodes: [{ mesh: 0 }],
    meshes: [{ primitives: [{ attributes: { POSITION: 0 }, indices: 1, material: 0 }] }],
    materials: [
      { pbrMetallicRoughness: { baseColorFactor: [0.1, 0.3, 0.2, 1], metallicFactor: 0 } },
    ],
    accessors: [
      {
        bufferView: 0,
        componentType: 5126,
        type: 'VEC3',
        count: corners.length,
        min: [...positions.subarray(0, 3)],
        max: [...positions.subarray(-3)],
      },
      { bufferView: 1, componentType: 5123, type: 'SCALAR', count: indices.length },
    ],
    bufferViews: [
      { buffer: 0, byteLength: positions.byteLength },
      { buffer: 0, byteOffset: positions.byteLength, byteLength: indices.byteLength },
    ],
    buffers: [{ byteLength: geometry.byteLength }],
    ...json,
  };
  return packGlb(document, geometry, byteLength);
}

/** Returns a valid USDZ of a box with 12 triangles, 80 × 90 × 70 cm by default. */
export function createUsdz({ metersPerUnit = 1, ...size }: UsdzOptions = {}): Uint8Array {
  const header = metersPerUnit === null ? '' : `metersPerUnit = ${metersPerUnit}`;
  const mesh = createUsdBoxPrim('Box', size, metersPerUnit ?? 1);
  return packUsdz({ 'model.usda': createUsdLayer(mesh, header) });
}

export function createUsdLayer(prims: string, header = 'metersPerUnit = 1'): string {
  return `#usda 1.0\n(\n${header}\nupAxis = "Y"\n)\n\n${prims}\n`;
}

/** Returns the USDA text of a box mesh. `body` adds properties and children to it. */
export function createUsdBoxPrim(
  name: string,
  size: Partial<SizeCm> = {},
  metersPerUnit = 1,
  body = '',
): string {
  const points = listBoxCorners({ ...DEFAULT_BOX_SIZE, ...size }, metersPerUnit);
  return [
    `def Mesh "${name}"`,
    '{',
    `int[] faceVertexCounts = [${Array.from({ length: 12 }, () => 3).join(', ')}]`,
    `int[] faceVertexIndices = [${BOX_INDICES.join(', ')}]`,
    `point3f[] points = [${points.map((point) => `(${point.join(', ')})`).join(', ')}]`,
    'uniform token subdivisionScheme = "none"',
    body,
    '}',
  ].join('\n');
}

/** Packs `entries` in order, so the first is the root layer. */
export function packUsdz(entries: Record<string, string | Uint8Array>): Uint8Array {
  const files = Object.entries(entries).map(
    ([name, content]) => [name, typeof content === 'string' ? strToU8(content) : content] as const,
  );
  return zipSync(Object.fromEntries(files), { level: 0, mtime: '2026-01-01' });
}

function listBoxCorners({ widthCm, heightCm, depthCm }: SizeCm, metersPerUnit: number): number[][] {
  const cmPerUnit = metersPerUnit * CM_PER_METER;
  return [-depthCm / 2, depthCm / 2].flatMap((z) =>
    [0, heightCm].flatMap((y) =>
      [-widthCm / 2, widthCm / 2].map((x) => [x / cmPerUnit, y / cmPerUnit, z / cmPerUnit]),
    ),
  );
}

export function packGlb(document: object, binary: Uint8Array, minByteLength = 0): Uint8Array {
  const json = strToU8(JSON.stringify(document));
  const jsonByteLength = alignTo4(json.byteLength);
  const binaryOffset = GLB_OVERHEAD_BYTE_LENGTH + jsonByteLength;
  const bytes = new Uint8Array(alignTo4(Math.max(minByteLength, binaryOffset + binary.byteLength)));
  const view = new DataView(bytes.buffer);
  bytes.set(strToU8('glTF'));
  view.setUint32(4, 2, true);
  view.setUint32(8, bytes.byteLength, true);
  view.setUint32(12, jsonByteLength, true);
  bytes.set(strToU8('JSON'), 16);
  bytes.fill(0x20, 20, 20 + jsonByteLength).set(json, 20);
  view.setUint32(binaryOffset - 8, bytes.byteLength - binaryOffset, true);
  bytes.set(strToU8('BIN'), binaryOffset - 4);
  bytes.set(binary, binaryOffset);
  return bytes;
}

function alignTo4(byteLength: number): number {
  return Math.ceil(byteLength / 4) * 4;
}
