import type { QueryClient } from '@tanstack/react-query';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ApiClient } from '@/services/api/apiClient';
import type { AppLifecycle } from '@/services/appLifecycle';
import type { Billing, PaidPlanId, StorePurchase } from '@/services/billing';

import type { ConnectivityStore } from './connectivityStore';
import { deliverPurchase, type DeliveryResult } from './purchaseDelivery';
import { createAccountQueryKey } from './queryClient';
import type { SessionStore } from './sessionStore';

export const DELIVERY_RETRY_DELAY_MS = 60_000;

type PurchaseFailureReason = 'store' | 'otherAccount' | 'rejected' | 'unreachable';

type PurchaseStatus =
  | { kind: 'idle' }
  | { kind: 'restoring' }
  | { kind: 'nothingToRestore' }
  | { kind: 'cancelled' }
  | { kind: 'purchasing'; planId: PaidPlanId }
  /** The store waits for a parent's approval or for a slow payment method. */
  | { kind: 'awaitingApproval'; planId: PaidPlanId }
  /** Paid, but the server has not recorded it yet. */
  | { kind: 'awaitingDelivery'; planId: PaidPlanId }
  /** `planId` is the plan now in force: a downgrade starts only at the next renewal. */
  | { kind: 'succeeded'; planId: 'free' | PaidPlanId }
  | { kind: 'restored'; planId: 'free' | PaidPlanId }
  | { kind: 'failed'; reason: PurchaseFailureReason };

interface PurchaseState {
  status: PurchaseStatus;
  purchasePlan: (planId: PaidPlanId) => Promise<void>;
  restorePurchases: () => Promise<void>;
  dismissStatus: () => void;
  /** Delivers late and undelivered purchases. Returns the function that stops it. */
  start: () => () => void;
}

type PurchaseStore = StoreApi<PurchaseState>;

interface PurchaseDependencies {
  api: ApiClient;
  appLifecycle: AppLifecycle;
  billing: Billing;
  connectivity: ConnectivityStore;
  queryClient: QueryClient;
  session: SessionStore;
}

export function createPurchaseStore(dependencies: PurchaseDependencies): PurchaseStore {
  const { appLifecycle, billing, connectivity, queryClient, session } = dependencies;

  return createStore<PurchaseState>((set, get) => {
    let needsRetry = false;

    async function redeemPurchase(purchase: StorePurchase): Promise<DeliveryResult> {
      const result = await deliverPurchase(dependencies, purchase);
      if (result.outcome === 'unreachable') needsRetry = true;
      if (result.outcome === 'granted') {
        const queryKey = createAccountQueryKey(session.getState().ownerId);
        await queryClient.invalidateQueries({ queryKey });
      }
      return result;
    }

    async function buyPlan(planId: PaidPlanId, userId: string): Promise<PurchaseStatus> {
      const result = await billing.purchase(planId, userId);
      if (result.outcome === 'cancelled') return { kind: 'cancelled' };
      if (result.outcome === 'pending') return { kind: 'awaitingApproval', planId };
      return toPurchaseStatus(await redeemPurchase(result.purchase), planId);
    }

    async function restoreFromStore(): Promise<PurchaseStatus> {
      let status: PurchaseStatus = { kind: 'nothingToRestore' };
      for (const purchase of await billing.restore()) {
        const result = await redeemPurchase(purchase);
        if (result.outcome === 'granted') status = { kind: 'restored', planId: result.planId };
        else if (status.kind !== 'restored') status = { kind: 'failed', reason: result.outcome };
      }
      return status;
    }

    /** Runs one store operation at a time, and drops its result if the account changed meanwhile. */
    async function runOperation(
      status: PurchaseStatus,
      operation: (userId: string) => Promise<PurchaseStatus>,
    ): Promise<void> {
      const { user } = session.getState();
      if (!user || ['purchasing', 'restoring'].includes(get().status.kind)) return;
      set({ status });
      const nextStatus = await operation(user.id).catch((): PurchaseStatus => ({
        kind: 'failed',
        reason: 'store',
      }));
      if (session.getState().ownerId === user.id) set({ status: nextStatus });
    }

    async function deliverUnfinishedPurchases(): Promise<void> {
      if (!session.getState().user) return;
      needsRetry = false;
      // Without a reachable store there is nothing to deliver; the next foreground asks again.
      const purchases = await billing.getUnfinishedPurchases().catch(() => []);
      for (const purchase of purchases) {
        const result = await redeemPurchase(purchase);
        const { status } = get();
        const isAwaited =
          status.kind === 'awaitingDelivery' ||
          (status.kind === 'awaitingApproval' && status.planId === purchase.planId);
        if (isAwaited) set({ status: toPurchaseStatus(result, status.planId) });
      }
    }

    /** Covers a renewal whose notification the server missed. */
    async function deliverEntitlement(): Promise<void> {
      if (!session.getState().user) return;
      const entitlement = await billing.currentEntitlement().catch(() => null);
      if (entitlement) await redeemPurchase(entitlement);
    }

    return {
      status: { kind: 'idle' },

      purchasePlan: (planId) =>
        runOperation({ kind: 'purchasing', planId }, (userId) => buyPlan(planId, userId)),

      restorePurchases: () => runOperation({ kind: 'restoring' }, restoreFromStore),

      dismissStatus() {
        set({ status: { kind: 'idle' } });
      },

      start() {
        const deliverPurchasesIf = (condition: boolean) => {
          if (condition) void deliverUnfinishedPurchases();
        };
        const deliverAll = () => void deliverUnfinishedPurchases().then(deliverEntitlement);
        const retryTimer = setInterval(() => {
          deliverPurchasesIf(needsRetry);
        }, DELIVERY_RETRY_DELAY_MS);
        const unsubscribers = [
          billing.subscribeToPurchases(() => void deliverUnfinishedPurchases()),
          appLifecycle.subscribe(deliverPurchasesIf),
          connectivity.subscribe(({ isOnline }, previous) => {
            deliverPurchasesIf(isOnline && !previous.isOnline);
          }),
          session.subscribe(({ ownerId }, previous) => {
            if (ownerId === previous.ownerId) return;
            get().dismissStatus();
            deliverAll();
          }),
        ];
        deliverAll();

        return () => {
          clearInterval(retryTimer);
          for (const unsubscribe of unsubscribers) unsubscribe();
        };
      },
    };
  });
}

function toPurchaseStatus(result: DeliveryResult, planId: PaidPlanId): PurchaseStatus {
  if (result.outcome === 'granted') return { kind: 'succeeded', planId: result.planId };
  if (result.outcome === 'unreachable') return { kind: 'awaitingDelivery', planId };
  return { kind: 'failed', reason: result.outcome };
}
