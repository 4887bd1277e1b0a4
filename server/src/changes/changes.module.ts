import { Module } from '@nestjs/common';
import { CategoriesModule } from '../categories/categories.module.js';
import { ModelsModule } from '../models/models.module.js';
import { RoomPlansModule } from '../room-plans/room-plans.module.js';
import { UsersModule } from '../users/users.module.js';
import { ChangesController } from './changes.controller.js';
import { ChangesRepository } from './changes.repository.js';
import { ChangesService } from './changes.service.js';

@Module({
  imports: [CategoriesModule, ModelsModule, RoomPlansModule, UsersModule],
  controllers: [ChangesController],
  providers: [ChangesRepository, ChangesService],
})
export class ChangesModule {}
