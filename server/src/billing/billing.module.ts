import { Module } from '@nestjs/common';
import { UsersModule } from '../users/users.module.js';
import { BillingController } from './billing.controller.js';
import { BillingService } from './billing.service.js';
import { PurchasesRepository } from './purchases.repository.js';

@Module({
  imports: [UsersModule],
  controllers: [BillingController],
  providers: [BillingService, PurchasesRepository],
})
export class BillingModule {}
