import { Module } from '@nestjs/common';
import { SyncModule } from '../sync/sync.module.js';
import { UsersModule } from '../users/users.module.js';
import { RoomPlansController } from './room-plans.controller.js';
import { RoomPlansRepository } from './room-plans.repository.js';
import { RoomPlansService } from './room-plans.service.js';

@Module({
  imports: [SyncModule, UsersModule],
  controllers: [RoomPlansController],
  providers: [RoomPlansRepository, RoomPlansService],
  exports: [RoomPlansRepository],
})
export class RoomPlansModule {}
