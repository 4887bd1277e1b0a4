import { Module } from '@nestjs/common';
import { ModelFilesModule } from '../model-files/model-files.module.js';
import { CleanupService } from './cleanup.service.js';
import { HealthController } from './health.controller.js';
import { HttpTimeouts } from './http-timeouts.js';
import { OperationsRepository } from './operations.repository.js';

@Module({
  imports: [ModelFilesModule],
  controllers: [HealthController],
  providers: [CleanupService, HttpTimeouts, OperationsRepository],
})
export class OperationsModule {}
