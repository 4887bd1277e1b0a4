import type { Request } from 'express';
import { ApiError } from '../http/api-error.js';

export function readBearerToken(request: Request): string {
  const token = /^Bearer +(\S+)$/i.exec(request.get('Authorization') ?? '')?.[1];
  if (!token) throw new ApiError('unauthorized', 'The Authorization header has no Bearer token');
  return token;
}
