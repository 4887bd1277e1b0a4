import { type DynamicModule, Module } from '@nestjs/common';
import { AppleIdentityProvider } from './apple/apple-identity-provider.js';
import { PurchaseVerifiers } from './billing/purchase-verifier.js';
import { CONFIG } from './config/config.js';
import { Database } from './database/database.js';
import type { Dependencies } from './dependencies.js';
import { FileStore } from './file-store/file-store.js';
import { JobRunner } from './jobs/job-runner.js';
import { JobsRepository } from './jobs/jobs.repository.js';
import { Mailer } from './mail/mailer.js';

/** Makes the database, the job queue and the entry point's dependencies injectable everywhere. */
@Module({})
export class InfrastructureModule {
  static register(dependencies: Dependencies): DynamicModule {
    const providers = [
      { provide: CONFIG, useValue: dependencies.config },
      { provide: FileStore, useValue: dependencies.fileStore },
      { provide: Mailer, useValue: dependencies.mailer },
      { provide: AppleIdentityProvider, useValue: dependencies.appleIdentityProvider },
      { provide: PurchaseVerifiers, useValue: dependencies.purchaseVerifiers },
      Database,
      JobRunner,
      JobsRepository,
    ];
    return { module: InfrastructureModule, global: true, providers, exports: providers };
  }
}
