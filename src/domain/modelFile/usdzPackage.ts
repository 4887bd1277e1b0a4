import { unzipSync } from 'fflate';

import { ModelEngineError } from './modelEngineError';
import { MAX_MODEL_BYTE_LENGTH } from './modelFormat';

// USDZ entries are stored uncompressed, but some tools deflate them.
const MAX_UNPACKED_BYTE_LENGTH = 2 * MAX_MODEL_BYTE_LENGTH;

/** Returns the entries of a USDZ by name. Throws `file_truncated` or `file_too_large`. */
export function unpackUsdz(bytes: Uint8Array): Record<string, Uint8Array> {
  let unpackedByteLength = 0;
  try {
    return unzipSync(bytes, {
      filter({ originalSize }) {
        unpackedByteLength += originalSize;
        if (unpackedByteLength <= MAX_UNPACKED_BYTE_LENGTH) return true;
        const message = `The entries exceed ${MAX_UNPACKED_BYTE_LENGTH} bytes unpacked`;
        throw new ModelEngineError('file_too_large', message);
      },
    });
  } catch (error) {
    if (error instanceof ModelEngineError) throw error;
    // The ZIP directory is at the end of the archive, so it is what an incomplete copy lacks.
    throw new ModelEngineError('file_truncated', `The ZIP directory is invalid: ${String(error)}`);
  }
}
