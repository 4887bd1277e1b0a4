import { Body, Controller, Delete, Get, Param, Put, Query } from '@nestjs/common';
import { ApiOperation } from '@nestjs/swagger';
import { Access, CurrentUserId } from '../access/access.decorators.js';
import { idSchema } from '../http/common.schemas.js';
import { type IdCursorQuery, idCursorQuerySchema } from '../http/pagination.js';
import { EmptyResponse, JsonResponse } from '../http/response.decorators.js';
import { type DeleteQuery, deleteQuerySchema } from '../sync/sync-record.js';
import { CategoriesService } from './categories.service.js';
import {
  categoryPageSchema,
  categorySchema,
  type SaveCategoryRequest,
  saveCategorySchema,
} from './category.schemas.js';

@Controller('categories')
@Access('session')
export class CategoriesController {
  constructor(private readonly categories: CategoriesService) {}

  @Get()
  @ApiOperation({ summary: 'List categories' })
  @JsonResponse(200, categoryPageSchema)
  listCategories(
    @CurrentUserId() userId: string,
    @Query({ schema: idCursorQuerySchema }) query: IdCursorQuery,
  ) {
    return this.categories.listCategories(userId, query.cursor);
  }

  @Put(':id')
  @ApiOperation({ summary: 'Create or replace a category; the later updatedAt wins' })
  @JsonResponse(200, categorySchema)
  saveCategory(
    @CurrentUserId() userId: string,
    @Param('id', { schema: idSchema }) id: string,
    @Body({ schema: saveCategorySchema }) body: SaveCategoryRequest,
  ) {
    return this.categories.saveCategory({ ...body, id, ownerId: userId });
  }

  @Delete(':id')
  @ApiOperation({ summary: 'Delete a category; its models keep their categoryId' })
  @EmptyResponse()
  deleteCategory(
    @CurrentUserId() userId: string,
    @Param('id', { schema: idSchema }) id: string,
    @Query({ schema: deleteQuerySchema }) query: DeleteQuery,
  ) {
    return this.categories.deleteCategory(userId, id, query.deletedAt);
  }
}
