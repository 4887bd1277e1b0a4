import { isUtf8 } from 'node:buffer';
import type { IncomingMessage } from 'node:http';
import { json, type NextFunction, type Request, type RequestHandler, type Response } from 'express';
import { ApiError } from './api-error.js';

const MAX_BODY_BYTES = 1024 * 1024;
const MAX_NESTING_DEPTH = 32;

/** The route decides whether a body is JSON, because clients often send a default Content-Type. */
export function createJsonBodyHandlers(): RequestHandler[] {
  const parseBody = json({
    limit: MAX_BODY_BYTES,
    type: (request) => !isFileUpload(request),
    verify(_request, _response, bytes, charset) {
      // The decoder would replace each invalid byte with U+FFFD.
      if (charset === 'utf-8' && !isUtf8(bytes)) {
        throw new ApiError('invalid_request', 'The body is not valid UTF-8');
      }
    },
  });
  return [parseBody, rejectUnstorableBody];
}

function isFileUpload({ method, url = '' }: IncomingMessage): boolean {
  return method === 'PUT' && url.startsWith('/models/');
}

function rejectUnstorableBody(request: Request, _response: Response, next: NextFunction): void {
  assertStorableValue('body', request.body, 0);
  next();
}

/** PostgreSQL cannot store NUL or an unpaired surrogate, and zod accepts both. */
function assertStorableValue(key: string, value: unknown, depth: number): void {
  if (!isStorableText(key) || (typeof value === 'string' && !isStorableText(value))) {
    throw new ApiError(
      'invalid_request',
      `${JSON.stringify(key)} contains a NUL character or an unpaired surrogate`,
    );
  }
  if (typeof value !== 'object' || value === null) return;
  if (depth === MAX_NESTING_DEPTH) {
    throw new ApiError('invalid_request', `The body nests more than ${MAX_NESTING_DEPTH} levels`);
  }
  for (const [childKey, child] of Object.entries(value)) {
    assertStorableValue(childKey, child, depth + 1);
  }
}

function isStorableText(text: string): boolean {
  return !text.includes('\0') && text.isWellFormed();
}
