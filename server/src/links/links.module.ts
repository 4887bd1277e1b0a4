import { Module } from '@nestjs/common';
import { UsersModule } from '../users/users.module.js';
import { LinksController } from './links.controller.js';
import { LinksRepository } from './links.repository.js';
import { LinksService } from './links.service.js';

@Module({
  imports: [UsersModule],
  controllers: [LinksController],
  providers: [LinksRepository, LinksService],
  exports: [LinksRepository],
})
export class LinksModule {}
