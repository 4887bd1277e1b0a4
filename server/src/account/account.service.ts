import { Injectable } from '@nestjs/common';
import { AppleAuthService } from '../auth/apple-auth.service.js';
import { LinksRepository } from '../links/links.repository.js';
import { ModelFilesRepository } from '../model-files/model-files.repository.js';
import { ModelFilesService } from '../model-files/model-files.service.js';
import { ModelsRepository } from '../models/models.repository.js';
import { SUBSCRIPTION_PLANS } from '../plans/subscription-plan.js';
import { UsersRepository } from '../users/users.repository.js';
import { UsersService } from '../users/users.service.js';
import type { Account } from './account.schemas.js';

@Injectable()
export class AccountService {
  constructor(
    private readonly appleAuth: AppleAuthService,
    private readonly links: LinksRepository,
    private readonly modelFiles: ModelFilesRepository,
    private readonly modelFilesService: ModelFilesService,
    private readonly models: ModelsRepository,
    private readonly users: UsersRepository,
    private readonly usersService: UsersService,
  ) {}

  async getAccount(userId: string): Promise<Account> {
    const [user, cloudModelCount, activeLinkCount, storageBytes, subscription] = await Promise.all([
      this.usersService.getUser(userId),
      this.models.count(userId),
      this.links.countActive(userId),
      this.modelFiles.sumByteLength(userId),
      this.users.findSubscription(userId),
    ]);
    return {
      user,
      plan: SUBSCRIPTION_PLANS[user.planId],
      usage: { cloudModelCount, activeLinkCount, storageBytes },
      subscription: subscription ?? null,
    };
  }

  deleteAccount(userId: string): Promise<void> {
    return this.usersService.runLocked(userId, async () => {
      await this.modelFilesService.detachFiles(await this.models.lockByOwner(userId));
      const { appleRefreshToken } = await this.users.delete(userId);
      if (appleRefreshToken) await this.appleAuth.scheduleRevocation(appleRefreshToken);
    });
  }
}
