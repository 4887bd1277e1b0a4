import { Module } from '@nestjs/common';
import { ModelFilesModule } from '../model-files/model-files.module.js';
import { ShareFilesRepository } from './share-files.repository.js';
import { ShareFilesService } from './share-files.service.js';

@Module({
  imports: [ModelFilesModule],
  providers: [ShareFilesRepository, ShareFilesService],
})
export class ShareFilesModule {}
