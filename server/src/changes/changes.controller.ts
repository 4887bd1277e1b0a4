import { Controller, Get, Query } from '@nestjs/common';
import { ApiOperation } from '@nestjs/swagger';
import { Access, CurrentUserId } from '../access/access.decorators.js';
import { JsonResponse } from '../http/response.decorators.js';
import { type ChangesQuery, changesQuerySchema, changesSchema } from './changes.schemas.js';
import { ChangesService } from './changes.service.js';

@Controller('changes')
@Access('session')
export class ChangesController {
  constructor(private readonly changes: ChangesService) {}

  @Get()
  @ApiOperation({
    summary: 'List the models, categories and room plans that changed after a cursor',
  })
  @JsonResponse(200, changesSchema)
  listChanges(
    @CurrentUserId() userId: string,
    @Query({ schema: changesQuerySchema }) query: ChangesQuery,
  ) {
    return this.changes.listChanges(userId, query.cursor);
  }
}
