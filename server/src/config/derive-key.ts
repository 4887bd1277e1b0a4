import { hkdfSync } from 'node:crypto';
import type { Config } from './config.js';

/** Derives a 256-bit key from SECRET_KEY, so that a signature for one purpose fails for another. */
export function deriveKey(config: Config, purpose: string): Buffer {
  return Buffer.from(hkdfSync('sha256', config.SECRET_KEY, '', purpose, 32));
}
