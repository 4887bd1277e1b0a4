import fc from 'fast-check';

import { createGlb, createUsdz, packUsdz } from '../../../../dev/factories/glb';
import { ModelEngineError } from '../modelEngineError';
import {
  detectModelFormat,
  FORMAT_HEADER_BYTE_LENGTH,
  MAX_MODEL_BYTE_LENGTH,
} from '../modelFormat';

function detectFormatOrErrorCode(bytes, byteLength = bytes.length) {
  try {
    return detectModelFormat(bytes.subarray(0, FORMAT_HEADER_BYTE_LENGTH), byteLength);
  } catch (error) {
    if (error instanceof ModelEngineError) return error.code;
    throw error;
  }
}

it.each([
  ['a GLB', createGlb(), 'glb'],
  ['a USDZ', createUsdz(), 'usdz'],
  ['an empty file', new Uint8Array(), 'file_empty'],
  ['a JPEG', new Uint8Array([0xff, 0xd8, 0xff, 0xe0, 0, 16]), 'file_unsupported'],
  ['a ZIP of documents', packUsdz({ 'notes.txt': 'Measure the hall' }), 'file_unsupported'],
  ['a glTF 1 binary', createGlb().fill(1, 4, 5), 'file_unsupported'],
  ['a USDZ cut inside its first header', createUsdz().subarray(0, 33), 'file_truncated'],
])('classifies %s', (_, bytes, expected) => {
  expect(detectFormatOrErrorCode(bytes)).toBe(expected);
});

it('accepts a file of exactly the size limit', () => {
  expect(detectFormatOrErrorCode(createGlb(), MAX_MODEL_BYTE_LENGTH)).toBe('glb');
});

it('refuses a file one byte over the size limit', () => {
  expect(detectFormatOrErrorCode(createGlb(), MAX_MODEL_BYTE_LENGTH + 1)).toBe('file_too_large');
});

it('reports a GLB cut anywhere after its signature as truncated', () => {
  const glb = createGlb();

  for (let length = 4; length < glb.length; length++) {
    expect(detectFormatOrErrorCode(glb.subarray(0, length))).toBe('file_truncated');
  }
});

it('throws only coded errors for arbitrary bytes after a valid signature', () => {
  const signature = fc.constantFrom(
    [...createGlb().subarray(0, 4)],
    [...createUsdz().subarray(0, 4)],
  );

  fc.assert(
    fc.property(signature, fc.uint8Array({ maxLength: 80 }), (start, rest) => {
      expect(() => detectFormatOrErrorCode(new Uint8Array([...start, ...rest]))).not.toThrow();
    }),
    { seed: 1 },
  );
});
