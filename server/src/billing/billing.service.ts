import { Injectable, Logger, type OnModuleInit } from '@nestjs/common';
import { Database } from '../database/database.js';
import { ApiError } from '../http/api-error.js';
import { JobRunner } from '../jobs/job-runner.js';
import { UsersRepository } from '../users/users.repository.js';
import { UsersService } from '../users/users.service.js';
import type { Entitlement, PurchaseRequest } from './billing.schemas.js';
import { PurchaseVerifiers, type VerifiedPurchase } from './purchase-verifier.js';
import { PurchasesRepository } from './purchases.repository.js';

/** Derives each user's plan from verified purchases. Nothing that the app says grants a plan. */
@Injectable()
export class BillingService implements OnModuleInit {
  private readonly logger = new Logger(BillingService.name);

  constructor(
    private readonly database: Database,
    private readonly jobRunner: JobRunner,
    private readonly purchases: PurchasesRepository,
    private readonly users: UsersRepository,
    private readonly usersService: UsersService,
    private readonly verifiers: PurchaseVerifiers,
  ) {}

  onModuleInit(): void {
    this.jobRunner.registerSchedule('refresh_subscriptions', '*/15 * * * *', () =>
      this.refreshSubscriptions(),
    );
  }

  async redeemPurchase(userId: string, { store, receipt }: PurchaseRequest): Promise<Entitlement> {
    const verifier = this.verifiers[store];
    if (!verifier) throw new ApiError('billing_unavailable', `Store ${store} is not configured`);

    const purchase = await verifier.verifyReceipt(receipt);
    await this.recordPurchase(purchase, userId);

    const record = await this.purchases.find(purchase);
    if (record?.userId !== userId) {
      throw new ApiError('purchase_owned_by_another_account', 'Another account owns the purchase');
    }
    const active = record.isEntitled ? await this.purchases.findHighestActive(userId) : undefined;
    if (!active) throw new ApiError('purchase_inactive', 'The purchase is expired or refunded');
    return active;
  }

  async receiveAppleNotification(signedPayload: string): Promise<void> {
    const { apple } = this.verifiers;
    if (!apple) throw new ApiError('billing_unavailable', 'Store apple is not configured');

    const purchase = await apple.verifyNotification(signedPayload);
    if (purchase) await this.recordPurchase(purchase);
  }

  /** Catches Google's renewals and refunds, and then ends the plans that have run out. */
  async refreshSubscriptions(): Promise<void> {
    await this.refreshGooglePurchases();
    for (const userId of await this.purchases.listLapsedUserIds()) await this.updatePlan(userId);
    await this.purchases.deleteUnownedExpired();
  }

  private async refreshGooglePurchases(): Promise<void> {
    const { google } = this.verifiers;
    if (!google) return;
    for (const purchaseToken of await this.purchases.listDueGoogleTokens()) {
      try {
        await this.recordPurchase(await google.verifyReceipt(purchaseToken));
      } catch (error) {
        this.logger.warn(`A Google Play lookup failed and will be repeated: ${String(error)}`);
      }
    }
  }

  /** `claimantId` becomes the owner only when the purchase names no existing account. */
  private recordPurchase(purchase: VerifiedPurchase, claimantId?: string): Promise<void> {
    return this.database.runInTransaction(async () => {
      await this.purchases.lockPurchase(purchase);
      const previous = await this.purchases.find(purchase);
      await this.purchases.saveIfNewer(purchase);
      if (claimantId) await this.purchases.claimIfUnowned(purchase, claimantId);
      const current = await this.purchases.find(purchase);

      const { store, replacedPurchaseId } = purchase;
      const replacedOwnerId = replacedPurchaseId
        ? await this.purchases.markReplaced({ store, purchaseId: replacedPurchaseId })
        : null;
      for (const userId of new Set([previous?.userId, current?.userId, replacedOwnerId])) {
        if (userId) await this.updatePlan(userId);
      }
    });
  }

  private updatePlan(userId: string): Promise<void> {
    return this.usersService.runLocked(userId, async () => {
      const active = await this.purchases.findHighestActive(userId);
      await this.users.setPlan(userId, active?.planId ?? 'free', active ?? null);
    });
  }
}
