import type { TFunction } from 'i18next';

import type { DetectedObject } from '@/domain/roomPlan/roomPlan';

import { roomPlans } from './en/roomPlans';

function isKnownCategory(category: string): category is keyof typeof roomPlans.objects {
  return Object.hasOwn(roomPlans.objects, category);
}

/** Names a scanned object in the user's words. */
export function getObjectName(t: TFunction, { category }: DetectedObject): string {
  return t(`roomPlans.objects.${isKnownCategory(category) ? category : 'other'}`);
}
