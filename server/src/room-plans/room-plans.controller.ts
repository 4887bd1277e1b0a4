import { Body, Controller, Delete, Get, Param, Put, Query } from '@nestjs/common';
import { ApiOperation, ApiTags } from '@nestjs/swagger';
import { Access, CurrentUserId } from '../access/access.decorators.js';
import { idSchema } from '../http/common.schemas.js';
import { type IdCursorQuery, idCursorQuerySchema } from '../http/pagination.js';
import { EmptyResponse, JsonResponse } from '../http/response.decorators.js';
import { type DeleteQuery, deleteQuerySchema } from '../sync/sync-record.js';
import {
  roomPlanPageSchema,
  roomPlanSchema,
  savedRoomPlanSchema,
  type SaveRoomPlanRequest,
  saveRoomPlanSchema,
} from './room-plan.schemas.js';
import { RoomPlansService } from './room-plans.service.js';

@Controller('room-plans')
@ApiTags('Room plans')
@Access('session')
export class RoomPlansController {
  constructor(private readonly roomPlans: RoomPlansService) {}

  @Get()
  @ApiOperation({ summary: 'List room plans' })
  @JsonResponse(200, roomPlanPageSchema)
  listRoomPlans(
    @CurrentUserId() userId: string,
    @Query({ schema: idCursorQuerySchema }) query: IdCursorQuery,
  ) {
    return this.roomPlans.listRoomPlans(userId, query.cursor);
  }

  @Get(':id')
  @ApiOperation({ summary: 'Get a room plan' })
  @JsonResponse(200, roomPlanSchema)
  getRoomPlan(@CurrentUserId() userId: string, @Param('id', { schema: idSchema }) id: string) {
    return this.roomPlans.getRoomPlan(userId, id);
  }

  @Put(':id')
  @ApiOperation({
    summary: 'Create or replace a room plan',
    description: 'Of two concurrent edits, the later one wins and the other is kept as a copy.',
  })
  @JsonResponse(200, savedRoomPlanSchema)
  saveRoomPlan(
    @CurrentUserId() userId: string,
    @Param('id', { schema: idSchema }) id: string,
    @Body({ schema: saveRoomPlanSchema }) body: SaveRoomPlanRequest,
  ) {
    return this.roomPlans.saveRoomPlan(userId, id, body);
  }

  @Delete(':id')
  @ApiOperation({ summary: 'Delete a room plan' })
  @EmptyResponse()
  deleteRoomPlan(
    @CurrentUserId() userId: string,
    @Param('id', { schema: idSchema }) id: string,
    @Query({ schema: deleteQuerySchema }) query: DeleteQuery,
  ) {
    return this.roomPlans.deleteRoomPlan(userId, id, query.deletedAt);
  }
}
