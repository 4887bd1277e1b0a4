import type { TFunction } from 'i18next';

import type { StorePlan } from '@/services/billing';

export function formatPrice(
  { displayPrice, periodUnit, periodCount }: StorePlan,
  t: TFunction,
): string {
  return t(`account.plans.price.${periodUnit}`, { price: displayPrice, count: periodCount });
}
