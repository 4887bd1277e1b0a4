import { hasErrorCode } from '@/domain/errors';
import { readData, type ApiClient } from '@/services/api/apiClient';
import type { Billing, PaidPlanId, StorePurchase } from '@/services/billing';

export type DeliveryResult =
  | { outcome: 'granted'; planId: 'free' | PaidPlanId }
  | { outcome: 'otherAccount' | 'rejected' | 'unreachable' };

/**
 * Sends `purchase` to the server, and finishes it only once the server has recorded it. Until then
 * the app store keeps the purchase, so it survives a restart and even a reinstall.
 */
export async function deliverPurchase(
  { api, billing }: { api: ApiClient; billing: Billing },
  purchase: StorePurchase,
): Promise<DeliveryResult> {
  // A purchase that stays unfinished is delivered again, which the server treats as a repeat.
  const finishPurchase = () => billing.finishPurchase(purchase).catch(() => undefined);

  try {
    const body = { store: purchase.store, receipt: purchase.receipt };
    const { planId } = await readData(api.client.POST('/billing/purchases', { body }));
    await finishPurchase();
    return { outcome: 'granted', planId };
  } catch (error) {
    if (hasErrorCode(error, 'purchase_owned_by_another_account'))
      return { outcome: 'otherAccount' };
    if (hasErrorCode(error, 'purchase_invalid')) return { outcome: 'rejected' };
    if (!hasErrorCode(error, 'purchase_inactive')) return { outcome: 'unreachable' };
    await finishPurchase();
    return { outcome: 'rejected' };
  }
}
