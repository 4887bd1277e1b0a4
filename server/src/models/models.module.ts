import { Module } from '@nestjs/common';
import { LinksModule } from '../links/links.module.js';
import { ModelFilesModule } from '../model-files/model-files.module.js';
import { SyncModule } from '../sync/sync.module.js';
import { UsersModule } from '../users/users.module.js';
import { ModelTransfersController } from './model-transfers.controller.js';
import { ModelUploadsService } from './model-uploads.service.js';
import { ModelsController } from './models.controller.js';
import { ModelsRepository } from './models.repository.js';
import { ModelsService } from './models.service.js';

@Module({
  imports: [LinksModule, ModelFilesModule, SyncModule, UsersModule],
  controllers: [ModelsController, ModelTransfersController],
  providers: [ModelsRepository, ModelsService, ModelUploadsService],
  exports: [ModelsRepository],
})
export class ModelsModule {}
