import { z } from 'zod';

import { CodedError } from '@/domain/errors';

const errorBodySchema = z.object({
  code: z.string(),
  message: z.string(),
  limit: z.string().optional(),
});

interface ApiErrorDetails extends ErrorOptions {
  status?: number;
  limit?: string;
}

/**
 * A failed API call. `code` is the server's code, or one of the client's: `network_error`,
 * `timeout`, `cancelled`, `unauthorized` and `unexpected_response`.
 */
export class ApiError extends CodedError {
  /** The HTTP status, or null when no response arrived. */
  readonly status: number | null;
  /** The exceeded limit of a `plan_limit` error. */
  readonly limit: string | null;

  constructor(code: string, message: string, { status, limit, cause }: ApiErrorDetails = {}) {
    super(code, message, { cause });
    this.name = 'ApiError';
    this.status = status ?? null;
    this.limit = limit ?? null;
  }
}

/** Builds the error for a non-2xx response, whose body may come from a proxy instead of the API. */
export function parseApiError(status: number, bodyText: string): ApiError {
  const body = errorBodySchema.safeParse(parseJson(bodyText));
  if (!body.success) {
    return new ApiError('unexpected_response', `HTTP ${status} without an error body`, { status });
  }
  return new ApiError(body.data.code, body.data.message, { status, limit: body.data.limit });
}

export function hasHttpStatus(error: unknown, status: number): boolean {
  return error instanceof ApiError && error.status === status;
}

/** Returns true when the server was not reached, so the same call may succeed later. */
export function isConnectionError(error: unknown): boolean {
  return error instanceof ApiError && (error.code === 'network_error' || error.code === 'timeout');
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}
