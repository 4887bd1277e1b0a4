import { Body, Controller, Delete, Get, Param, Post } from '@nestjs/common';
import { ApiOperation, ApiTags } from '@nestjs/swagger';
import { Access, CurrentUserId } from '../access/access.decorators.js';
import { idSchema } from '../http/common.schemas.js';
import { EmptyResponse, JsonResponse } from '../http/response.decorators.js';
import {
  apiKeyPageSchema,
  type CreateApiKeyRequest,
  createApiKeySchema,
  createdApiKeySchema,
} from './api-key.schemas.js';
import { ApiKeysService } from './api-keys.service.js';

@Controller('api-keys')
@ApiTags('API keys')
@Access('session')
export class ApiKeysController {
  constructor(private readonly apiKeys: ApiKeysService) {}

  @Get()
  @ApiOperation({ summary: 'List API keys, newest first' })
  @JsonResponse(200, apiKeyPageSchema)
  listApiKeys(@CurrentUserId() userId: string) {
    return this.apiKeys.listKeys(userId);
  }

  @Post()
  @ApiOperation({ summary: 'Create an API key (Business plan)' })
  @JsonResponse(201, createdApiKeySchema)
  createApiKey(
    @CurrentUserId() userId: string,
    @Body({ schema: createApiKeySchema }) body: CreateApiKeyRequest,
  ) {
    return this.apiKeys.createKey(userId, body.name);
  }

  @Delete(':id')
  @ApiOperation({ summary: 'Revoke an API key' })
  @EmptyResponse()
  revokeApiKey(@CurrentUserId() userId: string, @Param('id', { schema: idSchema }) id: string) {
    return this.apiKeys.revokeKey(userId, id);
  }
}
