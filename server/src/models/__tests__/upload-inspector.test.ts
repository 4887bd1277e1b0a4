import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import fc from 'fast-check';
import { zipSync } from 'fflate';
import { expect, it } from 'vitest';
import { createGlb, createUsdz } from '../../../test/support/model-files.js';
import { ApiError } from '../../http/api-error.js';
import { GLB_CONTENT_TYPE, USDZ_CONTENT_TYPE } from '../../model-files/model-file.js';
import { UploadInspector } from '../upload-inspector.js';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 50 };
const chunkLengths = fc.integer({ min: 1, max: 200 });

async function inspectFile(file: Buffer, chunkLength = 64) {
  const chunks: Buffer[] = [];
  for (let offset = 0; offset < file.length; offset += chunkLength)
    chunks.push(file.subarray(offset, offset + chunkLength));
  const inspector = new UploadInspector({
    contentTypes: [GLB_CONTENT_TYPE, USDZ_CONTENT_TYPE],
    maxByteLength: 10_000,
  });
  await buffer(inspector.inspectChunks(Readable.from(chunks)));
  return inspector.getSummary();
}

function createGlbWithText(text: string, offset: number): Buffer {
  const glb = createGlb({ paddingBytes: 100 });
  glb.write(text, offset < 0 ? glb.length + offset : offset);
  return glb;
}

it.each(['"KHR_texture_basisu"', '"KHR_meshopt_compression"'])(
  'finds %s in the JSON chunk, however the stream is split',
  async (name) => {
    const property = fc.asyncProperty(chunkLengths, async (chunkLength) => {
      expect((await inspectFile(createGlbWithText(name, 150), chunkLength)).requiresGlb).toBe(true);
    });

    await fc.assert(property, PROPERTY_OPTIONS);
  },
);

it('ignores an extension name in the binary chunk', async () => {
  expect((await inspectFile(createGlbWithText('"KHR_texture_basisu"', -50))).requiresGlb).toBe(
    false,
  );
});

it.each([
  ['GLB', createGlb()],
  ['USDZ', createUsdz()],
])('refuses every truncation of a %s with an ApiError', async (_format, file) => {
  const lengths = fc.integer({ min: 0, max: file.length - 1 });
  const property = fc.asyncProperty(lengths, chunkLengths, async (length, chunkLength) => {
    await expect(inspectFile(file.subarray(0, length), chunkLength)).rejects.toBeInstanceOf(
      ApiError,
    );
  });

  await fc.assert(property, PROPERTY_OPTIONS);
});

it('refuses a ZIP file with no USD layer', async () => {
  const zip = Buffer.from(zipSync({ 'notes.txt': Buffer.from('text') }));

  await expect(inspectFile(zip)).rejects.toMatchObject({ code: 'unsupported_format' });
});

it('refuses a stream that exceeds maxByteLength', async () => {
  await expect(inspectFile(createGlb({ paddingBytes: 10_000 }))).rejects.toMatchObject({
    code: 'payload_too_large',
  });
});
