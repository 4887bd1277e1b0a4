import { Body, Controller, Delete, Get, Param, Patch, Post, Query } from '@nestjs/common';
import { ApiOperation } from '@nestjs/swagger';
import { Access, type Caller, CurrentCaller, CurrentUserId } from '../access/access.decorators.js';
import { idSchema } from '../http/common.schemas.js';
import { type IdCursorQuery, idCursorQuerySchema } from '../http/pagination.js';
import { EmptyResponse, JsonResponse } from '../http/response.decorators.js';
import { type DeleteQuery, deleteQuerySchema } from '../sync/sync-record.js';
import {
  createdModelSchema,
  type CreateModelRequest,
  createModelSchema,
  modelPageSchema,
  modelSchema,
  type UpdateModelRequest,
  updateModelSchema,
} from './model.schemas.js';
import { ModelsService } from './models.service.js';

@Controller('models')
@Access('session_or_api_key')
export class ModelsController {
  constructor(private readonly models: ModelsService) {}

  @Get()
  @ApiOperation({ summary: 'List models' })
  @JsonResponse(200, modelPageSchema)
  listModels(
    @CurrentUserId() userId: string,
    @Query({ schema: idCursorQuerySchema }) query: IdCursorQuery,
  ) {
    return this.models.listModels(userId, query.cursor);
  }

  @Post()
  @ApiOperation({
    summary: 'Create a model, or declare a replacement for its file',
    description:
      'Repeating the request is safe. With an existing `id` and another `fileId`, `format` or ' +
      '`byteLength`, the stored file and size stay in effect until the upload completes.',
  })
  @JsonResponse(201, createdModelSchema)
  createModel(
    @CurrentCaller() caller: Caller,
    @Body({ schema: createModelSchema }) body: CreateModelRequest,
  ) {
    return this.models.createModel(caller, body);
  }

  @Get(':id')
  @ApiOperation({ summary: 'Get a model' })
  @JsonResponse(200, modelSchema)
  getModel(@CurrentUserId() userId: string, @Param('id', { schema: idSchema }) id: string) {
    return this.models.getModel(userId, id);
  }

  @Patch(':id')
  @ApiOperation({ summary: 'Edit a model; the later updatedAt wins' })
  @JsonResponse(200, modelSchema)
  updateModel(
    @CurrentUserId() userId: string,
    @Param('id', { schema: idSchema }) id: string,
    @Body({ schema: updateModelSchema }) body: UpdateModelRequest,
  ) {
    return this.models.updateModel(userId, id, body);
  }

  @Delete(':id')
  @ApiOperation({ summary: 'Delete a model and its files, and revoke its links' })
  @EmptyResponse()
  deleteModel(
    @CurrentUserId() userId: string,
    @Param('id', { schema: idSchema }) id: string,
    @Query({ schema: deleteQuerySchema }) query: DeleteQuery,
  ) {
    return this.models.deleteModel(userId, id, query.deletedAt);
  }
}
