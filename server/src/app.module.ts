import { Module } from '@nestjs/common';
import { AccessModule } from './access/access.module.js';
import { AccountModule } from './account/account.module.js';
import { ApiKeysModule } from './api-keys/api-keys.module.js';
import { AuthModule } from './auth/auth.module.js';
import { BillingModule } from './billing/billing.module.js';
import { CategoriesModule } from './categories/categories.module.js';
import { ChangesModule } from './changes/changes.module.js';
import { LinksModule } from './links/links.module.js';
import { ModelsModule } from './models/models.module.js';
import { OperationsModule } from './operations/operations.module.js';
import { PlansModule } from './plans/plans.module.js';
import { RoomPlansModule } from './room-plans/room-plans.module.js';
import { ShareFilesModule } from './share-files/share-files.module.js';
import { SharePageModule } from './share-page/share-page.module.js';

@Module({
  imports: [
    // First, because Express tries routes in order and the share page gets the most requests.
    SharePageModule,
    AccessModule,
    AccountModule,
    ApiKeysModule,
    AuthModule,
    BillingModule,
    CategoriesModule,
    ChangesModule,
    LinksModule,
    ModelsModule,
    OperationsModule,
    PlansModule,
    RoomPlansModule,
    ShareFilesModule,
  ],
})
export class AppModule {}
