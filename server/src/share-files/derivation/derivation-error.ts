/** Why a model has no share files. The owner's app and API responses show these codes. */
export const DERIVATION_ERROR_CODES = [
  'file_corrupt',
  'external_reference',
  'unsupported_extension',
  'unsupported_texture',
  'no_geometry',
  'too_complex',
  'out_of_memory',
  'timeout',
  'internal_error',
] as const;

export type DerivationErrorCode = (typeof DERIVATION_ERROR_CODES)[number];

/** A failure that the file itself causes, so a retry with the same file is pointless. */
export class DerivationError extends Error {
  constructor(
    readonly code: DerivationErrorCode,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
    this.name = 'DerivationError';
  }
}
