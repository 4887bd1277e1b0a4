import type { z } from 'zod';

export interface JobDefinition<Payload> {
  name: string;
  payloadSchema: z.ZodType<Payload>;
  /** Defaults to 25 attempts with exponential backoff, which span about three days. */
  maxAttempts?: number;
}
