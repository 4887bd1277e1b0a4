import { Controller, Get, Logger } from '@nestjs/common';
import { ApiOperation } from '@nestjs/swagger';
import { z } from 'zod';
import { Access } from '../access/access.decorators.js';
import { FileStore } from '../file-store/file-store.js';
import { ApiError } from '../http/api-error.js';
import { JsonResponse } from '../http/response.decorators.js';
import { OperationsRepository } from './operations.repository.js';

const healthSchema = z.object({ status: z.literal('ok') }).meta({ id: 'Health' });

@Controller()
@Access('public')
export class HealthController {
  private readonly logger = new Logger(HealthController.name);

  constructor(
    private readonly fileStore: FileStore,
    private readonly operations: OperationsRepository,
  ) {}

  @Get('health')
  @ApiOperation({ summary: 'Check that the process is running' })
  @JsonResponse(200, healthSchema)
  checkHealth() {
    return { status: 'ok' };
  }

  @Get('ready')
  @ApiOperation({ summary: 'Check that the database and the file store are reachable' })
  @JsonResponse(200, healthSchema)
  async checkReadiness() {
    await Promise.all([
      this.requireAvailability('database', this.operations.checkHealth()),
      this.requireAvailability('file store', this.fileStore.checkHealth()),
    ]);
    return { status: 'ok' };
  }

  private async requireAvailability(name: string, check: Promise<void>): Promise<void> {
    try {
      await check;
    } catch (error) {
      this.logger.warn(`The ${name} is unavailable: ${String(error)}`);
      throw new ApiError('unavailable', `The ${name} is unavailable`);
    }
  }
}
