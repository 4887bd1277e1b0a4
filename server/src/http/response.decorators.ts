import {
  applyDecorators,
  HttpCode,
  SerializeOptions,
  StandardSchemaSerializerInterceptor,
  UseInterceptors,
} from '@nestjs/common';
import { ApiResponse } from '@nestjs/swagger';
import type { z } from 'zod';

/** Sets the status, documents the body, and strips every field that `schema` does not declare. */
export function JsonResponse(status: number, schema: z.ZodType) {
  return applyDecorators(
    HttpCode(status),
    UseInterceptors(StandardSchemaSerializerInterceptor),
    SerializeOptions({ schema }),
    ApiResponse({ status, description: 'Success', standardSchema: schema }),
  );
}

export function EmptyResponse() {
  return applyDecorators(HttpCode(204), ApiResponse({ status: 204, description: 'Success' }));
}
