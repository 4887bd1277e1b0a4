import { useTranslation } from 'react-i18next';

import { MAX_PLAN_NAME_LENGTH, type RoomPlan } from '@/domain/roomPlan/roomPlan';
import { useStores } from '@/hooks/useAppContext';
import { useToast } from '@/hooks/useToast';

import { NameSheet } from './NameSheet';

export function RenamePlanSheet({ plan, onClose }: { plan: RoomPlan; onClose: () => void }) {
  const { t } = useTranslation();
  const { roomPlans } = useStores();
  const { showError } = useToast();
  return (
    <NameSheet
      title={t('roomPlans.renamePlan')}
      initialName={plan.name}
      maxLength={MAX_PLAN_NAME_LENGTH}
      requiredMessage={t('roomPlans.nameRequired')}
      onSave={(name) =>
        void roomPlans.getState().updateRoomPlan(plan.id, { name }).catch(showError)
      }
      onClose={onClose}
    />
  );
}
