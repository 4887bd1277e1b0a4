import { z } from 'zod';

import { DERIVATION_ERROR_CODES } from './derivation-error.js';

/** The one argument of the derivation process, as JSON. */
export const derivationRequestSchema = z.object({
  sourcePath: z.string(),
  outputDirectory: z.string(),
  largestSideCm: z.number(),
  memoryLimitMb: z.number(),
});

/** The one message that the derivation process sends, and only when the file is at fault. */
export const derivationFailureSchema = z.object({
  code: z.enum(DERIVATION_ERROR_CODES),
  message: z.string(),
});

export type DerivationRequest = z.infer<typeof derivationRequestSchema>;
export type DerivationFailure = z.infer<typeof derivationFailureSchema>;
