import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import type { DetectedObject } from '@/domain/roomPlan/roomPlan';
import { getObjectName } from '@/i18n/objectName';

/** Returns the function that names a scanned object in the user's words. */
export function useObjectName(): (object: DetectedObject) => string {
  const { t } = useTranslation();
  return useCallback((object) => getObjectName(t, object), [t]);
}
