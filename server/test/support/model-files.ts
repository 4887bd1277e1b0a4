import { zipSync } from 'fflate';

const CUBE_INDICES = [
  0, 2, 1, 1, 2, 3, 4, 5, 6, 5, 7, 6, 0, 1, 4, 1, 5, 4, 2, 6, 3, 3, 6, 7, 0, 4, 2, 2, 4, 6, 1, 3, 5,
  3, 7, 5,
];

/** Returns a valid GLB of a cube centered on the origin, followed by `paddingBytes` unused bytes. */
export function createGlb({ sideM = 1, paddingBytes = 0, requiredExtension = '' } = {}): Buffer {
  const half = sideM / 2;
  const corners = [0, 1, 2, 3, 4, 5, 6, 7].flatMap((corner) =>
    [1, 2, 4].map((axisBit) => (corner & axisBit ? half : -half)),
  );
  const positions = Buffer.from(new Float32Array(corners).buffer);
  const indices = Buffer.from(new Uint16Array(CUBE_INDICES).buffer);
  const binary = Buffer.concat([positions, indices, Buffer.alloc(paddingBytes)]);
  const json = JSON.stringify({
    asset: { version: '2.0' },
    ...(requiredExtension && {
      extensionsUsed: [requiredExtension],
      extensionsRequired: [requiredExtension],
    }),
    scene: 0,
    scenes: [{ nodes: [0] }],
    nodes: [{ mesh: 0 }],
    meshes: [{ primitives: [{ attributes: { POSITION: 0 }, indices: 1 }] }],
    accessors: [
      {
        bufferView: 0,
        componentType: 5126,
        count: 8,
        type: 'VEC3',
        min: [-half, -half, -half],
        max: [half, half, half],
      },
      { bufferView: 1, componentType: 5123, count: CUBE_INDICES.length, type: 'SCALAR' },
    ],
    bufferViews: [
      { buffer: 0, byteLength: positions.length, target: 34962 },
      { buffer: 0, byteOffset: positions.length, byteLength: indices.length, target: 34963 },
    ],
    buffers: [{ byteLength: binary.length }],
  });
  const chunks = Buffer.concat([
    encodeChunk('JSON', Buffer.from(json), ' '),
    encodeChunk('BIN\0', binary, 0),
  ]);
  return Buffer.concat([
    Buffer.from('glTF'),
    encodeUint32(2),
    encodeUint32(12 + chunks.length),
    chunks,
  ]);
}

export function createUsdz(): Buffer {
  return Buffer.from(
    zipSync({ 'model.usda': Buffer.from('#usda 1.0\n') }, { level: 0, mtime: '2025-01-01' }),
  );
}

/** Returns a PNG of one pixel. */
export function createPng(): Buffer {
  return Buffer.from(
    'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==',
    'base64',
  );
}

function encodeChunk(type: string, data: Buffer, fill: string | number): Buffer {
  const padded = Buffer.concat([data, Buffer.alloc((4 - (data.length % 4)) % 4, fill)]);
  return Buffer.concat([encodeUint32(padded.length), Buffer.from(type), padded]);
}

function encodeUint32(value: number): Buffer {
  const bytes = Buffer.alloc(4);
  bytes.writeUInt32LE(value);
  return bytes;
}
