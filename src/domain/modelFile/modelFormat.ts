import { ModelEngineError } from './modelEngineError';

export const MODEL_FORMATS = ['glb', 'usdz'] as const;
export type ModelFormat = (typeof MODEL_FORMATS)[number];

export const MAX_MODEL_BYTE_LENGTH = 200 * 1024 * 1024;

/** The number of leading bytes that `detectModelFormat` needs. */
export const FORMAT_HEADER_BYTE_LENGTH = 1024;

const GLB_SIGNATURE = 'glTF';
const GLB_HEADER_BYTE_LENGTH = 12;
const ZIP_SIGNATURE = 'PK\x03\x04';
const ZIP_NAME_LENGTH_OFFSET = 26;
const ZIP_NAME_OFFSET = 30;

/** Throws `file_empty` or `file_too_large`. It needs no file content, so call it before reading. */
export function checkModelByteLength(byteLength: number): void {
  if (byteLength === 0) throw new ModelEngineError('file_empty', 'byteLength is 0');
  if (byteLength > MAX_MODEL_BYTE_LENGTH) {
    throw new ModelEngineError(
      'file_too_large',
      `byteLength ${byteLength} exceeds ${MAX_MODEL_BYTE_LENGTH}`,
    );
  }
}

/**
 * Returns the format of a file of `byteLength` bytes that starts with `header`.
 * Throws `file_empty`, `file_too_large`, `file_truncated` or `file_unsupported`.
 */
export function detectModelFormat(header: Uint8Array, byteLength: number): ModelFormat {
  checkModelByteLength(byteLength);
  const signature = decodeLatin1(header.subarray(0, 4));
  if (signature === GLB_SIGNATURE) {
    checkGlbHeader(header, byteLength);
    return 'glb';
  }
  if (signature === ZIP_SIGNATURE) {
    checkUsdzHeader(header);
    return 'usdz';
  }
  throw new ModelEngineError('file_unsupported', 'The file has no GLB or ZIP signature');
}

function checkGlbHeader(header: Uint8Array, byteLength: number): void {
  if (header.byteLength < GLB_HEADER_BYTE_LENGTH) {
    throw new ModelEngineError('file_truncated', 'The file ends inside the GLB header');
  }
  const view = new DataView(header.buffer, header.byteOffset, header.byteLength);
  const version = view.getUint32(4, true);
  if (version !== 2) {
    throw new ModelEngineError('file_unsupported', `GLB version is ${version}, expected 2`);
  }
  const declaredByteLength = view.getUint32(8, true);
  if (declaredByteLength > byteLength) {
    throw new ModelEngineError(
      'file_truncated',
      `The GLB header declares ${declaredByteLength} bytes, but byteLength is ${byteLength}`,
    );
  }
}

// A USDZ package is a ZIP archive whose first entry is the root layer.
function checkUsdzHeader(header: Uint8Array): void {
  if (header.byteLength < ZIP_NAME_OFFSET) {
    throw new ModelEngineError('file_truncated', 'The file ends inside the first ZIP header');
  }
  const view = new DataView(header.buffer, header.byteOffset, header.byteLength);
  const nameEnd = ZIP_NAME_OFFSET + view.getUint16(ZIP_NAME_LENGTH_OFFSET, true);
  if (header.byteLength < Math.min(nameEnd, FORMAT_HEADER_BYTE_LENGTH)) {
    throw new ModelEngineError('file_truncated', 'The file ends inside the first ZIP entry name');
  }
  const name = decodeLatin1(header.subarray(ZIP_NAME_OFFSET, nameEnd));
  if (!/\.usd[ac]?$/i.test(name)) {
    throw new ModelEngineError('file_unsupported', 'The first ZIP entry is not a USD layer');
  }
}

function decodeLatin1(bytes: Uint8Array): string {
  return String.fromCharCode(...bytes);
}
