import { randomUUID } from 'node:crypto';
import { Logger } from '@nestjs/common';
import type { NextFunction, Request, Response } from 'express';

const REQUEST_ID_HEADER = 'X-Request-Id';
const logger = new Logger('Request');

export function getRequestId(response: Response): string | undefined {
  return response.get(REQUEST_ID_HEADER);
}

/** Logs the route pattern in place of the URL, which can hold a link's slug or a signature. */
export function logRequest(request: Request, response: Response, next: NextFunction): void {
  const requestId = randomUUID();
  const startTimeMs = performance.now();
  response.setHeader(REQUEST_ID_HEADER, requestId);
  response.on('close', () => {
    logger.log({
      requestId,
      method: request.method,
      route: request.route?.path,
      status: response.statusCode,
      isAborted: !response.writableFinished,
      durationMs: Math.round(performance.now() - startTimeMs),
    });
  });
  next();
}
