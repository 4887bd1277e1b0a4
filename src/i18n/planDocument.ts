import { format } from 'date-fns/format';
import type { TFunction } from 'i18next';

import type { PlanDocument } from '@/domain/export/planDocument';
import type { RoomPlan, PlanLayout } from '@/domain/roomPlan/roomPlan';

import { getObjectName } from './objectName';

/** Adds the words and the date that the exports of `plan` print. */
export function createPlanDocument(
  t: TFunction,
  plan: PlanLayout & Pick<RoomPlan, 'name' | 'unit'>,
  date: Date,
): PlanDocument {
  return {
    name: plan.name,
    unit: plan.unit,
    layout: plan,
    dateText: format(date, 'd MMM yyyy'),
    texts: {
      ...t('fit.document', { returnObjects: true }),
      appName: t('common.appName'),
      getRoomName: (number) => t('fit.roomNumber', { number }),
      getObjectName: (object) => getObjectName(t, object),
    },
  };
}
