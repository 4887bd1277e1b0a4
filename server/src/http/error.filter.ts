import {
  type ArgumentsHost,
  Catch,
  type ExceptionFilter,
  HttpException,
  Logger,
} from '@nestjs/common';
import type { Request, Response } from 'express';
import { ApiError, type ErrorResponse } from './api-error.js';
import { getRequestId } from './request-logger.js';

// A refused or dropped connection, and PostgreSQL's SQLSTATE codes for shutdown and start-up.
const OUTAGE_ERROR_CODES = ['ECONNREFUSED', 'ECONNRESET', '57P01', '57P02', '57P03'];

@Catch()
export class ErrorFilter implements ExceptionFilter {
  private readonly logger = new Logger(ErrorFilter.name);

  catch(exception: unknown, host: ArgumentsHost): void {
    const request = host.switchToHttp().getRequest<Request>();
    const response = host.switchToHttp().getResponse<Response>();
    // The client disconnected, which is the cause of the exception.
    if (response.destroyed) return;

    const error = toApiError(exception) ?? this.reportUnexpectedError(exception, response);
    if (response.headersSent) {
      response.destroy();
      return;
    }

    // Many clients read the response only after sending the whole body of a refused upload.
    request.resume();
    if (error.details.retryAfterSeconds)
      response.set('Retry-After', `${error.details.retryAfterSeconds}`);
    const body: ErrorResponse = { code: error.code, message: error.message, ...error.details };
    // A route that failed while sending a file has described that file in the headers.
    for (const name of ['Content-Encoding', 'Content-Type', 'ETag']) response.removeHeader(name);
    response.status(error.status).set('Cache-Control', 'no-store').json(body);
  }

  private reportUnexpectedError(exception: unknown, response: Response): ApiError {
    const requestId = getRequestId(response);
    const outageCode = findOutageCode(exception);
    if (outageCode) {
      this.logger.warn(`Request ${requestId} failed: ${outageCode}`);
      return new ApiError('unavailable', 'The database or the file store is unavailable');
    }
    // Only the stack is logged: a database error's other properties can hold row values.
    const stack = exception instanceof Error ? exception.stack : String(exception);
    this.logger.error(`Request ${requestId} failed: ${stack}`);
    return new ApiError('internal_error', `Unexpected error in request ${requestId}`);
  }
}

function findOutageCode(exception: unknown): string | undefined {
  if (!(exception instanceof Error && 'code' in exception)) return undefined;
  return OUTAGE_ERROR_CODES.find((code) => code === exception.code);
}

function toApiError(exception: unknown): ApiError | undefined {
  if (exception instanceof ApiError) return exception;
  if (!(exception instanceof Error)) return undefined;

  const status = getHttpStatus(exception);
  if (status === undefined || status >= 500) return undefined;
  if (status === 404) return new ApiError('not_found', 'No such route');
  if (status === 413) return new ApiError('payload_too_large', exception.message);
  if (status === 416) return new ApiError('range_not_satisfiable', exception.message);
  return new ApiError('invalid_request', exception.message);
}

/** Nest throws HttpException; Express middleware marks client errors with `expose` and `status`. */
function getHttpStatus(error: Error): number | undefined {
  if (error instanceof HttpException) return error.getStatus();
  return 'expose' in error && 'status' in error ? Number(error.status) : undefined;
}
