import { z } from 'zod';

const STATUS_BY_ERROR_CODE = {
  invalid_request: 400,
  invalid_reset_code: 400,
  purchase_invalid: 400,
  view_limit_too_low: 400,
  unauthorized: 401,
  invalid_credentials: 401,
  invalid_refresh_token: 401,
  invalid_apple_token: 401,
  plan_limit: 403,
  not_found: 404,
  email_taken: 409,
  link_ended: 409,
  link_revoked: 409,
  model_not_uploaded: 409,
  purchase_owned_by_another_account: 409,
  record_limit: 409,
  stale_delete: 409,
  stale_file: 409,
  record_deleted: 410,
  payload_too_large: 413,
  unsupported_format: 415,
  range_not_satisfiable: 416,
  file_incomplete: 422,
  file_mismatch: 422,
  purchase_inactive: 422,
  rate_limited: 429,
  internal_error: 500,
  not_configured: 501,
  unavailable: 503,
  billing_unavailable: 503,
} as const;

export const errorResponseSchema = z
  .object({
    code: z.enum(Object.keys(STATUS_BY_ERROR_CODE)).meta({ id: 'ErrorCode' }),
    message: z.string().describe('Technical English for developers. Branch on `code`.'),
    limit: z
      .enum(['cloud_models', 'active_links', 'views_per_link', 'api_keys'])
      .optional()
      .describe('The exceeded limit, when `code` is `plan_limit`.'),
    retryAfterSeconds: z.int().optional().describe('Present when `code` is `rate_limited`.'),
  })
  .meta({ id: 'ErrorResponse' });

export type ErrorResponse = z.infer<typeof errorResponseSchema>;
export type ErrorCode = keyof typeof STATUS_BY_ERROR_CODE;

/** An expected failure, whose code and message are sent to the client. */
export class ApiError extends Error {
  readonly status: number;

  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly details: Pick<ErrorResponse, 'limit' | 'retryAfterSeconds'> = {},
  ) {
    super(message);
    this.status = STATUS_BY_ERROR_CODE[code];
  }
}
