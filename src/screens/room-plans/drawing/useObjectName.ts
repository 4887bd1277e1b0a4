import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import type { DetectedObject } from '@/domain/roomPlan/roomPlan';
import { roomPlans } from '@/i18n/en/roomPlans';

function isKnownCategory(category: string): category is keyof typeof roomPlans.objects {
  return Object.hasOwn(roomPlans.objects, category);
}

/** Returns the function that names a scanned object in the user's words. */
export function useObjectName(): (object: DetectedObject) => string {
  const { t } = useTranslation();
  return useCallback(
    ({ category }) => t(`roomPlans.objects.${isKnownCategory(category) ? category : 'other'}`),
    [t],
  );
}
