import { Module } from '@nestjs/common';
import { ModelFilesModule } from './model-files/model-files.module.js';

@Module({
  imports: [ModelFilesModule],
})
export class AppModule {}
