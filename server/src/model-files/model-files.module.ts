import { Module } from '@nestjs/common';
import { FileSender } from './file-sender.js';
import { ModelFilesRepository } from './model-files.repository.js';
import { ModelFilesService } from './model-files.service.js';

@Module({
  providers: [FileSender, ModelFilesRepository, ModelFilesService],
  exports: [FileSender, ModelFilesRepository, ModelFilesService],
})
export class ModelFilesModule {}
