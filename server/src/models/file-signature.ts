import { GLB_CONTENT_TYPE, USDZ_CONTENT_TYPE } from '../model-files/model-file.js';

/** The number of leading bytes that `detectContentType` reads. */
export const SIGNATURE_LENGTH = 12;

const SIGNATURES: [contentType: string, pattern: RegExp][] = [
  [GLB_CONTENT_TYPE, /^676c544602000000/], // "glTF", version 2
  [USDZ_CONTENT_TYPE, /^504b0304/], // a ZIP local file header
  ['image/png', /^89504e470d0a1a0a/],
  ['image/jpeg', /^ffd8ff/],
  ['image/webp', /^52494646.{8}57454250/], // "RIFF", a length, "WEBP"
];

export function detectContentType(head: Buffer): string | undefined {
  const hex = head.toString('hex', 0, SIGNATURE_LENGTH);
  return SIGNATURES.find(([, pattern]) => pattern.test(hex))?.[0];
}
